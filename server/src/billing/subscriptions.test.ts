import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {billingEndpoints} from '@dashcam/core/api/billingEndpoints';
import {DAY_MS} from '@dashcam/core/durations';

import {createStoreSubscription, sendFakeStoreUpdate} from '../../../dev/billing/fakeStoreUpdate';
import {buySubscription} from '../../../dev/billing/testing/billingRequests';
import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';
import {fetchAccount} from '../../../dev/server/testing/testRequests';
import {saveSubscription} from './saveSubscription';

const server = setUpTestServer();
let client;

beforeEach(async () => {
  client = await signIn(server);
});

function submitPurchase(caller, {store, id}) {
  return caller.callEndpoint(billingEndpoints.submitPurchase, {body: {store, purchaseToken: id}});
}

async function updateStore(subscription, sendsNotification = false) {
  await sendFakeStoreUpdate(server.url, {subscription, sendsNotification});
  return subscription;
}

describe('ownership', () => {
  it('refuses a purchase that another account holds', async () => {
    const subscription = await buySubscription(await signIn(server));

    await expect(submitPurchase(client, subscription)).rejects.toThrow('purchase_conflict');
    expect((await fetchAccount(client)).plan).toBe('none');
  });

  it('gives a purchase to the account that paid, whoever submits it', async () => {
    const buyer = await signIn(server);
    const subscription = await updateStore(
      createStoreSubscription(TEST_TIMESTAMP, {accountToken: buyer.account.id}),
    );

    await expect(submitPurchase(client, subscription)).rejects.toThrow('purchase_conflict');
    expect((await fetchAccount(buyer)).plan).toBe('pro');
  });

  it('gives a purchase to one of several accounts that submit it at once', async () => {
    const subscription = await updateStore(createStoreSubscription(TEST_TIMESTAMP));
    const clients = [client, await signIn(server), await signIn(server)];

    await Promise.allSettled(clients.map(caller => submitPurchase(caller, subscription)));

    const accounts = await Promise.all(clients.map(fetchAccount));
    expect(accounts.map(account => account.plan).sort()).toEqual(['none', 'none', 'pro']);
  });

  it('moves a subscription to another account that pays for it next', async () => {
    const subscription = await buySubscription(client, {accountToken: client.account.id});
    const buyer = await signIn(server);

    await updateStore({...subscription, accountToken: buyer.account.id}, true);

    expect((await fetchAccount(client)).plan).toBe('none');
    expect((await fetchAccount(buyer)).plan).toBe('pro');
  });

  it('lets another account restore a purchase after its owner is deleted', async () => {
    const owner = await signIn(server);
    const subscription = await buySubscription(owner, {accountToken: owner.account.id});
    await owner.callEndpoint(accountEndpoints.deleteAccount);

    expect((await submitPurchase(client, subscription)).account.plan).toBe('pro');
  });

  it('stores nothing for a renewal whose owner is deleted', async () => {
    const subscription = await buySubscription(client, {accountToken: client.account.id});
    await client.callEndpoint(accountEndpoints.deleteAccount);

    await updateStore(subscription, true);

    const query = server.context.database.selectFrom('subscriptions').selectAll();
    expect(await query.where('id', '=', subscription.id).execute()).toEqual([]);
  });
});

describe('the derived plan', () => {
  it('is the highest of several subscriptions', async () => {
    await buySubscription(client);
    await buySubscription(client, {store: 'play_store', productId: 'essential_yearly'});

    expect((await fetchAccount(client)).plan).toBe('pro');
  });

  it('falls back to the remaining subscription after a refund', async () => {
    const pro = await buySubscription(client);
    await buySubscription(client, {store: 'play_store', productId: 'essential_yearly'});

    await updateStore({...pro, status: 'ended'}, true);

    expect((await fetchAccount(client)).plan).toBe('essential');
  });

  it('ignores an answer that was requested before the stored one', async () => {
    const subscription = await buySubscription(client);
    await updateStore({...subscription, status: 'ended'}, true);

    await saveSubscription(server.context, subscription, {fetchNumber: 0, claimantId: null});

    expect((await fetchAccount(client)).plan).toBe('none');
  });

  it('includes a renewal whose notification was lost', async () => {
    const subscription = await buySubscription(client);
    const expiresAt = TEST_TIMESTAMP + 60 * DAY_MS;
    await updateStore({...subscription, expiresAt});
    server.clock.offsetMs = 30 * DAY_MS;

    const {account} = await client.callEndpoint(billingEndpoints.getBillingState);

    expect(account.planExpiresAt).toBe(expiresAt);
  });
});

describe('a subscription that its store no longer knows', () => {
  async function fetchStateAfterDays(subscription, dayCount) {
    server.context.storeGateways.app_store.subscriptions.delete(subscription.id);
    server.clock.offsetMs = dayCount * DAY_MS;
    return client.callEndpoint(billingEndpoints.getBillingState);
  }

  it('ends once it has expired, so that it blocks no new purchase', async () => {
    const subscription = await buySubscription(client, {status: 'suspended'});

    expect((await fetchStateAfterDays(subscription, 100)).subscription).toBeNull();
  });

  it('keeps its plan until it expires', async () => {
    const subscription = await buySubscription(client);

    expect((await fetchStateAfterDays(subscription, 2)).subscription.status).toBe('active');
  });

  it('gives way to a lower subscription once it has expired', async () => {
    const subscription = await buySubscription(client);
    const expiresAt = TEST_TIMESTAMP + 365 * DAY_MS;
    await buySubscription(client, {store: 'play_store', productId: 'essential_yearly', expiresAt});
    await fetchStateAfterDays(subscription, 29.5);

    expect((await fetchStateAfterDays(subscription, 30)).account.plan).toBe('essential');
  });
});

describe('a server without the configuration of a store', () => {
  const partialServer = setUpTestServer();

  it('answers its purchases with store_not_configured', async () => {
    delete partialServer.context.storeGateways.play_store;

    await expect(
      submitPurchase(await signIn(partialServer), {store: 'play_store', id: 'token'}),
    ).rejects.toThrow('store_not_configured');
  });
});
