import {
  BufferTarget,
  CanvasSink,
  Conversion,
  type Input,
  type InputVideoTrack,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';

import {readVideo} from '../../../../src/features/video/readVideo';
import type {TranscodeOptions, VideoProcessor} from '../../../../src/platform/videoProcessor';
import type {FakeClock} from '../../../fakes/FakeClock';
import type {FakeFileSystem} from '../../../fakes/FakeFileSystem';

/** Decodes and encodes with the browser's codecs. */
export class BrowserVideoProcessor implements VideoProcessor {
  constructor(
    private readonly fileSystem: FakeFileSystem,
    private readonly clock: FakeClock,
  ) {}

  extractFrame(videoPath: string, offsetS: number, outputPath: string): Promise<void> {
    return this.processVideo(videoPath, outputPath, async (_input, track) => {
      const frame = await new CanvasSink(track).getCanvas(offsetS);
      if (!frame) {
        throw new Error(`videoPath (${videoPath}) has no frame at offsetS (${offsetS})`);
      }
      const canvas = new OffscreenCanvas(frame.canvas.width, frame.canvas.height);
      canvas.getContext('2d', {willReadFrequently: true})?.drawImage(frame.canvas, 0, 0);
      return (await canvas.convertToBlob({type: 'image/jpeg', quality: 0.85})).arrayBuffer();
    });
  }

  transcodeVideo(
    inputPath: string,
    outputPath: string,
    {maxDimensionPx, bitrateBps}: TranscodeOptions,
    signal?: AbortSignal,
  ): Promise<void> {
    return this.processVideo(inputPath, outputPath, async (input, track) => {
      const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
      const scale = Math.min(1, maxDimensionPx / Math.max(width, height));
      const target = new BufferTarget();
      const conversion = await Conversion.init({
        input,
        output: new Output({format: new Mp4OutputFormat({fastStart: 'in-memory'}), target}),
        video: {
          codec: 'avc',
          width: 2 * Math.round((width * scale) / 2),
          height: 2 * Math.round((height * scale) / 2),
          fit: 'fill',
          quality: new Quality({bitrate: bitrateBps}),
        },
      });
      signal?.throwIfAborted();
      signal?.addEventListener('abort', () => void conversion.cancel());
      await conversion.execute();
      return target.buffer ?? new ArrayBuffer(0);
    });
  }

  private async processVideo(
    inputPath: string,
    outputPath: string,
    createOutput: (input: Input, track: InputVideoTrack) => Promise<ArrayBuffer>,
  ): Promise<void> {
    const operation = readVideo(this.fileSystem, inputPath, async input => {
      const track = await input.getPrimaryVideoTrack();
      if (!track) {
        throw new Error(`inputPath (${inputPath}) has no video track`);
      }
      return createOutput(input, track);
    });
    this.fileSystem.writeFile(
      outputPath,
      new Uint8Array(await this.clock.trackOperation(operation)),
    );
  }
}
