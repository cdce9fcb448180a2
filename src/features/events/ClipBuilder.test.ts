import {getClipDurationS} from '@dashcam/core/events/clipSpans';

import {createBumpPhase} from '../../../dev/testing/createTestSamples';
import {
  driveThrough,
  EVENT_CLOSE_S,
  readLatestEvent,
  recordImpact,
} from '../../../dev/testing/eventHarness';
import {RecordingHarness} from '../../../dev/testing/RecordingHarness';
import {waitForDelay} from '../../concurrency/waitForDelay';
import {probeVideo} from '../video/probeVideo';

let phone;

beforeEach(async () => {
  phone = await RecordingHarness.create();
});

afterEach(() => jest.restoreAllMocks());

async function driveIntoShock(leadS, phase?) {
  await phone.startTrip();
  await phone.drive(leadS - 2);
  await driveThrough(phone, phase);
}

/** The whole seconds of the clip file before and after the event. */
async function readClipCoverage() {
  const {event, record} = await readLatestEvent(phone);
  const {durationS} = await probeVideo(phone.platform.fileSystem, event.clipPath);
  expect(durationS).toBeCloseTo(getClipDurationS(record.clipSpans));
  const beforeS = (record.timestamp - record.clipSpans[0].timestamp) / 1000;
  return {beforeS: Math.round(beforeS), afterS: Math.round(durationS - beforeS)};
}

async function readProtection() {
  return (await phone.readSegments()).map(segment => segment.isProtected);
}

describe('timing', () => {
  async function readIsClipPending() {
    return (await readLatestEvent(phone)).event.isClipPending;
  }

  it('finishes the clip when the post-roll ends', async () => {
    await driveIntoShock(20);

    await phone.drive(10);

    expect(await readIsClipPending()).toBe(false);
  });

  it('makes the clip pending again for a trigger that merges after the post-roll', async () => {
    await driveIntoShock(20);
    await phone.drive(10);

    await driveThrough(phone);

    expect(await readIsClipPending()).toBe(true);
  });

  it('keeps the clip pending when a trigger merges during its downscale', async () => {
    const {clock, videoProcessor} = phone.platform;
    const transcodeVideo = videoProcessor.transcodeVideo.bind(videoProcessor);
    videoProcessor.transcodeVideo = (...parameters) =>
      waitForDelay(clock, 5000).then(() => transcodeVideo(...parameters));
    await driveIntoShock(20);
    await phone.drive(10);

    await driveThrough(phone);
    await phone.drive(3);

    expect(await readIsClipPending()).toBe(true);
  });
});

describe('coverage', () => {
  it('runs from 10 s before the event to 10 s after it', async () => {
    await recordImpact(phone);

    expect(await readClipCoverage()).toEqual({beforeS: 10, afterS: 10});
  });

  it('takes the pre-roll from the previous segment', async () => {
    await driveIntoShock(64);
    await phone.drive(EVENT_CLOSE_S);

    expect((await readLatestEvent(phone)).record.clipSpans).toHaveLength(2);
  });

  it('has no rollover inside the post-roll', async () => {
    await driveIntoShock(57);
    await phone.drive(EVENT_CLOSE_S);

    expect((await readLatestEvent(phone)).record.clipSpans).toHaveLength(1);
  });

  it('extends to 10 s after a merged trigger', async () => {
    await driveIntoShock(20);
    await phone.drive(9);
    await driveThrough(phone);
    await phone.drive(EVENT_CLOSE_S);

    expect(await readClipCoverage()).toEqual({beforeS: 10, afterS: 12 + 10});
  });

  it('starts with the trip when the trip has just started', async () => {
    await driveIntoShock(4);
    await phone.drive(EVENT_CLOSE_S);

    expect(await readClipCoverage()).toEqual({beforeS: 4, afterS: 10});
  });

  it('ends where the trip was stopped', async () => {
    await driveIntoShock(20);
    await phone.drive(3);
    await phone.services.recorder.stopTrip();
    await phone.platform.clock.settle();

    expect(await readClipCoverage()).toEqual({beforeS: 10, afterS: 4});
  });

  it('ends where the app went to the background', async () => {
    await driveIntoShock(20);
    await phone.drive(3);
    phone.platform.appLifecycle.setForeground(false);
    await phone.drive(EVENT_CLOSE_S);

    expect(await readClipCoverage()).toEqual({beforeS: 10, afterS: 4});
  });

  it('ends at the last written fragment after a kill', async () => {
    await driveIntoShock(20);
    await phone.drive(5);
    phone = await phone.relaunch();
    await phone.platform.clock.settle();

    expect(await readClipCoverage()).toEqual({beforeS: 10, afterS: 5});
  });

  it('is empty in route-only mode', async () => {
    phone.platform.permissions.statuses.camera = 'blocked';

    expect((await recordImpact(phone)).clipSpans).toEqual([]);
  });
});

describe('files', () => {
  it('downscales the clip to 480p', async () => {
    await recordImpact(phone);

    expect(phone.platform.videoProcessor.transcodes[0].options.maxDimensionPx).toBe(854);
  });

  it('keeps the unscaled clip when the downscale fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    phone.platform.videoProcessor.isFailing = true;
    await recordImpact(phone);

    expect(await readClipCoverage()).toEqual({beforeS: 10, afterS: 10});
  });

  it('keeps the unscaled clip when the downscale never finishes', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    phone.platform.videoProcessor.transcodeVideo = () => new Promise(() => undefined);
    await recordImpact(phone);
    await phone.platform.clock.advance(45_000);

    expect(await readClipCoverage()).toEqual({beforeS: 10, afterS: 10});
  });

  it('keeps the unscaled clip when the downscaled file is damaged', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const {fileSystem, videoProcessor} = phone.platform;
    videoProcessor.transcodeVideo = async (_, outputPath) => fileSystem.padFile(outputPath, 100);
    await recordImpact(phone);

    expect(await readClipCoverage()).toEqual({beforeS: 10, afterS: 10});
  });

  it('leaves no temporary file', async () => {
    await recordImpact(phone);

    expect(await phone.platform.fileSystem.listFiles('temporary/clips')).toEqual([]);
  });

  it('counts the clip in the storage usage', async () => {
    await recordImpact(phone);

    const {clipPath} = (await readLatestEvent(phone)).event;
    expect(phone.services.storage.usage.eventClipBytes).toBe(
      await phone.platform.fileSystem.getSizeBytes(clipPath),
    );
  });

  it('deletes the clip and the thumbnail with the event', async () => {
    const {id} = await recordImpact(phone);
    expect(await phone.platform.fileSystem.listFiles('events')).toHaveLength(2);

    await phone.services.events.deleteEvent(id);

    expect(await phone.platform.fileSystem.listFiles('events')).toEqual([]);
  });
});

describe('faults', () => {
  async function relaunchPhone(whileClosed?) {
    phone = await phone.relaunch(whileClosed);
    await phone.platform.clock.settle();
  }

  it('builds the clip once a full disk has room again', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(phone.platform.fileSystem, 'openWriter').mockRejectedValueOnce(new Error('ENOSPC'));
    await recordImpact(phone);

    await phone.platform.clock.advance(60_000);

    expect(await readClipCoverage()).toEqual({beforeS: 10, afterS: 10});
  });

  it('keeps the clip of an event whose deletion fails to commit', async () => {
    const {id} = await recordImpact(phone);
    const {sqlite} = phone.platform;
    const execute = sqlite.execute.bind(sqlite);
    jest.spyOn(sqlite, 'execute').mockImplementation((sql, parameters) => {
      sqlite.isDiskFull = sql === 'COMMIT';
      return execute(sql, parameters);
    });

    await expect(phone.services.events.deleteEvent(id)).rejects.toThrow('disk is full');

    expect(await readClipCoverage()).toEqual({beforeS: 10, afterS: 10});
  });

  it('deletes at launch the files that belong to no event', async () => {
    await recordImpact(phone);
    const expectedPaths = [...phone.platform.fileSystem.files.keys()];

    await relaunchPhone(({fileSystem}) => {
      fileSystem.padFile('events/deleted.mp4', 1);
      fileSystem.padFile('temporary/clips/unscaled.mp4', 1);
    });

    expect([...phone.platform.fileSystem.files.keys()]).toEqual(expectedPaths);
  });

  it('keeps at launch the thumbnail of a clip that the user freed', async () => {
    await recordImpact(phone);
    await phone.services.database.executeQuery('UPDATE trip_events SET clip_path = NULL');

    await relaunchPhone();

    const {thumbnailPath} = (await readLatestEvent(phone)).event;
    expect(phone.platform.fileSystem.files.has(thumbnailPath)).toBe(true);
  });

  it('extracts a missing thumbnail at launch', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    phone.platform.videoProcessor.isFailing = true;
    await recordImpact(phone);

    await relaunchPhone();

    expect((await readLatestEvent(phone)).event.thumbnailPath).not.toBeNull();
  });
});

describe('segments', () => {
  it('protects those that an impact overlaps', async () => {
    await driveIntoShock(124);
    await phone.drive(EVENT_CLOSE_S);

    expect(await readProtection()).toEqual([false, true, true, false]);
  });

  it('protects none for a minor shock', async () => {
    await driveIntoShock(64, createBumpPhase(5));
    await phone.drive(EVENT_CLOSE_S);

    expect(await readProtection()).toEqual([false, false, false]);
  });

  it('pins them only until the clip is built', async () => {
    const readPins = () => phone.services.database.executeQuery('SELECT id FROM segment_pins');
    await driveIntoShock(20, createBumpPhase(5));
    expect(await readPins()).toHaveLength(1);

    await phone.drive(EVENT_CLOSE_S);

    expect(await readPins()).toEqual([]);
  });
});
