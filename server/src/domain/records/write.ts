import { keyOf, type RecordInput, type RecordKind } from '@dewprint/core/records';
import { validateWrite, type Write } from '@dewprint/core/sync';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '#server/global/database.ts';
import { writePlainRecords } from './writePlainRecords.ts';
import { writeScan } from './writeScan.ts';
import type { CheckedWrite, WriteResult } from './writeTypes.ts';

/** The one way in which owners' records change. Each write gets a result of its own, in order. */
export async function applyWrites(
  tx: Transaction,
  userId: string,
  writes: readonly Write[],
  now: Date,
): Promise<WriteResult[]> {
  const results: WriteResult[] = [];
  const plain: CheckedWrite[] = [];
  // Scans go first, so that the other writes see which of them are deleted.
  for (const [index, write] of writes.entries()) {
    const checked = validateWrite(write, now);
    if ('refusal' in checked) results[index] = checked;
    else if (write.kind !== 'scans') plain.push({ ...write, ...checked, index });
    else results[index] = await writeScan(tx, userId, { ...write, ...checked, index }, now);
  }
  for (const [index, result] of await writePlainRecords(tx, userId, plain, now)) {
    results[index] = result;
  }
  return results;
}

/** Any stamp from the future is clamped to the present, and so beats whatever is stored. */
const END_OF_TIME = '9999-12-31T23:59:59.999Z';

const writeOfThisMoment = (kind: RecordKind, key: string, fields: Write['fields']): Write => ({
  kind,
  key,
  fields,
  updatedAt: END_OF_TIME,
  origin: { writer: randomUUID(), sequence: 0 },
});

/** A write that the server itself makes now, for `applyWrites`. */
export const saving = <Kind extends RecordKind>(kind: Kind, record: RecordInput<Kind>): Write =>
  writeOfThisMoment(kind, keyOf(kind, record), record);

export const deleting = (kind: RecordKind, key: string): Write =>
  writeOfThisMoment(kind, key, null);
