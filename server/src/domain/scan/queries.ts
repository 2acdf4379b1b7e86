import { and, eq, isNull } from 'drizzle-orm';
import { onlyRow, type Queries, type Transaction } from '#server/global/database.ts';
import { Refusal } from '#server/global/refusal.ts';
import { lockAccount } from '../account/users.ts';
import { nextRevision } from '../records/index.ts';
import { scans, type ScanRow } from './tables.ts';

export type ScanRef = Pick<ScanRow, 'id' | 'userId'>;

/** The scan with this id, deleted or not. Refuses another account's. */
export async function findScan(db: Queries, { id, userId }: ScanRef): Promise<ScanRow | undefined> {
  const [scan] = await db.select().from(scans).where(eq(scans.id, id));
  if (scan && scan.userId !== userId) throw new Refusal('not_found');
  return scan;
}

export async function requireScan(db: Queries, ref: ScanRef): Promise<ScanRow> {
  const scan = await findScan(db, ref);
  if (!scan || scan.deletedAt) throw new Refusal('not_found');
  return scan;
}

export async function lockScan(tx: Transaction, ref: ScanRef): Promise<ScanRow> {
  await lockAccount(tx, ref.userId);
  return requireScan(tx, ref);
}

/** The scan that an earlier request made with this id, if any. Refuses an id that cannot be used. */
export async function findSentScan(db: Queries, ref: ScanRef): Promise<ScanRow | undefined> {
  const scan = await findScan(db, ref);
  if (scan?.deletedAt) {
    throw new Refusal('conflict', { message: 'That scan was cancelled or deleted' });
  }
  return scan;
}

export const listScans = (db: Queries, userId: string): Promise<ScanRow[]> =>
  db
    .select()
    .from(scans)
    .where(and(eq(scans.userId, userId), isNull(scans.deletedAt)))
    .orderBy(scans.createdAt);

/** A blank scan, for the same transaction to fill in. */
export async function insertScan(tx: Transaction, ref: ScanRef, now: Date): Promise<ScanRow> {
  const [scan] = await tx
    .insert(scans)
    .values({ ...ref, revision: 0, status: 'uploading', createdAt: now, updatedAt: now })
    .onConflictDoNothing()
    .returning();
  if (!scan) throw new Refusal('not_found');
  return scan;
}

/** Moves the revision too, so that the change reaches the owner's devices. */
export async function updateScan(
  tx: Transaction,
  { id, userId }: ScanRef,
  changes: Partial<ScanRow>,
): Promise<ScanRow> {
  const revision = await nextRevision(tx, userId);
  return onlyRow(
    await tx
      .update(scans)
      .set({ ...changes, revision })
      .where(eq(scans.id, id))
      .returning(),
  );
}
