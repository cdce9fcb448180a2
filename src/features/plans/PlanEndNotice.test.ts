import {DAY_MS} from '@dashcam/core/durations';

import {createStoreSubscription} from '../../../dev/billing/fakeStoreUpdate';
import {BillingStubApi} from '../../../dev/billing/testing/BillingStubApi';
import {createFakePlatform, relaunchFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {TEST_EMAIL} from '../../../dev/testing/StubApi';
import {createServices} from '../../app/createServices';

let platform;
let api;
let services;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  platform = await createFakePlatform();
  api = new BillingStubApi(platform);
  services = await createServices(platform);
  await services.accountManager.signIn(TEST_EMAIL, '123456');
  await platform.clock.settle();
});

async function relaunchAfterDays(dayCount) {
  platform.clock.jumpWallClock(dayCount * DAY_MS);
  api.serverTimestamp += dayCount * DAY_MS;
  platform = await relaunchFakePlatform(platform);
  services = await createServices(platform);
  await platform.clock.settle();
}

function subscribeForDays(dayCount, productId = 'pro_monthly') {
  const expiresAt = api.serverTimestamp + dayCount * DAY_MS;
  api.setSubscription(createStoreSubscription(api.serverTimestamp, {productId, expiresAt}));
}

it('reports the end of the trial', async () => {
  await relaunchAfterDays(31);

  expect(services.planEndNotice.endedPlan).toBe('trial');
});

it('reports it no more after the dismissal', async () => {
  await relaunchAfterDays(31);
  await services.planEndNotice.dismissNotice();

  await relaunchAfterDays(1);

  expect(services.planEndNotice.endedPlan).toBeNull();
});

it.each([
  ['essential_yearly', 'trial'],
  ['pro_yearly', null],
])('with %s after the trial, endedPlan is %s', async (productId, expected) => {
  subscribeForDays(365, productId);

  await relaunchAfterDays(31);

  expect(services.planEndNotice.endedPlan).toBe(expected);
});

describe('when the cached paid period has run out', () => {
  beforeEach(async () => {
    subscribeForDays(40);
    await relaunchAfterDays(31);
  });

  it('reports a plan that the server confirms as ended', async () => {
    api.setSubscription(null);

    await relaunchAfterDays(10);

    expect(services.planEndNotice.endedPlan).toBe('pro');
  });

  it('reports nothing for a plan that has renewed', async () => {
    subscribeForDays(40);

    await relaunchAfterDays(10);

    expect(services.planEndNotice.endedPlan).toBeNull();
  });

  it('reports nothing while the store is still renewing', async () => {
    await relaunchAfterDays(10);

    expect(services.planEndNotice.endedPlan).toBeNull();
  });

  it('reports nothing offline', async () => {
    api.setSubscription(null);
    platform.network.setConnectionType('offline');

    await relaunchAfterDays(10);

    expect(services.planEndNotice.endedPlan).toBeNull();
  });
});
