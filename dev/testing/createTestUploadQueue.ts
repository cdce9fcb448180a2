import {observable} from 'mobx';

import {BackgroundTimers} from '../../src/concurrency/BackgroundTimers';
import type {Database} from '../../src/database/Database';
import {openDatabase} from '../../src/database/openDatabase';
import {SettingsStore} from '../../src/features/settings/SettingsStore';
import {NetworkStore} from '../../src/features/sync/NetworkStore';
import {UPLOAD_KINDS, type UploadContext, type UploadKind} from '../../src/features/sync/uploadJob';
import {UploadQueue} from '../../src/features/sync/UploadQueue';
import {createFakePlatform, type FakePlatform} from '../fakes/createFakePlatform';

/** One call of a handler. It stays pending until the test settles it or the queue aborts it. */
interface Attempt extends UploadContext {
  entityId: string;
  startedMs: number;
  resolve: () => Promise<void>;
  reject: (error: Error) => Promise<void>;
}

interface TestUploadQueue {
  platform: FakePlatform;
  database: Database;
  settings: SettingsStore;
  timers: BackgroundTimers;
  account: {accountId: string | null; hasSession: boolean; canUpload: boolean};
  queue: UploadQueue;
  attempts: Attempt[];
  /** Every later attempt of these entities rejects at once. */
  errorsByEntityId: Map<string, Error>;
  enqueueJob: (kind: UploadKind, entityId: string) => Promise<void>;
  getAttemptedIds: () => string[];
}

/** A queue of the account `ana`, with a handler for each kind. Light copies need Wi-Fi. */
export async function createTestUploadQueue(fakePlatform?: FakePlatform): Promise<TestUploadQueue> {
  const platform = fakePlatform ?? (await createFakePlatform());
  const {clock} = platform;
  const database = await openDatabase(platform.sqlite);
  const settings = await SettingsStore.load(database);
  const network = await NetworkStore.load(platform.network);
  const timers = new BackgroundTimers(clock);
  const account = observable({accountId: 'ana', hasSession: true, canUpload: true});
  const queue = new UploadQueue({database, timers, network, settings, account});
  const attempts: Attempt[] = [];
  const errorsByEntityId = new Map<string, Error>();

  for (const kind of UPLOAD_KINDS) {
    queue.registerHandler(kind, {
      network: kind === 'light_copy' ? 'unmetered' : 'any',
      runJob: ({entityId}, context) =>
        new Promise((resolve, reject) => {
          attempts.push({
            ...context,
            entityId,
            startedMs: clock.getMonotonicMs(),
            resolve: () => {
              resolve();
              return clock.settle();
            },
            reject: error => {
              reject(error);
              return clock.settle();
            },
          });
          context.signal.addEventListener('abort', () => reject(new Error('Aborted')));
          if (errorsByEntityId.has(entityId)) {
            reject(errorsByEntityId.get(entityId));
          }
        }),
    });
  }
  await clock.settle();

  return {
    platform,
    database,
    settings,
    timers,
    account,
    queue,
    attempts,
    errorsByEntityId,
    enqueueJob: async (kind, entityId) => {
      await queue.enqueueJob(database, {accountId: 'ana', kind, entityId});
      await clock.settle();
    },
    getAttemptedIds: () => attempts.map(attempt => attempt.entityId),
  };
}
