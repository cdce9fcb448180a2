import {File, FileMode, Paths} from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type {FileEntry, FileReader, FileSystem, FileWriter} from '../../platform/fileSystem';
import {
  deleteIfExists,
  getAbsolutePath,
  getStorageDirectory,
  getStorageFile,
  moveIntoStorage,
} from './storagePaths';

const MAX_YIELD_MS = 50;

export class NativeFileSystem implements FileSystem {
  getUri(path: string): string {
    return getStorageFile(path).uri;
  }

  async getSizeBytes(path: string): Promise<number | null> {
    const file = getStorageFile(path);
    return file.exists ? file.size : null;
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    const storageDirectory = getStorageDirectory(directory);
    if (!storageDirectory.exists) {
      return [];
    }
    return storageDirectory
      .list()
      .filter(entry => entry instanceof File)
      .map(file => ({path: `${directory}/${file.name}`, sizeBytes: file.size}));
  }

  async openReader(path: string): Promise<FileReader> {
    const file = getStorageFile(path);
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      async read(offset, length) {
        await yieldToEventLoop();
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  }

  async openWriter(path: string): Promise<FileWriter> {
    const file = getStorageFile(path);
    file.create({intermediates: true, overwrite: true});
    const handle = file.open(FileMode.WriteOnly);
    return {
      append: async bytes => handle.writeBytes(bytes),
      async overwrite(offset, bytes) {
        const endOffset = handle.offset;
        handle.offset = offset;
        handle.writeBytes(bytes);
        handle.offset = endOffset;
      },
      close: async () => handle.close(),
    };
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await moveIntoStorage(getStorageFile(sourcePath), targetPath);
  }

  async deleteFile(path: string): Promise<void> {
    deleteIfExists(getStorageFile(path));
  }

  async computeSha256(path: string): Promise<string> {
    return ReactNativeBlobUtil.fs.hash(getAbsolutePath(getStorageFile(path)), 'sha256');
  }

  async getFreeBytes(): Promise<number> {
    return Paths.availableDiskSpace;
  }
}

/**
 * File handles are synchronous, so a run of reads would hold back sensor samples and touches. An
 * idle callback, unlike a timer, also runs while Android has the app in the background.
 */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => requestIdleCallback(() => resolve(), {timeout: MAX_YIELD_MS}));
}
