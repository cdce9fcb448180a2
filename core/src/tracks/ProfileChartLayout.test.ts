import {createTestTrack} from '../../../dev/testing/createTestTrack';
import {getDisplayUnits} from '../units';
import {ProfileChartLayout, selectProfileMetric} from './ProfileChartLayout';
import type {Route} from './route';
import {buildRoute} from './RouteBuilder';

/** 2 km, climbing steadily from 0 to 100 m. */
const climb = createTestTrack({
  pointCount: 101,
  speedMps: 20,
  getOverrides: index => ({altitudeM: index}),
});

function createLayout(routes: Route[], unitSystem: 'metric' | 'imperial' = 'metric') {
  return new ProfileChartLayout({
    routes,
    metric: 'altitudeM',
    units: getDisplayUnits(unitSystem),
    plot: {left: 0, top: 0, right: 400, bottom: 100},
  });
}

describe('selectProfileMetric', () => {
  it('selects speed when no altitude was reported', () => {
    expect(
      selectProfileMetric([buildRoute(createTestTrack({pointCount: 20, altitudeM: null}))]),
    ).toBe('speedMps');
  });

  it('selects nothing for a parked vehicle', () => {
    expect(
      selectProfileMetric([buildRoute(createTestTrack({pointCount: 20, speedMps: 0}))]),
    ).toBeNull();
  });
});

it('draws a climb from the bottom left to the top right', () => {
  expect(createLayout([buildRoute(climb)]).linePath).toMatch(/^M0\.0 100\.0L.*400\.0 0\.0$/);
});

it('puts ticks at round values of the display unit', () => {
  expect(createLayout([buildRoute(climb)], 'imperial').valueTicks.map(tick => tick.value)).toEqual([
    0, 100, 200, 300, 400,
  ]);
});

it('breaks the line at a signal gap', () => {
  const route = buildRoute([...climb.slice(0, 30), ...climb.slice(70)]);

  expect(createLayout([route]).linePath.match(/M/g)).toHaveLength(2);
});

it('finds the cursor between vertices, on the route that covers x', () => {
  const cursor = createLayout([buildRoute(climb), [], buildRoute(climb)]).findCursor(250);

  expect(cursor).toMatchObject({routeIndex: 2, vertex: {altitudeM: expect.closeTo(25, 0)}});
});

it('clamps the cursor to the end of the last route', () => {
  expect(createLayout([buildRoute(climb)]).findCursor(999)?.vertex.timestamp).toBe(
    climb.at(-1)!.timestamp,
  );
});

it('moves a cursor inside a gap to the nearer end of the gap', () => {
  const route = buildRoute([...climb.slice(0, 30), ...climb.slice(70)]);

  expect(createLayout([route]).findCursor(240)?.vertex.timestamp).toBe(climb[70]!.timestamp);
});
