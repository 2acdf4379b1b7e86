import { pathOf, type RecordKind } from '@dewprint/core/records';
import { MAX_SYNC_WRITES, type Write } from '@dewprint/core/sync';
import type { OpenTable, Table } from './tables.ts';

/** At three bytes a character, this still fits the server's limit on a request. */
const MAX_BATCH_CHARACTERS = 200_000;

export interface QueuedWrite extends Write {
  /** The server's reason. A refused write stays, unsent, until it is retried or discarded. */
  refusal?: string;
}

/** The latest unsettled write to each record. It holds the content, so saving is one key write. */
export class Outbox {
  private readonly table: Table<QueuedWrite>;
  private readonly writes: Map<string, QueuedWrite>;
  private sequence = 0;

  constructor(
    openTable: OpenTable,
    private readonly writer: string,
  ) {
    this.table = openTable('outbox');
    this.writes = new Map(this.table.entries());
  }

  get(kind: RecordKind, key: string): QueuedWrite | undefined {
    return this.writes.get(pathOf(kind, key));
  }

  all(): QueuedWrite[] {
    return [...this.writes.values()];
  }

  /** False once a later write to the same record has taken its place. */
  holds(write: Write): boolean {
    return this.get(write.kind, write.key) === write;
  }

  /** A write follows on from the one that it replaces, which may still be on its way to the server. */
  add(write: Omit<Write, 'origin'>): void {
    this.sequence += 1;
    const replaced = this.get(write.kind, write.key)?.origin;
    const origin = replaced
      ? { writer: replaced.writer, sequence: replaced.sequence + 1 }
      : { writer: this.writer, sequence: this.sequence };
    this.put({ ...write, origin });
  }

  put(write: QueuedWrite): void {
    const path = pathOf(write.kind, write.key);
    this.table.set(path, write);
    this.writes.set(path, write);
  }

  remove(kind: RecordKind, key: string): void {
    this.table.remove(pathOf(kind, key));
    this.writes.delete(pathOf(kind, key));
  }

  nextBatch(): Write[] {
    const batch: Write[] = [];
    let characters = 0;
    for (const write of this.writes.values()) {
      if (write.refusal) continue;
      batch.push(write);
      characters += JSON.stringify(write).length;
      if (batch.length === MAX_SYNC_WRITES || characters > MAX_BATCH_CHARACTERS) break;
    }
    return batch;
  }
}
