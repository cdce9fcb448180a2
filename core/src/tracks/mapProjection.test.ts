import {getBounds, projectToMercator, unprojectFromMercator} from './mapProjection';

it('has no bounds for an empty path', () => {
  expect(getBounds([])).toBeNull();
});

it('keeps the bounds of a path across the antimeridian narrow', () => {
  const path = [
    {latitude: -17, longitude: 179},
    {latitude: -16, longitude: -179},
  ];

  expect(getBounds(path)).toEqual({west: 179, south: -17, east: 181, north: -16});
});

it('unprojects a projected position to itself', () => {
  const actual = unprojectFromMercator(projectToMercator({latitude: -30.03, longitude: -51.23}));

  expect(actual).toEqual({
    latitude: expect.closeTo(-30.03, 9),
    longitude: expect.closeTo(-51.23, 9),
  });
});

it('projects the pole to the edge of the world', () => {
  expect(projectToMercator({latitude: 90, longitude: 0})).toEqual({
    x: 0.5,
    y: expect.closeTo(0, 6),
  });
});
