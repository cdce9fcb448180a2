export interface FileEntry {
  path: string;
  sizeBytes: number;
}

export interface FileReader {
  readonly sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  /** Replaces bytes that were already appended. The next `append` still goes to the end. */
  overwrite(offset: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private storage, excluded from OS backups. Paths are relative to it, such as
 * `segments/<id>.mp4`, because the absolute location changes between iOS app updates. Writing
 * creates parent directories and replaces an existing file.
 */
export interface FileSystem {
  /** The address by which image and video views load the file. */
  getUri(path: string): string;
  /** `null` when the file does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  /** The files directly in `directory`; empty when it does not exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  openReader(path: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
}
