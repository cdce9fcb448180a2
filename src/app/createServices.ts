import {hasFeature} from '@dashcam/core/plans/entitlement';

import {logFailure} from '../concurrency/logFailure';
import type {Database} from '../database/Database';
import {openDatabase} from '../database/openDatabase';
import {CloudCopies} from '../features/cloudCopies/CloudCopies';
import {
  createEventServices,
  type EventServices,
  resumeEvents,
} from '../features/events/createEventServices';
import {createFamilyServices, type FamilyServices} from '../features/family/createFamilyServices';
import {TripHistory} from '../features/history/TripHistory';
import {CurrentPositionStore} from '../features/home/CurrentPositionStore';
import {createObdServices, type ObdServices} from '../features/obd/createObdServices';
import {PermissionsStore} from '../features/permissions/PermissionsStore';
import type {Geocoder} from '../features/places/geocoder';
import {OfflineGeocoder} from '../features/places/OfflineGeocoder';
import {createPlanServices, type PlanServices} from '../features/plans/createPlanServices';
import {SegmentLibrary} from '../features/player/SegmentLibrary';
import {DataExporter} from '../features/privacy/DataExporter';
import {
  createRecordingServices,
  type RecordingServices,
} from '../features/recording/createRecordingServices';
import {RecordingNotifier} from '../features/recording/RecordingNotifier';
import {SettingsStore} from '../features/settings/SettingsStore';
import {StorageCleaner} from '../features/storageView/StorageCleaner';
import {
  createSyncServices,
  startSync,
  type SyncServices,
} from '../features/sync/createSyncServices';
import {Localization} from '../i18n/Localization';
import type {Platform} from '../platform/platform';
import {NoticeQueue} from '../ui/notices/NoticeQueue';

/** The stores and long-lived objects that screens use. */
export interface Services extends SyncServices, PlanServices, RecordingServices, EventServices {
  platform: Platform;
  database: Database;
  settings: SettingsStore;
  localization: Localization;
  notices: NoticeQueue;
  permissions: PermissionsStore;
  recordingNotifier: RecordingNotifier;
  geocoder: Geocoder;
  obd: ObdServices;
  family: FamilyServices;
  currentPosition: CurrentPositionStore;
  history: TripHistory;
  dataExporter: DataExporter;
  segmentLibrary: SegmentLibrary;
  storageCleaner: StorageCleaner;
}

/** The composition root: builds every service and hands each the dependencies that it names. */
export async function createServices(platform: Platform): Promise<Services> {
  const database = await openDatabase(platform.sqlite);
  const settings = await SettingsStore.load(database);
  const localization = new Localization(settings.values, platform.device, platform.clock);
  const notices = new NoticeQueue();
  const permissions = await PermissionsStore.load(platform);
  const recordingNotifier = new RecordingNotifier();
  const geocoder = new OfflineGeocoder();
  const syncServices = await createSyncServices({
    platform,
    database,
    settings,
    recordingNotifier,
    isTripActive: () => recordingServices.recorder.isTripActive,
  });
  const recordingServices: RecordingServices = createRecordingServices({
    platform,
    database,
    settings,
    localization,
    notices,
    permissions,
    recordingNotifier,
    backgroundTimers: syncServices.timers,
    getAccountId: () => syncServices.account.accountId,
    hasProPlan: () => hasFeature(syncServices.account.entitlement.tier, 'dualCamera'),
  });
  const eventServices = createEventServices({
    ...syncServices,
    ...recordingServices,
    platform,
    database,
    settings,
    localization,
    recordingNotifier,
    geocoder,
  });
  const history = new TripHistory({
    ...syncServices,
    ...recordingServices,
    ...eventServices,
    platform,
    database,
    recordingNotifier,
  });
  const reviewDependencies = {
    ...syncServices,
    ...recordingServices,
    ...eventServices,
    platform,
    database,
    history,
  };
  const cloudCopies = new CloudCopies({...reviewDependencies, recordingNotifier});
  const segmentLibrary = new SegmentLibrary({...reviewDependencies, cloudCopies});
  const obd = await createObdServices({
    ...syncServices,
    platform,
    database,
    isTripActive: () => recordingServices.recorder.isTripActive,
  });
  const family = createFamilyServices({
    ...syncServices,
    ...recordingServices,
    platform,
    recordingNotifier,
  });
  const planServices = createPlanServices({...syncServices, platform, database});

  // Recovery notifies listeners, so every feature is built before it.
  await recordingServices.recovery.recoverTrips();
  resumeEvents(eventServices);
  cloudCopies.startUpdates();
  void logFailure('Deleting exported videos', segmentLibrary.deleteExports());
  startSync(platform, syncServices);
  return {
    ...syncServices,
    ...planServices,
    ...recordingServices,
    ...eventServices,
    platform,
    database,
    settings,
    localization,
    notices,
    permissions,
    recordingNotifier,
    geocoder,
    history,
    segmentLibrary,
    storageCleaner: new StorageCleaner(reviewDependencies),
    obd,
    family,
    dataExporter: new DataExporter({...syncServices, platform}),
    currentPosition: new CurrentPositionStore(platform.location),
  };
}
