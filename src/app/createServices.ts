import type {Database} from '../database/Database';
import {openDatabase} from '../database/openDatabase';
import {RecordingNotifier} from '../features/recording/RecordingNotifier';
import {SettingsStore} from '../features/settings/SettingsStore';
import type {Platform} from '../platform/platform';

/** The stores and long-lived objects that screens use. */
export interface Services {
  platform: Platform;
  database: Database;
  settings: SettingsStore;
  recordingNotifier: RecordingNotifier;
}

/** The composition root: builds every service and hands each the dependencies that it names. */
export async function createServices(platform: Platform): Promise<Services> {
  const database = await openDatabase(platform.sqlite);
  const settings = await SettingsStore.load(database);
  const recordingNotifier = new RecordingNotifier();
  return {platform, database, settings, recordingNotifier};
}
