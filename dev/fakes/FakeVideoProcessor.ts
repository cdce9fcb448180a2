import type {TranscodeOptions, VideoProcessor} from '../../src/platform/videoProcessor';
import type {FakeAppLifecycle} from './FakeAppLifecycle';
import type {FakeClock} from './FakeClock';
import type {FakeDevice} from './FakeDevice';
import type {FakeFileSystem} from './FakeFileSystem';
import type {Latencies} from './latencies';

/** The start-of-image and end-of-image markers. */
const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

interface FakeVideoProcessorDependencies {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  device: FakeDevice;
  fileSystem: FakeFileSystem;
  latencies: Latencies;
}

/** Has no codec: a frame is an empty JPEG, and a transcode copies the input without its padding. */
export class FakeVideoProcessor implements VideoProcessor {
  /** While true, every operation rejects, as it does for a damaged file. */
  isFailing = false;
  readonly extractedFrames: {videoPath: string; offsetS: number; outputPath: string}[] = [];
  readonly transcodes: {inputPath: string; outputPath: string; options: TranscodeOptions}[] = [];

  constructor(private readonly dependencies: FakeVideoProcessorDependencies) {}

  async extractFrame(videoPath: string, offsetS: number, outputPath: string): Promise<void> {
    const {clock, fileSystem, latencies} = this.dependencies;
    await this.requireDecodableFile(videoPath);
    await clock.waitForSystem(latencies.extractFrameMs);
    fileSystem.writeFile(outputPath, EMPTY_JPEG);
    this.extractedFrames.push({videoPath, offsetS, outputPath});
  }

  async transcodeVideo(
    inputPath: string,
    outputPath: string,
    options: TranscodeOptions,
    signal?: AbortSignal,
  ): Promise<void> {
    const {appLifecycle, clock, device, fileSystem, latencies} = this.dependencies;
    await this.requireDecodableFile(inputPath);
    const {content} = fileSystem.getFile(inputPath);
    const bytes = await content.read(0, content.sizeBytes);
    await clock.waitForSystem(latencies.transcodeMs, signal);
    if (device.operatingSystem === 'ios' && !appLifecycle.isForeground()) {
      throw new Error('iOS interrupts a transcode in the background');
    }
    fileSystem.writeFile(outputPath, bytes);
    fileSystem.padFile(outputPath, 1);
    this.transcodes.push({inputPath, outputPath, options});
  }

  private async requireDecodableFile(path: string): Promise<void> {
    if (this.isFailing || !(await this.dependencies.fileSystem.getSizeBytes(path))) {
      throw new Error(`The video at path (${path}) cannot be decoded`);
    }
  }
}
