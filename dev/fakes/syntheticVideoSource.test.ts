import {probeVideo} from '../../src/features/video/probeVideo';
import {createFakePlatform} from './createFakePlatform';
import {createSyntheticVideoSource} from './syntheticVideoSource';

async function recordVideo(durationMs: number) {
  const {camera, clock, fileSystem} = await createFakePlatform({
    videoSource: createSyntheticVideoSource(),
  });
  const session = await camera.openSession(
    {hasCabinCamera: false, hasAudio: false, quality: '720p', bitrateBps: 4e6, orientation: 'up'},
    jest.fn(),
  );
  const recorder = await session.createRecorder('road', 'segment.mp4', 60);
  await recorder.start(jest.fn());
  await clock.advance(durationMs);
  return probeVideo(fileSystem, 'segment.mp4');
}

it('writes a playable file of the recorded duration', async () => {
  expect(await recordVideo(60_000)).toMatchObject({status: 'playable', durationS: 60});
});

it('keeps an unfinished file playable up to its last fragment', async () => {
  expect(await recordVideo(20_000)).toMatchObject({status: 'playable', durationS: 19});
});
