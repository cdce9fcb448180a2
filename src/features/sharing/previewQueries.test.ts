import {SqlJsConnection} from '../../../dev/fakes/SqlJsConnection';
import {createTestTrack} from '../../../dev/testing/createTestTrack';
import {saveTestTrip} from '../../../dev/testing/saveTestTrip';
import {openDatabase} from '../../database/openDatabase';
import {loadLinkPreview} from './previewQueries';

/** Turns back after 150 s, so it passes its start at 300 s. */
const POINTS = createTestTrack({
  pointCount: 1200,
  getOverrides: index => ({headingDeg: index < 150 ? 90 : 270}),
});

function createRequest(fromIndex, toIndex) {
  const period = {
    fromTimestamp: POINTS[fromIndex].timestamp,
    toTimestamp: POINTS[toIndex].timestamp,
  };
  return {accountId: 'owner', scope: {...period, hidesEnds: true}};
}

async function openDatabaseWithTrip(accountId) {
  const database = await openDatabase(await SqlJsConnection.open());
  await saveTestTrip(database, POINTS, {accountId});
  return database;
}

it("hides a pass by the trip's start, which is outside the period", async () => {
  const database = await openDatabaseWithTrip('owner');

  const actual = await loadLinkPreview(database, createRequest(200, 400));

  expect(actual).toMatchObject({routes: {length: 2}, distanceM: expect.closeTo(1600, -2)});
});

it('leaves out and counts a guest trip', async () => {
  const actual = await loadLinkPreview(await openDatabaseWithTrip(null), createRequest(200, 400));

  expect(actual).toMatchObject({routes: [], guestTripCount: 1});
});

it("ignores another account's trip", async () => {
  const actual = await loadLinkPreview(
    await openDatabaseWithTrip('other'),
    createRequest(200, 400),
  );

  expect(actual).toMatchObject({routes: [], guestTripCount: 0});
});

it('stops after the current page of chunks when signal is aborted', async () => {
  const database = await openDatabaseWithTrip('owner');
  const request = {...createRequest(360, 1100), signal: AbortSignal.abort()};

  const {distanceM} = await loadLinkPreview(database, request);

  expect(distanceM).toBeCloseTo(3000, -2);
});
