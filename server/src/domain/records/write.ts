import { randomUUID } from 'node:crypto';
import { keyOf, type RecordInput, type RecordKind } from '@dewprint/core/records';
import type { Write } from '@dewprint/core/sync';
import type { Database, Transaction } from '#server/global/database.ts';
import { lockAccount } from '../account/users.ts';
import { discardUnlistedPhotos } from '../journalPhotos/discardUnlistedPhotos.ts';
import { planWrites } from './planWrites.ts';
import type { Account } from './room.ts';
import { saveRows } from './saveRows.ts';
import type { WriteResult } from './writeResult.ts';
import { writeScan } from './writeScan.ts';

const isToScan = ({ kind }: Write) => kind === 'scans';

/** Applies writes under the account's lock. Each gets a result of its own, in order. */
export async function applyWrites(
  tx: Transaction,
  userId: string,
  writes: readonly Write[],
  now: Date,
): Promise<WriteResult[]> {
  const account = await lockAccount(tx, userId);
  // Scans go first, so that the other writes see which of them are deleted.
  const scanResults: WriteResult[] = [];
  for (const write of writes.filter(isToScan)) {
    scanResults.push(await writeScan(tx, userId, write, now));
  }
  const others = writes.filter((write) => !isToScan(write));
  const { results, changed } = await planWrites(tx, account, others, now);
  await saveRows(tx, userId, changed);
  await discardUnlistedPhotos(tx, userId, changed);
  return writes.flatMap((write) => (isToScan(write) ? scanResults : results).shift() ?? []);
}

/**
 * The same, but most writes get by with one read and one statement. Those that can't, or that meet
 * another write to the same record, are applied again under the lock, which is harmless.
 */
export async function commitWrites(
  db: Database,
  account: Account,
  writes: readonly Write[],
  now: () => Date,
): Promise<WriteResult[]> {
  if (!writes.length) return [];
  if (!writes.some(isToScan)) {
    const { results, changed, standsAlone } = await planWrites(db, account, writes, now());
    if (standsAlone && (await saveRows(db, account.id, changed))) return results;
  }
  return db.transaction((tx) => applyWrites(tx, account.id, writes, now()));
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
