import type { Entry, PartOfSpeech, Sense } from '../dictionary/entry';
import { isJapanese } from '../script/kana';
import { senseNamed } from '../words/hints';
import { SENSE_RULES } from './senseRules';
import type { Context } from './context';
import { EMPTY_WORDS, stemsOf } from './english';

interface Clues {
  /** Each near-synonym of the gloss, as stems. */
  phrases: string[][];
  /** English cues, and the words in the gloss's brackets. */
  cueStems: string[];
  asideStems: string[];
  japanese: string[];
}

const meaningful = (text: string): string[] => stemsOf(text).filter(stem => !EMPTY_WORDS.has(stem));
const cluesBySense = new WeakMap<Sense, Clues>();

function cluesOf(sense: Sense): Clues {
  let clues = cluesBySense.get(sense);
  if (!clues) {
    const { gloss, cues } = sense;
    clues = {
      phrases: gloss
        .replace(/\(.*?\)/g, '')
        .split(/[,;]/)
        .map(meaningful)
        .filter(phrase => phrase.length),
      cueStems: cues.filter(cue => !isJapanese(cue)).flatMap(stemsOf),
      asideStems: meaningful((gloss.match(/\(.*?\)/g) ?? []).join(' ')),
      japanese: cues.filter(isJapanese),
    };
    cluesBySense.set(sense, clues);
  }
  return clues;
}

/** How strongly the translation and the neighbouring words point to a sense. A clear sign is worth 1. */
export function evidenceFor(sense: Sense, context: Context, at: number): number {
  const { phrases, cueStems, asideStems, japanese } = cluesOf(sense);
  const isTranslated = (stem: string): boolean => context.english.has(stem);
  const shares = phrases.map(phrase => phrase.filter(isTranslated).length / phrase.length);
  const translated = Math.max(
    0,
    ...shares.map(share => (share === 1 ? 1 : share * 0.6)),
    cueStems.some(isTranslated) ? 0.9 : 0,
  );

  let nearby = 0;
  for (const direction of japanese.length ? ([-1, 1] as const) : []) {
    for (const [distance, other] of context
      .around(at, direction)
      .slice(0, direction < 0 ? 6 : 3)
      .entries()) {
      if (japanese.some(cue => context.tags(other).has(cue))) nearby = Math.max(nearby, distance < 2 ? 1.6 : 0.8);
    }
  }
  return translated + nearby + (asideStems.some(isTranslated) ? 0.35 : 0);
}

/** The senses that suit the word's use: 勉強 is "study" and 勉強する "to study". */
export function sensesFor(entry: Entry, usage: PartOfSpeech | 'verb'): readonly Sense[] {
  const suits = (sense: Sense): boolean => {
    if (entry.pos.includes('suru') && entry.source === 'lexicon')
      return /^(\(.*?\) )?to /.test(sense.gloss) === (usage === 'verb');
    return true;
  };
  const suited = entry.senses.filter(suits);
  return suited.length ? suited : entry.senses;
}

export function chooseSense(entry: Entry, senses: readonly Sense[], context: Context, at: number): Sense | undefined {
  if (senses.length < 2) return senses[0];
  const called = context.decide(at, SENSE_RULES[entry.word] ?? []);
  const ruled = called && senseNamed({ ...entry, senses }, called);
  if (ruled) return ruled;
  const scores = senses.map((sense, nth) => evidenceFor(sense, context, at) - (nth ? 0.32 + nth * 0.01 : 0));
  return senses[scores.indexOf(Math.max(...scores))];
}
