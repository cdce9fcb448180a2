import {BackgroundTimers} from '../../concurrency/BackgroundTimers';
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
import {TripRestorer} from './TripRestorer';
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
  const cloudRestore = new CloudRestore({account, clock});
  const tripRestorer = new TripRestorer({database, api, syncNotifier});
  cloudRestore.registerRestorer(context => tripRestorer.restoreTrips(context));
  cloudRestore.registerRestorer(context => tripRestorer.removeDeletedTrips(context));
  const services = {timers, network, api, account, syncNotifier, uploadQueue};
  return {
    ...services,
    accountManager: new AccountManager({...dependencies, ...services, session}),
    mediaUploader: new MediaUploader({api, httpClient, fileSystem, timers}),
    routeBackup: new RouteBackup({...dependencies, ...services}),
    cloudRestore,
  };
}
