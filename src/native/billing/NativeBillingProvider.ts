import {parseProductId, PRODUCT_IDS, type Store} from '@dashcam/core/plans/products';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  parseErrorStringToJsonObj,
  type ProductSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestSubscriptionAndroidProps,
  restorePurchases,
  type SubscriptionOffer,
} from 'react-native-iap';

import {
  BillingError,
  type BillingProvider,
  type PurchaseRequest,
  type StorePrices,
  type StorePurchase,
} from '../../platform/billing';
import type {Unsubscribe} from '../../platform/subscription';

const ERROR_REASONS: Partial<Record<string, BillingError['reason']>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.BillingUnavailable]: 'unavailable',
  [ErrorCode.IapNotAvailable]: 'unavailable',
  [ErrorCode.InitConnection]: 'unavailable',
  [ErrorCode.ItemUnavailable]: 'unavailable',
  [ErrorCode.NetworkError]: 'unavailable',
  [ErrorCode.NotPrepared]: 'unavailable',
  [ErrorCode.ServiceDisconnected]: 'unavailable',
  [ErrorCode.ServiceTimeout]: 'unavailable',
  [ErrorCode.SkuNotFound]: 'unavailable',
};

/** StoreKit 2 and Play Billing, through react-native-iap. */
export class NativeBillingProvider implements BillingProvider {
  /** The library reports the result of a purchase request only to its listeners. */
  private openRequest: {resolve(purchase: Purchase): void; reject(error: unknown): void} | null =
    null;

  /** It listens from the start: a listener added later would first receive buffered old events. */
  constructor(readonly store: Store) {
    purchaseUpdatedListener(purchase => this.openRequest?.resolve(purchase), {
      // StoreKit answers a downgrade with the current transaction, which is dropped by default.
      dedupeTransactionIOS: false,
    });
    purchaseErrorListener(error => this.openRequest?.reject(error));
  }

  fetchPrices(): Promise<StorePrices> {
    return runConnected(async () => {
      const prices: StorePrices = {};
      for (const product of await fetchSubscriptionProducts([...PRODUCT_IDS])) {
        const productId = parseProductId(product.id);
        const offer = product.platform === 'ios' ? product : findBasePlanOffer(product);
        if (productId && offer) {
          prices[productId] = {text: offer.displayPrice, amount: offer.price ?? 0};
        }
      }
      return prices;
    });
  }

  /** On iOS the subscription group does the replacing, so only Android is told what to replace. */
  requestPurchase(purchaseRequest: PurchaseRequest): Promise<StorePurchase> {
    return runConnected(async () => {
      const request =
        this.store === 'app_store'
          ? {apple: {sku: purchaseRequest.productId, appAccountToken: purchaseRequest.accountId}}
          : {google: await createAndroidRequest(purchaseRequest)};
      const purchase = await new Promise<Purchase>((resolve, reject) => {
        this.openRequest = {resolve, reject};
        requestPurchase({type: 'subs', request}).catch(reject);
      }).finally(() => (this.openRequest = null));
      return toStorePurchase(purchase);
    });
  }

  listHeldPurchases(): Promise<StorePurchase[]> {
    return runConnected(async () => (await getAvailablePurchases()).map(toStorePurchase));
  }

  listUnfinishedPurchases(): Promise<StorePurchase[]> {
    return runConnected(async () => (await this.listUnfinished()).map(toStorePurchase));
  }

  finishPurchase({id}: StorePurchase): Promise<void> {
    return runConnected(async () => {
      const purchase = (await this.listUnfinished()).find(candidate => candidate.id === id);
      if (purchase) {
        await finishTransaction({purchase, isConsumable: false});
      }
    });
  }

  restorePurchases(): Promise<void> {
    return runConnected(restorePurchases);
  }

  subscribe(listener: () => void): Unsubscribe {
    const subscription = purchaseUpdatedListener(() => listener());
    return () => subscription.remove();
  }

  private async listUnfinished(): Promise<Purchase[]> {
    if (this.store === 'app_store') {
      return getPendingTransactionsIOS();
    }
    const purchases = await getAvailablePurchases();
    return purchases.filter(
      purchase => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
    );
  }
}

/** `initConnection` is safe to repeat, and reconnects after Play has disconnected. */
async function runConnected<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    if (!(await initConnection())) {
      throw Object.assign(new Error('Payments are not allowed'), {code: ErrorCode.IapNotAvailable});
    }
    return await operation();
  } catch (error) {
    // `getAvailablePurchases` rejects with the native error, whose `message` holds the code as JSON.
    const {code, message} = parseErrorStringToJsonObj(error);
    throw new BillingError(ERROR_REASONS[code] ?? 'failed', `${code}: ${message}`);
  }
}

async function fetchSubscriptionProducts(skus: string[]): Promise<ProductSubscription[]> {
  return ((await fetchProducts({skus, type: 'subs'})) ?? []) as ProductSubscription[];
}

/** A trial or an introductory offer has several phases; the base plan has only its regular price. */
function findBasePlanOffer(
  product: ProductSubscription | undefined,
): SubscriptionOffer | undefined {
  return product?.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

async function createAndroidRequest({
  productId,
  accountId,
  replacement,
}: PurchaseRequest): Promise<RequestSubscriptionAndroidProps> {
  const [product] = await fetchSubscriptionProducts([productId]);
  const offerToken = findBasePlanOffer(product)?.offerTokenAndroid;
  if (!offerToken) {
    throw new Error(`productId (${productId}) has no base plan offer`);
  }
  return {
    skus: [productId],
    obfuscatedAccountId: accountId,
    subscriptionOffers: [{sku: productId, offerToken}],
    ...(replacement && {
      purchaseToken: replacement.purchase.token,
      subscriptionProductReplacementParams: {
        oldProductId: replacement.purchase.productId,
        // Neither mode charges before the value that is already paid for has run out.
        replacementMode: replacement.isImmediate ? 'with-time-proration' : 'deferred',
      },
    }),
  };
}

function toStorePurchase({id, productId, purchaseToken, purchaseState}: Purchase): StorePurchase {
  return {id, productId, token: purchaseToken ?? '', isPending: purchaseState === 'pending'};
}
