import {getClipDurationS, getClipTimestamp} from '@dashcam/core/events/clipSpans';
import type {AccelerationTrace, ClipSpan} from '@dashcam/core/events/eventRecord';
import {findNearestPoint} from '@dashcam/core/tracks/findNearestPoint';

import type {PlayerItem} from './playerItem';

/** Departures from 1 g: one of the first size fills the height, and one of the second is a shock. */
const MIN_FULL_SCALE_G = 1.5;
const SHOCK_G = 0.6;
const MIN_FULL_SCALE_MPS = 8;

export interface ScrubberBar {
  /** From 0 to 1. */
  level: number;
  /** An event or a shock falls within the bar. */
  isHighlighted: boolean;
}

/** Divides the video into `barCount` equal parts: g-force for an event, speed for a segment. */
export function buildScrubberBars(
  item: PlayerItem,
  spans: readonly ClipSpan[],
  barCount: number,
): ScrubberBar[] {
  const barDurationS = getClipDurationS(spans) / barCount;
  const bars = Array.from({length: barCount}, (_, index) => {
    const fromTimestamp = getClipTimestamp(spans, index * barDurationS);
    const toTimestamp = fromTimestamp + barDurationS * 1000;
    const hasEvent = item.events.some(
      ({timestamp}) => timestamp >= fromTimestamp && timestamp < toTimestamp,
    );
    if (item.kind === 'segment') {
      const value = findNearestPoint(item.points, fromTimestamp)?.speedMps ?? 0;
      return {value, isHighlighted: hasEvent};
    }
    const value = getPeakDepartureG(item.record.accelerationTrace, fromTimestamp, toTimestamp);
    return {value, isHighlighted: hasEvent || value >= SHOCK_G};
  });
  const fullScale = Math.max(
    item.kind === 'event' ? MIN_FULL_SCALE_G : MIN_FULL_SCALE_MPS,
    ...bars.map(bar => bar.value),
  );
  return bars.map(({value, isHighlighted}) => ({level: value / fullScale, isHighlighted}));
}

/** The largest distance from 1 g, so that a free fall shows as well as an impact. */
function getPeakDepartureG(
  {startTimestamp, intervalMs, magnitudesG}: AccelerationTrace,
  fromTimestamp: number,
  toTimestamp: number,
): number {
  const getIndex = (timestamp: number): number =>
    Math.max(0, Math.round((timestamp - startTimestamp) / intervalMs));
  return magnitudesG
    .slice(getIndex(fromTimestamp), getIndex(toTimestamp))
    .reduce<number>((peakG, magnitudeG) => Math.max(peakG, Math.abs((magnitudeG ?? 1) - 1)), 0);
}
