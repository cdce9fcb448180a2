import {startInterval} from '../../concurrency/startInterval';
import type {Platform} from '../../platform/platform';
import {ApiError} from './requestErrors';
import {runWithTimeout} from './runWithTimeout';

/** Without a new byte. A slow download that keeps moving never times out. */
const STALL_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 500;

export interface FileDownload {
  /** A signed URL of the server. */
  url: string;
  /** A `FileSystem` path. */
  outputPath: string;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/** Rejects with an `ApiError` when the server refuses, and otherwise with a `NetworkError`. */
export async function downloadFile(
  {clock, fileSystem, httpClient}: Pick<Platform, 'clock' | 'fileSystem' | 'httpClient'>,
  {url, outputPath, signal, onProgress}: FileDownload,
): Promise<void> {
  let isDownloading = true;
  let receivedBytes = 0;

  async function measureProgress(restartTimeout: () => void): Promise<void> {
    const sizeBytes = (await fileSystem.getSizeBytes(outputPath).catch(() => null)) ?? 0;
    if (isDownloading && sizeBytes > receivedBytes) {
      receivedBytes = sizeBytes;
      restartTimeout();
      onProgress?.(sizeBytes);
    }
  }

  const {status} = await runWithTimeout(
    {timers: clock, timeoutMs: STALL_TIMEOUT_MS, signal},
    (requestSignal, restartTimeout) => {
      const stopMeasuring = startInterval(
        clock,
        () => void measureProgress(restartTimeout),
        PROGRESS_INTERVAL_MS,
      );
      return httpClient
        .downloadFile({url, headers: {}, outputPath, signal: requestSignal})
        .finally(() => {
          isDownloading = false;
          stopMeasuring();
        });
    },
  );
  if (status !== 200) {
    const code = status === 429 ? 'rate_limited' : 'internal_error';
    throw new ApiError(status, code, `The download of ${outputPath} returned status ${status}`);
  }
}
