import type { Billing, Purchase } from '@dewprint/app/services/billing.ts';
import dayjs from 'dayjs';

const TEST_RECEIPT = /^test-purchase:([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}):(\d{13})$/;

export const testReceipt = (accountId: string, boughtAt = new Date()) =>
  `test-purchase:${accountId}:${boughtAt.getTime()}`;

/** Null for anything that `testReceipt` did not write. */
export function readTestReceipt(receipt: string) {
  const [, accountId, time] = TEST_RECEIPT.exec(receipt) ?? [];
  if (!accountId) return null;
  const boughtAt = dayjs(Number(time));
  return { accountId, boughtAt: boughtAt.toDate(), endsAt: boughtAt.add(1, 'month').toDate() };
}

/** A store that sells a month of Pro at a fixed price, and never says no. */
export function createTestBilling(): Billing {
  const bought: Purchase[] = [];
  const finished = new Set<string>();
  return {
    store: 'apple',
    getOffer: async () => ({ price: '£4.99' }),
    async purchase(accountId) {
      const purchase = { id: String(bought.length), receipt: testReceipt(accountId) };
      bought.push(purchase);
      return { outcome: 'purchased', purchase };
    },
    restore: async () => bought,
    unfinished: async () => bought.filter(({ id }) => !finished.has(id)),
    finish: async ({ id }) => void finished.add(id),
    onPurchase: () => () => {},
  };
}
