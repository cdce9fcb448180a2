import {obdEndpoints} from '@dashcam/core/api/obdEndpoints';
import type {ObdSnapshot} from '@dashcam/core/obd/obdSnapshot';
import {makeAutoObservable, observableRef, reaction, runInAction} from 'mobx';

import type {Database} from '../../database/Database';
import type {RestoreContext} from '../sync/CloudRestore';
import type {SyncServices} from '../sync/createSyncServices';
import {fetchAllPages} from '../sync/fetchAllPages';
import * as queries from './snapshotQueries';

type SnapshotStoreDependencies = {database: Database} & Pick<
  SyncServices,
  'account' | 'api' | 'cloudRestore' | 'syncNotifier' | 'uploadQueue'
>;

/** The history of cleared fault codes, on the phone and, when signed in, in the cloud. */
export class SnapshotStore {
  /** Newest first. */
  snapshots: ObdSnapshot[] = [];
  loadState: 'loading' | 'loaded' | 'failed' = 'loading';

  constructor(private readonly dependencies: SnapshotStoreDependencies) {
    makeAutoObservable<this, 'dependencies'>(this, {dependencies: false, snapshots: observableRef});
    const {account, cloudRestore, syncNotifier, uploadQueue} = dependencies;
    reaction(
      () => account.accountId,
      () => void this.loadSnapshots(),
      {fireImmediately: true},
    );
    uploadQueue.registerHandler('obd_snapshot', {
      network: 'any',
      runJob: ({entityId}, {signal}) => this.uploadSnapshot(entityId, signal),
    });
    cloudRestore.registerRestorer(context => this.restoreSnapshots(context));
    syncNotifier.subscribe('accountDeleted', ({transaction, accountId}) =>
      queries.detachSnapshots(transaction, accountId),
    );
  }

  /** Never rejects: see `loadState`. */
  async loadSnapshots(): Promise<void> {
    const {account, database} = this.dependencies;
    const snapshots = await queries.listSnapshots(database, account.accountId).catch(() => null);
    runInAction(() => {
      this.snapshots = snapshots ?? [];
      this.loadState = snapshots ? 'loaded' : 'failed';
    });
  }

  /** Resolves once the snapshot is committed. */
  async saveSnapshot(snapshot: ObdSnapshot): Promise<void> {
    const {account, database, uploadQueue} = this.dependencies;
    const {accountId} = account;
    await database.runTransaction(async transaction => {
      await queries.saveSnapshot(transaction, accountId, snapshot);
      if (accountId !== null) {
        const job = {accountId, kind: 'obd_snapshot', entityId: snapshot.id} as const;
        await uploadQueue.enqueueJob(transaction, job);
      }
    });
    await this.loadSnapshots();
  }

  private async uploadSnapshot(id: string, signal: AbortSignal): Promise<void> {
    const {api, database} = this.dependencies;
    const snapshot = await queries.findSnapshot(database, id);
    if (snapshot) {
      await api.callEndpoint(obdEndpoints.uploadSnapshot, {body: snapshot, signal});
    }
  }

  private async restoreSnapshots({accountId, signal}: RestoreContext): Promise<void> {
    const {api, database} = this.dependencies;
    const snapshots = await fetchAllPages(cursor =>
      api.callEndpoint(obdEndpoints.listSnapshots, {query: {cursor}, signal}),
    );
    await database.runTransaction(async transaction => {
      // The account may have been deleted during the download.
      if (signal.aborted) {
        return;
      }
      for (const snapshot of snapshots) {
        await queries.saveSnapshot(transaction, accountId, snapshot);
      }
    });
    await this.loadSnapshots();
  }
}
