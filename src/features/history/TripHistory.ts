import {findNearestPoint} from '@dashcam/core/tracks/findNearestPoint';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';
import {makeAutoObservable} from 'mobx';

import type {Database} from '../../database/Database';
import {deleteExports} from '../../files/exportFiles';
import type {Platform} from '../../platform/platform';
import type {AccountStore} from '../account/AccountStore';
import {readTrackPoints} from '../recording/readTrackPoints';
import type {RecordingNotifier} from '../recording/RecordingNotifier';
import {findTrip} from '../recording/tripQueries';
import {requestReconciliation} from '../storage/reconcileMediaFiles';
import type {RouteBackup} from '../sync/RouteBackup';
import type {SyncNotifier} from '../sync/SyncNotifier';
import {type CalendarMonth, loadCalendarMonth} from './calendar/calendarQueries';
import {type Day, loadDay} from './day/dayQueries';
import {exportTripGpx} from './exportTripGpx';
import {TripSummarizer} from './summaries/TripSummarizer';
import {deleteTripRows, hasPinnedSegments} from './tripDeletionQueries';

const NEAREST_POINT_RADIUS_MS = 30_000;

interface TripHistoryDependencies {
  platform: Pick<Platform, 'clock' | 'fileSystem' | 'shareSheet'>;
  database: Database;
  account: Pick<AccountStore, 'accountId'>;
  events: {readonly revision: number};
  storage: {refreshUsage(): Promise<void>};
  routeBackup: Pick<RouteBackup, 'enqueueTripDeletion'>;
  recordingNotifier: RecordingNotifier;
  syncNotifier: SyncNotifier;
}

/** The recorded trips that the current account sees, by month and by day. */
export class TripHistory {
  readonly summarizer: TripSummarizer;
  private changeCount = 0;

  constructor(private readonly dependencies: TripHistoryDependencies) {
    const {database, platform, recordingNotifier, syncNotifier} = dependencies;
    this.summarizer = new TripSummarizer(database, platform.clock);
    // The loaders are no actions, so that a query tracks the `accountId` that they read.
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      loadMonth: false,
      loadDay: false,
    });
    // Not awaited: a long trip takes seconds, and one that a kill interrupts stays stale.
    const startRefresh = async (): Promise<void> => void this.summarizer.refreshSummaries();
    recordingNotifier.subscribe('tripEnded', startRefresh);
    syncNotifier.subscribe('tripsRestored', startRefresh);
    syncNotifier.subscribe('restoredTripsDeleted', async () => this.markChanged());
  }

  /** Increases when a loaded month or day may be out of date. */
  get revision(): number {
    return this.summarizer.revision + this.dependencies.events.revision + this.changeCount;
  }

  /** Call after changing a segment or photo of an ended trip, so that open screens reload. */
  markChanged(): void {
    this.changeCount++;
  }

  /** @param month `YYYY-MM`. */
  loadMonth(month: string): Promise<CalendarMonth> {
    const {database, account, platform} = this.dependencies;
    return loadCalendarMonth(database, account.accountId, month, platform.clock.getTimestamp());
  }

  /** @param date `YYYY-MM-DD`, in each trip's own time zone. */
  loadDay(date: string): Promise<Day> {
    const {database, account, platform} = this.dependencies;
    return loadDay(database, account.accountId, date, platform.clock.getTimestamp());
  }

  /** The recorded point nearest in time; `null` when there is none within half a minute. */
  async readNearestPoint(tripId: string, timestamp: number): Promise<TrackPoint | null> {
    const points = await readTrackPoints(this.dependencies.database, {
      tripId,
      fromTimestamp: timestamp - NEAREST_POINT_RADIUS_MS,
      toTimestamp: timestamp + NEAREST_POINT_RADIUS_MS,
    });
    return findNearestPoint(points, timestamp);
  }

  async exportTrip(tripId: string, trackName: string): Promise<void> {
    const {database, platform} = this.dependencies;
    const trip = await findTrip(database, tripId);
    if (trip === null) {
      throw new Error(`No trip has tripId (${tripId})`);
    }
    const {fileSystem, shareSheet} = platform;
    await exportTripGpx({database, fileSystem, shareSheet}, trip, trackName);
  }

  /**
   * Deletes the trip's route, video and photos here and in the cloud. Its events stay.
   * `in_use`: the trip is running, or an event's clip still needs its video.
   */
  async deleteTrip(tripId: string): Promise<'deleted' | 'in_use'> {
    const {database, platform, routeBackup, storage} = this.dependencies;
    const paths = await database.runTransaction(async transaction => {
      const trip = await findTrip(transaction, tripId);
      if (trip === null) {
        return [];
      }
      if (trip.state !== 'ended' || (await hasPinnedSegments(transaction, tripId))) {
        return null;
      }
      await routeBackup.enqueueTripDeletion(transaction, trip);
      await requestReconciliation(transaction);
      return deleteTripRows(transaction, tripId);
    });
    if (paths === null) {
      return 'in_use';
    }
    // The rows go first: the next launch deletes any file that a kill leaves behind here.
    try {
      for (const path of paths) {
        await platform.fileSystem.deleteFile(path);
      }
      await deleteExports(platform.fileSystem);
      await storage.refreshUsage();
    } finally {
      this.markChanged();
    }
    return 'deleted';
  }
}
