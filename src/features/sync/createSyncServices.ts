import {reaction} from 'mobx';

import {BackgroundTimers} from '../../concurrency/BackgroundTimers';
import {logFailure} from '../../concurrency/logFailure';
import type {Database} from '../../database/Database';
import type {Platform} from '../../platform/platform';
import {AccountManager} from '../account/AccountManager';
import {AccountStore} from '../account/AccountStore';
import {SessionStore} from '../account/SessionStore';
import type {RecordingNotifier} from '../recording/RecordingNotifier';
import type {SettingsStore} from '../settings/SettingsStore';
import {ApiClient} from './ApiClient';
import {CloudRestore} from './CloudRestore';
import {MediaUploader} from './MediaUploader';
import {NetworkStore} from './NetworkStore';
import {RouteBackup} from './RouteBackup';
import {SyncNotifier} from './SyncNotifier';
import {UploadQueue} from './UploadQueue';

export interface SyncServices {
  timers: BackgroundTimers;
  network: NetworkStore;
  api: ApiClient;
  account: AccountStore;
  accountManager: AccountManager;
  syncNotifier: SyncNotifier;
  uploadQueue: UploadQueue;
  mediaUploader: MediaUploader;
  routeBackup: RouteBackup;
  cloudRestore: CloudRestore;
}

interface SyncDependencies {
  platform: Platform;
  database: Database;
  settings: SettingsStore;
  recordingNotifier: RecordingNotifier;
  isTripActive: () => boolean;
}

/** Call `startSync` once every feature has registered its restorer and listeners. */
export async function createSyncServices(dependencies: SyncDependencies): Promise<SyncServices> {
  const {platform, database, settings, recordingNotifier} = dependencies;
  const {clock, fileSystem, httpClient, serverUrl} = platform;
  const timers = new BackgroundTimers(clock);
  recordingNotifier.subscribe('fixReceived', () => timers.runDueTimers());
  const network = await NetworkStore.load(platform.network);
  const session = new SessionStore(platform.secureStore);
  const api: ApiClient = new ApiClient({
    serverUrl,
    httpClient,
    timers,
    session,
    onConsentRequired: () => account.refreshAccount(),
  });
  const account = await AccountStore.load({database, api, session, clock, timers});
  const syncNotifier = new SyncNotifier();
  const uploadQueue = new UploadQueue({database, timers, network, settings, account});
  const services = {timers, network, api, account, syncNotifier, uploadQueue};
  return {
    ...services,
    accountManager: new AccountManager({...dependencies, ...services}),
    mediaUploader: new MediaUploader({api, httpClient, fileSystem, timers}),
    routeBackup: new RouteBackup({...dependencies, ...services}),
    cloudRestore: new CloudRestore({database, api, account, syncNotifier, clock}),
  };
}

/** Refreshes from the cloud now, and on each reconnection and return to the foreground. */
export function startSync(platform: Pick<Platform, 'appLifecycle'>, services: SyncServices): void {
  const {account, accountManager, cloudRestore, network, routeBackup, uploadQueue} = services;
  const refreshFromCloud = async (): Promise<void> => {
    if (await account.refreshAccount()) {
      await cloudRestore.restoreIfStale();
    }
  };
  const enqueueIncompleteRoutes = (): void => {
    void logFailure('Enqueueing incomplete routes', routeBackup.enqueueIncompleteRoutes());
  };

  enqueueIncompleteRoutes();
  void refreshFromCloud();
  platform.appLifecycle.subscribe(isForeground => {
    if (isForeground) {
      enqueueIncompleteRoutes();
      uploadQueue.restartCycle();
      void refreshFromCloud();
    }
  });
  reaction(
    () => network.isOnline,
    isOnline => isOnline && void refreshFromCloud(),
  );
  reaction(
    () => account.profile,
    (profile, previousProfile) => {
      if (
        profile &&
        profile.id === previousProfile?.id &&
        profile.email !== previousProfile.email
      ) {
        void logFailure('Saving the changed email', accountManager.saveAccountEmail(profile));
      }
    },
  );
  reaction(
    () => account.entitlement,
    (entitlement, previousEntitlement) => {
      if (previousEntitlement.tier === 'free' && entitlement.tier !== 'free') {
        // The server rejected photos and light copies while there was no plan.
        uploadQueue.retryAllJobs();
      } else if (account.serverTimestamp >= (previousEntitlement.expiresAt ?? Infinity)) {
        // The store may have renewed the plan since the last refresh.
        void account.refreshAccount();
      }
    },
  );
}
