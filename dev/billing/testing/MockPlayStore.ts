import {generateKeyPairSync, randomUUID} from 'node:crypto';
import type {IncomingMessage} from 'node:http';

import {DAY_MS} from '@dashcam/core/durations';
import {APPLICATION_ID} from '@dashcam/core/plans/products';
import {androidpublisher, type androidpublisher_v3, auth} from '@googleapis/androidpublisher';

import {PlayStoreGateway} from '../../../server/src/billing/PlayStoreGateway';
import type {Clock} from '../../../server/src/context';
import {TEST_TIMESTAMP} from '../../server/testing/testRecords';
import {signJwt} from './signJwt';
import type {MockResponse} from './startLoopbackApi';

type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2 & {token: string};

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const PUSH_AUDIENCE = 'test-audience';
const PUSH_ACCOUNT_EMAIL = 'push@example.com';
const KEY_ID = 'push-key';

export function createLineItem(
  productId: string,
  expiresAt = TEST_TIMESTAMP + 30 * DAY_MS,
): androidpublisher_v3.Schema$SubscriptionPurchaseLineItem {
  const expiryTime = new Date(expiresAt).toISOString();
  return {productId, expiryTime, autoRenewingPlan: {autoRenewEnabled: true}};
}

/** The Play Developer API and Google's signing keys. Tests change a purchase in place. */
export class MockPlayStore {
  isAcknowledgementFailing = false;

  private readonly purchases: PlayPurchase[] = [];
  private readonly pushKeys = generateKeyPairSync('rsa', {modulusLength: 2048});

  createGateway(origin: string, clock: Clock): PlayStoreGateway {
    const client = new auth.OAuth2({
      credentials: {access_token: 'test-access-token'},
      endpoints: {oauth2FederatedSignonPemCertsUrl: `${origin}/certs`},
    });
    return new PlayStoreGateway({
      packageName: APPLICATION_ID,
      purchases: androidpublisher({version: 'v3', auth: client, rootUrl: origin}).purchases,
      clock,
      pushVerifier: client,
      pushAudience: PUSH_AUDIENCE,
      pushAccountEmail: PUSH_ACCOUNT_EMAIL,
    });
  }

  /** An active month of Pro that is not yet acknowledged. */
  addPurchase(overrides: Partial<PlayPurchase> = {}): PlayPurchase {
    const purchase = {
      token: randomUUID(),
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [createLineItem('pro_monthly')],
      ...overrides,
    };
    this.purchases.push(purchase);
    return purchase;
  }

  /** The token that Pub/Sub sends. Google's library checks its times against the real clock. */
  createPushToken(overrides: object = {}, privateKey = this.pushKeys.privateKey): string {
    const issuedAtS = Math.floor(Date.now() / 1000);
    const claims = {
      iss: 'https://accounts.google.com',
      aud: PUSH_AUDIENCE,
      email: PUSH_ACCOUNT_EMAIL,
      email_verified: true,
      iat: issuedAtS,
      exp: issuedAtS + 3600,
      ...overrides,
    };
    return signJwt({alg: 'RS256', kid: KEY_ID}, claims, privateKey);
  }

  createPushBody(notification: object): object {
    const json = JSON.stringify({packageName: APPLICATION_ID, ...notification});
    return {message: {messageId: randomUUID(), data: Buffer.from(json).toString('base64')}};
  }

  handleRequest({url}: IncomingMessage): MockResponse {
    if (url === '/certs') {
      const publicKey = this.pushKeys.publicKey.export({type: 'spki', format: 'pem'});
      return {status: 200, body: {[KEY_ID]: publicKey}};
    }
    for (const purchase of this.purchases) {
      const {token, lineItems} = purchase;
      if (url === `${PURCHASES_PATH}/subscriptionsv2/tokens/${token}`) {
        return {status: 200, body: purchase};
      }
      const productPath = `${PURCHASES_PATH}/subscriptions/${lineItems?.[0]?.productId}`;
      if (url === `${productPath}/tokens/${token}:acknowledge`) {
        return this.acknowledgePurchase(purchase);
      }
    }
    return {status: 404};
  }

  private acknowledgePurchase(purchase: PlayPurchase): MockResponse {
    if (this.isAcknowledgementFailing) {
      return {status: 503};
    }
    purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    delete purchase.outOfAppPurchaseContext;
    return {status: 200};
  }
}
