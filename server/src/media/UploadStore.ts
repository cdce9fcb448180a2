import type {FileHandle} from 'node:fs/promises';
import type {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';

import {DataStore, Upload} from '@tus/server';

import {runWithAccountLock} from '../account/accountQueries';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {cancelFileDeletions} from './fileDeletions';
import {findMedia} from './mediaQueries';
import {findUpload, moveUploadToMedia, updateUploadOffset, type UploadRow} from './uploadQueries';

function createNotFoundError(uploadId: string): ApiError {
  return new ApiError('not_found', `upload (${uploadId}) was deleted, replaced or purged`);
}

/** Returns the offset after the last byte. */
async function writeDurably(file: FileHandle, stream: Readable, offset: number): Promise<number> {
  let position = offset;
  // Destroying the stream on a failed write would make tus report an abort in place of the cause.
  for await (const bytes of stream.iterator({destroyOnReturn: false}) as AsyncIterable<Buffer>) {
    // A nearly full volume writes a part without an error; the next write then throws ENOSPC.
    for (let index = 0; index < bytes.length;) {
      const {bytesWritten} = await file.write(bytes, index, bytes.length - index, position);
      index += bytesWritten;
      position += bytesWritten;
    }
  }
  await file.sync();
  return position;
}

/**
 * Keeps an upload's offset in PostgreSQL and its bytes on the media volume. The offset advances
 * only after an fsync, and reaches the size only after the SHA-256 has been verified.
 */
export class UploadStore extends DataStore {
  constructor(private readonly context: ServerContext) {
    super();
  }

  override async getUpload(uploadId: string): Promise<Upload> {
    const {database, clock} = this.context;
    const upload = await findUpload(database, {uploadId});
    if (upload !== undefined) {
      return new Upload({id: uploadId, size: upload.sizeBytes, offset: upload.offsetBytes});
    }
    const media = await findMedia(database, {uploadId}, clock.getTimestamp());
    if (media === undefined) {
      throw createNotFoundError(uploadId);
    }
    return new Upload({id: uploadId, size: media.sizeBytes, offset: media.sizeBytes});
  }

  /** tus ends `stream` when the client disconnects, so the bytes that did arrive are kept. */
  override async write(stream: Readable, uploadId: string, offset: number): Promise<number> {
    try {
      const {upload, file} = await this.openPartialFile(uploadId);
      const newOffset = await writeDurably(file, stream, offset).finally(() => file.close());
      await this.commitOffset(upload, newOffset);
      return newOffset;
    } catch (error) {
      // A client reads the error response only after it has sent its whole body.
      await finished(stream.resume());
      // The file is missing when a deletion removed it while it was being written.
      const isFileMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
      throw isFileMissing ? createNotFoundError(uploadId) : error;
    }
  }

  private async commitOffset(upload: UploadRow, offsetBytes: number): Promise<void> {
    if (offsetBytes === upload.sizeBytes) {
      await this.verifyChecksum(upload);
      await this.completeUpload(upload);
    } else {
      await this.context.mediaVolume.syncParentDirectories(upload.partialKey);
      await this.saveOffset(upload.uploadId, offsetBytes);
    }
  }

  /** The row is locked meanwhile, so its deletion comes after the file exists and removes it. */
  private openPartialFile(uploadId: string): Promise<{upload: UploadRow; file: FileHandle}> {
    const {database, mediaVolume} = this.context;
    return database.transaction().execute(async transaction => {
      const upload = await findUpload(transaction, {uploadId});
      if (upload === undefined) {
        throw createNotFoundError(uploadId);
      }
      return {upload, file: await mediaVolume.openForWriting(upload.partialKey)};
    });
  }

  private async saveOffset(uploadId: string, offsetBytes: number): Promise<void> {
    const {database, clock} = this.context;
    if (!(await updateUploadOffset(database, uploadId, offsetBytes, clock.getTimestamp()))) {
      throw createNotFoundError(uploadId);
    }
  }

  private async verifyChecksum({uploadId, partialKey, sha256}: UploadRow): Promise<void> {
    const actual = await this.context.mediaVolume.computeSha256(partialKey);
    if (actual !== sha256) {
      await this.saveOffset(uploadId, 0);
      throw new ApiError('checksum_mismatch', `SHA-256 (${actual}) must equal sha256 (${sha256})`);
    }
  }

  /** The file moves last: if anything before it fails, the transaction restores the upload. */
  private completeUpload(upload: UploadRow): Promise<void> {
    const {database, mediaVolume, clock} = this.context;
    return runWithAccountLock(database, upload.userId, async transaction => {
      if (!(await moveUploadToMedia(transaction, upload.uploadId, clock.getTimestamp()))) {
        throw createNotFoundError(upload.uploadId);
      }
      await cancelFileDeletions(transaction, [upload.partialKey, upload.storageKey]);
      await mediaVolume.moveFile(upload.partialKey, upload.storageKey);
    });
  }
}
