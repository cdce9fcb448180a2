import {observable, runInAction} from 'mobx';

import {RecordingHarness} from '../../../../dev/testing/RecordingHarness';
import {createRecordingServices} from '../createRecordingServices';

async function startDualCameraTrip({isSupported = true, isPro = true, isEnabled = true} = {}) {
  const harness = await RecordingHarness.create();
  const {platform, services} = harness;
  const entitlement = observable({tier: isPro ? 'pro' : 'free'});
  platform.camera.isDualCameraSupported = isSupported;
  await services.settings.updateSettings({isDualCameraEnabled: isEnabled});
  const {recorder, storage} = createRecordingServices({
    ...services,
    account: {accountId: 'account-1', entitlement},
  });
  await recorder.startTrip();
  await platform.clock.advance(0);
  return {harness, entitlement, recorder, storage, ...platform};
}

it('records both cameras, with sound on the road camera only', async () => {
  const {harness, clock} = await startDualCameraTrip();
  await clock.advance(61_000);

  expect((await harness.readSegments()).slice(0, 2)).toMatchObject([
    {camera: 'road', state: 'complete', hasAudio: true},
    {camera: 'cabin', state: 'complete', hasAudio: false},
  ]);
});

it('counts both cameras toward loop storage', async () => {
  const {storage, clock} = await startDualCameraTrip();
  await clock.advance(61_000);

  expect(storage.usage.loopVideoBytes).toBeCloseTo(120_000_000, -5);
});

it('halves remainingRecordingS', async () => {
  const singleCamera = await startDualCameraTrip({isEnabled: false});
  const dualCamera = await startDualCameraTrip();

  expect(dualCamera.storage.remainingRecordingS).toBe(singleCamera.storage.remainingRecordingS / 2);
});

it('takes day photos from the road camera only', async () => {
  const {harness, clock, videoProcessor} = await startDualCameraTrip();
  await clock.advance(61_000);

  const [roadSegment] = await harness.readSegments();
  expect(videoProcessor.extractedFrames).toMatchObject([{videoPath: roadSegment!.localPath}]);
});

it.each([{isSupported: false}, {isPro: false}, {isEnabled: false}])(
  'records the road camera alone with %p',
  async options => {
    const {camera} = await startDualCameraTrip(options);

    expect(camera.configuration?.hasCabinCamera).toBe(false);
  },
);

it.each([{isSupported: false}, {isPro: false}])('is not offered with %p', async options => {
  const {recorder} = await startDualCameraTrip(options);

  expect(recorder.isDualCameraOffered).toBe(false);
});

it('falls back to the road camera when Pro ends during the trip', async () => {
  const {camera, clock, entitlement, recorder} = await startDualCameraTrip();
  runInAction(() => (entitlement.tier = 'free'));
  await clock.advance(0);

  expect(camera.configuration?.hasCabinCamera).toBe(false);
  expect(recorder.activeTrip?.video.status).toBe('recording');
});

it('falls back to the road camera at once after an error', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const {camera, clock, recorder} = await startDualCameraTrip();
  camera.setFault('failed');
  camera.setFault(null);
  await clock.advance(0);

  expect(camera.recordingPaths).toHaveLength(1);
  expect(recorder.activeTrip?.warnings).toEqual(['cabin_failed']);
});

it('gives up the cabin camera, then 1080p, against heat', async () => {
  const {camera, clock} = await startDualCameraTrip();
  camera.setFault('overheated');
  await clock.advance(5_000);

  expect(camera.openedConfigurations).toMatchObject([
    {hasCabinCamera: true, quality: '1080p'},
    {hasCabinCamera: false, quality: '1080p'},
    {hasCabinCamera: false, quality: '720p'},
  ]);
});
