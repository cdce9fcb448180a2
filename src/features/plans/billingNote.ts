import type {Subscription} from '@dashcam/core/api/billingEndpoints';
import {isUpgrade, type ProductId} from '@dashcam/core/plans/products';

/** Names the message under `plans.billingNotes` that says when choosing `productId` is charged. */
export function getBillingNote(
  productId: ProductId,
  subscription: Subscription | null,
  isTrial: boolean,
): 'duringTrial' | 'upgrade' | 'change' | null {
  if (subscription === null) {
    return isTrial ? 'duringTrial' : null;
  }
  if (subscription.status !== 'active') {
    return null;
  }
  return isUpgrade(subscription.productId, productId) ? 'upgrade' : 'change';
}
