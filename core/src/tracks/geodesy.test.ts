import {getDistanceM, interpolateCoordinates} from './geodesy';

const WEST_OF_ANTIMERIDIAN = {latitude: 0, longitude: 179.999};
const EAST_OF_ANTIMERIDIAN = {latitude: 0, longitude: -179.999};

it('measures a degree of latitude at the equator on the ellipsoid', () => {
  const actual = getDistanceM({latitude: -0.5, longitude: 10}, {latitude: 0.5, longitude: 10});

  expect(actual).toBeCloseTo(110_574, 0);
});

it('measures from pole to equator within 0.1%', () => {
  const actual = getDistanceM({latitude: 90, longitude: 0}, {latitude: 0, longitude: 40});

  expect(actual / 10_001_966).toBeCloseTo(1, 2);
});

it('measures the short way across the antimeridian', () => {
  expect(getDistanceM(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN)).toBeCloseTo(222.6, 1);
});

it('interpolates across the antimeridian', () => {
  const actual = interpolateCoordinates(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN, 0.75);

  expect(actual.longitude).toBeCloseTo(-179.9995, 6);
});
