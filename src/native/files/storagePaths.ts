import {Directory, File, Paths} from 'expo-file-system';

/**
 * The documents directory is private and out of OS backups: see `AppDelegate.swift` and
 * `data_extraction_rules.xml`. Libraries keep files there too, so the app has a subdirectory.
 */
const STORAGE_DIRECTORY_NAME = 'storage';

export function getStorageFile(path: string): File {
  return new File(Paths.document, STORAGE_DIRECTORY_NAME, path);
}

export function getStorageDirectory(path: string): Directory {
  return new Directory(Paths.document, STORAGE_DIRECTORY_NAME, path);
}

/** Expo modules take `file://` URIs; the camera, SQLite and blob-util take plain paths. */
export function getAbsolutePath({uri}: File | Directory): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function createDirectory(directory: Directory): void {
  directory.create({intermediates: true, idempotent: true});
}

/** Moves `source` into the app's storage, replacing a file at `targetPath`. */
export async function moveIntoStorage(source: File, targetPath: string): Promise<void> {
  const target = getStorageFile(targetPath);
  createDirectory(target.parentDirectory);
  await source.move(target, {overwrite: true});
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}
