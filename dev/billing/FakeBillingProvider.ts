import {DAY_MS} from '@dashcam/core/durations';
import {type ProductId, PRODUCTS, type Store} from '@dashcam/core/plans/products';

import type {StoreSubscription} from '../../server/src/billing/storeGateway';
import {
  BillingError,
  type BillingProvider,
  type PurchaseRequest,
  type StorePrices,
  type StorePurchase,
} from '../../src/platform/billing';
import type {Clock} from '../../src/platform/clock';
import type {Unsubscribe} from '../../src/platform/subscription';
import {Emitter} from '../fakes/Emitter';
import {createStoreSubscription, type FakeStoreUpdate} from './fakeStoreUpdate';

const PRICES: StorePrices = {
  essential_monthly: {text: 'R$ 9,90', amount: 9.9},
  essential_yearly: {text: 'R$ 99,90', amount: 99.9},
  pro_monthly: {text: 'R$ 19,90', amount: 19.9},
  pro_yearly: {text: 'R$ 189,90', amount: 189.9},
};

const PERIOD_DURATIONS_MS = {monthly: 30 * DAY_MS, yearly: 365 * DAY_MS};
const GRACE_PERIOD_MS = 3 * DAY_MS;

export type StoreBehavior = 'approve' | BillingError['reason'];
export type StoreEvent = 'pay' | 'renew' | 'cancel' | 'grace' | 'lapse' | 'refund';

/** What the store remembers of the phone's store account. It outlives the app. */
export interface StoreAccount {
  subscription: StoreSubscription | null;
  isFinished: boolean;
}

/** The phone's side of the fake store. */
export class FakeBillingProvider implements BillingProvider {
  store: Store = 'app_store';
  behavior: StoreBehavior = 'approve';
  account: StoreAccount = {subscription: null, isFinished: true};
  readonly requests: PurchaseRequest[] = [];
  /** Passes each change on to the server's side of the fake store. */
  publishUpdate: (update: FakeStoreUpdate) => Promise<unknown> = async () => undefined;
  readonly accountChanges = new Emitter<StoreAccount>();

  private readonly updates = new Emitter<void>();

  constructor(private readonly clock: Clock) {}

  async fetchPrices(): Promise<StorePrices> {
    this.assertAvailable();
    return PRICES;
  }

  async requestPurchase(request: PurchaseRequest): Promise<StorePurchase> {
    this.requests.push(request);
    if (this.behavior !== 'approve' && this.behavior !== 'pending') {
      throw new BillingError(this.behavior, `The fake store's behavior is ${this.behavior}`);
    }
    const {productId, accountId, replacement} = request;
    const current = this.account.subscription;
    const subscription =
      current && replacement?.isImmediate === false
        ? {...current, nextProductId: productId, willRenew: true}
        : createStoreSubscription(0, {
            ...this.getNewPeriod(productId, this.clock.getTimestamp()),
            store: this.store,
            previousId: replacement?.purchase.id ?? null,
            accountToken: accountId,
            ...(this.behavior === 'pending' && {status: 'pending'}),
          });
    // Without a notification, the purchase reaches the server only through the app.
    await this.changeSubscription({subscription, sendsNotification: false}, false);
    return toPurchase(subscription);
  }

  async listHeldPurchases(): Promise<StorePurchase[]> {
    this.assertAvailable();
    const {subscription} = this.account;
    const isHeld =
      subscription &&
      subscription.status !== 'ended' &&
      subscription.expiresAt > this.clock.getTimestamp();
    return isHeld ? [toPurchase(subscription)] : [];
  }

  async listUnfinishedPurchases(): Promise<StorePurchase[]> {
    return this.account.isFinished ? [] : this.listHeldPurchases();
  }

  async finishPurchase(): Promise<void> {
    this.setAccount({...this.account, isFinished: true});
  }

  async restorePurchases(): Promise<void> {
    this.assertAvailable();
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.updates.subscribe(listener);
  }

  /** Changes the subscription as the store would, and notifies the server and then the app. */
  async triggerEvent(event: StoreEvent): Promise<void> {
    const {subscription: current, isFinished} = this.account;
    if (current === null) {
      return;
    }
    const timestamp = this.clock.getTimestamp();
    const changes: Record<StoreEvent, Partial<StoreSubscription>> = {
      pay: this.getNewPeriod(current.productId, timestamp),
      renew: this.getNewPeriod(
        current.nextProductId ?? current.productId,
        Math.max(current.expiresAt, timestamp),
      ),
      cancel: {willRenew: false},
      grace: {status: 'grace', expiresAt: timestamp + GRACE_PERIOD_MS},
      lapse: {status: 'ended', expiresAt: timestamp, willRenew: false},
      refund: {status: 'ended', willRenew: false},
    };
    const subscription = {...current, ...changes[event]};
    await this.changeSubscription({subscription, sendsNotification: true}, isFinished);
  }

  private getNewPeriod(productId: ProductId, startTimestamp: number): Partial<StoreSubscription> {
    const expiresAt = startTimestamp + PERIOD_DURATIONS_MS[PRODUCTS[productId].period];
    return {productId, nextProductId: null, status: 'active', expiresAt, willRenew: true};
  }

  private async changeSubscription(update: FakeStoreUpdate, isFinished: boolean): Promise<void> {
    await this.publishUpdate(update);
    this.setAccount({subscription: update.subscription, isFinished});
    this.updates.emit();
  }

  private setAccount(account: StoreAccount): void {
    this.account = account;
    this.accountChanges.emit(account);
  }

  private assertAvailable(): void {
    if (this.behavior === 'unavailable') {
      throw new BillingError('unavailable', 'The fake store is unavailable');
    }
  }
}

function toPurchase({id, productId, status}: StoreSubscription): StorePurchase {
  return {id, productId, token: id, isPending: status === 'pending'};
}
