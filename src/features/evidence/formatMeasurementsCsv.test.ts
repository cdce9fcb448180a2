import {createTestEventRecord} from '../../../dev/testing/createTestEventRecord';
import {createTestPoint} from '../../../dev/testing/createTestTrack';
import {formatMeasurementsCsv} from './formatMeasurementsCsv';

it('interleaves fixes and acceleration in time order, leaving unknown values empty', () => {
  const timestamp = Date.UTC(2027, 0, 10, 12);
  const record = createTestEventRecord({
    timestamp,
    accelerationTrace: {
      startTimestamp: timestamp - 20,
      intervalMs: 20,
      magnitudesG: [1, 4.1, null],
    },
    route: [
      createTestPoint({timestamp: timestamp - 10}),
      createTestPoint({timestamp: timestamp + 990, speedMps: null}),
    ],
  });

  expect(formatMeasurementsCsv(record).split('\r\n')).toEqual([
    'time_utc,seconds_from_event,acceleration_g,speed_kmh,latitude,longitude',
    '2027-01-10T11:59:59.980Z,-0.020,1.00,,,',
    '2027-01-10T11:59:59.990Z,-0.010,,36.0,-23.550000,-46.630000',
    '2027-01-10T12:00:00.000Z,0.000,4.10,,,',
    '2027-01-10T12:00:00.990Z,0.990,,,-23.550000,-46.630000',
    '',
  ]);
});
