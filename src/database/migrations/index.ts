import type {Migration} from './migration';
import {preferencesMigration} from './preferences';

/** Applied in this order. Append only. */
export const MIGRATIONS: readonly Migration[] = [preferencesMigration];
