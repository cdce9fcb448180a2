import {createHash} from 'node:crypto';
import {constants, createReadStream} from 'node:fs';
import {access, type FileHandle, mkdir, open, rename, rm, statfs} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';

/** Holds one directory for each account. The deletion trigger of `users` names it too. */
export const ACCOUNTS_DIRECTORY = 'u';

/** The files under `MEDIA_DIRECTORY`, by storage key. Keys are built from validated ids only. */
export class MediaVolume {
  private constructor(
    private readonly rootDirectory: string,
    private readonly reservedBytes: number,
  ) {}

  static async open(rootDirectory: string, reservedBytes: number): Promise<MediaVolume> {
    try {
      await mkdir(rootDirectory, {recursive: true});
      await access(rootDirectory, constants.W_OK);
    } catch (cause) {
      throw new Error(`MEDIA_DIRECTORY is not writable: ${(cause as Error).message}`, {cause});
    }
    return new MediaVolume(rootDirectory, reservedBytes);
  }

  getPath(key: string): string {
    return path.join(this.rootDirectory, key);
  }

  isWritable(): Promise<boolean> {
    return access(this.rootDirectory, constants.W_OK).then(
      () => true,
      () => false,
    );
  }

  /** Only event clips may use the reserve, so photos and light copies never crowd out evidence. */
  async hasSpace(sizeBytes: number, {canUseReserve}: {canUseReserve: boolean}): Promise<boolean> {
    const {bavail, bsize} = await statfs(this.rootDirectory);
    return bavail * bsize - (canUseReserve ? 0 : this.reservedBytes) >= sizeBytes;
  }

  /** Creates the file if it is missing, and keeps its content otherwise. */
  async openForWriting(key: string): Promise<FileHandle> {
    await mkdir(path.dirname(this.getPath(key)), {recursive: true});
    return open(this.getPath(key), constants.O_WRONLY | constants.O_CREAT);
  }

  /** Makes the file's name durable, which syncing the file itself does not. */
  async syncParentDirectories(key: string): Promise<void> {
    let directoryKey = key;
    do {
      directoryKey = path.dirname(directoryKey);
      const directory = await open(this.getPath(directoryKey));
      await directory.sync().finally(() => directory.close());
    } while (directoryKey !== '.');
  }

  async computeSha256(key: string): Promise<string> {
    const hash = createHash('sha256');
    await pipeline(createReadStream(this.getPath(key)), hash);
    return hash.digest('hex');
  }

  /** Atomic and durable. It replaces a file at `targetKey`. */
  async moveFile(sourceKey: string, targetKey: string): Promise<void> {
    await rename(this.getPath(sourceKey), this.getPath(targetKey));
    await this.syncParentDirectories(targetKey);
  }

  /** Removes a file or a whole directory, if it exists. */
  async removePath(key: string): Promise<void> {
    await rm(this.getPath(key), {recursive: true, force: true});
  }
}
