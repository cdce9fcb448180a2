import type {QueryExecutor} from '../../database/Database';
import type {FileSystem} from '../../platform/fileSystem';
import {PHOTO_DIRECTORY, SEGMENT_DIRECTORY} from './mediaDirectories';
import {clearPhotoFile, clearSegmentFile, listStoredFiles, type StoredFile} from './storageQueries';

type MediaFileSystem = Pick<FileSystem, 'listFiles' | 'deleteFile'>;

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
}

async function reconcileDirectory(
  fileSystem: MediaFileSystem,
  directory: string,
  rows: StoredFile[],
  markMissing: (rowId: string) => Promise<void>,
): Promise<void> {
  const unmatchedPaths = new Set((await fileSystem.listFiles(directory)).map(file => file.path));
  for (const row of rows) {
    if (!unmatchedPaths.delete(row.localPath)) {
      await markMissing(row.id);
    }
  }
  for (const path of unmatchedPaths) {
    await fileSystem.deleteFile(path);
  }
}
