import {FakeGeocoder} from '../../../dev/fakes/FakeGeocoder';
import {describePlace} from './describePlace';

const geocoder = new FakeGeocoder();

it('returns the name that the geocoder finds', () => {
  expect(describePlace(geocoder, {latitude: -30.03, longitude: -51.2})).toBe('Porto Alegre');
});

it('returns the coordinates when the geocoder finds nothing', () => {
  expect(describePlace(geocoder, {latitude: -31, longitude: -49.12345678})).toBe(
    '-31.0000, -49.1235',
  );
});

it('returns null for an unknown position', () => {
  expect(describePlace(geocoder, {latitude: null, longitude: null})).toBeNull();
});
