import type { SubscriptionRow } from './tables.ts';

export type Facts = Omit<SubscriptionRow, 'userId'>;

/** What a store said of one subscription at one time. */
export interface Statement {
  facts: Facts;
  /** The account that the app named at the purchase. */
  accountId?: string;
  /** When the period would have ended, had it not been refunded. */
  refundedUntil?: Date;
  /** Present while the store waits to hear that the purchase was recorded. */
  acknowledge?: () => Promise<void>;
}

/** Both calls reject with a Refusal. */
export interface StoreVerifier {
  verify(receipt: string, now: Date): Promise<Statement>;
  /** Resolves to null for a notification about anything but Pro. */
  readNotification?(message: string, now: Date): Promise<Statement | null>;
}

export const accessUntil = ({ periodEnd, graceUntil }: Facts): Date =>
  graceUntil && graceUntil > periodEnd ? graceUntil : periodEnd;

const hasLaterPeriod = (one: Facts, other: Facts) =>
  one.periodStart.getTime() === other.periodStart.getTime()
    ? one.periodStatedAt > other.periodStatedAt
    : one.periodStart > other.periodStart;

/**
 * Statements arrive late, twice and out of order. The last word on the last period stands, and so,
 * apart from it, does the last word on renewal, of which Apple's receipts say nothing new.
 */
export function mergeFacts(known: Facts, stated: Facts): Facts {
  const { renews, graceUntil, renewalStatedAt } =
    stated.renewalStatedAt > known.renewalStatedAt ? stated : known;
  const period = hasLaterPeriod(stated, known) ? stated : known;
  return { ...period, renews, graceUntil, renewalStatedAt };
}
