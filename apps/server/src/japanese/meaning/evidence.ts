import type { Sense } from '../dictionary/entry';
import { isJapanese } from '../script/kana';
import type { Context } from './context';
import { EMPTY_WORDS, LIGHT_VERBS, PHRASAL_PARTICLES, stemsOf } from './english';

/** One near-synonym of a gloss, as stems: "to take off" has the word "take" and the particle "off". */
interface Phrase {
  words: string[];
  particles: string[];
}

interface Clues {
  phrases: Phrase[];
  englishCues: string[];
  japaneseCues: string[];
  /** The words in the gloss's brackets. */
  asides: string[];
}

const PART_OF_PHRASE = 0.55;
const PHRASE_SPREAD = 3;
const ENGLISH_CUE = 0.9;
const ASIDE = 0.35;
const CUE_BESIDE = 1.6;
const CUE_NEARBY = 0.8;
/** What is left of an English word's weight when another word of the sentence accounts for it. */
const SPOKEN_FOR = 0.25;

const cluesBySense = new WeakMap<Sense, Clues>();

function phraseOf(text: string): Phrase {
  const stems = stemsOf(text.replace(/^\s*to /, ''));
  const words = stems.filter(stem => !EMPTY_WORDS.has(stem) && !PHRASAL_PARTICLES.has(stem));
  const particles = stems.filter(stem => PHRASAL_PARTICLES.has(stem));
  return words.length
    ? { words, particles }
    : { words: particles.filter(stem => !EMPTY_WORDS.has(stem)), particles: [] };
}

function cluesOf(sense: Sense): Clues {
  let clues = cluesBySense.get(sense);
  if (!clues) {
    const { gloss, cues, synonyms = [] } = sense;
    const plain = [gloss, ...synonyms].join().replace(/\(.*?\)/g, '');
    clues = {
      phrases: plain
        .split(/[,;]/)
        .map(phraseOf)
        .filter(({ words }) => words.length),
      englishCues: cues.filter(cue => !isJapanese(cue)).flatMap(stemsOf),
      japaneseCues: cues.filter(isJapanese),
      asides: phraseOf((gloss.match(/\(.*?\)/g) ?? []).join(' ')).words,
    };
    cluesBySense.set(sense, clues);
  }
  return clues;
}

const ownersByContext = new WeakMap<Context, Map<string, number[]>>();

/** For each English word, the Japanese words whose first sense it translates: in 答えが出た, "answer" is 答え's. */
function ownersIn(context: Context): Map<string, number[]> {
  let owners = ownersByContext.get(context);
  if (owners) return owners;
  owners = new Map();
  for (const [at, { match }] of context.words.entries()) {
    const [first] = match.entry.senses;
    if (!first || match.entry.source === 'function' || !context.english.size) continue;
    for (const { words } of cluesOf(first).phrases) {
      if (!words.every(stem => context.english.has(stem))) continue;
      for (const stem of words) owners.set(stem, [...(owners.get(stem) ?? []).slice(-3), at]);
    }
  }
  ownersByContext.set(context, owners);
  return owners;
}

/** "Looked at the box after work" does not have "look after". */
function standTogether([first = '', ...rest]: readonly string[], { english }: Context): boolean {
  const isNear = (stem: string, place: number): boolean =>
    english.get(stem)?.some(other => Math.abs(other - place) <= PHRASE_SPREAD) ?? false;
  return english.get(first)?.some(place => rest.every(stem => isNear(stem, place))) ?? false;
}

/** Whether two senses share a word, and so are likely to be one meaning in two dictionaries' words. */
export function overlap(a: Sense, b: Sense): boolean {
  const wordsOf = (sense: Sense): string[] =>
    cluesOf(sense).phrases.flatMap(({ words }) =>
      words.length > 1 ? words.filter(stem => !LIGHT_VERBS.has(stem)) : words,
    );
  const own = wordsOf(a);
  return wordsOf(b).some(stem => own.includes(stem));
}

/** From 0 to 1: how clearly the translation has this sense. */
export function translationEvidence(sense: Sense, context: Context, at: number): number {
  if (!context.english.size) return 0;
  const { phrases, englishCues, asides } = cluesOf(sense);
  const owners = ownersIn(context);
  const weight = (stem: string): number => {
    if (!context.english.has(stem)) return 0;
    return (owners.get(stem)?.includes(at) ?? true) ? 1 : SPOKEN_FOR;
  };
  const fit = ({ words, particles }: Phrase): number => {
    const isLight = (stem: string): boolean => LIGHT_VERBS.has(stem);
    if (!standTogether(words, context)) {
      const telling = words.filter(stem => !isLight(stem));
      return (PART_OF_PHRASE * telling.reduce((sum, stem) => sum + weight(stem), 0)) / (telling.length || 1);
    }
    // "To take (a seat)" needs more than a "take" somewhere in the translation.
    const isVague = words.every(isLight) && !particles.length && asides.length > 0;
    const whole = Math.max(...words.map(weight)) * (isVague ? SPOKEN_FOR : 1);
    if (standTogether([...words, ...particles], context))
      return whole * (words.length + particles.length > 1 ? 1.1 : 1);
    return whole * (words.every(isLight) ? 0.2 : 0.8);
  };
  const translated = Math.max(0, ...phrases.map(fit), ...englishCues.map(stem => ENGLISH_CUE * weight(stem)));
  return translated + (asides.some(stem => context.english.has(stem)) ? ASIDE : 0);
}

function neighbourEvidence(sense: Sense, context: Context, at: number): number {
  const { japaneseCues } = cluesOf(sense);
  let evidence = 0;
  for (const direction of japaneseCues.length ? ([-1, 1] as const) : []) {
    for (const [distance, other] of context
      .around(at, direction)
      .slice(0, direction < 0 ? 6 : 3)
      .entries()) {
      const tags = context.tags(other);
      if (japaneseCues.some(cue => tags.has(cue)))
        evidence = Math.max(evidence, distance < 2 ? CUE_BESIDE : CUE_NEARBY);
      // A cue counts only within the word's own clause.
      if (tags.has('@comma') || tags.has('@verb')) break;
    }
  }
  return evidence;
}

/** How strongly the translation and the neighbouring words point to a sense. A clear sign is worth 1. */
export function evidenceFor(sense: Sense, context: Context, at: number): number {
  return translationEvidence(sense, context, at) + neighbourEvidence(sense, context, at);
}
