import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '#server/global/database.ts';
import type { Services } from '#server/global/services.ts';
import { users } from '../account/tables.ts';
import { isLiveAccount, lockAccountIfLive } from '../account/users.ts';
import { findLongest, findSubscription, isSubscription } from './queries.ts';
import { allowForRefunds } from './refunds.ts';
import { accessUntil, mergeFacts, type Facts, type Statement } from './statement.ts';
import { subscriptions, type SubscriptionRow } from './tables.ts';

/**
 * Takes in a store's word and moves `proUntil` for each account that it touches. Resolves to the
 * subscription as it now stands, or to nothing when there is none worth keeping.
 */
export async function recordStatement(
  services: Services,
  statement: Statement,
  claimantId?: string,
): Promise<SubscriptionRow | undefined> {
  const subscription = await services.db.transaction(async (tx) => {
    // A statement can touch several accounts. Taking turns rules out deadlocks and double claims.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('subscriptions'))`);
    const facts = await allowForRefunds(tx, services.settings, statement);
    return save(tx, { ...statement, facts }, claimantId, services.now());
  });
  // The purchase is credited either way, and the next check acknowledges it again.
  if (subscription && statement.acknowledge) {
    await statement
      .acknowledge()
      .catch((error: unknown) => services.log.error({ error }, 'An acknowledgement failed'));
  }
  return subscription;
}

async function save(
  tx: Transaction,
  { facts, accountId }: Statement,
  claimantId: string | undefined,
  now: Date,
) {
  const known = await findSubscription(tx, facts.store, facts.providerRef);
  if (!known && accessUntil(facts) <= now) return undefined;
  if (await isReplaced(tx, facts)) return undefined;
  const replaced = await findSubscription(tx, facts.store, facts.replacesRef);

  // Subscribing again from another account keeps Apple's reference, so the last payment decides.
  const payerId = known && known.periodStart > facts.periodStart ? undefined : accountId;
  const holderIds = [known?.userId, replaced?.userId];
  const userId = await firstLiveAccount(tx, [payerId, ...holderIds, claimantId]);
  if (!userId) return undefined;

  const row = { ...mergeFacts(known ?? facts, facts), userId };
  await tx
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({ target: [subscriptions.store, subscriptions.providerRef], set: row });
  if (replaced) await retire(tx, replaced, now);
  for (const id of new Set([userId, ...holderIds])) if (id) await updateProUntil(tx, id);
  return row;
}

async function isReplaced(tx: Transaction, { store, providerRef }: Facts) {
  const isSuccessor = and(
    eq(subscriptions.store, store),
    eq(subscriptions.replacesRef, providerRef),
  );
  return (await tx.$count(subscriptions, isSuccessor)) > 0;
}

async function firstLiveAccount(tx: Transaction, ids: (string | undefined)[]) {
  for (const id of ids) {
    const account = id && (await lockAccountIfLive(tx, id));
    if (account) return account.id;
  }
  return undefined;
}

async function retire(tx: Transaction, { store, providerRef, periodEnd }: Facts, now: Date) {
  await tx
    .update(subscriptions)
    .set({ periodEnd: periodEnd < now ? periodEnd : now, renews: false, checkAt: null })
    .where(isSubscription(store, providerRef));
}

async function updateProUntil(tx: Transaction, userId: string) {
  const longest = await findLongest(tx, userId);
  await tx
    .update(users)
    .set({ proUntil: longest ? accessUntil(longest) : null })
    .where(and(eq(users.id, userId), isLiveAccount));
}
