import {API_LIMITS} from '@dashcam/core/api/limits';
import {mediaEndpoints} from '@dashcam/core/api/mediaEndpoints';
import {DAY_MS} from '@dashcam/core/durations';

import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {createTestFile, TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';
import {prepareClip, startUpload, uploadFile} from '../../../dev/server/testing/testUploads';

const server = setUpTestServer();
let client;

beforeEach(async () => {
  client = await signIn(server);
});

async function uploadPhoto(overrides) {
  const file = createTestFile('photo', overrides);
  await uploadFile(client, file);
  return {file, media: await client.callEndpoint(mediaEndpoints.getMedia, {params: file.params})};
}

async function listIds(kind, query = {}) {
  const {items} = await client.callEndpoint(mediaEndpoints.listMedia, {params: {kind}, query});
  return items.map(media => media.id);
}

describe('createMediaUpload', () => {
  it.each(['photo', 'light_copy'])('refuses a %s of a free account', async kind => {
    server.clock.offsetMs = 30 * DAY_MS;

    await expect(startUpload(client, createTestFile(kind))).rejects.toThrow('plan_required');
  });

  it('keeps a photo of an Essential account for 5 days', async () => {
    server.clock.offsetMs = 31 * DAY_MS;
    const timestamp = server.clock.getTimestamp();
    await server.context.database
      .updateTable('users')
      .set({plan: 'essential', planExpiresAt: timestamp + DAY_MS})
      .where('id', '=', client.account.id)
      .execute();

    const {media} = await uploadPhoto({timestamp});

    expect(media.expiresAt).toBe(timestamp + 5 * DAY_MS);
  });

  it('refuses a photo that is already past retention', async () => {
    const file = createTestFile('photo', {timestamp: TEST_TIMESTAMP - 15 * DAY_MS});

    await expect(startUpload(client, file)).rejects.toThrow('record_expired');
  });

  it('refuses a size above maxMediaBytes', async () => {
    const {params, body} = createTestFile('photo');
    const file = {params, body: {...body, sizeBytes: API_LIMITS.maxMediaBytes.photo + 1}};

    await expect(startUpload(client, file)).rejects.toThrow('payload_too_large');
  });

  it('refuses a file that was deleted', async () => {
    const {file} = await uploadPhoto();

    await client.callEndpoint(mediaEndpoints.deleteMedia, {params: file.params});

    await expect(startUpload(client, file)).rejects.toThrow('record_deleted');
  });
});

describe('a volume that has only its reserved space left', () => {
  const fullServer = setUpTestServer({MEDIA_RESERVED_BYTES: String(Number.MAX_SAFE_INTEGER)});

  it('refuses a photo', async () => {
    const driver = await signIn(fullServer);

    await expect(startUpload(driver, createTestFile('photo'))).rejects.toThrow('storage_full');
  });

  it('accepts an event clip', async () => {
    const driver = await signIn(fullServer);

    expect(await startUpload(driver, await prepareClip(driver))).toMatchObject({offsetBytes: 0});
  });
});

describe('quota', () => {
  /** Stores files from 3 and 2 minutes ago whose recorded sizes fill the quota. */
  async function fillQuota(kind) {
    const files = [3, 2].map(minutes =>
      createTestFile(kind, {timestamp: TEST_TIMESTAMP - minutes * 60_000}),
    );
    await Promise.all(files.map(file => uploadFile(client, file)));
    await server.context.database
      .updateTable('media')
      .set({sizeBytes: API_LIMITS.mediaQuotaBytes[kind] / 2})
      .where('userId', '=', client.account.id)
      .execute();
    return files.map(file => file.params.mediaId);
  }

  it('deletes the oldest light copy to make room for a newer one', async () => {
    const [, keptId] = await fillQuota('light_copy');
    const file = createTestFile('light_copy', {timestamp: TEST_TIMESTAMP});

    await uploadFile(client, file);

    expect(await listIds('light_copy')).toEqual([keptId, file.params.mediaId].sort());
  });

  it('refuses a light copy that is older than all stored ones', async () => {
    await fillQuota('light_copy');
    const file = createTestFile('light_copy', {timestamp: TEST_TIMESTAMP - DAY_MS});

    await expect(startUpload(client, file)).rejects.toThrow('quota_exceeded');
  });

  it('refuses a photo at the photo quota', async () => {
    await fillQuota('photo');
    const file = createTestFile('photo', {timestamp: TEST_TIMESTAMP});

    await expect(startUpload(client, file)).rejects.toThrow('quota_exceeded');
  });
});

describe('listMedia', () => {
  it('returns what was declared', async () => {
    const {file} = await uploadPhoto();

    const page = await client.callEndpoint(mediaEndpoints.listMedia, {params: {kind: 'photo'}});

    expect(page.items).toMatchObject([{...file.body, id: file.params.mediaId}]);
  });

  it('filters by tripId', async () => {
    const {media} = await uploadPhoto();
    await uploadPhoto();

    expect(await listIds('photo', {tripId: media.tripId})).toEqual([media.id]);
  });

  it('leaves out unfinished uploads', async () => {
    await startUpload(client, createTestFile('photo'));

    expect(await listIds('photo')).toEqual([]);
  });
});
