import type {ProductId, Store} from '@dashcam/core/plans/products';

import type {Unsubscribe} from './subscription';

interface StorePrice {
  /** Formatted by the store, in the currency of the user's storefront. */
  text: string;
  amount: number;
}

/** A product that the store does not offer has no entry. */
export type StorePrices = Partial<Record<ProductId, StorePrice>>;

export interface StorePurchase {
  id: string;
  productId: string;
  /** What the server verifies: Apple's signed transaction or Google's purchase token. */
  token: string;
  /** The payment has not arrived, as with a boleto. */
  isPending: boolean;
}

export interface PurchaseRequest {
  productId: ProductId;
  /** The store attaches it to the purchase and to every renewal. */
  accountId: string;
  /** The subscription that the store account holds. The purchase replaces it. */
  replacement: {purchase: StorePurchase; isImmediate: boolean} | null;
}

export class BillingError extends Error {
  constructor(
    readonly reason: 'cancelled' | 'pending' | 'unavailable' | 'failed',
    message: string,
  ) {
    super(message);
  }
}

/** The phone's store. Every method rejects with a `BillingError`. */
export interface BillingProvider {
  readonly store: Store;
  fetchPrices(): Promise<StorePrices>;
  /** Shows the store's payment sheet. */
  requestPurchase(request: PurchaseRequest): Promise<StorePurchase>;
  /** The subscriptions of the phone's store account that are active or pending, not suspended. */
  listHeldPurchases(): Promise<StorePurchase[]>;
  /** The purchases that `finishPurchase` has not been called for, pending ones included. */
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Tells the store that the purchase is delivered. Does nothing when it is already finished. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reloads the store account's purchases. iOS may ask for the password. */
  restorePurchases(): Promise<void>;
  /** `listener` runs when the store reports a purchase, a renewal or a revocation. */
  subscribe(listener: () => void): Unsubscribe;
}
