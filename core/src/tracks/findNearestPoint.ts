import type {TrackPoint} from './trackPoint';

/** The point closest in time to `timestamp`; `null` for an empty route. */
export function findNearestPoint(
  route: readonly TrackPoint[],
  timestamp: number,
): TrackPoint | null {
  const getDistanceMs = (point: TrackPoint): number => Math.abs(point.timestamp - timestamp);
  return route.reduce<TrackPoint | null>(
    (nearest, point) =>
      nearest && getDistanceMs(nearest) <= getDistanceMs(point) ? nearest : point,
    null,
  );
}
