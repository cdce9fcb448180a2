import {withTimeout} from '../../concurrency/withTimeout';
import type {Database} from '../../database/Database';
import type {Platform} from '../../platform/platform';
import type {VideoSegment} from '../recording/entities';
import type {UploadQueue} from '../sync/UploadQueue';
import {changeTranscodeCount} from './backlogQueries';
import {type CloudCopy, type CopyPolicy, getLightCopyPath} from './cloudCopy';
import {saveCloudCopy, updateCloudCopy} from './cloudCopyQueries';

/** With the sound, about 2 MB a minute. */
const TRANSCODE_OPTIONS = {maxDimensionPx: 640, bitrateBps: 200_000};
const TRANSCODE_TIMEOUT_MS = 180_000;

export interface LightCopyDependencies {
  platform: Pick<Platform, 'clock' | 'fileSystem' | 'videoProcessor'>;
  database: Database;
  uploadQueue: Pick<UploadQueue, 'enqueueJob'>;
}

/** Transcodes the segment and queues its upload. An abort does not count as a failed attempt. */
export async function createLightCopy(
  {database, platform, uploadQueue}: LightCopyDependencies,
  {id, tripId, startedAt, localPath}: VideoSegment,
  {accountId, retentionMs}: CopyPolicy,
  abortController: AbortController,
): Promise<void> {
  const copy: CloudCopy = {
    kind: 'light_copy',
    mediaId: id,
    tripId,
    state: 'transcoding',
    expiresAt: startedAt + retentionMs,
  };
  const outputPath = getLightCopyPath(id);
  await saveCloudCopy(database, copy);
  await changeTranscodeCount(database, id, 1);
  let isQueued = false;
  try {
    if (!(await transcodeFile(platform, localPath ?? '', outputPath, abortController))) {
      await changeTranscodeCount(database, id, -1);
      return;
    }
    isQueued = await database.runTransaction(async transaction => {
      // The user may have deleted the video or its trip during the transcode.
      const isKept = await updateCloudCopy(transaction, {...copy, state: 'queued'}, copy.state);
      if (isKept) {
        await uploadQueue.enqueueJob(transaction, {accountId, kind: 'light_copy', entityId: id});
      }
      return isKept;
    });
  } finally {
    if (!isQueued) {
      await platform.fileSystem.deleteFile(outputPath);
    }
  }
}

/** Resolves to false when the transcode was aborted. */
async function transcodeFile(
  {clock, videoProcessor}: LightCopyDependencies['platform'],
  inputPath: string,
  outputPath: string,
  abortController: AbortController,
): Promise<boolean> {
  const {signal} = abortController;
  try {
    await withTimeout(
      clock,
      videoProcessor.transcodeVideo(inputPath, outputPath, TRANSCODE_OPTIONS, signal),
      TRANSCODE_TIMEOUT_MS,
      'transcodeVideo',
    );
    return true;
  } catch (error) {
    if (signal.aborted) {
      return false;
    }
    abortController.abort();
    throw error;
  }
}
