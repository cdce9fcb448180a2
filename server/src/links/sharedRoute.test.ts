import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';
import {linkEndpoints} from '@dashcam/core/api/linkEndpoints';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import {DAY_MS} from '@dashcam/core/durations';
import {getDistanceM} from '@dashcam/core/tracks/geodesy';

import {signIn} from '../../../dev/server/testing/signIn';
import {startTestServer, type TestServer} from '../../../dev/server/testing/startTestServer';
import {TestClient} from '../../../dev/server/testing/TestClient';
import {createLinkRequest} from '../../../dev/server/testing/testLinks';
import {createCloudTrip, TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';
import {createTestChunks} from '../../../dev/testing/createTestChunks';
import {createTestTrack} from '../../../dev/testing/createTestTrack';

let server: TestServer;
let owner;

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  server.clock.offsetMs = 0;
  owner = await signIn(server);
});

afterAll(() => server.close());

function createLink(overrides = {}) {
  return owner.callEndpoint(linkEndpoints.createLink, {body: createLinkRequest(overrides)});
}

function cancelLink(link) {
  return owner.callEndpoint(linkEndpoints.cancelLink, {params: {linkId: link.id}});
}

function getStatus(link) {
  const holder = new TestClient(server.url);
  return holder.callEndpoint(linkEndpoints.getLinkStatus, {params: {linkId: link.id}});
}

async function getSharedTrips(link) {
  const {routeParts} = await getStatus(link);
  const parts = await Promise.all(routeParts.map(async ({url}) => (await fetch(url)).json()));
  return parts.flat();
}

async function getRevisions(link) {
  return (await getStatus(link)).routeParts.map(part => part.revision);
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
      await createLink({fromTimestamp: expected[0], toTimestamp: expected[1]}),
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
      await createLink({fromTimestamp: points[200].timestamp, toTimestamp: points[400].timestamp}),
    );

    expect(getMinDistanceM(vertices, points[index])).toBeCloseTo(205, -1.3);
  });

  it('stays 200 m behind a running trip', async () => {
    const {points, upload} = createDrive();
    await upload(owner, 0, 3);

    const vertices = await getVertices(await createLink());

    expect(getMinDistanceM(vertices, points[179])).toBeCloseTo(205, -1.3);
  });

  it('withholds a trip whose first chunk has expired', async () => {
    const {trip, upload} = createDrive();
    await upload(owner);
    server.clock.offsetMs = trip.startedAt + 15 * DAY_MS + 90_000 - TEST_TIMESTAMP;

    expect(await getSharedTrips(await createLink())).toEqual([]);
    expect(await getSharedTrips(await createLink({hidesEnds: false}))).toHaveLength(1);
  });

  it("leaves out another account's trips", async () => {
    await createDrive().upload(await signIn(server));

    expect(await getSharedTrips(await createLink())).toEqual([]);
  });

  it('names neither the account nor the trip', async () => {
    const {trip, upload} = createDrive();
    await upload(owner);
    const link = await createLink();

    const text = JSON.stringify([await getSharedTrips(link), await (await fetch(link.url)).text()]);

    const secrets = [owner.account.id, owner.account.email, trip.id, String(trip.startedAt)];
    expect(secrets.filter(secret => text.includes(secret))).toEqual([]);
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
    link = await createLink({fromTimestamp: TEST_TIMESTAMP - 3 * DAY_MS, hidesEnds: false});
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
      ['a cancellation', cancelLink],
      ['account deletion', () => owner.callEndpoint(accountEndpoints.deleteAccount)],
    ].map(([name, endAccess, expiry = 'day']) => ({name, endAccess, expiry})),
  )('is refused after $name', async ({endAccess, expiry}) => {
    await createDrive().upload(owner);
    const link = await createLink({expiry, toTimestamp: TEST_TIMESTAMP + 60_000});
    const [{url}] = (await getStatus(link)).routeParts;
    expect((await fetch(url)).status).toBe(200);

    await endAccess(link);

    expect((await fetch(url)).status).toBe(403);
  });
});
