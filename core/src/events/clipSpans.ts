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

/** The spans of the clip's first `durationS` seconds. */
export function trimClipSpans(spans: readonly ClipSpan[], durationS: number): ClipSpan[] {
  return spans
    .filter(span => span.offsetS < durationS)
    .map(span => ({...span, durationS: Math.min(span.durationS, durationS - span.offsetS)}));
}
