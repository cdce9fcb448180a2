import {billingEndpoints} from '@dashcam/core/api/billingEndpoints';
import {DAY_MS} from '@dashcam/core/durations';

import {buySubscription} from '../../../dev/billing/testing/billingRequests';
import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';
import {fetchAccount} from '../../../dev/server/testing/testRequests';

const REVIEW_EMAIL = 'review@example.com';
const TEST_PURCHASE = {isTestPurchase: true, expiresAt: TEST_TIMESTAMP + 365 * DAY_MS};

const server = setUpTestServer({STORE_REVIEW_EMAIL: REVIEW_EMAIL});

it('grants the plan of a test purchase until the end of the trial', async () => {
  const tester = await signIn(server);

  await buySubscription(tester, TEST_PURCHASE);

  const expected = {plan: 'pro', planExpiresAt: tester.account.trialEndsAt};
  expect(await fetchAccount(tester)).toMatchObject(expected);
});

it('grants nothing for a test purchase after the trial', async () => {
  const tester = await signIn(server);
  server.clock.offsetMs = 30 * DAY_MS;

  await buySubscription(tester, TEST_PURCHASE);

  expect((await fetchAccount(tester)).plan).toBe('none');
});

it('ends a test purchase with the trial, so that it blocks no real purchase', async () => {
  const tester = await signIn(server);
  await buySubscription(tester, TEST_PURCHASE);

  server.clock.offsetMs = 30 * DAY_MS;

  expect((await tester.callEndpoint(billingEndpoints.getBillingState)).subscription).toBeNull();
});

it('grants a test purchase in full to the review account after its trial', async () => {
  const reviewer = await signIn(server, REVIEW_EMAIL);
  server.clock.offsetMs = 30 * DAY_MS;

  await buySubscription(reviewer, TEST_PURCHASE);

  const expected = {plan: 'pro', planExpiresAt: TEST_PURCHASE.expiresAt};
  expect(await fetchAccount(reviewer)).toMatchObject(expected);
});
