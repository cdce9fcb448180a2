import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import {DAY_MS} from '@dashcam/core/durations';

import {relaunchFakePlatform} from '../../../dev/fakes/createFakePlatform';
import type {ServerProcess} from '../../../dev/server/testing/startServerProcess';
import {launchConnectedPhone, startFixedTimeServer} from '../../../dev/testing/connectedPhone';
import {SyncTestPhone} from '../../../dev/testing/SyncTestPhone';
import {listTrackChunks} from '../recording/trackQueries';

const ROUTE_DOWNLOAD = {method: 'GET', path: '/v1/routes/'};

let server: ServerProcess;

beforeAll(async () => {
  server = await startFixedTimeServer();
});

afterEach(() => server.setClockOffset(0));

afterAll(() => server.close());

async function launchTwoPhones() {
  const oldPhone = await launchConnectedPhone(server);
  const trip = await oldPhone.recordTrip(3);
  const newPhone = await launchConnectedPhone(server, oldPhone.services.account.email!);
  return {oldPhone, newPhone, trip, cloudRestore: newPhone.services.cloudRestore};
}

it('restores the route byte for byte at sign-in', async () => {
  const {oldPhone, newPhone, trip} = await launchTwoPhones();

  const actual = await listTrackChunks(newPhone.database, trip.id);

  expect(actual).toEqual(await listTrackChunks(oldPhone.database, trip.id));
});

it("computes a restored trip's totals from its route", async () => {
  const {newPhone} = await launchTwoPhones();

  const [trip] = await newPhone.listVisibleTrips();

  expect(trip!.distanceM).toBeGreaterThan(1000);
});

it('does not download an unchanged trip again', async () => {
  const {newPhone, cloudRestore} = await launchTwoPhones();

  await cloudRestore.restoreAll();

  expect(newPhone.countRequests(ROUTE_DOWNLOAD)).toBe(1);
});

it('does not download a trip that this phone recorded', async () => {
  const {oldPhone} = await launchTwoPhones();

  await oldPhone.services.cloudRestore.restoreAll();

  expect(oldPhone.countRequests(ROUTE_DOWNLOAD)).toBe(0);
});

it('does not upload a restored trip', async () => {
  const {newPhone} = await launchTwoPhones();

  const relaunched = await SyncTestPhone.launch(await relaunchFakePlatform(newPhone.platform));

  expect(relaunched.countRequests(tripEndpoints.uploadRoute)).toBe(0);
});

it('extends a trip that the other phone is still recording', async () => {
  const {oldPhone, newPhone, cloudRestore} = await launchTwoPhones();
  const trip = await oldPhone.startTrip(10);
  await oldPhone.sealChunk(trip, 0);
  await cloudRestore.restoreAll();
  await oldPhone.sealChunk(trip, 1);

  await cloudRestore.restoreAll();

  const expected = {id: trip.id, state: 'ended', endedAt: trip.startedAt + 119_000};
  expect((await newPhone.listVisibleTrips())[1]).toMatchObject(expected);
});

it('does not bring back a trip whose deletion is still queued', async () => {
  const {newPhone, trip, cloudRestore} = await launchTwoPhones();
  const {database, platform, services} = newPhone;
  platform.httpClient.selectFault = ({method}) => (method === 'DELETE' ? 'lost_request' : null);
  await services.routeBackup.enqueueTripDeletion(database, trip);
  await database.executeQuery('DELETE FROM trips');

  await cloudRestore.restoreAll();

  expect(await newPhone.listVisibleTrips()).toEqual([]);
});

describe('a trip that another phone has deleted', () => {
  function deleteCloudTrip(phone: SyncTestPhone, tripId: string) {
    return phone.services.api.callEndpoint(tripEndpoints.deleteTrip, {params: {tripId}});
  }

  it('goes from the phone that restored it', async () => {
    const {oldPhone, newPhone, trip, cloudRestore} = await launchTwoPhones();
    await deleteCloudTrip(oldPhone, trip.id);

    await cloudRestore.restoreAll();

    expect(await newPhone.listVisibleTrips()).toEqual([]);
  });

  it('stays on the phone that recorded it', async () => {
    const {oldPhone, newPhone, trip} = await launchTwoPhones();
    await newPhone.recordTrip(1, 10);
    await oldPhone.services.cloudRestore.restoreAll();
    await deleteCloudTrip(newPhone, trip.id);

    await oldPhone.services.cloudRestore.restoreAll();

    expect(await oldPhone.listVisibleTrips()).toContainEqual(trip);
  });

  it('is reported to listeners', async () => {
    const {oldPhone, newPhone, trip, cloudRestore} = await launchTwoPhones();
    const listener = jest.fn(async () => undefined);
    newPhone.services.syncNotifier.subscribe('restoredTripsDeleted', listener);
    await deleteCloudTrip(oldPhone, trip.id);

    await cloudRestore.restoreAll();

    expect(listener.mock.calls).toEqual([[{tripIds: [trip.id]}]]);
  });
});

it('keeps a restored trip that has expired in the cloud', async () => {
  const {newPhone, cloudRestore} = await launchTwoPhones();
  await server.setClockOffset(16 * DAY_MS);

  await cloudRestore.restoreAll();

  expect(await newPhone.listVisibleTrips()).toHaveLength(1);
});

it('notifies listeners of the restored trips only', async () => {
  const {oldPhone, newPhone, cloudRestore} = await launchTwoPhones();
  const listener = jest.fn(async () => undefined);
  newPhone.services.syncNotifier.subscribe('tripsRestored', listener);
  const trip = await oldPhone.recordTrip(1, 10);

  await cloudRestore.restoreAll();

  expect(listener.mock.calls).toEqual([[{tripIds: [trip.id]}]]);
});

it('runs the remaining restorers after one fails, and reports the failure', async () => {
  const {cloudRestore} = await launchTwoPhones();
  const lastRestorer = jest.fn(async () => undefined);
  cloudRestore.registerRestorer(() => Promise.reject(new Error('Failed')));
  cloudRestore.registerRestorer(lastRestorer);

  await cloudRestore.restoreAll();

  expect([lastRestorer.mock.calls.length, cloudRestore.state]).toEqual([1, 'failed']);
});

it('runs an urgent restorer before the trips are stored', async () => {
  const {oldPhone, newPhone, cloudRestore} = await launchTwoPhones();
  await oldPhone.recordTrip(1, 10);
  let tripCount;
  const countTrips = async () => void (tripCount = (await newPhone.listVisibleTrips()).length);
  cloudRestore.registerRestorer(countTrips, {isUrgent: true});

  await cloudRestore.restoreAll();

  expect(tripCount).toBe(1);
});

it('does not list the trips again on a reconnection within 15 minutes', async () => {
  const {newPhone} = await launchTwoPhones();

  newPhone.platform.network.setConnectionType('offline');
  newPhone.platform.network.setConnectionType('metered');
  await newPhone.platform.clock.settle();

  expect(newPhone.countRequests(tripEndpoints.listTrips)).toBe(1);
});
