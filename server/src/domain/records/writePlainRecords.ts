import { pathOf } from '@dewprint/core/records';
import { judgeWrite, linkedScanIds, linkedStepIds, withoutScans } from '@dewprint/core/sync';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { Transaction } from '#server/global/database.ts';
import { discardUnlistedPhotos } from '../journalPhotos/discardUnlistedPhotos.ts';
import { scans } from '../scan/tables.ts';
import { nextRevision } from './revisions.ts';
import { recordChange, saveRows } from './rows.ts';
import {
  isKeyedById,
  records,
  type PlainKind,
  type PlainRecord,
  type RecordRow,
} from './tables.ts';
import { NOT_FOUND, type CheckedWrite, type WriteResult } from './writeTypes.ts';

/** What the database holds of the records that some writes name or link to. */
interface Surroundings {
  own: Map<string, RecordRow>;
  /** Paths that belong to other accounts. */
  foreign: Set<string>;
  liveScanIds: Set<string>;
}

async function readSurroundings(
  tx: Transaction,
  userId: string,
  writes: readonly CheckedWrite[],
): Promise<Surroundings> {
  const contents = writes.flatMap(({ written }) => written ?? []);
  const keys = new Set([...writes.map(({ key }) => key), ...contents.flatMap(linkedStepIds)]);
  const scanIds = new Set(contents.flatMap(linkedScanIds));
  const found: Surroundings = { own: new Map(), foreign: new Set(), liveScanIds: new Set() };

  const rows = await tx
    .select()
    .from(records)
    .where(and(inArray(records.key, [...keys]), or(eq(records.userId, userId), isKeyedById)));
  for (const row of rows) {
    if (row.userId === userId) found.own.set(pathOf(row.kind, row.key), row);
    else found.foreign.add(pathOf(row.kind, row.key));
  }
  if (!scanIds.size) return found;

  const linked = await tx
    .select({ id: scans.id, ownerId: scans.userId, deletedAt: scans.deletedAt })
    .from(scans)
    .where(inArray(scans.id, [...scanIds]));
  for (const { id, ownerId, deletedAt } of linked) {
    if (ownerId !== userId) found.foreign.add(pathOf('scans', id));
    else if (!deletedAt) found.liveScanIds.add(id);
  }
  return found;
}

const pathsNamedBy = ({ kind, key, written }: CheckedWrite): string[] => [
  pathOf(kind, key),
  ...(written ? linkedStepIds(written).map((id) => pathOf('steps', id)) : []),
  ...(written ? linkedScanIds(written).map((id) => pathOf('scans', id)) : []),
];

function withoutDeadLinks(
  record: PlainRecord,
  { productNames }: CheckedWrite,
  { liveScanIds }: Surroundings,
): PlainRecord {
  const dead = linkedScanIds(record).filter((id) => !liveScanIds.has(id));
  return withoutScans(record, new Map(dead.map((id) => [id, productNames?.[id]])));
}

/** Three or four statements, however many writes there are. The results are by each write's index. */
export async function writePlainRecords(
  tx: Transaction,
  userId: string,
  writes: readonly CheckedWrite[],
  now: Date,
): Promise<Map<number, WriteResult>> {
  if (!writes.length) return new Map();
  const firstRevision = await nextRevision(tx, userId, writes.length);
  const found = await readSurroundings(tx, userId, writes);

  function apply(write: CheckedWrite, revision: number): WriteResult {
    if (pathsNamedBy(write).some((path) => found.foreign.has(path))) return NOT_FOUND;
    const { key, written } = write;
    const kind = write.kind as PlainKind;
    const stored = found.own.get(pathOf(kind, key));
    const verdict = judgeWrite(stored && { ...stored, deleted: !stored.record }, write, now);
    if (verdict.outcome === 'refused') return verdict;
    if (verdict.outcome === 'loses') return stored ? { change: recordChange(stored) } : NOT_FOUND;

    const { updatedAt, clamped } = verdict.version;
    const record =
      written && withoutDeadLinks({ ...written, updatedAt } as PlainRecord, write, found);
    const row = { userId, kind, key, revision, updatedAt, clamped, record };
    found.own.set(pathOf(kind, key), row);
    return { change: recordChange(row) };
  }

  const results = new Map(
    writes.map((write, place) => [write.index, apply(write, firstRevision + place)]),
  );
  const changed = [...found.own.values()].filter(({ revision }) => revision >= firstRevision);
  await saveRows(tx, changed);
  await discardUnlistedPhotos(tx, userId, changed);
  return results;
}
