import { pathOf } from '@dewprint/core/records';
import { judgeWrite, linkedScanIds, linkedStepIds, withoutScans } from '@dewprint/core/sync';
import type { Transaction } from '#server/global/database.ts';
import { discardUnlistedPhotos } from '../journalPhotos/discardUnlistedPhotos.ts';
import { nextRevision } from './revisions.ts';
import { recordChange, saveRows } from './rows.ts';
import { readSurroundings, type Surroundings } from './surroundings.ts';
import type { PlainKind, PlainRecord, RecordRow } from './tables.ts';
import { NOT_FOUND, type CheckedWrite, type WriteResult } from './writeTypes.ts';

const listsPhotos = ({ record }: RecordRow) =>
  record && 'photoIds' in record && record.photoIds.length > 0;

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

/** A few statements, however many writes there are. The results are by each write's index. */
export async function writePlainRecords(
  tx: Transaction,
  userId: string,
  writes: readonly CheckedWrite[],
  now: Date,
): Promise<Map<number, WriteResult>> {
  if (!writes.length) return new Map();
  const firstRevision = await nextRevision(tx, userId, writes.length);
  const found = await readSurroundings(tx, userId, writes);
  const hadPhotos = [...found.own.values()].some(listsPhotos);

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
  if (hadPhotos) await discardUnlistedPhotos(tx, userId, changed);
  return results;
}
