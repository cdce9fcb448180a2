import {makeAutoObservable, runInAction} from 'mobx';

import {SerialQueue} from '../../concurrency/SerialQueue';
import type {SecureStore} from '../../platform/secureStore';

/** Holds the account id and the token, separated by a space. */
const SESSION_KEY = 'session';
/** Holds tokens, separated by spaces. */
const RETIRED_TOKENS_KEY = 'retired_tokens';

/**
 * The bearer token. It is stored with its account id, so it never serves another account. A retired
 * token is one that this phone no longer uses and the server has yet to revoke.
 */
export class SessionStore {
  token: string | null = null;

  private readonly retiredTokenChanges = new SerialQueue();

  constructor(private readonly secureStore: SecureStore) {
    makeAutoObservable<this, 'secureStore' | 'retiredTokenChanges'>(this, {
      secureStore: false,
      retiredTokenChanges: false,
    });
  }

  /**
   * Loads the token of `accountId` and retires any other. The iOS keychain outlives a reinstall,
   * which must start as a guest.
   */
  async loadToken(accountId: string | null): Promise<void> {
    const session = await this.readSession();
    if (session?.accountId === accountId) {
      runInAction(() => (this.token = session.token));
    } else {
      await this.retireToken();
    }
  }

  async saveToken(accountId: string, token: string): Promise<void> {
    await this.secureStore.setItem(SESSION_KEY, `${accountId} ${token}`);
    runInAction(() => (this.token = token));
  }

  deleteToken(): Promise<void> {
    this.token = null;
    return this.secureStore.deleteItem(SESSION_KEY);
  }

  /** A late refusal of an earlier session's token leaves the current one alone. */
  async discardRevokedToken(revokedToken: string): Promise<void> {
    if (revokedToken === this.token) {
      await this.deleteToken();
    }
  }

  async retireToken(): Promise<void> {
    this.token = null;
    const session = await this.readSession();
    if (session !== null) {
      await this.updateRetiredTokens(tokens => [...tokens, session.token]);
      await this.deleteToken();
    }
  }

  async listRetiredTokens(): Promise<string[]> {
    return (await this.secureStore.getItem(RETIRED_TOKENS_KEY))?.split(' ') ?? [];
  }

  deleteRetiredToken(revokedToken: string): Promise<void> {
    return this.updateRetiredTokens(tokens => tokens.filter(token => token !== revokedToken));
  }

  private async readSession(): Promise<{accountId: string; token: string} | null> {
    const [accountId, token] = (await this.secureStore.getItem(SESSION_KEY))?.split(' ') ?? [];
    return accountId && token ? {accountId, token} : null;
  }

  private updateRetiredTokens(getNewTokens: (tokens: string[]) => string[]): Promise<void> {
    return this.retiredTokenChanges.enqueueOperation(async () => {
      const tokens = getNewTokens(await this.listRetiredTokens());
      await (tokens.length > 0
        ? this.secureStore.setItem(RETIRED_TOKENS_KEY, tokens.join(' '))
        : this.secureStore.deleteItem(RETIRED_TOKENS_KEY));
    });
  }
}
