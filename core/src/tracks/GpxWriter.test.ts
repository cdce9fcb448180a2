import {createTestPoint, createTestTrack} from '../../../dev/testing/createTestTrack';
import {GpxWriter} from './GpxWriter';

it('writes the elements of a point in schema order', () => {
  expect(new GpxWriter().formatPoints([createTestPoint()])).toBe(
    '<trkpt lat="-23.550000" lon="-46.630000"><ele>760.0</ele><time>2027-01-10T12:00:00.000Z</time>' +
      '<extensions><gpxtpx:TrackPointExtension><gpxtpx:speed>10.0</gpxtpx:speed>' +
      '<gpxtpx:course>90</gpxtpx:course></gpxtpx:TrackPointExtension></extensions></trkpt>\n',
  );
});

it('leaves out unknown values', () => {
  const point = createTestPoint({altitudeM: null, speedMps: null, headingDeg: null});

  expect(new GpxWriter().formatPoints([point])).not.toMatch(/<ele>|<extensions>/);
});

it('writes a longitude of 180 as -180', () => {
  expect(new GpxWriter().formatPoints([createTestPoint({longitude: 179.9999999})])).toContain(
    'lon="-180.000000"',
  );
});

it('escapes the name and drops characters that XML cannot hold', () => {
  expect(new GpxWriter().formatHeader('<São> & \u0000🚗')).toContain(
    '<name>&lt;São&gt; &amp; 🚗</name>',
  );
});

it('starts a new segment at a signal gap between two calls', () => {
  const points = createTestTrack({pointCount: 2, intervalMs: 120_000});
  const writer = new GpxWriter();
  writer.formatPoints(points.slice(0, 1));

  expect(writer.formatPoints(points.slice(1))).toMatch(/^<\/trkseg>\n<trkseg>\n<trkpt/);
});
