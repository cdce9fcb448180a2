import {billingEndpoints, type BillingState, grantsPlan} from '@dashcam/core/api/billingEndpoints';
import {PRODUCTS, STORES} from '@dashcam/core/plans/products';

import type {FakePlatform} from '../../fakes/createFakePlatform';
import {StubApi} from '../../testing/StubApi';

/** A `StubApi` that takes over the fake store's subscription when the app submits a purchase. */
export class BillingStubApi extends StubApi {
  subscription: BillingState['subscription'] = null;
  configuredStores = [...STORES];

  constructor(platform: FakePlatform) {
    super(platform);
    this.stubOutput(billingEndpoints.getBillingState, () => this.getState());
    this.stubOutput(billingEndpoints.submitPurchase, () => {
      this.setSubscription(platform.billing.account.subscription);
      return this.getState();
    });
  }

  setSubscription(subscription: BillingState['subscription']): void {
    this.subscription = subscription;
    const product = subscription && grantsPlan(subscription) && PRODUCTS[subscription.productId];
    this.account = {
      ...this.account,
      plan: product ? product.plan : 'none',
      planPeriod: product ? product.period : null,
      planExpiresAt: product ? subscription.expiresAt : null,
    };
  }

  private getState(): BillingState {
    const {account, serverTimestamp, subscription, configuredStores} = this;
    return {account, serverTimestamp, subscription, configuredStores};
  }
}
