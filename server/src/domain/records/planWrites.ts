import { pathOf, type Written } from '@dewprint/core/records';
import {
  judgeWrite,
  linkedScanIds,
  linkedStepIds,
  validateWrite,
  withoutScans,
  type Write,
} from '@dewprint/core/sync';
import type { Queries } from '#server/global/database.ts';
import { NO_ROOM, readRoom, type Account } from './room.ts';
import { recordChange } from './rows.ts';
import { readSurroundings, type Surroundings } from './surroundings.ts';
import type { PlainKind, PlainRecord, RecordRow } from './tables.ts';
import { NOT_FOUND, type WriteResult } from './writeResult.ts';

interface Plan {
  results: WriteResult[];
  changed: RecordRow[];
  /** It depends on no scan and erases no photo, so only its own rows must hold still. */
  standsAlone: boolean;
}

const pathsNamedBy = ({ kind, key }: Write, written: Written | null): string[] => [
  pathOf(kind, key),
  ...(written ? linkedStepIds(written).map((id) => pathOf('steps', id)) : []),
  ...(written ? linkedScanIds(written).map((id) => pathOf('scans', id)) : []),
];

const listsPhotos = ({ record }: RecordRow) =>
  record && 'photoIds' in record && record.photoIds.length > 0;

function withoutDeadLinks(record: PlainRecord, { productNames }: Write, found: Surroundings) {
  const dead = linkedScanIds(record).filter((id) => !found.liveScanIds.has(id));
  return withoutScans(record, new Map(dead.map((id) => [id, productNames?.[id]])));
}

/** Works out what writes to any kind but scans come to, mostly with one read. It stores nothing. */
export async function planWrites(
  db: Queries,
  account: Account,
  writes: readonly Write[],
  now: Date,
): Promise<Plan> {
  const userId = account.id;
  const checked = writes.map((write) => ({ write, ...validateWrite(write, now) }));
  const contents = checked.flatMap((each) => ('written' in each ? (each.written ?? []) : []));
  const found = await readSurroundings(db, userId, writes, contents);
  const room = await readRoom(db, account, writes);
  const standsAlone = !found.liveScanIds.size && ![...found.own.values()].some(listsPhotos);
  const changed = new Map<string, RecordRow>();

  function takeRoom(kind: PlainKind): boolean {
    const left = room.get(kind) ?? Infinity;
    room.set(kind, left - 1);
    return left > 0;
  }

  function resultOf(write: Write, written: Written | null): WriteResult {
    if (pathsNamedBy(write, written).some((path) => found.foreign.has(path))) return NOT_FOUND;
    const path = pathOf(write.kind, write.key);
    const stored = changed.get(path) ?? found.own.get(path);
    const verdict = judgeWrite(stored && { ...stored, deleted: !stored.record }, write, now);
    if (verdict.outcome === 'refused') return verdict;
    if (verdict.outcome === 'loses') return stored ? { change: recordChange(stored) } : NOT_FOUND;

    const kind = write.kind as PlainKind;
    const isNew = written && !stored?.record;
    if (isNew && !takeRoom(kind)) return NO_ROOM;

    const { updatedAt, clamped } = verdict.version;
    const row = {
      userId,
      kind,
      key: write.key,
      revision: stored?.revision ?? 0,
      updatedAt,
      clamped,
      record: written && withoutDeadLinks({ ...written, updatedAt } as PlainRecord, write, found),
    };
    changed.set(path, row);
    return { change: recordChange(row) };
  }

  const results = checked.map((each) =>
    'refusal' in each ? each : resultOf(each.write, each.written),
  );
  return { results, changed: [...changed.values()], standsAlone };
}
