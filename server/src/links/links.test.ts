import {linkEndpoints} from '@dashcam/core/api/linkEndpoints';
import {DAY_MS, HOUR_MS} from '@dashcam/core/durations';
import {MAX_ACTIVE_LINK_COUNT} from '@dashcam/core/links/linkRules';

import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {cancelLink, createLink, fetchLinkStatus} from '../../../dev/server/testing/testLinks';
import {TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';
import {purgeExpiredRecords} from '../retention/purge';
import {STATUS_LIMIT} from './linkLimits';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  await server.context.database.deleteFrom('rateLimits').execute();
  owner = await signIn(server);
});

describe('createLink', () => {
  it('returns a URL that ends in 22 random characters', async () => {
    const urls = [(await createLink(owner)).url, (await createLink(owner)).url];

    expect(urls[0]).toMatch(/\/s\/[A-Za-z0-9]{22}$/);
    expect(urls[1]).not.toBe(urls[0]);
  });

  it.each([
    ['hour', HOUR_MS],
    ['day', DAY_MS],
    ['week', 7 * DAY_MS],
    ['period_end', 3 * HOUR_MS],
  ])('gives expiry %s a lifetime of %d ms', async (expiry, lifetimeMs) => {
    const link = await createLink(owner, {expiry, toTimestamp: TEST_TIMESTAMP + 3 * HOUR_MS});

    expect(link.expiresAt).toBe(TEST_TIMESTAMP + lifetimeMs);
  });

  it.each([
    ['an empty period', {fromTimestamp: TEST_TIMESTAMP}],
    ['a period above 31 days', {fromTimestamp: TEST_TIMESTAMP - 32 * DAY_MS}],
    ['period_end for a finished period', {expiry: 'period_end'}],
    [
      'period_end after 7 days',
      {expiry: 'period_end', toTimestamp: TEST_TIMESTAMP + 7 * DAY_MS + 1},
    ],
    ['an unknown timeZone', {timeZone: 'Mars/Olympus'}],
    ["the reader's own timeZone", {timeZone: 'local'}],
  ])('refuses %s', async (_name, overrides) => {
    await expect(createLink(owner, overrides)).rejects.toMatchObject({code: 'invalid_request'});
  });

  it('refuses a free account', async () => {
    server.clock.offsetMs = 30 * DAY_MS;

    await expect(createLink(owner)).rejects.toMatchObject({code: 'plan_required'});
  });

  it('stops at MAX_ACTIVE_LINK_COUNT, also for concurrent requests', async () => {
    await Promise.allSettled(
      Array.from({length: MAX_ACTIVE_LINK_COUNT + 3}, () => createLink(owner)),
    );

    expect(await owner.callEndpoint(linkEndpoints.listLinks)).toHaveLength(MAX_ACTIVE_LINK_COUNT);
  });
});

describe('active links', () => {
  it('leave out expired and cancelled ones', async () => {
    const expected = await createLink(owner);
    await createLink(owner, {expiry: 'hour'});
    await cancelLink(owner, await createLink(owner));
    server.clock.offsetMs = HOUR_MS;

    expect(await owner.callEndpoint(linkEndpoints.listLinks)).toEqual([expected]);
  });

  it('can be cancelled after the plan has lapsed', async () => {
    server.clock.offsetMs = 29 * DAY_MS;
    const link = await createLink(owner, {expiry: 'week'});
    server.clock.offsetMs = 31 * DAY_MS;
    await fetchLinkStatus(server.url, link);

    await cancelLink(owner, link);

    await expect(fetchLinkStatus(server.url, link)).rejects.toMatchObject({code: 'not_found'});
  });

  it('are the only ones that the purge keeps', async () => {
    const {id} = await createLink(owner);
    await createLink(owner, {expiry: 'hour'});
    server.clock.offsetMs = HOUR_MS;

    await purgeExpiredRecords(server.context);

    const links = server.context.database.selectFrom('shareLinks').select('id');
    expect(await links.where('userId', '=', owner.account.id).execute()).toEqual([{id}]);
  });
});

it.each(['/s/:linkId', '/v1/links/:linkId/status'])('limits %s for each address', async route => {
  const url = server.url + route.replace(':linkId', (await createLink(owner)).id);
  await (await fetch(url)).text();
  await server.context.database
    .updateTable('rateLimits')
    .set({requestCount: STATUS_LIMIT.maxCount})
    .where('name', '=', STATUS_LIMIT.name)
    .execute();

  expect((await fetch(url)).status).toBe(429);
});
