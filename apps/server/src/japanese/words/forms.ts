import { isVerb, type Entry } from '../dictionary/entry';
import type { SpeltEntry } from '../dictionary/lexiconIndex';
import { conjugationOf } from '../inflection/conjugation';
import { HONORIFIC_ENDINGS, SURU_NOUN_ENDINGS } from '../inflection/endings';
import { inflectionsAt, type Inflectable } from '../inflection/inflect';
import { isKana, toHiragana } from '../script/kana';
import { matchOf, type Match } from './word';

const HONORIFIC_NOUN_ENDINGS = HONORIFIC_ENDINGS.filter(({ text }) => /^(くださ|下さ|いただ|頂)/.test(text));

export const plainMatch = (entry: Entry, spelling: string = entry.word, reading: string = entry.reading): Match =>
  matchOf(entry, spelling, { surface: spelling, reading, steps: [] });

export const takesEndings = (entry: Entry): boolean =>
  conjugationOf(entry) !== undefined || entry.pos.includes('suru') || entry.pos.includes('na-adj');

/** The entry as it stands at `start`, in every form that the text bears out. `isHonorific` says that お or ご precedes. */
export function formsAt(text: string, start: number, { entry, spelling }: SpeltEntry, isHonorific = false): Match[] {
  // A kana spelling is its own reading, even where it is a variant: よい for いい.
  const reading = spelling !== entry.reading && isKana(spelling) ? toHiragana(spelling) : entry.reading;
  if (!takesEndings(entry)) return text.startsWith(spelling, start) ? [plainMatch(entry, spelling, reading)] : [];

  const conjugation = conjugationOf(entry);
  const needsEnding = isHonorific && isVerb(entry);
  const ways: Inflectable[] = [];
  if (conjugation)
    ways.push({ form: spelling, reading, conjugation, endings: needsEnding ? HONORIFIC_ENDINGS : undefined });
  else if (entry.pos.includes('suru')) {
    ways.push({ form: spelling, reading, conjugation: 'na-adj', endings: SURU_NOUN_ENDINGS });
    if (isHonorific) ways.push({ form: spelling, reading, conjugation: 'na-adj', endings: HONORIFIC_NOUN_ENDINGS });
  }
  if (entry.pos.includes('na-adj')) ways.push({ form: spelling, reading, conjugation: 'na-adj', endings: undefined });

  const matches: Match[] = [];
  for (const way of ways) {
    for (const inflection of inflectionsAt(text, start, way)) {
      if (inflection.steps.length || !needsEnding) matches.push(matchOf(entry, spelling, inflection));
    }
  }
  return matches;
}

export function withPrefix(prefix: string, match: Match): Match {
  // 御 is ご before a Chinese compound, and お before a native word.
  const reading = prefix !== '御' ? prefix : /^\p{Script=Han}{2,}$/u.test(match.spelling) ? 'ご' : 'お';
  const steps = match.steps.map(step => ({ ...step, form: prefix + step.form, reading: reading + step.reading }));
  return matchOf(
    match.entry,
    match.spelling,
    { surface: prefix + match.surface, reading: reading + match.reading, steps },
    prefix,
  );
}
