import {BYTES_PER_GB} from '@dashcam/core/units';
import {reaction} from 'mobx';

import {coalesceCalls} from '../../concurrency/coalesceCalls';
import type {Platform} from '../../platform/platform';
import type {EventRecorder} from '../events/EventRecorder';
import type {VideoSegment} from '../recording/entities';
import type {TripRecorder} from '../recording/TripRecorder';
import type {StorageStore} from '../storage/StorageStore';
import {
  findMaxOverwrittenTimestamp,
  findSegmentWithoutCopy,
  hasPendingClip,
} from './backlogQueries';
import {type CopyAccount, type CopyPolicy, getCopyPolicy} from './cloudCopy';
import {createLightCopy, type LightCopyDependencies} from './createLightCopy';

const RETRY_DELAY_MS = 60_000;
const MIN_FREE_BYTES = BYTES_PER_GB / 2;
const MIN_UNPLUGGED_BATTERY_LEVEL = 0.3;
/** Ten minutes at 1080p. During a trip, a segment is copied this long before it is overwritten. */
const OVERWRITE_LEAD_BYTES = 0.6 * BYTES_PER_GB;
/** Counted before each transcode, so a file that crashes the encoder cannot crash every launch. */
const MAX_TRANSCODE_COUNT = 3;
/** A transcode that has killed the app would end the recording again. */
const MAX_TRIP_TRANSCODE_COUNT = 1;

export interface TranscoderDependencies extends LightCopyDependencies {
  platform: Pick<Platform, 'appLifecycle' | 'battery' | 'clock' | 'fileSystem' | 'videoProcessor'>;
  account: CopyAccount & {readonly canUpload: boolean};
  recorder: Pick<TripRecorder, 'activeTrip'>;
  eventRecorder: Pick<EventRecorder, 'notice'>;
  storage: Pick<StorageStore, 'remainingBytes'>;
}

/**
 * Decides when light copies are made. The encoder belongs to the camera and to event clips first,
 * so a segment waits for the end of the trip unless loop storage would overwrite it before then.
 */
export class LightCopyTranscoder {
  /** Works through the segments without a copy. Call it whenever there may be new ones. */
  readonly requestRun = coalesceCalls(() => this.transcodeBacklog());

  private abortController = new AbortController();
  private isTranscoding = false;
  /** A transcode may have caused a camera fault in this trip, which therefore gets no other. */
  private faultedTripId: string | null = null;

  constructor(private readonly dependencies: TranscoderDependencies) {
    const {eventRecorder, platform, recorder} = dependencies;
    const restartRun = (): void => {
      this.abortController.abort();
      this.requestRun();
    };
    reaction(() => recorder.activeTrip, restartRun);
    reaction(() => eventRecorder.notice === null, restartRun);
    reaction(
      () => this.hasCameraWarning(),
      hasCameraWarning => {
        if (hasCameraWarning && this.isTranscoding && !this.abortController.signal.aborted) {
          this.faultedTripId = recorder.activeTrip?.trip.id ?? null;
        }
        restartRun();
      },
    );
    platform.appLifecycle.subscribe(restartRun);
    platform.battery.subscribe(this.requestRun);
  }

  private hasCameraWarning(): boolean {
    return (this.dependencies.recorder.activeTrip?.video.warnings.length ?? 0) > 0;
  }

  private async transcodeBacklog(): Promise<void> {
    const {account, platform} = this.dependencies;
    try {
      for (;;) {
        // Created before the checks, so that a change during them aborts it.
        this.abortController = new AbortController();
        const policy = getCopyPolicy(account);
        const segment = policy && (await this.canTranscode()) && (await this.findSegment(policy));
        if (!segment) {
          return;
        }
        this.isTranscoding = true;
        await createLightCopy(this.dependencies, segment, policy, this.abortController).finally(
          () => (this.isTranscoding = false),
        );
      }
    } catch (error) {
      console.warn('Making a light copy failed', error);
      platform.clock.setTimeout(this.requestRun, RETRY_DELAY_MS);
    }
  }

  private async canTranscode(): Promise<boolean> {
    const {account, database, platform} = this.dependencies;
    return (
      account.canUpload &&
      // iOS takes the encoder from an app in the background.
      platform.appLifecycle.isForeground() &&
      !this.isEncoderNeededByTrip() &&
      (await this.hasEnoughPower()) &&
      (await platform.fileSystem.getFreeBytes()) >= MIN_FREE_BYTES &&
      !(await hasPendingClip(database))
    );
  }

  private isEncoderNeededByTrip(): boolean {
    const {eventRecorder, recorder} = this.dependencies;
    return (
      eventRecorder.notice !== null ||
      this.hasCameraWarning() ||
      recorder.activeTrip?.trip.id === this.faultedTripId
    );
  }

  /** During a trip, all of the battery is for recording. */
  private async hasEnoughPower(): Promise<boolean> {
    const {platform, recorder} = this.dependencies;
    const {level, isPluggedIn} = await platform.battery.getStatus();
    return isPluggedIn || (!recorder.activeTrip && (level ?? 1) >= MIN_UNPLUGGED_BATTERY_LEVEL);
  }

  private async findSegment(policy: CopyPolicy): Promise<VideoSegment | null> {
    const {database, recorder, storage} = this.dependencies;
    if (!recorder.activeTrip) {
      const limits = {
        maxTimestamp: Number.MAX_SAFE_INTEGER,
        maxTranscodeCount: MAX_TRANSCODE_COUNT,
      };
      return findSegmentWithoutCopy(database, policy, limits);
    }
    const maxTimestamp = await findMaxOverwrittenTimestamp(
      database,
      OVERWRITE_LEAD_BYTES - storage.remainingBytes,
    );
    if (maxTimestamp === null) {
      return null;
    }
    const limits = {maxTimestamp, maxTranscodeCount: MAX_TRIP_TRANSCODE_COUNT};
    return findSegmentWithoutCopy(database, policy, limits);
  }
}
