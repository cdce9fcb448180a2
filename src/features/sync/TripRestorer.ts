import {type ListedTrip, tripEndpoints} from '@dashcam/core/api/tripEndpoints';

import type {Database} from '../../database/Database';
import type {ApiClient} from './ApiClient';
import {DOWNLOAD_TIMEOUT_MS, type RestoreContext} from './CloudRestore';
import {fetchAllPages} from './fetchAllPages';
import {hasErrorCode} from './requestErrors';
import {
  deleteRestoredTrip,
  isRestoreNeeded,
  saveRouteBackupState,
  selectRestoredTripIds,
} from './routeBackupQueries';
import {saveRestoredRoute} from './saveRestoredRoute';
import type {SyncNotifier} from './SyncNotifier';

interface TripRestorerDependencies {
  database: Database;
  api: ApiClient;
  syncNotifier: SyncNotifier;
}

/** Keeps local copies of the trips that the account's other phones recorded. */
export class TripRestorer {
  constructor(private readonly dependencies: TripRestorerDependencies) {}

  /** Downloads the trips that are missing or have changed, newest first. */
  async restoreTrips(context: RestoreContext): Promise<void> {
    const {api, syncNotifier} = this.dependencies;
    const {signal} = context;
    const trips = await fetchAllPages(cursor =>
      api.callEndpoint(tripEndpoints.listTrips, {
        query: {cursor},
        signal,
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
      }),
    );
    const tripIds: string[] = [];
    try {
      for (const trip of trips.sort((first, second) => second.startedAt - first.startedAt)) {
        if (await this.restoreTrip(trip, context)) {
          tripIds.push(trip.id);
        }
      }
    } finally {
      if (tripIds.length > 0) {
        await syncNotifier.notifyListeners('tripsRestored', {tripIds});
      }
    }
  }

  /** A trip that this phone recorded stays, because its video exists nowhere else. */
  async removeDeletedTrips({accountId, signal}: RestoreContext): Promise<void> {
    const {api, database, syncNotifier} = this.dependencies;
    const restoredTripIds = new Set(await selectRestoredTripIds(database, accountId));
    if (restoredTripIds.size === 0) {
      return;
    }
    const deletedTrips = await fetchAllPages(cursor =>
      api.callEndpoint(tripEndpoints.listDeletedTrips, {query: {cursor}, signal}),
    );
    const tripIds = deletedTrips.map(trip => trip.id).filter(id => restoredTripIds.has(id));
    if (tripIds.length > 0) {
      await database.runTransaction(async transaction => {
        for (const tripId of tripIds) {
          await deleteRestoredTrip(transaction, tripId);
        }
      });
      await syncNotifier.notifyListeners('restoredTripsDeleted', {tripIds});
    }
  }

  /** Returns whether the local tables changed. */
  private async restoreTrip(trip: ListedTrip, context: RestoreContext): Promise<boolean> {
    const {api, database} = this.dependencies;
    const {accountId, signal} = context;
    const tripId = trip.id;
    const cloudVersion = [trip.endedAt, trip.chunkCount, trip.expiresAt].join();
    if (!(await isRestoreNeeded(database, tripId, cloudVersion))) {
      return false;
    }
    const route = await api
      .callEndpoint(tripEndpoints.getTripRoute, {
        params: {tripId},
        signal,
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
      })
      .catch((error: unknown) => (hasErrorCode(error, 'not_found') ? null : Promise.reject(error)));
    return database.runTransaction(async transaction => {
      // The user may have deleted the trip or the account during the download.
      if (!route || signal.aborted || !(await isRestoreNeeded(transaction, tripId, cloudVersion))) {
        return false;
      }
      await saveRestoredRoute(transaction, accountId, route);
      await saveRouteBackupState(transaction, accountId, {
        tripId,
        nextSequenceNumber: Number.MAX_SAFE_INTEGER,
        isComplete: true,
        cloudVersion,
      });
      return true;
    });
  }
}
