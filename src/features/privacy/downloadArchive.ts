import type {FileSystem} from '../../platform/fileSystem';
import type {Platform} from '../../platform/platform';
import {ApiError, NetworkError} from '../sync/requestErrors';
import {runWithTimeout} from '../sync/runWithTimeout';

export const ARCHIVE_PATH = 'temporary/export/dashcam-gps-data.zip';

/** Without a new byte. A slow download that keeps moving never times out. */
const STALL_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 500;

/** A ZIP without a comment ends with this record. */
const END_RECORD_SIZE_BYTES = 22;
const END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];

interface ArchiveDownload {
  url: string;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/** The response has no length, so only the archive's last bytes show that it is whole. */
async function assertArchiveComplete(fileSystem: FileSystem): Promise<void> {
  const reader = await fileSystem.openReader(ARCHIVE_PATH);
  try {
    const offset = Math.max(0, reader.sizeBytes - END_RECORD_SIZE_BYTES);
    const bytes = await reader.read(offset, END_RECORD_SIGNATURE.length);
    if (END_RECORD_SIGNATURE.some((byte, index) => byte !== bytes[index])) {
      throw new NetworkError(
        `The archive has no end record within sizeBytes (${reader.sizeBytes})`,
      );
    }
  } finally {
    await reader.close();
  }
}

/** Streams the archive to `ARCHIVE_PATH`, and rejects unless it is whole. */
export async function downloadArchive(
  {clock, fileSystem, httpClient}: Pick<Platform, 'clock' | 'fileSystem' | 'httpClient'>,
  {url, signal, onProgress}: ArchiveDownload,
): Promise<void> {
  let isDownloading = true;

  async function reportProgress(restartTimeout: () => void): Promise<void> {
    let reportedBytes = 0;
    while (isDownloading) {
      await new Promise<void>(resolve => clock.setTimeout(resolve, PROGRESS_INTERVAL_MS));
      const sizeBytes = (await fileSystem.getSizeBytes(ARCHIVE_PATH).catch(() => null)) ?? 0;
      if (isDownloading && sizeBytes > reportedBytes) {
        reportedBytes = sizeBytes;
        restartTimeout();
        onProgress(sizeBytes);
      }
    }
  }

  const {status} = await runWithTimeout(
    {timers: clock, timeoutMs: STALL_TIMEOUT_MS, signal},
    (requestSignal, restartTimeout) => {
      void reportProgress(restartTimeout);
      return httpClient
        .downloadFile({url, headers: {}, outputPath: ARCHIVE_PATH, signal: requestSignal})
        .finally(() => (isDownloading = false));
    },
  );
  if (status !== 200) {
    const code = status === 429 ? 'rate_limited' : 'internal_error';
    throw new ApiError(status, code, `The archive's URL answered with status ${status}`);
  }
  await assertArchiveComplete(fileSystem);
}
