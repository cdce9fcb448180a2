import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';
import {DAY_MS} from '@dashcam/core/durations';

import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {createTestEmail, signIn} from '../../../dev/server/testing/signIn';
import {TestClient} from '../../../dev/server/testing/TestClient';
import {TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';

const server = setUpTestServer();

function requestCode(email, language = 'en') {
  const client = new TestClient(server.url);
  return client.fetchEndpoint(accountEndpoints.requestSignInCode, {body: {email, language}});
}

function verifyCode(email, code) {
  const body = {email, code, vehicleType: 'car'};
  return new TestClient(server.url).callEndpoint(accountEndpoints.verifySignInCode, {body});
}

async function createCode() {
  const email = createTestEmail();
  await requestCode(email);
  const code = await server.getSignInCode(email);
  return {email, code, wrongCode: code === '000000' ? '000001' : '000000'};
}

it('creates an account with a 30-day trial at the first sign-in', async () => {
  const {account} = await signIn(server);

  expect(account).toMatchObject({plan: 'none', trialEndsAt: TEST_TIMESTAMP + 30 * DAY_MS});
});

it('keeps trialEndsAt at a later sign-in', async () => {
  const {account} = await signIn(server);
  server.clock.offsetMs = 40 * DAY_MS;

  expect((await signIn(server, account.email)).account).toEqual(account);
});

it('ignores letter case and surrounding spaces in the email', async () => {
  const first = await signIn(server, 'name@example.com');
  const second = await signIn(server, ' Name@Example.COM ');

  expect(second.account.id).toBe(first.account.id);
});

it('accepts a code that was pasted with spaces', async () => {
  const {email, code} = await createCode();

  const {account} = await verifyCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(account.email).toBe(email);
});

it('writes the message in the requested language', async () => {
  const email = createTestEmail();

  await requestCode(email, 'pt-BR');

  expect(server.mailer.getMessages(email)[0].subject).toMatch(/^\d{6} é o seu código/);
});

it('shows the code in the HTML version of the message too', async () => {
  const {email, code} = await createCode();

  expect(server.mailer.getMessages(email)[0].html).toContain(`>${code}</p>`);
});

it('answers a known and an unknown email identically', async () => {
  const {account} = await signIn(server);

  const responses = [await requestCode(account.email), await requestCode(createTestEmail())];

  const [known, unknown] = responses.map(({status, headers}) => [status, [...headers.keys()]]);
  expect(known).toEqual(unknown);
});

it('accepts the right code after a wrong one', async () => {
  const {email, code, wrongCode} = await createCode();

  await expect(verifyCode(email, wrongCode)).rejects.toThrow('invalid_code');
  await expect(verifyCode(email, code)).resolves.toHaveProperty('token');
});

it('rejects a code after its lifetime', async () => {
  const {email, code} = await createCode();
  server.clock.offsetMs = API_LIMITS.signInCodeLifetimeMs;

  await expect(verifyCode(email, code)).rejects.toThrow('code_expired');
});

it('accepts a code once, also when it is sent concurrently', async () => {
  const {email, code} = await createCode();

  const results = await Promise.allSettled([1, 2, 3, 4].map(() => verifyCode(email, code)));

  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(1);
});

it('compares at most maxSignInAttempts of 40 concurrent guesses', async () => {
  const {email, code, wrongCode} = await createCode();

  const errorCodes = await Promise.all(
    Array.from({length: 40}, () => verifyCode(email, wrongCode).catch(error => error.code)),
  );

  // The last permitted attempt reports code_expired.
  const comparedCount = errorCodes.filter(errorCode => errorCode === 'invalid_code').length + 1;
  expect(comparedCount).toBe(API_LIMITS.maxSignInAttempts);
  await expect(verifyCode(email, code)).rejects.toThrow('code_expired');
});

it('stores neither the code nor the email of a pending sign-in', async () => {
  const {email, code} = await createCode();

  const rows = await server.context.database.selectFrom('signInCodes').selectAll().execute();

  const values = rows.flatMap(row => Object.values(row).map(String));
  expect(values).not.toContain(code);
  expect(values).not.toContain(email);
});
