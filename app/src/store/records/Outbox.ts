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
  private readonly unsent = new Map<string, QueuedWrite>();
  private readonly refused = new Map<string, QueuedWrite>();
  private sequence = 0;

  constructor(
    openTable: OpenTable,
    private readonly writer: string,
  ) {
    this.table = openTable('outbox');
    for (const [path, write] of this.table.entries()) this.hold(path, write);
  }

  get status() {
    return { unsent: this.unsent.size, refused: [...this.refused.values()] };
  }

  get(kind: RecordKind, key: string): QueuedWrite | undefined {
    const path = pathOf(kind, key);
    return this.unsent.get(path) ?? this.refused.get(path);
  }

  keys(kind: RecordKind): string[] {
    const prefix = pathOf(kind, '');
    const paths = [...this.table.keys].filter((path) => path.startsWith(prefix));
    return paths.map((path) => path.slice(prefix.length));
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
    this.hold(path, write);
  }

  remove(kind: RecordKind, key: string): void {
    const path = pathOf(kind, key);
    this.table.remove(path);
    this.release(path);
  }

  nextBatch(): Write[] {
    const batch: Write[] = [];
    let characters = 0;
    for (const write of this.unsent.values()) {
      batch.push(write);
      characters += JSON.stringify(write).length;
      if (batch.length === MAX_SYNC_WRITES || characters > MAX_BATCH_CHARACTERS) break;
    }
    return batch;
  }

  private hold(path: string, write: QueuedWrite): void {
    this.release(path);
    (write.refusal ? this.refused : this.unsent).set(path, write);
  }

  private release(path: string): void {
    this.unsent.delete(path);
    this.refused.delete(path);
  }
}
