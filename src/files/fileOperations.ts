import type {FileSystem} from '../platform/fileSystem';

export async function writeFile(
  fileSystem: Pick<FileSystem, 'openWriter'>,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const writer = await fileSystem.openWriter(path);
  try {
    await writer.append(bytes);
  } finally {
    await writer.close();
  }
}

/** Deletes the files directly in `directory`. */
export async function clearDirectory(
  fileSystem: Pick<FileSystem, 'listFiles' | 'deleteFile'>,
  directory: string,
): Promise<void> {
  for (const {path} of await fileSystem.listFiles(directory)) {
    await fileSystem.deleteFile(path);
  }
}
