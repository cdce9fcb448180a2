import {trimTrip} from '@dashcam/core/links/trimTrip';

import {SqlJsConnection} from '../../../dev/fakes/SqlJsConnection';
import {createTestChunks} from '../../../dev/testing/createTestChunks';
import {createTestTrack} from '../../../dev/testing/createTestTrack';
import {saveTestTrip} from '../../../dev/testing/saveTestTrip';
import {openDatabase} from '../../database/openDatabase';
import {loadLinkPreview} from './previewQueries';

/** Turns back after 150 s, so it passes its start in the middle of `SCOPE`. */
const POINTS = createTestTrack({
  pointCount: 600,
  getOverrides: index => ({headingDeg: index < 150 ? 90 : 270}),
});
const SCOPE = {
  fromTimestamp: POINTS[200].timestamp,
  toTimestamp: POINTS[400].timestamp,
  hidesEnds: true,
};

async function loadPreview(tripAccountId, minTimestamp = 0) {
  const database = await openDatabase(await SqlJsConnection.open());
  await saveTestTrip(database, POINTS, {accountId: tripAccountId});
  return loadLinkPreview(database, {accountId: 'owner', scope: SCOPE, minTimestamp});
}

it('trims as the server does', async () => {
  const expected = trimTrip({vehicleType: 'car', chunks: createTestChunks(POINTS)}, SCOPE).routes;

  const {routes} = await loadPreview('owner');

  expect(routes).toHaveLength(2);
  expect(routes).toEqual(expected);
});

it('leaves out and counts a guest trip', async () => {
  expect(await loadPreview(null)).toMatchObject({routes: [], guestTripCount: 1});
});

it("ignores another account's trip", async () => {
  expect(await loadPreview('other')).toMatchObject({routes: [], guestTripCount: 0});
});

it('withholds a trip whose start is past retention', async () => {
  expect((await loadPreview('owner', POINTS[100].timestamp)).routes).toEqual([]);
});
