import {DAY_MS} from '../durations';
import type {Tier} from './entitlement';

export const EVENT_RETENTION_DAYS = 30;

/** Applies to route and, where the tier includes them, to day photos and light copies. */
export const RECORDING_RETENTION_DAYS: Record<Tier, number> = {free: 5, essential: 5, pro: 15};

/** Counts from arrival at the server, so an event that was queued offline loses no time. */
export function getEventExpiry(receivedAt: number): number {
  return receivedAt + EVENT_RETENTION_DAYS * DAY_MS;
}

/**
 * Returns the expiry of route, a day photo or a light copy. It counts from `recordedAt`, so a late
 * upload gets the same expiry as a prompt one; a phone whose clock is ahead gains nothing.
 */
export function getRecordingExpiry(tier: Tier, recordedAt: number, receivedAt: number): number {
  return Math.min(recordedAt, receivedAt) + RECORDING_RETENTION_DAYS[tier] * DAY_MS;
}
