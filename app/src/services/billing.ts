import type { Store } from '@dewprint/core/api';

export interface Offer {
  /** A month's price, as the store writes it in the buyer's currency. */
  price: string;
}

export interface Purchase {
  id: string;
  /** Apple's signed transaction or Google's purchase token. */
  receipt: string;
}

export type PurchaseResult =
  { outcome: 'purchased'; purchase: Purchase } | { outcome: 'cancelled' | 'refused' | 'pending' };

/** A call rejects when the store is out of reach. */
export interface Billing {
  store: Store;
  getOffer(): Promise<Offer>;
  /** The store writes `accountId` into the purchase, which ties it to that account. */
  purchase(accountId: string): Promise<PurchaseResult>;
  /** What this store account pays for. It may ask for a sign-in, so call it only on a tap. */
  restore(): Promise<Purchase[]>;
  /** Paid for, and perhaps unknown to the server. The store keeps these across a crash. */
  unfinished(): Promise<Purchase[]>;
  /** Call it only once the server has recorded the purchase. */
  finish(purchase: Purchase): Promise<void>;
  /** For a purchase that arrives by itself, such as an approval. Returns the way to stop. */
  onPurchase(listener: () => void): () => void;
}
