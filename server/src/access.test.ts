import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {familyEndpoints} from '@dashcam/core/api/familyEndpoints';

import {ACCESS_TABLE, PAID_ROUTES, PUBLIC_ROUTES} from '../../dev/server/testing/accessTable';
import {populateAccount} from '../../dev/server/testing/populateAccount';
import {
  endTrial,
  fetchFollowedPeople,
  populateFamily,
  signInWithName,
} from '../../dev/server/testing/populateFamily';
import {setUpTestServer} from '../../dev/server/testing/setUpTestServer';
import {signIn} from '../../dev/server/testing/signIn';
import {TestClient} from '../../dev/server/testing/TestClient';
import {sendHead} from '../../dev/server/testing/testUploads';

const server = setUpTestServer();
let owner;
let records;
let expectedOwnerState;

/** Everything that the owner and the owner's first viewer can read. */
async function readOwnerState() {
  const paths = [
    'account',
    'trips',
    'events',
    'media/photo',
    'media/event_clip',
    'obd-snapshots',
    'links',
    'family/viewers',
  ];
  const bodies = await Promise.all(
    paths.map(async path => (await owner.fetchPath(`/v1/${path}`)).text()),
  );
  const offset = (await sendHead(records.uploadUrl)).headers.get('upload-offset');
  const sharedState = await fetchFollowedPeople(records.viewer);
  return {bodies, offset, sharedState, files: await server.listFiles(owner.account.id)};
}

async function populateOwner(client) {
  return {...(await populateAccount(client)), ...(await populateFamily(server, client))};
}

/** Bypasses invites, whose daily limit is below the number of routes. Returns the grant's id. */
async function insertGrant(viewer) {
  const grant = await server.context.database
    .insertInto('familyGrants')
    .values({userId: owner.account.id, viewerUserId: viewer.account.id, createdAt: 0})
    .returning('id')
    .executeTakeFirstOrThrow();
  return grant.id;
}

function removeViewer(grantId) {
  return owner.callEndpoint(familyEndpoints.deleteGrant, {params: {grantId}});
}

/** The owner's values in `response` that no other account may read. */
async function findPrivateValues(response, sharedValues = []) {
  const ownerValues = [owner.account.id, owner.account.email, records.photo.body.sha256];
  if (response.ok) {
    const {trip, event, snapshot, link, liveUpdate} = records;
    ownerValues.push(trip.id, event.id, snapshot.id, link.id, liveUpdate.tripId);
    ownerValues.push(...getSharedValues());
  }
  const body = await response.text();
  return ownerValues.filter(value => body.includes(value) && !sharedValues.includes(value));
}

function getSharedValues() {
  const {liveUpdate, sharedPhoto} = records;
  return ['Marina', String(liveUpdate.position.latitude), sharedPhoto.params.mediaId];
}

beforeAll(async () => {
  owner = await signIn(server);
  records = await populateOwner(owner);
  // The first removal cancels the open invite; the later ones then change nothing else.
  await removeViewer(await insertGrant(await signIn(server)));
  expectedOwnerState = await readOwnerState();
});

it('has a table entry for every route of the server', async () => {
  const {paths} = await (await fetch(`${server.url}/openapi.json`)).json();
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );

  const expected = [...PUBLIC_ROUTES, ...Object.keys(ACCESS_TABLE)];
  expect(routes.sort()).toEqual(expected.sort());
});

describe.each(Object.entries(ACCESS_TABLE))(
  '%s',
  (route, {createRequest, anonymousStatus, otherAccountStatus}) => {
    function sendRequest(client) {
      const {path, ...init} = createRequest(records);
      return client.fetchPath(path, init);
    }

    it('refuses an anonymous caller', async () => {
      expect((await sendRequest(new TestClient(server.url))).status).toBe(anonymousStatus);
    });

    it('refuses a revoked token', async () => {
      const client = await signIn(server);
      await client.callEndpoint(accountEndpoints.signOut);

      expect((await sendRequest(client)).status).toBe(anonymousStatus);
    });

    it('refuses the holder of a link', async () => {
      const {path, ...init} = createRequest(records);
      const url = new URL(path, server.url);
      // The signature of the link's own route is valid there and nowhere else.
      if (url.pathname !== new URL(records.routeUrl).pathname) {
        new URL(records.routeUrl).searchParams.forEach((value, name) =>
          url.searchParams.set(name, value),
        );
      }
      const holder = new TestClient(server.url, records.link.id);

      const response = await holder.fetchPath(url.pathname + url.search, init);

      expect(response.status).toBe(anonymousStatus);
    });

    it('reveals and changes nothing for another account', async () => {
      const response = await sendRequest(await signInWithName(server, 'Ana'));

      expect(response.status).toBe(otherAccountStatus);
      expect(await findPrivateValues(response)).toEqual([]);
      expect(await readOwnerState()).toEqual(expectedOwnerState);
    });

    it('reveals only name, position and photos to a viewer, and changes nothing', async () => {
      const viewer = await signInWithName(server, 'Ana');
      const grantId = await insertGrant(viewer);

      const response = await sendRequest(viewer);

      await removeViewer(grantId);
      expect(response.status).toBe(otherAccountStatus);
      expect(await findPrivateValues(response, getSharedValues())).toEqual([]);
      expect(await readOwnerState()).toEqual(expectedOwnerState);
    });

    it('reveals and changes nothing for a removed viewer', async () => {
      const viewer = await signInWithName(server, 'Ana');
      await removeViewer(await insertGrant(viewer));

      const response = await sendRequest(viewer);

      expect(response.status).toBe(otherAccountStatus);
      expect(await findPrivateValues(response)).toEqual([]);
      expect(await readOwnerState()).toEqual(expectedOwnerState);
    });

    it('asks a lapsed owner for a plan only if the route is paid', async () => {
      const lapsedOwner = await signIn(server);
      const {path, ...init} = createRequest(await populateOwner(lapsedOwner));
      await endTrial(server, lapsedOwner);

      const {status} = await lapsedOwner.fetchPath(path, init);

      expect(status === 402).toBe(PAID_ROUTES.includes(route));
      expect(status).toBeLessThan(500);
    });
  },
);
