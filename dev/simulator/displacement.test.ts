import {getDistanceM} from '@dashcam/core/tracks/geodesy';

import {getBearingDeg, offsetCoordinates} from './displacement';

it('gives an eastward bearing across the antimeridian', () => {
  const actual = getBearingDeg(
    {latitude: 0, longitude: 179.999},
    {latitude: 0, longitude: -179.999},
  );

  expect(actual).toBeCloseTo(90);
});

it('offsets a position by the given distance', () => {
  const origin = {latitude: 60, longitude: 25};

  const actual = offsetCoordinates(origin, {eastM: 300, northM: -400});

  expect(getDistanceM(origin, actual)).toBeCloseTo(500, 1);
});
