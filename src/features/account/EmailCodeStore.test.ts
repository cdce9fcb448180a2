import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';

import {TEST_EMAIL} from '../../../dev/testing/StubApi';
import {launchStubbedPhone} from '../../../dev/testing/SyncTestPhone';
import {EmailCodeStore} from './EmailCodeStore';

async function createEmailCodeStore(email = TEST_EMAIL) {
  const {phone, stubApi} = await launchStubbedPhone();
  const {clock} = phone.platform;
  const {accountManager, network} = phone.services;
  const store = new EmailCodeStore(
    {
      requestCode: address => accountManager.requestSignInCode(address, 'en'),
      submitCode: (address, code) => accountManager.signIn(address, code),
      network,
      clock,
    },
    email,
  );
  return {phone, stubApi, clock, store};
}

describe('sendCode', () => {
  it('normalizes the case and spaces of the email', async () => {
    const {store} = await createEmailCodeStore(' Ana@Example.COM ');

    await store.sendCode();

    expect(store).toMatchObject({step: 'code', email: TEST_EMAIL});
  });

  it('refuses a malformed email without a request', async () => {
    const {phone, store} = await createEmailCodeStore('ana@example');

    await store.sendCode();

    expect([store.failure, phone.platform.httpClient.requests]).toEqual(['invalid_email', []]);
  });

  it('reports that the phone is offline', async () => {
    const {phone, store} = await createEmailCodeStore();
    phone.platform.network.setConnectionType('offline');

    await store.sendCode();

    expect(store).toMatchObject({step: 'email', failure: 'offline'});
  });

  it('gives up on a slow server and allows a retry', async () => {
    const {phone, clock, store} = await createEmailCodeStore();
    phone.platform.httpClient.selectFault = () => 'stalled';

    await Promise.all([store.sendCode(), clock.advance(20_000)]);

    expect(store).toMatchObject({failure: 'unreachable', pendingRequest: null, email: TEST_EMAIL});
  });

  it('counts down to the next code', async () => {
    const {clock, store} = await createEmailCodeStore();
    await store.sendCode();

    await clock.advance(12_000);

    expect(store.resendDelayS).toBe(18);
  });
});

describe('setCode', () => {
  it.each(['123456', '123 456', ' 123-456\n', 'Your code is 123456.'])(
    'signs in with %j',
    async text => {
      const {store} = await createEmailCodeStore();

      await store.setCode(text);

      expect(store).toMatchObject({code: '123456', step: 'verified'});
    },
  );

  it('leaves the user a guest when the code is wrong', async () => {
    const {phone, stubApi, store} = await createEmailCodeStore();
    stubApi.stubError(accountEndpoints.verifySignInCode, 'invalid_code');

    await store.setCode('000000');

    expect([store.failure, phone.services.account.accountId]).toEqual(['invalid_code', null]);
  });

  it('clears a wrong code', async () => {
    const {stubApi, store} = await createEmailCodeStore();
    stubApi.stubError(accountEndpoints.verifySignInCode, 'invalid_code');

    await store.setCode('000000');

    expect(store.code).toBe('');
  });

  it('spends no attempt on a seventh digit', async () => {
    const {phone, stubApi, store} = await createEmailCodeStore();
    stubApi.stubError(accountEndpoints.verifySignInCode, 'service_unavailable');
    await store.setCode('000000');

    await store.setCode('0000001');

    expect(phone.countRequests(accountEndpoints.verifySignInCode)).toBe(1);
  });
});
