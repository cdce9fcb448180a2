import {billingEndpoints} from '@dashcam/core/api/billingEndpoints';

import {createStoreSubscription} from '../../../dev/billing/fakeStoreUpdate';
import {BillingStubApi} from '../../../dev/billing/testing/BillingStubApi';
import {createFakePlatform, relaunchFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {TEST_EMAIL} from '../../../dev/testing/StubApi';
import {createServices} from '../../app/createServices';
import {Checkout} from './Checkout';

let platform;
let billing;
let api;
let services;
let checkout;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  platform = await createFakePlatform();
  billing = platform.billing;
  api = new BillingStubApi(platform);
  services = await createServices(platform);
  await services.accountManager.signIn(TEST_EMAIL, '123456');
  checkout = new Checkout(billing, services.subscriptions);
});

afterEach(() => platform.clock.settle());

function createSubscription(overrides = {}) {
  return createStoreSubscription(api.serverTimestamp, overrides);
}

describe('purchaseProduct', () => {
  it('gives the account the plan', async () => {
    expect(await checkout.purchaseProduct('pro_yearly')).toBe('purchased');
    expect(services.account.entitlement).toMatchObject({tier: 'pro', isTrial: false});
  });

  it('attaches the account id to the purchase', async () => {
    await checkout.purchaseProduct('pro_yearly');

    expect(billing.requests[0].accountId).toBe(api.account.id);
  });

  it('finishes a purchase that the server has verified', async () => {
    await checkout.purchaseProduct('pro_yearly');

    expect(billing.account.isFinished).toBe(true);
  });

  it('leaves a purchase unfinished when the server cannot verify it', async () => {
    api.stubError(billingEndpoints.submitPurchase, 'service_unavailable');

    expect(await checkout.purchaseProduct('pro_yearly')).toBe('unconfirmed');
    expect(billing.account.isFinished).toBe(false);
  });

  it.each(['cancelled', 'pending', 'failed', 'unavailable'])(
    'reports %s and grants nothing',
    async behavior => {
      billing.behavior = behavior;

      expect(await checkout.purchaseProduct('pro_monthly')).toBe(behavior);
      expect(services.account.profile.plan).toBe('none');
    },
  );

  it.each([
    ['essential_monthly', 'pro_yearly', true, 'purchased'],
    ['pro_monthly', 'essential_monthly', false, 'scheduled'],
    ['pro_monthly', 'pro_yearly', false, 'scheduled'],
  ])('replaces %s with %s (isImmediate: %s)', async (from, to, isImmediate, expected) => {
    await checkout.purchaseProduct(from);

    expect(await checkout.purchaseProduct(to)).toBe(expected);
    expect(billing.requests[1].replacement).toMatchObject({
      purchase: {productId: from},
      isImmediate,
    });
  });
});

describe('purchaseProduct takes no payment', () => {
  async function expectRefusal(expected) {
    expect(await checkout.purchaseProduct('pro_yearly')).toBe(expected);
    expect(billing.requests).toEqual([]);
  }

  function holdSubscription(overrides = {}) {
    billing.account = {subscription: createSubscription(overrides), isFinished: true};
  }

  it('when the account pays through the other store', async () => {
    api.setSubscription(createSubscription({store: 'play_store'}));

    await expectRefusal('other_store');
  });

  it('when the account pays through another store account', async () => {
    api.setSubscription(createSubscription());

    await expectRefusal('other_store_account');
  });

  it('when the store account pays for another account', async () => {
    holdSubscription();
    api.stubError(billingEndpoints.submitPurchase, 'purchase_conflict');

    await expectRefusal('other_account');
  });

  it.each(['pending', 'suspended'])('while a subscription is %s', async status => {
    holdSubscription({status});

    await expectRefusal(status);
  });

  it('for the product that the store account already holds', async () => {
    holdSubscription({productId: 'pro_yearly'});

    await expectRefusal('already_subscribed');
  });

  it('when the server has no configuration for the store', async () => {
    api.configuredStores = ['play_store'];

    await expectRefusal('unavailable');
  });

  it('when the server is unreachable', async () => {
    api.stubError(billingEndpoints.getBillingState, 'service_unavailable');

    await expectRefusal('unreachable');
  });
});

describe('restorePurchases', () => {
  it('gives the account the plan that the store account holds', async () => {
    billing.account = {subscription: createSubscription(), isFinished: true};

    expect(await checkout.restorePurchases()).toBe('restored');
    expect(services.account.profile.plan).toBe('pro');
  });

  it('reports that the store account holds nothing', async () => {
    expect(await checkout.restorePurchases()).toBe('nothing_to_restore');
  });
});

describe('an unfinished purchase', () => {
  it('completes at the next launch', async () => {
    api.stubError(billingEndpoints.submitPurchase, 'service_unavailable');
    await checkout.purchaseProduct('pro_yearly');
    await platform.clock.settle();
    platform = await relaunchFakePlatform(platform);
    api = new BillingStubApi(platform);

    await createServices(platform);
    await platform.clock.settle();

    expect(api.account.plan).toBe('pro');
    expect(platform.billing.account.isFinished).toBe(true);
  });

  it('completes when its pending payment arrives', async () => {
    billing.behavior = 'pending';
    await checkout.purchaseProduct('pro_yearly');

    await billing.triggerEvent('pay');
    await platform.clock.settle();

    expect(services.account.profile.plan).toBe('pro');
  });
});
