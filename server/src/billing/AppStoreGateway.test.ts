import {AutoRenewStatus, Environment, Status} from '@apple/app-store-server-library';
import {billingEndpoints} from '@dashcam/core/api/billingEndpoints';
import {DAY_MS} from '@dashcam/core/durations';

import {sendNotification} from '../../../dev/billing/testing/billingRequests';
import {MockAppStore} from '../../../dev/billing/testing/MockAppStore';
import {startLoopbackApi} from '../../../dev/billing/testing/startLoopbackApi';
import {TestCertificateChain} from '../../../dev/billing/testing/TestCertificateChain';
import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {TestClient} from '../../../dev/server/testing/TestClient';
import {TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';
import {fetchAccount} from '../../../dev/server/testing/testRequests';

const appStore = new MockAppStore();
const untrustedChain = new TestCertificateChain();
const server = setUpTestServer();
let api;
let client;

beforeAll(async () => {
  api = await startLoopbackApi(request => appStore.handleRequest(request));
  server.context.storeGateways.app_store = appStore.createGateway(api.url);
});

beforeEach(async () => {
  appStore.isFailing = false;
  client = await signIn(server);
});

afterAll(() => api.close());

function submitToken(purchaseToken) {
  const body = {store: 'app_store', purchaseToken};
  return client.callEndpoint(billingEndpoints.submitPurchase, {body});
}

function submitPurchase({transaction}, chain = appStore.chain) {
  return submitToken(chain.signPayload(transaction));
}

async function deliverNotification(body) {
  return (await sendNotification(new TestClient(server.url), 'app_store', body)).status;
}

describe('a purchase', () => {
  it('grants the plan and period of its product until expiresDate', async () => {
    const expiresDate = TEST_TIMESTAMP + 365 * DAY_MS;
    const subscription = appStore.addSubscription({productId: 'essential_yearly', expiresDate});

    const {account} = await submitPurchase(subscription);

    const expected = {plan: 'essential', planPeriod: 'yearly', planExpiresAt: expiresDate};
    expect(account).toMatchObject(expected);
  });

  it('counts as a test purchase, which ends with the trial, when it is from the sandbox', async () => {
    const expiresDate = TEST_TIMESTAMP + 365 * DAY_MS;
    const subscription = appStore.addSubscription({environment: Environment.SANDBOX, expiresDate});

    const {account} = await submitPurchase(subscription);

    expect(account).toMatchObject({plan: 'pro', planExpiresAt: account.trialEndsAt});
  });

  it('is refused when its chain has another root', async () => {
    await expect(submitPurchase(appStore.addSubscription(), untrustedChain)).rejects.toMatchObject({
      code: 'invalid_purchase',
    });
  });

  it.each([Environment.XCODE, Environment.LOCAL_TESTING])(
    'cannot skip the signature check by naming environment %s',
    async environment => {
      const subscription = appStore.addSubscription({environment});

      await expect(submitPurchase(subscription, untrustedChain)).rejects.toThrow('not signed');
    },
  );

  it('is refused when its payload was changed after signing', async () => {
    const [original, other] = [appStore.addSubscription(), appStore.addSubscription()].map(
      ({transaction}) => appStore.chain.signPayload(transaction).split('.'),
    );

    await expect(submitToken(original.with(1, other[1]).join('.'))).rejects.toThrow('not signed');
  });

  it('is refused when it is not a signed transaction', async () => {
    await expect(submitToken('text')).rejects.toMatchObject({code: 'invalid_purchase'});
  });

  it.each([{bundleId: 'com.example.other'}, {productId: 'other'}])(
    'is refused with %j',
    async overrides => {
      await expect(submitPurchase(appStore.addSubscription(overrides))).rejects.toMatchObject({
        code: 'invalid_purchase',
      });
    },
  );

  it('grants nothing when it was signed before a refund', async () => {
    const subscription = appStore.addSubscription();
    const purchaseToken = appStore.chain.signPayload(subscription.transaction);
    subscription.transaction.revocationDate = TEST_TIMESTAMP;

    expect((await submitToken(purchaseToken)).account.plan).toBe('none');
  });

  it('reports a downgrade as the next product', async () => {
    const subscription = appStore.addSubscription();
    subscription.renewal.autoRenewProductId = 'essential_monthly';

    expect((await submitPurchase(subscription)).subscription).toMatchObject({
      productId: 'pro_monthly',
      nextProductId: 'essential_monthly',
    });
  });

  it('keeps the plan when automatic renewal is off', async () => {
    const subscription = appStore.addSubscription();
    subscription.renewal.autoRenewStatus = AutoRenewStatus.OFF;

    expect(await submitPurchase(subscription)).toMatchObject({
      account: {plan: 'pro'},
      subscription: {willRenew: false},
    });
  });

  it('gets service_unavailable while the API fails', async () => {
    appStore.isFailing = true;

    await expect(submitPurchase(appStore.addSubscription())).rejects.toMatchObject({
      code: 'service_unavailable',
    });
  });
});

describe('a notification', () => {
  let subscription;

  beforeEach(async () => {
    subscription = appStore.addSubscription();
    await submitPurchase(subscription);
  });

  it('extends the plan at a renewal', async () => {
    subscription.transaction.expiresDate += 30 * DAY_MS;

    await deliverNotification(appStore.createNotification('DID_RENEW', subscription));

    expect((await fetchAccount(client)).planExpiresAt).toBe(TEST_TIMESTAMP + 60 * DAY_MS);
  });

  it('extends the plan to the end of the grace period', async () => {
    subscription.status = Status.BILLING_GRACE_PERIOD;
    subscription.renewal.gracePeriodExpiresDate = TEST_TIMESTAMP + 46 * DAY_MS;

    await deliverNotification(appStore.createNotification('DID_FAIL_TO_RENEW', subscription));

    expect((await fetchAccount(client)).planExpiresAt).toBe(TEST_TIMESTAMP + 46 * DAY_MS);
  });

  it.each([
    ['GRACE_PERIOD_EXPIRED', Status.BILLING_RETRY],
    ['EXPIRED', Status.EXPIRED],
    ['REFUND', Status.REVOKED],
  ])('%s ends the plan', async (notificationType, status) => {
    subscription.status = status;

    await deliverNotification(appStore.createNotification(notificationType, subscription));

    expect((await fetchAccount(client)).plan).toBe('none');
  });

  it('does not bring the plan back when a renewal arrives after the refund', async () => {
    const renewal = appStore.createNotification('DID_RENEW', subscription);
    subscription.status = Status.REVOKED;
    await deliverNotification(appStore.createNotification('REFUND', subscription));

    await deliverNotification(renewal);

    expect((await fetchAccount(client)).plan).toBe('none');
  });

  it('is not applied a second time', async () => {
    const notification = appStore.createNotification('DID_RENEW', subscription);
    await deliverNotification(notification);
    const expected = appStore.requestCount;

    expect(await deliverNotification(notification)).toBe(204);
    expect(appStore.requestCount).toBe(expected);
  });

  it('is applied at its redelivery after the API failed', async () => {
    subscription.status = Status.EXPIRED;
    const notification = appStore.createNotification('EXPIRED', subscription);
    appStore.isFailing = true;
    expect(await deliverNotification(notification)).toBe(503);
    appStore.isFailing = false;

    await deliverNotification(notification);

    expect((await fetchAccount(client)).plan).toBe('none');
  });

  it('grants a purchase that the app never submitted to the account in appAccountToken', async () => {
    const buyer = await signIn(server);
    const purchase = appStore.addSubscription({appAccountToken: buyer.account.id});

    await deliverNotification(appStore.createNotification('SUBSCRIBED', purchase));

    expect((await fetchAccount(buyer)).plan).toBe('pro');
  });

  it('is refused when its chain has another root', async () => {
    const notification = appStore.createNotification('REFUND', subscription, untrustedChain);

    expect(await deliverNotification(notification)).toBe(401);
  });

  it('is accepted without a transaction', async () => {
    expect(await deliverNotification(appStore.createNotification('TEST'))).toBe(204);
  });
});
