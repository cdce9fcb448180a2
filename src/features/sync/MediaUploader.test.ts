import {randomBytes, randomUUID} from 'node:crypto';

import {API_LIMITS} from '@dashcam/core/api/limits';

import type {ServerProcess} from '../../../dev/server/testing/startServerProcess';
import {launchConnectedPhone, startFixedTimeServer} from '../../../dev/testing/connectedPhone';
import type {MediaFile} from './MediaUploader';
import {NetworkError} from './requestErrors';
import {classifyFailure} from './retryPolicy';

const TWO_CHUNK_BYTES = 5_000_100;

let server: ServerProcess;

beforeAll(async () => {
  server = await startFixedTimeServer();
});

afterAll(() => server.close());

async function createUploadContext(sizeBytes: number) {
  const phone = await launchConnectedPhone(server);
  const {clock, fileSystem, httpClient} = phone.platform;
  const bytes = randomBytes(sizeBytes);
  const file: MediaFile = {
    kind: 'light_copy',
    mediaId: randomUUID(),
    path: 'copy.mp4',
    tripId: (await phone.recordTrip()).id,
    camera: 'road',
    timestamp: clock.getTimestamp(),
    durationS: 60,
    position: null,
  };
  fileSystem.writeFile(file.path, bytes);
  const context = {signal: new AbortController().signal, onProgress: jest.fn()};
  return {
    clock,
    httpClient,
    onProgress: context.onProgress,
    uploadMedia: (changes: Partial<MediaFile> = {}) =>
      phone.services.mediaUploader.uploadMedia({...file, ...changes}, context),
    getPatchSizes: () =>
      httpClient.requests.filter(({method}) => method === 'PATCH').map(patch => patch.bodyBytes),
    isStoredInCloud: async () => {
      const response = await fetch(await phone.services.api.fetchMediaUrl(file.kind, file.mediaId));
      return bytes.equals(Buffer.from(await response.arrayBuffer()));
    },
  };
}

it('uploads a file over 5 MB in chunks', async () => {
  const {uploadMedia, getPatchSizes, isStoredInCloud} = await createUploadContext(TWO_CHUNK_BYTES);

  await uploadMedia();

  expect([getPatchSizes(), await isStoredInCloud()]).toEqual([[5_000_000, 100], true]);
});

it("resumes from the server's offset after a lost response", async () => {
  const {httpClient, uploadMedia, getPatchSizes} = await createUploadContext(TWO_CHUNK_BYTES);
  httpClient.selectFault = ({method}) => (method === 'PATCH' ? 'lost_response' : null);
  await expect(uploadMedia()).rejects.toBeInstanceOf(NetworkError);
  httpClient.selectFault = () => null;

  await uploadMedia();

  expect(getPatchSizes()).toEqual([5_000_000, 100]);
});

it('fetches a fresh URL when the signed one has expired', async () => {
  const {httpClient, uploadMedia, getPatchSizes, isStoredInCloud} = await createUploadContext(100);
  httpClient.fetchResponse = async (url, request) => {
    if (request.method === 'PATCH') {
      await server.setClockOffset(API_LIMITS.signedUrlLifetimeMs * 2);
    }
    return fetch(url, request);
  };

  await uploadMedia();

  expect([getPatchSizes(), await isStoredInCloud()]).toEqual([[100, 100], true]);
});

it('starts again when the bytes were corrupted in transit', async () => {
  const {httpClient, uploadMedia, getPatchSizes, isStoredInCloud} = await createUploadContext(100);
  httpClient.fetchResponse = (url, request) => {
    const isFirstPatch = request.method === 'PATCH' && getPatchSizes().length === 1;
    return fetch(url, isFirstPatch ? {...request, body: new Uint8Array(100)} : request);
  };

  await uploadMedia();

  expect(await isStoredInCloud()).toBe(true);
});

it('fails temporarily after three URLs that are all refused', async () => {
  const {httpClient, uploadMedia, getPatchSizes} = await createUploadContext(100);
  httpClient.fetchResponse = async (url, request) =>
    request.method === 'PATCH' ? new Response(null, {status: 403}) : fetch(url, request);

  const error = await uploadMedia().catch((reason: unknown) => reason);

  expect([getPatchSizes().length, classifyFailure(error, 0).status.state]).toEqual([3, 'pending']);
});

it('sends no bytes for a file that the server already has', async () => {
  const {uploadMedia, getPatchSizes} = await createUploadContext(100);
  await uploadMedia();

  await uploadMedia();

  expect(getPatchSizes()).toEqual([100]);
});

it('times out a transfer that makes no progress for 30 s', async () => {
  const {clock, httpClient, uploadMedia} = await createUploadContext(100);
  httpClient.selectFault = ({method}) => (method === 'PATCH' ? 'stalled' : null);

  const error = uploadMedia().catch((reason: unknown) => reason);
  await clock.advance(30_000);

  expect(await error).toBeInstanceOf(NetworkError);
});

it('does not time out a slow transfer that makes progress', async () => {
  const {clock, httpClient, uploadMedia, onProgress} = await createUploadContext(60_000);
  httpClient.uploadBytesPerSecond = 1000;

  await Promise.all([uploadMedia(), clock.advance(61_000)]);

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

it('fails temporarily for a clip whose event record has not arrived', async () => {
  const {uploadMedia} = await createUploadContext(100);

  const error = await uploadMedia({kind: 'event_clip'}).catch((reason: unknown) => reason);

  expect(classifyFailure(error, 0).status.state).toBe('pending');
});

it('fails permanently when the file is missing', async () => {
  const {uploadMedia} = await createUploadContext(100);

  const error = await uploadMedia({path: 'missing.mp4'}).catch((reason: unknown) => reason);

  expect(classifyFailure(error, 0).status).toMatchObject({
    state: 'rejected',
    errorCode: 'file_missing',
  });
});
