import type {EventRecord} from '@dashcam/core/events/eventRecord';
import {KMH_PER_MPS} from '@dashcam/core/units';

const HEADER = 'time_utc,seconds_from_event,acceleration_g,speed_kmh,latitude,longitude';

/** One row for each GPS fix and each accelerometer interval, in time order. Nothing is interpolated. */
export function formatMeasurementsCsv(record: EventRecord): string {
  const {startTimestamp, intervalMs, magnitudesG} = record.accelerationTrace;
  const accelerationRows = magnitudesG.flatMap((magnitudeG, index) =>
    magnitudeG === null
      ? []
      : [
          {
            timestamp: startTimestamp + index * intervalMs,
            cells: [magnitudeG.toFixed(2), '', '', ''],
          },
        ],
  );
  const fixRows = record.route.map(({timestamp, speedMps, latitude, longitude}) => {
    const speedKmh = speedMps === null ? '' : (speedMps * KMH_PER_MPS).toFixed(1);
    return {timestamp, cells: ['', speedKmh, latitude.toFixed(6), longitude.toFixed(6)]};
  });
  const lines = [...accelerationRows, ...fixRows]
    .sort((left, right) => left.timestamp - right.timestamp)
    .map(({timestamp, cells}) =>
      [
        new Date(timestamp).toISOString(),
        ((timestamp - record.timestamp) / 1000).toFixed(3),
        ...cells,
      ].join(','),
    );
  return [HEADER, ...lines, ''].join('\r\n');
}
