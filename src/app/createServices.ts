import {reaction} from 'mobx';

import {logFailure} from '../concurrency/logFailure';
import {CloudCopies} from '../features/cloudCopies/CloudCopies';
import {createEventServices, type EventServices} from '../features/events/createEventServices';
import {createFamilyServices, type FamilyServices} from '../features/family/createFamilyServices';
import {TripHistory} from '../features/history/TripHistory';
import {CurrentPositionStore} from '../features/home/CurrentPositionStore';
import {createObdServices, type ObdServices} from '../features/obd/createObdServices';
import {createPlanServices, type PlanServices} from '../features/plans/createPlanServices';
import {SegmentLibrary} from '../features/player/SegmentLibrary';
import {DataExporter} from '../features/privacy/DataExporter';
import {
  createRecordingServices,
  type RecordingServices,
} from '../features/recording/createRecordingServices';
import {StorageCleaner} from '../features/storage/StorageCleaner';
import {createSyncServices, type SyncServices} from '../features/sync/createSyncServices';
import {startSync} from '../features/sync/startSync';
import {deleteExports} from '../files/exportFiles';
import type {Platform} from '../platform/platform';
import {type BaseServices, createBaseServices} from './createBaseServices';

/** The stores and long-lived objects that screens use. */
export interface Services
  extends BaseServices, SyncServices, RecordingServices, EventServices, PlanServices {
  history: TripHistory;
  cloudCopies: CloudCopies;
  segmentLibrary: SegmentLibrary;
  storageCleaner: StorageCleaner;
  obd: ObdServices;
  family: FamilyServices;
  dataExporter: DataExporter;
  currentPosition: CurrentPositionStore;
}

/** The composition root. Each layer adds to the one before, and each service names what it uses. */
export async function createServices(platform: Platform): Promise<Services> {
  const isTripActive = (): boolean => withRecording.recorder.isTripActive;
  const base = await createBaseServices(platform);
  const withSync = {...base, ...(await createSyncServices({...base, isTripActive}))};
  const withRecording = {...withSync, ...createRecordingServices(withSync)};
  const withEvents = {...withRecording, ...createEventServices(withRecording)};
  const withHistory = {...withEvents, history: new TripHistory(withEvents)};
  const withCopies = {...withHistory, cloudCopies: new CloudCopies(withHistory)};
  const services: Services = {
    ...withCopies,
    ...createPlanServices(withSync),
    segmentLibrary: new SegmentLibrary(withCopies),
    storageCleaner: new StorageCleaner(withHistory),
    obd: await createObdServices({...withSync, isTripActive}),
    family: createFamilyServices(withRecording),
    dataExporter: new DataExporter(withSync),
    currentPosition: new CurrentPositionStore(platform),
  };
  await startServices(services);
  return services;
}

/** Finishes what the previous process left. Recovery notifies listeners, so all must exist by now. */
async function startServices(services: Services): Promise<void> {
  const {account, clipBuilder, cloudCopies, platform, recovery} = services;
  await recovery.recoverTrips();
  void logFailure('Building pending clips', clipBuilder.buildPendingClips());
  cloudCopies.startUpdates();
  reaction(
    () => account.accountId,
    () => void logFailure('Deleting exports', deleteExports(platform.fileSystem)),
    {fireImmediately: true},
  );
  startSync(platform, services);
}
