import {rm} from 'node:fs/promises';

import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';
import {privacyEndpoints} from '@dashcam/core/api/privacyEndpoints';
import {DAY_MS} from '@dashcam/core/durations';
import {strFromU8, unzipSync} from 'fflate';

import {populateAccount} from '../../../../dev/server/testing/populateAccount';
import {populateFamily} from '../../../../dev/server/testing/populateFamily';
import {setUpTestServer} from '../../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../../dev/server/testing/signIn';
import {createTestFile, TEST_TIMESTAMP} from '../../../../dev/server/testing/testRecords';
import {uploadEvent} from '../../../../dev/server/testing/testRequests';
import {UNBUFFERED_SIZE_BYTES, uploadFile} from '../../../../dev/server/testing/testUploads';
import {TABLE_EXPORTERS} from './tableExporters';

/** Tables that hold nothing about a person. Every other table needs an entry in `TABLE_EXPORTERS`. */
const TABLES_WITHOUT_USER_DATA = {
  fileDeletions: 'paths of files that are being removed',
  rateLimits: 'request counters that last a day at most',
  signInCodes: 'hashes of codes that last ten minutes',
};

const server = setUpTestServer();
let owner;
let records;

beforeAll(async () => {
  owner = await signIn(server);
  records = {...(await populateAccount(owner)), ...(await populateFamily(server, owner))};
});

async function createExportUrl(client, scope = 'everything') {
  return (await client.callEndpoint(privacyEndpoints.createExportUrl, {body: {scope}})).url;
}

async function downloadArchive(client, scope?) {
  const response = await fetch(await createExportUrl(client, scope));
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

function findFiles(archive, directory) {
  return Object.keys(archive)
    .filter(name => name.startsWith(`${directory}/`))
    .map(name => Buffer.from(archive[name]));
}

function parseJson(bytes) {
  return JSON.parse(strFromU8(bytes));
}

function readAllText(archive) {
  return Object.values(archive)
    .map(bytes => strFromU8(bytes))
    .join('\n');
}

describe('the database schema', () => {
  it('has no table with user data that the export misses', async () => {
    const tables = await server.context.database.introspection.getTables();
    const tableNames = tables
      .filter(table => table.schema === 'public')
      .map(table => table.name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()));

    const expected = Object.keys({...TABLE_EXPORTERS, ...TABLES_WITHOUT_USER_DATA});
    expect(tableNames.sort()).toEqual(expected.sort());
  });

  it.each(Object.entries(TABLE_EXPORTERS))(
    'has rows of %s in the export',
    async (_name, exportTable) => {
      const request = {account: owner.account, scope: 'everything', timestamp: TEST_TIMESTAMP};
      const {value: entry} = await exportTable({...server.context, ...request}).next();

      let text = '';
      for await (const piece of entry.text) {
        text += piece;
      }
      expect(text).toMatch(/^\[\s+\{"|<trkpt/);
    },
  );
});

describe('the archive', () => {
  let archive;

  beforeAll(async () => {
    archive = await downloadArchive(owner);
  });

  it('holds the account with timestamps in ISO 8601', () => {
    const expected = {
      email: owner.account.email,
      createdAt: new Date(TEST_TIMESTAMP).toISOString(),
    };
    expect(parseJson(archive['account.json'])).toMatchObject([expected]);
  });

  it('holds one GPX file per trip', () => {
    expect(findFiles(archive, 'routes').map(String)).toEqual([expect.stringContaining('<trkpt')]);
  });

  it('holds the bytes of each file under the name that media.json gives', () => {
    const files = parseJson(archive['media.json']).map(({file}) => Buffer.from(archive[file]));

    const expected = [records.clip, records.photo, records.sharedPhoto].map(file => file.bytes);
    expect(files.sort(Buffer.compare)).toEqual(expected.sort(Buffer.compare));
  });

  it('holds the position of an unfinished upload', () => {
    expect(parseJson(archive['unfinished-uploads.json'])).toMatchObject([
      {position: records.photo.body.position},
    ]);
  });

  it('holds no email of a family member', () => {
    expect(readAllText(archive).match(/[\w-]+@example\.com/g)).toEqual([owner.account.email]);
  });

  it('holds no credential', () => {
    expect(readAllText(archive)).not.toMatch(
      new RegExp(`${records.link.id}|${records.purchaseToken}|token|hash`, 'i'),
    );
  });
});

it("holds nothing of another account's", async () => {
  const text = readAllText(await downloadArchive(await signIn(server)));

  const ownerValues = [owner.account.id, records.trip.id, records.event.id, records.snapshot.id];
  expect(ownerValues.filter(value => text.includes(value))).toEqual([]);
});

it('holds the events of every page', async () => {
  const client = await signIn(server);
  const eventCount = API_LIMITS.eventPageSize + 1;
  for (let index = 0; index < eventCount; index++) {
    await uploadEvent(client);
  }

  expect(parseJson((await downloadArchive(client))['events.json'])).toHaveLength(eventCount);
});

it.each([
  ['everything', 1],
  ['without_light_copies', 0],
])('with scope %s holds %d light copies', async (scope, expectedCount) => {
  const client = await signIn(server);
  await uploadFile(client, createTestFile('light_copy'));

  const archive = await downloadArchive(client, scope);

  expect(findFiles(archive, 'video-copies')).toHaveLength(expectedCount);
});

it('leaves out expired records', async () => {
  server.clock.offsetMs = 31 * DAY_MS;

  const names = Object.keys(await downloadArchive(owner));

  expect(names.filter(name => !name.endsWith('.json'))).toEqual([]);
});

it('skips a file that is removed during the export', async () => {
  const client = await signIn(server);
  await uploadFile(client, createTestFile('photo'));
  const [storageKey] = await server.listFiles(client.account.id);
  await rm(server.context.mediaVolume.getPath(storageKey));

  expect(findFiles(await downloadArchive(client), 'photos')).toEqual([]);
});

it('refuses the URL after a sign-out', async () => {
  const client = await signIn(server);
  const url = await createExportUrl(client);

  await client.callEndpoint(accountEndpoints.signOut);

  expect((await fetch(url)).status).toBe(403);
});

it('aborts a running download when another phone revokes its session', async () => {
  const client = await signIn(server);
  const otherPhone = await signIn(server, client.account.email);
  await uploadFile(client, createTestFile('light_copy', {sizeBytes: UNBUFFERED_SIZE_BYTES}));
  const response = await fetch(await createExportUrl(client));

  await otherPhone.callEndpoint(privacyEndpoints.signOutOtherSessions);

  await expect(response.blob()).rejects.toThrow('terminated');
});
