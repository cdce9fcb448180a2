import {grantsPlan, type Subscription} from '@dashcam/core/api/billingEndpoints';
import {PRODUCTS} from '@dashcam/core/plans/products';

import {updateAccount} from '../account/accountQueries';
import type {Database} from '../database/database';

/** Pro above Essential above a subscription that grants nothing at `timestamp`. */
function getRank(subscription: Subscription, timestamp: number): number {
  if (!grantsPlan(subscription) || subscription.expiresAt <= timestamp) {
    return 0;
  }
  return PRODUCTS[subscription.productId].plan === 'pro' ? 2 : 1;
}

/** The account's best subscription that the store can still charge for or that still runs. */
export async function findCurrentSubscription(
  database: Database,
  userId: string,
  timestamp: number,
): Promise<Subscription | null> {
  const subscriptions = await database
    .selectFrom('subscriptions')
    .select(['store', 'productId', 'nextProductId', 'status', 'expiresAt', 'willRenew'])
    .where('userId', '=', userId)
    .where('status', 'in', ['active', 'grace', 'suspended'])
    .where(({not, exists, selectFrom}) =>
      not(
        exists(
          selectFrom('subscriptions as successor')
            .select('successor.id')
            .whereRef('successor.store', '=', 'subscriptions.store')
            .whereRef('successor.previousId', '=', 'subscriptions.id'),
        ),
      ),
    )
    .execute();
  subscriptions.sort(
    (left, right) =>
      getRank(right, timestamp) - getRank(left, timestamp) || right.expiresAt - left.expiresAt,
  );
  return subscriptions[0] ?? null;
}

/** The only writer of the plan columns of `users`. */
export async function deriveAccountPlan(
  database: Database,
  userId: string,
  timestamp: number,
): Promise<void> {
  const subscription = await findCurrentSubscription(database, userId, timestamp);
  if (subscription && grantsPlan(subscription)) {
    const {plan, period} = PRODUCTS[subscription.productId];
    const planExpiresAt = subscription.expiresAt;
    await updateAccount(database, userId, {plan, planPeriod: period, planExpiresAt});
  } else {
    await updateAccount(database, userId, {plan: 'none', planPeriod: null, planExpiresAt: null});
  }
}
