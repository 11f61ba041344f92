import type { LexiconEntry } from '../japanese';
import type { Dictionary } from '../japanese/dictionary/entry';
import type { FileProblem } from './editions';

/** Rows whose reading JMdict doesn't give for that headword. One that JMdict lacks, and a name, can't be checked. */
export function disputedReadings(entries: readonly LexiconEntry[], jmdict: Dictionary): FileProblem[] {
  return entries.flatMap(({ word, reading, pos, file, line }) => {
    if (pos.includes('name') || !/\p{sc=Han}/u.test(word)) return [];
    const known = new Set(jmdict.entriesSpelt(word).map(entry => entry.reading));
    if (known.size === 0 || known.has(reading)) return [];
    if (jmdict.entriesSpelt(reading).some(entry => entry.word === word || entry.spellings.includes(word))) return [];
    return {
      file,
      line,
      message: `JMdict reads ${word} as ${[...known].join(' or ')}, not ${reading}. Correct the row.`,
    };
  });
}
