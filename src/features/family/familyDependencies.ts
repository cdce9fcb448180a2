import type {Clock} from '../../platform/clock';
import type {AccountStore} from '../account/AccountStore';
import type {ApiClient} from '../sync/ApiClient';

export interface FamilyDependencies {
  api: ApiClient;
  account: AccountStore;
  clock: Clock;
}

/** Shorter than the 15 s between positions, so that a stalled request delays no later one. */
export const REQUEST_TIMEOUT_MS = 10_000;
