import type { Store, User } from '@dewprint/core/api';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '#server/global/database.ts';
import { accessUntil } from './statement.ts';
import { subscriptions, type SubscriptionRow } from './tables.ts';

export const isSubscription = (store: Store, providerRef: string) =>
  and(eq(subscriptions.store, store), eq(subscriptions.providerRef, providerRef));

export async function findSubscription(db: Queries, store: Store, providerRef: string | null) {
  if (providerRef === null) return undefined;
  const [found] = await db.select().from(subscriptions).where(isSubscription(store, providerRef));
  return found;
}

/** Of an account's subscriptions, the one that lasts longest. */
export async function findLongest(
  db: Queries,
  userId: string,
): Promise<SubscriptionRow | undefined> {
  const rows = await db.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  return rows.toSorted((a, b) => accessUntil(a).getTime() - accessUntil(b).getTime()).at(-1);
}

export async function describeSubscription(
  db: Queries,
  userId: string,
  now: Date,
): Promise<User['subscription']> {
  const longest = await findLongest(db, userId);
  if (!longest) return null;
  const end = accessUntil(longest);
  const whileRunning = longest.renews ? 'active' : 'cancelled';
  return {
    store: longest.store,
    status: end > now ? whileRunning : 'expired',
    currentPeriodEnd: end.toISOString(),
  };
}
