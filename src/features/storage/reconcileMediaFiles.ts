import {z} from 'zod';

import type {QueryExecutor} from '../../database/Database';
import {readPreference, writePreference} from '../../database/preferenceQueries';
import type {FileSystem} from '../../platform/fileSystem';
import {PHOTO_DIRECTORY, SEGMENT_DIRECTORY} from './mediaDirectories';
import {clearPhotoFile, clearSegmentFile, listStoredFiles, type StoredFile} from './storageQueries';

const REQUEST_KEY = 'isReconciliationRequested';

type MediaFileSystem = Pick<FileSystem, 'listFiles' | 'deleteFile'>;

/** Makes the next launch reconcile. Call it in a transaction that deletes rows before their files. */
export function requestReconciliation(transaction: QueryExecutor): Promise<void> {
  return writePreference(transaction, REQUEST_KEY, true);
}

export async function isReconciliationRequested(database: QueryExecutor): Promise<boolean> {
  return (await readPreference(database, REQUEST_KEY, z.boolean())) ?? false;
}

/** Marks rows whose file is gone and deletes files that have no row. No trip may be running. */
export async function reconcileMediaFiles(
  database: QueryExecutor,
  fileSystem: MediaFileSystem,
): Promise<void> {
  await reconcileDirectory(
    fileSystem,
    SEGMENT_DIRECTORY,
    await listStoredFiles(database, 'video_segments'),
    segmentId => clearSegmentFile(database, segmentId, 'damaged'),
  );
  await reconcileDirectory(
    fileSystem,
    PHOTO_DIRECTORY,
    await listStoredFiles(database, 'day_photos'),
    photoId => clearPhotoFile(database, photoId),
  );
  await writePreference(database, REQUEST_KEY, false);
}

async function reconcileDirectory(
  fileSystem: MediaFileSystem,
  directory: string,
  rows: StoredFile[],
  markMissing: (rowId: string) => Promise<void>,
): Promise<void> {
  const unmatchedPaths = new Set((await fileSystem.listFiles(directory)).map(file => file.path));
  const rowsWithoutFile = rows.filter(row => !unmatchedPaths.delete(row.localPath));
  // The files go first, because on a full disk the rows can be written only afterwards.
  for (const path of unmatchedPaths) {
    await fileSystem.deleteFile(path);
  }
  for (const row of rowsWithoutFile) {
    await markMissing(row.id);
  }
}
