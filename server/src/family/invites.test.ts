import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {familyEndpoints} from '@dashcam/core/api/familyEndpoints';
import {DAY_MS} from '@dashcam/core/durations';

import {
  fetchFollowedPeople,
  grantAccess,
  signInWithName,
} from '../../../dev/server/testing/populateFamily';
import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {TEST_TIMESTAMP} from '../../../dev/server/testing/testRecords';
import {purgeExpiredRecords} from '../retention/purge';

const server = setUpTestServer();
let owner;
let viewer;
let code;

beforeEach(async () => {
  owner = await signInWithName(server, 'Marina');
  viewer = await signInWithName(server, 'João');
  ({code} = await createInvite(owner));
});

function createInvite(client) {
  return client.callEndpoint(familyEndpoints.createInvite);
}

function acceptInvite(client, inviteCode = code) {
  return client.callEndpoint(familyEndpoints.acceptInvite, {body: {code: inviteCode}});
}

function signInViewers(count) {
  return Promise.all(Array.from({length: count}, () => signInWithName(server, 'Viewer')));
}

async function fetchViewers() {
  return (await owner.callEndpoint(familyEndpoints.listViewers)).viewers;
}

function readInviteRows() {
  return server.listRows('familyInvites', owner.account.id);
}

it('shows each end of a grant the name of the other', async () => {
  await acceptInvite(viewer);

  const [{grantId, displayName}] = await fetchFollowedPeople(viewer);
  expect(displayName).toBe('Marina');
  expect(await fetchViewers()).toEqual([{grantId, displayName: 'João', createdAt: TEST_TIMESTAMP}]);
});

it('returns a display name with markup unchanged', async () => {
  const displayName = `<b>"Zé"</b>'; --`;
  await viewer.callEndpoint(accountEndpoints.updateAccount, {body: {displayName}});

  await acceptInvite(viewer);

  expect(await fetchViewers()).toMatchObject([{displayName}]);
});

it('issues 9 unambiguous characters', () => {
  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{9}$/);
});

it('stores no code', async () => {
  const rows = await readInviteRows();

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(code);
});

it('accepts a code in lower case with spaces and dashes', async () => {
  await acceptInvite(viewer, ` ${code.toLowerCase().replace(/(...)(...)/, '$1 - $2–')}\n`);

  expect(await fetchViewers()).toHaveLength(1);
});

it('admits one of several concurrent callers', async () => {
  const viewers = await signInViewers(6);

  const results = await Promise.allSettled(viewers.map(client => acceptInvite(client)));

  const errorCodes = results.flatMap(result => result.reason?.code ?? []);
  expect(errorCodes).toEqual(Array(5).fill('invalid_code'));
  expect(await fetchViewers()).toHaveLength(1);
});

it('refuses a code after 24 hours', async () => {
  server.clock.offsetMs = DAY_MS;

  await expect(acceptInvite(viewer)).rejects.toMatchObject({code: 'invalid_code'});
});

it('purges an expired invite', async () => {
  server.clock.offsetMs = DAY_MS;

  await purgeExpiredRecords(server.context);

  expect(await readInviteRows()).toEqual([]);
});

it("refuses the owner's own code and leaves it usable", async () => {
  await expect(acceptInvite(owner)).rejects.toMatchObject({code: 'own_invite'});

  await expect(acceptInvite(viewer)).resolves.toBeUndefined();
});

it('keeps the first grant when a viewer uses a second code', async () => {
  await acceptInvite(viewer);
  const expected = await fetchViewers();
  server.clock.offsetMs = 1000;

  await grantAccess(owner, viewer);

  expect(await fetchViewers()).toEqual(expected);
});

it('refuses an earlier code from a viewer whom the owner has removed', async () => {
  await grantAccess(owner, viewer);
  const [{grantId}] = await fetchViewers();

  await owner.callEndpoint(familyEndpoints.deleteGrant, {params: {grantId}});

  await expect(acceptInvite(viewer)).rejects.toMatchObject({code: 'invalid_code'});
});

it('refuses a code that the owner has cancelled', async () => {
  await owner.callEndpoint(familyEndpoints.cancelInvites);

  await expect(acceptInvite(viewer)).rejects.toMatchObject({code: 'invalid_code'});
});

it("keeps the owner's invites when another account cancels its own", async () => {
  await viewer.callEndpoint(familyEndpoints.cancelInvites);

  expect(await readInviteRows()).toHaveLength(1);
});

it('keeps the open invites when a viewer leaves', async () => {
  await grantAccess(owner, viewer);
  const [{grantId}] = await fetchViewers();

  await viewer.callEndpoint(familyEndpoints.deleteGrant, {params: {grantId}});

  expect(await readInviteRows()).toHaveLength(1);
});

it('reports an open invite until it is used', async () => {
  const before = await owner.callEndpoint(familyEndpoints.listViewers);
  await acceptInvite(viewer);
  const after = await owner.callEndpoint(familyEndpoints.listViewers);

  expect([before.hasOpenInvite, after.hasOpenInvite]).toEqual([true, false]);
});

it('refuses even the right code after 10 attempts in an hour', async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    await expect(acceptInvite(viewer, '000000000')).rejects.toMatchObject({code: 'invalid_code'});
  }

  await expect(acceptInvite(viewer)).rejects.toMatchObject({code: 'rate_limited'});
});

it('refuses the 21st invite of a day', async () => {
  await Promise.all(Array.from({length: 19}, () => createInvite(owner)));

  await expect(createInvite(owner)).rejects.toMatchObject({code: 'rate_limited'});
});

it('admits at most 10 viewers under concurrency', async () => {
  const viewers = await signInViewers(12);
  const invites = await Promise.all(viewers.map(() => createInvite(owner)));

  await Promise.allSettled(
    viewers.map((client, index) => acceptInvite(client, invites[index].code)),
  );

  expect(await fetchViewers()).toHaveLength(10);
});

it('lets an account without a plan follow', async () => {
  server.clock.offsetMs = 31 * DAY_MS;

  await grantAccess(await signInWithName(server, 'Ana'), viewer);

  expect(await fetchFollowedPeople(viewer)).toMatchObject([{tripStatus: {state: 'idle'}}]);
});

it.each([createInvite, acceptInvite])('requires a display name in %p', async sendRequest => {
  await expect(sendRequest(await signIn(server))).rejects.toMatchObject({code: 'invalid_request'});
});
