import {privacyEndpoints, type PrivacySummary} from '@dashcam/core/api/privacyEndpoints';
import {CONSENT_VERSION} from '@dashcam/core/privacy/consent';
import {makeAutoObservable, observableRef, runInAction} from 'mobx';

import type {Localization} from '../../i18n/Localization';
import {type AccountFailure, getAccountFailure} from '../account/accountFailure';
import type {AccountStore} from '../account/AccountStore';
import type {ApiClient} from '../sync/ApiClient';
import type {NetworkStore} from '../sync/NetworkStore';

interface PrivacyStoreDependencies {
  api: ApiClient;
  account: Pick<AccountStore, 'updateAccount'>;
  network: Pick<NetworkStore, 'isOnline'>;
  localization: Pick<Localization, 'language'>;
}

/** One account's privacy choices. A change takes effect only once the server has confirmed it. */
export class PrivacyStore {
  /** `null` while loading and after a failure: who has access is never shown from memory. */
  summary: PrivacySummary | null = null;
  summaryFailure: AccountFailure | null = null;

  constructor(private readonly dependencies: PrivacyStoreDependencies) {
    makeAutoObservable<this, 'dependencies'>(this, {dependencies: false, summary: observableRef});
  }

  async refreshSummary(): Promise<void> {
    const {api, network} = this.dependencies;
    this.summaryFailure = null;
    try {
      const summary = await api.callEndpoint(privacyEndpoints.getPrivacySummary, {});
      runInAction(() => (this.summary = summary));
    } catch (error) {
      runInAction(() => {
        this.summary = null;
        this.summaryFailure = getAccountFailure(error, network.isOnline);
      });
    }
  }

  async setBackupConsent(isGranted: boolean): Promise<void> {
    const {api, account} = this.dependencies;
    const body = {consentVersion: isGranted ? CONSENT_VERSION : null};
    await account.updateAccount(await api.callEndpoint(privacyEndpoints.updateConsent, {body}));
    await this.refreshSummary();
  }

  async requestEmailChangeCode(email: string): Promise<void> {
    const {api, localization} = this.dependencies;
    const body = {email, language: localization.language};
    await api.callEndpoint(privacyEndpoints.requestEmailChangeCode, {body});
  }

  async changeEmail(email: string, code: string): Promise<void> {
    const {api, account, localization} = this.dependencies;
    const body = {email, code, language: localization.language};
    await account.updateAccount(await api.callEndpoint(privacyEndpoints.changeEmail, {body}));
  }

  async signOutOtherPhones(): Promise<void> {
    await this.dependencies.api.callEndpoint(privacyEndpoints.signOutOtherSessions, {});
    await this.refreshSummary();
  }
}
