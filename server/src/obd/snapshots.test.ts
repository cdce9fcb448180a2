import {API_LIMITS} from '@dashcam/core/api/limits';
import {obdEndpoints} from '@dashcam/core/api/obdEndpoints';

import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {createObdSnapshot, TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';

const server = setUpTestServer();
let client;

beforeEach(async () => {
  client = await signIn(server);
});

function uploadSnapshot(snapshot) {
  return client.callEndpoint(obdEndpoints.uploadSnapshot, {body: snapshot});
}

async function listSnapshots() {
  return (await client.callEndpoint(obdEndpoints.listSnapshots)).items;
}

it('adds only clearedAt to a stored snapshot', async () => {
  const snapshot = createObdSnapshot();
  await uploadSnapshot(snapshot);

  await uploadSnapshot({...snapshot, faults: [], clearedAt: TEST_TIMESTAMP});

  expect(await listSnapshots()).toEqual([{...snapshot, clearedAt: TEST_TIMESTAMP}]);
});

it('keeps clearedAt when an earlier version arrives late', async () => {
  const snapshot = createObdSnapshot({clearedAt: TEST_TIMESTAMP});
  await uploadSnapshot(snapshot);

  await uploadSnapshot({...snapshot, clearedAt: null});

  expect(await listSnapshots()).toEqual([snapshot]);
});

it('deletes the oldest snapshot past maxSnapshotsPerAccount', async () => {
  const rows = Array.from({length: API_LIMITS.maxSnapshotsPerAccount}, (_, timestamp) => ({
    ...createObdSnapshot({timestamp}),
    userId: client.account.id,
    faults: '[]',
  }));
  await server.context.database.insertInto('obdSnapshots').values(rows).execute();

  await uploadSnapshot(createObdSnapshot());

  const timestamps = (await listSnapshots()).map(snapshot => snapshot.timestamp);
  expect(Math.min(...timestamps)).toBe(1);
});
