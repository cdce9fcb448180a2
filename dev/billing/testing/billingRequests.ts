import {billingEndpoints} from '@dashcam/core/api/billingEndpoints';
import type {Store} from '@dashcam/core/plans/products';

import type {StoreSubscription} from '../../../server/src/billing/storeGateway';
import type {TestClient} from '../../server/testing/TestClient';
import {TEST_TIMESTAMP} from '../../server/testing/testRecords';
import {createStoreSubscription, sendFakeStoreUpdate} from '../fakeStoreUpdate';

export function sendNotification(
  client: TestClient,
  store: Store,
  body: object,
): Promise<Response> {
  return client.fetchPath(`/v1/store-notifications/${store}`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });
}

/** Buys in the fake store, submits the purchase and has the store notify the server of it. */
export async function buySubscription(
  client: TestClient,
  overrides: Partial<StoreSubscription> = {},
): Promise<StoreSubscription> {
  const subscription = createStoreSubscription(TEST_TIMESTAMP, overrides);
  await sendFakeStoreUpdate(client.serverUrl, {subscription, sendsNotification: false});
  await client.callEndpoint(billingEndpoints.submitPurchase, {
    body: {store: subscription.store, purchaseToken: subscription.id},
  });
  await sendFakeStoreUpdate(client.serverUrl, {subscription, sendsNotification: true});
  return subscription;
}
