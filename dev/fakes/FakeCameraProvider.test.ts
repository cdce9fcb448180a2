import {createFakePlatform, relaunchFakePlatform} from './createFakePlatform';

const CONFIGURATION = {
  hasCabinCamera: false,
  hasAudio: true,
  quality: '1080p',
  bitrateBps: 8_000_000,
  orientation: 'up',
} as const;

async function startRecording() {
  const platform = await createFakePlatform();
  const onEvent = jest.fn();
  const onFinished = jest.fn();
  const session = await platform.camera.openSession(CONFIGURATION, onEvent);
  const recorder = await session.createRecorder('road', 'segment.mp4', 60);
  await recorder.start(onFinished);
  return {platform, onEvent, onFinished};
}

it('finishes the file after maxDurationS', async () => {
  const {platform, onFinished} = await startRecording();

  await platform.clock.advance(60_000);

  expect(onFinished.mock.calls).toEqual([[null]]);
});

it('leaves a partial file after a kill', async () => {
  const {platform} = await startRecording();
  await platform.clock.advance(20_000);

  const {fileSystem} = await relaunchFakePlatform(platform);

  expect(await fileSystem.getSizeBytes('segment.mp4')).toBeCloseTo(20e6, -5);
});

it('finishes with ENOSPC when the device fills', async () => {
  const {platform, onFinished} = await startRecording();
  platform.fileSystem.setFreeBytes(5e6);

  await platform.clock.advance(10_000);

  expect(onFinished.mock.calls).toEqual([
    [new Error('ENOSPC: no space left on device (segment.mp4)')],
  ]);
});

it('reports an interruption and its end', async () => {
  const {platform, onEvent} = await startRecording();

  platform.camera.setFault('overheated');
  platform.camera.setFault(null);

  expect(onEvent.mock.calls).toEqual([
    [{type: 'interrupted', reason: 'overheated'}],
    [{type: 'resumed'}],
  ]);
});

it('is interrupted when an iPhone leaves the foreground', async () => {
  const {platform, onEvent} = await startRecording();

  platform.appLifecycle.setForeground(false);

  expect(onEvent.mock.calls).toEqual([[{type: 'interrupted', reason: 'unavailable'}]]);
});
