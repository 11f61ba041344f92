import type { AidedText, AidedWord, Paragraph, Story, Token } from '@core/story';
import { isWord } from '@core/storyText';

/** Patterns so frequent and so plain from their form that they would bury the ones that can be wrong. */
const ROUTINE_PATTERNS = new Set(
  'wa-topic o-object no-possessive ga-subject masu masen desu deshita da ta-form nai-form i-adjective na-adjective'.split(
    ' ',
  ),
);
const ROUTINE_GLOSSES = /^(は=topic|を=object|が=subject|(です|だ|でした|だった)=is)/;

export const PROOF_KEY =
  'line word(reading)>dictionary form=meaning#pattern (*underlined). Repeats and routine words are bare.';

function withReadings({ surface, ruby }: AidedWord): string {
  return ruby?.map(({ text, reading }) => (reading ? `${text}(${reading})` : text)).join('') ?? surface;
}

function lemmaIsEvident({ surface, reading, lemma, lemmaReading, steps }: Token): boolean {
  if (surface === lemma || reading === lemmaReading) return true;
  const stem = /[すく]る$/.test(lemmaReading) ? lemmaReading.slice(0, -2) : lemmaReading.slice(0, -1);
  return steps !== undefined && reading !== undefined && reading.startsWith(stem);
}

function shortGloss(gloss: string): string {
  const core = gloss.replace(/ ?\([^)]*\)/g, '').trim() || gloss;
  return core.split(/[,;:]/)[0]!.replace(/^(marks |to (?=.))?(the (?=.))?/, '');
}

/** Remembers the words that it has spelt out, so as not to repeat them. */
function createTokenPrinter(full: boolean): (token: Token) => string {
  const seen = new Set<string>();
  return token => {
    if (!isWord(token)) return token.surface;
    const lemma = token.lemma !== token.surface && (full || !lemmaIsEvident(token)) ? `>${token.lemma}` : '';
    const printed = `${withReadings(token)}${lemma}=${(full ? token.gloss : shortGloss(token.gloss)) || '???'}`;
    const isRepeat = seen.has(printed) && !token.otherMeanings?.length && token.pos !== 'particle';
    seen.add(printed);
    return !full && (isRepeat || ROUTINE_GLOSSES.test(printed)) ? token.surface : printed;
  };
}

function patternsFrom({ grammar }: Paragraph, token: number, full: boolean): string {
  return grammar
    .filter(({ id, taught, tokens }) => tokens[0] === token && (full || taught || !ROUTINE_PATTERNS.has(id)))
    .map(({ id, taught }) => `${taught ? '*' : '#'}${id}`)
    .join('');
}

/** Each reading that has not been shown already, once. */
function newReadings(texts: AidedText[], seen: Set<string>): string {
  const readings = texts.flat().flatMap(piece => (typeof piece !== 'string' && piece.ruby ? withReadings(piece) : []));
  return readings.filter(reading => !seen.has(reading) && seen.add(reading)).join(' ');
}

/** A story word by word, as short as it can be and still be checked. `lines` are the source's. */
export function proofStory(story: Story, lines: ReadonlyMap<string, number>, full = false): string[] {
  const print = createTokenPrinter(full);
  const title = `== ${story.edition}/${story.level.toLowerCase()} ${story.titleTokens.map(print).join(' ')}`;
  const text = story.paragraphs.flatMap(paragraph => {
    const words = paragraph.tokens.map((token, index) => print(token) + patternsFrom(paragraph, index, full));
    return paragraph.sentences.map(({ start, end }, nth) => {
      const sentence = words
        .slice(start, end)
        .join(' ')
        .replace(/ ?([、。「」『』！？]) ?/g, '$1');
      return `${lines.get(`paragraphs.${paragraph.index}.${nth}`)} ${sentence}`;
    });
  });
  const seen = new Set(story.paragraphs.flatMap(paragraph => paragraph.tokens.map(withReadings)));
  const notes = [
    ...story.grammarPoints.map(({ aided }) => aided.note),
    ...story.notes.flatMap(({ aided }) => [aided.meaning, aided.note]),
  ];
  const quiz = story.quiz.flatMap(({ aided }) => [aided.prompt, ...aided.options, aided.explanation]);
  return [title, ...text, `notes: ${newReadings(notes, seen)}`, `quiz: ${newReadings(quiz, seen)}`];
}
