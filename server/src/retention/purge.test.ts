import {DAY_MS} from '@dashcam/core/durations';
import {sql} from 'kysely';

import {populateAccount} from '../../../dev/server/testing/populateAccount';
import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {uploadChunks} from '../../../dev/server/testing/testRequests';
import {waitUntil} from '../../../dev/server/testing/waitUntil';
import {purgeExpiredRecords} from './purge';

const server = setUpTestServer();
let client;
let records;

beforeEach(async () => {
  await server.context.database.deleteFrom('users').execute();
  client = await signIn(server);
  records = await populateAccount(client);
});

async function purgeAfterDays(dayCount) {
  server.clock.offsetMs = dayCount * DAY_MS;
  await purgeExpiredRecords(server.context);
}

async function countRows(...tableNames) {
  const {database} = server.context;
  const results = await Promise.all(tableNames.map(name => database.selectFrom(name).execute()));
  return results.map(rows => rows.length);
}

it('removes nothing before it expires', async () => {
  const expectedFiles = await server.listFiles(client.account.id);

  await purgeAfterDays(6);

  expect(await server.listFiles(client.account.id)).toEqual(expectedFiles);
  expect(await countRows('trips', 'routeChunks', 'events')).toEqual([1, 1, 1]);
});

it('removes an upload that made no progress for 7 days', async () => {
  await purgeAfterDays(7);

  expect(await countRows('mediaUploads')).toEqual([0]);
  expect((await server.listFiles(client.account.id)).join()).not.toContain('.part');
});

it('removes route and photos after 15 days and keeps the event with its clip', async () => {
  await purgeAfterDays(15);

  expect(await countRows('trips', 'routeChunks', 'events')).toEqual([0, 0, 1]);
  expect(await server.listFiles(client.account.id)).toEqual([
    expect.stringContaining(records.event.id),
  ]);
});

it('removes the expired chunks of an unexpired trip, except its first', async () => {
  await uploadChunks(client, records.trip, [1, 59]);

  await purgeAfterDays(14.99);

  const chunks = server.context.database.selectFrom('routeChunks').select('sequenceNumber');
  expect(await chunks.orderBy('sequenceNumber').execute()).toEqual([
    {sequenceNumber: 0},
    {sequenceNumber: 59},
  ]);
});

it('runs as the job named purge', async () => {
  server.clock.offsetMs = 30 * DAY_MS;

  await sql`select graphile_worker.add_job('purge')`.execute(server.context.database);

  await waitUntil(async () => (await countRows('media', 'fileDeletions')).join() === '0,0');
  expect(await countRows('events')).toEqual([0]);
});

it('removes tombstones and counters after 90 days', async () => {
  await purgeAfterDays(90);

  expect(await countRows('tombstones', 'rateLimits')).toEqual([0, 0]);
});
