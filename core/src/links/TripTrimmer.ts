import {getDistanceM} from '../tracks/geodesy';
import {RouteBuilder} from '../tracks/RouteBuilder';
import {decodeTrackChunk} from '../tracks/trackChunk';
import type {Coordinates, TrackPoint} from '../tracks/trackPoint';
import {sumTrackStatistics} from '../tracks/trackStatistics';
import type {VehicleType} from '../vehicleType';
import {HIDDEN_END_RADIUS_M, type LinkScope} from './linkRules';
import type {SharedTrip} from './sharedTrip';

/** The encoded chunks that hold a trip's first point and its last one so far. */
interface EndChunks {
  first: Uint8Array;
  last: Uint8Array;
}

/**
 * Reduces a trip to what a link shows of it. Hidden ends are circles, so a trip that comes back near
 * its start is hidden there again.
 */
export class TripTrimmer {
  private readonly hiddenEnds: Coordinates[];
  /** One for each run of visible points, so that no line or figure depends on a hidden one. */
  private readonly builders: RouteBuilder[] = [];
  private isRunOpen = false;

  constructor(
    private readonly vehicleType: VehicleType,
    {first, last}: EndChunks,
    private readonly scope: LinkScope,
  ) {
    this.hiddenEnds = scope.hidesEnds
      ? [...decodeTrackChunk(first).slice(0, 1), ...decodeTrackChunk(last).slice(-1)]
      : [];
  }

  /** Call it with the trip's points in order of time, in as many parts as needed. */
  addPoints(points: readonly TrackPoint[]): void {
    for (const point of points) {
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
      vehicleType: this.vehicleType,
      routes: runs.map(run => run.route),
      statistics: sumTrackStatistics(runs.map(run => run.statistics)),
    };
  }

  private isVisible(point: TrackPoint): boolean {
    return (
      point.timestamp >= this.scope.fromTimestamp &&
      point.timestamp <= this.scope.toTimestamp &&
      this.hiddenEnds.every(end => getDistanceM(end, point) > HIDDEN_END_RADIUS_M)
    );
  }
}
