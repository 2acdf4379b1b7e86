import type { Billing } from '@dewprint/app/services/billing.ts';
import type { Receipt } from '@dewprint/core/api';

export function createTestBilling(): Billing {
  const bought: Receipt[] = [];
  return {
    getOffer: async () => ({ price: '£4.99' }),
    async purchase(accountId) {
      const receipt: Receipt = { store: 'apple', receipt: `test:${accountId}` };
      bought.push(receipt);
      return { outcome: 'purchased', receipt };
    },
    restore: async () => bought,
  };
}
