import {RecordingHarness} from '../../../../dev/testing/RecordingHarness';
import {selectSegments} from '../segmentQueries';

let harness: RecordingHarness;

beforeEach(async () => {
  harness = await RecordingHarness.create();
});

const readDurations = async () =>
  (await harness.readSegments()).map(segment => Math.round(segment.durationS));

describe('segments', () => {
  it('finishes a 60 s segment with sound each minute', async () => {
    await harness.startTrip();
    await harness.advanceSeconds(125);

    expect(await harness.readSegments()).toMatchObject([
      {
        state: 'complete',
        durationS: expect.closeTo(60, 0),
        hasAudio: true,
        sizeBytes: expect.closeTo(60_000_000, -4),
      },
      {state: 'complete', durationS: expect.closeTo(60, 0)},
      {state: 'writing'},
    ]);
  });

  it('prepares the next segment while the current one is written', async () => {
    await harness.startTrip();

    const segments = await selectSegments(harness.services.database, 'ORDER BY state');
    expect(segments.map(segment => segment.state)).toEqual(['prepared', 'writing']);
  });

  it('starts each segment as the previous one ends', async () => {
    await harness.startTrip();
    await harness.advanceSeconds(61);

    const [first, second] = await harness.readSegments();
    expect(second!.startedAt - first!.startedAt).toBe(60_000);
  });

  it('leaves only complete segments when the trip stops', async () => {
    await harness.startTrip();
    await harness.advanceSeconds(70);
    await harness.services.recorder.stopTrip();

    expect(await selectSegments(harness.services.database, 'ORDER BY started_at')).toMatchObject([
      {state: 'complete'},
      {state: 'complete', durationS: expect.closeTo(10, 0)},
    ]);
  });

  it('keeps no segment that was closed before its first frame', async () => {
    await harness.startTrip();
    await harness.services.recorder.stopTrip();

    expect(await harness.platform.fileSystem.listFiles('segments')).toEqual([]);
  });

  it('holds the orientation of the start for the whole trip', async () => {
    harness.platform.camera.orientation = 'left';
    await harness.startTrip();
    harness.platform.camera.orientation = 'up';
    await harness.services.settings.updateSettings({videoQuality: '720p'});
    await harness.advanceSeconds(1);

    expect(harness.platform.camera.configuration).toMatchObject({
      quality: '720p',
      orientation: 'left',
    });
  });
});

describe('finalizeSegmentsAt', () => {
  const finalizeAfter = (delayS: number) => {
    const {recorder} = harness.services;
    return recorder.finalizeSegmentsAt(recorder.getTimestamp() + delayS * 1000);
  };

  it('postpones a rollover that falls before timestamp', async () => {
    await harness.startTrip();
    await harness.advanceSeconds(55);
    await Promise.all([finalizeAfter(10), harness.advanceSeconds(10)]);

    expect(await readDurations()).toEqual([65, 0]);
  });

  it('resolves with the segment already complete', async () => {
    await harness.startTrip();
    await harness.advanceSeconds(20);
    const [segments] = await Promise.all([
      finalizeAfter(10).then(() => harness.readSegments()),
      harness.advanceSeconds(10),
    ]);

    expect(segments[0]).toMatchObject({state: 'complete', durationS: expect.closeTo(30, 0)});
  });

  it('extends the hold for a later timestamp', async () => {
    await harness.startTrip();
    await Promise.all([finalizeAfter(10), finalizeAfter(18), harness.advanceSeconds(18)]);

    expect(await readDurations()).toEqual([18, 0]);
  });

  it('postpones a change of quality until timestamp', async () => {
    await harness.startTrip();
    const finalization = finalizeAfter(10);
    await harness.advanceSeconds(3);
    await harness.services.settings.updateSettings({videoQuality: '720p'});
    await Promise.all([finalization, harness.advanceSeconds(8)]);

    expect(await readDurations()).toEqual([10, 0]);
    expect(harness.platform.camera.configuration?.quality).toBe('720p');
  });

  it('resolves early when the trip stops', async () => {
    await harness.startTrip();
    const finalization = finalizeAfter(10);
    await harness.advanceSeconds(4);
    await Promise.all([harness.services.recorder.stopTrip(), finalization]);

    expect(await readDurations()).toEqual([4]);
  });
});

describe.each(['ios', 'android'] as const)('background on %s', operatingSystem => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    harness.platform.device.setOperatingSystem(operatingSystem);
  });

  const driveInBackground = async (durationS: number) => {
    harness.platform.appLifecycle.setForeground(false);
    await harness.drive(durationS);
    harness.platform.appLifecycle.setForeground(true);
    await harness.advanceSeconds(0);
  };

  it('stores the trip as paused', async () => {
    await harness.startTrip();
    harness.platform.appLifecycle.setForeground(false);
    await harness.advanceSeconds(0);

    expect((await harness.readLastTrip()).state).toBe('paused');
  });

  it('closes the camera', async () => {
    await harness.startTrip();
    harness.platform.appLifecycle.setForeground(false);
    await harness.advanceSeconds(0);

    expect(harness.platform.camera.configuration).toBeNull();
  });

  it('logs points but no video', async () => {
    await harness.startTrip();
    await harness.drive(10);
    await driveInBackground(120);

    const [before, after] = await harness.readSegments();
    expect(after!.startedAt - before!.startedAt - before!.durationS * 1000).toBeCloseTo(
      120_000,
      -3,
    );
    expect(await harness.readPoints()).toHaveLength(130);
  });

  it.each([
    [14, ['camera_paused']],
    [15, []],
  ])('%d s after the return has the warnings %j', async (durationS, expected) => {
    await harness.startTrip();
    await driveInBackground(5);
    await harness.advanceSeconds(durationS);

    expect(harness.activeTrip.warnings).toEqual(expected);
  });
});

describe('permissions', () => {
  it('logs the route only when the camera is denied', async () => {
    harness.platform.permissions.statuses.camera = 'blocked';
    await harness.startTrip();
    await harness.drive(5);

    expect(harness.activeTrip.warnings).toEqual(['camera_denied']);
    expect(await harness.readSegments()).toEqual([]);
    expect(await harness.readPoints()).toHaveLength(5);
  });

  it('records without sound when the microphone is denied', async () => {
    harness.platform.permissions.statuses.microphone = 'blocked';
    await harness.startTrip();

    expect(await harness.readSegments()).toMatchObject([{state: 'writing', hasAudio: false}]);
  });

  it('records without sound when isMicrophoneEnabled is false', async () => {
    await harness.services.settings.updateSettings({isMicrophoneEnabled: false});
    await harness.startTrip();

    expect(harness.platform.camera.configuration?.hasAudio).toBe(false);
  });
});
