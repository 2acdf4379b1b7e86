import type { Receipt } from '@dewprint/core/api';

export interface Offer {
  /** A month's price, as the store writes it in the buyer's currency. */
  price: string;
}

export type PurchaseResult =
  { outcome: 'purchased'; receipt: Receipt } | { outcome: 'cancelled' | 'refused' | 'pending' };

export interface Billing {
  getOffer(): Promise<Offer>;
  purchase(accountId: string): Promise<PurchaseResult>;
  restore(): Promise<Receipt[]>;
}
