import {
  alignClipSpans,
  getClipDurationS,
  getClipEndTimestamp,
  getClipOffsetS,
  getClipTimestamp,
  getMissingDurationS,
} from './clipSpans';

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

it('ends the clip where its last span ends', () => {
  expect(getClipEndTimestamp(spans)).toBe(121_000);
});

describe('getMissingDurationS', () => {
  it('is 0 for a shorter cut of the same segments', () => {
    expect(getMissingDurationS(spans, [spans[0], {...spans[1], durationS: 7}])).toBe(0);
  });

  it('counts the video that falls in a gap', () => {
    expect(getMissingDurationS(spans, [{offsetS: 0, durationS: 10, timestamp: 100_000}])).toBe(1);
  });

  it('counts a span that was left out', () => {
    expect(getMissingDurationS([spans[0]], spans)).toBe(16);
  });
});

describe('alignClipSpans', () => {
  it('keeps the spans of the same clip', () => {
    expect(alignClipSpans(spans, {timestamp: 100_000, durationS: 20})).toEqual(spans);
  });

  it('drops the spans after the end of a shorter clip', () => {
    expect(alignClipSpans(spans, {timestamp: 100_000, durationS: 3})).toEqual([
      {offsetS: 0, durationS: 3, timestamp: 100_000},
    ]);
  });

  it('extends the last span to the end of a longer clip', () => {
    expect(alignClipSpans(spans, {timestamp: 100_000, durationS: 30})[1].durationS).toBe(26);
  });

  it.each([
    [98_000, 6],
    [103_000, 1],
  ])('moves the gap of a clip that starts at timestamp %d to offsetS %d', (timestamp, expected) => {
    expect(alignClipSpans(spans, {timestamp, durationS: 20})[1].offsetS).toBe(expected);
  });

  it('returns one span when spans is empty', () => {
    expect(alignClipSpans([], {timestamp: 100_000, durationS: 12})).toEqual([
      {offsetS: 0, durationS: 12, timestamp: 100_000},
    ]);
  });
});
