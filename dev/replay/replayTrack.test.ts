import {GPS_WEEK_ROLLOVER_MS} from '@dashcam/core/tracks/normalizeFix';

import {createTestPoint, createTestTrack} from '../testing/createTestTrack';
import {filterRecordedFixes, parseTrackCsv} from './replayTrack';

const track = createTestTrack({pointCount: 20});

it('leaves out a first fix that was cached long before the second', () => {
  const cachedFix = createTestPoint({timestamp: track[0]!.timestamp - 45_000});

  expect(filterRecordedFixes([cachedFix, ...track], 'car')).toEqual(track);
});

it('corrects a recording dated 1,024 weeks early', () => {
  const fixes = track.map(fix => ({...fix, timestamp: fix.timestamp - GPS_WEEK_ROLLOVER_MS}));

  expect(filterRecordedFixes(fixes, 'car')).toEqual(track);
});

it('reads rows saved newest first', () => {
  expect(filterRecordedFixes([...track].reverse(), 'car')).toEqual(track);
});

it('reads timestamps that are in seconds', () => {
  const text =
    'timestamp_ms,latitude,longitude\n1799582400,10,10\n1799582401,10,10\n1799582402,10,10';

  expect(parseTrackCsv(Buffer.from(text))[0]?.timestamp).toBe(1_799_582_400_000);
});

it('refuses timestamps that a spreadsheet rounded', () => {
  const text = `timestamp_ms,latitude,longitude\n${'1.79958E+12,10,10\n'.repeat(30)}`;

  expect(() => parseTrackCsv(Buffer.from(text))).toThrow('1 distinct values in 30 rows');
});
