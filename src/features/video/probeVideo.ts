import type {Input} from 'mediabunny';

import type {FileSystem} from '../../platform/fileSystem';
import {readVideo} from './readVideo';

export type VideoProbe =
  | {status: 'playable'; durationS: number; sizeBytes: number}
  | {status: 'damaged'; sizeBytes: number}
  | {status: 'missing'};

/** A fragmented file that was cut short is playable up to its last complete frame. */
export async function probeVideo(
  fileSystem: Pick<FileSystem, 'getSizeBytes' | 'openReader'>,
  path: string,
): Promise<VideoProbe> {
  const sizeBytes = await fileSystem.getSizeBytes(path);
  if (sizeBytes === null) {
    return {status: 'missing'};
  }
  const durationS = await readVideo(fileSystem, path, input =>
    computeVideoDurationS(input).catch(() => 0),
  );
  return durationS > 0
    ? {status: 'playable', durationS, sizeBytes}
    : {status: 'damaged', sizeBytes};
}

async function computeVideoDurationS(input: Input): Promise<number> {
  const track = await input.getPrimaryVideoTrack();
  return track ? (await track.computeDuration()) - (await track.getFirstTimestamp()) : 0;
}
