import {FakeFileSystem} from '../../../dev/fakes/FakeFileSystem';
import {readPackets} from '../../../dev/testing/videoFixtures/readPackets';
import {readVideoFixture} from '../../../dev/testing/videoFixtures/videoFixtures';
import {joinVideos} from './joinVideos';

const FRAMES_PER_SECOND = 10;

/** `startsS` maps each fixture's name to the second at which it starts. */
async function joinAround(keyS, startsS, fileSystem = new FakeFileSystem()) {
  const sources = Object.entries(startsS).map(([name, startS]) => {
    const isDamaged = name === 'damaged';
    fileSystem.writeFile(
      name,
      isDamaged ? readVideoFixture('first').slice(0, 30_000) : readVideoFixture(name),
    );
    return {path: name, startedAt: startS * 1000};
  });
  const keyTimestamp = keyS * 1000;
  const video = await joinVideos(fileSystem, {
    outputPath: 'output',
    sources,
    keyTimestamp,
    fromTimestamp: keyTimestamp - 10_000,
    toTimestamp: keyTimestamp + 10_000,
  });
  return video && {...video, bytes: await fileSystem.readFile('output')};
}

async function readFrames(bytes) {
  return (await readPackets(bytes, 'video')).map(packet => packet.content);
}

async function readFixtureFrames(name, fromS, toS) {
  const frames = await readFrames(readVideoFixture(name));
  return frames.slice(fromS * FRAMES_PER_SECOND, toS * FRAMES_PER_SECOND);
}

it('copies the frames of the window from one source', async () => {
  const {bytes} = await joinAround(12, {first: 0});

  expect(await readFrames(bytes)).toEqual(await readFixtureFrames('first', 2, 22));
});

it('widens the window to key frames', async () => {
  const {spans} = await joinAround(12.5, {first: 0});

  expect(spans).toEqual([{offsetS: 0, durationS: expect.closeTo(21), timestamp: 2000}]);
});

describe('across a segment boundary', () => {
  const joinAcrossBoundary = () => joinAround(28, {first: 0, second: 25});

  it('copies the end of the first source and the start of the second', async () => {
    const {bytes} = await joinAcrossBoundary();

    expect(await readFrames(bytes)).toEqual([
      ...(await readFixtureFrames('first', 18, 24)),
      ...(await readFixtureFrames('second', 0, 13)),
    ]);
  });

  it('spaces the frames evenly from zero', async () => {
    const packets = await readPackets((await joinAcrossBoundary()).bytes, 'video');

    expect(packets.map(packet => packet.timestampS)).toEqual(
      packets.map((_, index) => expect.closeTo(index / FRAMES_PER_SECOND)),
    );
  });

  it('keeps the sound as long as the video', async () => {
    const packets = await readPackets((await joinAcrossBoundary()).bytes, 'audio');

    expect(packets.at(-1).timestampS - packets[0].timestampS).toBeCloseTo(19, 0);
  });

  it('maps each part to its recording time', async () => {
    expect((await joinAcrossBoundary()).spans).toEqual([
      {offsetS: 0, durationS: expect.closeTo(6), timestamp: 18_000},
      {offsetS: expect.closeTo(6), durationS: expect.closeTo(13), timestamp: 25_000},
    ]);
  });
});

it('starts at the first frame when the source starts inside the window', async () => {
  const {bytes} = await joinAround(3, {first: 0});

  expect(await readFrames(bytes)).toEqual(await readFixtureFrames('first', 0, 13));
});

it('copies what a truncated fragmented source holds', async () => {
  const {bytes} = await joinAround(27, {first: 0, 'truncated-fragmented': 24});

  expect(await readFrames(bytes)).toEqual([
    ...(await readFixtureFrames('first', 17, 24)),
    ...(await readFixtureFrames('truncated-fragmented', 0, 7)),
  ]);
});

it('keeps only the source with the key moment when the resolution changes', async () => {
  const {bytes} = await joinAround(26, {first: 0, smaller: 24});

  expect(await readFrames(bytes)).toEqual(await readFixtureFrames('smaller', 0, 12));
});

it('keeps the frames of a source without sound', async () => {
  const {bytes} = await joinAround(14, {silent: 0, first: 12});

  expect(await readFrames(bytes)).toHaveLength(20 * FRAMES_PER_SECOND);
});

it('starts the sound where the first source with sound starts', async () => {
  const {bytes} = await joinAround(14, {silent: 0, first: 12});

  expect((await readPackets(bytes, 'audio'))[0].timestampS).toBeCloseTo(8, 0);
});

it('skips a damaged source', async () => {
  const {bytes} = await joinAround(26, {first: 0, damaged: 24});

  expect(await readFrames(bytes)).toEqual(await readFixtureFrames('first', 16, 24));
});

it('returns null when the only source is damaged', async () => {
  expect(await joinAround(5, {damaged: 0})).toBeNull();
});

it('returns null when the only source ends before the window', async () => {
  expect(await joinAround(40, {first: 0})).toBeNull();
});

it('returns the size of the output file', async () => {
  const {bytes, sizeBytes} = await joinAround(12, {first: 0});

  expect(sizeBytes).toBe(bytes.length);
});

it('rejects when the output does not fit on the disk', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const fileSystem = new FakeFileSystem();
  fileSystem.capacityBytes = readVideoFixture('first').length + 1000;

  await expect(joinAround(12, {first: 0}, fileSystem)).rejects.toThrow('Writing path (output)');
});
