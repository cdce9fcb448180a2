import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {privacyEndpoints} from '@dashcam/core/api/privacyEndpoints';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';

import {createTestEmail} from '../../../dev/server/testing/signIn';
import {launchConnectedPhone, startFixedTimeServer} from '../../../dev/testing/connectedPhone';
import {PrivacyStore} from './PrivacyStore';

let server;

beforeAll(async () => {
  server = await startFixedTimeServer();
});

afterAll(() => server.close());

async function launchPhone(email?: string) {
  const phone = await launchConnectedPhone(server, email);
  const store = new PrivacyStore({...phone.services, localization: {language: 'en'}});
  return {phone, store, services: phone.services};
}

async function listRouteJobs({uploadQueue}) {
  return [...(await uploadQueue.readJobStatuses('route')).values()];
}

describe('while the consent is withdrawn', () => {
  it('sends no route', async () => {
    const {phone, store} = await launchPhone();
    await store.setBackupConsent(false);

    await phone.recordTrip();

    expect(phone.countRequests(tripEndpoints.uploadRoute)).toBe(0);
  });

  it('keeps the route for a later grant', async () => {
    const {phone, store, services} = await launchPhone();
    await store.setBackupConsent(false);
    const trip = await phone.recordTrip();

    await store.setBackupConsent(true);
    await phone.platform.clock.settle();

    const {items} = await services.api.callEndpoint(tripEndpoints.listTrips, {query: {}});
    expect(items).toMatchObject([{id: trip.id}]);
  });

  it('stops another phone at its first refused upload, whose job stays pending', async () => {
    const {store, services} = await launchPhone();
    const other = await launchPhone(services.account.email);
    await store.setBackupConsent(false);

    await other.phone.recordTrip();

    expect(other.services.account.canUpload).toBe(false);
    expect(await listRouteJobs(other.services)).toMatchObject([{state: 'pending'}]);
  });

  it('does not reject a refused job when the account cannot be refreshed', async () => {
    const {store, services} = await launchPhone();
    const other = await launchPhone(services.account.email);
    await store.setBackupConsent(false);
    other.phone.platform.httpClient.selectFault = ({url}) =>
      url.endsWith(accountEndpoints.getAccount.path) ? 'lost_request' : null;

    await other.phone.recordTrip();

    const expected = {state: 'pending', errorCode: 'consent_required'};
    expect(await listRouteJobs(other.services)).toMatchObject([expected]);
  });
});

it('keeps the consent when the withdrawal does not reach the server', async () => {
  const {phone, store, services} = await launchPhone();
  phone.platform.network.setConnectionType('offline');

  await expect(store.setBackupConsent(false)).rejects.toThrow();

  expect(services.account.canUpload).toBe(true);
});

it("keeps an account's trips from a new account that takes its earlier email", async () => {
  const {phone, store, services} = await launchPhone();
  const [earlierEmail, email] = [services.account.email, createTestEmail()];
  await phone.recordTrip();
  await store.requestEmailChangeCode(email);
  await store.changeEmail(email, await server.getSignInCode(email));
  await services.accountManager.signOut();

  await services.accountManager.requestSignInCode(earlierEmail, 'en');
  await phone.signIn(earlierEmail, await server.getSignInCode(earlierEmail));

  expect(await phone.listVisibleTrips()).toEqual([]);
});

it('drops the summary when it cannot be refreshed', async () => {
  const {phone, store} = await launchPhone();
  await store.refreshSummary();
  phone.platform.httpClient.selectFault = ({url}) =>
    url.endsWith(privacyEndpoints.getPrivacySummary.path) ? 'lost_request' : null;

  await store.refreshSummary();

  expect(store).toMatchObject({summary: null, summaryFailure: 'unreachable'});
});
