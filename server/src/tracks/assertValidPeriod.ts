import {API_LIMITS} from '@dashcam/core/api/limits';
import {DAY_MS} from '@dashcam/core/durations';

import {ApiError} from '../http/ApiError';
import type {Period} from './chunkQueries';

/** @throws ApiError `invalid_request`. */
export function assertValidPeriod({fromTimestamp, toTimestamp}: Period): void {
  const durationMs = toTimestamp - fromTimestamp;
  if (durationMs <= 0 || durationMs > API_LIMITS.maxRoutePeriodDays * DAY_MS) {
    throw new ApiError(
      'invalid_request',
      `fromTimestamp (${fromTimestamp}) must be less than toTimestamp (${toTimestamp}), ` +
        `by at most ${API_LIMITS.maxRoutePeriodDays} days`,
    );
  }
}
