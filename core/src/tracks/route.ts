import type {Coordinates} from './trackPoint';

/** A point that simplification kept, with what maps and charts draw of it. */
export interface RouteVertex extends Coordinates {
  timestamp: number;
  altitudeM: number | null;
  /** Reported, or estimated from positions. */
  speedMps: number | null;
  /** Distance travelled since the route's first vertex. */
  distanceM: number;
  /** The line from the previous vertex crosses a signal gap, and is drawn dashed. */
  isAfterGap: boolean;
}

/** One trip's drawable geometry, in ascending order of time. */
export type Route = readonly RouteVertex[];

/** A growing route in two parts, so that a fix redraws only the short one. */
export interface LiveRoute {
  /** Keeps its identity for about a minute at a time. */
  settled: Route;
  /** Starts at the last vertex of `settled` and ends at the newest point. */
  recent: Route;
}
