import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {DAY_MS} from '@dashcam/core/durations';

import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {purgeExpiredRecords} from '../retention/purge';

const server = setUpTestServer();
let client;

beforeEach(async () => {
  client = await signIn(server);
});

async function fetchAccountStatus(caller = client) {
  return (await caller.fetchPath('/v1/account')).status;
}

function readSessionRows() {
  return server.listRows('sessions', client.account.id);
}

it('does not store the token', async () => {
  expect(JSON.stringify(await readSessionRows())).not.toContain(client.token);
});

it('revokes only the token that signs out', async () => {
  const otherPhone = await signIn(server, client.account.email);

  await client.callEndpoint(accountEndpoints.signOut);

  expect([await fetchAccountStatus(), await fetchAccountStatus(otherPhone)]).toEqual([401, 200]);
});

it('refuses a token that was unused for 365 days', async () => {
  server.clock.offsetMs = 365 * DAY_MS;

  expect(await fetchAccountStatus()).toBe(401);
});

it('restarts the idle timeout when the token is used', async () => {
  server.clock.offsetMs = 364 * DAY_MS;
  await fetchAccountStatus();

  server.clock.offsetMs = 728 * DAY_MS;

  expect(await fetchAccountStatus()).toBe(200);
});

it('purges an expired session', async () => {
  server.clock.offsetMs = 365 * DAY_MS;

  await purgeExpiredRecords(server.context);

  expect(await readSessionRows()).toEqual([]);
});

it('keeps the oldest session past the limit while it is in use', async () => {
  for (let dayIndex = 1; dayIndex <= 20; dayIndex++) {
    server.clock.offsetMs = dayIndex * DAY_MS;
    await fetchAccountStatus();
    await signIn(server, client.account.email);
  }

  expect(await readSessionRows()).toHaveLength(20);
  expect(await fetchAccountStatus()).toBe(200);
});
