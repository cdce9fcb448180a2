import type {Account} from '@dashcam/core/api/accountEndpoints';
import {hasBackupConsent} from '@dashcam/core/privacy/consent';

import {updateAccount} from '../account/accountQueries';
import type {Database} from '../database/database';
import {ApiError} from '../http/ApiError';

/** @throws ApiError `consent_required`. */
export function assertBackupConsent(account: Account): void {
  if (!hasBackupConsent(account)) {
    throw new ApiError('consent_required', 'The account has no consent to cloud backup');
  }
}

/** `null` when the account has never given consent. */
export async function findConsentChangeTimestamp(
  database: Database,
  userId: string,
): Promise<number | null> {
  const record = await database
    .selectFrom('consentRecords')
    .select('timestamp')
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return record?.timestamp ?? null;
}

/** A `consentVersion` of `null` withdraws the consent. Repeating the current one adds no record. */
export async function recordConsent(
  transaction: Database,
  account: Account,
  consentVersion: number | null,
  timestamp: number,
): Promise<Account> {
  if (consentVersion === account.consentVersion) {
    return account;
  }
  await transaction
    .insertInto('consentRecords')
    .values({userId: account.id, consentVersion, timestamp})
    .execute();
  if (consentVersion === null) {
    // Unlike a recording, the position is of no use to its owner once viewers cannot see it.
    await transaction.deleteFrom('livePositions').where('userId', '=', account.id).execute();
  }
  return updateAccount(transaction, account.id, {consentVersion});
}

/** Signing in accepts the statement of the sign-in screen, but never undoes a withdrawal. */
export async function recordSignInConsent(
  transaction: Database,
  account: Account,
  consentVersion: number | undefined,
  timestamp: number,
): Promise<Account> {
  const isWithdrawn =
    !hasBackupConsent(account) &&
    (await findConsentChangeTimestamp(transaction, account.id)) !== null;
  return consentVersion === undefined || isWithdrawn
    ? account
    : recordConsent(transaction, account, consentVersion, timestamp);
}
