import {
  getClipEndTimestamp,
  getClipOffsetS,
  getMissingDurationS,
} from '@dashcam/core/events/clipSpans';
import type {EventRecord} from '@dashcam/core/events/eventRecord';

import {logFailure} from '../../concurrency/logFailure';
import {SerialQueue} from '../../concurrency/SerialQueue';
import {waitForDelay} from '../../concurrency/waitForDelay';
import {writeWithRetry} from '../../concurrency/writeWithRetry';
import type {QueryExecutor} from '../../database/Database';
import {clearDirectory} from '../../files/fileOperations';
import {protectSegmentsInRange} from '../recording/segmentQueries';
import type {UploadQueue} from '../sync/UploadQueue';
import {
  type Clip,
  type ClipDependencies,
  cutClip,
  downscaleClip,
  hasRecordedFrame,
} from './cutClip';
import {
  deleteOrphanedEventFiles,
  getClipPath,
  getThumbnailPath,
  TEMPORARY_CLIP_DIRECTORY,
} from './eventFiles';
import {
  findEvent,
  findEventRecord,
  saveClipFile,
  saveThumbnailPath,
  selectEvents,
} from './eventQueries';
import type {EventStore} from './EventStore';
import {saveEvent} from './saveEvent';
import {getClipRange} from './tripEvent';

const THUMBNAIL_PATH = `${TEMPORARY_CLIP_DIRECTORY}/thumbnail.jpg`;
/** Each attempt cuts and transcodes the video again. */
const BUILD_RETRY_INTERVAL_MS = 60_000;
const EARLY_POST_ROLL_MS = 1000;
const RECORDED_FRAME_POLL_INTERVAL_MS = 1000;
/** Two cuts of the same video can differ by a few frames. */
const MAX_REPLACEMENT_LOSS_S = 0.5;

interface ClipBuilderDependencies extends ClipDependencies {
  uploadQueue: Pick<UploadQueue, 'canRunKind' | 'cancelJob' | 'enqueueJob'>;
  events: Pick<EventStore, 'publishChange'>;
}

/** Builds clips one at a time. Each replaces the event's previous clip, here and in the cloud. */
export class ClipBuilder {
  private readonly builds = new SerialQueue();
  /** Their post-roll is still being recorded, so a clip of theirs is not the final one. */
  private readonly openEventIds = new Set<string>();

  constructor(private readonly dependencies: ClipBuilderDependencies) {}

  /** Finishes the work that an earlier process left. Call it at launch, after trip recovery. */
  async buildPendingClips(): Promise<void> {
    const {database, platform} = this.dependencies;
    const cleanup = this.enqueueBuild(() =>
      deleteOrphanedEventFiles(database, platform.fileSystem),
    );
    const events = await selectEvents(
      database,
      `WHERE is_clip_pending = 1 OR (clip_path IS NOT NULL AND thumbnail_path IS NULL)
      ORDER BY is_clip_pending DESC, timestamp DESC`,
    );
    await logFailure('Deleting leftover event files', cleanup);
    for (const event of events) {
      await this.buildClip(event.id);
    }
  }

  /** Call it at each trigger. The event stays open until `buildClip`. */
  openEvent(eventId: string): void {
    this.openEventIds.add(eventId);
  }

  /**
   * Backs up the video so far once the camera has written the second after `triggerTimestamp`, in
   * case the phone does not outlast the post-roll. Does nothing unless it can be uploaded at once.
   */
  async buildEarlyClip({id, tripId}: EventRecord, triggerTimestamp: number): Promise<void> {
    const {timers, uploadQueue} = this.dependencies;
    const timestamp = triggerTimestamp + EARLY_POST_ROLL_MS;
    while (this.openEventIds.has(id)) {
      const isReady =
        uploadQueue.canRunKind('event_clip') &&
        (await hasRecordedFrame(this.dependencies, tripId, timestamp));
      // The cut can still fail, because Android rewrites an open file's index in place.
      if (isReady && (await this.enqueueBuild(() => this.updateClip(id)))) {
        return;
      }
      await waitForDelay(timers, RECORDED_FRAME_POLL_INTERVAL_MS);
    }
  }

  /** Never rejects: after a failure, such as a full disk, the video stays pinned for a retry. */
  async buildClip(eventId: string): Promise<void> {
    this.openEventIds.delete(eventId);
    const build = async (): Promise<void> => {
      await this.updateClip(eventId);
      await this.saveThumbnail(eventId);
    };
    await writeWithRetry(
      this.dependencies.timers,
      () => this.enqueueBuild(build),
      BUILD_RETRY_INTERVAL_MS,
    );
  }

  private enqueueBuild<Result>(build: () => Promise<Result>): Promise<Result> {
    const {fileSystem} = this.dependencies.platform;
    return this.builds.enqueueOperation(() =>
      build().finally(() => clearDirectory(fileSystem, TEMPORARY_CLIP_DIRECTORY)),
    );
  }

  /** Returns whether it stored a new clip. */
  private async updateClip(eventId: string): Promise<boolean> {
    const {database, events, uploadQueue} = this.dependencies;
    const event = await findEvent(database, eventId);
    const cutRecord = await findEventRecord(database, eventId);
    if (!event?.isClipPending || !cutRecord) {
      return false;
    }
    const wasOpen = this.openEventIds.has(eventId);
    const unscaledClip = await cutClip(this.dependencies, cutRecord);
    const clip =
      unscaledClip && shouldStoreClip(unscaledClip, cutRecord, {isEarly: wasOpen})
        ? await downscaleClip(this.dependencies, unscaledClip)
        : null;
    await database.runTransaction(async transaction => {
      // The event may have been deleted, or have merged another trigger, in the meantime.
      const record = await findEventRecord(transaction, eventId);
      if (!record) {
        return;
      }
      const isClipPending = wasOpen || record.revision !== cutRecord.revision;
      if (clip) {
        await this.replaceClipFile(transaction, eventId, clip);
      } else if (isClipPending) {
        return;
      } else {
        // The segments may hold video of the event that no clip has.
        await protectSegmentsInRange(transaction, getClipRange(record));
      }
      const clipSpans = clip?.spans ?? record.clipSpans ?? [];
      await saveEvent(transaction, uploadQueue, {...record, clipSpans}, {isClipPending});
    });
    events.publishChange();
    return clip !== null;
  }

  private async replaceClipFile(
    transaction: QueryExecutor,
    eventId: string,
    clip: Clip,
  ): Promise<void> {
    const {platform, uploadQueue} = this.dependencies;
    const path = getClipPath(eventId);
    await uploadQueue.cancelJob(transaction, 'event_clip', eventId);
    await platform.fileSystem.moveFile(clip.path, path);
    await saveClipFile(transaction, eventId, {path, sizeBytes: clip.sizeBytes});
  }

  /** Runs after the upload has been queued, which must not wait for a picture. */
  private async saveThumbnail(eventId: string): Promise<void> {
    const {database, events, platform} = this.dependencies;
    const event = await findEvent(database, eventId);
    const spans = (await findEventRecord(database, eventId))?.clipSpans;
    if (!event?.clipPath || !spans || event.thumbnailPath !== null) {
      return;
    }
    const path = getThumbnailPath(eventId);
    // An attempt whose commit failed has left its file.
    await platform.fileSystem.deleteFile(path);
    try {
      const offsetS = getClipOffsetS(spans, event.timestamp);
      await platform.videoProcessor.extractFrame(event.clipPath, offsetS, THUMBNAIL_PATH);
    } catch (error) {
      // The decoder may never accept this clip, so the next attempt waits for the next launch.
      console.warn(`Extracting the thumbnail of event (${eventId}) failed`, error);
      return;
    }
    await database.runTransaction(async transaction => {
      if (await findEvent(transaction, eventId)) {
        await platform.fileSystem.moveFile(THUMBNAIL_PATH, path);
        await saveThumbnailPath(transaction, eventId, path);
      }
    });
    events.publishChange();
  }
}

/**
 * A cut leaves out a segment that is unreadable. It must not replace a clip that has that video, and
 * an early clip is of no use without the event.
 */
function shouldStoreClip(
  {spans}: Clip,
  record: EventRecord,
  {isEarly}: {isEarly: boolean},
): boolean {
  const losesVideo = getMissingDurationS(spans, record.clipSpans ?? []) > MAX_REPLACEMENT_LOSS_S;
  const endsBeforeEvent = getClipEndTimestamp(spans) < record.timestamp;
  return !losesVideo && !(isEarly && endsBeforeEvent);
}
