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
 * Trims a trip one chunk at a time. Hidden ends are circles, so a trip that comes back near its
 * start is hidden there again. A trip whose start is unknown is withheld, because any of its points
 * could be near it.
 */
export class TripTrimmer {
  private readonly hiddenEnds: TrackPoint[] | null;
  /** One for each run of visible points, so that no line or figure depends on a hidden one. */
  private readonly builders: RouteBuilder[] = [];
  private isRunOpen = false;

  constructor(
    private readonly trip: StoredTrip,
    private readonly scope: LinkScope,
  ) {
    this.hiddenEnds = scope.hidesEnds ? findEnds(trip.chunks) : [];
  }

  /** Call it for each of the trip's `chunks`, in order. */
  addChunk(chunk: RouteChunk): void {
    for (const point of decodeTrackChunk(chunk.data)) {
      const isPointVisible = this.isVisible(point);
      if (isPointVisible) {
        if (!this.isRunOpen) {
          this.builders.push(new RouteBuilder());
        }
        this.builders.at(-1)?.addPoint(point);
      }
      this.isRunOpen = isPointVisible;
    }
  }

  /** `null` when the link shows nothing of the trip. */
  getSharedTrip(): SharedTrip | null {
    const runs = this.builders
      .map(builder => ({route: builder.getRoute(), statistics: builder.getStatistics()}))
      .filter(({route}) => route.length > 1);
    if (runs.length === 0) {
      return null;
    }
    return {
      vehicleType: this.trip.vehicleType,
      routes: runs.map(run => run.route),
      statistics: sumTrackStatistics(runs.map(run => run.statistics)),
    };
  }

  private isVisible(point: TrackPoint): boolean {
    return (
      this.hiddenEnds !== null &&
      point.timestamp >= this.scope.fromTimestamp &&
      point.timestamp <= this.scope.toTimestamp &&
      this.hiddenEnds.every(end => getDistanceM(end, point) > HIDDEN_END_RADIUS_M)
    );
  }
}

/** Returns what a link shows of a trip, or `null` for nothing. */
export function trimTrip(trip: StoredTrip, scope: LinkScope): SharedTrip | null {
  const trimmer = new TripTrimmer(trip, scope);
  trip.chunks.forEach(chunk => trimmer.addChunk(chunk));
  return trimmer.getSharedTrip();
}
