import {makeAutoObservable, runInAction} from 'mobx';

import type {SecureStore} from '../../platform/secureStore';

const SECURE_STORE_KEY = 'session';

/** The bearer token. It is stored with its account id, so it never serves another account. */
export class SessionStore {
  token: string | null = null;

  constructor(private readonly secureStore: SecureStore) {
    makeAutoObservable<this, 'secureStore'>(this, {secureStore: false});
  }

  /**
   * Loads the token of `accountId` and deletes any other. The iOS keychain outlives a reinstall,
   * which must start as a guest.
   */
  async loadToken(accountId: string | null): Promise<void> {
    const item = await this.secureStore.getItem(SECURE_STORE_KEY);
    const prefix = `${accountId} `;
    if (item?.startsWith(prefix)) {
      runInAction(() => (this.token = item.slice(prefix.length)));
    } else if (item !== null) {
      await this.deleteToken();
    }
  }

  async saveToken(accountId: string, token: string): Promise<void> {
    await this.secureStore.setItem(SECURE_STORE_KEY, `${accountId} ${token}`);
    runInAction(() => (this.token = token));
  }

  deleteToken(): Promise<void> {
    this.token = null;
    return this.secureStore.deleteItem(SECURE_STORE_KEY);
  }

  /** A late refusal of an earlier session's token leaves the current one alone. */
  async discardRevokedToken(revokedToken: string): Promise<void> {
    if (revokedToken === this.token) {
      await this.deleteToken();
    }
  }
}
