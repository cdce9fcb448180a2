import type {Subscription} from '@dashcam/core/api/billingEndpoints';
import {parseProductId, type ProductId, type Store} from '@dashcam/core/plans/products';

import {ApiError} from '../http/ApiError';

export const STORE_TIMEOUT_MS = 10_000;

/** A subscription as its store reports it now. */
export interface StoreSubscription extends Subscription {
  /** Unique within the store, and constant across renewals. */
  id: string;
  /** The subscription that this one replaces. */
  previousId: string | null;
  /** The account id that the app attached to the purchase. Any string can arrive here. */
  accountToken: string | null;
  needsAcknowledgement: boolean;
  /** Made in Apple's sandbox or by one of Google Play's license testers, without a payment. */
  isTestPurchase: boolean;
}

export interface NotificationRequest {
  authorization: string | undefined;
  body: unknown;
}

export interface StoreNotification {
  /** The same in every delivery. */
  id: string;
  subscriptionId: string;
}

/** Every method rejects with `service_unavailable` when the store gives no usable answer. */
export interface StoreGateway {
  /** @throws ApiError `invalid_purchase`. */
  getSubscriptionId(purchaseToken: string): Promise<string>;
  /** @throws ApiError `invalid_purchase`. */
  fetchSubscription(subscriptionId: string): Promise<StoreSubscription>;
  /**
   * Resolves to `null` for a genuine notification that concerns no subscription, such as a test.
   * @throws ApiError `unauthorized`.
   */
  verifyNotification(request: NotificationRequest): Promise<StoreNotification | null>;
  /** Only for a store that sets `needsAcknowledgement`. */
  acknowledgePurchase?(subscription: StoreSubscription): Promise<void>;
}

/** A store without configuration has no entry. */
export type StoreGateways = Partial<Record<Store, StoreGateway>>;

export function getStoreGateway(gateways: StoreGateways, store: Store): StoreGateway {
  const gateway = gateways[store];
  if (!gateway) {
    throw new ApiError('store_not_configured', `This server has no configuration for ${store}`);
  }
  return gateway;
}

export function requireProductId(id: string | null | undefined): ProductId {
  const productId = parseProductId(id);
  if (productId === null) {
    throw new ApiError('invalid_purchase', `productId (${id}) is not a plan of this app`);
  }
  return productId;
}

export function isInvalidPurchaseError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'invalid_purchase';
}

/** The libraries' own messages can hold a purchase token, so only `httpStatus` is reported. */
export function createUnavailableError(store: Store, httpStatus: number | undefined): ApiError {
  const outcome = httpStatus === undefined ? 'no usable response' : `status ${httpStatus}`;
  return new ApiError('service_unavailable', `The request to ${store} got ${outcome}`);
}
