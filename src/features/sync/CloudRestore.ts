import {makeAutoObservable, reaction, runInAction} from 'mobx';

import type {Clock} from '../../platform/clock';
import type {AccountStore} from '../account/AccountStore';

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
  account: Pick<AccountStore, 'accountId' | 'hasSession'>;
  clock: Pick<Clock, 'getTimestamp'>;
}

/** Brings the account's cloud records to this phone, by running each feature's restorer. */
export class CloudRestore {
  state: 'idle' | 'restoring' | 'failed' = 'idle';

  private readonly restorers: Restorer[] = [];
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

  /** Restorers run in order of registration, that of the trips first. `isUrgent` goes ahead of it. */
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
}
