import {cloudCopiesMigration} from './cloudCopies';
import {eventsMigration} from './events';
import {historyMigration} from './history';
import type {Migration} from './migration';
import {obdMigration} from './obd';
import {preferencesMigration} from './preferences';
import {recordingMigration} from './recording';
import {syncMigration} from './sync';

/** Applied in this order. Append only. */
export const MIGRATIONS: readonly Migration[] = [
  preferencesMigration,
  recordingMigration,
  syncMigration,
  eventsMigration,
  historyMigration,
  obdMigration,
  cloudCopiesMigration,
];
