import type {Geocoder} from '../../src/features/places/geocoder';

const ADDRESSES = [
  {name: 'Porto Alegre', latitude: -30.03, longitude: -51.23},
  {name: 'São Paulo', latitude: -23.55, longitude: -46.63},
  {name: 'Chicago', latitude: 41.85, longitude: -87.65},
];
const RADIUS_DEG = 0.25;

/** Knows three fixed addresses, and nothing elsewhere. */
export class FakeGeocoder implements Geocoder {
  lookup(latitude: number, longitude: number): string | null {
    const address = ADDRESSES.find(
      address =>
        Math.hypot(address.latitude - latitude, address.longitude - longitude) < RADIUS_DEG,
    );
    return address?.name ?? null;
  }
}
