import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';

import {ACCESS_TABLE, PUBLIC_ROUTES} from '../../dev/server/testing/accessTable';
import {populateAccount} from '../../dev/server/testing/populateAccount';
import {signIn} from '../../dev/server/testing/signIn';
import {startTestServer, type TestServer} from '../../dev/server/testing/startTestServer';
import {TestClient} from '../../dev/server/testing/TestClient';
import {sendHead} from '../../dev/server/testing/testUploads';

let server: TestServer;
let owner;
let records;

/** Everything that the owner can read. */
async function readOwnerState() {
  const paths = [
    'account',
    'trips',
    'events',
    'media/photo',
    'media/event_clip',
    'obd-snapshots',
    'links',
  ];
  const bodies = await Promise.all(
    paths.map(async path => (await owner.fetchPath(`/v1/${path}`)).text()),
  );
  const offset = (await sendHead(records.uploadUrl)).headers.get('upload-offset');
  return {bodies, offset, files: await server.listFiles(owner.account.id)};
}

beforeAll(async () => {
  server = await startTestServer();
  owner = await signIn(server);
  records = await populateAccount(owner);
});

afterAll(() => server.close());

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
  (_route, {createRequest, anonymousStatus, strangerStatus}) => {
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
      const expected = await readOwnerState();

      const response = await sendRequest(await signIn(server));

      const ownerValues = [owner.account.id, owner.account.email, records.photo.body.sha256];
      const body = await response.text();
      expect(response.status).toBe(strangerStatus);
      if (response.ok) {
        ownerValues.push(records.trip.id, records.event.id, records.snapshot.id, records.link.id);
      }
      expect(ownerValues.filter(value => body.includes(value))).toEqual([]);
      expect(await readOwnerState()).toEqual(expected);
    });
  },
);
