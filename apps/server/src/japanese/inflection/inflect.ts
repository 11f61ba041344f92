import { voiceFirst } from '../script/kana';
import { basesOf, fixedPart, type Base, type Conjugation } from './conjugation';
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

const MOST_STEPS = 7;

const groups = new WeakMap<readonly Ending[], Map<Base, Ending[]>>();

function groupedByBase(endings: readonly Ending[]): Map<Base, Ending[]> {
  let grouped = groups.get(endings);
  if (!grouped) {
    grouped = new Map();
    for (const ending of endings) grouped.set(ending.base, [...(grouped.get(ending.base) ?? []), ending]);
    groups.set(endings, grouped);
  }
  return grouped;
}

function usualEndings(conjugation: Conjugation): readonly Ending[] {
  if (conjugation === 'na-adj') return NA_ADJECTIVE_ENDINGS;
  return conjugation === 'i-adj' || conjugation === 'ii' ? I_ADJECTIVE_ENDINGS : VERB_ENDINGS;
}

function attach(stem: string, base: Base, text: string): string {
  if (base !== 'te') return stem + text;
  return stem.slice(0, -1) + (stem.endsWith('で') ? voiceFirst(text).replace(/^ぢ/, 'じ') : text);
}

/** Combinations that the tables allow and the language does not. */
function isBlocked(form: string, ending: Ending, before: readonly Step[]): boolean {
  const previous = before.at(-1)?.ending;
  if (/^さ(そう|すぎる)/.test(ending.text)) return !/([なよ無良い]い)$/.test(form);
  if (ending.text === 'そう' && /^(いい|よい|良い|ない)$/.test(form)) return true;
  if (ending.base === 'imperative' && previous?.tags.includes('potential')) return true;
  if (ending.base === 'potential' && (previous?.base === 'potential' || previous?.base === 'passive')) return true;
  return ending.text === 'される' && /[すさ]$|する$/.test(form);
}

/** Every form of the word that the text has at `start`, its dictionary form included. */
export function inflectionsAt(text: string, start: number, word: Inflectable): Inflection[] {
  const found: Inflection[] = [];

  function extend({ form, reading, conjugation, endings }: Inflectable, steps: readonly Step[]): void {
    if (steps.length >= MOST_STEPS || !text.startsWith(fixedPart(form, conjugation), start)) return;
    for (const [base, group] of groupedByBase(endings ?? usualEndings(conjugation))) {
      for (const [nth, stem] of basesOf(form, conjugation, base).entries()) {
        if (!text.startsWith(base === 'te' ? stem.slice(0, -1) : stem, start)) continue;
        const stemReading = basesOf(reading, conjugation, base)[nth] ?? reading;
        for (const ending of group) {
          const next = attach(stem, base, ending.text);
          const stands = text.startsWith(next, start);
          const canGoOn = ending.becomes && text.startsWith(fixedPart(next, ending.becomes), start);
          if (!(stands || canGoOn) || isBlocked(form, ending, steps)) continue;
          const step = { ending, form: next, reading: attach(stemReading, base, ending.reading) };
          const path = [...steps, step];
          if (stands) found.push({ surface: next, reading: step.reading, steps: path });
          if (ending.becomes) extend({ form: next, reading: step.reading, conjugation: ending.becomes }, path);
        }
      }
    }
  }

  if (text.startsWith(word.form, start)) found.push({ surface: word.form, reading: word.reading, steps: [] });
  extend(word, []);
  return found;
}
