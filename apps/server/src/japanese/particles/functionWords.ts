import type { Entry, Sense } from '../dictionary/entry';
import { fixedPart } from '../inflection/conjugation';
import { inflectionsAt } from '../inflection/inflect';
import type { Context } from '../meaning/context';
import type { Piece } from '../tokenizer/segment';
import type { Place } from '../words/rank';
import type { Match } from '../words/word';
import type { FunctionWord } from './functionWord';
import { FUNCTION_WORDS } from './table';

interface Spelt {
  row: FunctionWord;
  entry: Entry;
  spelling: string;
  reading: string;
}

const GRAMMATICAL = /\/(助詞|助動詞|名詞,非自立|名詞,特殊|名詞,接尾,助動詞語幹)|^.\/(接続詞|フィラー)/;

const byInitial = new Map<string, Spelt[]>();
const rowOfEntry = new Map<Entry, FunctionWord>();

for (const row of FUNCTION_WORDS) {
  const pairs = row.spellings.split(' ').map(pair => pair.split('='));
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
    const initial = spelling.charAt(0);
    byInitial.set(initial, [...(byInitial.get(initial) ?? []), { row, entry, spelling, reading }]);
  }
}

export function functionWordsAt(text: string, start: number): Match[] {
  const matches: Match[] = [];
  for (const { row, entry, spelling, reading } of byInitial.get(text.charAt(start)) ?? []) {
    if (!text.startsWith(row.inflects ? fixedPart(spelling, row.inflects) : spelling, start)) continue;
    const forms = row.inflects
      ? inflectionsAt(text, start, { form: spelling, reading, conjugation: row.inflects })
      : [{ surface: spelling, reading, steps: [] }];
    matches.push(...forms.map(form => ({ ...form, entry, spelling })));
  }
  return matches;
}

export function isFunctionWord(surface: string, role?: string): boolean {
  return functionWordsAt(surface, 0).some(
    ({ surface: whole, entry }) => whole === surface && (!role || entry.senses.some(sense => sense.role === role)),
  );
}

const written = (piece?: Piece): string =>
  piece ? `${piece.surface}/${piece.pos.join(',')}/${piece.conjugationForm}` : '/記号,句点/';

export function fitsMorphemes({ entry }: Match, { covered, before, after }: Place): boolean {
  const row = rowOfEntry.get(entry);
  return (
    (row?.head ?? GRAMMATICAL).test(written(covered[0])) &&
    (row?.after?.test(written(before)) ?? true) &&
    (row?.before?.test(written(after)) ?? true)
  );
}

/** What a function word does in its place. */
export function roleOf(entry: Entry, context: Context, at: number): Sense | undefined {
  const role = context.decide(at, rowOfEntry.get(entry)?.rules ?? []);
  return entry.senses.find(sense => sense.role === role) ?? entry.senses[0];
}
