import {FakeClock} from '../../../../dev/fakes/FakeClock';
import {createTestPoint} from '../../../../dev/testing/createTestTrack';
import {Telemetry} from './Telemetry';

/** Adds one point a second, each given as `[altitudeM, speedMps]`. */
function getReadings(samples: [number, number][]) {
  const telemetry = new Telemetry(new FakeClock());
  const {timestamp} = createTestPoint();
  samples.forEach(([altitudeM, speedMps], index) =>
    telemetry.addPoint(createTestPoint({timestamp: timestamp + index * 1000, altitudeM, speedMps})),
  );
  return telemetry.readings;
}

it('measures heightAboveStartM from the altitude at which the vehicle moved off', () => {
  const readings = getReadings([
    [1240, 0],
    [1200, 0],
    [1200, 8],
    [1203, 8],
  ]);

  expect(readings.heightAboveStartM).toBe(3);
});

it('keeps the start altitude when the vehicle stops again', () => {
  const readings = getReadings([
    [1200, 8],
    [1203, 8],
    [1205, 0],
  ]);

  expect(readings.heightAboveStartM).toBe(5);
});
