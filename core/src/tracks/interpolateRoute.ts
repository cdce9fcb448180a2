import {interpolateCoordinates} from './geodesy';
import type {Route, RouteVertex} from './route';

/** Where the route is at `timestamp`, clamped to its ends; `null` for an empty route. */
export function getVertexAtTimestamp(route: Route, timestamp: number): RouteVertex | null {
  return interpolateRoute(route, 'timestamp', timestamp);
}

/** Where the route first reaches `distanceM`, clamped to its ends; `null` for an empty route. */
export function getVertexAtDistance(route: Route, distanceM: number): RouteVertex | null {
  return interpolateRoute(route, 'distanceM', distanceM);
}

function interpolateRoute(
  route: Route,
  field: 'timestamp' | 'distanceM',
  value: number,
): RouteVertex | null {
  const index = route.findIndex(vertex => vertex[field] >= value);
  const from = route[index - 1];
  const to = route.at(index);
  if (from === undefined || to === undefined) {
    return to ?? null;
  }
  const fraction = (value - from[field]) / (to[field] - from[field]);
  // Nothing is known of the vehicle inside a gap.
  if (to.isAfterGap) {
    return fraction < 0.5 ? from : to;
  }
  const interpolateNumber = (start: number, end: number): number =>
    start + (end - start) * fraction;
  const interpolateNullable = (start: number | null, end: number | null): number | null =>
    start === null || end === null ? (start ?? end) : interpolateNumber(start, end);
  return {
    ...interpolateCoordinates(from, to, fraction),
    timestamp: Math.round(interpolateNumber(from.timestamp, to.timestamp)),
    distanceM: interpolateNumber(from.distanceM, to.distanceM),
    altitudeM: interpolateNullable(from.altitudeM, to.altitudeM),
    speedMps: interpolateNullable(from.speedMps, to.speedMps),
    isAfterGap: false,
  };
}
