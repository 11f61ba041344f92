import { z } from 'zod';
import { instantSchema } from '@core/records';
import { cursorSchema, SYNC_KINDS } from '@core/sync';
import type { SyncLedger } from '@core/syncClient';
import { readRecord, removeRecord, storedIds, writeRecord } from '../store/storage';

const PLACE = ['sync', 'place'] as const;
const placeSchema = z.object({ accountId: z.string(), cursor: cursorSchema });

const unsentOf = (kind: string): string => `unsent/${kind}`;

export function forgetCursor(): void {
  removeRecord(...PLACE);
}

export function ledgerFor(accountId: string): SyncLedger {
  return {
    unsent: () =>
      SYNC_KINDS.flatMap(kind =>
        storedIds(unsentOf(kind)).map(id => ({
          kind,
          id,
          changedAt: readRecord(unsentOf(kind), id, instantSchema) ?? Date.now(),
        })),
      ),
    // With no room to note one change, the next sync sends everything.
    addUnsent: ({ kind, id, changedAt }) => void (writeRecord(unsentOf(kind), id, changedAt) || forgetCursor()),
    removeUnsent: ({ kind, id }) => removeRecord(unsentOf(kind), id),
    readCursor() {
      const place = readRecord(...PLACE, placeSchema);
      return place?.accountId === accountId ? place.cursor : undefined;
    },
    writeCursor: cursor => void (cursor === undefined ? forgetCursor() : writeRecord(...PLACE, { accountId, cursor })),
  };
}
