import { failedWith, type ApiError } from '#app/api/ApiError.ts';
import type { Billing, Purchase } from '#app/services/billing.ts';
import type { Session } from '#app/store/session/session.ts';

export type Outcome =
  'pro' | 'cancelled' | 'refused' | 'pending' | 'unconfirmed' | 'nothingToRestore';

/** The server has taken note of the purchase, although it gives this account nothing. */
const isRecorded = (error: unknown) =>
  failedWith(error, 'ended_receipt') || failedWith(error, 'receipt_in_use');

/** Carries purchases from the store to the server, whose word on the plan is the only one. */
export function createCashier(billing: Billing, session: Session) {
  /** Resolves to its failure, so that one purchase holds up no other. */
  async function deliver(purchase: Purchase): Promise<ApiError | null> {
    const failure = await session.api.account
      .verifyPurchase({ store: billing.store, receipt: purchase.receipt })
      .then(() => null)
      .catch((error: ApiError) => error);
    if (!failure || isRecorded(failure)) await billing.finish(purchase);
    return failure;
  }

  const deliverAll = (purchases: Purchase[]) => Promise.all(purchases.map(deliver));
  const isProNow = async () => (await session.refreshUser()).plan === 'pro';

  /** Resolves to whether the account is Pro, and rejects with what stood in the way of that. */
  async function credit(purchases: Purchase[]): Promise<boolean> {
    const failures = await deliverAll(purchases);
    if (await isProNow()) return true;
    const obstacle = failures.find((failure) => failure && failure.code !== 'ended_receipt');
    if (obstacle) throw obstacle;
    return false;
  }

  return {
    async subscribe(accountId: string): Promise<Outcome> {
      // Nobody is asked to pay twice, or while the server could not take their receipt.
      await deliverAll(await billing.unfinished());
      if (await isProNow()) return 'pro';

      const result = await billing.purchase(accountId);
      if (result.outcome !== 'purchased') return result.outcome;
      try {
        return (await credit([result.purchase])) ? 'pro' : 'refused';
      } catch (error) {
        if (isRecorded(error)) throw error;
        return 'unconfirmed';
      }
    },

    async restore(): Promise<Outcome> {
      return (await credit(await billing.restore())) ? 'pro' : 'nothingToRestore';
    },

    /** Resolves to whether anything was waiting and the account is now Pro. */
    async catchUp(): Promise<boolean> {
      const purchases = await billing.unfinished();
      return purchases.length > 0 && credit(purchases);
    },
  };
}
