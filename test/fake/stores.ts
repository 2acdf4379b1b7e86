import type { StoreVerifiers } from '@dewprint/server/domain/subscription/stores.ts';
import { Refusal } from '@dewprint/server/global/refusal.ts';
import { readTestReceipt } from './billing.ts';

/** Accepts the receipts of the test Billing, and no others. */
export const testStores: StoreVerifiers = {
  apple: {
    async verify(receipt) {
      const purchase = readTestReceipt(receipt);
      if (!purchase) throw new Refusal('invalid_receipt');
      const { accountId, boughtAt, endsAt } = purchase;
      return {
        accountId,
        facts: {
          store: 'apple',
          providerRef: receipt,
          replacesRef: null,
          isTest: true,
          periodStart: boughtAt,
          periodEnd: endsAt,
          periodStatedAt: boughtAt,
          renews: true,
          graceUntil: null,
          renewalStatedAt: boughtAt,
          checkAt: null,
        },
      };
    },
  },
};
