import {API_LIMITS} from '@dashcam/core/api/limits';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import type {RouteChunk} from '@dashcam/core/api/tripRoute';
import {DAY_MS} from '@dashcam/core/durations';
import {RECORDING_RETENTION_DAYS} from '@dashcam/core/plans/retention';

import type {BackgroundTimers} from '../../concurrency/BackgroundTimers';
import {writeWithRetry} from '../../concurrency/writeWithRetry';
import type {Database, QueryExecutor} from '../../database/Database';
import type {AccountStore} from '../account/AccountStore';
import type {Trip} from '../recording/entities';
import type {RecordingNotifier} from '../recording/RecordingNotifier';
import {findTrip} from '../recording/tripQueries';
import type {ApiClient} from './ApiClient';
import {hasErrorCode} from './requestErrors';
import {
  deleteAccountRouteBackups,
  saveRouteBackupState,
  selectIncompleteTripIds,
  selectUnsentChunks,
} from './routeBackupQueries';
import type {SyncNotifier} from './SyncNotifier';
import type {UploadContext, UploadJob} from './uploadJob';
import type {UploadQueue} from './UploadQueue';

const MAX_RETENTION_MS = RECORDING_RETENTION_DAYS.pro * DAY_MS;

interface RouteBackupDependencies {
  database: Database;
  api: ApiClient;
  timers: BackgroundTimers;
  uploadQueue: UploadQueue;
  account: Pick<AccountStore, 'confirmedServerTimestamp'>;
  recordingNotifier: RecordingNotifier;
  syncNotifier: SyncNotifier;
}

/** Keeps each account trip's route in the cloud. One job per trip sends all of its unsent chunks. */
export class RouteBackup {
  constructor(private readonly dependencies: RouteBackupDependencies) {
    const {database, api, timers, uploadQueue, recordingNotifier, syncNotifier} = dependencies;
    uploadQueue.registerHandler('route', {
      network: 'any',
      runJob: (job, context) => this.uploadRoute(job, context),
    });
    uploadQueue.registerHandler('trip_deletion', {
      network: 'any',
      runJob: ({entityId: tripId}, {signal}) =>
        api.callEndpoint(tripEndpoints.deleteTrip, {params: {tripId}, signal}),
    });
    recordingNotifier.subscribe('chunkSealed', ({trip}) => this.enqueueRoutes(database, [trip.id]));
    recordingNotifier.subscribe('tripEnded', async ({trip}) => {
      await writeWithRetry(timers, () => this.enqueueTripEnd(trip.id));
    });
    syncNotifier.subscribe('guestTripsAdopted', ({transaction, tripIds}) =>
      this.enqueueRoutes(transaction, tripIds),
    );
    syncNotifier.subscribe('accountDeleted', ({transaction, accountId}) =>
      deleteAccountRouteBackups(transaction, accountId),
    );
  }

  /** A kill or a full disk can fall between a chunk's commit and the enqueueing of its upload. */
  enqueueIncompleteRoutes(): Promise<void> {
    return this.dependencies.database.runTransaction(async transaction =>
      this.enqueueRoutes(transaction, await selectIncompleteTripIds(transaction)),
    );
  }

  /** Call in the transaction that deletes the trip's row. Does nothing for a guest trip. */
  async enqueueTripDeletion(
    transaction: QueryExecutor,
    {id: entityId, accountId}: Pick<Trip, 'id' | 'accountId'>,
  ): Promise<void> {
    const {uploadQueue} = this.dependencies;
    if (accountId !== null) {
      await uploadQueue.cancelJob(transaction, 'route', entityId);
      await uploadQueue.enqueueJob(transaction, {accountId, kind: 'trip_deletion', entityId});
    }
  }

  /** Rejects until the trip's end is stored, which a full disk delays past `tripEnded`. */
  private async enqueueTripEnd(tripId: string): Promise<void> {
    const {database} = this.dependencies;
    if ((await findTrip(database, tripId))?.endedAt === null) {
      throw new Error(`The end of trip (${tripId}) is not stored yet`);
    }
    await this.enqueueRoutes(database, [tripId]);
  }

  private async enqueueRoutes(executor: QueryExecutor, tripIds: string[]): Promise<void> {
    for (const entityId of tripIds) {
      // The table has the current owner: a running guest trip may have been adopted.
      const accountId = (await findTrip(executor, entityId))?.accountId;
      if (accountId) {
        await this.dependencies.uploadQueue.enqueueJob(executor, {
          accountId,
          kind: 'route',
          entityId,
        });
      }
    }
  }

  private async uploadRoute(job: UploadJob, {signal}: UploadContext): Promise<void> {
    const {database, account} = this.dependencies;
    // Read before the chunks: if the trip has ended by now, its last chunk is stored.
    const trip = await findTrip(database, job.entityId);
    if (trip?.accountId !== job.accountId) {
      return;
    }
    const minTimestamp = account.confirmedServerTimestamp - MAX_RETENTION_MS;
    const maxChunkCount = API_LIMITS.maxChunksPerRequest;
    let hasMoreChunks = true;
    while (hasMoreChunks) {
      const chunks = await selectUnsentChunks(database, trip.id, minTimestamp, maxChunkCount);
      const lastChunk = chunks.at(-1);
      hasMoreChunks = chunks.length === maxChunkCount;
      if (trip.endedAt === null || trip.endedAt >= minTimestamp) {
        await this.sendChunks(trip, chunks, signal);
      }
      const isComplete = trip.state === 'ended' && !hasMoreChunks;
      if (lastChunk || isComplete) {
        await saveRouteBackupState(database, job.accountId, {
          tripId: trip.id,
          nextSequenceNumber: lastChunk ? lastChunk.sequenceNumber + 1 : Number.MAX_SAFE_INTEGER,
          isComplete,
          cloudVersion: null,
        });
      }
    }
  }

  private async sendChunks(trip: Trip, chunks: RouteChunk[], signal: AbortSignal): Promise<void> {
    const {api} = this.dependencies;
    try {
      await api.callEndpoint(tripEndpoints.uploadRoute, {body: {trip, chunks}, signal});
    } catch (error) {
      // The owner deleted the trip on another phone, or it has expired: nothing is left to send.
      if (!hasErrorCode(error, 'record_deleted', 'record_expired')) {
        throw error;
      }
    }
  }
}
