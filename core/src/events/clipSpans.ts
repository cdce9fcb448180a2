import type {ClipSpan} from './eventRecord';

/** When the frame at `offsetS` was recorded. `spans` must not be empty. */
export function getClipTimestamp(spans: readonly ClipSpan[], offsetS: number): number {
  const span = spans.filter(span => span.offsetS <= offsetS).at(-1) ?? spans[0];
  return span ? span.timestamp + (offsetS - span.offsetS) * 1000 : NaN;
}

/** Where the clip shows `timestamp`; for a time without video, the nearest earlier frame. */
export function getClipOffsetS(spans: readonly ClipSpan[], timestamp: number): number {
  const span = spans.filter(span => span.timestamp <= timestamp).at(-1);
  return span ? span.offsetS + Math.min(span.durationS, (timestamp - span.timestamp) / 1000) : 0;
}

export function getClipDurationS(spans: readonly ClipSpan[]): number {
  return spans.reduce((sum, span) => sum + span.durationS, 0);
}

/** When the last frame ends. `spans` must not be empty. */
export function getClipEndTimestamp(spans: readonly ClipSpan[]): number {
  return getClipTimestamp(spans, getClipDurationS(spans));
}

/** How much of the video in `expectedSpans` is not in `spans`. */
export function getMissingDurationS(
  spans: readonly ClipSpan[],
  expectedSpans: readonly ClipSpan[],
): number {
  return expectedSpans.reduce((sum, {timestamp, durationS}) => {
    const includedS =
      getClipOffsetS(spans, timestamp + durationS * 1000) - getClipOffsetS(spans, timestamp);
    return sum + durationS - includedS;
  }, 0);
}

/**
 * The spans of a clip that starts at `timestamp` and lasts `durationS`. Its gaps are taken from
 * `spans`, which may describe an earlier or a later cut of the same segments.
 */
export function alignClipSpans(
  spans: readonly ClipSpan[],
  {timestamp, durationS}: Omit<ClipSpan, 'offsetS'>,
): ClipSpan[] {
  const [firstSpan, ...laterSpans] = spans;
  const leadS = firstSpan ? Math.max(0, firstSpan.timestamp - timestamp) / 1000 : 0;
  const shiftS = leadS - getClipOffsetS(spans, timestamp);
  const laterStarts = laterSpans
    .map(span => ({offsetS: span.offsetS + shiftS, timestamp: span.timestamp}))
    .filter(({offsetS}) => offsetS > 0 && offsetS < durationS);
  return [{offsetS: 0, timestamp}, ...laterStarts].map((start, index) => ({
    ...start,
    durationS: (laterStarts[index]?.offsetS ?? durationS) - start.offsetS,
  }));
}
