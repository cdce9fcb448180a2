import type {Store} from '@dashcam/core/plans/products';
import type {FastifyBaseLogger} from 'fastify';
import {sql} from 'kysely';

import type {ServerContext} from '../context';
import {saveRefreshFailure, saveSubscription} from './saveSubscription';
import {getStoreGateway} from './storeGateway';

const REFRESH_BATCH_SIZE = 100;

export interface BillingContext extends ServerContext {
  log: FastifyBaseLogger;
}

/**
 * Asks the store for the subscription's present state and stores it. Purchases, notifications and
 * scheduled refreshes all end here, so their order does not matter. Resolves to the owner's id.
 */
export async function synchronizeSubscription(
  context: BillingContext,
  {store, id}: {store: Store; id: string},
  claimantId: string | null = null,
): Promise<string | null> {
  const gateway = getStoreGateway(context.storeGateways, store);
  const {fetchNumber} = await context.database
    .selectNoFrom(sql<number>`nextval('subscription_fetch_numbers')`.as('fetchNumber'))
    .executeTakeFirstOrThrow();
  const subscription = await gateway.fetchSubscription(id);
  const ownerId = await saveSubscription(context, subscription, {fetchNumber, claimantId});

  if (ownerId !== null && subscription.needsAcknowledgement) {
    // The saved row is due for a refresh, which repeats this until the store reports success.
    await gateway
      .acknowledgePurchase?.(subscription)
      .catch((error: unknown) => context.log.error({err: error}, 'acknowledgement failed'));
  }
  return ownerId;
}

/** Synchronizes due subscriptions, of one account or of all. One that fails is due again later. */
export async function refreshDueSubscriptions(
  context: BillingContext,
  userId?: string,
): Promise<void> {
  const {database, clock} = context;
  const timestamp = clock.getTimestamp();
  let dueQuery = database.selectFrom('subscriptions').where('refreshAt', '<=', timestamp);
  if (userId !== undefined) {
    dueQuery = dueQuery.where('userId', '=', userId);
  }
  const subscriptions = await dueQuery
    .select(['store', 'id'])
    .orderBy('refreshAt')
    .limit(REFRESH_BATCH_SIZE)
    .execute();

  for (const subscription of subscriptions) {
    try {
      await synchronizeSubscription(context, subscription);
    } catch (error) {
      context.log.error({err: error}, 'subscription refresh failed');
      await saveRefreshFailure(context, subscription, error);
    }
  }
}
