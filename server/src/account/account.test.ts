import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {readdir} from 'node:fs/promises';

import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {DAY_MS} from '@dashcam/core/durations';
import {sql} from 'kysely';

import {populateAccount} from '../../../dev/server/testing/populateAccount';
import {populateFamily} from '../../../dev/server/testing/populateFamily';
import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {requestSignInCode, signIn} from '../../../dev/server/testing/signIn';
import {createTestFile, TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';
import {fetchAccount} from '../../../dev/server/testing/testRequests';
import {downloadFile, openStalledPatch, startUpload} from '../../../dev/server/testing/testUploads';
import {waitUntil} from '../../../dev/server/testing/waitUntil';
import {ACCOUNTS_DIRECTORY} from '../media/MediaVolume';

const server = setUpTestServer();

/** Tables that do not cascade from `users`. The test that counts rows covers them too. */
const TABLES_WITHOUT_CASCADE = ['file_deletions', 'sign_in_codes', 'users'];

async function listTables(database) {
  const tables = await database.introspection.getTables();
  return tables.filter(table => table.schema === 'public').map(table => table.name);
}

async function listNonEmptyTables(database) {
  const tableNames = [];
  for (const name of await listTables(database)) {
    const {rows} = await sql`select from ${sql.table(name)}`.execute(database);
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

describe('updateAccount', () => {
  it('trims the display name and keeps markup as text', async () => {
    const client = await signIn(server);

    await client.callEndpoint(accountEndpoints.updateAccount, {body: {displayName: ' <b>Zé</b> '}});

    expect(await fetchAccount(client)).toEqual({...client.account, displayName: '<b>Zé</b>'});
  });

  it('ignores plan and trial fields', async () => {
    const client = await signIn(server);
    const body = {plan: 'pro', planExpiresAt: 2 * TEST_TIMESTAMP, trialEndsAt: 2 * TEST_TIMESTAMP};

    const {account} = await client.callEndpoint(accountEndpoints.updateAccount, {body});

    expect(account).toEqual(client.account);
  });
});

describe('deleteAccount', () => {
  it('reaches every table through cascading foreign keys', async () => {
    const {database} = server.context;
    const {rows} = await sql`
      with recursive dependents as (
        select 'users'::regclass::oid as table_id
        union
        select conrelid from pg_constraint join dependents on confrelid = table_id
        where confdeltype = 'c'
      )
      select table_id::regclass::text as name from dependents`.execute(database);
    const coveredTables = new Set([...rows.map(row => row.name), ...TABLES_WITHOUT_CASCADE]);

    expect((await listTables(database)).filter(name => !coveredTables.has(name))).toEqual([]);
  });

  it('keeps the files of other accounts', async () => {
    const [client, other] = [await signIn(server), await signIn(server)];
    const {photo} = await populateAccount(other);

    await client.callEndpoint(accountEndpoints.deleteAccount);

    expect(await downloadFile(other, photo)).toEqual(photo.bytes);
  });

  it('gives the same email a new account with its own trial', async () => {
    const client = await signIn(server);
    await client.callEndpoint(accountEndpoints.deleteAccount);
    server.clock.offsetMs = DAY_MS;

    const {account} = await signIn(server, client.account.email);

    expect(account.id).not.toBe(client.account.id);
    expect(account.trialEndsAt).toBe(client.account.trialEndsAt + DAY_MS);
  });

  it('leaves no file when an upload is in progress', async () => {
    const client = await signIn(server);
    const file = createTestFile('photo');
    const patch = openStalledPatch((await startUpload(client, file)).uploadUrl, file, 400);
    const responseEvent = once(patch, 'response');
    await waitUntil(async () => (await server.listFiles(client.account.id)).length === 1);

    await client.callEndpoint(accountEndpoints.deleteAccount);
    patch.end(file.bytes.subarray(400));

    const [response] = await responseEvent;
    response.destroy();
    expect(response.statusCode).toBe(404);
    expect(await server.listFiles(client.account.id)).toEqual([]);
  });

  it('is finished by the file job when the process died after the commit', async () => {
    const client = await signIn(server);
    await populateAccount(client);
    await server.context.database.deleteFrom('users').where('id', '=', client.account.id).execute();

    await sql`select graphile_worker.add_job('delete_files')`.execute(server.context.database);

    const directory = server.context.mediaVolume.getPath(`u/${client.account.id}`);
    await expect(waitUntil(() => !existsSync(directory))).resolves.toBeUndefined();
  });
});

describe('deleting the only accounts of a server', () => {
  const emptyServer = setUpTestServer();

  beforeAll(async () => {
    const {database} = emptyServer.context;
    const client = await signIn(emptyServer);
    await populateAccount(client);
    const {viewer} = await populateFamily(emptyServer, client);
    await requestSignInCode(client, client.account.email);
    const dataTables = (await listTables(database)).filter(name => name !== 'file_deletions');
    expect(await listNonEmptyTables(database)).toEqual(dataTables);

    await client.callEndpoint(accountEndpoints.deleteAccount);
    await viewer.callEndpoint(accountEndpoints.deleteAccount);
  });

  it('leaves no row but the address counters', async () => {
    const {database} = emptyServer.context;

    await database.deleteFrom('rateLimits').where('name', 'like', 'address_%').execute();

    expect(await listNonEmptyTables(database)).toEqual([]);
  });

  it('leaves no file or directory', async () => {
    const directory = emptyServer.context.mediaVolume.getPath(ACCOUNTS_DIRECTORY);

    await expect(
      waitUntil(async () => (await readdir(directory)).length === 0),
    ).resolves.toBeUndefined();
  });
});
