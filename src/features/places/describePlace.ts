import type {Geocoder} from './geocoder';

/** The nearest city, or the coordinates when there is none. `null` for an unknown position. */
export function describePlace(
  geocoder: Geocoder,
  {latitude, longitude}: {latitude: number | null; longitude: number | null},
): string | null {
  if (latitude === null || longitude === null) {
    return null;
  }
  return geocoder.lookup(latitude, longitude) ?? `${latitude.toFixed(4)}, ${longitude.toFixed(4)}`;
}
