import {eventEndpoints} from '@dashcam/core/api/eventEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';
import {DAY_MS} from '@dashcam/core/durations';
import {sql} from 'kysely';

import {populateAccount} from '../../../dev/server/testing/populateAccount';
import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {
  createEventRecord,
  createTestFile,
  TEST_TIMESTAMP,
} from '../../../dev/server/testing/testRecords';
import {uploadEvent} from '../../../dev/server/testing/testRequests';
import {
  downloadFile,
  prepareClip,
  startUpload,
  uploadFile,
} from '../../../dev/server/testing/testUploads';

const server = setUpTestServer();
let client;

beforeEach(async () => {
  client = await signIn(server);
});

async function listEvents() {
  return (await client.callEndpoint(eventEndpoints.listEvents)).items;
}

it('stores the event of a free account for 30 days from arrival, without its trip', async () => {
  server.clock.offsetMs = 60 * DAY_MS;
  const record = createEventRecord();

  await uploadEvent(client, record);

  const receivedAt = TEST_TIMESTAMP + 60 * DAY_MS;
  expect(await listEvents()).toEqual([
    {record, receivedAt, expiresAt: receivedAt + 30 * DAY_MS, hasClip: false},
  ]);
});

it('keeps the highest revision, whatever the order of arrival', async () => {
  const first = createEventRecord();
  const merged = {...first, revision: 2, kind: 'impact', peakG: 8};

  for (const record of [first, merged, first]) {
    await uploadEvent(client, record);
  }

  expect(await listEvents()).toMatchObject([{record: merged}]);
});

it('keeps the first receipt when a later revision arrives', async () => {
  const record = createEventRecord();
  const expected = await uploadEvent(client, record);
  server.clock.offsetMs = DAY_MS;

  expect(await uploadEvent(client, {...record, revision: 2})).toEqual(expected);
});

it('hides an expired event before it is purged', async () => {
  await uploadEvent(client);

  server.clock.offsetMs = 30 * DAY_MS;

  expect(await listEvents()).toEqual([]);
});

it('lists every event once across pages', async () => {
  const records = Array.from({length: API_LIMITS.eventPageSize + 2}, () => createEventRecord());
  await Promise.all(records.map(record => uploadEvent(client, record)));

  const firstPage = await client.callEndpoint(eventEndpoints.listEvents);
  const query = {cursor: firstPage.nextCursor};
  const lastPage = await client.callEndpoint(eventEndpoints.listEvents, {query});

  const actualIds = [...firstPage.items, ...lastPage.items].map(event => event.record.id);
  expect(actualIds).toEqual(records.map(record => record.id).sort());
  expect(lastPage.nextCursor).toBeNull();
});

it('accepts the clip of a free account and reports hasClip', async () => {
  server.clock.offsetMs = 31 * DAY_MS;

  await uploadFile(client, await prepareClip(client));

  expect(await listEvents()).toMatchObject([{hasClip: true}]);
});

it('refuses a clip whose event is not stored', async () => {
  await expect(startUpload(client, createTestFile('event_clip'))).rejects.toThrow('not_found');
});

it('deletes the clip with its event', async () => {
  const {event, clip} = await populateAccount(client);

  await client.callEndpoint(eventEndpoints.deleteEvent, {params: {eventId: event.id}});

  await expect(downloadFile(client, clip)).rejects.toThrow('not_found');
  expect((await server.listFiles(client.account.id)).join()).not.toContain(event.id);
});

it('refuses a late upload of a deleted event', async () => {
  const record = createEventRecord();

  await client.callEndpoint(eventEndpoints.deleteEvent, {params: {eventId: record.id}});

  await expect(uploadEvent(client, record)).rejects.toThrow('record_deleted');
});

describe('when minor events have filled their share of the event count', () => {
  beforeEach(async () => {
    const eventCount = API_LIMITS.maxEventsPerAccount * API_LIMITS.minorEventQuotaShare;
    await sql`
      insert into events (user_id, id, revision, record, received_at, expires_at)
      select ${client.account.id}, gen_random_uuid(), 1, '{}', 0, ${TEST_TIMESTAMP + DAY_MS}
      from generate_series(1, ${eventCount})`.execute(server.context.database);
  });

  it.each(['minor_shock', 'phone_drop'])('refuses a %s', async kind => {
    await expect(uploadEvent(client, createEventRecord({kind}))).rejects.toThrow('quota_exceeded');
  });

  it('stores an impact', async () => {
    await expect(uploadEvent(client, createEventRecord({kind: 'impact'}))).resolves.toBeDefined();
  });
});

describe('when minor events have filled their share of the clip quota', () => {
  beforeEach(async () => {
    await uploadFile(client, await prepareClip(client, createEventRecord({kind: 'minor_shock'})));
    await server.context.database
      .updateTable('media')
      .set({sizeBytes: API_LIMITS.mediaQuotaBytes.event_clip * API_LIMITS.minorEventQuotaShare})
      .where('userId', '=', client.account.id)
      .execute();
  });

  it('refuses the clip of a minor_shock', async () => {
    const clip = await prepareClip(client, createEventRecord({kind: 'minor_shock'}));

    await expect(startUpload(client, clip)).rejects.toThrow('quota_exceeded');
  });

  it('accepts the clip of an impact', async () => {
    await expect(
      startUpload(client, await prepareClip(client, createEventRecord({kind: 'impact'}))),
    ).resolves.toBeDefined();
  });
});
