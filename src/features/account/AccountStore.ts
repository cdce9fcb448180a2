import {type Account, accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {type Entitlement, getEntitlement, getTrialDaysLeft} from '@dashcam/core/plans/entitlement';
import {hasBackupConsent} from '@dashcam/core/privacy/consent';
import {computedStruct, makeAutoObservable, observableRef} from 'mobx';
import type {z} from 'zod';

import type {BackgroundTimers} from '../../concurrency/BackgroundTimers';
import {logFailure} from '../../concurrency/logFailure';
import {SerialQueue} from '../../concurrency/SerialQueue';
import type {Database} from '../../database/Database';
import {readPreference, writePreference} from '../../database/preferenceQueries';
import type {Clock} from '../../platform/clock';
import type {Unsubscribe} from '../../platform/subscription';
import type {ApiClient} from '../sync/ApiClient';
import {ServerClock, timeSampleSchema} from './ServerClock';
import type {SessionStore} from './SessionStore';

const PREFERENCE_KEY = 'account';
const TIME_UPDATE_INTERVAL_MS = 60_000;

const cachedAccountSchema = accountEndpoints.getAccount.response.extend(timeSampleSchema.shape);

type CachedAccount = z.infer<typeof cachedAccountSchema>;

interface AccountResponse {
  account: Account;
  serverTimestamp: number;
}

interface AccountStoreDependencies {
  database: Database;
  api: ApiClient;
  session: SessionStore;
  clock: Clock;
  timers: BackgroundTimers;
}

/** The phone's current account and its entitlement, cached so that both work offline. */
export class AccountStore {
  /** An estimate of the server's time, updated once a minute. The phone's time for a guest. */
  serverTimestamp = 0;

  private cache: CachedAccount | null = null;
  private serverClock: ServerClock | null = null;
  private cancelTimeUpdate: Unsubscribe | null = null;
  private readonly changes = new SerialQueue();

  private constructor(private readonly dependencies: AccountStoreDependencies) {
    makeAutoObservable<
      this,
      'dependencies' | 'cache' | 'serverClock' | 'cancelTimeUpdate' | 'changes'
    >(this, {
      dependencies: false,
      cache: observableRef,
      serverClock: false,
      cancelTimeUpdate: false,
      changes: false,
      entitlement: computedStruct,
    });
  }

  static async load(dependencies: AccountStoreDependencies): Promise<AccountStore> {
    const store = new AccountStore(dependencies);
    store.setCache(
      await readPreference(dependencies.database, PREFERENCE_KEY, cachedAccountSchema),
    );
    await store.loadSession();
    return store;
  }

  /** `null` for a guest. */
  get profile(): Account | null {
    return this.cache?.account ?? null;
  }

  get accountId(): string | null {
    return this.profile?.id ?? null;
  }

  get email(): string | null {
    return this.profile?.email ?? null;
  }

  /** False for a guest, and after a revocation: then the account stays and its uploads wait. */
  get hasSession(): boolean {
    return this.cache !== null && this.dependencies.session.token !== null;
  }

  get hasBackupConsent(): boolean {
    return this.profile !== null && hasBackupConsent(this.profile);
  }

  /** The one gate for sending this account's recordings and position to the cloud. */
  get canUpload(): boolean {
    return this.hasSession && this.hasBackupConsent;
  }

  get entitlement(): Entitlement {
    return getEntitlement(this.profile, this.serverTimestamp);
  }

  get trialDaysLeft(): number {
    return this.profile ? getTrialDaysLeft(this.profile.trialEndsAt, this.serverTimestamp) : 0;
  }

  /** The time in the server's last response. Unlike the estimate, it is never ahead. */
  get confirmedServerTimestamp(): number {
    return this.cache?.serverTimestamp ?? 0;
  }

  /** Resolves to false when the server could not be asked; the cached values then stay. */
  async refreshAccount(): Promise<boolean> {
    this.updateServerTimestamp();
    try {
      await this.loadSession();
      const earlierCache = this.cache;
      const response = await this.dependencies.api.callEndpoint(accountEndpoints.getAccount, {});
      // A slow response must not undo a purchase or a consent that was confirmed meanwhile.
      if (
        this.cache === earlierCache ||
        response.serverTimestamp >= this.confirmedServerTimestamp
      ) {
        await this.updateAccount(response);
      }
      return true;
    } catch {
      return false;
    }
  }

  /** Takes any response that carries the account. One for an earlier account is ignored. */
  updateAccount(response: AccountResponse): Promise<void> {
    return this.changes.enqueueOperation(async () => {
      if (response.account.id === this.accountId) {
        await this.saveCache(response);
      }
    });
  }

  /** The token is out of use while the account changes, so no request mixes two accounts. */
  startSession({token, ...response}: AccountResponse & {token: string}): Promise<void> {
    const {session} = this.dependencies;
    return this.changes.enqueueOperation(async () => {
      await session.deleteToken();
      await this.saveCache(response);
      await session.saveToken(response.account.id, token);
    });
  }

  endSession(): Promise<void> {
    const {database, session} = this.dependencies;
    return this.changes.enqueueOperation(async () => {
      await writePreference(database, PREFERENCE_KEY, null);
      this.setCache(null);
      await session.retireToken();
    });
  }

  /** The keychain is unreadable until the phone's first unlock, so each refresh tries again. */
  private async loadSession(): Promise<void> {
    const {session} = this.dependencies;
    if (session.token === null) {
      const loading = this.changes.enqueueOperation(() => session.loadToken(this.accountId));
      await logFailure('Reading the session token', loading);
    }
  }

  private async saveCache(response: AccountResponse): Promise<void> {
    const {database, clock} = this.dependencies;
    const cache = {...response, deviceTimestamp: clock.getTimestamp()};
    await writePreference(database, PREFERENCE_KEY, cache);
    this.setCache(cache);
  }

  private setCache(cache: CachedAccount | null): void {
    this.cache = cache;
    this.serverClock = cache && new ServerClock(this.dependencies.clock, cache);
    this.updateServerTimestamp();
  }

  private updateServerTimestamp(): void {
    const {clock, timers} = this.dependencies;
    this.serverTimestamp = (this.serverClock ?? clock).getTimestamp();
    this.cancelTimeUpdate?.();
    this.cancelTimeUpdate =
      this.cache && timers.setTimeout(() => this.updateServerTimestamp(), TIME_UPDATE_INTERVAL_MS);
  }
}
