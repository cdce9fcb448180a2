import type {Migration} from './migration';

export const preferencesMigration: Migration = {
  name: 'preferences',
  statements: ['CREATE TABLE preferences (key TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID'],
};
