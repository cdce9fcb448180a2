import {
  billingEndpoints,
  type BillingState,
  type Subscription,
} from '@dashcam/core/api/billingEndpoints';
import {makeAutoObservable, observableRef, runInAction} from 'mobx';

import {logFailure} from '../../concurrency/logFailure';
import {SerialQueue} from '../../concurrency/SerialQueue';
import type {BillingProvider, StorePurchase} from '../../platform/billing';
import type {AccountStore} from '../account/AccountStore';
import type {ApiClient} from '../sync/ApiClient';
import {hasErrorCode} from '../sync/requestErrors';

interface SubscriptionStoreDependencies {
  account: AccountStore;
  api: ApiClient;
  billing: BillingProvider;
}

/** The account's subscription as the server knows it, and the delivery of purchases to the server. */
export class SubscriptionStore {
  /** `pending` awaits its payment. `unconfirmed` is paid, and the server has not verified it. */
  unfinishedPurchase: 'pending' | 'unconfirmed' | null = null;

  private lastState: BillingState | null = null;
  /** One request at a time, so an older answer never replaces a newer one. */
  private readonly requests = new SerialQueue();

  constructor(private readonly dependencies: SubscriptionStoreDependencies) {
    makeAutoObservable<this, 'dependencies' | 'lastState' | 'requests'>(this, {
      dependencies: false,
      lastState: observableRef,
      requests: false,
    });
  }

  /** `null` until the server has answered for the current account. */
  get state(): BillingState | null {
    const isCurrent = this.lastState?.account.id === this.dependencies.account.accountId;
    return isCurrent ? this.lastState : null;
  }

  get subscription(): Subscription | null {
    return this.state?.subscription ?? null;
  }

  refreshState(): Promise<BillingState> {
    return this.requests.enqueueOperation(async () =>
      this.applyState(
        await this.dependencies.api.callEndpoint(billingEndpoints.getBillingState, {}),
      ),
    );
  }

  /**
   * Finishes `purchase` only once the server has granted it. Until then the store offers it again.
   * Resolves to false when the server has granted it to another account.
   */
  verifyPurchase(purchase: StorePurchase): Promise<boolean> {
    const {api, billing} = this.dependencies;
    return this.requests.enqueueOperation(async () => {
      let isOwned = true;
      try {
        const body = {store: billing.store, purchaseToken: purchase.token};
        await this.applyState(await api.callEndpoint(billingEndpoints.submitPurchase, {body}));
      } catch (error) {
        if (!hasErrorCode(error, 'purchase_conflict')) {
          throw error;
        }
        isOwned = false;
      }
      await logFailure('Finishing a verified purchase', billing.finishPurchase(purchase));
      return isOwned;
    });
  }

  /** Verifies what a kill, a lost connection or a late payment has left unfinished. */
  async completePurchases(): Promise<void> {
    const purchases = await this.dependencies.billing.listUnfinishedPurchases();
    const verifications = await Promise.allSettled(
      purchases.filter(({isPending}) => !isPending).map(purchase => this.verifyPurchase(purchase)),
    );
    runInAction(() => {
      if (verifications.some(({status}) => status === 'rejected')) {
        this.unfinishedPurchase = 'unconfirmed';
      } else {
        this.unfinishedPurchase = purchases.some(({isPending}) => isPending) ? 'pending' : null;
      }
    });
  }

  private async applyState(state: BillingState): Promise<BillingState> {
    const {account, serverTimestamp} = state;
    await this.dependencies.account.updateAccount({account, serverTimestamp});
    runInAction(() => (this.lastState = state));
    return state;
  }
}
