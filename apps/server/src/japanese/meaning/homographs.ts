import { levelsAbove } from '@core/level';
import { isListedSpelling } from '../dictionary/entry';
import { hasKanji } from '../script/kana';
import { describeMatch } from '../words/hints';
import { isBoundReading } from '../words/rank';
import { isTagged, type RankedMatch, type Word } from '../words/word';
import { COMPOUND_RULES } from './compoundReadings';
import type { Context } from './context';
import { KANA_RULES, SHARED_FORM_RULES } from './kanaRules';
import { READING_RULES, type ReadingRule } from './readingRules';
import { evidenceFor } from './evidence';

/** Matches ranked within this of the best are its rivals, and within `CLOSE` they leave it in doubt. */
const WITHIN_REACH = 32;
const CLOSE = 15;
const CLEAR_EVIDENCE = 0.75;

function rulesFor({ match, matches }: Word): readonly ReadingRule[] {
  const shared = matches.length > 2 ? SHARED_FORM_RULES.find(([form]) => form.test(match.surface))?.[1] : undefined;
  return [
    ...(COMPOUND_RULES[match.spelling] ?? []),
    ...(shared ?? READING_RULES[match.spelling] ?? KANA_RULES[match.spelling] ?? []),
  ];
}

function matchChosenBy(choice: string, word: Word): RankedMatch | undefined {
  const known = word.matches.filter(({ entry }) => entry.source !== 'tokenizer');
  const found =
    known.find(({ entry }) => entry.word === choice && !hasKanji(word.match.surface)) ??
    known.find(({ entry }) => entry.word === choice && hasKanji(choice)) ??
    known.find(({ entry }) => entry.reading === choice && hasKanji(word.match.surface));
  const { match } = word;
  // A suffix that is voiced, such as the び of 記念日, is still the same word.
  const unvoiced = choice.normalize('NFD').replace(/\u3099/, '');
  const voiced = known.find(
    ({ entry, steps }) => entry.reading === unvoiced && !steps.length && hasKanji(match.surface),
  );
  if (found || voiced) return found ?? (voiced && { ...voiced, reading: choice });
  return match.steps.length || hasKanji(choice) || !hasKanji(match.surface) || word.hint
    ? undefined
    : { ...match, reading: choice, entry: { ...match.entry, reading: choice } };
}

/** Whether a learner at the level of the chosen word could be expected to meet the rival in this spelling. */
function isSeriousRival(rival: RankedMatch, chosen: RankedMatch): boolean {
  if (rival.entry.source !== 'lexicon' || chosen.entry.source !== 'lexicon' || rival.rank - chosen.rank > CLOSE)
    return false;
  const harder = levelsAbove(rival.entry.level, chosen.entry.level ?? 'N1');
  if (hasKanji(chosen.surface))
    return rival.reading !== chosen.reading && harder <= 2 && rival.steps.length <= chosen.steps.length;
  const isSpeltSo = (match: RankedMatch): boolean => match.entry.word === match.spelling;
  if (isSpeltSo(chosen) !== isSpeltSo(rival)) return isSpeltSo(rival) ? harder <= 2 : harder < 0;
  return (
    harder <= 1 &&
    rival.steps.length <= chosen.steps.length + 1 &&
    (rival.entry.pos[0] === chosen.entry.pos[0] || rival.rank - chosen.rank <= 4)
  );
}

function competes(rival: RankedMatch, best: RankedMatch, context: Context): boolean {
  const { entry, rank, steps } = rival;
  if (entry.source === 'function' || !entry.senses.length || rank - best.rank > WITHIN_REACH) return false;
  if (
    entry.source === 'jmdict' &&
    best.entry.source !== 'jmdict' &&
    (hasKanji(best.surface) || best.entry.word === best.spelling)
  )
    return false;
  const isFarFetched =
    entry.source === 'lexicon' &&
    !isListedSpelling(entry, rival.spelling) &&
    levelsAbove(entry.level, best.entry.level ?? 'N1') > 1;
  if (isFarFetched) return false;
  // 見える is not 見る with an ending, but 取れる may be 取る's potential.
  const isDerived =
    steps.length > best.steps.length &&
    (steps[0]?.ending.becomes !== undefined || (best.entry.pos[0] === 'adverb' && entry.pos.includes('na-adj')));
  return !isDerived || (steps[0]?.ending.base === 'potential' && context.english.has('can'));
}

function settle(word: Word, context: Context, at: number): void {
  const { match, hint } = word;
  if (match.entry.source === 'declared' || match.entry.source === 'function' || hint?.reading || hint?.lemma) return;
  const choice = context.decide(at, rulesFor(word));
  const ruled = choice === undefined ? undefined : matchChosenBy(choice, word);
  if (ruled) {
    word.match = ruled;
    return;
  }

  const [head] = word.pieces;
  if (
    head &&
    isTagged(head, '接尾') &&
    match.entry.source === 'lexicon' &&
    !hint &&
    word.pieces.length === 1 &&
    !match.entry.pos.includes('suffix') &&
    isBoundReading(match, head, context.words[at - 1]?.pieces.at(-1))
  ) {
    const message = `${match.surface} may end a compound here, read ${head.reading}. Add the compound to the lexicon, or mark {${match.surface}:${match.reading}}.`;
    word.doubts.push({ kind: 'unsettled-reading', message });
  }

  const rivals = word.matches.filter(rival => rival === match || competes(rival, match, context));
  if (rivals.length < 2 || !match.entry.senses.length) return;
  const evidence = rivals.map(({ entry }) => Math.max(...entry.senses.map(sense => evidenceFor(sense, context, at))));
  const scores = rivals.map(({ rank }, nth) => (evidence[nth] ?? 0) - (rank - match.rank) / 40);
  const best = scores.indexOf(Math.max(...scores));
  const chosen = (word.match = rivals[best] ?? match);
  const unsettled = rivals.filter(
    (rival, nth) =>
      rival !== chosen &&
      isSeriousRival(rival, chosen) &&
      (evidence[best] ?? 0) - (evidence[nth] ?? 0) < CLEAR_EVIDENCE,
  );
  if (!unsettled.length || hint?.gloss) return;
  const mark = hasKanji(chosen.surface)
    ? `{${chosen.surface}:${chosen.reading}}`
    : `{${chosen.surface}>${chosen.entry.word}}`;
  const message = `${chosen.surface} can be ${[chosen, ...unsettled].map(describeMatch).join(' or ')}. Mark the one meant, as in ${mark}.`;
  word.doubts.push({ kind: 'unsettled-reading', message });
}

/** Chooses between words that share a spelling: by rule, then by the translation and the neighbours. */
export function settleHomographs(context: Context): void {
  for (const [at, word] of context.words.entries()) {
    const before = word.match;
    settle(word, context, at);
    if (word.match !== before) context.refresh(at);
  }
}
