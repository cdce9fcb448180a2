import {TRACK_CHUNK_POINT_COUNT} from '@dashcam/core/tracks/trackChunk';
import {computeTrackStatistics} from '@dashcam/core/tracks/trackStatistics';

import {logFailure} from '../../concurrency/logFailure';
import {writeWithRetry} from '../../concurrency/writeWithRetry';
import type {Database} from '../../database/Database';
import type {Clock} from '../../platform/clock';
import type {FileSystem} from '../../platform/fileSystem';
import type {LocationProvider} from '../../platform/location';
import {isReconciliationRequested, reconcileMediaFiles} from '../storage/reconcileMediaFiles';
import type {StorageStore} from '../storage/StorageStore';
import type {Trip, TripRange, VideoSegment} from './entities';
import {finalizeSegment} from './finalizeSegment';
import {readTrackPoints} from './readTrackPoints';
import type {RecordingNotifier} from './RecordingNotifier';
import {awaitLocationOperation} from './route/awaitLocationOperation';
import {sealChunk} from './route/sealChunk';
import {listSegmentsInRange, readEarliestStart, selectSegments} from './segmentQueries';
import {listTailPoints} from './trackQueries';
import {findTrip, listUnfinishedTrips, saveTrip} from './tripQueries';
import type {TripReportStore} from './TripReportStore';

interface TripRecoveryDependencies {
  clock: Pick<Clock, 'setTimeout'>;
  database: Database;
  fileSystem: FileSystem;
  location: Pick<LocationProvider, 'stopTracking'>;
  notifier: RecordingNotifier;
  storage: Pick<StorageStore, 'refreshUsage'>;
  tripReports: TripReportStore;
  publishSegment: (trip: Trip, segment: VideoSegment) => Promise<void>;
}

/** Ends the trips that a kill or a power loss interrupted, and keeps all that they recorded. */
export class TripRecovery {
  constructor(private readonly dependencies: TripRecoveryDependencies) {}

  /** Call it once at launch, after every listener has subscribed and before any trip starts. */
  async recoverTrips(): Promise<void> {
    const {clock, database, fileSystem, location, storage, tripReports} = this.dependencies;
    await awaitLocationOperation(clock, 'stopTracking', location.stopTracking());
    const segments = await selectSegments(
      database,
      "WHERE state IN ('prepared', 'writing') ORDER BY started_at",
    );
    for (const segment of segments) {
      await writeWithRetry(clock, () => this.recoverSegment(segment));
    }
    const trips = await listUnfinishedTrips(database);
    // Rows and files disagree only after an interrupted trip or deletion, so an ordinary launch lists no files.
    if (trips.length > 0 || (await isReconciliationRequested(database))) {
      await logFailure('Reconciling files', reconcileMediaFiles(database, fileSystem));
    }
    for (const trip of trips) {
      await writeWithRetry(clock, () => this.endTrip(trip));
    }
    await logFailure('Loading the recovery report', tripReports.loadRecoveryReport());
    await logFailure('Reading storage usage', storage.refreshUsage());
  }

  private async recoverSegment({localPath, ...openSegment}: VideoSegment): Promise<void> {
    const {database, fileSystem, publishSegment} = this.dependencies;
    const trip = await findTrip(database, openSegment.tripId);
    // A segment whose start was never written has the time at which it was prepared.
    const startedAt =
      openSegment.state === 'prepared'
        ? await readEarliestStart(database, openSegment)
        : openSegment.startedAt;
    const segment =
      localPath &&
      (await finalizeSegment(database, fileSystem, {...openSegment, localPath, startedAt}));
    if (trip && segment) {
      await publishSegment(trip, segment);
    }
  }

  private async endTrip(unfinishedTrip: Trip): Promise<void> {
    const {database, notifier, tripReports} = this.dependencies;
    const wholeTrip: TripRange = {
      tripId: unfinishedTrip.id,
      fromTimestamp: 0,
      toTimestamp: Number.MAX_SAFE_INTEGER,
    };
    await this.sealTail(unfinishedTrip);
    const points = await readTrackPoints(database, wholeTrip);
    const segments = await listSegmentsInRange(database, wholeTrip);
    const {distanceM, maxSpeedMps, elevationGainM} = computeTrackStatistics(points);
    const endedAt = Math.max(
      unfinishedTrip.startedAt,
      points.at(-1)?.timestamp ?? 0,
      ...segments.map(segment => Math.round(segment.startedAt + segment.durationS * 1000)),
    );
    const totals = {distanceM, maxSpeedMps, elevationGainM};
    const trip: Trip = {...unfinishedTrip, ...totals, state: 'ended', endedAt};
    await tripReports.saveRecoveryReport({
      tripId: trip.id,
      wasInBackground: unfinishedTrip.state === 'paused',
      videoDurationS: segments
        .filter(segment => segment.camera === 'road' && segment.state === 'complete')
        .reduce((totalS, segment) => totalS + segment.durationS, 0),
      damagedSegmentCount: segments.filter(segment => segment.state === 'damaged').length,
    });
    await saveTrip(database, trip);
    await notifier.notifyListeners('tripEnded', {trip, isRecovered: true});
  }

  private async sealTail(trip: Trip): Promise<void> {
    const {database, notifier} = this.dependencies;
    const tailPoints = await listTailPoints(database, trip.id);
    while (tailPoints.length > 0) {
      const chunk = await sealChunk(database, trip, tailPoints.splice(0, TRACK_CHUNK_POINT_COUNT));
      await notifier.notifyListeners('chunkSealed', {trip, chunk});
    }
  }
}
