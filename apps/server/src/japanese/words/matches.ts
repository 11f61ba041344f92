import { isAnyOf, isVerb, type Dictionary, type Entry } from '../dictionary/entry';
import type { LexiconIndex, SpeltEntry, Stem } from '../dictionary/lexiconIndex';
import { conjugationOf, paradigmOf } from '../inflection/conjugation';
import { addTo, memoizeByObject } from '../memoize';
import { amountsAt } from '../numbers/amounts';
import type { Counter } from '../numbers/counters';
import { functionWordsAt } from '../particles/functionWords';
import { hasKanji, isHiragana, KANJI, toHiragana } from '../script/kana';
import { alignReading } from '../script/ruby';
import type { Piece } from '../tokenizer/segment';
import type { DeclaredName } from '../types';
import { formsAt, plainMatch, withPrefix } from './forms';
import { readingOfLemma } from './unlisted';
import { isGrammatical, isPredicate, isSymbol, isTagged, type Match } from './word';

export interface Sources {
  lexicon: LexiconIndex;
  jmdict?: Dictionary;
}

export interface Passage {
  text: string;
  pieces: readonly Piece[];
  /** At each offset, the index of the morpheme that ends there. */
  endingAt: readonly (number | undefined)[];
  names: readonly DeclaredName[];
}

const MOST_PIECES_IN_A_WORD = 5;
const LAST_HIRAGANA = 0x3096;
const GODAN_E_ROW = 'えけげせてねべめれ';
const GODAN_U_ROW = 'うくぐすつぬぶむる';
/** IPADIC tags these as auxiliaries even where they are the predicate. */
const CAN_BE_A_VERB = /^(ある|ない|なる|ござる)$/;
const STARTS_NUMBER = /[0-9０-９〇一二三四五六七八九十百千何数幾]/;

/** The forms under which a dictionary may list a morpheme: 読める under 読む, 応ずる under 応じる, 愛す under 愛する. */
function lemmasOf({ surface, lemma, conjugationType }: Piece): string[] {
  const lemmas = surface === lemma ? [lemma] : [surface, lemma];
  const row = conjugationType === '一段' && lemma.length > 2 ? GODAN_E_ROW.indexOf(lemma.charAt(lemma.length - 2)) : -1;
  if (row >= 0) lemmas.push(lemma.slice(0, -2) + GODAN_U_ROW.charAt(row));
  if (conjugationType.endsWith('ズル')) lemmas.push(lemma.replace(/ずる$/, 'じる'));
  if (conjugationType === '五段・サ行') lemmas.push(`${lemma}る`);
  return lemmas;
}

/** 食べもの and 申込み are spellings of 食べ物 and 申し込み: the same reading, and no kanji that the entry lacks. */
function isMixedSpelling(spelling: string, entry: Entry): boolean {
  const own = entry.word + entry.spellings.join('');
  return (
    [...spelling].every(char => !KANJI.test(char) || own.includes(char)) &&
    alignReading(spelling, entry.reading) !== undefined
  );
}

/** Entries found by the dictionary forms of one or more morphemes, where the lexicon's own spellings do not reach. */
function addEntriesByMorphemes(
  { lexicon, jmdict }: Sources,
  pieces: readonly Piece[],
  first: number,
  found: SpeltEntry[],
): void {
  let written = '';
  let read = '';
  let hasParticle = false;
  for (let at = first, piece = pieces[at]; piece && at < first + MOST_PIECES_IN_A_WORD; piece = pieces[++at]) {
    if (isSymbol(piece) && piece.surface !== '々' && !isTagged(piece, 'アルファベット')) break;
    // JMdict's phrases are joined only across one particle, and never from one.
    if (isGrammatical(piece) && (hasParticle || !jmdict)) break;
    hasParticle ||= isGrammatical(piece);
    for (const lemma of lemmasOf(piece)) {
      const spelling = written + lemma;
      const listed = lexicon.entriesSpelt(spelling);
      // The many homophones of する or いる could never beat the lexicon's own word.
      const isOwnKana = listed.some(({ word }) => word === spelling) && isHiragana(spelling);
      for (const entry of jmdict?.entriesSpelt(spelling) ?? []) {
        if (!isOwnKana || entry.word === spelling) found.push({ entry, spelling });
      }
      if (hasParticle || listed.length || isHiragana(spelling)) continue;
      for (const entry of lexicon.entriesSpelt(read + readingOfLemma(piece, lemma))) {
        if (isMixedSpelling(spelling, entry)) found.push({ entry, spelling });
      }
    }
    written += piece.surface;
    read += piece.reading;
  }
}

/** Counters that the table lacks, from the dictionaries. */
function otherCountersAt({ lexicon, jmdict }: Sources, { text, pieces, endingAt }: Passage, at: number): Counter[] {
  const piece = pieces[(endingAt[at] ?? -2) + 1];
  const listed = lexicon
    .spellingsAt(text, at)
    .filter(({ entry, spelling }) => isAnyOf(entry, 'counter') && (hasKanji(spelling) || spelling === entry.word));
  if (!listed.length && piece?.reading && isTagged(piece, '助数詞')) {
    const entries = [...lexicon.entriesSpelt(piece.surface), ...(jmdict?.entriesSpelt(piece.surface) ?? [])];
    const entry = entries.find(({ reading }) => reading === piece.reading);
    if (entry) listed.push({ entry, spelling: piece.surface });
  }
  return listed.map(({ entry, spelling }) => {
    const sense = entry.senses.find(({ gloss }) => gloss.includes('counter')) ?? entry.senses[0];
    return {
      spelling,
      reading: entry.reading,
      level: entry.level,
      english: `# ${sense?.gloss.replace('counter for ', '') ?? ''}`,
    };
  });
}

/** A stem's words that must end with a morpheme, and the rest by the kana that can follow the stem ('' for any). */
const sorted = memoizeByObject(({ text, words }: Stem) => {
  const whole: SpeltEntry[] = [];
  const byNextKana = new Map<string, SpeltEntry[]>();
  for (const word of words) {
    const conjugation = conjugationOf(word.entry);
    if (!conjugation && !word.entry.pos.includes('na-adj')) whole.push(word);
    else if (conjugation !== 'godan') addTo(byNextKana, '', word);
    else {
      const bases = Object.values(paradigmOf(word.spelling, conjugation).bases).flat();
      for (const kana of new Set(bases.map(base => base.charAt(0))))
        addTo(byNextKana, word.spelling === text ? '' : kana, word);
    }
  }
  return { whole, byNextKana };
});

/** `isMarked` lifts the shortcuts, since a mark may ask for a word that the morphemes do not suggest. */
function addDictionaryMatches(
  sources: Sources,
  passage: Passage,
  first: number,
  prefix: string,
  isMarked: boolean,
  matches: Match[],
): void {
  const { text, pieces, endingAt } = passage;
  const head = pieces[first];
  if (!head) return;
  const start = head.start + prefix.length;
  const words: SpeltEntry[] = [];
  for (const stem of sources.lexicon.stemsAt(text, start)) {
    const stemEnd = start + stem.text.length;
    if (
      !isMarked &&
      isGrammatical(head) &&
      stemEnd <= head.end &&
      stem.text.length === 1 &&
      !CAN_BE_A_VERB.test(head.lemma)
    )
      continue;
    // Inside a noun, only an ending in hiragana can follow a stem.
    if (!isMarked && !isPredicate(head) && stemEnd < head.end && text.charCodeAt(stemEnd) > LAST_HIRAGANA) continue;
    const { whole, byNextKana } = sorted(stem);
    if (isMarked || endingAt[stemEnd] !== undefined) for (const word of whole) words.push(word);
    for (const word of byNextKana.get(text.charAt(stemEnd)) ?? []) words.push(word);
    for (const word of byNextKana.get('') ?? []) words.push(word);
  }
  const firstOfWord = start === head.start ? first : start === head.end ? first + 1 : undefined;
  if (firstOfWord !== undefined && !isGrammatical(head)) addEntriesByMorphemes(sources, pieces, firstOfWord, words);
  for (const word of words) {
    // A verb takes お, never ご: ご存じ is a word of its own.
    if (prefix === 'ご' && isVerb(word.entry)) continue;
    for (const match of formsAt(text, start, word, prefix !== ''))
      matches.push(prefix ? withPrefix(prefix, match) : match);
  }
}

/** Everything that a dictionary or a table says could start at a morpheme, whether or not it is likely. */
export function matchesAt(sources: Sources, passage: Passage, first: number, isMarked: boolean): Match[] {
  const { text, pieces, names } = passage;
  const start = pieces[first]?.start ?? text.length;
  const initial = text.charAt(start);
  const matches: Match[] = [];
  addDictionaryMatches(sources, passage, first, '', isMarked, matches);
  if (initial === 'お' || initial === 'ご' || initial === '御')
    addDictionaryMatches(sources, passage, first, initial, isMarked, matches);
  for (const match of functionWordsAt(text, start)) matches.push(match);
  if (STARTS_NUMBER.test(initial)) {
    for (const amount of amountsAt(text, start, at => otherCountersAt(sources, passage, at)))
      matches.push(plainMatch(amount));
  }
  for (const { surface, reading, gloss } of names) {
    if (!surface || !text.startsWith(surface, start)) continue;
    const senses = [{ gloss, cues: [] }];
    matches.push(
      plainMatch({
        source: 'declared',
        word: surface,
        reading: toHiragana(reading),
        pos: ['name'],
        senses,
        spellings: [],
      }),
    );
  }
  return matches;
}
