import { levelsAbove } from '@core/level';
import { isAnyOf, isListedSpelling, isVerb, type Entry } from '../dictionary/entry';
import { conjugationOf, fixedPart } from '../inflection/conjugation';
import { COUNTERS } from '../numbers/counters';
import { fitsMorphemes } from '../particles/functionWords';
import { hasKanji, isHiragana, isKatakana } from '../script/kana';
import { standsInLattice } from '../tokenizer/lexiconForms';
import type { Piece } from '../tokenizer/segment';
import { isLoosePhrase } from './loosePhrases';
import { isTagged, isVerbalNoun, type Match } from './word';

/** The morphemes that a match covers, and those on either side. */
export interface Place {
  covered: readonly Piece[];
  before?: Piece;
  after?: Piece;
}

/** A match ranked this low stands only where an author's mark asks for it. */
export const IMPLAUSIBLE = 1000;

const BY_SOURCE: Record<Entry['source'], number> = {
  declared: -50,
  function: 0,
  number: 12,
  lexicon: 10,
  jmdict: 40,
  tokenizer: 150,
};
const WRONG_CLASS = 45;
const OTHER_READING = 8;
const OTHER_LEMMA = 2;
const KANA_FOR_KANJI = 8;
const POTENTIAL_VERB = 12;
const COMPOUND_VERB = 34;

const FREE_AFFIX = /[おご御全各達中的達ら]/;

const isGrammatical = (piece?: Piece): boolean => isTagged(piece, '助詞', '助動詞');
const isPredicate = (piece?: Piece): boolean => piece?.pos[0] === '動詞' || piece?.pos[0] === '形容詞';
const isNominal = (piece?: Piece): boolean => isTagged(piece, '名詞', '接頭詞') || piece?.surface === '々';
const startsClause = ({ before }: Place): boolean => !before || isTagged(before, '記号', '接続詞', '感動詞');

/** The morphemes of the entry itself, without its prefix and endings. */
function headOf({ entry, spelling, prefix = '', steps }: Match, { covered }: Place): Piece[] {
  const conjugation = steps.length ? conjugationOf(entry) : undefined;
  const fixed = conjugation ? fixedPart(spelling, conjugation) : spelling;
  // する and くる have no fixed part, and 気にする has one that stops short of its verb.
  const reach = conjugation && /^(suru|kuru|ii)$/.test(conjugation) && !fixed.endsWith('来') ? 1 : 0;
  const start = (covered[0]?.start ?? 0) + prefix.length;
  return covered.filter(piece => piece.end > start && piece.start < start + fixed.length + reach);
}

/** Whether IPADIC reads the kanji as the end of a compound (天然林), and the entry is the free word (はやし). */
export function isBoundReading({ reading }: Match, head: Piece, before?: Piece): boolean {
  const isOtherSound =
    head.reading.normalize('NFD').replace('\u3099', '') !== reading.normalize('NFD').replace('\u3099', '');
  return (
    head.surface.length === 1 &&
    isOtherSound &&
    isTagged(before, '名詞') &&
    !isTagged(before, '副詞可能', '代名詞', '数', '助数詞', '人名')
  );
}

function classPenalty(match: Match, head: Piece, place: Place): number {
  const { entry, steps } = match;
  if (conjugationOf(entry) && (steps.length || !isAnyOf(entry, 'noun', 'adverb', 'interjection'))) {
    if (isPredicate(head))
      return isVerb(entry) === (head.pos[0] === '動詞') ? 0 : hasKanji(head.surface) && steps.length ? 20 : IMPLAUSIBLE;
    if (match.prefix && isVerb(entry)) return 0;
    if (isGrammatical(head)) return head.lemma === entry.reading ? 5 : IMPLAUSIBLE;
    // A stem that serves as a noun, such as 帰り, or a form that IPADIC lists as a word, such as 決まって.
    return place.covered.at(-1) === head || isTagged(place.covered[1], '助動詞') ? WRONG_CLASS + 20 : IMPLAUSIBLE;
  }
  if (isGrammatical(head))
    return isAnyOf(entry, 'particle', 'expression', 'suffix', 'auxiliary', 'conjunction') ? 0 : 2 * WRONG_CLASS;
  if (isPredicate(head)) {
    if (steps.length) return hasKanji(head.surface) || head.surface.length > 2 ? WRONG_CLASS : IMPLAUSIBLE;
    const isAdverb = isAnyOf(entry, 'adverb', 'expression', 'interjection') && isListedSpelling(entry, match.spelling);
    return !isAdverb ? WRONG_CLASS : /^(なる|する)$/.test(place.after?.lemma ?? '') ? 8 : -4;
  }
  if (isTagged(head, '接尾') && !isAnyOf(entry, 'suffix', 'counter') && isBoundReading(match, head, place.before))
    return WRONG_CLASS;
  if (isTagged(head, '接尾')) return isAnyOf(entry, 'suffix') ? 0 : isAnyOf(entry, 'counter') ? 6 : 12;
  if (isTagged(head, '接頭詞')) return isAnyOf(entry, 'prefix') ? 0 : 12;
  if (entry.pos.every(pos => pos === 'suffix' || pos === 'counter'))
    return isNominal(place.before) ? 12 : WRONG_CLASS + 15;
  if (entry.pos.every(pos => pos === 'prefix')) return isNominal(place.after) ? 14 : WRONG_CLASS;
  if (entry.pos.every(pos => pos === 'particle' || pos === 'auxiliary')) return WRONG_CLASS;
  if (isTagged(head, '感動詞', '接続詞', '連体詞', '副詞', '代名詞')) {
    const wanted = isTagged(head, '感動詞')
      ? 'interjection'
      : isTagged(head, '接続詞')
        ? 'conjunction'
        : isTagged(head, '連体詞')
          ? 'determiner'
          : isTagged(head, '副詞')
            ? 'adverb'
            : 'pronoun';
    return isAnyOf(entry, wanted) ? 0 : 10;
  }
  if (entry.pos.every(pos => pos === 'interjection' || pos === 'conjunction')) return 10;
  return isAnyOf(entry, 'number') && !isTagged(head, '数') && entry.reading.length < 3 ? 20 : 0;
}

/** 森さん and ミナ are people, although 森 and みな are also words. */
function isPersonsName({ entry, spelling }: Match, head: Piece, { before, after }: Place): boolean {
  if (!isTagged(head, '固有名詞')) return false;
  if (isKatakana(spelling) && !isListedSpelling(entry, spelling)) return true;
  return isTagged(head, '人名') && (isTagged(after, '人名') || (isTagged(before, '姓') && isTagged(head, '名')));
}

/** Whether several morphemes are this one entry, rather than ordinary syntax that happens to spell it. */
function joins(match: Match, head: readonly Piece[], place: Place): boolean {
  const { entry, spelling } = match;
  const [first] = head;
  const last = head.at(-1);
  if (isLoosePhrase(match, place)) return false;
  // The し of どうした belongs to what follows it.
  if (
    !conjugationOf(entry) &&
    last?.pos[0] === '動詞' &&
    isTagged(place.after, '助動詞', '接続助詞') &&
    place.after?.lemma !== 'だ' &&
    place.after?.lemma !== 'です' &&
    !match.steps.length
  )
    return false;
  const isListed = isListedSpelling(entry, spelling);
  const readsAlike =
    head.every(piece => piece.reading) &&
    match.reading.startsWith(head.map(piece => piece.reading).join(''), match.prefix?.length);

  if (entry.source === 'jmdict') {
    if (isGrammatical(first) || !isListed || (isTagged(first, '接尾') && isNominal(place.before))) return false;
    // JMdict also lists plain sums of their parts (黒犬, 若く見える), which a learner is better shown as two words.
    const isOpaque =
      !readsAlike ||
      head.some(
        piece => isTagged(piece, '固有名詞') || (piece.surface.length === 1 && !FREE_AFFIX.test(piece.surface)),
      );
    const isCompoundVerb = head.length === 2 && head.every(piece => piece.pos[0] === '動詞');
    if (!entry.common && !isCompoundVerb && !(isOpaque && (!conjugationOf(entry) || !head.some(isPredicate))))
      return false;
    if (head.every(isNominal)) return hasKanji(spelling) || !isHiragana(spelling);
    if (!head.some(isGrammatical))
      return (
        hasKanji(spelling) &&
        (!conjugationOf(entry) || isPredicate(last)) &&
        !isTagged(first, '連体詞') &&
        !isTagged(last, '非自立')
      );
    if (!entry.common || !hasKanji(spelling) || isAnyOf(entry, 'interjection')) return false;
    return readsAlike
      ? !isAnyOf(entry, 'expression') && !isTagged(first, '非自立')
      : spelling.length > 3 || !isTagged(last, '助詞');
  }
  // The lattice has already weighed a short kana word against its parts.
  if (
    isHiragana(spelling) &&
    standsInLattice(entry) &&
    !isAnyOf(entry, 'pronoun') &&
    (spelling !== entry.word || spelling.length < 4)
  )
    return false;
  if (entry.pos[0] === 'conjunction')
    return startsClause(place) || (!isGrammatical(first) && spelling.length > 3 && !isTagged(first, '非自立', '動詞'));
  if (entry.pos[0] === 'interjection') {
    return spelling.length > 4
      ? readsAlike || !hasKanji(spelling) || !head.some(isGrammatical) || startsClause(place)
      : startsClause(place) && (!place.after || isTagged(place.after, '記号', '終助詞'));
  }
  if (isGrammatical(first))
    return startsClause(place) || (isAnyOf(entry, 'expression', 'particle') && isListed && spelling.length > 2);
  if (conjugationOf(entry)) return isPredicate(last) || isTagged(last, '助動詞') || hasKanji(spelling);
  if (head.some(isGrammatical) && !isListed && !hasKanji(spelling))
    return spelling.length > 3 || startsClause(place) || isTagged(first, '代名詞');
  return !(isTagged(first, '接尾', '非自立') && head.some(isGrammatical));
}

/** Whether the endings are the word's own, rather than the particles and copula that follow a noun. */
function takesEndings(match: Match, head: Piece, { covered, after }: Place): boolean {
  const ending = match.steps[0]?.ending.text;
  const next = covered[covered.indexOf(head) + 1];
  if (ending === undefined || conjugationOf(match.entry) || !next) return true;
  if (isVerbalNoun(match)) return next.pos[0] === '動詞' || ending === 'になる';
  if (ending === 'な') return !isTagged(next, '終助詞') || isNominal(after);
  if (!isAnyOf(match.entry, 'noun', 'suru', 'adverb', 'pronoun')) return true;
  const isAdjective = match.entry.pos[0] === 'na-adj' || isTagged(head, '形容動詞語幹');
  if (ending === 'に') return isTagged(next, '副詞化') || (isAdjective && /^(なる|する)$/.test(after?.lemma ?? ''));
  return isAdjective && (ending !== 'で' || isTagged(next, '助動詞') || isTagged(after, '読点'));
}

function formPenalty({ steps, spelling }: Match, { covered, after }: Place): number {
  const last = steps.at(-1)?.ending;
  const end = covered.at(-1);
  let penalty = steps.length;
  // A verb that the dictionary lists whole beats the same form built from a shorter one: 切れる, 見かける.
  const first = steps[0]?.ending;
  if (
    first?.becomes &&
    first.text.length > 0 &&
    covered[0]?.lemma !== spelling &&
    (covered[0]?.surface.length ?? 0) >= spelling.length &&
    !first.text.startsWith('する')
  ) {
    penalty +=
      first.base === 'stem' && covered[0]?.conjugationType
        ? COMPOUND_VERB
        : first.base === 'potential'
          ? POTENTIAL_VERB
          : 4;
  }
  if (last?.base === 'imperative' && !end?.conjugationForm.startsWith('命令')) {
    penalty += !after || isTagged(after, '句点', '括弧閉', '引用', '終助詞') ? 0 : 20;
  }
  if (last?.base === 'imperative' && last.text === '' && end?.surface === 'よ' && isTagged(end, '助詞'))
    return IMPLAUSIBLE;
  if (last?.text === 'ん' && !isTagged(end, '助動詞')) return IMPLAUSIBLE;
  if ((last?.text === 'さ' || last?.text === 'き') && isGrammatical(end)) return IMPLAUSIBLE;
  return penalty;
}

function rankOfWord(match: Match, place: Place): number {
  const { entry, spelling, prefix } = match;
  const head = headOf(match, place);
  const [first] = head;
  const last = head.at(-1);
  if (!first || !last || !takesEndings(match, last, place)) return IMPLAUSIBLE;
  if (prefix && !isTagged(place.covered[0], '接頭詞') && !(hasKanji(spelling) && place.covered[0] === first))
    return IMPLAUSIBLE;
  if (head.length > 1 && !joins(match, head, place)) return IMPLAUSIBLE;

  let rank = formPenalty(match, place) + (prefix ? 35 : 0);
  if (
    head.length === 1 &&
    entry.source !== 'tokenizer' &&
    !isAnyOf(entry, 'name') &&
    isPersonsName(match, first, place)
  )
    return IMPLAUSIBLE;
  // A listed phrase beats the same words built from their parts: 持っていく, 気になる.
  rank +=
    head.length === 1 ? classPenalty(match, first, place) : conjugationOf(entry) || isAnyOf(entry, 'adverb') ? -8 : 0;
  if (entry.source === 'tokenizer') return rank;
  // ゆく has no て-form of its own.
  if (entry.reading.endsWith('ゆく') && match.steps[0]?.ending.base === 'te') return IMPLAUSIBLE;
  if (
    !match.reading.startsWith(
      place.covered
        .slice(0, place.covered.indexOf(last) + 1)
        .map(piece => piece.reading)
        .join(''),
    )
  )
    rank += OTHER_READING;
  if (head.length === 1 && first.lemma !== spelling) rank += OTHER_LEMMA;
  if (!isListedSpelling(entry, spelling)) rank += KANA_FOR_KANJI;
  else if (entry.word !== spelling) rank += isHiragana(spelling) ? KANA_FOR_KANJI - 1 : 2;
  if (entry.source === 'jmdict') return rank + (entry.common ? 0 : 10);
  return rank + levelsAbove(entry.level, 'N5') * (hasKanji(spelling) ? 1 : 3);
}

function rankOfAmount({ entry, surface }: Match, { covered, before }: Place): number {
  const [first] = covered;
  if (isHiragana(surface)) return covered.length === 1 && isNominal(first) ? 14 : IMPLAUSIBLE;
  const isWritten = /^[0-9０-９]/.test(surface);
  if (
    !isWritten &&
    !isTagged(first, '数', '代名詞') &&
    (entry.level !== 'N5' || (isTagged(first, '固有名詞') && surface.length === 1))
  ) {
    return covered.length === 1 && !isTagged(first, '固有名詞') ? 60 : IMPLAUSIBLE;
  }
  if (
    !isWritten &&
    !COUNTERS.some(({ spelling }) => surface.endsWith(spelling)) &&
    hasKanji(surface.slice(-1)) &&
    isTagged(covered.at(-1), '助数詞')
  )
    return 35;
  // The table words dates and bare numbers by their context, which the lexicon's rows cannot.
  if (/[日月]$/.test(surface) || covered.every(piece => isTagged(piece, '数'))) return -6;
  return isWritten || isTagged(first, '数') || isTagged(before, '数接続') ? 0 : WRONG_CLASS / 2;
}

/** In わたしのです, の is "mine" and not the start of のです. */
const isPossessive = ({ covered, before }: Place): boolean =>
  covered.length > 1 && covered[0]?.surface === 'の' && isTagged(before, '名詞');

/** How well a match fits the tokenizer's analysis of its place. Lower is better. */
export function rankOf(match: Match, place: Place): number {
  const { source } = match.entry;
  if (source === 'declared') return BY_SOURCE.declared;
  if (source === 'function')
    return fitsMorphemes(match, place) && !isPossessive(place) ? match.steps.length : IMPLAUSIBLE;
  return BY_SOURCE[source] + (source === 'number' ? rankOfAmount(match, place) : rankOfWord(match, place));
}
