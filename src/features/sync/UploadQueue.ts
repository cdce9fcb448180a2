import {makeObservable, observable, reaction, runInAction, when} from 'mobx';

import type {BackgroundTimers} from '../../concurrency/BackgroundTimers';
import {coalesceCalls} from '../../concurrency/coalesceCalls';
import {logFailure} from '../../concurrency/logFailure';
import type {Database, QueryExecutor} from '../../database/Database';
import type {Unsubscribe} from '../../platform/subscription';
import type {SettingsStore} from '../settings/SettingsStore';
import type {NetworkStore} from './NetworkStore';
import {classifyFailure} from './retryPolicy';
import {
  isDeletionKind,
  UPLOAD_KINDS,
  type UploadHandler,
  type UploadJob,
  type UploadKind,
  type UploadStatus,
} from './uploadJob';
import * as queries from './uploadJobQueries';

const DATABASE_RETRY_DELAY_MS = 10_000;

/** Observable. Only this account's jobs run. */
interface UploadAccount {
  readonly accountId: string | null;
  readonly hasSession: boolean;
  readonly canUpload: boolean;
}

interface UploadQueueDependencies {
  database: Database;
  timers: BackgroundTimers;
  network: Pick<NetworkStore, 'connectionType'>;
  settings: Pick<SettingsStore, 'values'>;
  account: UploadAccount;
}

interface ActiveJob {
  job: queries.StoredUploadJob;
  abortController: AbortController;
}

/**
 * Runs one job of each kind at a time. A job starts beside running jobs of lower priority, and only
 * when none of higher priority is running.
 */
export class UploadQueue {
  /** Increases whenever a job is added, removed or changes status. */
  revision = 0;

  private readonly handlers = new Map<UploadKind, UploadHandler>();
  private readonly activeJobs = observable.map<UploadKind, ActiveJob>({}, {deep: false});
  private readonly progressByKind = observable.map<UploadKind, number>();
  private readonly resumeMonotonicMsByKind = new Map<UploadKind, number>();
  private readonly requestDispatch = coalesceCalls(() => this.dispatchJobs());
  private cancelDispatchTimer: Unsubscribe | null = null;
  private hadOutage = false;

  constructor(private readonly dependencies: UploadQueueDependencies) {
    makeObservable(this, {revision: observable});
    const {account, network, settings} = dependencies;
    reaction(
      () => [
        network.connectionType,
        settings.values.isWifiOnly,
        account.accountId,
        account.hasSession,
        account.canUpload,
      ],
      () => {
        this.abortJobs(job => !this.canRunJob(job));
        this.restartCycle();
      },
      // The first run also clears due times, which belong to an earlier process's monotonic clock.
      {fireImmediately: true},
    );
  }

  registerHandler(kind: UploadKind, handler: UploadHandler): void {
    this.handlers.set(kind, handler);
    this.requestDispatch();
  }

  /** Adds the job, or makes it run again. Inside a transaction, it starts after the commit. */
  async enqueueJob(executor: QueryExecutor, job: UploadJob): Promise<void> {
    await queries.replaceJob(executor, job);
    this.publishChange();
  }

  async cancelJob(executor: QueryExecutor, kind: UploadKind, entityId: string): Promise<void> {
    await queries.deleteEntityJob(executor, kind, entityId);
    this.abortJobs(job => job.kind === kind && job.entityId === entityId);
    this.publishChange();
  }

  /** Gives the job five new retries, even after a rejection. */
  async retryJob(kind: UploadKind, entityId: string): Promise<void> {
    await queries.resetEntityJob(this.dependencies.database, kind, entityId);
    this.resumeMonotonicMsByKind.delete(kind);
    this.publishChange();
  }

  retryAllJobs(): void {
    this.resetJobs(['pending', 'failed', 'rejected']);
  }

  /** Gives every job that was not rejected five new retries. */
  restartCycle(): void {
    this.resetJobs(['pending', 'failed']);
  }

  /** Observable. From 0 to 1 while the job is running, otherwise `null`. */
  getProgress(kind: UploadKind, entityId: string): number | null {
    const isRunning = this.activeJobs.get(kind)?.job.entityId === entityId;
    return isRunning ? (this.progressByKind.get(kind) ?? 0) : null;
  }

  /** The current account's jobs by entity id. A finished job has no entry. */
  async readJobStatuses(kind: UploadKind): Promise<Map<string, UploadStatus>> {
    const {account, database} = this.dependencies;
    return account.accountId === null
      ? new Map()
      : queries.selectJobStatuses(database, account.accountId, kind);
  }

  /** Resolves to true when no job of `kind` is left to send, and to false once one cannot be sent. */
  async flushJobs(kind: UploadKind): Promise<boolean> {
    this.restartCycle();
    for (;;) {
      const {revision} = this;
      const statuses = [...(await this.readJobStatuses(kind)).values()];
      const unsentStatuses = statuses.filter(status => status.state !== 'rejected');
      if (unsentStatuses.length === 0) {
        return true;
      }
      // One failure is retried after 2 s, which is worth the wait.
      if (!this.canRunKind(kind) || unsentStatuses.some(status => status.failureCount > 1)) {
        return false;
      }
      await when(() => this.revision !== revision);
    }
  }

  /** Observable. Whether the account and the connection let jobs of `kind` run now. */
  canRunKind(kind: UploadKind): boolean {
    const {account, network, settings} = this.dependencies;
    const needsUnmetered =
      this.handlers.get(kind)?.network === 'unmetered' && settings.values.isWifiOnly;
    const hasConnection = needsUnmetered
      ? network.connectionType === 'unmetered'
      : network.connectionType !== 'offline';
    return hasConnection && (isDeletionKind(kind) ? account.hasSession : account.canUpload);
  }

  private canRunJob(job: UploadJob): boolean {
    return job.accountId === this.dependencies.account.accountId && this.canRunKind(job.kind);
  }

  private abortJobs(shouldAbort: (job: UploadJob) => boolean): void {
    for (const {job, abortController} of this.activeJobs.values()) {
      if (shouldAbort(job)) {
        abortController.abort();
      }
    }
  }

  private resetJobs(states: readonly UploadStatus['state'][]): void {
    this.resumeMonotonicMsByKind.clear();
    const reset = queries.resetJobsInStates(this.dependencies.database, states);
    void logFailure('Resetting upload jobs', reset).then(() => this.publishChange());
  }

  private publishChange(): void {
    runInAction(() => this.revision++);
    this.requestDispatch();
  }

  private async dispatchJobs(): Promise<void> {
    const delayMs = await this.dispatchNextJob().catch(() => DATABASE_RETRY_DELAY_MS);
    this.cancelDispatchTimer?.();
    this.cancelDispatchTimer = Number.isFinite(delayMs)
      ? this.dependencies.timers.setTimeout(this.requestDispatch, delayMs)
      : null;
  }

  /** Starts the highest-priority due job. Returns the delay until a higher one becomes due. */
  private async dispatchNextJob(): Promise<number> {
    const {account, database, timers} = this.dependencies;
    const {accountId} = account;
    let minDelayMs = Infinity;
    for (const kind of UPLOAD_KINDS) {
      if (accountId === null || this.activeJobs.has(kind)) {
        break;
      }
      const handler = this.handlers.get(kind);
      const job = handler && (await queries.selectNextJob(database, accountId, kind));
      if (!job || !this.canRunJob(job)) {
        continue;
      }
      const resumeMonotonicMs = this.resumeMonotonicMsByKind.get(kind) ?? 0;
      const delayMs = Math.max(job.dueMonotonicMs, resumeMonotonicMs) - timers.getMonotonicMs();
      if (delayMs <= 0) {
        void this.runJob(job, handler);
        break;
      }
      minDelayMs = Math.min(minDelayMs, delayMs);
    }
    return minDelayMs;
  }

  private async runJob(job: queries.StoredUploadJob, handler: UploadHandler): Promise<void> {
    const abortController = new AbortController();
    const {signal} = abortController;
    const onProgress = (fraction: number): void => {
      runInAction(() => this.progressByKind.set(job.kind, fraction));
    };
    runInAction(() => {
      this.activeJobs.set(job.kind, {job, abortController});
      this.progressByKind.delete(job.kind);
    });
    try {
      await handler.runJob(job, {signal, onProgress});
      await this.recordSuccess(job);
    } catch (error) {
      if (!signal.aborted) {
        await this.recordFailure(job, error);
      }
    }
    runInAction(() => {
      this.activeJobs.delete(job.kind);
      this.publishChange();
    });
  }

  private async recordSuccess(job: queries.StoredUploadJob): Promise<void> {
    await queries.deleteJob(this.dependencies.database, job.id);
    // Regained signal and the end of a server outage report no connection change.
    if (this.hadOutage) {
      this.hadOutage = false;
      this.resetJobs(['failed']);
    }
  }

  private async recordFailure(job: queries.StoredUploadJob, error: unknown): Promise<void> {
    const {database, timers} = this.dependencies;
    const failure = classifyFailure(error, job.failureCount);
    const monotonicMs = timers.getMonotonicMs();
    this.hadOutage ||= failure.isOutage;
    this.resumeMonotonicMsByKind.set(job.kind, monotonicMs + failure.kindDelayMs);
    try {
      await queries.updateJobStatus(
        database,
        job.id,
        failure.status,
        monotonicMs + failure.jobDelayMs,
      );
    } catch {
      // The job is still due, so the kind's delay has to prevent a busy loop.
      this.resumeMonotonicMsByKind.set(job.kind, monotonicMs + DATABASE_RETRY_DELAY_MS);
    }
  }
}
