import {createRouteLines} from './routeLines';

function createVertex(longitude, overrides = {}) {
  return {
    timestamp: 0,
    latitude: 0,
    longitude,
    altitudeM: null,
    speedMps: 0,
    distanceM: 0,
    isAfterGap: false,
    ...overrides,
  };
}

function getLongitudes(lines) {
  return lines.map(line => line.map(([longitude]) => longitude));
}

describe('createRouteLines', () => {
  it('joins consecutive segments of one speed into one line', () => {
    const {linesByColor} = createRouteLines(
      [[createVertex(1), createVertex(2), createVertex(3)]],
      'car',
    );

    expect([...linesByColor.values()].map(getLongitudes)).toEqual([[[1, 2, 3]]]);
  });

  it('replaces the outline with a gap line across a signal gap', () => {
    const route = [
      createVertex(1),
      createVertex(2),
      createVertex(3, {isAfterGap: true}),
      createVertex(4),
    ];

    const {outlines, gaps} = createRouteLines([route], 'car');

    expect(getLongitudes(outlines)).toEqual([
      [1, 2],
      [3, 4],
    ]);
    expect(getLongitudes(gaps)).toEqual([[2, 3]]);
  });

  it('draws no line between two routes', () => {
    const routes = [
      [createVertex(1), createVertex(2)],
      [createVertex(3), createVertex(4)],
    ];

    expect(getLongitudes(createRouteLines(routes, 'car').outlines)).toEqual([
      [1, 2],
      [3, 4],
    ]);
  });

  it('continues past 180 degrees across the antimeridian', () => {
    const {outlines} = createRouteLines([[createVertex(179), createVertex(-179)]], 'boat');

    expect(getLongitudes(outlines)).toEqual([[179, 181]]);
  });

  it.each([
    ['bicycle', 'rgb(255, 176, 32)'],
    ['car', 'rgb(61, 220, 151)'],
  ] as const)('scales the colour of 12.5 m/s to a %s', (vehicleType, expected) => {
    const route = [createVertex(1, {speedMps: 12.5}), createVertex(2, {speedMps: 12.5})];

    expect([...createRouteLines([route], vehicleType).linesByColor.keys()]).toEqual([expected]);
  });
});
