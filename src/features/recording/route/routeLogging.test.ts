import {HOUR_MS} from '@dashcam/core/durations';
import {GPS_WEEK_ROLLOVER_MS} from '@dashcam/core/tracks/normalizeFix';

import {RecordingHarness} from '../../../../dev/testing/RecordingHarness';
import {listTailPoints, listTrackChunks} from '../trackQueries';

let harness: RecordingHarness;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  harness = await RecordingHarness.create();
  await harness.startTrip();
});

const readChunks = async () =>
  listTrackChunks(harness.services.database, (await harness.readLastTrip()).id);
const readOffsetsS = async () => {
  const {startedAt} = await harness.readLastTrip();
  return (await harness.readPoints()).map(point => (point.timestamp - startedAt) / 1000);
};

describe('storage of points', () => {
  it('commits each point before its fix is acknowledged', async () => {
    await harness.drive(5);

    expect(
      await listTailPoints(harness.services.database, harness.activeTrip.trip.id),
    ).toHaveLength(5);
  });

  it('seals a numbered chunk each minute and at the end', async () => {
    await harness.drive(130);
    await harness.services.recorder.stopTrip();

    expect(await readChunks()).toMatchObject([
      {sequenceNumber: 0, pointCount: 60},
      {sequenceNumber: 1, pointCount: 60},
      {sequenceNumber: 2, pointCount: 10},
    ]);
  });

  it('seals the tail when the signal is lost', async () => {
    await harness.drive(10);
    await harness.platform.clock.advance(75_000);

    expect(await readChunks()).toMatchObject([{pointCount: 10}]);
  });

  it('orders a batch and drops its duplicates', async () => {
    await harness.platform.clock.advance(3000);
    const {timestamp} = harness.createFix();
    const agesMs = [0, 2000, 1000, 1000];
    await harness.platform.location.emitFixes(
      agesMs.map(ageMs => harness.createFix({timestamp: timestamp - ageMs})),
    );

    expect(await readOffsetsS()).toEqual([1, 2, 3]);
  });
});

describe('bad fixes', () => {
  it('leaves out a cached fix', async () => {
    const {timestamp} = harness.createFix();
    await harness.platform.location.emitFixes([
      harness.createFix({timestamp: timestamp - HOUR_MS, latitude: -22}),
    ]);
    await harness.drive(3);

    expect(await readOffsetsS()).toEqual([1, 2, 3]);
  });

  it('leaves out an impossible jump', async () => {
    await harness.drive(3);
    await harness.drive(1, {latitude: 20});
    await harness.drive(1);

    expect(await readOffsetsS()).toEqual([1, 2, 3, 5]);
  });

  it('corrects a GPS week rollover', async () => {
    for (let fixIndex = 0; fixIndex < 2; fixIndex++) {
      const timestamp = harness.platform.clock.getTimestamp() + 1000 - GPS_WEEK_ROLLOVER_MS;
      await harness.drive(1, {timestamp});
    }

    expect(await readOffsetsS()).toEqual([1, 2]);
  });

  it('converts ellipsoidal height to height above sea level', async () => {
    // The EGM96 geoid lies 48 m above the ellipsoid in Innsbruck's valley.
    harness.position = {latitude: 47.27, longitude: 11.39};
    await harness.drive(2, {altitudeM: 1000, altitudeDatum: 'ellipsoid'});

    const [point] = await harness.readPoints();
    expect(point!.altitudeM).toBeCloseTo(952, -1);
  });

  it('measures a drive across the antimeridian by its true length', async () => {
    harness.position = {latitude: -17, longitude: 179.998};
    await harness.drive(61);

    expect(harness.activeTrip.trip.distanceM).toBeCloseTo(600, -2);
  });
});

describe('a change of the wall clock', () => {
  it.each([-HOUR_MS, HOUR_MS])('of %d ms leaves the points 1 s apart', async offsetMs => {
    await harness.drive(2);
    harness.platform.clock.jumpWallClock(offsetMs);
    await harness.drive(2);

    expect(await readOffsetsS()).toEqual([1, 2, 3, 4]);
  });

  it('does not shift fixes that carry satellite time', async () => {
    await harness.drive(2);
    const timestamp = harness.platform.clock.getTimestamp() + 1000;
    harness.platform.clock.jumpWallClock(-HOUR_MS);
    await harness.drive(1, {timestamp});

    expect(await readOffsetsS()).toEqual([1, 2, 3]);
  });

  it('leaves the segments consecutive', async () => {
    harness.platform.clock.jumpWallClock(-HOUR_MS);
    await harness.drive(61);

    const [first, second] = await harness.readSegments();
    expect(second!.startedAt - first!.startedAt).toBe(60_000);
  });

  it('counts as device sleep in the background', async () => {
    await harness.drive(2);
    harness.platform.appLifecycle.setForeground(false);
    harness.platform.clock.jumpWallClock(20_000);
    await harness.drive(1);

    expect(await readOffsetsS()).toEqual([1, 2, 23]);
  });
});

describe('a database that rejects writes', () => {
  beforeEach(async () => {
    await harness.drive(30);
    harness.platform.sqlite.isDiskFull = true;
    await harness.drive(100);
  });

  it('shows a warning', () => {
    expect(harness.activeTrip.warnings).toContain('route_unsaved');
  });

  it('loses no point once writes succeed', async () => {
    harness.platform.sqlite.isDiskFull = false;
    await harness.drive(1);

    expect(await harness.readPoints()).toHaveLength(131);
  });

  it('finalizes the segments once writes succeed', async () => {
    harness.platform.sqlite.isDiskFull = false;
    await harness.drive(10);

    expect((await harness.readSegments())[0]?.state).toBe('complete');
  });

  it('reports a stopped trip as unsaved', async () => {
    await harness.services.recorder.stopTrip();

    expect(harness.services.tripReports.report?.type).toBe('unsaved');
  });

  it('saves a stopped trip once writes succeed', async () => {
    await harness.services.recorder.stopTrip();
    harness.platform.sqlite.isDiskFull = false;
    await harness.platform.clock.advance(10_000);

    expect((await harness.readLastTrip()).state).toBe('ended');
    expect(await harness.readPoints()).toHaveLength(130);
  });
});

describe('gaps', () => {
  const stopAfterBackground = async (whileInBackground: () => Promise<void>) => {
    await harness.drive(5);
    harness.platform.appLifecycle.setForeground(false);
    await whileInBackground();
    harness.platform.appLifecycle.setForeground(true);
    await harness.services.recorder.stopTrip();
    return harness.services.tripReports.report;
  };

  it('reports background time without fixes', async () => {
    const report = await stopAfterBackground(() => harness.platform.clock.advance(300_000));

    expect(report).toMatchObject({type: 'background_gap', gapMs: 300_000});
  });

  it('reports nothing when fixes kept arriving', async () => {
    expect(await stopAfterBackground(() => harness.drive(90))).toBeNull();
  });

  it('reports nothing for a tunnel in the foreground', async () => {
    await harness.platform.clock.advance(120_000);

    expect(await stopAfterBackground(() => harness.drive(2))).toBeNull();
  });

  it('shows no speed 6 s after the last fix', async () => {
    await harness.drive(3);
    await harness.platform.clock.advance(6000);

    expect(harness.activeTrip.telemetry.readings).toMatchObject({hasSignal: false, speedMps: null});
  });

  it('warns while location services are off', async () => {
    harness.platform.location.isEnabled = false;
    await harness.platform.clock.advance(15_000);

    expect(harness.activeTrip.warnings).toEqual(['location_off']);
  });

  it('lists location_off before a warning of reduced video', async () => {
    harness.platform.location.isEnabled = false;
    harness.platform.camera.setFault('audio_in_use');
    await harness.advanceSeconds(15);

    expect(harness.activeTrip.warnings).toEqual(['location_off', 'audio_interrupted']);
  });
});
