import {unwrapLongitude, wrapLongitude} from './geodesy';
import type {Coordinates} from './trackPoint';

const MAX_MERCATOR_LATITUDE = 85.051129;

/** `west` is at most `east`, so one of them lies beyond ±180 across the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The world spans 0 to 1 on both axes, from the north-west corner. */
export interface MercatorPoint {
  x: number;
  y: number;
}

/** Bounds of a path that takes the short way between consecutive positions; `null` when empty. */
export function getBounds(path: readonly Coordinates[]): Bounds | null {
  const first = path[0];
  if (first === undefined) {
    return null;
  }
  let longitude = first.longitude;
  const bounds = {west: longitude, south: first.latitude, east: longitude, north: first.latitude};
  for (const position of path) {
    longitude = unwrapLongitude(position.longitude, longitude);
    bounds.west = Math.min(bounds.west, longitude);
    bounds.east = Math.max(bounds.east, longitude);
    bounds.south = Math.min(bounds.south, position.latitude);
    bounds.north = Math.max(bounds.north, position.latitude);
  }
  return bounds;
}

/** Web Mercator. A longitude beyond ±180 gives an `x` outside 0 to 1, which keeps lines continuous. */
export function projectToMercator({latitude, longitude}: Coordinates): MercatorPoint {
  const clampedLatitude = Math.max(
    -MAX_MERCATOR_LATITUDE,
    Math.min(MAX_MERCATOR_LATITUDE, latitude),
  );
  return {
    x: longitude / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin((clampedLatitude * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function unprojectFromMercator({x, y}: MercatorPoint): Coordinates {
  return {
    latitude: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    longitude: wrapLongitude((x - 0.5) * 360),
  };
}
