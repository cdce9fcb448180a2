import {
  getMetersPerDegree,
  getOffset,
  type Offset,
  wrapLongitude,
} from '@dashcam/core/tracks/geodesy';
import type {Coordinates} from '@dashcam/core/tracks/trackPoint';

/** Direction between nearby positions, clockwise from true north, in [0, 360). */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const {eastM, northM} = getOffset(from, to);
  return ((Math.atan2(eastM, northM) * 180) / Math.PI + 360) % 360;
}

/** The position at a short `offset` from `origin`. */
export function offsetCoordinates(origin: Coordinates, offset: Offset): Coordinates {
  const scale = getMetersPerDegree(origin.latitude);
  return {
    latitude: origin.latitude + offset.northM / scale.northM,
    longitude: wrapLongitude(origin.longitude + offset.eastM / scale.eastM),
  };
}
