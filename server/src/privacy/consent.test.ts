import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {privacyEndpoints} from '@dashcam/core/api/privacyEndpoints';
import {CONSENT_VERSION} from '@dashcam/core/privacy/consent';

import {ACCESS_TABLE} from '../../../dev/server/testing/accessTable';
import {populateAccount} from '../../../dev/server/testing/populateAccount';
import {populateFamily} from '../../../dev/server/testing/populateFamily';
import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {createTestEmail, requestSignInCode, signIn} from '../../../dev/server/testing/signIn';
import {readErrorCode, TestClient} from '../../../dev/server/testing/TestClient';
import {createTestFile, TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';
import {downloadFile, sendPatch, uploadFile} from '../../../dev/server/testing/testUploads';

const UPLOAD_ROUTES = [
  'POST /v1/routes',
  'POST /v1/events',
  'PUT /v1/media/:kind/:mediaId',
  'POST /v1/obd-snapshots',
  'PUT /v1/family/position',
];

const server = setUpTestServer();

function updateConsent(client, consentVersion) {
  return client.callEndpoint(privacyEndpoints.updateConsent, {body: {consentVersion}});
}

function listRecords(client) {
  return server.context.database
    .selectFrom('consentRecords')
    .select(['consentVersion', 'timestamp'])
    .where('userId', '=', client.account.id)
    .orderBy('id')
    .execute();
}

describe('signing in', () => {
  it('records the version and the time once', async () => {
    const client = await signIn(server);
    await signIn(server, client.account.email);

    const expected = [{consentVersion: CONSENT_VERSION, timestamp: TEST_TIMESTAMP}];
    expect(await listRecords(client)).toEqual(expected);
  });

  it('records no consent without consentVersion', async () => {
    const client = new TestClient(server.url);
    const email = createTestEmail();
    await requestSignInCode(client, email);

    const {account} = await client.callEndpoint(accountEndpoints.verifySignInCode, {
      body: {email, code: await server.getSignInCode(email), vehicleType: 'car'},
    });

    expect(account.consentVersion).toBeNull();
  });

  it('does not undo a withdrawal', async () => {
    const client = await signIn(server);
    await updateConsent(client, null);

    const {account} = await signIn(server, client.account.email);

    expect(account.consentVersion).toBeNull();
  });
});

it('keeps a record of each withdrawal and grant', async () => {
  const client = await signIn(server);

  await updateConsent(client, null);
  await updateConsent(client, 2);

  const versions = (await listRecords(client)).map(record => record.consentVersion);
  expect(versions).toEqual([CONSENT_VERSION, null, 2]);
});

it('records concurrent withdrawals once', async () => {
  const client = await signIn(server);

  await Promise.all(Array.from({length: 8}, () => updateConsent(client, null)));

  const versions = (await listRecords(client)).map(record => record.consentVersion);
  expect(versions).toEqual([CONSENT_VERSION, null]);
});

it('accepts uploads again after a new grant', async () => {
  const client = await signIn(server);
  const photo = createTestFile('photo');
  await updateConsent(client, null);

  await updateConsent(client, CONSENT_VERSION);
  await uploadFile(client, photo);

  expect(await downloadFile(client, photo)).toEqual(photo.bytes);
});

describe('after a withdrawal', () => {
  let client;
  let records;

  beforeAll(async () => {
    client = await signIn(server);
    records = {...(await populateAccount(client)), ...(await populateFamily(server, client))};
    await updateConsent(client, null);
  });

  function sendRequest(route) {
    const {path, ...init} = ACCESS_TABLE[route].createRequest(records);
    return client.fetchPath(path, init);
  }

  it.each(UPLOAD_ROUTES)('refuses %s', async route => {
    expect(await readErrorCode(await sendRequest(route))).toBe('consent_required');
  });

  it('refuses bytes for an upload URL that was issued before', async () => {
    const response = await sendPatch(records.uploadUrl, 0, Buffer.alloc(1));

    expect(await readErrorCode(response)).toBe('consent_required');
  });

  it('erases the live position', async () => {
    expect(await server.listRows('livePositions', client.account.id)).toEqual([]);
  });

  it('still serves stored files', async () => {
    expect(await downloadFile(client, records.clip)).toEqual(records.clip.bytes);
  });

  it('still deletes records', async () => {
    expect((await sendRequest('DELETE /v1/trips/:tripId')).status).toBe(204);
  });
});
