import { isAnyOf, isVerb, type Dictionary, type Entry, type PartOfSpeech } from '../dictionary/entry';
import type { LexiconIndex, SpeltEntry } from '../dictionary/lexiconIndex';
import { conjugationOf } from '../inflection/conjugation';
import { HONORIFIC_ENDINGS, SURU_NOUN_ENDINGS } from '../inflection/endings';
import { inflectionsAt, type Inflectable } from '../inflection/inflect';
import { amountsAt } from '../numbers/amounts';
import type { Counter } from '../numbers/counters';
import { functionWordsAt } from '../particles/functionWords';
import { hasKanji, isJapanese, KANJI, toHiragana } from '../script/kana';
import { alignReading } from '../script/ruby';
import type { Piece } from '../tokenizer/segment';
import type { DeclaredName } from '../types';
import { isTagged, type Match } from './word';

export interface Sources {
  lexicon: LexiconIndex;
  jmdict?: Dictionary;
}

export interface Passage {
  text: string;
  pieces: readonly Piece[];
  names: readonly DeclaredName[];
}

const MOST_PIECES_IN_A_WORD = 6;
const GODAN_E_ROW = 'えけげせてねべめれ';
const GODAN_U_ROW = 'うくぐすつぬぶむる';

/** The entry as it stands at `start`, in every form that the text bears out. */
export function formsAt(text: string, start: number, { entry, spelling }: SpeltEntry, isHonorific = false): Match[] {
  // The one kana spelling that is not the reading: よい stands for いい.
  const reading = hasKanji(spelling) || !isJapanese(spelling) ? entry.reading : toHiragana(spelling);
  const word = { form: spelling, reading };
  const conjugation = conjugationOf(entry);
  const ways: Inflectable[] = conjugation ? [{ ...word, conjugation }] : [];
  if (entry.pos.includes('suru') && !conjugation)
    ways.push({ ...word, conjugation: 'na-adj', endings: SURU_NOUN_ENDINGS });
  if (entry.pos.includes('na-adj')) ways.push({ ...word, conjugation: 'na-adj' });
  if (isHonorific && (isVerb(entry) || entry.pos.includes('suru'))) {
    const endings = HONORIFIC_ENDINGS.filter(
      ({ text: ending }) => conjugation || /^(くださ|下さ|いただ|頂)/.test(ending),
    );
    if (conjugation) ways.length = 0;
    ways.push({ ...word, conjugation: conjugation ?? 'na-adj', endings });
  }
  if (!ways.length)
    return text.startsWith(spelling, start) ? [{ entry, spelling, surface: spelling, reading, steps: [] }] : [];
  return ways
    .flatMap(way => inflectionsAt(text, start, way))
    .filter(({ steps }) => steps.length > 0 || !(isHonorific && isVerb(entry)))
    .map(inflection => ({ ...inflection, entry, spelling }));
}

/** 読める gives 読む. */
function plainOfPotential(form: string): string | undefined {
  const row = form.endsWith('る') && form.length > 2 ? GODAN_E_ROW.indexOf(form.charAt(form.length - 2)) : -1;
  return row < 0 ? undefined : form.slice(0, -2) + GODAN_U_ROW.charAt(row);
}

/** 食べもの and 申込み are spellings of 食べ物 and 申し込み: the same reading, and no kanji that the entry lacks. */
function isMixedSpelling(spelling: string, entry: Entry): boolean {
  const own = [entry.word, ...entry.spellings].join('');
  return (
    [...spelling].every(char => !KANJI.test(char) || own.includes(char)) &&
    alignReading(spelling, entry.reading) !== undefined
  );
}

/** Entries found by the dictionary forms of one or more morphemes, where the lexicon's own spellings may not reach. */
function entriesByMorphemes({ lexicon, jmdict }: Sources, pieces: readonly Piece[], first: number): SpeltEntry[] {
  const found: SpeltEntry[] = [];
  let [written, read, hasParticle] = ['', '', false];
  for (const piece of pieces.slice(first, first + MOST_PIECES_IN_A_WORD)) {
    if (isTagged(piece, '記号') && piece.surface !== '々' && !isTagged(piece, 'アルファベット')) break;
    const lemmas = new Set([piece.surface, piece.lemma]);
    if (piece.conjugationType === '一段') lemmas.add(plainOfPotential(piece.lemma) ?? piece.lemma);
    if (piece.conjugationType.includes('ズル')) lemmas.add(piece.lemma.replace(/ずる$/, 'じる'));
    if (piece.conjugationType === '五段・サ行') lemmas.add(`${piece.lemma}る`);
    for (const lemma of lemmas) {
      const spelling = written + lemma;
      for (const entry of jmdict?.entriesSpelt(spelling) ?? []) found.push({ entry, spelling });
      const isKatakanaSpelling = !hasKanji(spelling) && toHiragana(spelling) !== spelling;
      hasParticle ||= isTagged(piece, '助詞', '助動詞') && piece.surface !== 'を';
      if (hasParticle || !(hasKanji(spelling) || isKatakanaSpelling) || lexicon.entriesSpelt(spelling).length) continue;
      for (const entry of lexicon.entriesSpelt(read + readingOfLemma(piece, lemma))) {
        if (isMixedSpelling(spelling, entry)) found.push({ entry, spelling });
      }
    }
    written += piece.surface;
    read += piece.reading;
  }
  return found;
}

function readingOfLemma({ surface, reading }: Piece, lemma: string): string {
  let shared = 0;
  while (shared < surface.length && surface[shared] === lemma[shared]) shared++;
  return reading && reading.slice(0, reading.length - (surface.length - shared)) + lemma.slice(shared);
}

const POS_OF_TAG: [tag: string, pos: PartOfSpeech[]][] = [
  ['固有名詞', ['name']],
  ['形容動詞語幹', ['na-adj']],
  ['サ変接続', ['noun', 'suru']],
  ['形容詞', ['i-adj']],
  ['副詞', ['adverb']],
  ['連体詞', ['determiner']],
  ['接続詞', ['conjunction']],
  ['感動詞', ['interjection']],
  ['フィラー', ['interjection']],
  ['助詞', ['particle']],
  ['助動詞', ['auxiliary']],
  ['接頭詞', ['prefix']],
  ['接尾', ['suffix']],
];

function posOfPiece(piece: Piece): PartOfSpeech[] {
  if (!isJapanese(piece.surface))
    return [
      /[\p{L}\p{N}]/u.test(piece.surface) && !/^[ー々ゝゞヽヾ]+$/.test(piece.surface) ? 'foreign' : 'punctuation',
    ];
  if (piece.pos[0] === '動詞') {
    return [
      /^[サカ]変/.test(piece.conjugationType)
        ? 'irregular'
        : piece.conjugationType.startsWith('一段')
          ? 'ichidan'
          : 'godan',
    ];
  }
  return POS_OF_TAG.find(([tag]) => isTagged(piece, tag))?.[1] ?? ['noun'];
}

/** What the tokenizer alone knows of a morpheme. It has no meaning, and is the word of last resort. */
export function tokenizerEntry(piece: Piece, word: string = piece.lemma): Entry {
  return {
    source: 'tokenizer',
    word,
    reading: readingOfLemma(piece, word),
    pos: posOfPiece(piece),
    senses: [],
    spellings: [],
  };
}

function otherCountersAt(
  { lexicon, jmdict }: Sources,
  { text, pieces }: Passage,
  first: number,
  at: number,
): Counter[] {
  const piece = pieces.slice(first, first + 24).find(({ start }) => start === at);
  const listed = lexicon
    .spellingsAt(text, at)
    .filter(
      ({ entry, spelling }) =>
        isAnyOf(entry, 'counter') && (hasKanji(spelling) || spelling === entry.word) && text.startsWith(spelling, at),
    );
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

function dictionaryMatches(
  sources: Sources,
  { text, pieces }: Passage,
  first: number,
  start: number,
  isHonorific: boolean,
): Match[] {
  const byMorphemes = pieces[first]?.start === start ? entriesByMorphemes(sources, pieces, first) : [];
  return [...sources.lexicon.spellingsAt(text, start), ...byMorphemes].flatMap(word =>
    formsAt(text, start, word, isHonorific),
  );
}

function withPrefix(prefix: string, match: Match): Match {
  // 御 is ご before a Chinese compound, and お before a native word.
  const reading = prefix !== '御' ? prefix : /^\p{Script=Han}{2,}$/u.test(match.spelling) ? 'ご' : 'お';
  const steps = match.steps.map(step => ({ ...step, form: prefix + step.form, reading: reading + step.reading }));
  return { ...match, prefix, steps, surface: prefix + match.surface, reading: reading + match.reading };
}

/** Everything that could start at a morpheme, from every source, whether or not it is likely. */
export function matchesAt(sources: Sources, passage: Passage, first: number): Match[] {
  const { text, pieces, names } = passage;
  const piece = pieces[first];
  if (!piece) return [];
  const { start } = piece;
  const whole = (entry: Entry): Match => ({
    entry,
    spelling: entry.word,
    surface: entry.word,
    reading: entry.reading,
    steps: [],
  });

  const matches = [
    ...dictionaryMatches(sources, passage, first, start, false),
    ...functionWordsAt(text, start),
    ...amountsAt(text, start, at => otherCountersAt(sources, passage, first, at)).map(whole),
    ...(piece.reading ? formsAt(text, start, { entry: tokenizerEntry(piece), spelling: piece.lemma }) : []),
    whole(tokenizerEntry(piece, piece.surface)),
  ];
  for (const { surface, reading, gloss } of names) {
    if (!surface || !text.startsWith(surface, start)) continue;
    matches.push(
      whole({
        source: 'declared',
        word: surface,
        reading: toHiragana(reading),
        pos: ['name'],
        senses: [{ gloss, cues: [] }],
        spellings: [],
      }),
    );
  }
  const prefix = text.charAt(start);
  if ('おご御'.includes(prefix)) {
    matches.push(
      ...dictionaryMatches(sources, passage, first + 1, start + 1, true).map(match => withPrefix(prefix, match)),
    );
  }
  return matches;
}
