import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';

import {relaunchFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {createFlakyFaultSelector} from '../../../dev/fakes/FakeHttpClient';
import type {ServerProcess} from '../../../dev/server/testing/startServerProcess';
import {launchConnectedPhone, startFixedTimeServer} from '../../../dev/testing/connectedPhone';
import {SyncTestPhone} from '../../../dev/testing/SyncTestPhone';
import {saveTrip} from '../recording/tripQueries';

let server: ServerProcess;

beforeAll(async () => {
  server = await startFixedTimeServer();
});

afterAll(() => server.close());

async function fetchCloudTrips(phone: SyncTestPhone) {
  return (await phone.services.api.callEndpoint(tripEndpoints.listTrips, {query: {}})).items;
}

it('uploads each sealed chunk once, while the trip runs', async () => {
  const phone = await launchConnectedPhone(server);
  const trip = await phone.startTrip();

  await phone.sealChunk(trip, 0);
  await phone.sealChunk(trip, 1);

  const [first, second] = phone.platform.httpClient.requests.slice(-2);
  expect(second!.bodyBytes).toBeLessThan(first!.bodyBytes * 1.2);
  expect(await fetchCloudTrips(phone)).toMatchObject([{id: trip.id, chunkCount: 2, endedAt: null}]);
});

it("uploads the trip's end", async () => {
  const phone = await launchConnectedPhone(server);

  const {endedAt} = await phone.recordTrip();

  expect(await fetchCloudTrips(phone)).toMatchObject([{endedAt}]);
});

it("uploads a trip's end that a full disk let be stored only after tripEnded", async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const phone = await launchConnectedPhone(server);
  const runningTrip = await phone.startTrip();
  await phone.sealChunk(runningTrip, 0);
  const trip = {...runningTrip, state: 'ended', endedAt: runningTrip.startedAt + 60_000} as const;
  await phone.recordingNotifier.notifyListeners('tripEnded', {trip, isRecovered: false});
  await phone.platform.clock.settle();

  await saveTrip(phone.database, trip);
  await phone.platform.clock.advance(10_000);

  expect(await fetchCloudTrips(phone)).toMatchObject([{endedAt: trip.endedAt}]);
});

it('uploads on return to the foreground a chunk whose upload was never enqueued', async () => {
  const phone = await launchConnectedPhone(server);
  await phone.storeChunk(await phone.startTrip(), 0);

  phone.platform.appLifecycle.setForeground(false);
  phone.platform.appLifecycle.setForeground(true);
  await phone.platform.clock.settle();

  expect(await fetchCloudTrips(phone)).toMatchObject([{chunkCount: 1}]);
});

it('uploads ten offline hours in five requests', async () => {
  const phone = await launchConnectedPhone(server);
  phone.platform.network.setConnectionType('offline');
  await phone.recordTrip(599);

  phone.platform.network.setConnectionType('metered');
  await phone.platform.clock.settle();

  expect(phone.countRequests(tripEndpoints.uploadRoute)).toBe(5);
  expect(await fetchCloudTrips(phone)).toMatchObject([{chunkCount: 599}]);
});

it('neither loses nor duplicates a chunk when requests and responses are lost', async () => {
  const phone = await launchConnectedPhone(server);
  const trip = await phone.startTrip();
  phone.platform.httpClient.selectFault = createFlakyFaultSelector();

  for (let sequenceNumber = 0; sequenceNumber < 10; sequenceNumber++) {
    await phone.sealChunk(trip, sequenceNumber);
    await phone.platform.clock.advance(60_000);
  }

  phone.platform.httpClient.selectFault = () => null;
  expect(await fetchCloudTrips(phone)).toMatchObject([{chunkCount: 10}]);
});

it('uploads a chunk at launch when a kill came before its job', async () => {
  const phone = await launchConnectedPhone(server);
  await phone.storeChunk(await phone.startTrip(), 0);

  const relaunched = await SyncTestPhone.launch(await relaunchFakePlatform(phone.platform));

  expect(await fetchCloudTrips(relaunched)).toMatchObject([{chunkCount: 1}]);
});

it('uploads nothing at launch when every backup is complete', async () => {
  const phone = await launchConnectedPhone(server);
  await phone.recordTrip();

  const relaunched = await SyncTestPhone.launch(await relaunchFakePlatform(phone.platform));

  expect(relaunched.countRequests(tripEndpoints.uploadRoute)).toBe(0);
});

it('does not send a trip that is past retention', async () => {
  const phone = await launchConnectedPhone(server);

  await phone.recordTrip(1, 16 * 24 * 60);

  expect(phone.countRequests(tripEndpoints.uploadRoute)).toBe(0);
});

it('deletes the cloud copy of a deleted trip', async () => {
  const phone = await launchConnectedPhone(server);
  const trip = await phone.recordTrip();

  await phone.services.routeBackup.enqueueTripDeletion(phone.database, trip);
  await phone.platform.clock.settle();

  expect(await fetchCloudTrips(phone)).toEqual([]);
});

it('drops the job of a trip that another phone has deleted', async () => {
  const phone = await launchConnectedPhone(server);
  const trip = await phone.startTrip();
  await phone.services.api.callEndpoint(tripEndpoints.deleteTrip, {params: {tripId: trip.id}});

  await phone.sealChunk(trip, 0);

  expect((await phone.services.uploadQueue.readJobStatuses('route')).size).toBe(0);
});
