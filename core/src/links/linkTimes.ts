import {DateTime} from 'luxon';

import type {LinkSettings} from '../api/linkEndpoints';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../durations';

type LinkPeriod = Pick<LinkSettings, 'fromTimestamp' | 'toTimestamp' | 'timeZone'>;

export function isSingleDay({fromTimestamp, toTimestamp, timeZone: zone}: LinkPeriod): boolean {
  const from = DateTime.fromMillis(fromTimestamp, {zone});
  return from.hasSame(DateTime.fromMillis(toTimestamp, {zone}), 'day');
}

/** The link's zone, as in `GMT-3`; `null` when the clocks of `viewerZone` read the same. */
export function findZoneLabel(
  {fromTimestamp, timeZone: zone}: LinkPeriod,
  viewerZone: string,
): string | null {
  const from = DateTime.fromMillis(fromTimestamp, {zone});
  return from.offset === from.setZone(viewerZone).offset ? null : `GMT${from.toFormat('Z')}`;
}

/** A duration in its most readable unit, rounded, and at least one minute. */
export function getTimeLeft(durationMs: number): {count: number; unit: 'minute' | 'hour' | 'day'} {
  if (durationMs >= 2 * DAY_MS) {
    return {count: Math.round(durationMs / DAY_MS), unit: 'day'};
  }
  const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
  return minuteCount >= 60
    ? {count: Math.round(durationMs / HOUR_MS), unit: 'hour'}
    : {count: minuteCount, unit: 'minute'};
}
