import ipaddr from 'ipaddr.js';
import {type RawBuilder, sql} from 'kysely';

import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {computeEmailHash, computeKeyedHash} from './keyedHash';

/** An IPv6 subscriber controls at least a /64, which is four 16-bit groups. */
const IPV6_PREFIX_GROUP_COUNT = 4;

/** At most `maxCount` requests in a window that starts with the first of them. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** `userId` makes the counter part of that account, so it is deleted with it. */
type RateLimitSubject = {userId: string} | {email: string} | {address: string};

export interface RequestCounter {
  requestCount: number;
  expiresAt: number;
}

/** A statement that counts one request for each `(subject, user_id)` row of `subjects`. */
export function buildCountStatement(
  limit: RateLimit,
  subjects: RawBuilder<unknown>,
  timestamp: number,
): RawBuilder<RequestCounter> {
  return sql`
    insert into rate_limits as counter (subject, user_id, name, request_count, expires_at)
    select *, ${limit.name}::text, 1, ${timestamp + limit.windowMs}::bigint
    from (${subjects}) as subjects
    on conflict (subject, name) do update set
      request_count = case when counter.expires_at > ${timestamp}
        then counter.request_count + 1 else 1 end,
      expires_at = case when counter.expires_at > ${timestamp}
        then counter.expires_at else excluded.expires_at end
    returning request_count, expires_at`;
}

export function assertWithinLimit(
  limit: RateLimit,
  counter: RequestCounter,
  timestamp: number,
): void {
  if (counter.requestCount > limit.maxCount) {
    throw new ApiError('rate_limited', `Limit ${limit.name} (${limit.maxCount}) is exceeded`, {
      retryAfterS: Math.ceil((counter.expiresAt - timestamp) / 1000),
    });
  }
}

/** An IPv4 address or an IPv6 /64. */
function getNetwork(address: string): string {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? parsed.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')
    : parsed.toString();
}

/** An email or address is stored only as a keyed hash. */
function getSubjectKey(secret: string, subject: RateLimitSubject): string {
  if ('userId' in subject) {
    return subject.userId;
  }
  return 'email' in subject
    ? computeEmailHash(secret, subject.email)
    : computeKeyedHash(secret, 'address', getNetwork(subject.address));
}

/**
 * Counts one request. Call it outside a transaction, whose rollback would undo the count.
 * @throws ApiError `rate_limited`.
 */
export async function enforceRateLimit(
  {database, config, clock}: ServerContext,
  limit: RateLimit,
  subject: RateLimitSubject,
): Promise<void> {
  const timestamp = clock.getTimestamp();
  const key = getSubjectKey(config.secret, subject);
  const userId = 'userId' in subject ? subject.userId : null;
  const subjects = sql`values (${key}::text, ${userId}::uuid)`;
  const {rows} = await buildCountStatement(limit, subjects, timestamp).execute(database);
  assertWithinLimit(limit, rows[0] as RequestCounter, timestamp);
}
