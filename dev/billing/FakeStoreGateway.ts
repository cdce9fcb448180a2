import type {
  NotificationRequest,
  StoreGateway,
  StoreNotification,
  StoreSubscription,
} from '../../server/src/billing/storeGateway';
import type {Clock} from '../../server/src/context';
import {ApiError} from '../../server/src/http/ApiError';

export const FAKE_STORE_AUTHORIZATION = 'Bearer fake-store';

/** The server's side of the fake store. A purchase token is the subscription's id. */
export class FakeStoreGateway implements StoreGateway {
  readonly subscriptions = new Map<string, StoreSubscription>();

  constructor(private readonly clock: Clock) {}

  async getSubscriptionId(purchaseToken: string): Promise<string> {
    return purchaseToken;
  }

  /** Nothing renews by itself: a subscription ends when the clock passes `expiresAt`. */
  async fetchSubscription(id: string): Promise<StoreSubscription> {
    const subscription = this.subscriptions.get(id);
    if (!subscription) {
      throw new ApiError('invalid_purchase', 'The fake store does not know purchaseToken');
    }
    const isExpired = subscription.expiresAt <= this.clock.getTimestamp();
    return isExpired ? {...subscription, status: 'ended'} : subscription;
  }

  async verifyNotification({authorization, body}: NotificationRequest): Promise<StoreNotification> {
    if (authorization !== FAKE_STORE_AUTHORIZATION) {
      throw new ApiError('unauthorized', 'The notification is not from the fake store');
    }
    return body as StoreNotification;
  }
}
