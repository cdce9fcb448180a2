import {getClipDurationS, getClipOffsetS} from '@dashcam/core/events/clipSpans';
import type {ClipSpan, EventRecord} from '@dashcam/core/events/eventRecord';

import type {BackgroundTimers} from '../../concurrency/BackgroundTimers';
import {logFailure} from '../../concurrency/logFailure';
import {SerialQueue} from '../../concurrency/SerialQueue';
import {withTimeout} from '../../concurrency/withTimeout';
import {writeWithRetry} from '../../concurrency/writeWithRetry';
import type {Database} from '../../database/Database';
import {clearDirectory, writeFile} from '../../files/fileOperations';
import type {FileEntry} from '../../platform/fileSystem';
import type {Platform} from '../../platform/platform';
import {listSegmentsInRange, protectSegmentsInRange} from '../recording/segmentQueries';
import type {UploadQueue} from '../sync/UploadQueue';
import {joinVideos} from '../video/joinVideos';
import {probeVideo} from '../video/probeVideo';
import {deleteOrphanedEventFiles, getClipPath, getThumbnailPath} from './eventFiles';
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

const TEMPORARY_DIRECTORY = 'temporary/clips';
const UNSCALED_PATH = `${TEMPORARY_DIRECTORY}/unscaled.mp4`;
const SCALED_PATH = `${TEMPORARY_DIRECTORY}/scaled.mp4`;
const THUMBNAIL_PATH = `${TEMPORARY_DIRECTORY}/thumbnail.jpg`;

const TRANSCODE_OPTIONS = {maxDimensionPx: 854, bitrateBps: 1_000_000};
/** Past this, uploading the larger file is quicker than waiting for the encoder. */
const TRANSCODE_TIMEOUT_MS = 45_000;
const MAX_TRANSCODE_LOSS_S = 1;
/** Each attempt cuts and transcodes the video again. */
const BUILD_RETRY_INTERVAL_MS = 60_000;

interface ClipBuilderDependencies {
  platform: Pick<Platform, 'fileSystem' | 'videoProcessor'>;
  database: Database;
  timers: BackgroundTimers;
  uploadQueue: Pick<UploadQueue, 'enqueueJob'>;
  events: Pick<EventStore, 'publishChange'>;
}

interface Clip extends FileEntry {
  spans: ClipSpan[];
}

/** Cuts each event's clip from the road camera's finished segments, one clip at a time. */
export class ClipBuilder {
  private readonly builds = new SerialQueue();

  constructor(private readonly dependencies: ClipBuilderDependencies) {}

  /** Finishes the work that an earlier process left. Call it at launch, after trip recovery. */
  async buildPendingClips(): Promise<void> {
    const {database, platform} = this.dependencies;
    const cleanup = this.builds.enqueueOperation(async () => {
      await clearDirectory(platform.fileSystem, TEMPORARY_DIRECTORY);
      await deleteOrphanedEventFiles(database, platform.fileSystem);
    });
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

  /** Never rejects: after a failure, such as a full disk, the clip stays pinned and is retried. */
  async buildClip(eventId: string): Promise<void> {
    const {platform, timers} = this.dependencies;
    const build = (): Promise<void> =>
      this.buildMissingFiles(eventId).finally(() =>
        clearDirectory(platform.fileSystem, TEMPORARY_DIRECTORY),
      );
    await writeWithRetry(
      timers,
      () => this.builds.enqueueOperation(build),
      BUILD_RETRY_INTERVAL_MS,
    );
  }

  private async buildMissingFiles(eventId: string): Promise<void> {
    const record = await findEventRecord(this.dependencies.database, eventId);
    if (record?.clipSpans === null) {
      await this.finishEvent(record);
    }
    await this.saveThumbnail(eventId);
  }

  private async finishEvent(record: EventRecord): Promise<void> {
    const {database, events, platform, uploadQueue} = this.dependencies;
    const clip = await this.writeClip(record);
    await database.runTransaction(async transaction => {
      // The user may have deleted the event in the meantime.
      if (!(await findEvent(transaction, record.id))) {
        return;
      }
      if (clip) {
        const path = getClipPath(record.id);
        await platform.fileSystem.moveFile(clip.path, path);
        await saveClipFile(transaction, record.id, {path, sizeBytes: clip.sizeBytes});
      } else {
        // Footage that could not be cut is the only video of the event.
        await protectSegmentsInRange(transaction, getClipRange(record));
      }
      await saveEvent(transaction, uploadQueue, {...record, clipSpans: clip?.spans ?? []});
    });
    events.publishChange();
  }

  /** Returns a temporary file, or `null` when no video covers the event. */
  private async writeClip(record: EventRecord): Promise<Clip | null> {
    const {fileSystem} = this.dependencies.platform;
    const range = getClipRange(record);
    const segments = await listSegmentsInRange(this.dependencies.database, range);
    const sources = segments.flatMap(({camera, localPath, startedAt}) =>
      camera === 'road' && localPath !== null ? [{path: localPath, startedAt}] : [],
    );
    const video = await joinVideos(fileSystem, {
      ...range,
      sources,
      keyTimestamp: record.timestamp,
    }).catch((error: unknown) =>
      console.warn(`Cutting the clip of event (${record.id}) failed`, error),
    );
    if (!video) {
      return null;
    }
    await writeFile(fileSystem, UNSCALED_PATH, video.bytes);
    const unscaledClip = {path: UNSCALED_PATH, sizeBytes: video.bytes.length, spans: video.spans};
    return this.downscaleClip(unscaledClip).catch((error: unknown) => {
      console.warn(`Downscaling the clip of event (${record.id}) failed`, error);
      return unscaledClip;
    });
  }

  private async downscaleClip({path, spans}: Clip): Promise<Clip> {
    const {platform, timers} = this.dependencies;
    const abortController = new AbortController();
    const transcode = platform.videoProcessor.transcodeVideo(
      path,
      SCALED_PATH,
      TRANSCODE_OPTIONS,
      abortController.signal,
    );
    await withTimeout(timers, transcode, TRANSCODE_TIMEOUT_MS, 'transcodeVideo').catch(
      (error: unknown) => {
        abortController.abort();
        throw error;
      },
    );
    const probe = await probeVideo(platform.fileSystem, SCALED_PATH);
    const minDurationS = getClipDurationS(spans) - MAX_TRANSCODE_LOSS_S;
    if (probe.status !== 'playable' || probe.durationS < minDurationS) {
      throw new Error(`The transcoded file is not a playable video of ${minDurationS} s or more`);
    }
    return {path: SCALED_PATH, sizeBytes: probe.sizeBytes, spans};
  }

  /** Runs after the upload has been queued, which must not wait for a picture. */
  private async saveThumbnail(eventId: string): Promise<void> {
    const {database, events, platform} = this.dependencies;
    const event = await findEvent(database, eventId);
    const spans = (await findEventRecord(database, eventId))?.clipSpans;
    if (!event?.clipPath || !spans) {
      return;
    }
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
        const path = getThumbnailPath(eventId);
        await platform.fileSystem.moveFile(THUMBNAIL_PATH, path);
        await saveThumbnailPath(transaction, eventId, path);
      }
    });
    events.publishChange();
  }
}
