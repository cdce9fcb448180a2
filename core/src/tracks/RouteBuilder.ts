import type {LiveRoute, Route, RouteVertex} from './route';
import {simplifyRoute} from './simplifyRoute';
import type {TrackPoint} from './trackPoint';
import {type TrackStatistics, TrackStatisticsAccumulator} from './trackStatistics';
import {isSignalGap, measureStep} from './trackStep';

/** Points simplified together, which bounds the work of one `addPoint`. */
const BATCH_POINT_COUNT = 60;
const DEFAULT_MAX_VERTEX_COUNT = 1500;

/** Builds one trip's route and statistics point by point, in bounded time and memory. */
export class RouteBuilder {
  private readonly accumulator = new TrackStatisticsAccumulator();
  private previousPoint: TrackPoint | null = null;
  private settled: Route = [];
  private recent: RouteVertex[] = [];

  /** @param maxVertexCount At least 20. Past it, the older part of the route loses detail. */
  constructor(private readonly maxVertexCount = DEFAULT_MAX_VERTEX_COUNT) {}

  addPoint(point: TrackPoint): void {
    this.accumulator.addPoint(point);
    const vertex = {
      timestamp: point.timestamp,
      latitude: point.latitude,
      longitude: point.longitude,
      altitudeM: point.altitudeM,
      speedMps: this.getCurrentSpeedMps(),
      distanceM: this.getStatistics().distanceM,
      isAfterGap:
        this.previousPoint !== null && isSignalGap(measureStep(this.previousPoint, point)),
    };
    this.previousPoint = point;
    this.recent.push(vertex);
    if (this.recent.length > BATCH_POINT_COUNT) {
      this.settled = this.getRoute();
      this.recent = [vertex];
    }
  }

  getStatistics(): TrackStatistics {
    return this.accumulator.getStatistics();
  }

  /** The last point's reported speed or, without one, an estimate from the recent positions. */
  getCurrentSpeedMps(): number | null {
    return this.accumulator.getCurrentSpeedMps();
  }

  /** Cheap enough to call for every fix. */
  getLiveRoute(): LiveRoute {
    return {settled: this.settled, recent: [...this.recent]};
  }

  /** The whole route so far, of at most `maxVertexCount` vertices. */
  getRoute(): Route {
    const route = [...this.settled.slice(0, -1), ...simplifyRoute(this.recent, Infinity)];
    if (route.length <= this.maxVertexCount) {
      return route;
    }
    // The newest vertices keep their detail, since a map that follows the vehicle shows them
    // close up. Freeing a quarter of the room at once makes this step rare.
    const newestCount = Math.floor(this.maxVertexCount / 12);
    const olderCount = Math.floor((this.maxVertexCount * 2) / 3);
    return [
      ...simplifyRoute(route.slice(0, -newestCount), olderCount),
      ...route.slice(-newestCount),
    ];
  }
}

/** The drawable route of one trip's filtered points. */
export function buildRoute(points: Iterable<TrackPoint>, maxVertexCount?: number): Route {
  const builder = new RouteBuilder(maxVertexCount);
  for (const point of points) {
    builder.addPoint(point);
  }
  return builder.getRoute();
}
