import type {BillingState} from '@dashcam/core/api/billingEndpoints';
import {isUpgrade, type ProductId} from '@dashcam/core/plans/products';

import {logFailure} from '../../concurrency/logFailure';
import {BillingError, type BillingProvider, type StorePurchase} from '../../platform/billing';
import {ApiError, hasErrorCode, NetworkError} from '../sync/requestErrors';
import type {SubscriptionStore} from './SubscriptionStore';

/** Each has a title and a message under `plans.outcomes`. */
export type CheckoutOutcome =
  | BillingError['reason']
  | 'purchased'
  | 'scheduled'
  | 'unconfirmed'
  | 'restored'
  | 'nothing_to_restore'
  | 'already_subscribed'
  | 'unreachable'
  | 'other_account'
  | 'other_store'
  | 'other_store_account'
  | 'suspended';

/** Buys and restores. Neither method rejects: every failure is an outcome. */
export class Checkout {
  constructor(
    private readonly billing: BillingProvider,
    private readonly subscriptions: SubscriptionStore,
  ) {}

  async purchaseProduct(productId: ProductId): Promise<CheckoutOutcome> {
    let purchase: StorePurchase;
    try {
      const heldPurchases = await this.billing.listHeldPurchases();
      const conflict = await this.verifyHeldPurchases(heldPurchases);
      const state = await this.subscriptions.refreshState();
      const [heldPurchase] = heldPurchases;
      const refusal = conflict ?? this.findRefusal(productId, state, heldPurchase);
      if (refusal) {
        return refusal;
      }
      const currentProductId = state.subscription?.productId;
      const isImmediate = !currentProductId || isUpgrade(currentProductId, productId);
      purchase = await this.billing.requestPurchase({
        productId,
        accountId: state.account.id,
        replacement: heldPurchase ? {purchase: heldPurchase, isImmediate} : null,
      });
    } catch (error) {
      return getFailureOutcome(error);
    }
    return purchase.isPending ? 'pending' : this.confirmPurchase(productId, purchase);
  }

  async restorePurchases(): Promise<CheckoutOutcome> {
    try {
      await this.billing.restorePurchases();
      const conflict = await this.verifyHeldPurchases(await this.billing.listHeldPurchases());
      const {subscription} = await this.subscriptions.refreshState();
      if (subscription === null) {
        return conflict ?? 'nothing_to_restore';
      }
      return subscription.status === 'suspended' ? 'suspended' : 'restored';
    } catch (error) {
      return getFailureOutcome(error);
    }
  }

  /** Resolves to the reason why one of `purchases` is not this account's, if there is one. */
  private async verifyHeldPurchases(purchases: StorePurchase[]): Promise<CheckoutOutcome | null> {
    for (const purchase of purchases) {
      if (purchase.isPending) {
        return 'pending';
      }
      if (!(await this.subscriptions.verifyPurchase(purchase))) {
        return 'other_account';
      }
    }
    return null;
  }

  /** Refuses a payment that the server could not verify or that would add a second subscription. */
  private findRefusal(
    productId: ProductId,
    {subscription, configuredStores}: BillingState,
    heldPurchase: StorePurchase | undefined,
  ): CheckoutOutcome | null {
    if (!configuredStores.includes(this.billing.store)) {
      return 'unavailable';
    }
    if (subscription === null) {
      return null;
    }
    if (subscription.store !== this.billing.store) {
      return 'other_store';
    }
    if (subscription.status === 'suspended') {
      return 'suspended';
    }
    if (heldPurchase === undefined) {
      return 'other_store_account';
    }
    return subscription.productId === productId ? 'already_subscribed' : null;
  }

  /** The user has paid by now, so no failure may read as "nothing was charged". */
  private async confirmPurchase(
    productId: ProductId,
    purchase: StorePurchase,
  ): Promise<CheckoutOutcome> {
    await logFailure('Verifying a new purchase', this.subscriptions.verifyPurchase(purchase));
    const {subscription} = this.subscriptions;
    if (subscription?.productId === productId) {
      return 'purchased';
    }
    return subscription?.nextProductId === productId ? 'scheduled' : 'unconfirmed';
  }
}

function getFailureOutcome(error: unknown): CheckoutOutcome {
  if (error instanceof BillingError) {
    return error.reason;
  }
  if (hasErrorCode(error, 'store_not_configured')) {
    return 'unavailable';
  }
  const isTransient =
    error instanceof NetworkError || (error instanceof ApiError && error.status >= 429);
  return isTransient ? 'unreachable' : 'failed';
}
