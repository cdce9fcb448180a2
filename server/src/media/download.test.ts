import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';
import {mediaEndpoints} from '@dashcam/core/api/mediaEndpoints';
import {DAY_MS} from '@dashcam/core/durations';

import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {readErrorCode} from '../../../dev/server/testing/TestClient';
import {createTestFile, TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';
import {
  fetchDownloadUrl,
  UNBUFFERED_SIZE_BYTES,
  uploadFile,
} from '../../../dev/server/testing/testUploads';

const server = setUpTestServer();
let client;

beforeEach(async () => {
  client = await signIn(server);
});

async function storeFile(kind, overrides?) {
  const file = createTestFile(kind, overrides);
  await uploadFile(client, file);
  return {file, url: await fetchDownloadUrl(client, file)};
}

describe('a download URL', () => {
  it('serves a byte range', async () => {
    const {file, url} = await storeFile('photo');

    const response = await fetch(url, {headers: {range: 'bytes=100-199'}});

    expect(response.status).toBe(206);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(file.bytes.subarray(100, 200));
  });

  it('answers HEAD with the type and size', async () => {
    const {url} = await storeFile('photo', {sizeBytes: 1234});

    const {headers} = await fetch(url, {method: 'HEAD'});

    const expected = {'content-type': 'image/jpeg', 'content-length': '1234'};
    expect(Object.fromEntries(headers)).toMatchObject(expected);
  });

  it('refuses a range past the end', async () => {
    const {url} = await storeFile('photo');

    const response = await fetch(url, {headers: {range: 'bytes=5000-'}});

    expect(await readErrorCode(response)).toBe('range_not_satisfiable');
  });

  it('does not serve another file', async () => {
    const [first, second] = [await storeFile('photo'), await storeFile('photo')];

    const url = first.url.replace(first.file.params.mediaId, second.file.params.mediaId);

    expect(await readErrorCode(await fetch(url))).toBe('invalid_signature');
  });

  it('reports a file that is missing from the volume without its path', async () => {
    const {url} = await storeFile('photo');
    await server.context.mediaVolume.removePath(`u/${client.account.id}`);

    expect(await (await fetch(url)).json()).toEqual({
      code: 'not_found',
      message: expect.not.stringContaining(server.context.config.mediaDirectory),
    });
  });

  it('ends after its lifetime', async () => {
    const {url} = await storeFile('photo');

    server.clock.offsetMs = API_LIMITS.signedUrlLifetimeMs;

    expect(await readErrorCode(await fetch(url))).toBe('invalid_signature');
  });

  it('ends when its session signs out', async () => {
    const {url} = await storeFile('photo');

    await client.callEndpoint(accountEndpoints.signOut);

    expect(await readErrorCode(await fetch(url))).toBe('invalid_signature');
  });

  it('ends when the file expires', async () => {
    const {url} = await storeFile('photo', {timestamp: TEST_TIMESTAMP - 15 * DAY_MS + 1000});

    server.clock.offsetMs = 1000;

    expect(await readErrorCode(await fetch(url))).toBe('not_found');
  });
});

describe('a running download', () => {
  let file;
  let response;

  beforeEach(async () => {
    const stored = await storeFile('light_copy', {sizeBytes: UNBUFFERED_SIZE_BYTES});
    file = stored.file;
    response = await fetch(stored.url);
  });

  it('is aborted when its session signs out', async () => {
    await client.callEndpoint(accountEndpoints.signOut);

    await expect(response.blob()).rejects.toThrow('terminated');
  });

  it('is aborted when the file is deleted', async () => {
    await client.callEndpoint(mediaEndpoints.deleteMedia, {params: file.params});

    await expect(response.blob()).rejects.toThrow('terminated');
  });

  it('is aborted when the account is deleted', async () => {
    await client.callEndpoint(accountEndpoints.deleteAccount);

    await expect(response.blob()).rejects.toThrow('terminated');
  });

  it('outlasts the lifetime of its URL', async () => {
    server.clock.offsetMs = API_LIMITS.signedUrlLifetimeMs;

    expect(file.bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });
});
