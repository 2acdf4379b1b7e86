import type { SyncRequest, SyncResponse, Write, WriteRefusal } from '@dewprint/core/sync';
import type { Outbox } from './Outbox.ts';
import type { Replica } from './Replica.ts';
import type { OpenTable, Table } from './tables.ts';
import type { View } from './View.ts';

export type SendSync = (request: SyncRequest) => Promise<SyncResponse>;

export interface SyncProgress {
  /** False until this phone has once fetched the whole account. */
  hasSynced: boolean;
  isSyncing: boolean;
  /** Why the last attempt failed; null if it succeeded. */
  failure: unknown;
}

interface Position {
  cursor: string | null;
  hasSynced: boolean;
}

interface Parts {
  openTable: OpenTable;
  replica: Replica;
  outbox: Outbox;
  view: View;
  onChange: () => void;
}

const POSITION_KEY = 'position';

/** Empties the outbox and fills the replica, one request at a time. */
export class SyncEngine {
  private readonly table: Table<Position>;
  private position: Position;
  private failure: unknown = null;
  private timesStopped = 0;
  private isWanted = false;
  private running: Promise<void> | undefined;
  private waiting: Promise<void> | undefined;

  constructor(
    private readonly send: SendSync,
    private readonly parts: Parts,
  ) {
    this.table = parts.openTable('sync');
    this.position = this.table.get(POSITION_KEY) ?? { cursor: null, hasSynced: false };
  }

  get progress(): SyncProgress {
    const { hasSynced } = this.position;
    return { hasSynced, isSyncing: this.running !== undefined, failure: this.failure };
  }

  /** A run under way may have missed the caller's reason for asking, so another follows it. */
  run(): Promise<void> {
    if (this.running) {
      this.isWanted = true;
      const runAgain = () => {
        this.waiting = undefined;
        return this.isWanted ? this.run() : undefined;
      };
      return (this.waiting ??= this.running.then(runAgain, runAgain));
    }
    this.running = this.catchUp().finally(() => {
      this.running = undefined;
      this.parts.onChange();
    });
    this.parts.onChange();
    return this.running;
  }

  stop(): void {
    this.timesStopped += 1;
    this.isWanted = false;
  }

  private async catchUp(): Promise<void> {
    const { timesStopped } = this;
    try {
      let writes = this.parts.outbox.nextBatch();
      let more = true;
      while (more || writes.length) {
        const response = await this.send({ cursor: this.position.cursor, writes });
        if (this.timesStopped !== timesStopped) return;
        this.accept(writes, response);
        writes = this.parts.outbox.nextBatch();
        more = response.more;
      }
      this.failure = null;
    } catch (error) {
      this.failure = error;
      throw error;
    }
  }

  /** Changes, then the outbox, then the cursor: wherever a crash cuts in, the request is repeated. */
  private accept(writes: readonly Write[], response: SyncResponse): void {
    const { replica, view, onChange } = this.parts;
    if (response.restarted) this.offerEverythingAgain();
    for (const change of response.changes) {
      replica.apply(change);
      view.refresh(change.kind, change.key);
    }
    const refusals = new Map(response.refused.map((refusal) => [refusal.index, refusal]));
    writes.forEach((write, index) => this.settle(write, refusals.get(index)));
    this.moveTo({ cursor: response.cursor, hasSynced: this.position.hasSynced || !response.more });
    onChange();
  }

  private settle(write: Write, refusal: WriteRefusal | undefined): void {
    const { replica, outbox, view } = this.parts;
    const { kind, key, updatedAt } = write;
    if (!outbox.holds(write)) return;

    // Only the server can make a scan, so one that it no longer has can't be kept.
    const isScanGone = kind === 'scans' && refusal && refusal.code !== 'invalid_input';
    if (isScanGone) replica.apply({ kind, key, updatedAt, record: null });
    if (refusal && !isScanGone) outbox.put({ ...write, refusal: refusal.message });
    else outbox.remove(kind, key);
    view.refresh(kind, key);
  }

  /** Under their old stamps, so that the restored server takes just what its backup lacked. */
  private offerEverythingAgain(): void {
    const { replica, outbox, view } = this.parts;
    for (const { kind, key, updatedAt, record } of replica.everything()) {
      if (outbox.get(kind, key)) continue;
      outbox.add({ kind, key, updatedAt, fields: record, productNames: view.productNames(record) });
      view.refresh(kind, key);
    }
    replica.forgetRevisions();
  }

  private moveTo(position: Position): void {
    const { cursor, hasSynced } = this.position;
    if (position.cursor === cursor && position.hasSynced === hasSynced) return;
    this.table.set(POSITION_KEY, position);
    this.position = position;
  }
}
