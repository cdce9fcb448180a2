import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';

import {createFakePlatform, relaunchFakePlatform} from '../../../dev/fakes/createFakePlatform';
import type {ServerProcess} from '../../../dev/server/testing/startServerProcess';
import {
  launchConnectedPhone,
  signInPhone,
  startFixedTimeServer,
} from '../../../dev/testing/connectedPhone';
import {SyncTestPhone} from '../../../dev/testing/SyncTestPhone';

let server: ServerProcess;
let phone: SyncTestPhone;
let token: string;

beforeAll(async () => {
  server = await startFixedTimeServer();
});

beforeEach(async () => {
  phone = await launchConnectedPhone(server);
  token = (await phone.platform.secureStore.getItem('session'))!.split(' ')[1]!;
});

afterAll(() => server.close());

async function isTokenValid() {
  const headers = {authorization: `Bearer ${token}`};
  const response = await fetch(server.url + accountEndpoints.getAccount.path, {headers});
  await response.arrayBuffer();
  return response.ok;
}

async function signOut() {
  await phone.services.accountManager.signOut();
  await phone.platform.clock.settle();
}

async function reconnect() {
  phone.platform.network.setConnectionType('offline');
  phone.platform.network.setConnectionType('metered');
  await phone.platform.clock.settle();
}

it('revokes the token at sign-out', async () => {
  await signOut();

  expect(await isTokenValid()).toBe(false);
});

it('revokes the token on reconnection after an offline sign-out', async () => {
  phone.platform.network.setConnectionType('offline');
  await signOut();
  expect(await isTokenValid()).toBe(true);

  await reconnect();

  expect(await isTokenValid()).toBe(false);
});

it('revokes the token at the next launch after a lost request', async () => {
  phone.platform.httpClient.selectFault = () => 'lost_request';
  await signOut();
  phone.platform.httpClient.selectFault = () => null;

  await SyncTestPhone.launch(await relaunchFakePlatform(phone.platform));

  expect(await isTokenValid()).toBe(false);
});

it('revokes a token that the keychain kept from an earlier installation', async () => {
  const {secureStore} = phone.platform;

  await SyncTestPhone.launch(await createFakePlatform({secureStore, serverUrl: server.url}));

  expect(await isTokenValid()).toBe(false);
});

it('keeps the session of a later sign-in', async () => {
  const email = phone.services.account.email!;
  phone.platform.httpClient.selectFault = ({method}) =>
    method === 'DELETE' ? 'lost_request' : null;
  await signOut();
  await signInPhone(server, phone, email);
  phone.platform.httpClient.selectFault = () => null;

  await reconnect();

  expect(await phone.services.account.refreshAccount()).toBe(true);
});

it('deletes a token whose revocation succeeded without a response', async () => {
  phone.platform.httpClient.selectFault = () => 'lost_response';
  await signOut();
  phone.platform.httpClient.selectFault = () => null;

  await reconnect();

  expect(phone.platform.secureStore.items.size).toBe(0);
});
