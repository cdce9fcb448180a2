import {DateTime} from 'luxon';

import type {Database} from '../../database/Database';
import {clearDirectory} from '../../files/fileOperations';
import type {Platform} from '../../platform/platform';
import type {CloudCopies} from '../cloudCopies/CloudCopies';
import {hasPinnedSegments} from '../history/tripDeletionQueries';
import type {Trip, VideoSegment} from '../recording/entities';
import {clearSegmentFile} from '../storage/storageQueries';
import type {ApiClient} from '../sync/ApiClient';

/** Holds the last export, which the receiving app may still be reading after the sheet closes. */
const EXPORT_DIRECTORY = 'temporary/videos';
const COPY_CHUNK_BYTES = 4_000_000;

interface SegmentLibraryDependencies {
  platform: Pick<Platform, 'fileSystem' | 'httpClient' | 'shareSheet'>;
  database: Database;
  api: Pick<ApiClient, 'fetchMediaUrl'>;
  cloudCopies: Pick<CloudCopies, 'deleteLightCopy'>;
  history: {markChanged(): void};
  storage: {refreshUsage(): Promise<void>};
}

/** What the user does with recorded segments. */
export class SegmentLibrary {
  constructor(private readonly dependencies: SegmentLibraryDependencies) {}

  /** Leaves out a segment that has no file on this phone. */
  async setProtection(segments: readonly VideoSegment[], isProtected: boolean): Promise<void> {
    await this.dependencies.database.executeQuery(
      `UPDATE video_segments SET is_protected = ?
      WHERE local_path IS NOT NULL AND id IN (${segments.map(() => '?').join(', ')})`,
      [Number(isProtected), ...segments.map(segment => segment.id)],
    );
    await this.publishChange();
  }

  /**
   * Deletes the segments here and in the cloud.
   * `in_use`: the trip is running, or an event's clip still needs its video.
   */
  async deleteSegments(
    trip: Trip,
    segments: readonly VideoSegment[],
  ): Promise<'deleted' | 'in_use'> {
    const {cloudCopies, database, platform} = this.dependencies;
    if (trip.state !== 'ended' || (await hasPinnedSegments(database, trip.id))) {
      return 'in_use';
    }
    await this.deleteExports();
    await database.runTransaction(async transaction => {
      for (const {id, localPath} of segments) {
        // The file goes first, because on a full disk the rows can be written only afterwards.
        if (localPath !== null) {
          await platform.fileSystem.deleteFile(localPath);
        }
        await clearSegmentFile(transaction, id, 'deleted');
        if (trip.accountId !== null) {
          await cloudCopies.deleteLightCopy(transaction, trip.accountId, id);
        }
      }
    });
    await this.publishChange();
    return 'deleted';
  }

  /** Shares the segment's file, or else its light copy, under a name that gives its local time. */
  async exportSegment(
    {id, camera, startedAt, localPath}: VideoSegment,
    {timeZone, isCloudCopy}: {timeZone: string; isCloudCopy: boolean},
  ): Promise<void> {
    const sourcePath = isCloudCopy ? null : localPath;
    const isQuickTime = sourcePath?.endsWith('.mov');
    const time = DateTime.fromMillis(startedAt, {zone: timeZone, locale: 'en'});
    const name = `dashcam-${time.toFormat('yyyy-MM-dd-HHmmss')}-${camera}`;
    const outputPath = `${EXPORT_DIRECTORY}/${name}.${isQuickTime ? 'mov' : 'mp4'}`;
    await this.deleteExports();
    try {
      await (sourcePath === null
        ? this.downloadLightCopy(id, outputPath)
        : this.copyFile(sourcePath, outputPath));
    } catch (error) {
      await this.deleteExports();
      throw error;
    }
    const mimeType = isQuickTime ? 'video/quicktime' : 'video/mp4';
    await this.dependencies.platform.shareSheet.shareFile(outputPath, mimeType);
  }

  deleteExports(): Promise<void> {
    return clearDirectory(this.dependencies.platform.fileSystem, EXPORT_DIRECTORY);
  }

  private async copyFile(sourcePath: string, outputPath: string): Promise<void> {
    const {fileSystem} = this.dependencies.platform;
    const reader = await fileSystem.openReader(sourcePath);
    try {
      const writer = await fileSystem.openWriter(outputPath);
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

  private async downloadLightCopy(segmentId: string, outputPath: string): Promise<void> {
    const {api, platform} = this.dependencies;
    const url = await api.fetchMediaUrl('light_copy', segmentId);
    const {status} = await platform.httpClient.downloadFile({url, headers: {}, outputPath});
    if (status !== 200) {
      throw new Error(`The light copy of segmentId (${segmentId}) returned status ${status}`);
    }
  }

  private async publishChange(): Promise<void> {
    this.dependencies.history.markChanged();
    await this.dependencies.storage.refreshUsage();
  }
}
