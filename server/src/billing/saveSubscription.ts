import {grantsPlan} from '@dashcam/core/api/billingEndpoints';
import {DAY_MS, MINUTE_MS} from '@dashcam/core/durations';
import {sql} from 'kysely';
import {z} from 'zod';

import {readAccount} from '../account/accountQueries';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import {deriveAccountPlan} from './currentSubscription';
import {isInvalidPurchaseError, type StoreSubscription} from './storeGateway';
import {limitTestPurchase} from './testPurchases';

export const RETRY_DELAY_MS = 15 * MINUTE_MS;

interface SaveOptions {
  fetchNumber: number;
  /** Becomes the owner of a subscription that has none. */
  claimantId: string | null;
}

/** One lock for all: a write can concern two accounts, and none waits for a store while held. */
function runWithSubscriptionLock<Result>(
  database: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtext('subscriptions'))`.execute(transaction);
    return operation(transaction);
  });
}

/**
 * Stores what the store reported and derives the plan of each account that it concerns. Resolves to
 * the owner, or to `null` when there is none: then nothing is stored.
 */
export function saveSubscription(
  context: ServerContext,
  reported: StoreSubscription,
  {fetchNumber, claimantId}: SaveOptions,
): Promise<string | null> {
  return runWithSubscriptionLock(context.database, async transaction => {
    const holderIds = await listChainHolders(transaction, reported);
    const ownerId = (await findBuyer(transaction, reported)) ?? holderIds[0] ?? claimantId;
    if (ownerId === null) {
      return null;
    }

    const timestamp = context.clock.getTimestamp();
    const subscription = limitTestPurchase(
      context,
      reported,
      await readAccount(transaction, ownerId),
    );
    const {store, id, previousId, productId, nextProductId, status, expiresAt, willRenew} =
      subscription;
    const state = {productId, nextProductId, status, expiresAt, willRenew};
    const refreshAt = getRefreshTimestamp(subscription, timestamp);
    // Google stops reporting a resubscription's predecessor once it is acknowledged.
    const link = previousId === null ? {} : {previousId};
    const columns = {...state, ...link, userId: ownerId, fetchNumber, refreshAt};
    await transaction
      .insertInto('subscriptions')
      .values({store, id, ...columns})
      .onConflict(conflict =>
        conflict
          .columns(['store', 'id'])
          .doUpdateSet(columns)
          .where('subscriptions.fetchNumber', '<', fetchNumber),
      )
      .execute();
    for (const userId of new Set([ownerId, ...holderIds])) {
      await deriveAccountPlan(transaction, userId, timestamp);
    }
    return ownerId;
  });
}

/**
 * Schedules another attempt, or ends an expired subscription that its store no longer knows. One
 * that is still paid for never ends here, because a wrong configuration gets the same answer.
 */
export function saveRefreshFailure(
  {database, clock}: ServerContext,
  {store, id}: Pick<StoreSubscription, 'store' | 'id'>,
  error: unknown,
): Promise<void> {
  const timestamp = clock.getTimestamp();
  return runWithSubscriptionLock(database, async transaction => {
    const update = transaction
      .updateTable('subscriptions')
      .where(builder => builder.and({store, id}));
    const row = await update
      .set({refreshAt: timestamp + RETRY_DELAY_MS})
      .returning(['userId', 'expiresAt'])
      .executeTakeFirst();
    if (row === undefined || row.expiresAt > timestamp) {
      return;
    }
    if (isInvalidPurchaseError(error)) {
      await update.set({status: 'ended', refreshAt: null}).execute();
    }
    // Another subscription of the account may still run.
    await deriveAccountPlan(transaction, row.userId, timestamp);
  });
}

/** The account that made the latest payment, unless it has been deleted. */
async function findBuyer(
  database: Database,
  {accountToken}: StoreSubscription,
): Promise<string | undefined> {
  const userId = z.uuid().safeParse(accountToken).data;
  if (userId === undefined) {
    return undefined;
  }
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.id;
}

/** The accounts that hold this subscription, its predecessor or its successor; its own first. */
async function listChainHolders(
  database: Database,
  {store, id, previousId}: StoreSubscription,
): Promise<string[]> {
  const rows = await database
    .selectFrom('subscriptions')
    .select('userId')
    .where('store', '=', store)
    .where(builder =>
      builder.or([builder('id', 'in', [id, previousId ?? id]), builder('previousId', '=', id)]),
    )
    .orderBy(builder => builder('id', '=', id), 'desc')
    .execute();
  return rows.map(row => row.userId);
}

/** At the end of the period and at least daily, so that a lost notification is made up for. */
function getRefreshTimestamp(subscription: StoreSubscription, timestamp: number): number | null {
  if (subscription.status === 'ended') {
    return null;
  }
  if (!grantsPlan(subscription)) {
    return timestamp + DAY_MS;
  }
  if (subscription.needsAcknowledgement || subscription.expiresAt <= timestamp) {
    return timestamp + RETRY_DELAY_MS;
  }
  return Math.min(subscription.expiresAt, timestamp + DAY_MS);
}
