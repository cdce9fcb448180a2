import {API_LIMITS} from '@dashcam/core/api/limits';
import type {EventKind} from '@dashcam/core/events/eventKind';

import type {Database} from '../database/database';
import {ApiError} from '../http/ApiError';
import {countEvents} from './eventQueries';

/** A rough road or a loose mount can produce hundreds of these a day. */
const MINOR_KINDS: EventKind[] = ['minor_shock', 'phone_drop'];

/** The part of the account's event count and clip quota that an event of `kind` may fill. */
export function getQuotaShare(kind: EventKind): number {
  return MINOR_KINDS.includes(kind) ? API_LIMITS.minorEventQuotaShare : 1;
}

/**
 * Call it under the account's lock, before inserting an event of `kind`.
 * @throws ApiError `quota_exceeded`.
 */
export async function assertEventQuota(
  transaction: Database,
  userId: string,
  kind: EventKind,
  timestamp: number,
): Promise<void> {
  const maxEventCount = API_LIMITS.maxEventsPerAccount * getQuotaShare(kind);
  if ((await countEvents(transaction, userId, timestamp)) >= maxEventCount) {
    throw new ApiError(
      'quota_exceeded',
      `eventCount must be at most ${maxEventCount} with kind (${kind})`,
    );
  }
}
