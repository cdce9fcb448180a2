import type {Database} from '../database/Database';
import {openDatabase} from '../database/openDatabase';
import {PermissionsStore} from '../features/permissions/PermissionsStore';
import type {Geocoder} from '../features/places/geocoder';
import {OfflineGeocoder} from '../features/places/OfflineGeocoder';
import {RecordingNotifier} from '../features/recording/RecordingNotifier';
import {SettingsStore} from '../features/settings/SettingsStore';
import {Localization} from '../i18n/Localization';
import type {Platform} from '../platform/platform';
import {NoticeQueue} from '../ui/notices/NoticeQueue';

/** The services on which every feature builds. */
export interface BaseServices {
  platform: Platform;
  database: Database;
  settings: SettingsStore;
  localization: Localization;
  notices: NoticeQueue;
  permissions: PermissionsStore;
  recordingNotifier: RecordingNotifier;
  geocoder: Geocoder;
}

export async function createBaseServices(platform: Platform): Promise<BaseServices> {
  const database = await openDatabase(platform.sqlite);
  const settings = await SettingsStore.load(database);
  return {
    platform,
    database,
    settings,
    localization: new Localization(settings.values, platform.device, platform.clock),
    notices: new NoticeQueue(),
    permissions: await PermissionsStore.load(platform),
    recordingNotifier: new RecordingNotifier(),
    geocoder: new OfflineGeocoder(),
  };
}
