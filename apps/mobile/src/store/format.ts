/** Takes one stored record, or tombstone, from a format to the next. */
export type Migration = (kind: string, record: unknown) => unknown;

/**
 * MIGRATIONS[0] takes format 1 to 2, and so on. Each record carries its own format and is upgraded as it is read,
 * because MMKV has no transactions: a migration of the whole store could be cut off half-way.
 */
export const MIGRATIONS: readonly Migration[] = [];

export function encode(record: unknown, migrations = MIGRATIONS): string {
  return JSON.stringify({ format: migrations.length + 1, record });
}

export const FROM_NEWER_APP = Symbol('written by a newer version of the app');

/** The record in today's format, not yet validated. Throws if the text is not a stored record at all. */
export function decode(kind: string, text: string, migrations = MIGRATIONS): unknown {
  const { format, record } = JSON.parse(text) as { format: number; record: unknown };
  if (!Number.isInteger(format) || format < 1) throw new Error('the record has no format version');
  if (format > migrations.length + 1) return FROM_NEWER_APP;
  return migrations.slice(format - 1).reduce((upgraded, migrate) => migrate(kind, upgraded), record);
}
