import type {Account} from '@dashcam/core/api/accountEndpoints';
import {getTrialEnd} from '@dashcam/core/plans/entitlement';

import type {Database} from '../database/database';
import {createDeletedAccountError} from '../http/ApiError';

/** Only a new account takes `vehicleType` and gets a trial. */
export function findOrCreateAccount(
  database: Database,
  {email, vehicleType}: Pick<Account, 'email' | 'vehicleType'>,
  timestamp: number,
): Promise<Account> {
  return database
    .insertInto('users')
    .values({email, vehicleType, createdAt: timestamp, trialEndsAt: getTrialEnd(timestamp)})
    .onConflict(conflict => conflict.column('email').doUpdateSet({email}))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findAccountByEmail(
  database: Database,
  email: string,
): Promise<Account | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function readAccount(database: Database, userId: string): Promise<Account> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createDeletedAccountError);
}

export function updateAccount(
  database: Database,
  userId: string,
  changes: Partial<Omit<Account, 'id' | 'createdAt' | 'trialEndsAt'>>,
): Promise<Account> {
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(createDeletedAccountError);
}

/**
 * Runs `operation` in a transaction that holds the account's row. It serializes an account's quota
 * checks, tombstones and deletion across processes. Query only through `transaction` inside it:
 * waiting for a second connection can exhaust the pool.
 */
export function runWithAccountLock<Result>(
  database: Database,
  userId: string,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createDeletedAccountError);
    return operation(transaction);
  });
}
