import {TRACK_CHUNK_POINT_COUNT} from '@dashcam/core/tracks/trackChunk';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';

import type {Database} from '../../../database/Database';
import type {Clock} from '../../../platform/clock';
import type {Trip} from '../entities';
import type {RecordingNotifier} from '../RecordingNotifier';
import {insertTailPoint} from '../trackQueries';
import {sealChunk} from './sealChunk';

const CHUNK_INTERVAL_MS = 60_000;

export interface TrackWriterDependencies {
  clock: Pick<Clock, 'getMonotonicMs'>;
  database: Database;
  notifier: RecordingNotifier;
  getTrip: () => Trip;
}

/**
 * Stores a trip's points. When a write rejects, its points stay in memory for the next one.
 * The caller runs one write at a time.
 */
export class TrackWriter {
  private readonly uncommittedPoints: TrackPoint[] = [];
  private readonly tailPoints: TrackPoint[] = [];
  private tailStartedMs = 0;

  constructor(private readonly dependencies: TrackWriterDependencies) {}

  addPoint(point: TrackPoint): void {
    this.uncommittedPoints.push(point);
  }

  /** Commits the added points, and seals the tail when it is full or a minute old. */
  async writePoints(): Promise<void> {
    const {clock, database, getTrip} = this.dependencies;
    for (let point = this.uncommittedPoints[0]; point; point = this.uncommittedPoints[0]) {
      await insertTailPoint(database, getTrip().id, point);
      this.uncommittedPoints.shift();
      if (this.tailPoints.push(point) === 1) {
        this.tailStartedMs = clock.getMonotonicMs();
      }
      if (this.tailPoints.length >= TRACK_CHUNK_POINT_COUNT) {
        await this.sealTail();
      }
    }
    if (clock.getMonotonicMs() - this.tailStartedMs >= CHUNK_INTERVAL_MS) {
      await this.sealTail();
    }
  }

  async sealTail(): Promise<void> {
    const {database, notifier, getTrip} = this.dependencies;
    while (this.tailPoints.length > 0) {
      const trip = getTrip();
      const points = this.tailPoints.slice(0, TRACK_CHUNK_POINT_COUNT);
      const chunk = await sealChunk(database, trip, points);
      this.tailPoints.splice(0, points.length);
      await notifier.notifyListeners('chunkSealed', {trip, chunk});
    }
  }
}
