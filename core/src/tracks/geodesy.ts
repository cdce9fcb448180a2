import type {Coordinates} from './trackPoint';

const RADIANS_PER_DEGREE = Math.PI / 180;
const EQUATORIAL_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const MEAN_RADIUS_M = 6_371_008.8;
/** Up to this difference in degrees, the ellipsoid's tangent plane is more exact than a sphere. */
const MAX_TANGENT_PLANE_DEG = 1;

/** Displacement on the plane that touches the WGS 84 ellipsoid between two nearby positions. */
export interface Offset {
  eastM: number;
  northM: number;
}

/** Wraps a longitude, or a difference of longitudes, into [-180, 180). */
export function wrapLongitude(longitude: number): number {
  return longitude - 360 * Math.floor((longitude + 180) / 360);
}

/** The equivalent of `longitude` nearest to `referenceLongitude`. It may lie beyond ±180. */
export function unwrapLongitude(longitude: number, referenceLongitude: number): number {
  return longitude + 360 * Math.round((referenceLongitude - longitude) / 360);
}

export function getMetersPerDegree(latitude: number): Offset {
  const cosine = Math.cos(latitude * RADIANS_PER_DEGREE);
  const curvature = 1 / (1 - ECCENTRICITY_SQUARED * (1 - cosine * cosine));
  const normalScaleM = RADIANS_PER_DEGREE * EQUATORIAL_RADIUS_M * Math.sqrt(curvature);
  return {
    eastM: normalScaleM * cosine,
    northM: normalScaleM * curvature * (1 - ECCENTRICITY_SQUARED),
  };
}

/** The displacement between nearby positions. */
export function getOffset(from: Coordinates, to: Coordinates): Offset {
  const scale = getMetersPerDegree((from.latitude + to.latitude) / 2);
  return {
    eastM: wrapLongitude(to.longitude - from.longitude) * scale.eastM,
    northM: (to.latitude - from.latitude) * scale.northM,
  };
}

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeDelta = to.latitude - from.latitude;
  const longitudeDelta = wrapLongitude(to.longitude - from.longitude);
  if (Math.abs(latitudeDelta) + Math.abs(longitudeDelta) <= MAX_TANGENT_PLANE_DEG) {
    const scale = getMetersPerDegree(from.latitude + latitudeDelta / 2);
    return Math.hypot(longitudeDelta * scale.eastM, latitudeDelta * scale.northM);
  }
  const haversine =
    Math.sin((latitudeDelta * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE) *
      Math.sin((longitudeDelta * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * MEAN_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The position at `fraction` (0 to 1) of the short way between nearby positions. */
export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  const longitudeDelta = wrapLongitude(to.longitude - from.longitude);
  return {
    latitude: from.latitude + (to.latitude - from.latitude) * fraction,
    longitude: wrapLongitude(from.longitude + longitudeDelta * fraction),
  };
}
