import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';

import {launchStubbedPhone} from '../../../dev/testing/SyncTestPhone';
import {NetworkError} from './requestErrors';

async function launchSignedInPhone() {
  const {phone, stubApi} = await launchStubbedPhone();
  await phone.signIn();
  const getAccount = (signal?: AbortSignal) =>
    phone.services.api.callEndpoint(accountEndpoints.getAccount, {signal});
  return {phone, stubApi, getAccount};
}

it('rejects with the code, status and Retry-After of a refusal', async () => {
  const {stubApi, getAccount} = await launchSignedInPhone();
  stubApi.stubError(accountEndpoints.getAccount, 'rate_limited', {'retry-after': '7'});

  const expected = {code: 'rate_limited', status: 429, retryAfterMs: 7000};
  await expect(getAccount()).rejects.toMatchObject(expected);
});

it('rejects with a NetworkError after 15 s without an answer', async () => {
  const {phone, getAccount} = await launchSignedInPhone();
  phone.platform.httpClient.selectFault = () => 'stalled';

  const error = getAccount().catch((reason: unknown) => reason);
  await phone.platform.clock.advance(15_000);

  expect(await error).toBeInstanceOf(NetworkError);
});

it('sends nothing when signal is already aborted', async () => {
  const {phone, getAccount} = await launchSignedInPhone();

  await expect(getAccount(AbortSignal.abort())).rejects.toBeInstanceOf(NetworkError);

  expect(phone.countRequests(accountEndpoints.getAccount)).toBe(0);
});

it.each([200, 401, 403, 404])(
  "treats a captive portal's %i page as a NetworkError",
  async status => {
    const {stubApi, getAccount} = await launchSignedInPhone();
    stubApi.stubResponse(accountEndpoints.getAccount, () => new Response('<html>', {status}));

    await expect(getAccount()).rejects.toBeInstanceOf(NetworkError);
  },
);

it('does not take a 200 page for the 204 of an endpoint without a response', async () => {
  const {phone, stubApi} = await launchSignedInPhone();
  stubApi.stubResponse(accountEndpoints.deleteAccount, () => new Response('<html>'));

  const call = phone.services.api.callEndpoint(accountEndpoints.deleteAccount, {});

  await expect(call).rejects.toBeInstanceOf(NetworkError);
});
