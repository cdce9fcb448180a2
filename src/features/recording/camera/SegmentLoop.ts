import type {CameraRole} from '@dashcam/core/cameraRole';

import {withTimeout} from '../../../concurrency/withTimeout';
import type {CameraSession} from '../../../platform/camera';
import type {Clock} from '../../../platform/clock';
import type {FileSystem} from '../../../platform/fileSystem';
import {SEGMENT_DURATION_S} from '../../storage/storageBudget';
import type {RolloverHold} from './RolloverHold';
import type {SegmentCatalog} from './SegmentCatalog';
import {SegmentWriter} from './SegmentWriter';

/** The recorder's own limit. A timer ends each segment long before, unless events hold it. */
const MAX_SEGMENT_DURATION_S = 300;
const PREPARE_TIMEOUT_MS = 5_000;

export interface SegmentLoopDependencies {
  clock: Clock;
  fileSystem: Pick<FileSystem, 'getSizeBytes'>;
  catalog: SegmentCatalog;
  hold: Pick<RolloverHold, 'isActive'>;
}

interface SegmentLoopOptions {
  session: CameraSession;
  camera: CameraRole;
  hasAudio: boolean;
  /** Called each time frames start to be written, with the count of earlier segments. */
  onSegmentStarted: (segmentIndex: number) => void;
  /** The loop has stopped by itself. */
  onFailure: (error: unknown) => void;
}

/** Records one camera's consecutive segments, with each recorder prepared during the one before. */
export class SegmentLoop {
  private isStopping = false;
  private requestSegmentEnd = (): void => undefined;
  private segmentClosed: Promise<void> = Promise.resolve();
  private readonly stopped: Promise<void>;

  constructor(
    private readonly dependencies: SegmentLoopDependencies,
    private readonly options: SegmentLoopOptions,
  ) {
    this.stopped = this.recordSegments().catch(options.onFailure);
  }

  /** Ends the current segment now. Resolves when it has been handed to the catalog. */
  async rollOver(): Promise<void> {
    this.requestSegmentEnd();
    await this.segmentClosed;
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    this.requestSegmentEnd();
    await this.stopped;
  }

  private async recordSegments(): Promise<void> {
    let nextWriter = this.prepareWriter();
    try {
      for (let segmentIndex = 0; ; segmentIndex++) {
        const writer = await nextWriter;
        if (this.isStopping) {
          return;
        }
        this.segmentClosed = this.recordSegment(writer, segmentIndex);
        nextWriter = this.prepareWriter();
        // A failure to prepare is raised when the current segment is over.
        nextWriter.catch(() => undefined);
        await this.segmentClosed;
      }
    } finally {
      const unusedWriter = await nextWriter.catch(() => null);
      if (unusedWriter) {
        this.dependencies.catalog.finishSegment(unusedWriter.segment);
      }
    }
  }

  private async prepareWriter(): Promise<SegmentWriter> {
    const {catalog, clock} = this.dependencies;
    const {session, camera, hasAudio} = this.options;
    const segment = await catalog.createSegment(camera, hasAudio);
    try {
      const creation = session.createRecorder(camera, segment.localPath, MAX_SEGMENT_DURATION_S);
      const recorder = await withTimeout(clock, creation, PREPARE_TIMEOUT_MS, 'createRecorder');
      return new SegmentWriter(this.dependencies, recorder, segment);
    } catch (error) {
      catalog.finishSegment(segment);
      throw error;
    }
  }

  private async recordSegment(writer: SegmentWriter, segmentIndex: number): Promise<void> {
    const {catalog, clock, hold} = this.dependencies;
    const endRequested = new Promise<void>(resolve => {
      this.requestSegmentEnd = resolve;
    });
    let {segment} = writer;
    let cancelRollover = (): void => undefined;
    try {
      await writer.start();
      segment = catalog.startSegment(segment);
      this.options.onSegmentStarted(segmentIndex);
      cancelRollover = clock.setTimeout(() => {
        // Whoever holds the rollover ends the segment when the hold is over.
        if (!hold.isActive) {
          this.requestSegmentEnd();
        }
      }, SEGMENT_DURATION_S * 1000);
      await writer.watchUntil(endRequested);
    } catch (error) {
      // Reported before the wait for the file, which a hung recorder makes long.
      this.isStopping = true;
      this.options.onFailure(error);
    }
    cancelRollover();
    await writer.stop();
    catalog.finishSegment(segment);
  }
}
