import type {QueryExecutor} from '../../database/Database';
import type {FileSystem} from '../../platform/fileSystem';
import {selectEvents} from './eventQueries';

const EVENT_DIRECTORY = 'events';
/** Holds the files of the one clip that is being built. */
export const TEMPORARY_CLIP_DIRECTORY = 'temporary/clips';

export function getClipPath(eventId: string): string {
  return `${EVENT_DIRECTORY}/${eventId}.mp4`;
}

export function getThumbnailPath(eventId: string): string {
  return `${EVENT_DIRECTORY}/${eventId}.jpg`;
}

/** Deletes the files that a kill left without a row. No clip may be under construction. */
export async function deleteOrphanedEventFiles(
  database: QueryExecutor,
  fileSystem: Pick<FileSystem, 'listFiles' | 'deleteFile'>,
): Promise<void> {
  const events = await selectEvents(database, '');
  const knownPaths = new Set(events.flatMap(event => [event.clipPath, event.thumbnailPath]));
  for (const {path} of await fileSystem.listFiles(EVENT_DIRECTORY)) {
    if (!knownPaths.has(path)) {
      await fileSystem.deleteFile(path);
    }
  }
}
