import {parseProductId} from '@dashcam/core/plans/products';
import type {androidpublisher_v3, auth} from '@googleapis/androidpublisher';
import {z} from 'zod';

import type {Clock} from '../context';
import {ApiError} from '../http/ApiError';
import {
  createUnavailableError,
  type NotificationRequest,
  requireProductId,
  type StoreGateway,
  type StoreNotification,
  type StoreSubscription,
} from './storeGateway';

type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

/** Malformed, unknown, and expired for more than 60 days. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** Any other state is `ended`. A cancelled subscription keeps access until it expires. */
const STATUSES: Record<string, StoreSubscription['status']> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
  SUBSCRIPTION_STATE_PAUSED: 'suspended',
};

/** A purchase in these states is unpaid, so it replaces nothing. */
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

const pushBodySchema = z.object({message: z.object({messageId: z.string(), data: z.string()})});
const tokenHolderSchema = z.object({purchaseToken: z.string()}).optional();
const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: tokenHolderSchema,
  voidedPurchaseNotification: tokenHolderSchema,
});

interface PlayStoreOptions {
  packageName: string;
  purchases: androidpublisher_v3.Resource$Purchases;
  clock: Clock;
  /** Verifies the token that Pub/Sub sends with each notification. */
  pushVerifier: InstanceType<typeof auth.OAuth2>;
  pushAudience: string;
  pushAccountEmail: string;
}

/** A subscription's id is its purchase token. */
export class PlayStoreGateway implements StoreGateway {
  constructor(private readonly options: PlayStoreOptions) {}

  /** The token carries no signature: `fetchSubscription` is what verifies it. */
  async getSubscriptionId(purchaseToken: string): Promise<string> {
    return purchaseToken;
  }

  async fetchSubscription(id: string): Promise<StoreSubscription> {
    const {purchases, packageName, clock} = this.options;
    const {data: purchase} = await purchases.subscriptionsv2
      .get({packageName, token: id})
      .catch(({status}: {status?: number}) => {
        throw INVALID_TOKEN_STATUSES.includes(status ?? 0)
          ? new ApiError('invalid_purchase', 'Google Play does not know purchaseToken')
          : createUnavailableError('play_store', status);
      });

    // A deferred change lists both products; the new one has no expiry until it starts.
    const lineItems = purchase.lineItems ?? [];
    const [item] = lineItems.toSorted((left, right) => getExpiry(right) - getExpiry(left));
    const expiresAt = getExpiry(item);
    const state = purchase.subscriptionState ?? '';
    const hasLapsed = state === 'SUBSCRIPTION_STATE_CANCELED' && expiresAt <= clock.getTimestamp();
    const status = hasLapsed ? 'ended' : (STATUSES[state] ?? 'ended');

    // A resubscription made in the Play Store names only the subscription that expired.
    const resubscription = purchase.outOfAppPurchaseContext;
    const previousId = purchase.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken;
    const identifiers =
      purchase.externalAccountIdentifiers ?? resubscription?.expiredExternalAccountIdentifiers;
    return {
      store: 'play_store',
      id,
      previousId: UNPAID_STATES.includes(state) ? null : (previousId ?? null),
      accountToken: identifiers?.obfuscatedExternalAccountId ?? null,
      productId: requireProductId(item?.productId),
      nextProductId: parseProductId(item?.deferredItemReplacement?.productId),
      status,
      expiresAt,
      willRenew: lineItems.some(({autoRenewingPlan}) => autoRenewingPlan?.autoRenewEnabled),
      needsAcknowledgement:
        status === 'active' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
      isTestPurchase: Boolean(purchase.testPurchase),
    };
  }

  async acknowledgePurchase({id, productId}: StoreSubscription): Promise<void> {
    const {purchases, packageName} = this.options;
    await purchases.subscriptions
      .acknowledge({packageName, subscriptionId: productId, token: id, requestBody: {}})
      .catch(({status}: {status?: number}) => {
        throw createUnavailableError('play_store', status);
      });
  }

  async verifyNotification(request: NotificationRequest): Promise<StoreNotification | null> {
    await this.authenticatePush(request.authorization);
    const {messageId, notification} = parsePushBody(request.body);
    const subject =
      notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return subject && notification.packageName === this.options.packageName
      ? {id: messageId, subscriptionId: subject.purchaseToken}
      : null;
  }

  /** Pub/Sub retries a 401 too, so a failure to fetch Google's certificates loses nothing. */
  private async authenticatePush(authorization = ''): Promise<void> {
    const {pushVerifier, pushAudience, pushAccountEmail} = this.options;
    const claims = await pushVerifier
      .verifyIdToken({idToken: authorization.replace(/^Bearer /, ''), audience: pushAudience})
      .then(ticket => ticket.getPayload())
      .catch(() => undefined);
    if (!claims?.email_verified || claims.email !== pushAccountEmail) {
      throw new ApiError('unauthorized', 'The token is not one of the configured push account');
    }
  }
}

function getExpiry(item: LineItem | undefined): number {
  return item?.expiryTime ? Date.parse(item.expiryTime) : 0;
}

function parsePushBody(body: unknown): {
  messageId: string;
  notification: z.infer<typeof developerNotificationSchema>;
} {
  try {
    const {messageId, data} = pushBodySchema.parse(body).message;
    const json = Buffer.from(data, 'base64').toString();
    return {messageId, notification: developerNotificationSchema.parse(JSON.parse(json))};
  } catch {
    throw new ApiError('invalid_request', 'message.data is not a developer notification');
  }
}
