import {API_LIMITS} from '@dashcam/core/api/limits';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import {DAY_MS} from '@dashcam/core/durations';
import {encodeTrackChunk} from '@dashcam/core/tracks/trackChunk';
import {sql} from 'kysely';

import {populateAccount} from '../../../dev/server/testing/populateAccount';
import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {
  createCloudTrip,
  createRouteChunk,
  TEST_TIMESTAMP,
} from '../../../dev/server/testing/testRecords';
import {uploadChunks} from '../../../dev/server/testing/testRequests';
import {createTestTrack} from '../../../dev/testing/createTestTrack';

const server = setUpTestServer();
let client;

beforeEach(async () => {
  client = await signIn(server);
});

function getRoute(trip) {
  return client.callEndpoint(tripEndpoints.getTripRoute, {params: {tripId: trip.id}});
}

function deleteTrip(trip) {
  return client.callEndpoint(tripEndpoints.deleteTrip, {params: {tripId: trip.id}});
}

async function listTrips() {
  return (await client.callEndpoint(tripEndpoints.listTrips)).items;
}

function getSequenceNumbers(route) {
  return route.chunks.map(chunk => chunk.sequenceNumber);
}

describe('uploadRoute', () => {
  it('gives the same route for duplicate, reordered and concurrent uploads', async () => {
    const trip = createCloudTrip();
    const endedTrip = {...trip, endedAt: trip.startedAt + 240_000};

    await Promise.all([
      uploadChunks(client, endedTrip, [3]),
      uploadChunks(client, trip, [2, 1, 1]),
      uploadChunks(client, trip, [1, 2]),
    ]);
    await uploadChunks(client, trip, [0, 3]);

    const chunks = [0, 1, 2, 3].map(sequenceNumber => createRouteChunk(trip, sequenceNumber));
    expect(await getRoute(trip)).toEqual({trip: endedTrip, chunks});
  });

  it('accepts the end of a trip without chunks', async () => {
    const trip = createCloudTrip();
    await uploadChunks(client, trip, [0]);

    await uploadChunks(client, {...trip, endedAt: TEST_TIMESTAMP}, []);

    expect(await listTrips()).toMatchObject([{endedAt: TEST_TIMESTAMP, chunkCount: 1}]);
  });

  it('stores nothing of a request that has a corrupt chunk', async () => {
    const trip = createCloudTrip();
    const chunks = [createRouteChunk(trip, 0), {sequenceNumber: 1, data: Uint8Array.of(1, 255)}];

    const upload = client.callEndpoint(tripEndpoints.uploadRoute, {body: {trip, chunks}});

    await expect(upload).rejects.toThrow('invalid_request: Chunk 1');
    expect(await listTrips()).toEqual([]);
  });

  it('refuses more than maxChunksPerRequest', async () => {
    const sequenceNumbers = [...Array(API_LIMITS.maxChunksPerRequest + 1).keys()];

    await expect(uploadChunks(client, createCloudTrip(), sequenceNumbers)).rejects.toThrow(
      'payload_too_large',
    );
  });

  it('refuses more than maxPointsPerRequest', async () => {
    const data = encodeTrackChunk(createTestTrack({pointCount: 600}));
    const chunks = Array.from({length: 25}, (_, sequenceNumber) => ({sequenceNumber, data}));

    const upload = client.callEndpoint(tripEndpoints.uploadRoute, {
      body: {trip: createCloudTrip(), chunks},
    });

    await expect(upload).rejects.toThrow('payload_too_large: pointCount');
  });

  it('refuses route once the account has reached routeQuotaBytes', async () => {
    const trip = createCloudTrip();
    await uploadChunks(client, trip, [0]);
    await server.context.database
      .updateTable('trips')
      .set({sizeBytes: API_LIMITS.routeQuotaBytes})
      .where('id', '=', trip.id)
      .execute();

    await expect(uploadChunks(client, trip, [1])).rejects.toThrow('quota_exceeded');
  });
});

describe('retention', () => {
  it('hides each chunk 15 days after its last point during the trial', async () => {
    const trip = createCloudTrip({startedAt: TEST_TIMESTAMP - 120_000});
    await uploadChunks(client, trip, [0, 1]);

    server.clock.offsetMs = 15 * DAY_MS - 30_000;

    expect(getSequenceNumbers(await getRoute(trip))).toEqual([1]);
  });

  it('hides a trip whose last chunk has expired', async () => {
    await uploadChunks(client, createCloudTrip(), [0]);

    server.clock.offsetMs = 15 * DAY_MS;

    expect(await listTrips()).toEqual([]);
  });

  it('keeps the route of a free account for 5 days', async () => {
    server.clock.offsetMs = 31 * DAY_MS;
    const trip = createCloudTrip({startedAt: TEST_TIMESTAMP + 30 * DAY_MS});

    await uploadChunks(client, trip, [0]);

    expect(await listTrips()).toMatchObject([{expiresAt: trip.startedAt + 59_000 + 5 * DAY_MS}]);
  });

  it('keeps the expiry that a chunk was given when the trial ends', async () => {
    server.clock.offsetMs = 29 * DAY_MS;
    const trip = createCloudTrip({startedAt: TEST_TIMESTAMP + 28 * DAY_MS});
    await uploadChunks(client, trip, [0]);

    server.clock.offsetMs = 40 * DAY_MS;

    expect(getSequenceNumbers(await getRoute(trip))).toEqual([0]);
  });

  it('accepts and drops a trip that is already past retention', async () => {
    await uploadChunks(client, createCloudTrip({startedAt: TEST_TIMESTAMP - 16 * DAY_MS}), [0]);

    expect(await listTrips()).toEqual([]);
  });
});

describe('getPeriodRoutes', () => {
  it('returns only the chunks that overlap the period', async () => {
    const trip = createCloudTrip();
    await uploadChunks(client, trip, [0, 1, 2, 3]);
    await uploadChunks(client, createCloudTrip({startedAt: trip.startedAt - DAY_MS}), [0]);
    const query = {fromTimestamp: trip.startedAt + 90_000, toTimestamp: trip.startedAt + 150_000};

    const routes = await client.callEndpoint(tripEndpoints.getPeriodRoutes, {query});

    expect(routes.map(getSequenceNumbers)).toEqual([[1, 2]]);
  });

  it('refuses a period that ends before it starts', async () => {
    const query = {fromTimestamp: 2, toTimestamp: 1};

    await expect(client.callEndpoint(tripEndpoints.getPeriodRoutes, {query})).rejects.toThrow(
      'fromTimestamp (2) must be less than toTimestamp (1)',
    );
  });
});

describe('deleteTrip', () => {
  it('refuses a late upload of the trip', async () => {
    const trip = createCloudTrip();
    await uploadChunks(client, trip, [0]);

    await deleteTrip(trip);

    await expect(uploadChunks(client, trip, [1])).rejects.toThrow('record_deleted');
  });

  it('drops the oldest tombstone past maxTombstonesPerAccount', async () => {
    const {database} = server.context;
    await sql`
      insert into tombstones (user_id, id, kind, expires_at)
      select ${client.account.id}, gen_random_uuid(), 'trip', row_index
      from generate_series(1, ${API_LIMITS.maxTombstonesPerAccount}) as row_index`.execute(
      database,
    );

    await deleteTrip(createCloudTrip());

    const {rows} = await sql`
      select count(*), min(expires_at) from tombstones
      where user_id = ${client.account.id}`.execute(database);
    expect(rows).toEqual([{count: API_LIMITS.maxTombstonesPerAccount, min: 2}]);
  });

  it('leaves no trip when it runs concurrently with the first upload', async () => {
    const trips = Array.from({length: 20}, () => createCloudTrip());

    await Promise.allSettled(
      trips.flatMap(trip => [uploadChunks(client, trip, [0]), deleteTrip(trip)]),
    );

    expect(await listTrips()).toEqual([]);
  });

  it('removes photos and light copies but keeps event clips', async () => {
    const {trip, event} = await populateAccount(client);

    await deleteTrip(trip);

    const userId = client.account.id;
    expect(await server.listFiles(userId)).toEqual([`u/${userId}/events/${event.id}.mp4`]);
  });
});
