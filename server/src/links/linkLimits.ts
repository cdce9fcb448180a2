import {MINUTE_MS} from '@dashcam/core/durations';

import type {RateLimit} from '../auth/rateLimit';

/** For each address: the page and its status, which an open page polls 6 times a minute. */
export const STATUS_LIMIT: RateLimit = {
  name: 'address_link_status',
  maxCount: 1200,
  windowMs: MINUTE_MS,
};

/** For each address. During a trip, an open page loads one part about once a minute. */
export const ROUTE_PART_LIMIT: RateLimit = {
  name: 'address_route_parts',
  maxCount: 120,
  windowMs: MINUTE_MS,
};
