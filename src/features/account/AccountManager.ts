import {type Account, accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import type {Language} from '@dashcam/core/language';
import {CONSENT_VERSION} from '@dashcam/core/privacy/consent';

import {logFailure} from '../../concurrency/logFailure';
import type {Database, QueryExecutor} from '../../database/Database';
import type {SettingsStore} from '../settings/SettingsStore';
import type {ApiClient} from '../sync/ApiClient';
import {hasErrorCode} from '../sync/requestErrors';
import type {SyncNotifier} from '../sync/SyncNotifier';
import {deleteAccountJobs} from '../sync/uploadJobQueries';
import {
  assignGuestTrips,
  countGuestTrips,
  deleteKnownAccount,
  findKnownAccountId,
  saveKnownAccount,
  unassignTrips,
} from './accountQueries';
import type {AccountStore} from './AccountStore';
import type {SessionStore} from './SessionStore';

/** Deleting an account also deletes its files. */
const DELETION_TIMEOUT_MS = 60_000;

/** Leaving the account during a trip would strand that trip's uploads. */
export class TripActiveError extends Error {
  constructor() {
    super('The account cannot change while a trip is active');
  }
}

interface AccountManagerDependencies {
  database: Database;
  api: ApiClient;
  account: AccountStore;
  session: SessionStore;
  settings: Pick<SettingsStore, 'values'>;
  syncNotifier: SyncNotifier;
  isTripActive: () => boolean;
}

/** Signs in and out, deletes the account, and moves trips between a guest and an account. */
export class AccountManager {
  constructor(private readonly dependencies: AccountManagerDependencies) {}

  /** Observable. */
  get canLeaveAccount(): boolean {
    return !this.dependencies.isTripActive();
  }

  async requestSignInCode(email: string, language: Language): Promise<void> {
    const {api} = this.dependencies;
    this.assertCanSignIn(email);
    await api.callEndpoint(accountEndpoints.requestSignInCode, {body: {email, language}});
  }

  /** Also records the consent to cloud backup, which the sign-in screen states. */
  async signIn(email: string, code: string): Promise<void> {
    const {api, account, settings} = this.dependencies;
    this.assertCanSignIn(email);
    const session = await api.callEndpoint(accountEndpoints.verifySignInCode, {
      body: {
        email,
        code,
        vehicleType: settings.values.vehicleType,
        consentVersion: CONSENT_VERSION,
      },
    });
    await this.saveAccountEmail(session.account);
    await account.startSession(session);
  }

  /** Call it when the email changes, or a new account with the earlier one would take the trips. */
  saveAccountEmail({id, email}: Account): Promise<void> {
    return this.dependencies.database.runTransaction(async transaction => {
      // A new id for a known email means that the earlier account was deleted from elsewhere.
      const knownAccountId = await findKnownAccountId(transaction, email);
      if (knownAccountId !== null && knownAccountId !== id) {
        await this.releaseLocalData(transaction, knownAccountId);
      }
      await saveKnownAccount(transaction, email, id);
    });
  }

  /** Works offline. The account's trips and queued uploads stay, hidden until it signs in again. */
  async signOut(): Promise<void> {
    this.assertCanLeaveAccount();
    await this.dependencies.account.endSession();
    void this.revokeRetiredTokens();
  }

  /** Never rejects. A token that the server could not be told of stays for the next call. */
  async revokeRetiredTokens(): Promise<void> {
    const {api, session} = this.dependencies;
    for (const token of await session.listRetiredTokens().catch(() => [])) {
      const isRevoked = await api.callEndpoint(accountEndpoints.signOut, {token}).then(
        () => true,
        (error: unknown) => hasErrorCode(error, 'unauthorized'),
      );
      if (isRevoked) {
        await logFailure('Deleting a revoked token', session.deleteRetiredToken(token));
      }
    }
  }

  /** Nothing changes on the phone unless the server confirms the deletion. */
  async deleteAccount(): Promise<void> {
    const {api, account, database} = this.dependencies;
    const accountId = this.requireAccountId();
    this.assertCanLeaveAccount();
    await api.callEndpoint(accountEndpoints.deleteAccount, {timeoutMs: DELETION_TIMEOUT_MS});
    await database.runTransaction(transaction => this.releaseLocalData(transaction, accountId));
    await account.endSession();
  }

  countGuestTrips(): Promise<number> {
    return countGuestTrips(this.dependencies.database);
  }

  /** Gives every guest trip to the current account, and queues the uploads of its records. */
  async adoptGuestTrips(): Promise<void> {
    const {database, syncNotifier} = this.dependencies;
    const accountId = this.requireAccountId();
    const adoptedTripIds = await database.runTransaction(async transaction => {
      const tripIds = await assignGuestTrips(transaction, accountId);
      await syncNotifier.notifyListeners('guestTripsAdopted', {transaction, accountId, tripIds});
      return tripIds;
    });
    await syncNotifier.notifyListeners('adoptionCommitted', {accountId, tripIds: adoptedTripIds});
  }

  private async releaseLocalData(transaction: QueryExecutor, accountId: string): Promise<void> {
    await this.dependencies.syncNotifier.notifyListeners('accountDeleted', {
      transaction,
      accountId,
    });
    await deleteAccountJobs(transaction, accountId);
    await unassignTrips(transaction, accountId);
    await deleteKnownAccount(transaction, accountId);
  }

  private requireAccountId(): string {
    const {accountId} = this.dependencies.account;
    if (accountId === null) {
      throw new Error('The operation requires an account');
    }
    return accountId;
  }

  /** After a revocation, signing in with another email leaves the current account. */
  private assertCanSignIn(email: string): void {
    const currentEmail = this.dependencies.account.email;
    if (currentEmail !== null && currentEmail !== email) {
      this.assertCanLeaveAccount();
    }
  }

  private assertCanLeaveAccount(): void {
    if (!this.canLeaveAccount) {
      throw new TripActiveError();
    }
  }
}
