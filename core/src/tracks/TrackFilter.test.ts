import fc from 'fast-check';

import {offsetCoordinates} from '../../../dev/simulator/displacement';
import {createTestPoint, createTestTrack} from '../../../dev/testing/createTestTrack';
import {GPS_WEEK_ROLLOVER_MS} from './normalizeFix';
import {encodeTrackChunk} from './trackChunk';
import {TrackFilter} from './TrackFilter';
import type {TrackPoint} from './trackPoint';

const STARTED_AT = createTestPoint().timestamp;

/** Delivers one fix a second by the device's clock. */
function filterFixes(fixes: TrackPoint[], startedAt = STARTED_AT) {
  const filter = new TrackFilter('car', startedAt);
  const results = fixes.map((fix, index) => filter.processFix(fix, startedAt + index * 1000));
  return {
    points: results.flatMap(result => result.points),
    reasons: results.map(result => result.rejectionReason),
  };
}

function displaceFixes(fixes: TrackPoint[], fromIndex: number, toIndex: number, northM: number) {
  return fixes.map((fix, index) =>
    index >= fromIndex && index < toIndex
      ? {...fix, ...offsetCoordinates(fix, {eastM: 0, northM})}
      : fix,
  );
}

const track = createTestTrack({pointCount: 60});

it('keeps every fix of a clean track', () => {
  expect(filterFixes(track).points).toEqual(track);
});

it('holds the first fix until the second confirms it', () => {
  expect(filterFixes(track.slice(0, 2)).reasons).toEqual(['unconfirmed', null]);
});

describe('time', () => {
  it('rejects a fix cached before the trip started', () => {
    const cachedFix = createTestPoint({timestamp: STARTED_AT - 20_000});

    expect(filterFixes([cachedFix, ...track]).reasons[0]).toBe('cached');
  });

  it('records a route when the device clock is ten minutes ahead', () => {
    expect(filterFixes(track, STARTED_AT + 600_000).points).toEqual(track.slice(30));
  });

  it('names repeated and late fixes', () => {
    const {reasons} = filterFixes([...track.slice(0, 3), track[2]!, track[1]!]);

    expect(reasons.slice(3)).toEqual(['duplicate', 'out_of_order']);
  });

  it('corrects dates that are 1,024 weeks early', () => {
    const fixes = track.map(fix => ({...fix, timestamp: fix.timestamp - GPS_WEEK_ROLLOVER_MS}));

    expect(filterFixes(fixes).points).toEqual(track);
  });

  it('goes on after one fix dated in the future', () => {
    const futureFix = {...track[10]!, timestamp: STARTED_AT + 86_400_000};

    expect(filterFixes([...track.slice(0, 10), futureFix, ...track.slice(10)]).points).toEqual(
      track,
    );
  });

  it('keeps fixes that arrive only every five minutes', () => {
    const sparseTrack = createTestTrack({pointCount: 6, intervalMs: 300_000});

    expect(filterFixes(sparseTrack).points).toEqual(sparseTrack);
  });
});

describe('jumps', () => {
  it('rejects a jump of 4,800 km', () => {
    expect(filterFixes(displaceFixes(track, 20, 21, 4_800_000)).reasons[20]).toBe(
      'impossible_jump',
    );
  });

  it('leaves out a whole excursion of 150 m that lasts ten seconds', () => {
    const {points} = filterFixes(displaceFixes(track, 20, 30, 150));

    expect(points).toEqual([...track.slice(0, 20), ...track.slice(30)]);
  });

  it('drops a wrong first fix', () => {
    expect(filterFixes(displaceFixes(track, 0, 1, 5000)).points).toEqual(track.slice(1));
  });

  it('recovers every true fix after starting at a wrong position', () => {
    const {points} = filterFixes(displaceFixes(track, 0, 5, 500_000));

    expect(points.slice(5)).toEqual(track.slice(5));
  });

  it('follows a lasting correction of the position', () => {
    const fixes = displaceFixes(track, 30, 60, 200);

    expect(filterFixes(fixes).points.slice(30)).toEqual(fixes.slice(45));
  });

  it('keeps a track that crosses the antimeridian', () => {
    const fixes = createTestTrack({pointCount: 30, longitude: 179.999});

    expect(filterFixes(fixes).points).toEqual(fixes);
  });
});

describe('after a pause', () => {
  /** 30 fixes at `speedMps`, a pause of `pauseS` at `pausedSpeedMps`, and 30 more fixes. */
  function createPausedTrack(pauseS: number, speedMps: number, pausedSpeedMps = speedMps) {
    const isPaused = (index: number) => index >= 30 && index < 30 + pauseS;
    return createTestTrack({
      pointCount: 60 + pauseS,
      getOverrides: index => ({speedMps: isPaused(index) ? pausedSpeedMps : speedMps}),
    }).filter((_, index) => !isPaused(index));
  }

  it.each([40, 300])('of %d s, leaves out five fixes that are 2 km off', pauseS => {
    const fixes = createPausedTrack(pauseS, 1);

    const {points} = filterFixes(displaceFixes(fixes, 30, 35, 2000));

    expect(points).toEqual([...fixes.slice(0, 30), ...fixes.slice(35)]);
  });

  it('leaves out a jump of five fixes that spans the pause', () => {
    const fixes = createPausedTrack(300, 1);

    const {points} = filterFixes(displaceFixes(fixes, 28, 33, 2000));

    expect(points).toEqual([...fixes.slice(0, 28), ...fixes.slice(33)]);
  });

  it('keeps every fix of a vehicle that was faster meanwhile', () => {
    const fixes = createPausedTrack(300, 1, 20);

    expect(filterFixes(fixes).points).toEqual(fixes);
  });

  it('holds only the first fix of a vehicle that kept its speed', () => {
    const {reasons} = filterFixes(createPausedTrack(300, 20));

    expect(reasons.slice(30, 32)).toEqual(['unconfirmed', null]);
  });
});

describe('spikes', () => {
  it.each([1, 2, 3])('leaves out an excursion of 30 m that lasts %d fixes', fixCount => {
    const {points} = filterFixes(displaceFixes(track, 20, 20 + fixCount, 30));

    expect(points).toEqual([...track.slice(0, 20), ...track.slice(20 + fixCount)]);
  });

  it('names the reason', () => {
    expect(filterFixes(displaceFixes(track, 20, 21, 30)).reasons[20]).toBe('spike');
  });

  it('keeps every fix of a turn at 1 g', () => {
    const fixes = createTestTrack({
      pointCount: 30,
      speedMps: 30,
      accuracyM: 2,
      getOverrides: index => ({headingDeg: (index * 19) % 360}),
    });

    expect(filterFixes(fixes).points.slice(0, 25)).toEqual(fixes.slice(0, 25));
  });

  it.each([
    [33, 0],
    [0, 33],
  ])('holds no fix when the reported speed goes from %d to %d m/s', (firstMps, lastMps) => {
    const fixes = createTestTrack({
      pointCount: 10,
      getOverrides: index => ({speedMps: index < 5 ? firstMps : lastMps}),
    });

    expect(filterFixes(fixes).reasons.slice(1)).toEqual(Array(9).fill(null));
  });
});

describe('accuracy', () => {
  it('rejects a coarse fix among precise ones', () => {
    const fixes = [...track.slice(0, 5), {...track[5]!, accuracyM: 300}];

    expect(filterFixes(fixes).reasons[5]).toBe('inaccurate');
  });

  it('gives a route to a phone whose every fix is coarse', () => {
    const fixes = createTestTrack({pointCount: 60, accuracyM: 800});

    expect(filterFixes(fixes).points).toEqual(fixes.slice(15));
  });
});

describe('values', () => {
  it('rejects a position of exactly 0°, 0°', () => {
    expect(filterFixes([createTestPoint({latitude: 0, longitude: 0})]).reasons).toEqual([
      'invalid',
    ]);
  });

  it('turns a speed and heading of -1 into null', () => {
    const {points} = filterFixes(track.map(fix => ({...fix, speedMps: -1, headingDeg: -1})));

    expect(points[5]).toMatchObject({speedMps: null, headingDeg: null});
  });

  it('turns a zero speed into null while the positions keep their pace', () => {
    const fixes = [...track.slice(0, 5), {...track[5]!, speedMps: 0, headingDeg: 0}];

    expect(filterFixes(fixes).points[5]?.speedMps).toBeNull();
  });

  it('keeps the zero speed of a sudden stop', () => {
    const fixes = createTestTrack({
      pointCount: 8,
      getOverrides: index => ({speedMps: index < 5 ? 20 : 0}),
    });

    expect(filterFixes(fixes).points).toEqual(fixes);
  });

  it('returns only points that a chunk can hold, whatever the fixes', () => {
    const anyValue = fc.option(fc.double());
    const fixArbitrary = fc.record({
      timestamp: fc.oneof(fc.integer({min: STARTED_AT, max: STARTED_AT + 200_000}), fc.double()),
      latitude: fc.oneof(fc.double({min: 10, max: 10.01}), fc.double()),
      longitude: fc.oneof(fc.double({min: 10, max: 10.01}), fc.double()),
      altitudeM: anyValue,
      speedMps: anyValue,
      accuracyM: anyValue,
      headingDeg: anyValue,
    });
    fc.assert(
      fc.property(fc.array(fixArbitrary, {maxLength: 60, size: 'max'}), fixes => {
        const {points} = filterFixes(fixes);
        return points.length === 0 || encodeTrackChunk(points).length > 0;
      }),
      {seed: 1, numRuns: 500},
    );
  });
});
