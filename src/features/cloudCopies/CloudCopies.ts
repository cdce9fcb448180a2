import {mediaEndpoints} from '@dashcam/core/api/mediaEndpoints';
import {reaction} from 'mobx';

import {coalesceCalls} from '../../concurrency/coalesceCalls';
import {logFailure} from '../../concurrency/logFailure';
import type {Database, QueryExecutor} from '../../database/Database';
import type {Platform} from '../../platform/platform';
import type {RecordingNotifier} from '../recording/RecordingNotifier';
import type {SyncServices} from '../sync/createSyncServices';
import {listPhotosWithoutCopy} from './backlogQueries';
import {CLOUD_COPY_KINDS, getCopyPolicy, getLightCopyPath, LIGHT_COPY_DIRECTORY} from './cloudCopy';
import * as queries from './cloudCopyQueries';
import {LightCopyTranscoder, type TranscoderDependencies} from './LightCopyTranscoder';
import {restoreCloudCopies} from './restoreCloudCopies';
import {uploadCloudCopy} from './uploadCloudCopy';

/** Family members see a trip's photos as they are taken, so those upload on any network. */
const NETWORK_BY_KIND = {photo: 'any', light_copy: 'unmetered'} as const;

interface CloudCopiesDependencies
  extends SyncServices, Pick<TranscoderDependencies, 'eventRecorder' | 'recorder' | 'storage'> {
  platform: Platform;
  database: Database;
  recordingNotifier: RecordingNotifier;
  history: {readonly revision: number; markChanged(): void};
}

/** Keeps a copy of each day photo and segment in the cloud, for a plan that includes them. */
export class CloudCopies {
  private readonly transcoder: LightCopyTranscoder;
  private readonly requestUpdate = coalesceCalls(() =>
    logFailure('Updating cloud copies', this.updateCopies()),
  );

  constructor(private readonly dependencies: CloudCopiesDependencies) {
    const {api, cloudRestore, history, recordingNotifier, syncNotifier, uploadQueue} = dependencies;
    this.transcoder = new LightCopyTranscoder(dependencies);
    for (const kind of CLOUD_COPY_KINDS) {
      uploadQueue.registerHandler(kind, {
        network: NETWORK_BY_KIND[kind],
        runJob: ({entityId}, context) =>
          uploadCloudCopy(dependencies, {kind, mediaId: entityId}, context),
      });
    }
    uploadQueue.registerHandler('media_deletion', {
      network: 'any',
      runJob: async ({entityId}, {signal}) => {
        const params = {kind: 'light_copy', mediaId: entityId} as const;
        await api.callEndpoint(mediaEndpoints.deleteMedia, {params, signal});
      },
    });
    cloudRestore.registerRestorer(context =>
      restoreCloudCopies(dependencies, context).finally(() => history.markChanged()),
    );
    recordingNotifier.subscribe('photoSaved', ({photo}) => this.enqueuePhotos(photo.timestamp - 1));
    recordingNotifier.subscribe('segmentFinished', this.transcoder.requestRun);
    syncNotifier.subscribe('guestTripsAdopted', async () => this.requestUpdate());
    syncNotifier.subscribe('accountDeleted', ({transaction, accountId}) =>
      queries.deleteAccountCopies(transaction, accountId),
    );
  }

  /** Call it once interrupted trips have been recovered. */
  startUpdates(): void {
    const {account, history} = this.dependencies;
    reaction(
      // The history changes when a trip ends or is deleted, and when an event's clip is built.
      () => [account.accountId, account.canUpload, account.entitlement, history.revision],
      this.requestUpdate,
      {fireImmediately: true},
    );
  }

  /** Cancels the segment's light copy, and deletes it from the cloud once online. */
  async deleteLightCopy(
    transaction: QueryExecutor,
    accountId: string,
    segmentId: string,
  ): Promise<void> {
    const {uploadQueue} = this.dependencies;
    const copy = await queries.findCloudCopy(transaction, {kind: 'light_copy', mediaId: segmentId});
    if (copy) {
      await queries.saveCloudCopy(transaction, {...copy, state: 'removed'});
      await uploadQueue.cancelJob(transaction, 'light_copy', segmentId);
      await uploadQueue.enqueueJob(transaction, {
        accountId,
        kind: 'media_deletion',
        entityId: segmentId,
      });
    }
  }

  /** Derives the work from the tables, so that a kill at any point loses none. */
  private async updateCopies(): Promise<void> {
    const {account, database} = this.dependencies;
    await queries.deleteExpiredCopies(database, account.serverTimestamp);
    await this.deleteUnusedFiles();
    await this.enqueuePhotos();
    this.transcoder.requestRun();
  }

  private async deleteUnusedFiles(): Promise<void> {
    const {database, platform} = this.dependencies;
    // A row is written before its file, so a file listed first has its row in the later read.
    const files = await platform.fileSystem.listFiles(LIGHT_COPY_DIRECTORY);
    const copies = await queries.selectCloudCopies(
      database,
      "WHERE kind = 'light_copy' AND state IN ('transcoding', 'queued')",
    );
    const usedPaths = new Set(copies.map(copy => getLightCopyPath(copy.mediaId)));
    for (const {path} of files.filter(file => !usedPaths.has(file.path))) {
      await platform.fileSystem.deleteFile(path);
    }
  }

  private async enqueuePhotos(afterTimestamp = 0): Promise<void> {
    const {account, database, uploadQueue} = this.dependencies;
    const policy = getCopyPolicy(account);
    if (!policy) {
      return;
    }
    const {accountId, retentionMs} = policy;
    const minTimestamp = Math.max(policy.minTimestamp, afterTimestamp);
    await database.runTransaction(async transaction => {
      const photos = await listPhotosWithoutCopy(transaction, {accountId, minTimestamp});
      for (const {id, tripId, timestamp} of photos) {
        await queries.saveCloudCopy(transaction, {
          kind: 'photo',
          mediaId: id,
          tripId,
          state: 'queued',
          expiresAt: timestamp + retentionMs,
        });
        await uploadQueue.enqueueJob(transaction, {accountId, kind: 'photo', entityId: id});
      }
    });
  }
}
