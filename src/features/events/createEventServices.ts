import {reaction} from 'mobx';

import {logFailure} from '../../concurrency/logFailure';
import type {Database} from '../../database/Database';
import type {Localization} from '../../i18n/Localization';
import type {Platform} from '../../platform/platform';
import {EvidenceExporter} from '../evidence/EvidenceExporter';
import type {Geocoder} from '../places/geocoder';
import type {RecordingServices} from '../recording/createRecordingServices';
import type {RecordingNotifier} from '../recording/RecordingNotifier';
import type {SettingsStore} from '../settings/SettingsStore';
import type {SyncServices} from '../sync/createSyncServices';
import {ClipBuilder} from './ClipBuilder';
import {EventBackup} from './EventBackup';
import {sumClipBytes} from './eventQueries';
import {EventRecorder} from './EventRecorder';
import {EventStore} from './EventStore';

export interface EventServices {
  events: EventStore;
  eventRecorder: EventRecorder;
  clipBuilder: ClipBuilder;
  evidenceExporter: EvidenceExporter;
}

interface EventDependencies extends SyncServices, Pick<RecordingServices, 'recorder' | 'storage'> {
  platform: Platform;
  database: Database;
  settings: SettingsStore;
  localization: Localization;
  recordingNotifier: RecordingNotifier;
  geocoder: Geocoder;
}

/** Call `clipBuilder.buildPendingClips` once interrupted trips have been recovered. */
export function createEventServices(dependencies: EventDependencies): EventServices {
  const {database, platform, storage} = dependencies;
  const events = new EventStore({...dependencies, fileSystem: platform.fileSystem});
  const clipBuilder = new ClipBuilder({...dependencies, events});
  new EventBackup({...dependencies, events}).registerHandlers();

  const updateClipBytes = async (): Promise<void> =>
    storage.setEventClipBytes(await sumClipBytes(database));
  reaction(
    () => events.revision,
    () => void logFailure('Summing event clip sizes', updateClipBytes()),
    {fireImmediately: true},
  );

  return {
    events,
    clipBuilder,
    eventRecorder: new EventRecorder({...dependencies, events, clipBuilder}),
    evidenceExporter: new EvidenceExporter({...dependencies, events}),
  };
}
