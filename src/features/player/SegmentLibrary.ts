import {DateTime} from 'luxon';

import type {Database} from '../../database/Database';
import {deleteExports, EXPORT_DIRECTORIES} from '../../files/exportFiles';
import {clearDirectory, copyFile} from '../../files/fileOperations';
import type {Platform} from '../../platform/platform';
import type {CloudCopies} from '../cloudCopies/CloudCopies';
import {hasPinnedSegments} from '../history/tripDeletionQueries';
import type {Trip, VideoSegment} from '../recording/entities';
import {saveSegmentProtection} from '../recording/segmentQueries';
import {clearSegmentFile} from '../storage/storageQueries';
import type {ApiClient} from '../sync/ApiClient';
import {downloadFile} from '../sync/downloadFile';

interface SegmentLibraryDependencies {
  platform: Pick<Platform, 'clock' | 'fileSystem' | 'httpClient' | 'shareSheet'>;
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
    const segmentIds = segments.map(segment => segment.id);
    await saveSegmentProtection(this.dependencies.database, segmentIds, isProtected);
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
    await deleteExports(platform.fileSystem);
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
    const {fileSystem, shareSheet} = this.dependencies.platform;
    const sourcePath = isCloudCopy ? null : localPath;
    const isQuickTime = sourcePath?.endsWith('.mov');
    const time = DateTime.fromMillis(startedAt, {zone: timeZone, locale: 'en'});
    const name = `dashcam-${time.toFormat('yyyy-MM-dd-HHmmss')}-${camera}`;
    const outputPath = `${EXPORT_DIRECTORIES.video}/${name}.${isQuickTime ? 'mov' : 'mp4'}`;
    await clearDirectory(fileSystem, EXPORT_DIRECTORIES.video);
    try {
      await (sourcePath === null
        ? this.downloadLightCopy(id, outputPath)
        : copyFile(fileSystem, sourcePath, outputPath));
    } catch (error) {
      await clearDirectory(fileSystem, EXPORT_DIRECTORIES.video);
      throw error;
    }
    const mimeType = isQuickTime ? 'video/quicktime' : 'video/mp4';
    await shareSheet.shareFile(outputPath, mimeType);
  }

  private async downloadLightCopy(segmentId: string, outputPath: string): Promise<void> {
    const {api, platform} = this.dependencies;
    const url = await api.fetchMediaUrl('light_copy', segmentId);
    await downloadFile(platform, {url, outputPath});
  }

  private async publishChange(): Promise<void> {
    this.dependencies.history.markChanged();
    await this.dependencies.storage.refreshUsage();
  }
}
