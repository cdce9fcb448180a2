import type {TranscodeOptions, VideoProcessor} from '../../src/platform/videoProcessor';
import type {FakeFileSystem} from './FakeFileSystem';

/** The start-of-image and end-of-image markers. */
const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** Has no codec: a frame is an empty JPEG, and a transcode copies the input without its padding. */
export class FakeVideoProcessor implements VideoProcessor {
  /** While true, every operation rejects, as it does for a damaged file. */
  isFailing = false;
  readonly extractedFrames: {videoPath: string; offsetS: number; outputPath: string}[] = [];
  readonly transcodes: {inputPath: string; outputPath: string; options: TranscodeOptions}[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async extractFrame(videoPath: string, offsetS: number, outputPath: string): Promise<void> {
    await this.requireDecodableFile(videoPath);
    this.fileSystem.writeFile(outputPath, EMPTY_JPEG);
    this.extractedFrames.push({videoPath, offsetS, outputPath});
  }

  async transcodeVideo(
    inputPath: string,
    outputPath: string,
    options: TranscodeOptions,
    signal?: AbortSignal,
  ): Promise<void> {
    await this.requireDecodableFile(inputPath);
    const {content} = this.fileSystem.getFile(inputPath);
    const bytes = await content.read(0, content.sizeBytes);
    signal?.throwIfAborted();
    this.fileSystem.writeFile(outputPath, bytes);
    this.fileSystem.padFile(outputPath, 1);
    this.transcodes.push({inputPath, outputPath, options});
  }

  private async requireDecodableFile(path: string): Promise<void> {
    if (this.isFailing || !(await this.fileSystem.getSizeBytes(path))) {
      throw new Error(`The video at path (${path}) cannot be decoded`);
    }
  }
}
