import type {Subscription} from '@dashcam/core/api/billingEndpoints';
import type {Store} from '@dashcam/core/plans/products';

export interface SubscriptionTable extends Subscription {
  id: string;
  userId: string;
  previousId: string | null;
  /** Drawn before the store was asked, so a slow answer cannot overwrite a later one. */
  fetchNumber: number;
  /** When to ask the store again without a notification. `null` once it has ended. */
  refreshAt: number | null;
}

/** The notifications that have been applied. */
export interface StoreNotificationTable {
  store: Store;
  id: string;
  userId: string;
  expiresAt: number;
}
