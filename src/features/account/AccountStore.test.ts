import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {DAY_MS, MINUTE_MS} from '@dashcam/core/durations';

import {createFakePlatform, relaunchFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {launchStubbedPhone, SyncTestPhone} from '../../../dev/testing/SyncTestPhone';

async function launchSignedInPhone() {
  const {phone, stubApi} = await launchStubbedPhone();
  await phone.signIn();
  return {phone, stubApi, platform: phone.platform, account: phone.services.account};
}

describe('session', () => {
  it('keeps the account and its session across an offline launch', async () => {
    const {platform, stubApi} = await launchSignedInPhone();
    platform.network.setConnectionType('offline');

    const {account} = (await SyncTestPhone.launch(await relaunchFakePlatform(platform))).services;

    expect([account.accountId, account.canUpload]).toEqual([stubApi.account.id, true]);
  });

  it('keeps the token out of the database', async () => {
    const {phone} = await launchSignedInPhone();

    const rows = await phone.database.executeQuery('SELECT json FROM preferences');

    expect(JSON.stringify(rows)).not.toContain('token-of');
  });

  it('does not use a token that the keychain kept from an earlier installation', async () => {
    const {secureStore} = (await launchSignedInPhone()).platform;

    await SyncTestPhone.launch(await createFakePlatform({secureStore}));

    expect(await secureStore.getItem('session')).toBeNull();
  });

  it('keeps the account without a session when the token is revoked', async () => {
    const {account, stubApi} = await launchSignedInPhone();
    stubApi.stubError(accountEndpoints.getAccount, 'unauthorized');

    await account.refreshAccount();

    expect([account.accountId, account.hasSession]).toEqual([stubApi.account.id, false]);
  });

  it('ignores a response that arrives after signing out', async () => {
    const {account, stubApi} = await launchSignedInPhone();

    await Promise.all([account.endSession(), account.updateAccount(stubApi)]);

    expect(account.accountId).toBeNull();
  });
});

describe('entitlement', () => {
  it('is not replaced by a refresh that was answered before a purchase', async () => {
    const {account, platform, stubApi} = await launchSignedInPhone();
    const {fetchResponse} = platform.httpClient;
    const planExpiresAt = stubApi.serverTimestamp + DAY_MS;
    platform.httpClient.fetchResponse = async (url, request) => {
      await account.updateAccount({
        account: {...stubApi.account, plan: 'pro', planExpiresAt},
        serverTimestamp: stubApi.serverTimestamp + 1,
      });
      return fetchResponse(url, request);
    };

    await account.refreshAccount();

    expect(account.entitlement.isTrial).toBe(false);
  });

  it('is a 30-day Pro trial for a new account', async () => {
    const {account} = await launchSignedInPhone();

    expect([account.entitlement.tier, account.trialDaysLeft]).toEqual(['pro', 30]);
  });

  it("follows the server's time when the phone's date is wrong", async () => {
    const {phone, stubApi} = await launchStubbedPhone();
    stubApi.serverTimestamp += 31 * DAY_MS;

    await phone.signIn();

    expect(phone.services.account.entitlement.tier).toBe('free');
  });

  it('expires offline by itself', async () => {
    const {account, platform} = await launchSignedInPhone();
    platform.network.setConnectionType('offline');

    platform.clock.jumpWallClock(30 * DAY_MS);
    await platform.clock.advance(MINUTE_MS);

    expect(account.entitlement.tier).toBe('free');
  });

  it("expires on time when the phone's date is set back", async () => {
    const {phone, stubApi} = await launchStubbedPhone();
    stubApi.serverTimestamp = stubApi.account.trialEndsAt - MINUTE_MS;
    await phone.signIn();
    phone.platform.network.setConnectionType('offline');

    phone.platform.clock.jumpWallClock(-10 * DAY_MS);
    await phone.platform.clock.advance(MINUTE_MS);

    expect(phone.services.account.entitlement.tier).toBe('free');
  });

  it('refreshes when it expires, in case the plan was renewed', async () => {
    const {account, platform, stubApi} = await launchSignedInPhone();
    stubApi.serverTimestamp += 30 * DAY_MS;
    Object.assign(stubApi.account, {plan: 'pro', planExpiresAt: stubApi.serverTimestamp + DAY_MS});

    platform.clock.jumpWallClock(30 * DAY_MS);
    await platform.clock.advance(MINUTE_MS);

    expect(account.entitlement).toMatchObject({tier: 'pro', isTrial: false});
  });

  it('refreshes on a return to the foreground', async () => {
    const {account, platform, stubApi} = await launchSignedInPhone();
    stubApi.serverTimestamp += 10 * DAY_MS;

    platform.appLifecycle.setForeground(false);
    platform.appLifecycle.setForeground(true);
    await platform.clock.settle();

    expect(account.trialDaysLeft).toBe(20);
  });

  it('refreshes on reconnection', async () => {
    const {account, platform, stubApi} = await launchSignedInPhone();
    stubApi.serverTimestamp += 10 * DAY_MS;

    platform.network.setConnectionType('offline');
    platform.network.setConnectionType('metered');
    await platform.clock.settle();

    expect(account.trialDaysLeft).toBe(20);
  });
});
