import {
  type MediaDeclaration,
  mediaEndpoints,
  type MediaKind,
  type MediaUpload,
} from '@dashcam/core/api/mediaEndpoints';

import type {BackgroundTimers} from '../../concurrency/BackgroundTimers';
import type {FileSystem} from '../../platform/fileSystem';
import type {HttpClient} from '../../platform/httpClient';
import type {ApiClient} from './ApiClient';
import {createTransientError, hasErrorCode, PermanentUploadError} from './requestErrors';
import {runWithTimeout} from './runWithTimeout';
import type {UploadContext} from './uploadJob';

const CHUNK_BYTES = 5_000_000;
/** Without progress. A slow transfer that keeps moving never times out. */
const STALL_TIMEOUT_MS = 30_000;
/** URLs fetched in a row without the offset advancing. */
const MAX_URL_COUNT = 3;
/** Expired URL, purged upload, wrong offset and checksum mismatch: ask the server where to resume. */
const RESUMABLE_STATUSES = [403, 404, 409, 410, 422];

export interface MediaFile extends Omit<MediaDeclaration, 'sizeBytes' | 'sha256'> {
  kind: MediaKind;
  mediaId: string;
  /** A `FileSystem` path. */
  path: string;
}

interface Transfer {
  path: string;
  sizeBytes: number;
  uploadUrl: string;
}

interface MediaUploaderDependencies {
  api: ApiClient;
  httpClient: HttpClient;
  fileSystem: FileSystem;
  timers: BackgroundTimers;
}

/** Uploads files with tus 1.0.0. The server holds the offset, so the phone stores no upload state. */
export class MediaUploader {
  constructor(private readonly dependencies: MediaUploaderDependencies) {}

  /** Resolves once the server has verified and stored the file. */
  async uploadMedia(file: MediaFile, context: UploadContext): Promise<{expiresAt: number}> {
    const {fileSystem} = this.dependencies;
    const {mediaId, path, tripId, camera, timestamp, durationS, position} = file;
    const sizeBytes = await fileSystem.getSizeBytes(path);
    if (!sizeBytes) {
      throw new PermanentUploadError('file_missing', `path (${path}) is missing or empty`);
    }
    const sha256 = await fileSystem.computeSha256(path);
    const body = {tripId, camera, timestamp, durationS, position, sizeBytes, sha256};

    let highestOffsetBytes = 0;
    for (let urlCount = 0; urlCount < MAX_URL_COUNT; urlCount++) {
      const upload = await this.declareUpload(file, body, context.signal);
      if (upload.state === 'complete') {
        return {expiresAt: upload.expiresAt};
      }
      if (upload.offsetBytes > highestOffsetBytes) {
        highestOffsetBytes = upload.offsetBytes;
        urlCount = 0;
      }
      const transfer = {path, sizeBytes, uploadUrl: upload.uploadUrl};
      let offsetBytes: number | null = upload.offsetBytes;
      while (offsetBytes !== null && offsetBytes < sizeBytes) {
        offsetBytes = await this.sendChunk(transfer, offsetBytes, context);
      }
      if (offsetBytes !== null) {
        return {expiresAt: upload.expiresAt};
      }
    }
    throw new Error(`Upload of mediaId (${mediaId}) did not advance with ${MAX_URL_COUNT} URLs`);
  }

  private async declareUpload(
    {kind, mediaId}: MediaFile,
    body: MediaDeclaration,
    signal: AbortSignal,
  ): Promise<MediaUpload> {
    try {
      return await this.dependencies.api.callEndpoint(mediaEndpoints.createMediaUpload, {
        params: {kind, mediaId},
        body,
        signal,
      });
    } catch (cause) {
      // The record's own job may be waiting for a retry, so this must not reject the file's job.
      throw hasErrorCode(cause, 'not_found')
        ? new Error(`The record of mediaId (${mediaId}) is not on the server yet`, {cause})
        : cause;
    }
  }

  /** Returns the server's new offset, or `null` when the upload needs a fresh URL and offset. */
  private async sendChunk(
    {path, sizeBytes, uploadUrl}: Transfer,
    startByte: number,
    {signal, onProgress}: UploadContext,
  ): Promise<number | null> {
    const {httpClient, timers} = this.dependencies;
    onProgress(startByte / sizeBytes);
    const {status, headers} = await runWithTimeout(
      {timers, timeoutMs: STALL_TIMEOUT_MS, signal},
      (requestSignal, restartTimeout) =>
        httpClient.uploadFile({
          method: 'PATCH',
          url: uploadUrl,
          headers: {
            'tus-resumable': '1.0.0',
            'upload-offset': String(startByte),
            'content-type': 'application/offset+octet-stream',
          },
          path,
          startByte,
          endByte: Math.min(startByte + CHUNK_BYTES, sizeBytes),
          signal: requestSignal,
          onProgress: sentBytes => {
            restartTimeout();
            onProgress((startByte + sentBytes) / sizeBytes);
          },
        }),
    );
    const offsetBytes = Number(headers['upload-offset']);
    if (status === 204 && offsetBytes > startByte) {
      return offsetBytes;
    }
    if (RESUMABLE_STATUSES.includes(status)) {
      return null;
    }
    // The server accepted the declaration, so any other refusal of the bytes is temporary.
    throw createTransientError(status, headers);
  }
}
