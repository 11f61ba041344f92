import type { Stamp } from './records';
import {
  keyOf,
  readChange,
  SYNC_KINDS,
  SYNC_LIMITS,
  type Change,
  type Page,
  type Push,
  type PushAnswer,
  type SyncKind,
} from './sync';

type Eventually<Value> = Value | Promise<Value>;

/** A device's records of one kind, tombstones included. */
export interface SyncedStore {
  ids(): Eventually<string[]>;
  read(id: string): Eventually<Stamp | undefined>;
  /** False if there was no room. */
  write(records: Stamp[]): Eventually<boolean>;
}

export interface RecordName {
  kind: SyncKind;
  id: string;
}

export interface NotedChange extends RecordName {
  /** By the device's clock. */
  changedAt: number;
}

/** What a device remembers of one account's sync over a restart. */
export interface SyncLedger {
  unsent(): NotedChange[];
  addUnsent(change: NotedChange): void;
  removeUnsent(name: RecordName): void;
  /** Undefined until the device has uploaded everything that it held at sign-in. */
  readCursor(): number | undefined;
  writeCursor(cursor: number | undefined): void;
}

export interface SyncParts {
  stores: Record<SyncKind, SyncedStore>;
  ledger: SyncLedger;
  /** Both reject with an error that carries the server's `code`. */
  push(push: Push): Promise<PushAnswer>;
  pull(cursor: number): Promise<Page>;
  now(): number;
}

/** Each change makes a new one, so an answer can tell whether the record changed again while it was under way. */
interface Unsent extends NotedChange {
  refused?: boolean;
}

interface Outgoing {
  unsent: Unsent;
  change: Change;
}

export class SyncHalted extends Error {
  constructor(readonly code: 'stopped' | 'storage_full') {
    super(code);
  }
}

function hasCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** A device's side of sync, for one account. Only the server merges: the device sends its changes and takes the result. */
export class SyncClient {
  private readonly unsent = new Map<string, Unsent>();
  private cursor = 0;
  private stopped = false;
  private running: Promise<unknown> = Promise.resolve();
  private waiting: Promise<void> | undefined;

  constructor(private readonly parts: SyncParts) {
    for (const noted of parts.ledger.unsent()) this.unsent.set(keyOf(noted.kind, noted.id), { ...noted });
  }

  /** Changes that exist only on this device. */
  get unsentCount(): number {
    return this.unsent.size;
  }

  get refusedCount(): number {
    return [...this.unsent.values()].filter(({ refused }) => refused).length;
  }

  changed({ kind, id }: RecordName): void {
    const noted = { kind, id, changedAt: this.parts.now() };
    this.unsent.set(keyOf(kind, id), { ...noted });
    this.parts.ledger.addUnsent(noted);
  }

  /** From now on it writes nothing to the device and starts no request. */
  stop(): void {
    this.stopped = true;
  }

  /** Resolves once everything changed before the call has been sent or refused, and the account's changes are here. */
  sync(): Promise<void> {
    if (this.waiting) return this.waiting;
    const turn = this.running.then(async () => {
      this.waiting = undefined;
      await this.exchange().catch((error: unknown) => {
        if (!hasCode(error, 'unknown_cursor')) throw error;
        // The server was restored from a backup, and may lack what it had acknowledged.
        this.parts.ledger.writeCursor(undefined);
        return this.exchange();
      });
    });
    this.running = turn.catch(() => undefined);
    return (this.waiting = turn);
  }

  private async unlessStopped<Value>(step: () => Eventually<Value>): Promise<Value> {
    const value = this.stopped ? undefined : await step();
    if (this.stopped) throw new SyncHalted('stopped');
    return value as Value;
  }

  private async exchange(): Promise<void> {
    const { ledger } = this.parts;
    const known = ledger.readCursor();
    this.cursor = known ?? 0;
    if (known === undefined) await this.includeEverything();
    const fullAccount = await this.pushAll();
    await this.unlessStopped(() => undefined);
    if (known === undefined) for (const { refused, ...noted } of this.unsent.values()) ledger.addUnsent(noted);
    if (known !== this.cursor) ledger.writeCursor(this.cursor);
    await this.pullAll();
    if (fullAccount) throw fullAccount;
  }

  /** Only in memory: until the cursor is written, a restart begins again. */
  private async includeEverything(): Promise<void> {
    for (const kind of SYNC_KINDS) {
      for (const id of await this.unlessStopped(() => this.parts.stores[kind].ids())) {
        const key = keyOf(kind, id);
        if (!this.unsent.has(key)) this.unsent.set(key, { kind, id, changedAt: this.parts.now() });
      }
    }
  }

  /** A full account still takes edits and deletions, and can still be pulled, so that refusal is handed back. */
  private async pushAll(): Promise<unknown> {
    let fullAccount: unknown;
    let batch: Outgoing[] = [];
    let size = 0;
    const send = async (): Promise<void> => {
      await this.pushBatch(batch).catch((error: unknown) => {
        if (!hasCode(error, 'account_full')) throw error;
        fullAccount = error;
      });
      batch = [];
      size = 0;
    };

    for (const unsent of [...this.unsent.values()].filter(({ refused }) => !refused)) {
      const { kind, id, changedAt } = unsent;
      const record = await this.unlessStopped(() => this.parts.stores[kind].read(id));
      const length = record ? JSON.stringify(record).length : 0;
      if (!record) this.settle(unsent);
      else if (length > SYNC_LIMITS.batchSize) unsent.refused = true;
      else {
        if (batch.length === SYNC_LIMITS.batchRecords || size + length > SYNC_LIMITS.batchSize) await send();
        batch.push({ unsent, change: { kind, record, ...(changedAt < record.updatedAt && { changedAt }) } });
        size += length;
      }
    }
    if (batch.length > 0) await send();
    return fullAccount;
  }

  private async pushBatch(batch: Outgoing[]): Promise<void> {
    const changes = batch.map(({ change }) => change);
    const { cursor, rejected } = await this.unlessStopped(() =>
      this.parts.push({ cursor: this.cursor, sentAt: this.parts.now(), changes }),
    );
    this.cursor = cursor;
    const refused = new Set(rejected.map(({ index }) => index));
    batch.forEach(({ unsent }, index) => (refused.has(index) ? (unsent.refused = true) : this.settle(unsent)));
  }

  private settle(unsent: Unsent): void {
    const key = keyOf(unsent.kind, unsent.id);
    if (this.unsent.get(key) !== unsent) return;
    this.unsent.delete(key);
    this.parts.ledger.removeUnsent(unsent);
  }

  private async pullAll(): Promise<void> {
    for (let more = true; more;) {
      const page = await this.unlessStopped(() => this.parts.pull(this.cursor));
      const changes = page.changes.map(readChange).filter(change => 'record' in change);
      for (const kind of SYNC_KINDS) await this.unlessStopped(() => this.take(kind, changes));
      if (page.cursor !== this.cursor) this.parts.ledger.writeCursor((this.cursor = page.cursor));
      more = page.more;
    }
  }

  /** A record with an unsent change is left alone: pushing it makes the server send the merged one. */
  private async take(kind: SyncKind, changes: Change[]): Promise<void> {
    const records = changes
      .filter(change => change.kind === kind && !this.unsent.has(keyOf(kind, change.record.id)))
      .map(({ record }) => record);
    if (records.length > 0 && !(await this.parts.stores[kind].write(records))) throw new SyncHalted('storage_full');
  }
}
