import type {PlanPeriod} from '@dashcam/core/plans/entitlement';
import {getProductId, type PaidPlan, type ProductId} from '@dashcam/core/plans/products';
import {makeAutoObservable, observableRef, runInAction} from 'mobx';

import type {BillingProvider, StorePrices} from '../../platform/billing';
import type {AccountStore} from '../account/AccountStore';
import {Checkout, type CheckoutOutcome} from './Checkout';
import type {SubscriptionStore} from './SubscriptionStore';

const MONTHS_PER_YEAR = 12;

interface PlansStoreDependencies {
  account: AccountStore;
  billing: BillingProvider;
  subscriptions: SubscriptionStore;
}

/** The state of one visit to the Plans screen. */
export class PlansStore {
  period: PlanPeriod;
  /** `null` while loading, and empty when the store is unavailable. */
  prices: StorePrices | null = null;
  runningAction: ProductId | 'restore' | null = null;
  /** It stays after the dismissal, so that its sheet keeps its text while closing. */
  outcome: CheckoutOutcome | null = null;
  isOutcomeVisible = false;

  private readonly checkout: Checkout;

  constructor(private readonly dependencies: PlansStoreDependencies) {
    this.period = dependencies.account.profile?.planPeriod ?? 'monthly';
    this.checkout = new Checkout(dependencies.billing, dependencies.subscriptions);
    makeAutoObservable<this, 'dependencies' | 'checkout'>(this, {
      dependencies: false,
      checkout: false,
      prices: observableRef,
    });
  }

  get isStoreUnavailable(): boolean {
    return this.prices !== null && Object.keys(this.prices).length === 0;
  }

  /** What a year costs less than twelve months, rounded down. 0 when a price is unknown. */
  getYearlySavingPercent(plan: PaidPlan): number {
    const monthlyAmount = this.prices?.[getProductId(plan, 'monthly')]?.amount;
    const yearlyAmount = this.prices?.[getProductId(plan, 'yearly')]?.amount;
    return monthlyAmount && yearlyAmount
      ? Math.max(0, Math.floor(100 * (1 - yearlyAmount / (MONTHS_PER_YEAR * monthlyAmount))))
      : 0;
  }

  setPeriod(period: PlanPeriod): void {
    this.period = period;
  }

  /** A failure keeps what is on screen: the cached plan, and the prices if they were loaded. */
  async loadPlans(): Promise<void> {
    const {account, subscriptions} = this.dependencies;
    const accountRequests = account.hasSession
      ? [subscriptions.refreshState(), subscriptions.completePurchases()]
      : [];
    await Promise.allSettled([this.loadPrices(), ...accountRequests]);
  }

  purchaseProduct(productId: ProductId): Promise<void> {
    return this.runAction(productId, () => this.checkout.purchaseProduct(productId));
  }

  restorePurchases(): Promise<void> {
    return this.runAction('restore', () => this.checkout.restorePurchases());
  }

  dismissOutcome(): void {
    this.isOutcomeVisible = false;
  }

  private async loadPrices(): Promise<void> {
    if (this.isStoreUnavailable) {
      this.prices = null;
    }
    const prices = await this.dependencies.billing.fetchPrices().catch(() => this.prices ?? {});
    runInAction(() => (this.prices = prices));
  }

  private async runAction(
    action: ProductId | 'restore',
    operation: () => Promise<CheckoutOutcome>,
  ): Promise<void> {
    if (this.runningAction !== null) {
      return;
    }
    this.runningAction = action;
    const outcome = await operation();
    runInAction(() => {
      this.runningAction = null;
      this.outcome = outcome;
      this.isOutcomeVisible = true;
    });
  }
}
