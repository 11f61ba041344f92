import { addTo } from '../memoize';
import { voiceFirst } from '../script/kana';
import { basesOf, fixedPart, paradigmOf, type Base, type Conjugation, type Paradigm } from './conjugation';
import { I_ADJECTIVE_ENDINGS, NA_ADJECTIVE_ENDINGS, VERB_ENDINGS, type Ending } from './endings';

export interface Step {
  ending: Ending;
  /** The word so far, in its dictionary form if it can go on. */
  form: string;
  reading: string;
}

export interface Inflection {
  surface: string;
  reading: string;
  steps: readonly Step[];
}

export interface Inflectable {
  form: string;
  reading: string;
  conjugation: Conjugation;
  /** In place of the conjugation's usual endings, for the first step. */
  endings?: readonly Ending[];
}

/** What replaces the end of a dictionary form for one ending: for 書く and ている, いている. */
interface Tail {
  text: string;
  /** The part of it that no further ending changes. */
  fixed: string;
  ending: Ending;
  /** Which of the base's variants it attaches to. */
  variant: number;
}

const MOST_STEPS = 7;
const NO_STEPS: readonly Step[] = [];

function attach(stem: string, base: Base, text: string): string {
  if (base !== 'te') return stem + text;
  return stem.slice(0, -1) + (stem.endsWith('で') ? voiceFirst(text).replace(/^ぢ/, 'じ') : text);
}

const tailTables = new Map<Paradigm, Map<readonly Ending[], Map<string, Tail[]>>>();

/** By their first character, so that a look at the text leaves only a few to try. */
function tailsOf(paradigm: Paradigm, endings: readonly Ending[]): Map<string, Tail[]> {
  const known = tailTables.get(paradigm)?.get(endings);
  if (known) return known;
  const tails = new Map<string, Tail[]>();
  for (const ending of endings) {
    for (const [variant, kana] of (paradigm.bases[ending.base] ?? []).entries()) {
      const text = attach(kana, ending.base, ending.text);
      const fixed = ending.becomes ? fixedPart(text, ending.becomes) : text;
      addTo(tails, fixed.charAt(0), { text, fixed, ending, variant });
    }
  }
  tailTables.set(
    paradigm,
    (tailTables.get(paradigm) ?? new Map<readonly Ending[], Map<string, Tail[]>>()).set(endings, tails),
  );
  return tails;
}

function usualEndings(conjugation: Conjugation): readonly Ending[] {
  if (conjugation === 'na-adj') return NA_ADJECTIVE_ENDINGS;
  return conjugation === 'i-adj' || conjugation === 'ii' ? I_ADJECTIVE_ENDINGS : VERB_ENDINGS;
}

/** Combinations that the tables allow and the language does not. */
function isBlocked(form: string, { text, base }: Ending, previous?: Ending): boolean {
  if (text === 'さそう' || text === 'さすぎる') return !/[なよ無良い]い$/.test(form);
  if (text === 'そう') return /^(いい|よい|良い|ない)$/.test(form);
  if (text === 'される') return /す$|する$/.test(form);
  if (base === 'imperative') return previous?.tags.includes('potential') ?? false;
  return base === 'potential' && (previous?.base === 'potential' || previous?.base === 'passive');
}

function extend(text: string, start: number, word: Inflectable, steps: readonly Step[], found: Inflection[]): void {
  const { form, reading, conjugation } = word;
  const paradigm = paradigmOf(form, conjugation);
  const stem = form.slice(0, form.length - paradigm.ending.length);
  if (steps.length >= MOST_STEPS || !text.startsWith(stem, start)) return;
  const at = start + stem.length;
  const tails = tailsOf(paradigm, word.endings ?? usualEndings(conjugation));

  for (const initial of at < text.length ? ['', text.charAt(at)] : ['']) {
    for (const { text: tail, fixed, ending, variant } of tails.get(initial) ?? []) {
      if (!text.startsWith(fixed, at) || isBlocked(form, ending, steps[steps.length - 1]?.ending)) continue;
      const base = basesOf(reading, conjugation, ending.base)[variant] ?? reading;
      const step = { ending, form: stem + tail, reading: attach(base, ending.base, ending.reading) };
      const path = [...steps, step];
      if (text.startsWith(tail, at)) found.push({ surface: step.form, reading: step.reading, steps: path });
      if (ending.becomes)
        extend(
          text,
          start,
          { form: step.form, reading: step.reading, conjugation: ending.becomes, endings: undefined },
          path,
          found,
        );
    }
  }
}

/** Every form of the word that the text has at `start`, its dictionary form included. */
export function inflectionsAt(text: string, start: number, word: Inflectable): Inflection[] {
  const found = text.startsWith(word.form, start)
    ? [{ surface: word.form, reading: word.reading, steps: NO_STEPS }]
    : [];
  extend(text, start, word, NO_STEPS, found);
  return found;
}
