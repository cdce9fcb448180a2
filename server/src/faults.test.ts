import {existsSync} from 'node:fs';

import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';

import {getDatabaseName, runOnServer} from '../../dev/server/localDatabase';
import {startDevServer} from '../../dev/server/startDevServer';
import {createTestStorage} from '../../dev/server/testing/createTestStorage';
import {createTestEmail, signIn} from '../../dev/server/testing/signIn';
import {startServerProcess} from '../../dev/server/testing/startServerProcess';
import {startTestServer} from '../../dev/server/testing/startTestServer';
import {readErrorCode, TestClient} from '../../dev/server/testing/TestClient';
import {createTestFile, TEST_TIMESTAMP} from '../../dev/server/testing/testRecords';
import {
  downloadFile,
  openStalledPatch,
  startUpload,
  uploadFile,
} from '../../dev/server/testing/testUploads';
import {waitUntil} from '../../dev/server/testing/waitUntil';

let storage;
let first;
let second;

function startReplica() {
  const {databaseUrl, mediaDirectory} = storage;
  const environment = {LOG_LEVEL: 'silent'};
  return startServerProcess({
    databaseUrl,
    mediaDirectory,
    fixedTimestamp: TEST_TIMESTAMP,
    environment,
  });
}

function setConnectionsAllowed(isAllowed) {
  const name = getDatabaseName(storage.databaseUrl);
  return runOnServer(storage.databaseUrl, async client => {
    await client.query(`alter database ${name} allow_connections ${isAllowed}`);
    if (!isAllowed) {
      await client.query(
        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
        [name],
      );
    }
  });
}

beforeAll(async () => {
  storage = await createTestStorage();
  [first, second] = await Promise.all([startReplica(), startReplica()]);
});

afterAll(async () => {
  await Promise.all([first.close(), second.close()]);
  await storage.remove();
});

it('revokes a token in every process', async () => {
  const client = await signIn(first);
  const secondClient = new TestClient(second.url, client.token);
  await secondClient.callEndpoint(accountEndpoints.getAccount);

  await client.callEndpoint(accountEndpoints.signOut);

  await expect(secondClient.callEndpoint(accountEndpoints.getAccount)).rejects.toThrow(
    'unauthorized',
  );
});

it('shares rate limits between processes', async () => {
  const body = {email: createTestEmail(), language: 'en'};

  const responses = await Promise.all(
    [first, second, first, second, first, second, first, second].map(({url}) =>
      new TestClient(url).fetchEndpoint(accountEndpoints.requestSignInCode, {body}),
    ),
  );

  expect(responses.filter(response => response.ok)).toHaveLength(5);
});

it('answers 503 while the database is unreachable and recovers afterwards', async () => {
  const client = await signIn(first);

  await setConnectionsAllowed(false);
  const response = await client.fetchPath('/v1/account').finally(() => setConnectionsAllowed(true));

  expect(await readErrorCode(response)).toBe('service_unavailable');
  await expect(client.callEndpoint(accountEndpoints.getAccount)).resolves.toHaveProperty('account');
});

it('finishes an upload in another process after one is killed while it holds the lock', async () => {
  const replica = await startReplica();
  const client = await signIn(replica);
  const file = createTestFile('light_copy');
  const {uploadUrl} = await startUpload(client, file);
  const patch = openStalledPatch(uploadUrl, file, 400);
  await waitUntil(() => existsSync(`${storage.mediaDirectory}/u/${client.account.id}`));

  await replica.kill();
  patch.destroy();
  const secondClient = new TestClient(second.url, client.token);
  await uploadFile(secondClient, file);

  expect(await downloadFile(secondClient, file)).toEqual(file.bytes);
});

it('says what to set when PostgreSQL is unreachable', async () => {
  // Nothing listens on the port of a server that has been closed.
  const closed = await startTestServer();
  await closed.close();
  const databaseUrl = `postgres://postgres@${new URL(closed.url).host}/dashcam`;

  await expect(startDevServer({port: 0, databaseUrl})).rejects.toThrow('set DATABASE_URL');
});
