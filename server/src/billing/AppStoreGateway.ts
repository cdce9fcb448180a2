import {setTimeout} from 'node:timers/promises';

import {
  APIException,
  type AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import {parseProductId} from '@dashcam/core/plans/products';
import {z} from 'zod';

import {ApiError} from '../http/ApiError';
import {
  createUnavailableError,
  type NotificationRequest,
  requireProductId,
  STORE_TIMEOUT_MS,
  type StoreGateway,
  type StoreNotification,
  type StoreSubscription,
} from './storeGateway';

/**
 * App Review and TestFlight buy in the sandbox with the production build. The library's other two
 * environments skip signature verification, so no verifier is ever built for them.
 */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

const notificationBodySchema = z.object({signedPayload: z.string()});

interface AppStoreOptions {
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  /** Asks Apple's OCSP responder whether a certificate is revoked. */
  hasOnlineChecks: boolean;
  createApiClient(environment: Environment): AppStoreServerAPIClient;
}

interface EnvironmentClient {
  environment: Environment;
  verifier: SignedDataVerifier;
  api: AppStoreServerAPIClient;
}

/** A subscription's id is `<environment>:<originalTransactionId>`. */
export class AppStoreGateway implements StoreGateway {
  private readonly clients: EnvironmentClient[];

  constructor(options: AppStoreOptions) {
    const {rootCertificates, hasOnlineChecks, bundleId, appAppleId} = options;
    this.clients = ENVIRONMENTS.map(environment => ({
      environment,
      api: options.createApiClient(environment),
      verifier: new SignedDataVerifier(
        rootCertificates,
        hasOnlineChecks,
        environment,
        bundleId,
        appAppleId,
      ),
    }));
  }

  async getSubscriptionId(purchaseToken: string): Promise<string> {
    const transaction = await this.verifySignedData(verifier =>
      verifier.verifyAndDecodeTransaction(purchaseToken),
    );
    if (!transaction) {
      throw new ApiError('invalid_purchase', 'purchaseToken is not signed by Apple for this app');
    }
    return `${transaction.environment}:${transaction.originalTransactionId}`;
  }

  async verifyNotification({body}: NotificationRequest): Promise<StoreNotification | null> {
    const signedPayload = notificationBodySchema.safeParse(body).data?.signedPayload ?? '';
    const payload = await this.verifySignedData(verifier =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    if (!payload?.notificationUUID) {
      throw new ApiError('unauthorized', 'signedPayload is not signed by Apple for this app');
    }
    const signedTransaction = payload.data?.signedTransactionInfo;
    if (signedTransaction === undefined) {
      return null;
    }
    const subscriptionId = await this.getSubscriptionId(signedTransaction);
    return {id: payload.notificationUUID, subscriptionId};
  }

  async fetchSubscription(id: string): Promise<StoreSubscription> {
    const [environment, originalTransactionId = ''] = id.split(':');
    const client = this.clients.find(candidate => candidate.environment === environment);
    const item = client && (await fetchLastTransaction(client.api, originalTransactionId));
    if (!client || !item) {
      throw new ApiError('invalid_purchase', 'The App Store lists no such subscription');
    }
    const [transaction, renewal] = await Promise.all([
      client.verifier.verifyAndDecodeTransaction(item.signedTransactionInfo ?? ''),
      client.verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo ?? ''),
    ]).catch(() => Promise.reject(createUnavailableError('app_store', undefined)));

    const productId = requireProductId(transaction.productId);
    const renewalProductId = parseProductId(renewal.autoRenewProductId);
    const status = getStatus(item, transaction, renewal);
    return {
      store: 'app_store',
      id,
      previousId: null,
      accountToken: transaction.appAccountToken ?? null,
      productId,
      nextProductId: renewalProductId === productId ? null : renewalProductId,
      status,
      expiresAt:
        (status === 'grace' ? renewal.gracePeriodExpiresDate : transaction.expiresDate) ?? 0,
      willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
      needsAcknowledgement: false,
      isTestPurchase: client.environment !== Environment.PRODUCTION,
    };
  }

  /** Resolves to `null` when the verifier of every environment rejects the data. */
  private async verifySignedData<Payload>(
    verifyAndDecode: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload | null> {
    for (const {verifier} of this.clients) {
      try {
        return await verifyAndDecode(verifier);
      } catch (error) {
        const isRejected =
          error instanceof VerificationException &&
          error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
        if (!isRejected) {
          throw createUnavailableError('app_store', undefined);
        }
      }
    }
    return null;
  }
}

async function fetchLastTransaction(
  api: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  // The library's requests have no timeout.
  const response = await Promise.race([
    api.getAllSubscriptionStatuses(originalTransactionId),
    setTimeout(STORE_TIMEOUT_MS, null, {ref: false}),
  ]).catch((error: unknown) => {
    const httpStatus = error instanceof APIException ? error.httpStatusCode : undefined;
    throw createUnavailableError('app_store', httpStatus);
  });
  if (response === null) {
    throw createUnavailableError('app_store', undefined);
  }
  return response.data
    ?.flatMap(group => group.lastTransactions ?? [])
    .find(item => item.originalTransactionId === originalTransactionId);
}

function getStatus(
  item: LastTransactionsItem,
  transaction: JWSTransactionDecodedPayload,
  renewal: JWSRenewalInfoDecodedPayload,
): StoreSubscription['status'] {
  if (transaction.revocationDate !== undefined || transaction.isUpgraded) {
    return 'ended';
  }
  switch (item.status) {
    case Status.ACTIVE:
      return 'active';
    case Status.BILLING_GRACE_PERIOD:
      return 'grace';
    case Status.BILLING_RETRY:
      return renewal.autoRenewStatus === AutoRenewStatus.ON ? 'suspended' : 'ended';
    default:
      return 'ended';
  }
}
