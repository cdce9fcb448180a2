import type {CameraRole} from '@dashcam/core/cameraRole';

import type {CameraConfiguration, VideoRecorder} from '../../src/platform/camera';
import type {Unsubscribe} from '../../src/platform/subscription';
import type {FakeClock} from './FakeClock';
import type {FakeFileSystem} from './FakeFileSystem';
import type {Latencies} from './latencies';
import type {VideoFileEncoder, VideoSource} from './videoSource';

const WRITE_INTERVAL_MS = 1000;

export interface FakeRecorderOptions {
  clock: FakeClock;
  fileSystem: FakeFileSystem;
  latencies: Latencies;
  videoSource: VideoSource;
  configuration: CameraConfiguration;
  camera: CameraRole;
  path: string;
  maxDurationS: number;
  isStalled: () => boolean;
  /** Throws when the camera cannot start a recording. */
  requireAvailableCamera: () => void;
}

/** Appends to its file once a second of simulated time, so a kill leaves a partial file. */
export class FakeVideoRecorder implements VideoRecorder {
  isRecording = false;

  private startMs = 0;
  private encoder: VideoFileEncoder | null = null;
  private lastWrite: Promise<void> = Promise.resolve();
  private cancelTimers: Unsubscribe[] = [];
  private onFinished: (error: Error | null) => void = () => undefined;

  constructor(readonly options: FakeRecorderOptions) {}

  async start(onFinished: (error: Error | null) => void): Promise<void> {
    const {clock, fileSystem, videoSource, camera, configuration, path} = this.options;
    if (this.encoder) {
      throw new Error(`The recorder for path (${path}) has already been started`);
    }
    await clock.waitForSystem(this.options.latencies.startRecorderMs);
    this.options.requireAvailableCamera();
    if (this.options.isStalled()) {
      return new Promise(() => undefined);
    }
    fileSystem.writeFile(path, new Uint8Array(0));
    const writeBytes = (bytes: Uint8Array): void => fileSystem.appendFile(path, bytes);
    this.encoder = await clock.trackOperation(
      videoSource.createEncoder({camera, configuration, writeBytes}),
    );
    this.onFinished = onFinished;
    this.isRecording = true;
    this.startMs = clock.getMonotonicMs();
    this.cancelTimers = [
      clock.setInterval(() => this.writeFrames(), WRITE_INTERVAL_MS),
      clock.setSystemTimeout(() => void this.stop(), this.options.maxDurationS * 1000),
    ];
  }

  async stop(): Promise<void> {
    if (!this.options.isStalled()) {
      this.finish(null);
    }
  }

  /** Closes the file, then reports `error` or the first write failure to `onFinished`. */
  finish(error: Error | null): void {
    if (!this.isRecording) {
      return;
    }
    this.writeFrames();
    this.isRecording = false;
    this.cancelTimers.forEach(cancelTimer => cancelTimer());
    const finalization = this.lastWrite.then(() => this.encoder?.finalize());
    void this.reportEnd(finalization, error);
  }

  private async reportEnd(finalization: Promise<void>, error: Error | null): Promise<void> {
    const {clock, latencies} = this.options;
    const firstError = await clock.trackOperation(finalization).then(
      () => error,
      (writeError: Error) => writeError,
    );
    await clock.waitForSystem(latencies.closeFileMs);
    this.onFinished(firstError);
  }

  private writeFrames(): void {
    const {clock, fileSystem, videoSource, configuration, path, isStalled} = this.options;
    if (isStalled()) {
      return;
    }
    const elapsedS = (clock.getMonotonicMs() - this.startMs) / 1000;
    this.lastWrite = this.lastWrite.then(async () => {
      await this.encoder?.encodeUntil(elapsedS);
      if (videoSource.isPaddedToBitrate) {
        fileSystem.padFile(path, Math.round((configuration.bitrateBps / 8) * elapsedS));
      }
    });
    clock.trackOperation(this.lastWrite).catch((error: Error) => this.finish(error));
  }
}
