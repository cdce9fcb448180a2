import {RecordingHarness} from '../../../dev/testing/RecordingHarness';
import {selectSegments} from './segmentQueries';

let harness: RecordingHarness;

beforeEach(async () => {
  harness = await RecordingHarness.create();
});

const advanceSeconds = (durationS: number) => harness.platform.clock.advance(durationS * 1000);
const getActiveTrip = () => harness.services.recorder.activeTrip!;
const readDurations = async () =>
  (await harness.readSegments()).map(segment => Math.round(segment.durationS));

describe('segments', () => {
  it('finishes a 60 s segment with sound each minute', async () => {
    await harness.startTrip();
    await advanceSeconds(125);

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
    await advanceSeconds(61);

    const [first, second] = await harness.readSegments();
    expect(second!.startedAt - first!.startedAt).toBe(60_000);
  });

  it('leaves only complete segments when the trip stops', async () => {
    await harness.startTrip();
    await advanceSeconds(70);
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
    await advanceSeconds(1);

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
    await advanceSeconds(55);
    await Promise.all([finalizeAfter(10), advanceSeconds(10)]);

    expect(await readDurations()).toEqual([65, 0]);
  });

  it('resolves with the segment already complete', async () => {
    await harness.startTrip();
    await advanceSeconds(20);
    const [segments] = await Promise.all([
      finalizeAfter(10).then(() => harness.readSegments()),
      advanceSeconds(10),
    ]);

    expect(segments[0]).toMatchObject({state: 'complete', durationS: expect.closeTo(30, 0)});
  });

  it('extends the hold for a later timestamp', async () => {
    await harness.startTrip();
    await Promise.all([finalizeAfter(10), finalizeAfter(18), advanceSeconds(18)]);

    expect(await readDurations()).toEqual([18, 0]);
  });

  it('postpones a change of quality until timestamp', async () => {
    await harness.startTrip();
    const finalization = finalizeAfter(10);
    await advanceSeconds(3);
    await harness.services.settings.updateSettings({videoQuality: '720p'});
    await Promise.all([finalization, advanceSeconds(8)]);

    expect(await readDurations()).toEqual([10, 0]);
    expect(harness.platform.camera.configuration?.quality).toBe('720p');
  });

  it('resolves early when the trip stops', async () => {
    await harness.startTrip();
    const finalization = finalizeAfter(10);
    await advanceSeconds(4);
    await Promise.all([harness.services.recorder.stopTrip(), finalization]);

    expect(await readDurations()).toEqual([4]);
  });
});

describe('background', () => {
  const spendInBackground = async (durationS: number) => {
    harness.platform.appLifecycle.setForeground(false);
    await harness.drive(durationS);
    harness.platform.appLifecycle.setForeground(true);
    await advanceSeconds(0);
  };

  it('stores the trip as paused and closes the camera', async () => {
    await harness.startTrip();
    harness.platform.appLifecycle.setForeground(false);
    await advanceSeconds(0);

    expect((await harness.readLastTrip()).state).toBe('paused');
    expect(harness.platform.camera.configuration).toBeNull();
  });

  it('logs points but no video', async () => {
    await harness.startTrip();
    await harness.drive(10);
    await spendInBackground(120);

    const [before, after] = await harness.readSegments();
    expect(after!.startedAt - before!.startedAt - before!.durationS * 1000).toBeCloseTo(
      120_000,
      -3,
    );
    expect(await harness.readPoints()).toHaveLength(130);
  });

  it('shows camera_paused for 15 s after the return', async () => {
    await harness.startTrip();
    await spendInBackground(5);
    expect(getActiveTrip().warnings).toEqual(['camera_paused']);

    await advanceSeconds(15);
    expect(getActiveTrip().warnings).toEqual([]);
  });
});

describe('day photos', () => {
  const readPhotos = () =>
    harness.services.database.executeQuery('SELECT * FROM day_photos ORDER BY timestamp');

  it('saves one photo a minute at the position of its frame', async () => {
    await harness.startTrip();
    await harness.drive(121);

    const points = await harness.readPoints();
    expect(await readPhotos()).toMatchObject(
      [points[58]!, points[118]!].map(point => ({longitude: expect.closeTo(point.longitude, 3)})),
    );
  });

  it('saves a photo without a position when there is no fix', async () => {
    await harness.startTrip();
    await advanceSeconds(61);

    expect(await readPhotos()).toMatchObject([{latitude: null, longitude: null}]);
  });

  it('keeps recording when frame extraction fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    harness.platform.videoProcessor.isFailing = true;
    await harness.startTrip();
    await advanceSeconds(61);

    expect(await readDurations()).toEqual([60, 0]);
  });
});

describe('permissions', () => {
  it('logs the route only when the camera is denied', async () => {
    harness.platform.permissions.statuses.camera = 'blocked';
    await harness.startTrip();
    await harness.drive(5);

    expect(getActiveTrip().warnings).toEqual(['camera_denied']);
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
