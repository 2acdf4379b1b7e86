import { and, inArray, lte } from 'drizzle-orm';
import pLimit from 'p-limit';
import { Refusal } from '#server/global/refusal.ts';
import type { Services } from '#server/global/services.ts';
import { after, MINUTE } from '#server/global/time.ts';
import { isSubscription } from './queries.ts';
import { recordStatement } from './recordStatement.ts';
import { verifierOf } from './stores.ts';
import { subscriptions, type SubscriptionRow } from './tables.ts';

const CHECKS_A_SWEEP = 20;
const RETRY_AFTER = 5 * MINUTE;

/** Statements take turns anyway, and waiting here holds no database connection. */
const inTurn = pLimit(1);

async function recheck(services: Services, { store, providerRef }: SubscriptionRow) {
  const { db, log, now } = services;
  try {
    const statement = await verifierOf(services, store).verify(providerRef, now());
    await inTurn(() => recordStatement(services, statement));
  } catch (error) {
    const isForgotten = error instanceof Refusal && error.code === 'ended_receipt';
    if (!isForgotten) return log.warn({ error }, 'A subscription could not be checked');
    await db.update(subscriptions).set({ checkAt: null }).where(isSubscription(store, providerRef));
  }
}

/** Putting each check off first keeps other workers from it, and retries it should it fail. */
export async function recheckSubscriptions(services: Services): Promise<void> {
  const { db, now } = services;
  const isDue = lte(subscriptions.checkAt, now());
  const longestDue = db
    .select({ providerRef: subscriptions.providerRef })
    .from(subscriptions)
    .where(isDue)
    .orderBy(subscriptions.checkAt)
    .limit(CHECKS_A_SWEEP)
    .for('update', { skipLocked: true });
  const taken = await db
    .update(subscriptions)
    .set({ checkAt: after(now(), RETRY_AFTER) })
    .where(and(isDue, inArray(subscriptions.providerRef, longestDue)))
    .returning();
  await Promise.all(taken.map((subscription) => recheck(services, subscription)));
}
