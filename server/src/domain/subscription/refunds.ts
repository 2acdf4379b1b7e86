import { and, eq, gte, lt, lte } from 'drizzle-orm';
import type { Transaction } from '#server/global/database.ts';
import { keyedHash } from '#server/global/hash.ts';
import type { Services } from '#server/global/services.ts';
import type { Settings } from '#server/global/settings.ts';
import type { Facts, Statement } from './statement.ts';
import { refunds } from './tables.ts';

/** Notes a refund, or ends the period of a receipt that was signed before its refund. */
export async function allowForRefunds(
  tx: Transaction,
  settings: Settings,
  { facts, refundedUntil }: Statement,
): Promise<Facts> {
  const paymentHash = keyedHash(settings, `${facts.providerRef}:${facts.periodStart.getTime()}`);
  const statedAt = facts.periodStatedAt;
  if (refundedUntil) {
    await tx
      .insert(refunds)
      .values({ paymentHash, statedAt, expiresAt: refundedUntil })
      .onConflictDoUpdate({
        target: refunds.paymentHash,
        set: { statedAt },
        setWhere: lt(refunds.statedAt, statedAt),
      });
    return facts;
  }
  const [refund] = await tx
    .select()
    .from(refunds)
    .where(and(eq(refunds.paymentHash, paymentHash), gte(refunds.statedAt, statedAt)));
  return refund ? { ...facts, periodEnd: refund.statedAt, periodStatedAt: refund.statedAt } : facts;
}

export async function dropExpiredRefunds({ db, now }: Services): Promise<void> {
  await db.delete(refunds).where(lte(refunds.expiresAt, now()));
}
