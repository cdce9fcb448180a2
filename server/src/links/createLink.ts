import type {Account} from '@dashcam/core/api/accountEndpoints';
import type {LinkSettings} from '@dashcam/core/api/linkEndpoints';
import {
  getLinkExpiry,
  LINK_ID_LENGTH,
  type LinkExpiry,
  MAX_ACTIVE_LINK_COUNT,
  MAX_LINK_LIFETIME_MS,
} from '@dashcam/core/links/linkRules';

import {runWithAccountLock} from '../account/accountQueries';
import {assertFeature} from '../account/assertFeature';
import {generateRandomString} from '../auth/generateRandomString';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {assertValidPeriod} from '../tracks/assertValidPeriod';
import {insertLink, type LinkRow, listActiveLinks} from './linkQueries';

/** Without `-` and `_`, which messaging apps read as punctuation or formatting. */
const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

export function createLink(
  {database, clock}: ServerContext,
  account: Account,
  {expiry, ...settings}: LinkSettings & {expiry: LinkExpiry},
): Promise<LinkRow> {
  const createdAt = clock.getTimestamp();
  assertFeature(account, 'shareLinks', createdAt);
  assertValidPeriod(settings);
  const expiresAt = getLinkExpiry(expiry, settings.toTimestamp, createdAt);
  if (expiresAt === null) {
    throw new ApiError(
      'invalid_request',
      `expiry (${expiry}) needs a toTimestamp (${settings.toTimestamp}) ` +
        `after ${createdAt}, by at most ${MAX_LINK_LIFETIME_MS} ms`,
    );
  }

  const userId = account.id;
  return runWithAccountLock(database, userId, async transaction => {
    const activeLinks = await listActiveLinks(transaction, userId, createdAt);
    if (activeLinks.length >= MAX_ACTIVE_LINK_COUNT) {
      throw new ApiError('quota_exceeded', `linkCount must be at most ${MAX_ACTIVE_LINK_COUNT}`);
    }
    const id = generateRandomString(ID_ALPHABET, LINK_ID_LENGTH);
    return insertLink(transaction, {...settings, id, userId, createdAt, expiresAt});
  });
}
