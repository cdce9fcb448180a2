import type {CameraRole} from '@dashcam/core/cameraRole';

import {logFailure} from '../../../concurrency/logFailure';
import {SerialQueue} from '../../../concurrency/SerialQueue';
import {writeWithRetry} from '../../../concurrency/writeWithRetry';
import type {Database} from '../../../database/Database';
import type {CameraProvider} from '../../../platform/camera';
import type {Clock} from '../../../platform/clock';
import type {Device} from '../../../platform/device';
import type {FileSystem} from '../../../platform/fileSystem';
import {SEGMENT_DIRECTORY} from '../../storage/mediaDirectories';
import type {VideoSegment} from '../entities';
import {finalizeSegment, type OpenSegment} from '../finalizeSegment';
import {saveSegment} from '../segmentQueries';
import type {TripClock} from '../TripClock';

export interface SegmentCatalogDependencies {
  camera: Pick<CameraProvider, 'videoFileExtension'>;
  clock: Clock;
  database: Database;
  device: Pick<Device, 'createUuid'>;
  fileSystem: FileSystem;
  tripClock: Pick<TripClock, 'getTimestamp'>;
  tripId: string;
  onSegmentFinished: (segment: VideoSegment) => Promise<void>;
}

/** Keeps the rows of a trip's segments in step with their files, without delaying a rollover. */
export class SegmentCatalog {
  private readonly finalizations = new SerialQueue();

  constructor(private readonly dependencies: SegmentCatalogDependencies) {}

  /** The row precedes the file, so that recovery finds every file. */
  async createSegment(role: CameraRole, hasAudio: boolean): Promise<OpenSegment> {
    const {camera, database, device, tripClock, tripId} = this.dependencies;
    const id = device.createUuid();
    const segment: OpenSegment = {
      id,
      tripId,
      camera: role,
      state: 'prepared',
      startedAt: tripClock.getTimestamp(),
      durationS: 0,
      localPath: `${SEGMENT_DIRECTORY}/${id}.${camera.videoFileExtension}`,
      sizeBytes: 0,
      hasAudio,
      isProtected: false,
    };
    await saveSegment(database, segment);
    return segment;
  }

  startSegment(preparedSegment: OpenSegment): OpenSegment {
    const {database, tripClock} = this.dependencies;
    const startedAt = tripClock.getTimestamp();
    const segment: OpenSegment = {...preparedSegment, state: 'writing', startedAt};
    void logFailure('Saving the start of a segment', saveSegment(database, segment));
    return segment;
  }

  /** Queues the finalization of a segment whose file is closed or was never started. */
  finishSegment(openSegment: OpenSegment): void {
    const {clock, database, fileSystem, onSegmentFinished} = this.dependencies;
    void this.finalizations.enqueueOperation(() =>
      writeWithRetry(clock, async () => {
        const segment = await finalizeSegment(database, fileSystem, openSegment);
        if (segment) {
          await logFailure('Processing a finished segment', onSegmentFinished(segment));
        }
      }),
    );
  }

  waitForFinalizations(): Promise<void> {
    return this.finalizations.enqueueOperation(() => Promise.resolve());
  }
}
