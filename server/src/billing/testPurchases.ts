import type {Account} from '@dashcam/core/api/accountEndpoints';

import type {ServerContext} from '../context';
import type {StoreSubscription} from './storeGateway';

/**
 * Nobody pays for a test purchase, so it ends with the owner's trial, which includes Pro anyway.
 * A store's reviewer can therefore buy with any new account, and always with the review account.
 */
export function limitTestPurchase(
  {config, clock}: ServerContext,
  subscription: StoreSubscription,
  owner: Account,
): StoreSubscription {
  if (!subscription.isTestPurchase || owner.email === config.storeReviewEmail) {
    return subscription;
  }
  return {
    ...subscription,
    status: owner.trialEndsAt <= clock.getTimestamp() ? 'ended' : subscription.status,
    expiresAt: Math.min(subscription.expiresAt, owner.trialEndsAt),
  };
}
