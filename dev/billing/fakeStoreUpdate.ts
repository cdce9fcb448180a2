import {DAY_MS} from '@dashcam/core/durations';

import type {StoreSubscription} from '../../server/src/billing/storeGateway';

export const FAKE_STORE_PATH = '/dev-api/store/subscription';

export interface FakeStoreUpdate {
  subscription: StoreSubscription;
  /** Whether the fake store also calls the server's notification route. */
  sendsNotification: boolean;
}

/** Tells the development server's fake store the present state of a subscription. */
export async function sendFakeStoreUpdate(origin: string, update: FakeStoreUpdate): Promise<void> {
  const response = await fetch(origin + FAKE_STORE_PATH, {
    method: 'PUT',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(update),
  });
  if (!response.ok) {
    throw new Error(`PUT ${FAKE_STORE_PATH} returned status ${response.status}`);
  }
}

/** An active month of Pro that starts at `timestamp`. */
export function createStoreSubscription(
  timestamp: number,
  overrides: Partial<StoreSubscription> = {},
): StoreSubscription {
  return {
    store: 'app_store',
    id: crypto.randomUUID(),
    previousId: null,
    accountToken: null,
    productId: 'pro_monthly',
    nextProductId: null,
    status: 'active',
    expiresAt: timestamp + 30 * DAY_MS,
    willRenew: true,
    needsAcknowledgement: false,
    isTestPurchase: false,
    ...overrides,
  };
}
