import {createFakePlatform} from '../fakes/createFakePlatform';
import {FakeClock} from '../fakes/FakeClock';
import type {ServerProcess} from '../server/testing/startServerProcess';
import {SyncTestPhone} from './SyncTestPhone';

/** A new phone, signed in to the real `server`. The default email creates a new account. */
export async function launchConnectedPhone(
  server: ServerProcess,
  email = `${crypto.randomUUID()}@example.com`,
): Promise<SyncTestPhone> {
  const clock = new FakeClock({timestamp: Date.now()});
  const phone = await SyncTestPhone.launch(
    await createFakePlatform({serverUrl: server.url, clock}),
  );
  await phone.services.accountManager.requestSignInCode(email, 'en');
  await phone.signIn(email, await server.getSignInCode(email));
  return phone;
}
