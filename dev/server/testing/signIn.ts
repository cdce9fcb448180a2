import {randomUUID} from 'node:crypto';

import {type Account, accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {CONSENT_VERSION} from '@dashcam/core/privacy/consent';

import type {ServerProcess} from './startServerProcess';
import {TestClient} from './TestClient';

export type SignedInClient = TestClient & {account: Account};

export function createTestEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function requestSignInCode(client: TestClient, email: string): Promise<void> {
  return client.callEndpoint(accountEndpoints.requestSignInCode, {body: {email, language: 'en'}});
}

/** Signs in through the API. The default `email` gives a new account, in its Pro trial. */
export async function signIn(
  server: Pick<ServerProcess, 'url' | 'getSignInCode'>,
  email = createTestEmail(),
): Promise<SignedInClient> {
  const anonymous = new TestClient(server.url);
  await requestSignInCode(anonymous, email);
  const {token, account} = await anonymous.callEndpoint(accountEndpoints.verifySignInCode, {
    body: {
      email,
      code: await server.getSignInCode(email),
      vehicleType: 'car',
      consentVersion: CONSENT_VERSION,
    },
  });
  return Object.assign(new TestClient(server.url, token), {account});
}
