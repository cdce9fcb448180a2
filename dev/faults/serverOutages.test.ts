import {existsSync, renameSync, symlinkSync} from 'node:fs';

import {startServerProcess} from '../server/testing/startServerProcess';
import {readLatestEvent} from '../testing/eventHarness';
import {findCloudViolations} from './cloudInvariants';
import {InterruptedUpload} from './InterruptedUpload';
import {TcpProxy} from './TcpProxy';

const RETRY_CYCLE_MS = 62_000;
/** Linux answers every write to this device with ENOSPC. */
const FULL_DEVICE_PATH = '/dev/full';

let storageOwner;
let databaseProxy;
let server;
let upload;

function startServer(port) {
  const {mediaDirectory} = storageOwner;
  const environment = {LOG_LEVEL: 'silent'};
  return startServerProcess({port, databaseUrl: databaseProxy.url, mediaDirectory, environment});
}

async function expectResumedUpload() {
  const {phone, offsetsBytes} = upload;
  const {services, platform} = phone;
  expect((await readLatestEvent(phone)).event.hasCloudClip).toBe(true);
  expect(await findCloudViolations({services, fileSystem: platform.fileSystem})).toEqual([]);
  expect(offsetsBytes.filter(offsetBytes => offsetBytes === 0)).toHaveLength(1);
}

beforeAll(async () => {
  storageOwner = await startServerProcess();
  databaseProxy = new TcpProxy(new URL(storageOwner.databaseUrl));
  await databaseProxy.start();
  server = await startServer(0);
});

beforeEach(async () => {
  upload = await InterruptedUpload.signIn(server);
});

afterAll(async () => {
  await server.close();
  await databaseProxy.stop();
  await storageOwner.close();
});

it('resumes an upload after the server is killed', async () => {
  await upload.recordImpact(() => server.kill());

  server = await startServer(Number(new URL(server.url).port));
  await upload.phone.platform.clock.advance(RETRY_CYCLE_MS);

  await expectResumedUpload();
});

it('resumes an upload after the database has dropped and refused connections', async () => {
  await upload.recordImpact(() => databaseProxy.stop());

  await databaseProxy.start();
  await upload.phone.platform.clock.advance(RETRY_CYCLE_MS);

  await expectResumedUpload();
});

(existsSync(FULL_DEVICE_PATH) ? it : it.skip)(
  'resumes an upload after the media volume was full for longer than the retries last',
  async () => {
    const {phone} = upload;
    const savedPath = `${server.mediaDirectory}/saved`;
    await upload.recordImpact(async () => {
      const partialPath = upload.getPartialPath();
      renameSync(partialPath, savedPath);
      symlinkSync(FULL_DEVICE_PATH, partialPath);
      // The request in progress has the real file open, so it has to be cut.
      throw new Error('Connection lost');
    });
    await phone.platform.clock.advance(2 * RETRY_CYCLE_MS);
    const statuses = await phone.services.uploadQueue.readJobStatuses('event_clip');
    expect([...statuses.values()]).toMatchObject([{state: 'failed'}]);

    renameSync(savedPath, upload.getPartialPath());
    await phone.startTrip();
    await phone.services.recorder.stopTrip();
    await phone.platform.clock.advance(RETRY_CYCLE_MS);

    await expectResumedUpload();
  },
);
