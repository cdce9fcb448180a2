import {type Account, accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {billingEndpoints} from '@dashcam/core/api/billingEndpoints';
import type {Endpoint, EndpointOutput} from '@dashcam/core/api/endpoint';
import {ERROR_STATUSES, type ErrorCode} from '@dashcam/core/api/errors';
import {familyEndpoints} from '@dashcam/core/api/familyEndpoints';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import {getTrialEnd} from '@dashcam/core/plans/entitlement';
import {CONSENT_VERSION} from '@dashcam/core/privacy/consent';

import type {FakePlatform} from '../fakes/createFakePlatform';

export const TEST_EMAIL = 'ana@example.com';

interface Stub {
  method: string;
  pattern: RegExp;
  createResponse: (request: RequestInit) => Response;
}

/**
 * Answers a fake phone's requests in process with canned responses, for tests of how the app
 * handles an answer. It accepts any sign-in code. A request without a stub fails like a lost one.
 */
export class StubApi {
  /** What sign-in and refresh return. It starts on the first day of the trial. */
  account: Account;
  serverTimestamp: number;

  private readonly stubs: Stub[] = [];

  constructor({httpClient, clock}: FakePlatform) {
    this.serverTimestamp = clock.getTimestamp();
    this.account = {
      id: '00000000-0000-4000-8000-00000000000a',
      email: TEST_EMAIL,
      displayName: null,
      vehicleType: 'car',
      createdAt: this.serverTimestamp,
      trialEndsAt: getTrialEnd(this.serverTimestamp),
      plan: 'none',
      planPeriod: null,
      planExpiresAt: null,
      consentVersion: CONSENT_VERSION,
    };
    httpClient.fetchResponse = async (url, request) => this.answerRequest(url, request);

    const getSession = (): {account: Account; serverTimestamp: number; token: string} => ({
      account: this.account,
      serverTimestamp: this.serverTimestamp,
      token: `token-of-${this.account.id}`,
    });
    this.stubOutput(accountEndpoints.verifySignInCode, getSession);
    this.stubOutput(accountEndpoints.getAccount, getSession);
    this.stubOutput(accountEndpoints.requestSignInCode, () => undefined);
    this.stubOutput(accountEndpoints.signOut, () => undefined);
    this.stubOutput(accountEndpoints.deleteAccount, () => undefined);
    this.stubOutput(billingEndpoints.getBillingState, () => ({
      ...getSession(),
      subscription: null,
      configuredStores: [],
    }));
    this.stubOutput(tripEndpoints.uploadRoute, () => undefined);
    this.stubOutput(tripEndpoints.listTrips, () => ({items: [], nextCursor: null}));
    this.stubOutput(familyEndpoints.listViewers, () => ({
      viewers: [],
      hasOpenInvite: false,
      serverTimestamp: clock.getTimestamp(),
    }));
  }

  /** For an endpoint that returns JSON or nothing. The latest stub of an endpoint wins. */
  stubOutput<E extends Endpoint>(endpoint: E, getOutput: () => EndpointOutput<E>): void {
    this.stubResponse(endpoint, () =>
      endpoint.response ? Response.json(getOutput()) : new Response(null, {status: 204}),
    );
  }

  stubError(endpoint: Endpoint, code: ErrorCode, headers: Record<string, string> = {}): void {
    this.stubResponse(endpoint, () =>
      Response.json({code, message: code}, {status: ERROR_STATUSES[code], headers}),
    );
  }

  stubResponse(
    {method, path}: Pick<Endpoint, 'method' | 'path'>,
    createResponse: Stub['createResponse'],
  ): void {
    const pattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`);
    this.stubs.unshift({method, pattern, createResponse});
  }

  private answerRequest(url: string, request: RequestInit): Response {
    const {pathname} = new URL(url);
    const stub = this.stubs.find(
      ({method, pattern}) => method === request.method && pattern.test(pathname),
    );
    if (!stub) {
      throw new Error(`No stub for ${request.method} ${pathname}`);
    }
    return stub.createResponse(request);
  }
}
