import {OfflineGeocoder} from './OfflineGeocoder';

const geocoder = new OfflineGeocoder();

it.each([
  ['Porto Alegre', -30.035, -51.225],
  ['Gravataí', -29.94, -50.99],
  ['Montevideo', -34.9, -56.19],
])('returns %s for a position in that city', (expected, latitude, longitude) => {
  expect(geocoder.lookup(latitude, longitude)).toBe(expected);
});

it('finds a city in the neighbouring latitude band', () => {
  expect(geocoder.lookup(-0.005, -51.066)).toBe('Macapá');
});

it('returns the name of the city for a position in one of its districts', () => {
  expect(geocoder.lookup(-23.474, -46.611)).toBe('São Paulo');
});

it('returns null when no city is within 50 km', () => {
  expect(geocoder.lookup(-31, -49)).toBeNull();
});

it('returns null at a latitude that has no cities', () => {
  expect(geocoder.lookup(-90, 0)).toBeNull();
});
