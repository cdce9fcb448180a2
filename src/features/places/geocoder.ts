export interface Geocoder {
  /** The name of the place at the position, or `null` when there is none nearby. */
  lookup(latitude: number, longitude: number): string | null;
}
