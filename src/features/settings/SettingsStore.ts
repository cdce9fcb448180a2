import {makeAutoObservable, runInAction} from 'mobx';

import type {Database} from '../../database/Database';
import {readPreference, writePreference} from '../../database/preferenceQueries';
import {type Settings, settingsSchema} from './settings';

const PREFERENCE_KEY = 'settings';

export class SettingsStore {
  private constructor(
    private readonly database: Database,
    readonly values: Readonly<Settings>,
  ) {
    makeAutoObservable<this, 'database'>(this, {database: false});
  }

  static async load(database: Database): Promise<SettingsStore> {
    const storedValues = await readPreference(database, PREFERENCE_KEY, settingsSchema);
    return new SettingsStore(database, storedValues ?? settingsSchema.parse({}));
  }

  /** `values` changes only after the write has succeeded. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    await this.database.runTransaction(async transaction => {
      const storedValues = await readPreference(transaction, PREFERENCE_KEY, settingsSchema);
      await writePreference(transaction, PREFERENCE_KEY, {...storedValues, ...changes});
    });
    runInAction(() => Object.assign(this.values, changes));
  }
}
