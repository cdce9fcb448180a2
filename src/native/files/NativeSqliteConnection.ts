import {type DB, open} from '@op-engineering/op-sqlite';
import {Directory, Paths} from 'expo-file-system';

import type {SqliteConnection, SqlRow, SqlValue} from '../../platform/sqlite';
import {createDirectory, getAbsolutePath} from './storagePaths';

export class NativeSqliteConnection implements SqliteConnection {
  private database: DB | undefined;

  async execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]> {
    // Opening on first use turns a failure into a rejection that the app can show.
    this.database ??= openDatabaseFile();
    const {rows} = await this.database.execute(sql, [...parameters]);
    rows.forEach(wrapBlobs);
    return rows as SqlRow[];
  }
}

function openDatabaseFile(): DB {
  const directory = new Directory(Paths.document, 'database');
  createDirectory(directory);
  return open({name: 'dashcam.sqlite', location: getAbsolutePath(directory)});
}

/** op-sqlite returns a BLOB as an `ArrayBuffer`. */
function wrapBlobs(row: Record<string, unknown>): void {
  for (const column in row) {
    const value = row[column];
    if (value instanceof ArrayBuffer) {
      row[column] = new Uint8Array(value);
    }
  }
}
