import type { Product, Purchase } from '@crews/core/entitlement';

/** The App Store or Google Play. Its promises reject when the store cannot be reached. */
export interface Purchases {
  platform: 'ios' | 'android';
  /** Leaves out a product that the store does not sell here. */
  offers(): Promise<Offer[]>;
  /** What the store has on record, which on iOS includes purchases that have ended. */
  listed(): Promise<Receipt[]>;
  /** Opens the store's payment sheet. It never rejects: every outcome is an event. */
  request(productId: Product): Promise<void>;
  /** Has the store fetch its records anew. False if the user backs out of its sign-in. */
  restore(): Promise<boolean>;
  /** Opens the store's page for changing or cancelling a subscription. */
  manage(): Promise<void>;
  subscribe(listener: (event: StoreEvent) => void): () => void;
}

export interface Offer {
  productId: Product;
  /** What is billed, as the store writes it. */
  price: string;
  amount: number | null;
}

export interface Receipt extends Purchase {
  token: string;
  /** Not paid yet, so it gives nothing. */
  pending: boolean;
  /** Tells the store that Pro was delivered. Without it, Google refunds after three days. */
  finish(): Promise<void>;
}

/** Why a payment sheet closed with no purchase. */
export type Setback = 'cancelled' | 'pending' | 'owned' | 'unreachable' | 'notAllowed' | 'failed';

export type StoreEvent = { receipt: Receipt } | { setback: Setback };

/** What the server needs to verify a purchase with its store. */
export interface Proof extends Pick<Receipt, 'productId' | 'token'> {
  platform: Purchases['platform'];
}
