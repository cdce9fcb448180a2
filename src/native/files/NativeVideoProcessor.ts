import {File} from 'expo-file-system';
import {getThumbnailAsync} from 'expo-video-thumbnails';
import {Video} from 'react-native-compressor';

import type {TranscodeOptions, VideoProcessor} from '../../platform/videoProcessor';
import {runAbortable} from '../runAbortable';
import {getStorageFile, moveIntoStorage} from './storagePaths';

const JPEG_QUALITY = 0.6;

/** Both libraries write to a temporary directory of their own choice. */
export class NativeVideoProcessor implements VideoProcessor {
  async extractFrame(videoPath: string, offsetS: number, outputPath: string): Promise<void> {
    const {uri} = await getThumbnailAsync(getStorageFile(videoPath).uri, {
      time: Math.round(offsetS * 1000),
      quality: JPEG_QUALITY,
    });
    await moveIntoStorage(new File(uri), outputPath);
  }

  async transcodeVideo(
    inputPath: string,
    outputPath: string,
    {maxDimensionPx, bitrateBps}: TranscodeOptions,
    signal?: AbortSignal,
  ): Promise<void> {
    const input = getStorageFile(inputPath);
    let cancellationId = '';
    const outputUri = await runAbortable(signal, () => ({
      result: Video.compress(input.uri, {
        compressionMethod: 'manual',
        maxSize: maxDimensionPx,
        bitrate: bitrateBps,
        getCancellationId: id => {
          cancellationId = id;
        },
      }),
      cancel: () => Video.cancelCompression(cancellationId),
    }));
    const output = new File(outputUri);
    // The compressor answers with its input when it cannot read it. Moving that would lose a segment.
    if (output.name === input.name || !output.exists || output.size === 0) {
      throw new Error(`Transcoding inputPath (${inputPath}) produced no output`);
    }
    await moveIntoStorage(output, outputPath);
  }
}
