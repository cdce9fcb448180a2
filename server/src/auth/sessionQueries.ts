import {createHash, randomBytes} from 'node:crypto';

import {DAY_MS} from '@dashcam/core/durations';
import {type RawBuilder, sql} from 'kysely';

import type {Database} from '../database/database';

const TOKEN_SIZE_BYTES = 32;
const MAX_SESSIONS_PER_ACCOUNT = 20;
/** Outlasts a boat's or a glider's off-season, so that the first trip after it is backed up. */
const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;
/** Only one request in this time writes to its session. */
const RENEWAL_INTERVAL_MS = DAY_MS;

/** A token has 256 random bits, so its hash needs no key or salt. */
export function computeTokenHash(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Returns the new session's token. Past the limit, the least recently used one is revoked. */
export async function createSession(
  database: Database,
  userId: string,
  createdAt: number,
): Promise<string> {
  const excessSessionIds = database
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .offset(MAX_SESSIONS_PER_ACCOUNT - 1);
  await database.deleteFrom('sessions').where('id', 'in', excessSessionIds).execute();

  const token = randomBytes(TOKEN_SIZE_BYTES).toString('base64url');
  const expiresAt = createdAt + SESSION_IDLE_TIMEOUT_MS;
  await database
    .insertInto('sessions')
    .values({userId, tokenHash: computeTokenHash(token), createdAt, expiresAt})
    .execute();
  return token;
}

/** A statement that restarts the idle timeout of the session that `sessionIdQuery` selects. */
export function buildRenewalStatement(
  sessionIdQuery: RawBuilder<unknown>,
  timestamp: number,
): RawBuilder<unknown> {
  const expiresAt = timestamp + SESSION_IDLE_TIMEOUT_MS;
  return sql`
    update sessions set expires_at = ${expiresAt}
    where id = (${sessionIdQuery}) and expires_at <= ${expiresAt - RENEWAL_INTERVAL_MS}`;
}

export async function countOtherSessions(
  database: Database,
  {userId, sessionId}: {userId: string; sessionId: string},
  timestamp: number,
): Promise<number> {
  const {sessionCount} = await database
    .selectFrom('sessions')
    .select(builder => builder.fn.countAll<number>().as('sessionCount'))
    .where('userId', '=', userId)
    .where('id', '!=', sessionId)
    .where('expiresAt', '>', timestamp)
    .executeTakeFirstOrThrow();
  return sessionCount;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteOtherSessions(
  database: Database,
  userId: string,
  keptSessionId: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', keptSessionId)
    .execute();
}
