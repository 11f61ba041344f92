import type { Token } from '@core/story';
import type { GrammarEntry } from '../japanese/grammar';
import type { Occurrence } from './grammarMarks';
import { parseMarks } from './marks';
import { overlaps, touched } from './ranges';
import type { StorySentence } from './sentences';

const PART_OF = ' (as part of ';

export function hasPatternGloss(token: Token): boolean {
  return token.gloss.includes(PART_OF);
}

/** N5 patterns are left out, since their words mean what they say. */
function isSetPhrase({ candidate, sentence, spans }: Occurrence, entry: GrammarEntry): boolean {
  return !candidate && entry.level !== 'N5' && touched(sentence.ranges, spans).length > 1;
}

/** A pattern's span can also hold a word that merely fills one of its slots. */
function isFixedWord({ surface, lemma, lemmaReading }: Token, entry: GrammarEntry): boolean {
  return [surface, lemma, lemmaReading].some(form => form !== '' && entry.pattern.includes(form));
}

/** True of 言う in と言う, whose own meaning is the one that the phrase has. */
function meansTheSame({ gloss, pos }: Token, meaning: string): boolean {
  const core = /^(?:to )?([a-z]{3,})/.exec(gloss)?.[1];
  return pos !== 'particle' && core !== undefined && meaning.split(/\W+/).includes(core);
}

/**
 * The sentence's tokens, in which a set phrase's own words have the phrase's meaning: うち in うちに is not "home".
 * A sense that the author chose stands.
 */
export function withPatternGlosses(
  sentence: StorySentence,
  kept: readonly Occurrence[],
  entries: ReadonlyMap<string, GrammarEntry>,
): Token[] {
  const phrases = kept.filter(found => found.sentence === sentence && isSetPhrase(found, entries.get(found.id)!));
  return sentence.tokens.map((token, index) => {
    const range = sentence.ranges[index]!;
    const phrase = phrases.find(
      ({ id, spans }) =>
        spans.some(span => span.start <= range.start && range.end <= span.end) && isFixedWord(token, entries.get(id)!),
    );
    if (!phrase || sentence.hints.some(hint => overlaps(hint, range) && (hint.sense ?? hint.gloss))) return token;
    const words = phrase.spans.map(({ start, end }) => sentence.text.slice(start, end)).join('〜');
    const { text: meaning } = parseMarks(entries.get(phrase.id)!.meaning);
    if (meansTheSame(token, meaning)) return token;
    const ownMeanings = token.pos === 'particle' ? [] : [token.gloss, ...(token.otherMeanings ?? [])].filter(Boolean);
    return {
      ...token,
      gloss: `${meaning}${PART_OF}${words})`,
      otherMeanings: ownMeanings.length > 0 ? ownMeanings : undefined,
    };
  });
}
