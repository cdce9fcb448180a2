import {generateKeyPairSync, randomInt, randomUUID} from 'node:crypto';
import type {IncomingMessage} from 'node:http';

import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  Status,
} from '@apple/app-store-server-library';
import {DAY_MS} from '@dashcam/core/durations';
import {APPLICATION_ID} from '@dashcam/core/plans/products';

import {AppStoreGateway} from '../../../server/src/billing/AppStoreGateway';
import {TEST_TIMESTAMP} from '../../server/testing/testRecords';
import type {MockResponse} from './startLoopbackApi';
import {TestCertificateChain} from './TestCertificateChain';

const APP_APPLE_ID = 1234;

interface AppleSubscription {
  status: Status;
  transaction: JWSTransactionDecodedPayload;
  renewal: JWSRenewalInfoDecodedPayload;
}

/** Apple's client with another origin. */
class LoopbackApiClient extends AppStoreServerAPIClient {
  constructor(
    private readonly origin: string,
    private readonly environment: Environment,
  ) {
    const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
    const signingKey = privateKey.export({type: 'pkcs8', format: 'pem'}).toString();
    super(signingKey, 'key-id', 'issuer-id', APPLICATION_ID, environment);
  }

  protected override makeFetchRequest(path: string): Promise<never> {
    return fetch(`${this.origin}/${this.environment}${path}`) as Promise<never>;
  }
}

/** The App Store Server API and its signed data. Tests change a subscription in place. */
export class MockAppStore {
  readonly chain = new TestCertificateChain();
  isFailing = false;
  requestCount = 0;

  private readonly subscriptions = new Map<string, AppleSubscription>();

  createGateway(origin: string): AppStoreGateway {
    return new AppStoreGateway({
      rootCertificates: [this.chain.rootCertificate],
      bundleId: APPLICATION_ID,
      appAppleId: APP_APPLE_ID,
      hasOnlineChecks: false,
      createApiClient: environment => new LoopbackApiClient(origin, environment),
    });
  }

  /** An active month of Pro. */
  addSubscription(overrides: JWSTransactionDecodedPayload = {}): AppleSubscription {
    const transaction = {
      originalTransactionId: String(randomInt(2 ** 40)),
      bundleId: APPLICATION_ID,
      environment: Environment.PRODUCTION,
      productId: 'pro_monthly',
      expiresDate: TEST_TIMESTAMP + 30 * DAY_MS,
      signedDate: TEST_TIMESTAMP,
      ...overrides,
    };
    const {environment, originalTransactionId, productId} = transaction;
    const subscription = {
      status: Status.ACTIVE,
      transaction,
      renewal: {environment, autoRenewProductId: productId, autoRenewStatus: AutoRenewStatus.ON},
    };
    const path = `/${environment}/inApps/v1/subscriptions/${originalTransactionId}`;
    this.subscriptions.set(path, subscription);
    return subscription;
  }

  createNotification(
    notificationType: string,
    subscription?: AppleSubscription,
    chain = this.chain,
  ): {signedPayload: string} {
    const data = {
      environment: Environment.PRODUCTION,
      bundleId: APPLICATION_ID,
      appAppleId: APP_APPLE_ID,
      signedTransactionInfo: subscription && chain.signPayload(subscription.transaction),
    };
    const payload = {notificationType, notificationUUID: randomUUID(), data};
    return {signedPayload: chain.signPayload(payload)};
  }

  handleRequest({url = ''}: IncomingMessage): MockResponse {
    this.requestCount += 1;
    const subscription = this.subscriptions.get(url);
    if (this.isFailing || !subscription) {
      return {status: this.isFailing ? 500 : 404};
    }
    const lastTransaction = {
      status: subscription.status,
      originalTransactionId: subscription.transaction.originalTransactionId,
      signedTransactionInfo: this.chain.signPayload(subscription.transaction),
      signedRenewalInfo: this.chain.signPayload(subscription.renewal),
    };
    return {status: 200, body: {data: [{lastTransactions: [lastTransaction]}]}};
  }
}
