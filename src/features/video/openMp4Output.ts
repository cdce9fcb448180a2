import {Mp4OutputFormat, Output, StreamTarget, type StreamTargetChunk} from 'mediabunny';

import type {FileSystem} from '../../platform/fileSystem';

/** The most that one synchronous write takes. */
const CHUNK_BYTES = 1024 * 1024;

interface Mp4File {
  output: Output;
  getSizeBytes: () => number;
  /** Rejects when a write has failed, whatever error the muxer reported for it. */
  close: () => Promise<void>;
}

/** An MP4 that goes to `path` as it is muxed, so that memory does not grow with its length. */
export async function openMp4Output(
  fileSystem: Pick<FileSystem, 'openWriter'>,
  path: string,
): Promise<Mp4File> {
  const writer = await fileSystem.openWriter(path);
  let sizeBytes = 0;
  let writeError: Error | null = null;

  async function writeChunk({data, position}: StreamTargetChunk): Promise<void> {
    try {
      // The muxer seeks back to fill in the size of a box, such as `mdat`.
      await (position < sizeBytes ? writer.overwrite(position, data) : writer.append(data));
    } catch (cause) {
      writeError = new Error(`Writing path (${path}) failed at position (${position})`, {cause});
      throw writeError;
    }
    sizeBytes = Math.max(sizeBytes, position + data.length);
  }

  async function close(): Promise<void> {
    await writer.close();
    if (writeError) {
      throw writeError;
    }
  }

  const stream = new WritableStream<StreamTargetChunk>({write: writeChunk});
  const output = new Output({
    format: new Mp4OutputFormat({fastStart: false}),
    target: new StreamTarget(stream, {chunked: true, chunkSize: CHUNK_BYTES}),
  });
  return {output, getSizeBytes: () => sizeBytes, close};
}
