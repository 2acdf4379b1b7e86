import {
  keyOf,
  WRITABLE_SCHEMAS,
  type RecordInput,
  type RecordKind,
  type RecordsByKind,
  type ScanPatch,
} from '@dewprint/core/records';
import type { Report, ScanWithReport } from '@dewprint/core/report';
import { stampAfter, type Write } from '@dewprint/core/sync';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '#app/services/storage.ts';
import { MIGRATIONS, upgradeFormat } from './format.ts';
import { Outbox, type QueuedWrite } from './Outbox.ts';
import { Replica } from './Replica.ts';
import { SyncEngine, type SendSync, type SyncProgress } from './SyncEngine.ts';
import { sectionOf, tablesOf } from './tables.ts';
import { View } from './View.ts';

export interface RecordStoreServices {
  storage: KeyValueStore;
  sync: SendSync;
  now: () => Date;
  newId: () => string;
}

export interface SyncStatus extends SyncProgress {
  /** How many writes wait to be sent, the refused ones aside. */
  unsent: number;
  refused: readonly QueuedWrite[];
}

/** An account's records on this phone. Reads and writes are immediate, and need no connection. */
export class RecordStore {
  /** Replaced after every change, to a record too. */
  readonly status: StoreApi<SyncStatus>;
  /** For what belongs to the account but stays on this phone, such as drafts. */
  readonly local: KeyValueStore;

  private readonly now: () => Date;
  private readonly replica: Replica;
  private readonly outbox: Outbox;
  private readonly view: View;
  private readonly engine: SyncEngine;

  constructor({ storage, sync, now, newId }: RecordStoreServices) {
    upgradeFormat(storage, MIGRATIONS);
    const openTable = tablesOf(storage);
    this.now = now;
    this.local = sectionOf(storage, 'local');
    this.replica = new Replica(openTable);
    this.outbox = new Outbox(openTable, newId());
    this.view = new View(this.replica, this.outbox);
    this.engine = new SyncEngine(sync, {
      openTable,
      replica: this.replica,
      outbox: this.outbox,
      view: this.view,
      onChange: () => this.publish(),
    });
    this.status = createStore(() => this.readStatus());
  }

  get<Kind extends RecordKind>(kind: Kind, key: string): RecordsByKind[Kind] | undefined {
    return this.view.get(kind, key);
  }

  /** In no particular order. */
  list<Kind extends RecordKind>(kind: Kind): readonly RecordsByKind[Kind][] {
    return this.view.list(kind);
  }

  readReport(scanId: string): Report | undefined {
    return this.get('scans', scanId) && this.replica.readReport(scanId);
  }

  /** The write to a record that the server has yet to accept. */
  queuedWrite(kind: RecordKind, key: string): QueuedWrite | undefined {
    return this.outbox.get(kind, key);
  }

  /** Durable on return. Throws, having changed nothing, if it is invalid or storage fails. */
  save<Kind extends RecordKind>(kind: Kind, record: RecordInput<Kind>): void {
    const key = keyOf(kind, record);
    const stamped = { ...record, updatedAt: this.nextStamp(kind, key) };
    const { updatedAt, ...fields } = WRITABLE_SCHEMAS[kind].parse(stamped);
    this.outbox.add({
      kind,
      key,
      updatedAt,
      fields: kind === 'scans' ? this.scanPatch(key, fields) : fields,
      productNames: this.view.productNames(fields),
    });
    this.changed(kind, key);
  }

  /** For a step, an entry or a scan this is final: to undo it, save a copy under a new id. */
  remove(kind: RecordKind, ...keys: string[]): void {
    try {
      for (const key of keys) {
        this.outbox.add({ kind, key, updatedAt: this.nextStamp(kind, key), fields: null });
        this.view.refresh(kind, key);
      }
    } finally {
      this.publish();
    }
  }

  /** Keeps a scan that came as the reply to another call, unless it has been deleted since. */
  receiveScan({ report, ...scan }: ScanWithReport): void {
    const { id: key, updatedAt } = scan;
    if (this.replica.isDeleted('scans', key)) return;
    this.replica.apply({
      kind: 'scans',
      key,
      updatedAt,
      record: scan,
      report: report ?? undefined,
    });
    this.changed('scans', key);
  }

  retryRefused(kind: RecordKind, key: string): void {
    const write = this.outbox.get(kind, key);
    if (write) this.outbox.put({ ...write, refusal: undefined });
    this.publish();
  }

  discardRefused(kind: RecordKind, key: string): void {
    if (this.outbox.get(kind, key)?.refusal) this.outbox.remove(kind, key);
    this.changed(kind, key);
  }

  /** Resolves once every earlier write is sent and every change fetched. Rejects with ApiError. */
  syncNow(): Promise<void> {
    return this.engine.run();
  }

  /** Abandons a sync under way, so that its reply can't write to a store that is being erased. */
  stopSyncing(): void {
    this.engine.stop();
  }

  private nextStamp(kind: RecordKind, key: string): string {
    const known = [this.outbox.get(kind, key)?.updatedAt, this.replica.stampOf(kind, key)];
    return stampAfter(known.filter(Boolean).sort().at(-1), this.now());
  }

  /** A screen may hand over the whole scan; only what differs from it counts as the user's edit. */
  private scanPatch(id: string, fields: object): Write['fields'] {
    const scan = this.get('scans', id);
    const edited = Object.entries(fields).filter(
      ([field, value]) => value !== undefined && value !== scan?.[field as keyof ScanPatch],
    );
    return { id, ...this.outbox.get('scans', id)?.fields, ...Object.fromEntries(edited) };
  }

  private changed(kind: RecordKind, key: string): void {
    this.view.refresh(kind, key);
    this.publish();
  }

  private publish(): void {
    this.status.setState(this.readStatus());
  }

  private readStatus(): SyncStatus {
    return { ...this.engine.progress, ...this.outbox.status };
  }
}
