import {launchStubbedPhone} from '../../../dev/testing/SyncTestPhone';
import {ApiError} from '../sync/requestErrors';
import type {UploadKind} from '../sync/uploadJob';
import {BackupStatusStore} from './BackupStatusStore';

async function createBackupStatus() {
  const {phone, stubApi} = await launchStubbedPhone();
  const {database, platform, services} = phone;
  await phone.signIn();
  const store = new BackupStatusStore({...services, database});
  store.observeCounts();
  const enqueueJob = async (kind: UploadKind, entityId = 'id') => {
    await services.uploadQueue.enqueueJob(database, {
      accountId: stubApi.account.id,
      kind,
      entityId,
    });
    await platform.clock.settle();
  };
  const rejectLightCopies = (code: string) =>
    services.uploadQueue.registerHandler('light_copy', {
      network: 'unmetered',
      runJob: () => Promise.reject(new ApiError(400, code, code)),
    });
  return {platform, store, enqueueJob, rejectLightCopies};
}

it('is offline while jobs wait for a connection', async () => {
  const {platform, store, enqueueJob} = await createBackupStatus();
  platform.network.setConnectionType('offline');

  await enqueueJob('route');

  expect([store.state, store.itemCount]).toEqual(['offline', 1]);
});

it('is waiting_for_wifi when only light copies are left on a metered network', async () => {
  const {platform, store, enqueueJob, rejectLightCopies} = await createBackupStatus();
  rejectLightCopies('invalid_request');
  platform.network.setConnectionType('metered');

  await enqueueJob('light_copy');

  expect(store.state).toBe('waiting_for_wifi');
});

it.each([
  ['failed', 'quota_exceeded'],
  ['complete', 'plan_required'],
])('is %s after a rejection with %s', async (expected, code) => {
  const {store, enqueueJob, rejectLightCopies} = await createBackupStatus();
  rejectLightCopies(code);

  await enqueueJob('light_copy');

  expect(store.state).toBe(expected);
});

it("counts an event's record and clip as one unsent event", async () => {
  const {store, enqueueJob} = await createBackupStatus();

  await enqueueJob('event_record', 'event');
  await enqueueJob('event_clip', 'event');

  expect(store.counts?.unsentEventCount).toBe(1);
});
