import type {FileSystem} from '../../platform/fileSystem';
import type {Platform} from '../../platform/platform';
import {downloadFile, type FileDownload} from '../sync/downloadFile';
import {NetworkError} from '../sync/requestErrors';

export const ARCHIVE_PATH = 'temporary/export/dashcam-gps-data.zip';

/** A ZIP without a comment ends with this record. */
const END_RECORD_SIZE_BYTES = 22;
const END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];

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
  platform: Pick<Platform, 'clock' | 'fileSystem' | 'httpClient'>,
  download: Omit<FileDownload, 'outputPath'>,
): Promise<void> {
  await downloadFile(platform, {...download, outputPath: ARCHIVE_PATH});
  await assertArchiveComplete(platform.fileSystem);
}
