import {computeTrackStatistics} from '@dashcam/core/tracks/trackStatistics';
import {VEHICLE_TYPES} from '@dashcam/core/vehicleType';

import {createFakePlatform} from '../fakes/createFakePlatform';
import {DriveSimulator} from './DriveSimulator';
import {createShock, createSuddenStop} from './incidents';

async function startDrive(controls = {}) {
  const platform = await createFakePlatform();
  const fixes = [];
  const magnitudesG = [];
  platform.location.watchPosition(fix => fixes.push(fix));
  platform.accelerometer.subscribe(({xG, yG, zG}) => magnitudesG.push(Math.hypot(xG, yG, zG)));
  const drive = new DriveSimulator(platform, () => ({
    vehicleType: 'car',
    speedKmh: 36,
    hasTraffic: false,
    hasGpsSignal: true,
    ...controls,
  }));
  return {clock: platform.clock, drive, fixes, magnitudesG};
}

it.each(VEHICLE_TYPES)('reports fixes that add up to the distance of a %s', async vehicleType => {
  const {clock, drive, fixes} = await startDrive({vehicleType});

  await clock.advance(300_000);

  expect(computeTrackStatistics(fixes).distanceM / drive.distanceM).toBeCloseTo(1, 1);
});

it('delivers 100 accelerometer samples a second', async () => {
  const {clock, magnitudesG} = await startDrive();

  await clock.advance(3000);

  expect(magnitudesG).toHaveLength(300);
});

it('delivers no fix without a GPS signal', async () => {
  const {clock, fixes} = await startDrive({hasGpsSignal: false});

  await clock.advance(5000);

  expect(fixes).toEqual([]);
});

it('peaks at the strength of a shock', async () => {
  const {clock, drive, magnitudesG} = await startDrive();

  drive.triggerIncident(createShock(4));
  await clock.advance(2000);

  expect(Math.max(...magnitudesG)).toBeCloseTo(4, 0);
});

it('loses all speed between two fixes in a sudden stop', async () => {
  const {clock, drive, fixes} = await startDrive();
  await clock.advance(10_500);

  drive.triggerIncident(createSuddenStop());
  await clock.advance(1500);

  expect(fixes.slice(-2).map(fix => Math.round(fix.speedMps))).toEqual([10, 0]);
});
