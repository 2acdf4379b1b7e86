import {
  pathOf,
  scanPatchSchema,
  type AnyRecord,
  type RecordKind,
  type RecordsByKind,
} from '@dewprint/core/records';
import { linkedScanIds, withoutScans, type Write } from '@dewprint/core/sync';
import type { Outbox } from './Outbox.ts';
import type { Replica } from './Replica.ts';

interface KindCache {
  records: Map<string, AnyRecord | undefined>;
  list?: readonly AnyRecord[];
}

/**
 * What screens see: the replica with the outbox laid over it. A record or a list stays the same
 * object until its content changes.
 */
export class View {
  private readonly caches: Partial<Record<RecordKind, KindCache>> = {};
  /** Scans whose deletion the server has yet to hear of, and so has yet to unlink. */
  private readonly deletedScans = new Map<string, string | undefined>();
  /** By scan id, the records read so far that link to it. */
  private readonly linkers = new Map<string, Map<string, [RecordKind, string]>>();

  constructor(
    private readonly replica: Replica,
    private readonly outbox: Outbox,
  ) {
    for (const scanId of outbox.keys('scans')) this.trackDeletion(scanId);
  }

  get<Kind extends RecordKind>(kind: Kind, key: string): RecordsByKind[Kind] | undefined {
    const { records } = this.cacheOf(kind);
    if (!records.has(key)) records.set(key, this.read(kind, key));
    return records.get(key) as RecordsByKind[Kind] | undefined;
  }

  list<Kind extends RecordKind>(kind: Kind): readonly RecordsByKind[Kind][] {
    const cache = this.cacheOf(kind);
    cache.list ??= this.keysOf(kind)
      .map((key): AnyRecord | undefined => this.get(kind, key))
      .filter((record) => record !== undefined);
    return cache.list as readonly RecordsByKind[Kind][];
  }

  /** For a journal entry's write: the names to keep should its scans turn out to be deleted. */
  productNames(fields: Write['fields']): Write['productNames'] {
    if (!Array.isArray(fields?.scanIds)) return undefined;
    const scans = fields.scanIds.flatMap((id: string) => this.get('scans', id) ?? []);
    return Object.fromEntries(scans.map(({ id, productName }) => [id, productName]));
  }

  /** To be called when the replica or the outbox has changed at a key. */
  refresh(kind: RecordKind, key: string): void {
    if (kind === 'scans') this.trackDeletion(key);
    const cache = this.cacheOf(kind);
    if (!cache.list && !cache.records.has(key)) return;
    const record = this.read(kind, key);
    if (JSON.stringify(record) === JSON.stringify(cache.records.get(key))) return;
    cache.records.set(key, record);
    cache.list = undefined;
  }

  private trackDeletion(scanId: string): void {
    const isDeleted = this.outbox.get('scans', scanId)?.fields === null;
    if (isDeleted === this.deletedScans.has(scanId)) return;
    if (isDeleted) this.deletedScans.set(scanId, this.replica.get('scans', scanId)?.productName);
    else this.deletedScans.delete(scanId);
    this.linkers.get(scanId)?.forEach(([kind, key]) => this.refresh(kind, key));
  }

  private read(kind: RecordKind, key: string): AnyRecord | undefined {
    const record = this.overlay(kind, key);
    if (!record) return undefined;
    for (const scanId of linkedScanIds(record)) {
      const linkers = this.linkers.get(scanId) ?? new Map<string, [RecordKind, string]>();
      this.linkers.set(scanId, linkers.set(pathOf(kind, key), [kind, key]));
    }
    return withoutScans(record, this.deletedScans);
  }

  private overlay(kind: RecordKind, key: string): AnyRecord | undefined {
    const confirmed = this.replica.get(kind, key);
    const write = this.outbox.get(kind, key);
    if (!write) return confirmed;
    if (!write.fields) return undefined;
    const written = { ...write.fields, updatedAt: write.updatedAt };
    if (kind !== 'scans') return written as AnyRecord;
    return confirmed && { ...confirmed, ...scanPatchSchema.parse(written) };
  }

  private keysOf(kind: RecordKind): string[] {
    return [...new Set([...this.replica.keys(kind), ...this.outbox.keys(kind)])];
  }

  private cacheOf(kind: RecordKind): KindCache {
    return (this.caches[kind] ??= { records: new Map() });
  }
}
