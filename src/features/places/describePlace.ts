import type {Coordinates} from '@dashcam/core/tracks/trackPoint';

import type {Geocoder} from './geocoder';

/** The nearest city, or the coordinates when there is none. `null` for an unknown position. */
export function describePlace(
  geocoder: Geocoder,
  {latitude, longitude}: {latitude: number | null; longitude: number | null},
): string | null {
  if (latitude === null || longitude === null) {
    return null;
  }
  return geocoder.lookup(latitude, longitude) ?? formatCoordinates({latitude, longitude}, 4);
}

/** Uses a decimal point in every language, so that the text can be pasted into a map. */
export function formatCoordinates(
  {latitude, longitude}: Coordinates,
  fractionDigitCount: number,
): string {
  return `${latitude.toFixed(fractionDigitCount)}, ${longitude.toFixed(fractionDigitCount)}`;
}
