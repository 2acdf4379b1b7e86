import { SCAN_LIMIT, SCAN_LIMIT_DAYS } from '@dewprint/core/records';
import { and, count, eq, gt, min } from 'drizzle-orm';
import { onlyRow, type Queries, type Transaction } from '#server/global/database.ts';
import { Refusal } from '#server/global/refusal.ts';
import { after, before, DAY } from '#server/global/time.ts';
import { scanLedger, type ScanRow } from './tables.ts';

const WINDOW = SCAN_LIMIT_DAYS * DAY;

export async function readQuota(db: Queries, userId: string, now: Date) {
  const { used, oldest } = onlyRow(
    await db
      .select({ used: count(), oldest: min(scanLedger.countedAt) })
      .from(scanLedger)
      .where(and(eq(scanLedger.userId, userId), gt(scanLedger.countedAt, before(now, WINDOW)))),
  );
  return {
    left: Math.max(0, SCAN_LIMIT - used),
    resetAt: oldest ? after(oldest, WINDOW) : undefined,
  };
}

export async function requireQuota(db: Queries, userId: string, now: Date): Promise<void> {
  const { left, resetAt } = await readQuota(db, userId, now);
  if (!left) throw new Refusal('scan_limit', { resetAt });
}

/** Counts a scan once. Exact under parallel uploads, because the caller holds the account's lock. */
export async function takeQuota(
  tx: Transaction,
  { id, userId }: Pick<ScanRow, 'id' | 'userId'>,
  now: Date,
): Promise<void> {
  if (await tx.$count(scanLedger, eq(scanLedger.scanId, id))) return;
  await requireQuota(tx, userId, now);
  await tx.insert(scanLedger).values({ scanId: id, userId, countedAt: now });
}

export async function releaseQuota(tx: Transaction, scanId: string): Promise<void> {
  await tx.delete(scanLedger).where(eq(scanLedger.scanId, scanId));
}
