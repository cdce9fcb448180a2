import fc from 'fast-check';

import {FakeFileSystem} from '../../../dev/fakes/FakeFileSystem';
import {readVideoFixture} from '../../../dev/testing/videoFixtures/videoFixtures';
import {probeVideo} from './probeVideo';

function probeBytes(bytes) {
  const fileSystem = new FakeFileSystem();
  fileSystem.writeFile('video.mp4', bytes);
  return probeVideo(fileSystem, 'video.mp4');
}

it('returns the duration and size of a complete file', async () => {
  const bytes = readVideoFixture('first');

  expect(await probeBytes(bytes)).toEqual({
    status: 'playable',
    durationS: 24,
    sizeBytes: bytes.length,
  });
});

it('returns the duration that a truncated fragmented file holds', async () => {
  expect(await probeBytes(readVideoFixture('truncated-fragmented'))).toMatchObject({durationS: 7});
});

it('reports a truncated unfragmented file as damaged', async () => {
  const actual = await probeBytes(readVideoFixture('first').slice(0, 30_000));

  expect(actual).toEqual({status: 'damaged', sizeBytes: 30_000});
});

it('reports a file that does not exist as missing', async () => {
  expect(await probeVideo(new FakeFileSystem(), 'video.mp4')).toEqual({status: 'missing'});
});

it('finds a fragmented file playable wherever it is cut after its first fragment', async () => {
  const bytes = readVideoFixture('truncated-fragmented');

  await fc.assert(
    fc.asyncProperty(fc.integer({min: 5000, max: bytes.length}), async sizeBytes => {
      expect((await probeBytes(bytes.slice(0, sizeBytes))).status).toBe('playable');
    }),
    {seed: 1, numRuns: 200},
  );
});
