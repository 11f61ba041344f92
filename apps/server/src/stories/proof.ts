import type { AidedText, AidedWord, GrammarMark, Story, Token } from '@core/story';
import { isWord } from '@core/storyText';

/** Particles whose gloss is the same wherever they stand are not worth a proofreader's time. */
const ROUTINE = new Set(['は', 'です', 'だ']);

function withReadings({ surface, ruby }: AidedWord): string {
  return ruby?.map(({ text, reading }) => (reading ? `${text}(${reading})` : text)).join('') ?? surface;
}

/** True where the surface is the lemma or an inflection of it that shows its kanji. */
function lemmaIsEvident({ surface, lemma, steps }: Token): boolean {
  const stem = lemma.slice(0, -1);
  return (
    surface === lemma ||
    surface.startsWith(lemma) ||
    (!!steps && stem.length > 0 && surface.startsWith(stem) && (/\p{sc=Han}/u.test(stem) || stem.length > 1))
  );
}

function shortGloss({ gloss, pos, surface }: Token): string {
  if (pos === 'name' || ROUTINE.has(surface)) return '';
  const core = gloss.replace(/ ?\([^)]*\)/g, '').trim() || gloss;
  const first = core.split(/[,;:]/)[0]!;
  return pos === 'particle' ? first.replace(/^(marks )?(the )?/, '') : first.replace(/^to /, '');
}

function describeToken(token: Token): string {
  if (!isWord(token)) return token.surface;
  const gloss = token.gloss === '' ? '???' : shortGloss(token);
  return `${withReadings(token)}${lemmaIsEvident(token) ? '' : `>${token.lemma}`}${gloss && `=${gloss}`}`;
}

function describeMark({ id, taught, tokens: [first] }: GrammarMark, tokens: readonly Token[]): string {
  return `${taught ? '*' : ''}${id}@${tokens[first!]!.surface}`;
}

/** Each reading that the story's own text has not shown already, once. */
function newReadings(texts: AidedText[], seen: Set<string>): string {
  const readings = texts.flat().flatMap(piece => (typeof piece !== 'string' && piece.ruby ? withReadings(piece) : []));
  return readings.filter(reading => !seen.has(reading) && seen.add(reading)).join(' ');
}

export const PROOF_KEY =
  'line word(reading)>dictionary form=meaning … # pattern@first word (* underlined). Then new readings in notes and quiz.';

/** A story word by word, as short as it can be and still be checked. `lines` are the source's. */
export function proofStory(story: Story, lines: ReadonlyMap<string, number>): string[] {
  const text = story.paragraphs.flatMap(({ index, tokens, sentences, grammar }) =>
    sentences.map(({ start, end }, nth) => {
      const marks = grammar.filter(({ tokens: [first] }) => first! >= start && first! < end);
      const words = tokens
        .slice(start, end)
        .map(describeToken)
        .join(' ')
        .replace(/ ([、。」』！？])|(?<=[「『]) /g, '$1');
      const patterns = marks.map(mark => describeMark(mark, tokens)).join(' ');
      return `${lines.get(`paragraphs.${index}.${nth}`)} ${words}${patterns && ` # ${patterns}`}`;
    }),
  );
  const seen = new Set(story.paragraphs.flatMap(paragraph => paragraph.tokens.map(withReadings)));
  const notes = [
    ...story.grammarPoints.map(({ aided }) => aided.note),
    ...story.notes.flatMap(({ aided }) => [aided.meaning, aided.note]),
  ];
  const quiz = story.quiz.flatMap(({ aided }) => [aided.prompt, ...aided.options, aided.explanation]);
  return [
    `== ${story.edition}/${story.level.toLowerCase()} ${story.titleTokens.map(describeToken).join(' ')}`,
    ...text,
    `notes: ${newReadings(notes, seen)}`,
    `quiz: ${newReadings(quiz, seen)}`,
  ];
}
