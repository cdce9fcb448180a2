import type {SyncServices} from '../../src/features/sync/createSyncServices';
import {createFakePlatform, type FakePlatform} from '../fakes/createFakePlatform';
import {DEFAULT_TIMESTAMP} from '../fakes/FakeClock';
import {createTestEmail} from '../server/testing/signIn';
import {type ServerProcess, startServerProcess} from '../server/testing/startServerProcess';
import {SyncTestPhone} from './SyncTestPhone';

interface ConnectedPhone {
  platform: FakePlatform;
  services: Pick<SyncServices, 'accountManager'>;
}

/** The real server, with its clock stopped at the time at which a fake phone starts. */
export function startFixedTimeServer(): Promise<ServerProcess> {
  return startServerProcess({fixedTimestamp: DEFAULT_TIMESTAMP});
}

/** The default `email` creates a new account, in its Pro trial. */
export async function signInPhone(
  server: ServerProcess,
  {platform, services: {accountManager}}: ConnectedPhone,
  email = createTestEmail(),
): Promise<void> {
  await accountManager.requestSignInCode(email, 'en');
  await accountManager.signIn(email, await server.getSignInCode(email));
  await platform.clock.settle();
}

/** A new phone, signed in to `server`. */
export async function launchConnectedPhone(
  server: ServerProcess,
  email?: string,
): Promise<SyncTestPhone> {
  const phone = await SyncTestPhone.launch(await createFakePlatform({serverUrl: server.url}));
  await signInPhone(server, phone, email);
  return phone;
}
