import {type Account, accountSchema} from '@dashcam/core/api/accountEndpoints';
import {MINUTE_MS} from '@dashcam/core/durations';
import type {FastifyRequest} from 'fastify';
import {type RawBuilder, sql} from 'kysely';

import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {assertWithinLimit, buildCountStatement, type RequestCounter} from './rateLimit';
import {buildRenewalStatement, computeTokenHash} from './sessionQueries';
import {verifySignedUrl} from './signedUrl';

const ACCOUNT_COLUMNS = sql.join(
  Object.keys(accountSchema.shape).map(name => sql.ref(`users.${name}`)),
);

export interface Session {
  sessionId: string;
  account: Account;
}

/** Finds and renews the session and counts the request against its account, in one round trip. */
async function findSession(
  {preparedDatabase, config, clock}: ServerContext,
  condition: RawBuilder<unknown>,
): Promise<Session | null> {
  const timestamp = clock.getTimestamp();
  const limit = {
    name: 'account_requests',
    maxCount: config.accountRequestsPerMinute,
    windowMs: MINUTE_MS,
  };
  const subjects = sql`select id::text as subject, id from account`;
  const {rows} = await sql<Account & RequestCounter & {sessionId: string}>`
    with account as (
      select ${ACCOUNT_COLUMNS}, sessions.id as session_id
      from sessions join users on users.id = sessions.user_id
      where ${condition} and sessions.expires_at > ${timestamp}
    ), counter as (${buildCountStatement(limit, subjects, timestamp)}),
    renewal as (${buildRenewalStatement(sql`select session_id from account`, timestamp)})
    select * from account, counter`.execute(preparedDatabase);

  if (rows[0] === undefined) {
    return null;
  }
  const {sessionId, requestCount, expiresAt, ...account} = rows[0];
  assertWithinLimit(limit, {requestCount, expiresAt}, timestamp);
  return {sessionId, account};
}

/** @throws ApiError `unauthorized` or `rate_limited`. */
export async function authenticateToken(
  context: ServerContext,
  authorizationHeader: string | undefined,
): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader ?? '')?.[1];
  const session =
    token && (await findSession(context, sql`sessions.token_hash = ${computeTokenHash(token)}`));
  if (!session) {
    throw new ApiError('unauthorized', 'The bearer token is missing, unknown, expired or revoked');
  }
  return session;
}

function createRevokedSessionError(): ApiError {
  return new ApiError('invalid_signature', 'The session of this URL is revoked');
}

/**
 * For a signed URL, which names the session that it was issued to.
 * @throws ApiError `invalid_signature` or `rate_limited`.
 */
export async function authenticateSignedUrl(
  context: ServerContext,
  request: FastifyRequest,
): Promise<Session> {
  const sessionId = verifySignedUrl(context, request);
  const session = await findSession(context, sql`sessions.id = ${sessionId}`);
  if (session === null) {
    throw createRevokedSessionError();
  }
  return session;
}

/**
 * For a response that is still being sent. It counts no request and ignores the URL's expiry.
 * @throws ApiError `invalid_signature`.
 */
export async function assertSessionActive(
  {database}: ServerContext,
  sessionId: string,
): Promise<void> {
  await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(createRevokedSessionError);
}
