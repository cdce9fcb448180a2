import type {ClipSpan} from '@dashcam/core/events/eventRecord';
import type {Output} from 'mediabunny';

import type {FileSystem} from '../../platform/fileSystem';
import {ClipMuxer} from './ClipMuxer';
import {openMp4Output} from './openMp4Output';
import {readVideo} from './readVideo';
import {isSameTrackFormat, readVideoFormat, type VideoFormat} from './videoFormat';

export interface SourceVideo {
  path: string;
  /** When its first frame was recorded. */
  startedAt: number;
}

interface JoinRequest {
  /** Oldest first. */
  sources: SourceVideo[];
  fromTimestamp: number;
  toTimestamp: number;
  /** Sources that cannot be joined with the one that shows this moment are left out. */
  keyTimestamp: number;
  outputPath: string;
}

/**
 * Copies the frames and sound between two timestamps into one MP4, closing the gaps between
 * sources. Unreadable sources are skipped. Returns `null` when no frame can be copied, and rejects
 * when `outputPath` cannot be written.
 */
export async function joinVideos(
  fileSystem: Pick<FileSystem, 'openReader' | 'openWriter'>,
  request: JoinRequest,
): Promise<{sizeBytes: number; spans: ClipSpan[]} | null> {
  const file = await openMp4Output(fileSystem, request.outputPath);
  try {
    const spans = await copySources(fileSystem, request, file.output);
    if (spans.length === 0) {
      return null;
    }
    await file.output.finalize();
    return {sizeBytes: file.getSizeBytes(), spans};
  } catch (error) {
    console.warn(`Copying packets to outputPath (${request.outputPath}) failed`, error);
    return null;
  } finally {
    await file.close();
  }
}

async function copySources(
  fileSystem: Pick<FileSystem, 'openReader'>,
  {sources, fromTimestamp, toTimestamp, keyTimestamp}: JoinRequest,
  output: Output,
): Promise<ClipSpan[]> {
  const readableSources = await readFormats(fileSystem, sources);
  const keySource =
    readableSources.filter(({startedAt}) => startedAt <= keyTimestamp).at(-1) ?? readableSources[0];
  if (!keySource) {
    return [];
  }
  const joinedSources = readableSources.filter(({video}) =>
    isSameTrackFormat(video, keySource.video),
  );
  const audio = keySource.audio ?? joinedSources.find(source => source.audio)?.audio ?? null;

  const muxer = await ClipMuxer.start(output, {video: keySource.video, audio});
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
  return spans;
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
