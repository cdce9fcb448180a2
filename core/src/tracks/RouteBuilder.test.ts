import {createTestTrack} from '../../../dev/testing/createTestTrack';
import {buildRoute, RouteBuilder} from './RouteBuilder';

function createWindingTrack(pointCount: number) {
  return createTestTrack({
    pointCount,
    getOverrides: index => ({
      headingDeg: 90 + 80 * Math.sin(index / 9),
      altitudeM: index === 1234 ? 900 : 760 + 20 * Math.sin(index / 70),
    }),
  });
}

it('reduces a right-angle turn to its ends and its corner', () => {
  const points = createTestTrack({
    pointCount: 41,
    getOverrides: index => ({headingDeg: index < 20 ? 90 : 0}),
  });

  expect(buildRoute(points).map(vertex => vertex.timestamp)).toEqual(
    [0, 20, 40].map(index => points[index]!.timestamp),
  );
});

it('keeps a change of speed on a straight road', () => {
  const points = createTestTrack({
    pointCount: 41,
    getOverrides: index => ({speedMps: 5 + Math.abs(index - 20)}),
  });

  expect(buildRoute(points).map(vertex => vertex.speedMps)).toEqual([25, 5, 25]);
});

it('marks only the line across a signal gap', () => {
  const track = createTestTrack({pointCount: 100});

  const route = buildRoute([...track.slice(0, 20), ...track.slice(80)]);

  const gapIndex = route.findIndex(vertex => vertex.isAfterGap);
  expect(route.filter(vertex => vertex.isAfterGap)).toHaveLength(1);
  expect([route[gapIndex - 1]?.timestamp, route[gapIndex]?.timestamp]).toEqual([
    track[19]!.timestamp,
    track[80]!.timestamp,
  ]);
});

it('sees no corner at the antimeridian', () => {
  expect(buildRoute(createTestTrack({pointCount: 40, longitude: 179.998}))).toHaveLength(2);
});

describe('over ten hours', () => {
  const points = createWindingTrack(36_000);
  const route = buildRoute(points, 500);

  it('stays within maxVertexCount', () => {
    expect(route.length).toBeLessThanOrEqual(500);
  });

  it('keeps both ends', () => {
    expect([route[0]?.timestamp, route.at(-1)?.timestamp]).toEqual([
      points[0]?.timestamp,
      points.at(-1)?.timestamp,
    ]);
  });

  it('keeps the highest point', () => {
    expect(Math.max(...route.map(vertex => vertex.altitudeM!))).toBe(900);
  });
});

describe('getLiveRoute', () => {
  function createBuilder(pointCount: number) {
    const points = createWindingTrack(pointCount + 1);
    const builder = new RouteBuilder();
    points.slice(0, -1).forEach(point => builder.addPoint(point));
    return {builder, nextPoint: points.at(-1)!};
  }

  it('keeps the identity of the settled part between batches', () => {
    const {builder, nextPoint} = createBuilder(70);
    const {settled} = builder.getLiveRoute();

    builder.addPoint(nextPoint);

    expect(builder.getLiveRoute().settled).toBe(settled);
  });

  it('starts the recent part where the settled part ends', () => {
    const {settled, recent} = createBuilder(70).builder.getLiveRoute();

    expect(recent[0]).toEqual(settled.at(-1));
  });
});
