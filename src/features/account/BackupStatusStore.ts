import {makeAutoObservable, observableRef, reaction, runInAction} from 'mobx';

import {coalesceCalls} from '../../concurrency/coalesceCalls';
import {logFailure} from '../../concurrency/logFailure';
import type {Database} from '../../database/Database';
import type {Unsubscribe} from '../../platform/subscription';
import type {CloudRestore} from '../sync/CloudRestore';
import type {NetworkStore} from '../sync/NetworkStore';
import {countJobs, countUnsentEvents, type UploadJobCount} from '../sync/uploadJobQueries';
import type {UploadQueue} from '../sync/UploadQueue';
import {countGuestTrips} from './accountQueries';
import type {AccountStore} from './AccountStore';

/** Each has a message under `account.backup`. */
export type BackupState =
  | 'paused'
  | 'turned_off'
  | 'offline'
  | 'uploading'
  | 'failed'
  | 'restoring'
  | 'restore_failed'
  | 'waiting_for_wifi'
  | 'complete';

interface BackupCounts {
  jobCounts: UploadJobCount[];
  unsentEventCount: number;
  guestTripCount: number;
}

interface BackupStatusDependencies {
  database: Database;
  account: Pick<AccountStore, 'accountId' | 'hasSession' | 'canUpload'>;
  network: Pick<NetworkStore, 'isOnline'>;
  uploadQueue: UploadQueue;
  cloudRestore: CloudRestore;
}

/** Sums up the current account's backup. Counting reads the whole backlog, so it runs on demand. */
export class BackupStatusStore {
  /** `null` until the first read. */
  counts: BackupCounts | null = null;

  /** A transaction that enqueues a thousand jobs causes two reads. */
  private readonly requestRead = coalesceCalls(() =>
    logFailure('Counting upload jobs', this.readCounts()),
  );

  constructor(private readonly dependencies: BackupStatusDependencies) {
    makeAutoObservable<this, 'dependencies' | 'requestRead'>(this, {
      dependencies: false,
      requestRead: false,
      counts: observableRef,
    });
  }

  get itemCount(): number {
    return (this.counts?.jobCounts ?? []).reduce((sum, {jobCount}) => sum + jobCount, 0);
  }

  get state(): BackupState {
    const {account, cloudRestore, network, uploadQueue} = this.dependencies;
    const jobCounts = this.counts?.jobCounts ?? [];
    if (!account.canUpload) {
      return account.hasSession ? 'turned_off' : 'paused';
    }
    if (!network.isOnline) {
      return this.itemCount > 0 ? 'offline' : 'complete';
    }
    if (jobCounts.some(({kind, state}) => state === 'pending' && uploadQueue.canRunKind(kind))) {
      return 'uploading';
    }
    if (jobCounts.some(({state}) => state !== 'pending')) {
      return 'failed';
    }
    if (cloudRestore.state !== 'idle') {
      return cloudRestore.state === 'restoring' ? 'restoring' : 'restore_failed';
    }
    return this.itemCount > 0 ? 'waiting_for_wifi' : 'complete';
  }

  /** Keeps `counts` current until the returned function is called. */
  observeCounts(): Unsubscribe {
    const {account, uploadQueue} = this.dependencies;
    return reaction(() => [account.accountId, uploadQueue.revision], this.requestRead, {
      fireImmediately: true,
    });
  }

  retryBackup(): void {
    this.dependencies.uploadQueue.retryAllJobs();
    void this.dependencies.cloudRestore.restoreAll();
  }

  private readCounts(): Promise<void> {
    const {account, database} = this.dependencies;
    return database.runTransaction(async transaction => {
      const {accountId} = account;
      const counts = {
        jobCounts: await countJobs(transaction, accountId),
        unsentEventCount: await countUnsentEvents(transaction, accountId),
        guestTripCount: await countGuestTrips(transaction),
      };
      runInAction(() => (this.counts = counts));
    });
  }
}
