import {getClipDurationS} from '@dashcam/core/events/clipSpans';
import type {ClipSpan, EventRecord} from '@dashcam/core/events/eventRecord';

import type {BackgroundTimers} from '../../concurrency/BackgroundTimers';
import {withTimeout} from '../../concurrency/withTimeout';
import type {Database} from '../../database/Database';
import type {FileEntry} from '../../platform/fileSystem';
import type {Platform} from '../../platform/platform';
import type {TripRange} from '../recording/entities';
import {listSegmentsInRange} from '../recording/segmentQueries';
import {joinVideos, type SourceVideo} from '../video/joinVideos';
import {probeVideo} from '../video/probeVideo';
import {TEMPORARY_CLIP_DIRECTORY} from './eventFiles';
import {getClipRange} from './tripEvent';

const UNSCALED_PATH = `${TEMPORARY_CLIP_DIRECTORY}/unscaled.mp4`;
const SCALED_PATH = `${TEMPORARY_CLIP_DIRECTORY}/scaled.mp4`;

const TRANSCODE_OPTIONS = {maxDimensionPx: 854, bitrateBps: 1_000_000};
/** Past this, uploading the larger file is quicker than waiting for the encoder. */
const TRANSCODE_TIMEOUT_MS = 45_000;
const MAX_TRANSCODE_LOSS_S = 1;

export interface ClipDependencies {
  platform: Pick<Platform, 'fileSystem' | 'videoProcessor'>;
  database: Database;
  timers: BackgroundTimers;
}

export interface Clip extends FileEntry {
  spans: ClipSpan[];
}

/** Whether a road camera file, finished or not, already holds the frame of `timestamp`. */
export async function hasRecordedFrame(
  {database, platform}: ClipDependencies,
  tripId: string,
  timestamp: number,
): Promise<boolean> {
  const range = {tripId, fromTimestamp: timestamp, toTimestamp: timestamp};
  const source = (await listRoadVideos(database, range)).at(-1);
  if (!source) {
    return false;
  }
  const probe = await probeVideo(platform.fileSystem, source.path);
  return probe.status === 'playable' && source.startedAt + probe.durationS * 1000 >= timestamp;
}

/**
 * Cuts what the road camera has written of the event's window into a temporary file. Returns `null`
 * when there is nothing to cut, and rejects when the file cannot be written.
 */
export async function cutClip(
  {database, platform}: ClipDependencies,
  record: EventRecord,
): Promise<Clip | null> {
  const range = getClipRange(record);
  const video = await joinVideos(platform.fileSystem, {
    ...range,
    sources: await listRoadVideos(database, range),
    keyTimestamp: record.timestamp,
    outputPath: UNSCALED_PATH,
  });
  return video && {...video, path: UNSCALED_PATH};
}

/** Returns `clip` itself when the transcode fails. */
export function downscaleClip(dependencies: ClipDependencies, clip: Clip): Promise<Clip> {
  return transcodeClip(dependencies, clip).catch((error: unknown) => {
    console.warn(`Downscaling the clip at path (${clip.path}) failed`, error);
    return clip;
  });
}

async function listRoadVideos(database: Database, range: TripRange): Promise<SourceVideo[]> {
  const segments = await listSegmentsInRange(database, range);
  return segments.flatMap(({camera, localPath, startedAt}) =>
    camera === 'road' && localPath !== null ? [{path: localPath, startedAt}] : [],
  );
}

async function transcodeClip(
  {platform, timers}: ClipDependencies,
  {path, spans}: Clip,
): Promise<Clip> {
  const abortController = new AbortController();
  const transcode = platform.videoProcessor.transcodeVideo(
    path,
    SCALED_PATH,
    TRANSCODE_OPTIONS,
    abortController.signal,
  );
  try {
    await withTimeout(timers, transcode, TRANSCODE_TIMEOUT_MS, 'transcodeVideo');
  } catch (error) {
    abortController.abort();
    throw error;
  }
  const probe = await probeVideo(platform.fileSystem, SCALED_PATH);
  const minDurationS = getClipDurationS(spans) - MAX_TRANSCODE_LOSS_S;
  if (probe.status !== 'playable' || probe.durationS < minDurationS) {
    throw new Error(`The transcoded file is not a playable video of ${minDurationS} s or more`);
  }
  return {path: SCALED_PATH, sizeBytes: probe.sizeBytes, spans};
}
