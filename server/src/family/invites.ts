import type {Account} from '@dashcam/core/api/accountEndpoints';
import {
  type Invite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '@dashcam/core/api/familyEndpoints';
import {DAY_MS, HOUR_MS} from '@dashcam/core/durations';

import {assertFeature} from '../account/assertFeature';
import {generateRandomString} from '../auth/generateRandomString';
import {computeKeyedHash} from '../auth/keyedHash';
import {enforceRateLimit, type RateLimit} from '../auth/rateLimit';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import {ApiError} from '../http/ApiError';
import {countGrants} from './grantQueries';

const INVITE_LIFETIME_MS = DAY_MS;
/** Applies to an account's viewers and, separately, to the people whom it follows. */
const MAX_GRANT_COUNT = 10;
const CREATION_LIMIT: RateLimit = {name: 'family_invites', maxCount: 20, windowMs: DAY_MS};
const ATTEMPT_LIMIT: RateLimit = {name: 'family_invite_attempts', maxCount: 10, windowMs: HOUR_MS};

function computeCodeHash({config}: ServerContext, code: string): string {
  return computeKeyedHash(config.secret, 'family_invite', code);
}

/** The name is all that the other end of a grant learns about an account. */
function assertDisplayName(account: Account): void {
  if (account.displayName === null) {
    throw new ApiError('invalid_request', 'The account must have a displayName');
  }
}

function assertGrantCount(grantCount: number): void {
  if (grantCount > MAX_GRANT_COUNT) {
    throw new ApiError(
      'quota_exceeded',
      `grantCount (${grantCount}) must be at most ${MAX_GRANT_COUNT}`,
    );
  }
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'The invite code is unknown, used or expired');
}

export async function createInvite(context: ServerContext, owner: Account): Promise<Invite> {
  const {database, clock} = context;
  const timestamp = clock.getTimestamp();
  assertFeature(owner, 'familyLive', timestamp);
  assertDisplayName(owner);
  assertGrantCount((await countGrants(database, {userId: owner.id})) + 1);
  await enforceRateLimit(context, CREATION_LIMIT, {userId: owner.id});

  const code = generateRandomString(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
  const expiresAt = timestamp + INVITE_LIFETIME_MS;
  await database
    .insertInto('familyInvites')
    .values({codeHash: computeCodeHash(context, code), userId: owner.id, expiresAt})
    .execute();
  return {code, expiresAt};
}

/**
 * Deletes the invite and returns its owner's id. The owner's row stays locked until the commit,
 * which serializes the count of their viewers. Of concurrent calls, only one finds a row to delete.
 */
async function consumeInvite(
  transaction: Database,
  codeHash: string,
  timestamp: number,
): Promise<string> {
  const owner = await transaction
    .selectFrom('users')
    .innerJoin('familyInvites', 'familyInvites.userId', 'users.id')
    .select('users.id')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', timestamp)
    .forNoKeyUpdate('users')
    .executeTakeFirstOrThrow(createInvalidCodeError);
  await transaction
    .deleteFrom('familyInvites')
    .where('codeHash', '=', codeHash)
    .returning('codeHash')
    .executeTakeFirstOrThrow(createInvalidCodeError);
  return owner.id;
}

/** A refusal leaves the code usable. A viewer who already follows the owner keeps that grant. */
export async function acceptInvite(
  context: ServerContext,
  viewer: Account,
  code: string,
): Promise<void> {
  assertDisplayName(viewer);
  await enforceRateLimit(context, ATTEMPT_LIMIT, {userId: viewer.id});

  const createdAt = context.clock.getTimestamp();
  await context.database.transaction().execute(async transaction => {
    const ownerId = await consumeInvite(transaction, computeCodeHash(context, code), createdAt);
    if (ownerId === viewer.id) {
      throw new ApiError('own_invite', 'The invite code was issued by this account');
    }
    await transaction
      .insertInto('familyGrants')
      .values({userId: ownerId, viewerUserId: viewer.id, createdAt})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    assertGrantCount(await countGrants(transaction, {userId: ownerId}));
    assertGrantCount(await countGrants(transaction, {viewerUserId: viewer.id}));
  });
}
