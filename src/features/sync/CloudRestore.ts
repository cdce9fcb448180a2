import {type ListedTrip, tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import {makeAutoObservable, reaction, runInAction} from 'mobx';

import type {Database} from '../../database/Database';
import type {Clock} from '../../platform/clock';
import type {AccountStore} from '../account/AccountStore';
import type {ApiClient} from './ApiClient';
import {fetchAllPages} from './fetchAllPages';
import {hasErrorCode} from './requestErrors';
import {isRestoreNeeded, saveRouteBackupState} from './routeBackupQueries';
import {saveRestoredRoute} from './saveRestoredRoute';
import type {SyncNotifier} from './SyncNotifier';

/** Returning to the app or regaining signal restores at most this often. */
const MIN_INTERVAL_MS = 15 * 60_000;
/** For each request of a restore, whose responses are large. */
export const DOWNLOAD_TIMEOUT_MS = 60_000;

export interface RestoreContext {
  accountId: string;
  /** Aborts when the account changes. Pass it to each request. */
  signal: AbortSignal;
}

/** Copies one feature's cloud records into the local tables. Must be idempotent. */
type Restorer = (context: RestoreContext) => Promise<void>;

interface CloudRestoreDependencies {
  database: Database;
  api: ApiClient;
  account: Pick<AccountStore, 'accountId' | 'hasSession'>;
  syncNotifier: SyncNotifier;
  clock: Pick<Clock, 'getTimestamp'>;
}

/** Brings the account's cloud records to this phone: the trips, and each feature's own. */
export class CloudRestore {
  state: 'idle' | 'restoring' | 'failed' = 'idle';

  private readonly restorers: Restorer[] = [context => this.restoreTrips(context)];
  private activeRun: {abortController: AbortController; completion: Promise<void>} | null = null;
  private completedAt: number | null = null;

  constructor(private readonly dependencies: CloudRestoreDependencies) {
    makeAutoObservable<this, 'dependencies' | 'restorers' | 'activeRun' | 'completedAt'>(this, {
      dependencies: false,
      restorers: false,
      activeRun: false,
      completedAt: false,
    });
    reaction(
      () => dependencies.account.hasSession && dependencies.account.accountId,
      () => this.startOver(),
    );
  }

  /** A restorer runs after the trips are stored, unless `isUrgent` puts it before them. */
  registerRestorer(restorer: Restorer, {isUrgent = false} = {}): void {
    if (isUrgent) {
      this.restorers.unshift(restorer);
    } else {
      this.restorers.push(restorer);
    }
  }

  /** Joins a restore that is already running. Never rejects: see `state`. */
  async restoreAll(): Promise<void> {
    const {accountId, hasSession} = this.dependencies.account;
    if (!this.activeRun && hasSession && accountId !== null) {
      const abortController = new AbortController();
      const completion = this.runRestorers({accountId, signal: abortController.signal});
      this.activeRun = {abortController, completion};
    }
    await this.activeRun?.completion;
  }

  async restoreIfStale(): Promise<void> {
    const timestamp = this.dependencies.clock.getTimestamp();
    if (this.completedAt === null || Math.abs(timestamp - this.completedAt) >= MIN_INTERVAL_MS) {
      await this.restoreAll();
    }
  }

  private startOver(): void {
    this.activeRun?.abortController.abort();
    this.activeRun = null;
    this.completedAt = null;
    this.state = 'idle';
    void this.restoreAll();
  }

  private async runRestorers(context: RestoreContext): Promise<void> {
    this.state = 'restoring';
    let hasFailed = false;
    for (const restorer of this.restorers) {
      await restorer(context).catch(() => (hasFailed = true));
      if (context.signal.aborted) {
        return;
      }
    }
    this.activeRun = null;
    this.completedAt = hasFailed ? null : this.dependencies.clock.getTimestamp();
    runInAction(() => (this.state = hasFailed ? 'failed' : 'idle'));
  }

  private async restoreTrips(context: RestoreContext): Promise<void> {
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
