import {BYTES_PER_GB} from '@dashcam/core/units';
import {reaction} from 'mobx';

import {coalesceCalls} from '../../concurrency/coalesceCalls';
import {withTimeout} from '../../concurrency/withTimeout';
import type {Database} from '../../database/Database';
import type {Platform} from '../../platform/platform';
import type {VideoSegment} from '../recording/entities';
import type {UploadQueue} from '../sync/UploadQueue';
import {changeTranscodeCount, findSegmentWithoutCopy, hasPendingClip} from './backlogQueries';
import {
  type CloudCopy,
  type CopyAccount,
  type CopyPolicy,
  getCopyPolicy,
  getLightCopyPath,
} from './cloudCopy';
import {saveCloudCopy, updateCloudCopy} from './cloudCopyQueries';

/** With the sound, about 2 MB a minute. */
const TRANSCODE_OPTIONS = {maxDimensionPx: 640, bitrateBps: 200_000};
const TRANSCODE_TIMEOUT_MS = 180_000;
const RETRY_DELAY_MS = 60_000;
const MIN_FREE_BYTES = BYTES_PER_GB / 2;
const MIN_UNPLUGGED_BATTERY_LEVEL = 0.3;

interface LightCopyTranscoderDependencies {
  platform: Pick<Platform, 'appLifecycle' | 'battery' | 'clock' | 'fileSystem' | 'videoProcessor'>;
  database: Database;
  account: CopyAccount & {readonly canUpload: boolean};
  recorder: {readonly isTripActive: boolean};
  uploadQueue: Pick<UploadQueue, 'enqueueJob'>;
}

/**
 * Makes light copies between trips, on any network, so that a segment can be overwritten before
 * the phone reaches Wi-Fi. The encoder belongs to the camera and to event clips first.
 */
export class LightCopyTranscoder {
  /** Works through the segments without a copy. Call it whenever there may be new ones. */
  readonly requestRun = coalesceCalls(() => this.transcodeBacklog());

  private abortController: AbortController | null = null;

  constructor(private readonly dependencies: LightCopyTranscoderDependencies) {
    const {platform, recorder} = dependencies;
    const followAvailability = (): void =>
      this.isEncoderAvailable() ? this.requestRun() : this.abortController?.abort();
    reaction(() => recorder.isTripActive, followAvailability);
    platform.appLifecycle.subscribe(followAvailability);
    platform.battery.subscribe(followAvailability);
  }

  /** iOS takes the encoder from an app in the background. */
  private isEncoderAvailable(): boolean {
    const {platform, recorder} = this.dependencies;
    return !recorder.isTripActive && platform.appLifecycle.isForeground();
  }

  private async canTranscode(): Promise<boolean> {
    const {account, database, platform} = this.dependencies;
    if (!account.canUpload || !this.isEncoderAvailable()) {
      return false;
    }
    const {level, isPluggedIn} = await platform.battery.getStatus();
    return (
      (isPluggedIn || (level ?? 1) >= MIN_UNPLUGGED_BATTERY_LEVEL) &&
      (await platform.fileSystem.getFreeBytes()) >= MIN_FREE_BYTES &&
      !(await hasPendingClip(database))
    );
  }

  private async transcodeBacklog(): Promise<void> {
    const {account, database, platform} = this.dependencies;
    try {
      for (;;) {
        // Created before the checks, so that a trip which starts during them aborts it.
        this.abortController = new AbortController();
        const policy = getCopyPolicy(account);
        const segment =
          policy && (await this.canTranscode()) && (await findSegmentWithoutCopy(database, policy));
        if (!segment) {
          return;
        }
        await this.makeLightCopy(segment, policy, this.abortController);
      }
    } catch (error) {
      console.warn('Making a light copy failed', error);
      platform.clock.setTimeout(this.requestRun, RETRY_DELAY_MS);
    }
  }

  private async makeLightCopy(
    {id, tripId, startedAt, localPath}: VideoSegment,
    {accountId, retentionMs}: CopyPolicy,
    abortController: AbortController,
  ): Promise<void> {
    const {database, platform, uploadQueue} = this.dependencies;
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
      if (!(await this.transcodeFile(localPath ?? '', outputPath, abortController))) {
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

  /** Resolves to false when the encoder had to be given up. */
  private async transcodeFile(
    inputPath: string,
    outputPath: string,
    abortController: AbortController,
  ): Promise<boolean> {
    const {clock, videoProcessor} = this.dependencies.platform;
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
}
