import {getMetersPerDegree, wrapLongitude} from './geodesy';
import type {Route, RouteVertex} from './route';

/** Deviations from a straight line that count as an error of 1. Smaller ones are dropped. */
const POSITION_TOLERANCE_M = 2;
const ALTITUDE_TOLERANCE_M = 1.5;
const SPEED_TOLERANCE_MPS = 1.5;
/** Added to the error of a gap's two ends, so that they outrank any corner. */
const GAP_ERROR = 1e6;

interface Span {
  firstIndex: number;
  lastIndex: number;
  /** No vertex outranks the one whose split made its span. */
  maxRank: number;
}

/**
 * Douglas-Peucker over position, altitude and speed together. Keeps the ends, the highest, lowest
 * and fastest vertices, and then those of greatest error, up to `maxVertexCount` (at least 5).
 */
export function simplifyRoute(route: Route, maxVertexCount: number): Route {
  if (route.length <= 2) {
    return route;
  }
  const ranks = rankVertices(route);
  const keptIndexes = new Set(
    [...ranks.keys()]
      .sort((left, right) => (ranks.get(right) ?? 0) - (ranks.get(left) ?? 0))
      .slice(0, maxVertexCount),
  );
  const simplified: RouteVertex[] = [];
  let isAfterGap = false;
  route.forEach((vertex, index) => {
    isAfterGap ||= vertex.isAfterGap;
    if (keptIndexes.has(index)) {
      simplified.push(isAfterGap === vertex.isAfterGap ? vertex : {...vertex, isAfterGap});
      isAfterGap = false;
    }
  });
  return simplified;
}

/** The importance of each vertex that is worth drawing, by index. */
function rankVertices(route: Route): Map<number, number> {
  const lastIndex = route.length - 1;
  const ranks = new Map<number, number>();
  const spans: Span[] = [{firstIndex: 0, lastIndex, maxRank: Infinity}];
  for (let span = spans.pop(); span !== undefined; span = spans.pop()) {
    const {index, error} = findGreatestError(route, span);
    if (error > 1) {
      const maxRank = Math.min(error, span.maxRank);
      ranks.set(index, maxRank);
      spans.push(
        {firstIndex: span.firstIndex, lastIndex: index, maxRank},
        {firstIndex: index, lastIndex: span.lastIndex, maxRank},
      );
    }
  }
  for (const index of [0, lastIndex, ...findExtremeIndexes(route)]) {
    ranks.set(index, Number.MAX_VALUE);
  }
  return ranks;
}

function findExtremeIndexes(route: Route): number[] {
  const getters: ((vertex: RouteVertex) => number)[] = [
    vertex => vertex.altitudeM ?? -Infinity,
    vertex => -(vertex.altitudeM ?? Infinity),
    vertex => vertex.speedMps ?? -Infinity,
  ];
  return getters.map(getValue => {
    const values = route.map(getValue);
    return values.indexOf(values.reduce((max, value) => Math.max(max, value)));
  });
}

function findGreatestError(route: Route, span: Span): {index: number; error: number} {
  const first = route[span.firstIndex] as RouteVertex;
  const last = route[span.lastIndex] as RouteVertex;
  const {eastM, northM} = getMetersPerDegree(first.latitude);
  const lineX = wrapLongitude(last.longitude - first.longitude) * eastM;
  const lineY = (last.latitude - first.latitude) * northM;
  const lineLengthSquared = lineX * lineX + lineY * lineY || 1;
  const greatest = {index: span.firstIndex, error: 0};
  for (let index = span.firstIndex + 1; index < span.lastIndex; index++) {
    const vertex = route[index] as RouteVertex;
    const x = wrapLongitude(vertex.longitude - first.longitude) * eastM;
    const y = (vertex.latitude - first.latitude) * northM;
    const lineFraction = Math.max(0, Math.min(1, (x * lineX + y * lineY) / lineLengthSquared));
    const timeFraction = (vertex.timestamp - first.timestamp) / (last.timestamp - first.timestamp);
    const isGapEnd = vertex.isAfterGap || route[index + 1]?.isAfterGap;
    const error =
      Math.max(
        Math.hypot(x - lineFraction * lineX, y - lineFraction * lineY) / POSITION_TOLERANCE_M,
        getDeviation(first.altitudeM, vertex.altitudeM, last.altitudeM, timeFraction) /
          ALTITUDE_TOLERANCE_M,
        getDeviation(first.speedMps, vertex.speedMps, last.speedMps, timeFraction) /
          SPEED_TOLERANCE_MPS,
      ) + (isGapEnd ? GAP_ERROR : 0);
    if (error > greatest.error) {
      greatest.index = index;
      greatest.error = error;
    }
  }
  return greatest;
}

/** How far `value` lies from the line between `first` and `last`. An unknown end takes the other's. */
function getDeviation(
  first: number | null,
  value: number | null,
  last: number | null,
  fraction: number,
): number {
  if (value === null) {
    return 0;
  }
  const start = first ?? last ?? 0;
  return Math.abs(start + ((last ?? start) - start) * fraction - value);
}
