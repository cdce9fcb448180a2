import {stat} from 'node:fs/promises';

import {API_LIMITS} from '@dashcam/core/api/limits';
import {mediaEndpoints} from '@dashcam/core/api/mediaEndpoints';
import {DAY_MS} from '@dashcam/core/durations';

import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {readErrorCode} from '../../../dev/server/testing/TestClient';
import {createTestFile} from '../../../dev/server/testing/testRecords';
import {
  downloadFile,
  openStalledPatch,
  sendHead,
  sendPatch,
  startUpload,
  uploadFile,
} from '../../../dev/server/testing/testUploads';
import {waitUntil} from '../../../dev/server/testing/waitUntil';
import {purgeExpiredRecords} from '../retention/purge';

const {jest} = import.meta;

const POOL_SIZE = 3;

const server = setUpTestServer({DATABASE_POOL_SIZE: String(POOL_SIZE)});
let client;

beforeEach(async () => {
  client = await signIn(server);
});

/** Resolves once the server has written `sentBytes` of the open request. */
async function stallUpload(file, sentBytes) {
  const {uploadUrl} = await startUpload(client, file);
  const patch = openStalledPatch(uploadUrl, file, sentBytes);
  await waitUntil(async () => {
    const keys = await server.listFiles(client.account.id);
    const key = keys.find(candidate => candidate.includes(file.params.mediaId));
    return (
      key !== undefined && (await stat(server.context.mediaVolume.getPath(key))).size === sentBytes
    );
  });
  return {uploadUrl, patch};
}

async function readOffset(uploadUrl) {
  return Number((await sendHead(uploadUrl)).headers.get('upload-offset'));
}

it.each([
  ['photo', 'photos', 'jpg'],
  ['light_copy', 'lite', 'mp4'],
])('stores a %s under u/{userId}/%s', async (kind, directory, extension) => {
  const file = createTestFile(kind);

  await uploadFile(client, file);

  const key = `u/${client.account.id}/${directory}/${file.params.mediaId}.${extension}`;
  expect(await server.listFiles(client.account.id)).toEqual([key]);
});

it('resumes a 6 MB upload with a fresh URL after the first has expired', async () => {
  const file = createTestFile('light_copy', {sizeBytes: 6_000_000});
  const {uploadUrl} = await startUpload(client, file);
  await sendPatch(uploadUrl, 0, file.bytes.subarray(0, 2_500_000));
  server.clock.offsetMs = API_LIMITS.signedUrlLifetimeMs;
  expect((await sendHead(uploadUrl)).status).toBe(403);

  expect(await startUpload(client, file)).toMatchObject({offsetBytes: 2_500_000});
  await uploadFile(client, file);

  expect((await downloadFile(client, file)).equals(file.bytes)).toBe(true);
});

it('reports a finished upload to a client that lost the last response', async () => {
  const file = createTestFile('photo');
  const {uploadUrl} = await startUpload(client, file);
  await sendPatch(uploadUrl, 0, file.bytes);

  expect(await readOffset(uploadUrl)).toBe(file.bytes.length);
  expect(await client.callEndpoint(mediaEndpoints.createMediaUpload, file)).toMatchObject({
    state: 'complete',
  });
});

it('refuses a PATCH at another offset', async () => {
  const file = createTestFile('light_copy', {sizeBytes: 3_000_000});
  const {uploadUrl} = await startUpload(client, file);

  const response = await sendPatch(uploadUrl, 10, file.bytes.subarray(10));

  expect(await readErrorCode(response)).toBe('offset_mismatch');
});

it('refuses more bytes than were declared', async () => {
  const {uploadUrl} = await startUpload(client, createTestFile('photo', {sizeBytes: 10}));

  const response = await sendPatch(uploadUrl, 0, new Uint8Array(11));

  expect(await readErrorCode(response)).toBe('payload_too_large');
});

it('discards bytes with another SHA-256 and accepts the right ones afterwards', async () => {
  const file = createTestFile('photo');
  const {uploadUrl} = await startUpload(client, file);
  await sendPatch(uploadUrl, 0, new Uint8Array(500));

  const response = await sendPatch(uploadUrl, 500, file.bytes.subarray(500));

  expect(await readErrorCode(response)).toBe('checksum_mismatch');
  await uploadFile(client, file);
  expect(await downloadFile(client, file)).toEqual(file.bytes);
});

it('keeps the bytes that arrived before a disconnect', async () => {
  const {uploadUrl, patch} = await stallUpload(createTestFile('photo'), 400);

  patch.destroy();

  expect(await readOffset(uploadUrl)).toBe(400);
});

it('takes the lock over from a stalled request', async () => {
  const file = createTestFile('photo');
  const {uploadUrl, patch} = await stallUpload(file, 400);

  await sendPatch(uploadUrl, await readOffset(uploadUrl), file.bytes.subarray(400));
  patch.destroy();

  expect(await downloadFile(client, file)).toEqual(file.bytes);
});

it('answers requests while more uploads are stalled than the pool has connections', async () => {
  const uploads = await Promise.all(
    Array.from({length: 3 * POOL_SIZE}, () => stallUpload(createTestFile('photo'), 400)),
  );

  const response = await client.fetchPath('/v1/account');
  uploads.forEach(({patch}) => patch.destroy());

  expect(response.status).toBe(200);
});

describe('a new version of a stored file', () => {
  let original;
  let replacement;

  beforeEach(async () => {
    original = createTestFile('light_copy');
    replacement = createTestFile('light_copy', {mediaId: original.params.mediaId});
    await uploadFile(client, original);
    const {uploadUrl} = await startUpload(client, replacement);
    await sendPatch(uploadUrl, 0, replacement.bytes.subarray(0, 400));
  });

  it('replaces the file once it is whole', async () => {
    await uploadFile(client, replacement);
    await purgeExpiredRecords(server.context);

    expect(await downloadFile(client, original)).toEqual(replacement.bytes);
  });

  it('leaves the file in place when it is abandoned', async () => {
    server.clock.offsetMs = 8 * DAY_MS;
    await purgeExpiredRecords(server.context);

    expect(await downloadFile(client, original)).toEqual(original.bytes);
    expect(await server.listFiles(client.account.id)).toHaveLength(1);
  });
});

it('answers storage_full on ENOSPC and resumes once there is space', async () => {
  const {mediaVolume} = server.context;
  const file = createTestFile('light_copy', {sizeBytes: 3_000_000});
  const {uploadUrl} = await startUpload(client, file);
  await sendPatch(uploadUrl, 0, file.bytes.subarray(0, 400));
  const [partialKey] = await server.listFiles(client.account.id);
  const handle = await mediaVolume.openForWriting(partialKey);
  jest.spyOn(handle, 'write').mockRejectedValue(Object.assign(new Error('full'), {code: 'ENOSPC'}));
  jest.spyOn(mediaVolume, 'openForWriting').mockResolvedValueOnce(handle);

  const response = await sendPatch(uploadUrl, 400, file.bytes.subarray(400));

  expect(await readErrorCode(response)).toBe('storage_full');
  await uploadFile(client, file);
  expect((await downloadFile(client, file)).equals(file.bytes)).toBe(true);
});

it('resumes an upload on a volume that has room only for the remaining bytes', async () => {
  const file = createTestFile('light_copy', {sizeBytes: 1000});
  const {uploadUrl} = await startUpload(client, file);
  await sendPatch(uploadUrl, 0, file.bytes.subarray(0, 600));
  jest
    .spyOn(server.context.mediaVolume, 'hasSpace')
    .mockImplementationOnce(async sizeBytes => sizeBytes <= 400);

  expect(await startUpload(client, file)).toMatchObject({offsetBytes: 600});
});
