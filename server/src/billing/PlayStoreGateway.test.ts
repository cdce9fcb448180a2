import {generateKeyPairSync} from 'node:crypto';

import {billingEndpoints} from '@dashcam/core/api/billingEndpoints';
import {DAY_MS} from '@dashcam/core/durations';

import {sendNotification} from '../../../dev/billing/testing/billingRequests';
import {createLineItem, MockPlayStore} from '../../../dev/billing/testing/MockPlayStore';
import {startLoopbackApi} from '../../../dev/billing/testing/startLoopbackApi';
import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {TestClient} from '../../../dev/server/testing/TestClient';
import {TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';
import {fetchAccount} from '../../../dev/server/testing/testRequests';
import {RETRY_DELAY_MS} from './saveSubscription';
import {refreshDueSubscriptions} from './synchronizeSubscription';

const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

const playStore = new MockPlayStore();
const server = setUpTestServer();
let api;
let client;

beforeAll(async () => {
  api = await startLoopbackApi(request => playStore.handleRequest(request));
  server.context.storeGateways.play_store = playStore.createGateway(api.url, server.clock);
});

beforeEach(async () => {
  playStore.isAcknowledgementFailing = false;
  client = await signIn(server);
});

afterAll(() => api.close());

function submitPurchase({token}, caller = client) {
  const body = {store: 'play_store', purchaseToken: token};
  return caller.callEndpoint(billingEndpoints.submitPurchase, {body});
}

async function pushNotification(notification, pushToken = playStore.createPushToken()) {
  const pubSub = new TestClient(server.url, pushToken);
  const body = playStore.createPushBody(notification);
  return (await sendNotification(pubSub, 'play_store', body)).status;
}

function pushChange({token}) {
  return pushNotification({subscriptionNotification: {purchaseToken: token}});
}

describe('a purchase', () => {
  it.each([
    ['ACTIVE', 'pro'],
    ['IN_GRACE_PERIOD', 'pro'],
    ['CANCELED', 'pro'],
    ['PENDING', 'none'],
    ['PENDING_PURCHASE_CANCELED', 'none'],
    ['ON_HOLD', 'none'],
    ['PAUSED', 'none'],
    ['EXPIRED', 'none'],
  ])('in state %s gives plan %s', async (state, expected) => {
    const purchase = playStore.addPurchase({subscriptionState: `SUBSCRIPTION_STATE_${state}`});

    expect((await submitPurchase(purchase)).account.plan).toBe(expected);
  });

  it('has ended when it is cancelled and past expiryTime', async () => {
    const purchase = playStore.addPurchase({
      subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
      lineItems: [createLineItem('pro_monthly', TEST_TIMESTAMP)],
    });

    expect((await submitPurchase(purchase)).subscription).toBeNull();
  });

  it('counts as a test purchase, which ends with the trial, when a license tester made it', async () => {
    const lineItems = [createLineItem('pro_yearly', TEST_TIMESTAMP + 365 * DAY_MS)];

    const {account} = await submitPurchase(playStore.addPurchase({testPurchase: {}, lineItems}));

    expect(account).toMatchObject({plan: 'pro', planExpiresAt: account.trialEndsAt});
  });

  it('is refused when Google does not know its token', async () => {
    await expect(submitPurchase({token: 'unknown'})).rejects.toMatchObject({
      code: 'invalid_purchase',
    });
  });
});

describe('acknowledgement', () => {
  it('follows the grant', async () => {
    const purchase = playStore.addPurchase();

    await submitPurchase(purchase);

    expect(purchase.acknowledgementState).toBe(ACKNOWLEDGED);
  });

  it('waits while the payment is pending', async () => {
    const purchase = playStore.addPurchase({subscriptionState: 'SUBSCRIPTION_STATE_PENDING'});

    await submitPurchase(purchase);

    expect(purchase.acknowledgementState).not.toBe(ACKNOWLEDGED);
  });

  it('is left out for a purchase that no account owns, so that Google refunds it', async () => {
    const purchase = playStore.addPurchase();

    expect(await pushChange(purchase)).toBe(204);
    expect(purchase.acknowledgementState).not.toBe(ACKNOWLEDGED);
  });

  it('is repeated by the scheduled refresh after a failure', async () => {
    const purchase = playStore.addPurchase();
    playStore.isAcknowledgementFailing = true;
    expect((await submitPurchase(purchase)).account.plan).toBe('pro');
    playStore.isAcknowledgementFailing = false;
    server.clock.offsetMs = RETRY_DELAY_MS;

    await refreshDueSubscriptions({...server.context, log: console});

    expect(purchase.acknowledgementState).toBe(ACKNOWLEDGED);
  });
});

describe('a replacement', () => {
  function addReplacement(previous, overrides = {}) {
    const lineItems = [createLineItem('essential_monthly')];
    return playStore.addPurchase({linkedPurchaseToken: previous.token, lineItems, ...overrides});
  }

  it('retires the linked purchase, even one that is submitted later', async () => {
    const previous = playStore.addPurchase();
    await submitPurchase(addReplacement(previous));

    expect((await submitPurchase(previous)).account.plan).toBe('essential');
  });

  it('keeps the linked purchase from another account', async () => {
    const previous = playStore.addPurchase();
    await submitPurchase(addReplacement(previous));

    await expect(submitPurchase(previous, await signIn(server))).rejects.toMatchObject({
      code: 'purchase_conflict',
    });
  });

  it('retires nothing while its payment is pending', async () => {
    const previous = playStore.addPurchase();
    await submitPurchase(previous);

    await submitPurchase(
      addReplacement(previous, {subscriptionState: 'SUBSCRIPTION_STATE_PENDING'}),
    );

    expect((await fetchAccount(client)).plan).toBe('pro');
  });

  it('keeps the old product until a deferred change starts', async () => {
    const lineItems = [
      {productId: 'essential_monthly', autoRenewingPlan: {autoRenewEnabled: true}},
      {...createLineItem('pro_monthly'), deferredItemReplacement: {productId: 'essential_monthly'}},
    ];

    const {subscription} = await submitPurchase(playStore.addPurchase({lineItems}));

    expect(subscription).toMatchObject({
      productId: 'pro_monthly',
      nextProductId: 'essential_monthly',
    });
  });

  it('made in the Play Store goes to the owner of the expired purchase', async () => {
    const previous = playStore.addPurchase({subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED'});
    await submitPurchase(previous);

    await pushChange(
      playStore.addPurchase({outOfAppPurchaseContext: {expiredPurchaseToken: previous.token}}),
    );

    expect((await fetchAccount(client)).plan).toBe('pro');
  });
});

describe('a notification', () => {
  it('grants a purchase to the account in obfuscatedExternalAccountId', async () => {
    const externalAccountIdentifiers = {obfuscatedExternalAccountId: client.account.id};

    await pushChange(playStore.addPurchase({externalAccountIdentifiers}));

    expect((await fetchAccount(client)).plan).toBe('pro');
  });

  it('extends the plan at a renewal', async () => {
    const purchase = playStore.addPurchase();
    await submitPurchase(purchase);
    purchase.lineItems = [createLineItem('pro_monthly', TEST_TIMESTAMP + 60 * DAY_MS)];

    await pushChange(purchase);

    expect((await fetchAccount(client)).planExpiresAt).toBe(TEST_TIMESTAMP + 60 * DAY_MS);
  });

  it('ends the plan of a voided purchase', async () => {
    const purchase = playStore.addPurchase();
    await submitPurchase(purchase);
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

    await pushNotification({voidedPurchaseNotification: {purchaseToken: purchase.token}});

    expect((await fetchAccount(client)).plan).toBe('none');
  });

  it('is accepted for a token that Google no longer knows, so that redelivery stops', async () => {
    expect(await pushChange({token: 'unknown'})).toBe(204);
  });

  it('is accepted when it is a test', async () => {
    expect(await pushNotification({testNotification: {}})).toBe(204);
  });

  it.each([{aud: 'other'}, {email: 'other@example.com'}, {email_verified: false}, {exp: 1}])(
    'is refused when its token has %j',
    async claims => {
      expect(await pushNotification({}, playStore.createPushToken(claims))).toBe(401);
    },
  );

  it('is refused when another key signed its token', async () => {
    const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});

    expect(await pushNotification({}, playStore.createPushToken({}, privateKey))).toBe(401);
  });
});
