import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import {DAY_MS} from '@dashcam/core/durations';
import {getDistanceM} from '@dashcam/core/tracks/geodesy';

import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {cancelLink, createLink, fetchLinkStatus} from '../../../dev/server/testing/testLinks';
import {createCloudTrip, TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';
import {createTestChunks} from '../../../dev/testing/createTestChunks';
import {createTestTrack} from '../../../dev/testing/createTestTrack';
import {purgeExpiredRecords} from '../retention/purge';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await signIn(server);
});

async function getSharedTrips(link) {
  const {routeParts} = await fetchLinkStatus(server.url, link);
  const parts = await Promise.all(routeParts.map(async ({url}) => (await fetch(url)).json()));
  return parts.flat();
}

async function getRevisions(link) {
  return (await fetchLinkStatus(server.url, link)).routeParts.map(part => part.revision);
}

async function getVertices(link) {
  return (await getSharedTrips(link)).flatMap(trip => trip.routes.flat());
}

/** Ten minutes at 10 m/s: eastwards unless `getHeadingDeg` turns. */
function createDrive({getHeadingDeg = () => 90, ...tripOverrides} = {}) {
  const trip = createCloudTrip(tripOverrides);
  const points = createTestTrack({
    pointCount: 600,
    startedAt: trip.startedAt,
    getOverrides: index => ({headingDeg: getHeadingDeg(index)}),
  });
  const chunks = createTestChunks(points);
  const upload = (client, fromNumber = 0, toNumber = chunks.length) =>
    client.callEndpoint(tripEndpoints.uploadRoute, {
      body: {trip, chunks: chunks.slice(fromNumber, toNumber)},
    });
  return {trip, points, upload};
}

function getMinDistanceM(vertices, point) {
  return Math.min(...vertices.map(vertex => getDistanceM(vertex, point)));
}

describe('the shared route', () => {
  it('starts and ends with the period', async () => {
    const {points, upload} = createDrive();
    await upload(owner);
    const expected = [points[130].timestamp, points[250].timestamp];

    const vertices = await getVertices(
      await createLink(owner, {fromTimestamp: expected[0], toTimestamp: expected[1]}),
    );

    expect([vertices[0].timestamp, vertices.at(-1).timestamp]).toEqual(expected);
  });

  it.each([
    ['start', 0, index => (index < 150 ? 90 : 270)],
    ['end', 599, index => (index < 450 ? 90 : 270)],
  ])("hides a pass by the trip's %s, which is outside the period", async (_, index, getHeading) => {
    const {points, upload} = createDrive({getHeadingDeg: getHeading});
    await upload(owner);

    const vertices = await getVertices(
      await createLink(owner, {
        fromTimestamp: points[200].timestamp,
        toTimestamp: points[400].timestamp,
      }),
    );

    expect(getMinDistanceM(vertices, points[index])).toBeCloseTo(205, -1.3);
  });

  it('stays 200 m behind a running trip', async () => {
    const {points, upload} = createDrive();
    await upload(owner, 0, 3);

    const vertices = await getVertices(await createLink(owner));

    expect(getMinDistanceM(vertices, points[179])).toBeCloseTo(205, -1.3);
  });

  it.each([
    [true, 0],
    [false, 1],
  ])(
    'with hidesEnds %s shows %d trips whose first chunk has not arrived',
    async (hidesEnds, expectedCount) => {
      await createDrive().upload(owner, 1);

      expect(await getSharedTrips(await createLink(owner, {hidesEnds}))).toHaveLength(
        expectedCount,
      );
    },
  );

  it("leaves out another account's trips", async () => {
    await createDrive().upload(await signIn(server));

    expect(await getSharedTrips(await createLink(owner))).toEqual([]);
  });

  it('names neither the account nor the trip', async () => {
    const {trip, upload} = createDrive();
    await upload(owner);
    const link = await createLink(owner);

    const text = JSON.stringify([await getSharedTrips(link), await (await fetch(link.url)).text()]);

    const secrets = [owner.account.id, owner.account.email, trip.id, String(trip.startedAt)];
    expect(secrets.filter(secret => text.includes(secret))).toEqual([]);
  });
});

describe('a trip whose first two chunks are past retention and purged', () => {
  let points;
  let vertices;

  beforeEach(async () => {
    const drive = createDrive({getHeadingDeg: index => (index < 150 ? 90 : 270)});
    points = drive.points;
    await drive.upload(owner);
    server.clock.offsetMs = points[150].timestamp + 15 * DAY_MS - TEST_TIMESTAMP;
    await purgeExpiredRecords(server.context);
    vertices = await getVertices(await createLink(owner));
  });

  it('is shown from its first unexpired point', () => {
    expect(vertices[0].timestamp).toBe(points[120].timestamp);
  });

  it('is still hidden where it passes its start', () => {
    expect(getMinDistanceM(vertices, points[0])).toBeCloseTo(205, -1.3);
  });
});

describe('a trip whose last chunks arrived after the trial, and so are purged first', () => {
  /** The drive passes its end at point 300. */
  async function getVerticesAfterPurge(hidesEnds) {
    const sharedAt = owner.account.trialEndsAt - 1;
    const startedAt = sharedAt - 600_000;
    const {upload} = createDrive({startedAt, getHeadingDeg: index => (index < 450 ? 90 : 270)});
    server.clock.offsetMs = sharedAt - TEST_TIMESTAMP;
    const period = {fromTimestamp: startedAt, toTimestamp: sharedAt};
    const link = await createLink(owner, {...period, hidesEnds, expiry: 'week'});
    await upload(owner, 0, 8);
    server.clock.offsetMs += 1000;
    await upload(owner, 8);
    server.clock.offsetMs += 6 * DAY_MS;
    await purgeExpiredRecords(server.context);
    return getVertices(link);
  }

  it('is withheld, because its end can no longer be located', async () => {
    expect(await getVerticesAfterPurge(true)).toEqual([]);
  });

  it('is shown when hidesEnds is false', async () => {
    expect(await getVerticesAfterPurge(false)).not.toEqual([]);
  });
});

describe('the route parts of several days', () => {
  let earlierDrive;
  let runningDrive;
  let link;

  beforeEach(async () => {
    earlierDrive = createDrive({startedAt: TEST_TIMESTAMP - 2 * DAY_MS});
    runningDrive = createDrive();
    await runningDrive.upload(owner, 0, 3);
    await earlierDrive.upload(owner);
    link = await createLink(owner, {fromTimestamp: TEST_TIMESTAMP - 3 * DAY_MS, hidesEnds: false});
  });

  it('hold each trip once, in order of start', async () => {
    const actual = (await getSharedTrips(link)).map(trip => trip.routes[0][0].timestamp);

    expect(actual).toEqual([earlierDrive.trip.startedAt, runningDrive.trip.startedAt]);
  });

  it('keep their revisions while no route arrives', async () => {
    const expected = await getRevisions(link);

    server.clock.offsetMs = 60_000;

    expect(await getRevisions(link)).toEqual(expected);
  });

  it('change only the revision of the day whose route arrives', async () => {
    const [earlierRevision, runningRevision] = await getRevisions(link);

    await runningDrive.upload(owner, 3, 4);

    expect(await getRevisions(link)).toEqual([
      earlierRevision,
      expect.not.stringContaining(runningRevision),
    ]);
  });
});

describe('the signed URL of a route part', () => {
  it.each(
    [
      ['its lifetime', () => (server.clock.offsetMs += API_LIMITS.signedUrlLifetimeMs)],
      ["the link's expiry", () => (server.clock.offsetMs += 60_000), 'period_end'],
      ['a cancellation', link => cancelLink(owner, link)],
      ['account deletion', () => owner.callEndpoint(accountEndpoints.deleteAccount)],
    ].map(([name, endAccess, expiry = 'day']) => ({name, endAccess, expiry})),
  )('is refused after $name', async ({endAccess, expiry}) => {
    await createDrive().upload(owner);
    const link = await createLink(owner, {expiry, toTimestamp: TEST_TIMESTAMP + 60_000});
    const [{url}] = (await fetchLinkStatus(server.url, link)).routeParts;
    expect((await fetch(url)).status).toBe(200);

    await endAccess(link);

    expect((await fetch(url)).status).toBe(403);
  });
});
