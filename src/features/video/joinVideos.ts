import type {ClipSpan} from '@dashcam/core/events/eventRecord';

import type {FileSystem} from '../../platform/fileSystem';
import {ClipMuxer} from './ClipMuxer';
import {readVideo} from './readVideo';
import {isSameTrackFormat, readVideoFormat, type VideoFormat} from './videoFormat';

interface SourceVideo {
  path: string;
  /** When its first frame was recorded. */
  startedAt: number;
}

export interface JoinRequest {
  /** Oldest first. */
  sources: SourceVideo[];
  fromTimestamp: number;
  toTimestamp: number;
  /** Sources that cannot be joined with the one that shows this moment are left out. */
  keyTimestamp: number;
}

/**
 * Copies the frames and sound between two timestamps into one MP4, closing the gaps between
 * sources. Unreadable sources are skipped. Returns `null` when no frame is left.
 */
export async function joinVideos(
  fileSystem: Pick<FileSystem, 'openReader'>,
  {sources, fromTimestamp, toTimestamp, keyTimestamp}: JoinRequest,
): Promise<{bytes: Uint8Array; spans: ClipSpan[]} | null> {
  const readableSources = await readFormats(fileSystem, sources);
  const keySource =
    readableSources.filter(({startedAt}) => startedAt <= keyTimestamp).at(-1) ?? readableSources[0];
  if (!keySource) {
    return null;
  }
  const joinedSources = readableSources.filter(({video}) =>
    isSameTrackFormat(video, keySource.video),
  );
  const audio = keySource.audio ?? joinedSources.find(source => source.audio)?.audio ?? null;

  const muxer = await ClipMuxer.start({video: keySource.video, audio});
  const spans: ClipSpan[] = [];
  for (const source of joinedSources) {
    const offsetS = muxer.durationS;
    const range = {
      startS: Math.max(0, fromTimestamp - source.startedAt) / 1000,
      endS: (toTimestamp - source.startedAt) / 1000,
    };
    const copyStartS = await readVideo(fileSystem, source.path, input =>
      muxer.appendRange(input, range, isSameTrackFormat(source.audio, audio)),
    );
    if (copyStartS !== null && muxer.durationS > offsetS) {
      const timestamp = Math.round(source.startedAt + copyStartS * 1000);
      spans.push({offsetS, durationS: muxer.durationS - offsetS, timestamp});
    }
  }
  return spans.length > 0 ? {bytes: await muxer.finalize(), spans} : null;
}

async function readFormats(
  fileSystem: Pick<FileSystem, 'openReader'>,
  sources: SourceVideo[],
): Promise<(SourceVideo & VideoFormat)[]> {
  const readableSources: (SourceVideo & VideoFormat)[] = [];
  for (const source of sources) {
    const format = await readVideo(fileSystem, source.path, readVideoFormat).catch(() => null);
    if (format) {
      readableSources.push({...source, ...format});
    }
  }
  return readableSources;
}
