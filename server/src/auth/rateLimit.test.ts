import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';

import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {createTestEmail, signIn} from '../../../dev/server/testing/signIn';
import {readErrorCode, TestClient} from '../../../dev/server/testing/TestClient';

const server = setUpTestServer({
  ADDRESS_SIGN_INS_PER_HOUR: '8',
  ACCOUNT_REQUESTS_PER_MINUTE: '3',
});

/** Loopback is a trusted proxy by default, so the header sets the client's address. */
function requestCode(forwardedFor, email = createTestEmail(), serverUrl = server.url) {
  const client = new TestClient(serverUrl, undefined, {'x-forwarded-for': forwardedFor});
  return client.fetchEndpoint(accountEndpoints.requestSignInCode, {body: {email, language: 'en'}});
}

async function countAccepted(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({length: requestCount}, (_, index) => sendRequest(index)),
  );
  return responses.filter(response => response.ok).length;
}

it('sends an email 5 codes in a quarter of an hour, from any addresses', async () => {
  const email = createTestEmail();

  await countAccepted(12, index => requestCode(`192.0.2.${index}`, email));

  expect(server.mailer.getMessages(email)).toHaveLength(5);
});

it('limits the codes that one address requests', async () => {
  expect(await countAccepted(12, () => requestCode('198.51.100.1'))).toBe(8);
});

it('counts an IPv6 /64 as one address', async () => {
  expect(await countAccepted(12, index => requestCode(`2001:db8:0:1::${index + 1}`))).toBe(8);
});

describe('when the peer is not a trusted proxy', () => {
  const directServer = setUpTestServer({
    ADDRESS_SIGN_INS_PER_HOUR: '8',
    TRUSTED_PROXIES: '10.0.0.1',
  });

  it('ignores X-Forwarded-For', async () => {
    const acceptedCount = await countAccepted(12, index =>
      requestCode(`203.0.113.${index}`, createTestEmail(), directServer.url),
    );

    expect(acceptedCount).toBe(8);
  });
});

it('refuses requests past the account limit with Retry-After', async () => {
  const client = await signIn(server);
  await countAccepted(3, () => client.fetchPath('/v1/account'));
  server.clock.offsetMs = 20_000;

  const response = await client.fetchPath('/v1/account');

  expect(await readErrorCode(response)).toBe('rate_limited');
  expect(response.headers.get('retry-after')).toBe('40');
});

it('accepts requests again in the next window', async () => {
  const client = await signIn(server);
  await countAccepted(5, () => client.fetchPath('/v1/account'));
  server.clock.offsetMs = 60_000;

  expect(await countAccepted(5, () => client.fetchPath('/v1/account'))).toBe(3);
});
