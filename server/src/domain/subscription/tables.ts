import type { Store } from '@dewprint/core/api';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { moment } from '#server/global/columns.ts';
import { ownerId } from '../account/tables.ts';

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text('store').$type<Store>().notNull(),
    /** Apple's original transaction id, or Google's purchase token. */
    providerRef: text('provider_ref').notNull(),
    userId: ownerId(),
    /** The subscription that this one took over from, which no longer counts. */
    replacesRef: text('replaces_ref'),
    /** Bought in a store's sandbox, as its reviewers do. */
    isTest: boolean('is_test').notNull(),
    periodStart: moment('period_start').notNull(),
    periodEnd: moment('period_end').notNull(),
    periodStatedAt: moment('period_stated_at').notNull(),
    renews: boolean('renews').notNull(),
    /** Until then Pro goes on while the store retries a failed payment. */
    graceUntil: moment('grace_until'),
    renewalStatedAt: moment('renewal_stated_at').notNull(),
    /** When to ask the store about it again. */
    checkAt: moment('check_at'),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.providerRef] }),
    index().on(table.userId),
    index().on(table.replacesRef),
    index().on(table.checkAt),
  ],
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;

/** These name no account and outlive one, so that a refunded receipt is no use to a new account. */
export const refunds = pgTable('refunds', {
  paymentHash: text('payment_hash').primaryKey(),
  statedAt: moment('stated_at').notNull(),
  expiresAt: moment('expires_at').notNull(),
});
