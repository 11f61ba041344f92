import type { Entry, Sense } from '../dictionary/entry';
import { fixedPart } from '../inflection/conjugation';
import { inflectionsAt } from '../inflection/inflect';
import type { Context } from '../meaning/context';
import { addTo, intern, memoizeByObject } from '../memoize';
import type { Piece } from '../tokenizer/segment';
import { plainMatch } from '../words/forms';
import { isGrammatical, matchOf, type Match, type Place } from '../words/word';
import type { FunctionWord } from './functionWord';
import { FUNCTION_WORDS } from './table';

interface Spelt {
  row: FunctionWord;
  entry: Entry;
  spelling: string;
  reading: string;
  /** The part of the spelling that no ending changes. */
  fixed: string;
}

const GRAMMATICAL = /\/(名詞,非自立|名詞,特殊|名詞,接尾,助動詞語幹)|^.\/(接続詞|フィラー)/;

const byBeginning = new Map<string, Spelt[]>();
const rowOfEntry = new Map<Entry, FunctionWord>();

for (const row of FUNCTION_WORDS) {
  const pairs = row.spellings.split(' ').map(pair => pair.split('=').map(intern));
  const [headword = '', headReading = headword] = row.lemma?.split('=') ?? pairs[0] ?? [];
  const entry: Entry = {
    ...{ source: 'function', word: headword, reading: headReading, pos: [row.pos ?? 'particle'], level: row.level },
    senses: Object.entries(row.roles).map(([role, gloss]) => ({
      role,
      gloss,
      cues: [],
      ...(row.copulaRoles?.includes(role) && { pos: ['copula'] }),
    })),
    spellings: pairs.map(([spelling = '']) => spelling),
  };
  rowOfEntry.set(entry, row);
  for (const [spelling = '', reading = spelling] of pairs) {
    const fixed = row.inflects ? fixedPart(spelling, row.inflects) : spelling;
    addTo(byBeginning, fixed.slice(0, 2), { row, entry, spelling, reading, fixed });
  }
}

const INITIALS = new Set([...byBeginning.keys()].map(beginning => beginning.charCodeAt(0)));

export function functionWordsAt(text: string, start: number): Match[] {
  const matches: Match[] = [];
  if (!INITIALS.has(text.charCodeAt(start))) return matches;
  for (let length = 1; length <= 2 && start + length <= text.length; length++) {
    for (const { row, entry, spelling, reading, fixed } of byBeginning.get(text.slice(start, start + length)) ?? []) {
      if (!text.startsWith(fixed, start)) continue;
      if (!row.inflects) matches.push(plainMatch(entry, spelling, reading));
      else {
        const forms = inflectionsAt(text, start, {
          form: spelling,
          reading,
          conjugation: row.inflects,
          endings: undefined,
        });
        for (const form of forms) matches.push(matchOf(entry, spelling, form));
      }
    }
  }
  return matches;
}

export function isFunctionWord(surface: string, role?: string): boolean {
  return functionWordsAt(surface, 0).some(
    ({ surface: whole, entry }) => whole === surface && (!role || entry.senses.some(sense => sense.role === role)),
  );
}

const joinedTags = memoizeByObject((pos: readonly string[]) => pos.join());
const written = (piece?: Piece): string =>
  piece ? `${piece.surface}/${joinedTags(piece.pos)}/${piece.conjugationForm}` : '/記号,句点/';

export function fitsMorphemes({ entry }: Match, { covered, before, after }: Place): boolean {
  const row = rowOfEntry.get(entry);
  return (
    (row?.head
      ? row.head.test(written(covered[0]))
      : isGrammatical(covered[0]) || GRAMMATICAL.test(written(covered[0]))) &&
    (row?.after?.test(written(before)) ?? true) &&
    (row?.before?.test(written(after)) ?? true)
  );
}

/** What a function word does in its place. */
export function roleOf(entry: Entry, context: Context, at: number): Sense | undefined {
  const role = context.decide(at, rowOfEntry.get(entry)?.rules);
  return entry.senses.find(sense => sense.role === role) ?? entry.senses[0];
}
