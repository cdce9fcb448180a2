import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';

import type {FileEntry, FileReader, FileSystem, FileWriter} from '../../src/platform/fileSystem';
import {Emitter} from './Emitter';
import {type FileContent, MemoryFileContent} from './fileContent';

export interface StoredFile {
  content: FileContent;
  /** Zeros after `content` that use device space but no memory, so gigabytes are cheap. */
  paddingBytes: number;
}

export class FakeFileSystem implements FileSystem {
  /** The device space that the app's files can use. */
  capacityBytes = 64e9;
  /** Emits the path of each file that is created, changed or deleted. */
  readonly changes = new Emitter<string>();

  constructor(
    readonly files = new Map<string, StoredFile>(),
    private readonly createContent: () => FileContent = () => new MemoryFileContent(),
  ) {}

  getUri(path: string): string {
    return this.files.get(path)?.content.getUri(path) ?? `file:///${path}`;
  }

  async getSizeBytes(path: string): Promise<number | null> {
    const file = this.files.get(path);
    return file ? getFileSizeBytes(file) : null;
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    const prefix = directory === '' || directory.endsWith('/') ? directory : `${directory}/`;
    return [...this.files]
      .filter(([path]) => path.startsWith(prefix) && !path.includes('/', prefix.length))
      .map(([path, file]) => ({path, sizeBytes: getFileSizeBytes(file)}));
  }

  async openReader(path: string): Promise<FileReader> {
    const file = this.getFile(path);
    const sizeBytes = getFileSizeBytes(file);
    return {
      sizeBytes,
      read: async (offset, length) => {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, sizeBytes - offset)));
        bytes.set(await file.content.read(offset, offset + bytes.length));
        return bytes;
      },
      close: async () => undefined,
    };
  }

  async openWriter(path: string): Promise<FileWriter> {
    this.writeFile(path, new Uint8Array(0));
    return {
      append: async bytes => this.appendFile(path, bytes),
      overwrite: async (offset, bytes) => {
        this.getFile(path).content.overwrite(offset, bytes);
        this.changes.emit(path);
      },
      close: async () => undefined,
    };
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    const file = this.getFile(sourcePath);
    this.files.delete(sourcePath);
    this.files.set(targetPath, file);
    this.changes.emit(sourcePath);
    this.changes.emit(targetPath);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
    this.changes.emit(path);
  }

  async computeSha256(path: string): Promise<string> {
    return bytesToHex(sha256(await this.readFile(path)));
  }

  async getFreeBytes(): Promise<number> {
    return Math.max(0, this.capacityBytes - this.getUsedBytes());
  }

  getUsedBytes(): number {
    return [...this.files.values()].reduce((sum, file) => sum + getFileSizeBytes(file), 0);
  }

  /** Changes `capacityBytes`, as other apps do when they fill or free the device. */
  setFreeBytes(freeBytes: number): void {
    this.capacityBytes = this.getUsedBytes() + freeBytes;
  }

  async readFile(path: string): Promise<Uint8Array> {
    const reader = await this.openReader(path);
    return reader.read(0, reader.sizeBytes);
  }

  writeFile(path: string, bytes: Uint8Array): void {
    this.files.set(path, {content: this.createContent(), paddingBytes: 0});
    this.appendFile(path, bytes);
  }

  appendFile(path: string, bytes: Uint8Array): void {
    const file = this.getFile(path);
    this.requireFreeSpace(path, bytes.length);
    file.content.append(bytes);
    this.changes.emit(path);
  }

  /** Extends the file with zeros to `sizeBytes`, and creates it if it does not exist. */
  padFile(path: string, sizeBytes: number): void {
    const file = this.files.get(path) ?? {content: this.createContent(), paddingBytes: 0};
    const addedBytes = Math.max(0, sizeBytes - getFileSizeBytes(file));
    this.requireFreeSpace(path, addedBytes);
    file.paddingBytes += addedBytes;
    this.files.set(path, file);
    this.changes.emit(path);
  }

  getFile(path: string): StoredFile {
    const file = this.files.get(path);
    if (!file) {
      throw new Error(`ENOENT: no such file (${path})`);
    }
    return file;
  }

  private requireFreeSpace(path: string, addedBytes: number): void {
    if (addedBytes > 0 && this.getUsedBytes() + addedBytes > this.capacityBytes) {
      throw new Error(`ENOSPC: no space left on device (${path})`);
    }
  }
}

function getFileSizeBytes({content, paddingBytes}: StoredFile): number {
  return content.sizeBytes + paddingBytes;
}
