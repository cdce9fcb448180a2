import {DAY_MS, HOUR_MS} from '../durations';

export const LINK_ID_LENGTH = 22;
export const MAX_ACTIVE_LINK_COUNT = 50;
export const MAX_LINK_LIFETIME_MS = 7 * DAY_MS;
export const HIDDEN_END_RADIUS_M = 200;

/** The part of the route that a link shows. Both ends of the period are inclusive. */
export interface LinkScope {
  fromTimestamp: number;
  toTimestamp: number;
  hidesEnds: boolean;
}

export const LINK_EXPIRIES = ['hour', 'day', 'week', 'period_end'] as const;

export type LinkExpiry = (typeof LINK_EXPIRIES)[number];

const LIFETIMES_MS = {hour: HOUR_MS, day: DAY_MS, week: MAX_LINK_LIFETIME_MS};

/** When a link made at `timestamp` expires; `null` when `expiry` does not suit `toTimestamp`. */
export function getLinkExpiry(
  expiry: LinkExpiry,
  toTimestamp: number,
  timestamp: number,
): number | null {
  const lifetimeMs = expiry === 'period_end' ? toTimestamp - timestamp : LIFETIMES_MS[expiry];
  return lifetimeMs > 0 && lifetimeMs <= MAX_LINK_LIFETIME_MS ? timestamp + lifetimeMs : null;
}
