import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';
import {linkEndpoints} from '@dashcam/core/api/linkEndpoints';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import {MAX_ACTIVE_LINK_COUNT} from '@dashcam/core/links/linkRules';
import {DAY_MS} from '@dashcam/core/plans/entitlement';
import {getDistanceM} from '@dashcam/core/tracks/geodesy';

import {signIn} from '../../../dev/server/testing/signIn';
import {startTestServer, type TestServer} from '../../../dev/server/testing/startTestServer';
import {TestClient} from '../../../dev/server/testing/TestClient';
import {createLinkRequest} from '../../../dev/server/testing/testLinks';
import {createCloudTrip, TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';
import {createTestChunks} from '../../../dev/testing/createTestChunks';
import {createTestTrack} from '../../../dev/testing/createTestTrack';
import {purgeExpiredRecords} from '../retention/purge';

const HOUR_MS = 3_600_000;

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
  return (await fetch((await getStatus(link)).routeUrl)).json();
}

async function getVertices(link) {
  return (await getSharedTrips(link)).flatMap(trip => trip.routes.flat());
}

/** Ten minutes at 10 m/s: eastwards unless `getHeadingDeg` turns. */
function createDrive(getHeadingDeg = () => 90) {
  const trip = createCloudTrip();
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

describe('createLink', () => {
  it('returns a URL that ends in 22 random characters', async () => {
    const urls = [(await createLink()).url, (await createLink()).url];

    expect(urls[0]).toMatch(/\/s\/[A-Za-z0-9]{22}$/);
    expect(urls[1]).not.toBe(urls[0]);
  });

  it.each([
    ['hour', HOUR_MS],
    ['day', DAY_MS],
    ['week', 7 * DAY_MS],
    ['period_end', 3 * HOUR_MS],
  ])('gives expiry %s a lifetime of %d ms', async (expiry, lifetimeMs) => {
    const link = await createLink({expiry, toTimestamp: TEST_TIMESTAMP + 3 * HOUR_MS});

    expect(link.expiresAt).toBe(TEST_TIMESTAMP + lifetimeMs);
  });

  it.each([
    ['an empty period', {fromTimestamp: TEST_TIMESTAMP}],
    ['a period above 31 days', {fromTimestamp: TEST_TIMESTAMP - 32 * DAY_MS}],
    ['period_end for a finished period', {expiry: 'period_end'}],
    [
      'period_end after 7 days',
      {expiry: 'period_end', toTimestamp: TEST_TIMESTAMP + 7 * DAY_MS + 1},
    ],
    ['an unknown timeZone', {timeZone: 'Mars/Olympus'}],
  ])('refuses %s', async (_name, overrides) => {
    await expect(createLink(overrides)).rejects.toMatchObject({code: 'invalid_request'});
  });

  it('refuses a free account', async () => {
    server.clock.offsetMs = 30 * DAY_MS;

    await expect(createLink()).rejects.toMatchObject({code: 'plan_required'});
  });

  it('stops at MAX_ACTIVE_LINK_COUNT, also for concurrent requests', async () => {
    await Promise.allSettled(Array.from({length: MAX_ACTIVE_LINK_COUNT + 3}, () => createLink()));

    expect(await owner.callEndpoint(linkEndpoints.listLinks)).toHaveLength(MAX_ACTIVE_LINK_COUNT);
  });
});

describe('active links', () => {
  it('leave out expired and cancelled ones', async () => {
    const expected = await createLink();
    await createLink({expiry: 'hour'});
    await cancelLink(await createLink());
    server.clock.offsetMs = HOUR_MS;

    expect(await owner.callEndpoint(linkEndpoints.listLinks)).toEqual([expected]);
  });

  it('can be cancelled after the plan has lapsed', async () => {
    server.clock.offsetMs = 29 * DAY_MS;
    const link = await createLink({expiry: 'week'});
    server.clock.offsetMs = 31 * DAY_MS;
    await getStatus(link);

    await cancelLink(link);

    await expect(getStatus(link)).rejects.toMatchObject({code: 'not_found'});
  });

  it('are the only ones that the purge keeps', async () => {
    const {id} = await createLink();
    await createLink({expiry: 'hour'});
    server.clock.offsetMs = HOUR_MS;

    await purgeExpiredRecords(server.context);

    const links = server.context.database.selectFrom('shareLinks').select('id');
    expect(await links.where('userId', '=', owner.account.id).execute()).toEqual([{id}]);
  });
});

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
    const {points, upload} = createDrive(getHeading);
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

  it('gets a new routeRevision only when route arrives', async () => {
    const {upload} = createDrive();
    await upload(owner, 0, 3);
    const link = await createLink();
    const {routeRevision} = await getStatus(link);
    server.clock.offsetMs = 60_000;
    expect((await getStatus(link)).routeRevision).toBe(routeRevision);

    await upload(owner, 3, 4);

    expect((await getStatus(link)).routeRevision).not.toBe(routeRevision);
  });
});

describe('the signed routeUrl', () => {
  it.each(
    [
      ['its lifetime', () => (server.clock.offsetMs += API_LIMITS.signedUrlLifetimeMs)],
      ["the link's expiry", () => (server.clock.offsetMs += 60_000), 'period_end'],
      ['a cancellation', cancelLink],
      ['account deletion', () => owner.callEndpoint(accountEndpoints.deleteAccount)],
    ].map(([name, endAccess, expiry = 'day']) => ({name, endAccess, expiry})),
  )('is refused after $name', async ({endAccess, expiry}) => {
    const link = await createLink({expiry, toTimestamp: TEST_TIMESTAMP + 60_000});
    const {routeUrl} = await getStatus(link);
    expect((await fetch(routeUrl)).status).toBe(200);

    await endAccess(link);

    expect((await fetch(routeUrl)).status).toBe(403);
  });
});
