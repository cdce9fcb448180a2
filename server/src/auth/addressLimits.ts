import {API_LIMITS} from '@dashcam/core/api/limits';
import {HOUR_MS} from '@dashcam/core/durations';

import type {ServerContext} from '../context';
import {enforceRateLimit} from './rateLimit';

const REQUESTS_PER_SIGN_IN = {address_codes: 1, address_attempts: API_LIMITS.maxSignInAttempts};

/**
 * Counts an anonymous request for a code, or an attempt at one, against its network address.
 * @throws ApiError `rate_limited`.
 */
export function enforceAddressLimit(
  context: ServerContext,
  name: keyof typeof REQUESTS_PER_SIGN_IN,
  address: string,
): Promise<void> {
  const maxCount = context.config.addressSignInsPerHour * REQUESTS_PER_SIGN_IN[name];
  const limit = {name, maxCount, windowMs: HOUR_MS};
  return enforceRateLimit(context, limit, {address});
}
