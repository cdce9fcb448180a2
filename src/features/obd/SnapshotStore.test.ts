import type {ObdSnapshot} from '@dashcam/core/obd/obdSnapshot';

import type {ServerProcess} from '../../../dev/server/testing/startServerProcess';
import {launchConnectedPhone, startFixedTimeServer} from '../../../dev/testing/connectedPhone';
import {SnapshotStore} from './SnapshotStore';

const SNAPSHOT: ObdSnapshot = {
  id: '00000000-0000-4000-8000-000000000001',
  timestamp: Date.UTC(2027, 0, 10),
  faults: [{code: 'P0301', status: 'stored'}],
  readings: {rpm: 780, speedKmh: 0, coolantCelsius: 89, throttlePercent: 14, fuelPercent: null},
  clearedAt: null,
};

let server: ServerProcess;

beforeAll(async () => {
  server = await startFixedTimeServer();
});

afterAll(() => server.close());

async function launchPhone(email?: string) {
  const {database, platform, services} = await launchConnectedPhone(server, email);
  const store = new SnapshotStore({database, ...services});
  const saveSnapshot = async (snapshot: ObdSnapshot) => {
    await store.saveSnapshot(snapshot);
    await platform.clock.advance(1000);
  };
  return {services, store, saveSnapshot};
}

it('restores a cleared snapshot on a new phone', async () => {
  const oldPhone = await launchPhone();
  const expected = {...SNAPSHOT, clearedAt: SNAPSHOT.timestamp + 1000};
  await oldPhone.saveSnapshot(SNAPSHOT);
  await oldPhone.saveSnapshot(expected);

  const newPhone = await launchPhone(oldPhone.services.account.email!);
  await newPhone.services.cloudRestore.restoreAll();

  expect(newPhone.store.snapshots).toEqual([expected]);
});

it("hides an account's snapshots after sign-out", async () => {
  const {services, store, saveSnapshot} = await launchPhone();
  await saveSnapshot(SNAPSHOT);

  await services.accountManager.signOut();
  await store.loadSnapshots();

  expect(store.snapshots).toEqual([]);
});

it('keeps the snapshots on the phone after the account is deleted', async () => {
  const {services, store, saveSnapshot} = await launchPhone();
  await saveSnapshot(SNAPSHOT);

  await services.accountManager.deleteAccount();
  await store.loadSnapshots();

  expect(store.snapshots).toEqual([SNAPSHOT]);
});
