import type {LocationObject} from 'expo-location';

import type {LocationFix} from '../../platform/location';

/** Android's network-derived fixes, which carry no speed, are coarser than this. */
const MAX_SATELLITE_ACCURACY_M = 15;

/**
 * Core Location marks a missing value as negative, and a missing altitude or position by its
 * accuracy. Returns `null` when the position itself is invalid.
 */
export function convertIosLocation(
  {coords, timestamp}: LocationObject,
  altitudeDatum: LocationFix['altitudeDatum'],
): LocationFix | null {
  const accuracyM = replaceNegativeWithNull(coords.accuracy);
  if (accuracyM === null) {
    return null;
  }
  return {
    timestamp: Math.round(timestamp),
    latitude: coords.latitude,
    longitude: coords.longitude,
    altitudeM: (coords.altitudeAccuracy ?? 0) > 0 ? coords.altitude : null,
    altitudeDatum,
    speedMps: replaceNegativeWithNull(coords.speed),
    accuracyM,
    headingDeg: replaceNegativeWithNull(coords.heading),
  };
}

/**
 * expo-location passes on Android's 0 for every missing value. An exact 0 is rare as a measured
 * altitude, heading or accuracy, but usual as a speed, so a speed of 0 is kept on a satellite fix.
 */
export function convertAndroidLocation({coords, timestamp}: LocationObject): LocationFix {
  const altitudeM = replaceZeroWithNull(coords.altitude);
  const accuracyM = replaceZeroWithNull(coords.accuracy);
  const isSatelliteFix =
    altitudeM !== null && accuracyM !== null && accuracyM <= MAX_SATELLITE_ACCURACY_M;
  return {
    timestamp: Math.round(timestamp),
    latitude: coords.latitude,
    longitude: coords.longitude,
    altitudeM,
    altitudeDatum: 'ellipsoid',
    speedMps: isSatelliteFix ? coords.speed : replaceZeroWithNull(coords.speed),
    accuracyM,
    headingDeg: replaceZeroWithNull(coords.heading),
  };
}

function replaceNegativeWithNull(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function replaceZeroWithNull(value: number | null): number | null {
  return value === 0 ? null : value;
}
