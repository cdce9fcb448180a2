import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';

import {TEST_EMAIL} from '../../../dev/testing/StubApi';
import {launchStubbedPhone} from '../../../dev/testing/SyncTestPhone';
import {TripActiveError} from './AccountManager';

const OTHER_ACCOUNT = {id: '00000000-0000-4000-8000-00000000000b', email: 'bruno@example.com'};

/** A signed-in phone with one trip whose route is still queued. */
async function launchPhoneWithQueuedTrip() {
  const {phone, stubApi} = await launchStubbedPhone();
  await phone.signIn();
  phone.platform.httpClient.selectFault = () => 'lost_request';
  const trip = await phone.recordTrip();
  phone.platform.httpClient.selectFault = () => null;
  return {phone, stubApi, trip, ...phone.services};
}

describe('guest trips', () => {
  it('are not uploaded by signing in', async () => {
    const {phone} = await launchStubbedPhone();
    await phone.recordTrip();

    await phone.signIn();

    expect(phone.countRequests(tripEndpoints.uploadRoute)).toBe(0);
  });

  it('are uploaded once adopted', async () => {
    const {phone} = await launchStubbedPhone();
    await phone.recordTrip();
    await phone.signIn();

    await phone.services.accountManager.adoptGuestTrips();
    await phone.platform.clock.settle();

    expect(phone.countRequests(tripEndpoints.uploadRoute)).toBe(1);
  });

  it('stay guest trips when a listener of the adoption fails', async () => {
    const {phone} = await launchStubbedPhone();
    const {accountManager, syncNotifier} = phone.services;
    await phone.recordTrip();
    await phone.signIn();
    syncNotifier.subscribe('guestTripsAdopted', () => Promise.reject(new Error('Disk full')));

    await expect(accountManager.adoptGuestTrips()).rejects.toThrow('Disk full');

    expect(await accountManager.countGuestTrips()).toBe(1);
  });
});

describe('two accounts on one phone', () => {
  async function launchPhoneOfSecondAccount() {
    const {phone, stubApi, accountManager} = await launchPhoneWithQueuedTrip();
    await accountManager.signOut();
    Object.assign(stubApi.account, OTHER_ACCOUNT);
    await phone.signIn(OTHER_ACCOUNT.email);
    return phone;
  }

  it("hides the first account's trips from the second", async () => {
    const phone = await launchPhoneOfSecondAccount();

    expect(await phone.listVisibleTrips()).toEqual([]);
  });

  it("does not upload the first account's trips for the second", async () => {
    const phone = await launchPhoneOfSecondAccount();

    await phone.services.accountManager.adoptGuestTrips();
    await phone.platform.clock.advance(60_000);

    expect(phone.countRequests(tripEndpoints.uploadRoute)).toBe(0);
  });
});

describe('signOut', () => {
  it("hides the account's trips from the guest", async () => {
    const {phone, accountManager} = await launchPhoneWithQueuedTrip();

    await accountManager.signOut();

    expect(await phone.listVisibleTrips()).toEqual([]);
  });

  it('works offline', async () => {
    const {phone, account, accountManager} = await launchPhoneWithQueuedTrip();
    phone.platform.network.setConnectionType('offline');

    await accountManager.signOut();

    expect(account.accountId).toBeNull();
  });

  it('deletes the stored session while offline', async () => {
    const {phone, accountManager} = await launchPhoneWithQueuedTrip();
    phone.platform.network.setConnectionType('offline');

    await accountManager.signOut();

    expect(await phone.platform.secureStore.getItem('session')).toBeNull();
  });

  it('is refused during a trip', async () => {
    const {phone, accountManager} = await launchPhoneWithQueuedTrip();
    phone.recorder.isTripActive = true;

    await expect(accountManager.signOut()).rejects.toBeInstanceOf(TripActiveError);
  });
});

describe('a revoked session', () => {
  it('keeps queued uploads until the account signs in again', async () => {
    const {phone, stubApi, uploadQueue} = await launchPhoneWithQueuedTrip();
    stubApi.stubError(tripEndpoints.uploadRoute, 'unauthorized');
    await phone.platform.clock.advance(3_600_000);
    stubApi.stubOutput(tripEndpoints.uploadRoute, () => undefined);
    expect((await uploadQueue.readJobStatuses('route')).size).toBe(1);

    await phone.signIn();

    expect((await uploadQueue.readJobStatuses('route')).size).toBe(0);
  });

  it('refuses another email during a trip', async () => {
    const {phone, accountManager} = await launchPhoneWithQueuedTrip();
    phone.recorder.isTripActive = true;

    const request = accountManager.requestSignInCode(OTHER_ACCOUNT.email, 'en');

    await expect(request).rejects.toBeInstanceOf(TripActiveError);
  });
});

describe('deleteAccount', () => {
  it('turns the trips into guest trips', async () => {
    const {phone, trip, accountManager} = await launchPhoneWithQueuedTrip();

    await accountManager.deleteAccount();

    expect(await phone.listVisibleTrips()).toEqual([{...trip, accountId: null}]);
  });

  it('uploads nothing for a later account with the same email', async () => {
    const {phone, stubApi, accountManager} = await launchPhoneWithQueuedTrip();
    await accountManager.deleteAccount();
    stubApi.account.id = OTHER_ACCOUNT.id;

    await phone.signIn();
    await phone.platform.clock.advance(60_000);

    expect(phone.countRequests(tripEndpoints.uploadRoute)).toBe(0);
  });

  it('changes nothing when the server does not confirm', async () => {
    const {stubApi, account, accountManager} = await launchPhoneWithQueuedTrip();
    stubApi.stubError(accountEndpoints.deleteAccount, 'service_unavailable');

    await expect(accountManager.deleteAccount()).rejects.toMatchObject({status: 503});

    expect([account.email, await accountManager.countGuestTrips()]).toEqual([TEST_EMAIL, 0]);
  });

  it('on another device releases the trips when the same email signs in as a new account', async () => {
    const {phone, stubApi, accountManager} = await launchPhoneWithQueuedTrip();
    stubApi.account.id = OTHER_ACCOUNT.id;

    await phone.signIn();

    expect(await accountManager.countGuestTrips()).toBe(1);
  });
});
