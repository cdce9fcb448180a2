import {createHash, randomBytes} from 'node:crypto';

import type {Database} from '../database/database';

const TOKEN_SIZE_BYTES = 32;
const MAX_SESSIONS_PER_ACCOUNT = 20;

/** A token has 256 random bits, so its hash needs no key or salt. */
export function computeTokenHash(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Returns the new session's token. Past the limit, the account's oldest session is revoked. */
export async function createSession(
  database: Database,
  userId: string,
  createdAt: number,
): Promise<string> {
  const oldestSessionIds = database
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .offset(MAX_SESSIONS_PER_ACCOUNT - 1);
  await database.deleteFrom('sessions').where('id', 'in', oldestSessionIds).execute();

  const token = randomBytes(TOKEN_SIZE_BYTES).toString('base64url');
  await database
    .insertInto('sessions')
    .values({userId, tokenHash: computeTokenHash(token), createdAt})
    .execute();
  return token;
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
