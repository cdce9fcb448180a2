import type {LinkSettings} from '../api/linkEndpoints';
import type {RouteChunk} from '../api/tripRoute';
import {getDistanceM} from '../tracks/geodesy';
import {RouteBuilder} from '../tracks/RouteBuilder';
import {decodeTrackChunk} from '../tracks/trackChunk';
import type {TrackPoint} from '../tracks/trackPoint';
import {sumTrackStatistics} from '../tracks/trackStatistics';
import type {VehicleType} from '../vehicleType';
import type {SharedTrip} from './sharedTrip';

export const HIDDEN_END_RADIUS_M = 200;

export type LinkScope = Pick<LinkSettings, 'fromTimestamp' | 'toTimestamp' | 'hidesEnds'>;

export interface StoredTrip {
  vehicleType: VehicleType;
  /** In order: the trip's first and last unexpired chunk, and all that overlap the period. */
  chunks: readonly RouteChunk[];
}

/** The trip's first point and its last one so far; `null` when the first chunk is not stored. */
function findEnds(chunks: readonly RouteChunk[]): TrackPoint[] | null {
  const [firstChunk] = chunks;
  const lastChunk = chunks.at(-1);
  if (firstChunk?.sequenceNumber !== 0 || lastChunk === undefined) {
    return null;
  }
  return [
    ...decodeTrackChunk(firstChunk.data).slice(0, 1),
    ...decodeTrackChunk(lastChunk.data).slice(-1),
  ];
}

/**
 * Returns what a link shows of a trip, or `null` for nothing. Hidden ends are circles, so a trip
 * that comes back near its start is hidden there again. A trip whose start is unknown is withheld,
 * because any of its points could be near it.
 */
export function trimTrip({vehicleType, chunks}: StoredTrip, scope: LinkScope): SharedTrip | null {
  const hiddenEnds = scope.hidesEnds ? findEnds(chunks) : [];
  if (hiddenEnds === null) {
    return null;
  }
  const isVisible = (point: TrackPoint): boolean =>
    point.timestamp >= scope.fromTimestamp &&
    point.timestamp <= scope.toTimestamp &&
    hiddenEnds.every(end => getDistanceM(end, point) > HIDDEN_END_RADIUS_M);

  // Each run of visible points has its own builder, so no line or figure depends on a hidden one.
  const builders: RouteBuilder[] = [];
  let isRunOpen = false;
  for (const point of chunks.flatMap(chunk => decodeTrackChunk(chunk.data))) {
    const isPointVisible = isVisible(point);
    if (isPointVisible) {
      if (!isRunOpen) {
        builders.push(new RouteBuilder());
      }
      builders.at(-1)?.addPoint(point);
    }
    isRunOpen = isPointVisible;
  }

  const runs = builders
    .map(builder => ({route: builder.getRoute(), statistics: builder.getStatistics()}))
    .filter(({route}) => route.length > 1);
  if (runs.length === 0) {
    return null;
  }
  return {
    vehicleType,
    routes: runs.map(run => run.route),
    statistics: sumTrackStatistics(runs.map(run => run.statistics)),
  };
}
