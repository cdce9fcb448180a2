import fc from 'fast-check';

import {offsetCoordinates} from '../../../dev/simulator/displacement';
import {createTestTrack} from '../../../dev/testing/createTestTrack';
import type {TrackPoint} from './trackPoint';
import {
  computeTrackStatistics,
  sumTrackStatistics,
  TrackStatisticsAccumulator,
} from './trackStatistics';

/** Adds seeded, uniform noise of up to `amplitudeM` to each position and altitude. */
function addNoise(points: TrackPoint[], amplitudeM: number): TrackPoint[] {
  const noiseM = fc
    .noBias(fc.integer({min: -100, max: 100}))
    .map(percent => (percent * amplitudeM) / 100);
  const samples = fc.sample(fc.tuple(noiseM, noiseM, noiseM), {seed: 1, numRuns: points.length});
  return points.map((point, index) => {
    const [eastM, northM, upM] = samples[index]!;
    return {
      ...point,
      ...offsetCoordinates(point, {eastM, northM}),
      altitudeM: point.altitudeM! + upM,
    };
  });
}

function removeSpeeds(points: TrackPoint[]): TrackPoint[] {
  return points.map(point => ({...point, speedMps: null}));
}

const steadyTrack = createTestTrack({pointCount: 601, speedMps: 15});

describe('distance', () => {
  it.each([
    ['with speeds', steadyTrack],
    ['without speeds', removeSpeeds(steadyTrack)],
    ['with 2 m of noise', addNoise(steadyTrack, 2)],
  ])('is within 1%% %s', (_, points) => {
    expect(Math.abs(computeTrackStatistics(points).distanceM - 9000)).toBeLessThan(90);
  });

  it('counts movement slower than walking', () => {
    const points = createTestTrack({pointCount: 3001, speedMps: 0.4});

    expect(computeTrackStatistics(points).distanceM).toBeGreaterThan(1150);
  });

  it('leaves out a correction of the position', () => {
    const points = steadyTrack.map((point, index) =>
      index < 5 ? {...point, latitude: 10} : point,
    );

    expect(Math.abs(computeTrackStatistics(points).distanceM - 9000)).toBeLessThan(90);
  });

  it('leaves out a lasting jump of a parked receiver', () => {
    const parked = createTestTrack({pointCount: 60, speedMps: 0});
    const displaced = parked
      .slice(35)
      .map(point => ({...point, ...offsetCoordinates(point, {eastM: 400, northM: 0})}));

    expect(computeTrackStatistics([...parked.slice(0, 20), ...displaced]).distanceM).toBe(0);
  });

  it('bridges a tunnel with a straight line', () => {
    const points = [...steadyTrack.slice(0, 100), ...steadyTrack.slice(200)];

    expect(computeTrackStatistics(points).distanceM).toBeCloseTo(9000, 0);
  });
});

it('counts nothing during an hour of jitter without speeds', () => {
  const points = removeSpeeds(addNoise(createTestTrack({pointCount: 3600, speedMps: 0}), 12));

  expect(computeTrackStatistics(points)).toEqual({
    distanceM: 0,
    elevationGainM: 0,
    maxSpeedMps: 0,
    movingTimeS: 0,
  });
});

it('leaves a stop out of the moving time', () => {
  const points = createTestTrack({
    pointCount: 301,
    getOverrides: index => ({speedMps: index >= 100 && index < 200 ? 0 : 15}),
  });

  expect(Math.abs(computeTrackStatistics(points).movingTimeS - 200)).toBeLessThan(3);
});

describe('elevation gain', () => {
  const hills = createTestTrack({
    pointCount: 1800,
    getOverrides: index => ({altitudeM: 500 - 50 * Math.cos((index * 2 * Math.PI) / 600)}),
  });

  it('sums each hill from valley to peak', () => {
    expect(computeTrackStatistics(hills).elevationGainM).toBeCloseTo(300, 0);
  });

  it('stays within 10% under 5 m of noise', () => {
    expect(Math.abs(computeTrackStatistics(addNoise(hills, 5)).elevationGainM - 300)).toBeLessThan(
      30,
    );
  });

  it('does not read a missing altitude as sea level', () => {
    const points = steadyTrack.map((point, index) =>
      index % 9 ? point : {...point, altitudeM: null},
    );

    expect(computeTrackStatistics(points).elevationGainM).toBe(0);
  });
});

describe('top speed', () => {
  it('ignores a spike in the reported speed', () => {
    const points = steadyTrack.map((point, index) =>
      index === 50 ? {...point, speedMps: 60} : point,
    );

    expect(computeTrackStatistics(points).maxSpeedMps).toBeLessThan(16);
  });

  it('ignores a jump when speeds come from positions', () => {
    const points = removeSpeeds(steadyTrack).map((point, index) =>
      index === 50 ? {...point, ...offsetCoordinates(point, {eastM: 0, northM: 60})} : point,
    );

    expect(Math.abs(computeTrackStatistics(points).maxSpeedMps - 15)).toBeLessThan(1);
  });
});

it('estimates the current speed when none is reported', () => {
  const accumulator = new TrackStatisticsAccumulator();

  removeSpeeds(steadyTrack).forEach(point => accumulator.addPoint(point));

  expect(accumulator.getCurrentSpeedMps()).toBeCloseTo(15);
});

it('sums totals and keeps the highest top speed', () => {
  const part = {distanceM: 100, elevationGainM: 5, maxSpeedMps: 20, movingTimeS: 10};

  expect(sumTrackStatistics([part, {...part, maxSpeedMps: 8}])).toEqual({
    distanceM: 200,
    elevationGainM: 10,
    maxSpeedMps: 20,
    movingTimeS: 20,
  });
});
