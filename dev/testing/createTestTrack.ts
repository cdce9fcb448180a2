import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';

import {offsetCoordinates} from '../simulator/displacement';

/** A precise fix in São Paulo, heading east at 10 m/s. */
export function createTestPoint(overrides: Partial<TrackPoint> = {}): TrackPoint {
  return {
    timestamp: Date.UTC(2027, 0, 10, 12),
    latitude: -23.55,
    longitude: -46.63,
    altitudeM: 760,
    speedMps: 10,
    accuracyM: 5,
    headingDeg: 90,
    ...overrides,
  };
}

interface TestTrackOptions extends Partial<Omit<TrackPoint, 'timestamp'>> {
  pointCount: number;
  startedAt?: number;
  intervalMs?: number;
  /** Changes to the point at `index`. Its speed and heading decide where the next point lies. */
  getOverrides?: (index: number) => Partial<TrackPoint>;
}

/** A noiseless track whose positions agree with its speeds and headings. */
export function createTestTrack(options: TestTrackOptions): TrackPoint[] {
  const {pointCount, startedAt, intervalMs = 1000, getOverrides, ...fields} = options;
  const first = createTestPoint(fields);
  let position = {latitude: first.latitude, longitude: first.longitude};
  return Array.from({length: pointCount}, (_, index) => {
    const timestamp = (startedAt ?? first.timestamp) + index * intervalMs;
    const point = {...first, ...position, timestamp, ...getOverrides?.(index)};
    const stepM = ((point.speedMps ?? 0) * intervalMs) / 1000;
    const headingRad = ((point.headingDeg ?? 0) * Math.PI) / 180;
    position = offsetCoordinates(position, {
      eastM: stepM * Math.sin(headingRad),
      northM: stepM * Math.cos(headingRad),
    });
    return point;
  });
}
