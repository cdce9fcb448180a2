import {logFailure} from '../../../concurrency/logFailure';
import {startInterval} from '../../../concurrency/startInterval';
import {withTimeout} from '../../../concurrency/withTimeout';
import type {VideoRecorder} from '../../../platform/camera';
import type {Clock} from '../../../platform/clock';
import type {FileSystem} from '../../../platform/fileSystem';
import type {OpenSegment} from '../finalizeSegment';

const START_TIMEOUT_MS = 5_000;
const STOP_TIMEOUT_MS = 5_000;
const WATCHDOG_INTERVAL_MS = 2_000;
/** iOS flushes a fragment every 10 s, so this allows one late flush. */
const STALL_TIMEOUT_MS = 20_000;

interface SegmentWriterDependencies {
  clock: Clock;
  fileSystem: Pick<FileSystem, 'getSizeBytes'>;
}

/** Writes one segment's file, and gives up on a recorder that hangs. */
export class SegmentWriter {
  private lastSizeBytes = 0;
  private lastGrowthMs = 0;
  /** Settled from the outset for a recorder that never started, which reports no end. */
  private fileClosed: Promise<Error | null> = Promise.resolve(null);

  constructor(
    private readonly dependencies: SegmentWriterDependencies,
    private readonly recorder: VideoRecorder,
    readonly segment: OpenSegment,
  ) {}

  /** Resolves when frames are being written. */
  async start(): Promise<void> {
    let onFinished: (error: Error | null) => void = () => undefined;
    const fileClosed = new Promise<Error | null>(resolve => {
      onFinished = resolve;
    });
    const started = this.recorder.start(onFinished);
    await withTimeout(this.dependencies.clock, started, START_TIMEOUT_MS, 'VideoRecorder.start');
    this.fileClosed = fileClosed;
  }

  /** Waits for `stopRequested`. Rejects when the file closes first, or stops growing. */
  async watchUntil(stopRequested: Promise<void>): Promise<void> {
    const {clock} = this.dependencies;
    this.lastGrowthMs = clock.getMonotonicMs();
    let stopWatchdog = (): void => undefined;
    try {
      await new Promise<void>((resolve, reject) => {
        stopWatchdog = startInterval(
          clock,
          () => void this.checkGrowth().catch(reject),
          WATCHDOG_INTERVAL_MS,
        );
        void stopRequested.then(resolve);
        // Android reports the loss of the camera as a normal end.
        void this.fileClosed.then(error =>
          reject(error ?? new Error(`${this.segment.localPath} closed without a stop request`)),
        );
      });
    } finally {
      stopWatchdog();
    }
  }

  /** Resolves when the file is closed or the wait has timed out. Never rejects. */
  async stop(): Promise<void> {
    const stopped = this.recorder.stop().then(() => this.fileClosed);
    await logFailure(
      'Closing a segment',
      withTimeout(this.dependencies.clock, stopped, STOP_TIMEOUT_MS, 'VideoRecorder.stop'),
    );
  }

  private async checkGrowth(): Promise<void> {
    const {clock, fileSystem} = this.dependencies;
    const {localPath} = this.segment;
    const sizeBytes = (await fileSystem.getSizeBytes(localPath)) ?? 0;
    if (sizeBytes > this.lastSizeBytes) {
      this.lastSizeBytes = sizeBytes;
      this.lastGrowthMs = clock.getMonotonicMs();
    } else if (clock.getMonotonicMs() - this.lastGrowthMs >= STALL_TIMEOUT_MS) {
      throw new Error(`${localPath} has stayed at ${sizeBytes} bytes for ${STALL_TIMEOUT_MS} ms`);
    }
  }
}
