import {DAY_MS} from '@dashcam/core/durations';
import type {Store} from '@dashcam/core/plans/products';

import {isInvalidPurchaseError, type StoreNotification} from './storeGateway';
import {type BillingContext, synchronizeSubscription} from './synchronizeSubscription';

/** Both stores stop redelivering within about 7 days. */
const NOTIFICATION_RETENTION_MS = 14 * DAY_MS;

/** A notification is recorded only after it is applied, so a redelivery makes up for a failure. */
export async function applyNotification(
  context: BillingContext,
  store: Store,
  {id, subscriptionId}: StoreNotification,
): Promise<void> {
  const {database, clock} = context;
  const duplicate = await database
    .selectFrom('storeNotifications')
    .select('id')
    .where(builder => builder.and({store, id}))
    .executeTakeFirst();
  if (duplicate) {
    return;
  }

  const userId = await synchronizeSubscription(context, {store, id: subscriptionId}).catch(
    (error: unknown) => {
      if (isInvalidPurchaseError(error)) {
        // No redelivery can succeed.
        context.log.warn({err: error}, 'notification ignored');
        return null;
      }
      throw error;
    },
  );
  if (userId !== null) {
    await database
      .insertInto('storeNotifications')
      .values({store, id, userId, expiresAt: clock.getTimestamp() + NOTIFICATION_RETENTION_MS})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}
