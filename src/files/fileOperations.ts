import type {FileSystem} from '../platform/fileSystem';

const COPY_CHUNK_BYTES = 4_000_000;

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

export async function copyFile(
  fileSystem: Pick<FileSystem, 'openReader' | 'openWriter'>,
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  const reader = await fileSystem.openReader(sourcePath);
  try {
    const writer = await fileSystem.openWriter(targetPath);
    try {
      for (let offset = 0; offset < reader.sizeBytes; offset += COPY_CHUNK_BYTES) {
        await writer.append(await reader.read(offset, COPY_CHUNK_BYTES));
      }
    } finally {
      await writer.close();
    }
  } finally {
    await reader.close();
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
