import { PRO_PRODUCT_ID } from '@dewprint/core/billing';
import type { Billing, Purchase, PurchaseResult } from '#app/services/billing.ts';

/** Of BillingClient.BillingResponseCode. */
const RESPONSES = { ok: 0, userCancelled: 1, alreadyOwned: 7 };
const ONE_MONTH = 'P1M';

interface PlayOffer {
  /** Null for a base plan, which has no trial or introductory price. */
  offerId: string | null;
  offerToken: string;
  formattedPrice: string;
  billingPeriod: string;
}

interface PlayPurchase {
  purchaseToken: string;
  products: string[];
  isPaid: boolean;
  isAcknowledged: boolean;
}

interface Update {
  responseCode: number;
  purchases: PlayPurchase[];
}

/** What StoreBillingModule.kt defines. */
interface Play {
  offers(productId: string): Promise<PlayOffer[]>;
  launchBillingFlow(productId: string, offerToken: string, accountId: string): Promise<number>;
  purchases(): Promise<PlayPurchase[]>;
  addListener(event: 'onPurchasesUpdated', listener: (update: Update) => void): { remove(): void };
}

const isOfPro = ({ products }: PlayPurchase) => products.includes(PRO_PRODUCT_ID);

const paidForPro = (purchases: PlayPurchase[]): Purchase[] =>
  purchases
    .filter((purchase) => isOfPro(purchase) && purchase.isPaid)
    .map(({ purchaseToken }) => ({ id: purchaseToken, receipt: purchaseToken }));

function resultOf(purchases: PlayPurchase[]): PurchaseResult {
  const [purchase] = paidForPro(purchases);
  if (purchase) return { outcome: 'purchased', purchase };
  return { outcome: purchases.some(isOfPro) ? 'pending' : 'refused' };
}

export function createPlayBilling(play: Play): Billing {
  const listeners = new Set<() => void>();
  let answerFlow: ((update: Update) => void) | null = null;

  // Play reports the end of a purchase flow and a purchase from elsewhere in the same way.
  play.addListener('onPurchasesUpdated', (update) => {
    if (answerFlow) answerFlow(update);
    else listeners.forEach((listener) => listener());
  });

  /** The plan whose terms the paywall states. */
  async function monthlyPlan(): Promise<PlayOffer> {
    const offers = await play.offers(PRO_PRODUCT_ID);
    const plan = offers.find((offer) => !offer.offerId && offer.billingPeriod === ONE_MONTH);
    if (!plan) throw new Error(`${PRO_PRODUCT_ID} has no monthly base plan`);
    return plan;
  }

  async function runFlow(offerToken: string, accountId: string): Promise<Update> {
    const answer = new Promise<Update>((resolve) => (answerFlow = resolve));
    try {
      const responseCode = await play.launchBillingFlow(PRO_PRODUCT_ID, offerToken, accountId);
      return responseCode === RESPONSES.ok ? await answer : { responseCode, purchases: [] };
    } finally {
      answerFlow = null;
    }
  }

  return {
    store: 'google',
    getOffer: async () => ({ price: (await monthlyPlan()).formattedPrice }),

    async purchase(accountId) {
      const { offerToken } = await monthlyPlan();
      const { responseCode, purchases } = await runFlow(offerToken, accountId);
      if (responseCode === RESPONSES.userCancelled) return { outcome: 'cancelled' };
      return resultOf(responseCode === RESPONSES.alreadyOwned ? await play.purchases() : purchases);
    },

    restore: async () => paidForPro(await play.purchases()),
    unfinished: async () =>
      paidForPro((await play.purchases()).filter(({ isAcknowledged }) => !isAcknowledged)),
    // The server acknowledges a purchase when it records it, which is all that Play asks.
    finish: () => Promise.resolve(),

    onPurchase(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
