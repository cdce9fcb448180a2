import type {FileSystem} from '../platform/fileSystem';
import {clearDirectory} from './fileOperations';

/**
 * Each holds the last export of its kind. An export outlives the share sheet, because the receiving
 * app may read it later.
 */
export const EXPORT_DIRECTORIES = {
  evidence: 'temporary/evidence',
  evidenceParts: 'temporary/evidence-parts',
  gpx: 'temporary/gpx',
  video: 'temporary/videos',
} as const;

/** Call it at launch, when the account changes, and when the user deletes a recording. */
export async function deleteExports(
  fileSystem: Pick<FileSystem, 'listFiles' | 'deleteFile'>,
): Promise<void> {
  for (const directory of Object.values(EXPORT_DIRECTORIES)) {
    await clearDirectory(fileSystem, directory);
  }
}
