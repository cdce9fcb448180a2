import {computeDashboardLayout} from './dashboardLayout';

const PORTRAIT = {width: 390, height: 844};
const LANDSCAPE = {width: 844, height: 390};

function computeLayout(screenSize, cameraCount) {
  const insets = {top: 0, right: 0, bottom: 0, left: 0};
  return computeDashboardLayout({screenSize, insets, vehicleType: 'car', cameraCount});
}

it('splits the portrait footage equally between two cameras', () => {
  expect(computeLayout(PORTRAIT, 2)).toMatchObject({
    roadFrame: {left: 0, width: 194},
    cabinFrame: {left: 196, width: 194},
  });
});

it('gives one camera the whole width', () => {
  expect(computeLayout(PORTRAIT, 1)).toMatchObject({roadFrame: {width: 390}, cabinFrame: null});
});

it('makes the landscape cabin tile as wide as the map', () => {
  const {cabinFrame, mapWidth} = computeLayout(LANDSCAPE, 2);

  expect(cabinFrame?.width).toBe(mapWidth);
});

it('widens the landscape map in route-only mode', () => {
  expect(computeLayout(LANDSCAPE, 0).mapWidth).toBeGreaterThan(
    computeLayout(LANDSCAPE, 1).mapWidth,
  );
});
