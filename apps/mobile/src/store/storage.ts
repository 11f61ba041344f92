import { createMMKV } from 'react-native-mmkv';
import type { z } from 'zod';
import { decode, encode, FROM_NEWER_APP } from './format';
import { createSignal } from './signal';

export const STORE_ID = 'records';

// By default MMKV discards a damaged file whole.
export const mmkv = createMMKV({ id: STORE_ID, recoveryStrategy: 'recover-on-error' });

export type StorageProblem = 'full' | 'damaged';

const problems = createSignal<StorageProblem>();
export const onStorageProblem = problems.subscribe;

const DAMAGED = 'damaged';

// A browser's MMKV refuses a backslash in a key.
const keyOf = (kind: string, id: string): string => `${kind}/${id.replaceAll('\\', '\u0000')}`;

export function storedIds(kind: string): string[] {
  return mmkv
    .getAllKeys()
    .filter(key => key.startsWith(`${kind}/`))
    .map(key => key.slice(kind.length + 1).replaceAll('\u0000', '\\'));
}

function trySet(key: string, text: string): boolean {
  try {
    mmkv.set(key, text);
    return true;
  } catch {
    return false;
  }
}

function setAside(key: string, text: string): void {
  if (trySet(`${DAMAGED}/${key}/${Date.now()}`, text)) mmkv.remove(key);
  // Records are read during rendering, when no listener may set state.
  setTimeout(() => problems.emit('damaged'));
}

export function readRecord<Value>(kind: string, id: string, schema: z.ZodType<Value>): Value | undefined {
  const key = keyOf(kind, id);
  const text = mmkv.getString(key);
  if (text === undefined) return undefined;
  try {
    const record = decode(kind, text);
    return record === FROM_NEWER_APP ? undefined : schema.parse(record);
  } catch {
    setAside(key, text);
    return undefined;
  }
}

/** False, with the old value intact, if the store is full. */
export function writeRecord(kind: string, id: string, record: unknown): boolean {
  const written = trySet(keyOf(kind, id), encode(record));
  if (!written) problems.emit('full');
  return written;
}

export function removeRecord(kind: string, id: string): void {
  mmkv.remove(keyOf(kind, id));
}

export function damagedRecordCount(): number {
  return storedIds(DAMAGED).length;
}
