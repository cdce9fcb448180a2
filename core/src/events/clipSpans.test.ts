import {getClipDurationS, getClipOffsetS, getClipTimestamp, trimClipSpans} from './clipSpans';

const spans = [
  {offsetS: 0, durationS: 4, timestamp: 100_000},
  {offsetS: 4, durationS: 16, timestamp: 105_000},
];

it('adds the gap between segments to the timestamp of a later frame', () => {
  expect(getClipTimestamp(spans, 6)).toBe(107_000);
});

it.each([
  ['in the second span', 107_000, 6],
  ['in the gap', 104_500, 4],
  ['before the clip', 0, 0],
  ['after the clip', 200_000, 20],
])('finds the offset of a timestamp %s', (_, timestamp, expected) => {
  expect(getClipOffsetS(spans, timestamp)).toBe(expected);
});

it('sums the durations of the spans', () => {
  expect(getClipDurationS(spans)).toBe(20);
});

it('trims the spans to a shorter duration', () => {
  expect(trimClipSpans(spans, 3)).toEqual([{offsetS: 0, durationS: 3, timestamp: 100_000}]);
});
