import { PRO_PRODUCT_ID } from '@dewprint/core/billing';
import type { Billing, Purchase } from '#app/services/billing.ts';

const OUTCOMES = { userCancelled: 'cancelled', pending: 'pending', unknown: 'refused' } as const;

interface Transaction {
  id: string;
  productId: string;
  jws: string;
}

type Sale = (Transaction & { result: 'success' }) | { result: keyof typeof OUTCOMES };

/** What StoreBillingModule.swift defines. */
interface StoreKit {
  displayPrice(productId: string): Promise<string>;
  purchase(productId: string, accountId: string): Promise<Sale>;
  sync(): Promise<void>;
  currentEntitlements(): Promise<Transaction[]>;
  unfinished(): Promise<Transaction[]>;
  finish(id: string): Promise<void>;
  addListener(event: 'onTransaction', listener: () => void): { remove(): void };
}

const toPurchase = ({ id, jws }: Transaction): Purchase => ({ id, receipt: jws });

const purchasesOfPro = (transactions: Transaction[]) =>
  transactions.filter(({ productId }) => productId === PRO_PRODUCT_ID).map(toPurchase);

export function createAppStoreBilling(storeKit: StoreKit): Billing {
  const owned = async () => purchasesOfPro(await storeKit.currentEntitlements());
  return {
    store: 'apple',
    getOffer: async () => ({ price: await storeKit.displayPrice(PRO_PRODUCT_ID) }),

    async purchase(accountId) {
      const sale = await storeKit.purchase(PRO_PRODUCT_ID, accountId).catch(() => null);
      if (!sale) return { outcome: 'refused' };
      return sale.result === 'success'
        ? { outcome: 'purchased', purchase: toPurchase(sale) }
        : { outcome: OUTCOMES[sale.result] };
    },

    async restore() {
      try {
        await storeKit.sync();
      } catch (error) {
        // The sign-in was dismissed or failed, but the phone may know of the subscription anyway.
        if (!(await owned()).length) throw error;
      }
      return owned();
    },

    unfinished: async () => purchasesOfPro(await storeKit.unfinished()),
    finish: ({ id }) => storeKit.finish(id),

    onPurchase(listener) {
      const subscription = storeKit.addListener('onTransaction', listener);
      return () => subscription.remove();
    },
  };
}
