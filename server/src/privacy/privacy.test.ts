import {privacyEndpoints} from '@dashcam/core/api/privacyEndpoints';

import {populateAccount} from '../../../dev/server/testing/populateAccount';
import {populateFamily} from '../../../dev/server/testing/populateFamily';
import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {createTestEmail, requestSignInCode, signIn} from '../../../dev/server/testing/signIn';
import {TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';
import {computeEmailHash} from '../auth/keyedHash';

const server = setUpTestServer();

function requestCode(client, email) {
  const body = {email, language: 'en'};
  return client.fetchEndpoint(privacyEndpoints.requestEmailChangeCode, {body});
}

async function submitLatestCode(client, email) {
  const body = {email, language: 'en', code: await server.getSignInCode(email)};
  return client.callEndpoint(privacyEndpoints.changeEmail, {body});
}

async function changeEmail(client, email) {
  await requestCode(client, email);
  return submitLatestCode(client, email);
}

describe('changing the email', () => {
  it('makes the new address sign in to the same account', async () => {
    const client = await signIn(server);
    const email = createTestEmail();

    await changeEmail(client, ` ${email.toUpperCase()} `);

    expect((await signIn(server, email)).account.id).toBe(client.account.id);
  });

  it('tells the earlier address', async () => {
    const client = await signIn(server);

    await changeEmail(client, createTestEmail());

    const [message] = server.mailer.getMessages(client.account.email);
    expect(message.subject).toBe('Your Dashcam GPS email was changed');
  });

  it('leaves no counter of the earlier address', async () => {
    const {database, config} = server.context;
    const client = await signIn(server);

    await changeEmail(client, createTestEmail());

    const emailHash = computeEmailHash(config.secret, client.account.email);
    const counters = database.selectFrom('rateLimits').where('subject', '=', emailHash);
    expect(await counters.execute()).toEqual([]);
  });

  it('answers a code request alike for a used and an unused address', async () => {
    const [client, other] = [await signIn(server), await signIn(server)];

    const usedResponse = await requestCode(client, other.account.email);
    const unusedResponse = await requestCode(client, createTestEmail());

    expect([usedResponse.status, unusedResponse.status]).toEqual([204, 204]);
  });

  it("refuses another account's address once the code is right", async () => {
    const [client, other] = [await signIn(server), await signIn(server)];

    await expect(changeEmail(client, other.account.email)).rejects.toThrow('email_in_use');
  });

  it('refuses a code that was sent for signing in', async () => {
    const client = await signIn(server);
    const email = createTestEmail();
    await requestSignInCode(client, email);

    await expect(submitLatestCode(client, email)).rejects.toThrow('invalid_code');
  });
});

it('signs out every session of the account except the caller', async () => {
  const client = await signIn(server);
  const otherPhone = await signIn(server, client.account.email);
  const otherAccount = await signIn(server);

  await client.callEndpoint(privacyEndpoints.signOutOtherSessions);

  const responses = await Promise.all(
    [client, otherPhone, otherAccount].map(caller => caller.fetchPath('/v1/account')),
  );
  expect(responses.map(response => response.status)).toEqual([200, 401, 200]);
});

it('summarizes who has access', async () => {
  const client = await signIn(server);
  await populateAccount(client);
  await populateFamily(server, client);
  await signIn(server, client.account.email);

  expect(await client.callEndpoint(privacyEndpoints.getPrivacySummary)).toMatchObject({
    consentChangedAt: TEST_TIMESTAMP,
    viewerNames: [expect.any(String)],
    activeLinkCount: 1,
    otherSessionCount: 1,
  });
});
