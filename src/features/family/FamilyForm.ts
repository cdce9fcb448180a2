import {accountEndpoints, displayNameSchema} from '@dashcam/core/api/accountEndpoints';
import {type Invite, inviteCodeSchema} from '@dashcam/core/api/familyEndpoints';
import {makeAutoObservable, runInAction} from 'mobx';

import {type AccountFailure, getAccountFailure} from '../account/accountFailure';
import type {AccountStore} from '../account/AccountStore';
import type {ApiClient} from '../sync/ApiClient';
import type {NetworkStore} from '../sync/NetworkStore';
import {hasErrorCode} from '../sync/requestErrors';
import type {FamilyServices} from './createFamilyServices';
import {extractInviteCode} from './inviteCode';

const CODE_FAILURES = ['invalid_code', 'own_invite'] as const;
const INVITE_FAILURES = ['quota_exceeded', 'plan_required', 'rate_limited'] as const;

interface FamilyFormDependencies {
  api: ApiClient;
  account: AccountStore;
  network: NetworkStore;
  family: FamilyServices;
}

/** The state of a sheet that invites, follows or renames. Each saves the display name first. */
export class FamilyForm {
  displayName: string;
  code = '';
  invite: Invite | null = null;
  isSubmitting = false;
  isNameInvalid = false;
  /** These two have a message under `family.failures`. */
  codeFailure: (typeof CODE_FAILURES)[number] | 'malformed_code' | null = null;
  inviteFailure: (typeof INVITE_FAILURES)[number] | null = null;
  requestFailure: AccountFailure | null = null;

  constructor(private readonly dependencies: FamilyFormDependencies) {
    this.displayName = this.savedName ?? '';
    makeAutoObservable<this, 'dependencies'>(this, {dependencies: false});
  }

  get isNameRequired(): boolean {
    return this.savedName === null;
  }

  private get savedName(): string | null {
    return this.dependencies.account.profile?.displayName ?? null;
  }

  setDisplayName(displayName: string): void {
    this.displayName = displayName;
    this.isNameInvalid = false;
  }

  setCode(text: string): void {
    this.code = extractInviteCode(text);
    this.codeFailure = null;
  }

  /** Resolves to whether the server saved the name. */
  renameAccount(): Promise<boolean> {
    return this.submitForm({savesName: true}, async () => undefined);
  }

  async createInvite(): Promise<void> {
    await this.submitForm({savesName: this.isNameRequired}, async () => {
      const invite = await this.dependencies.family.viewers.createInvite();
      runInAction(() => (this.invite = invite));
    });
  }

  /** Resolves to whether the account now follows the code's owner. */
  async acceptInvite(): Promise<boolean> {
    const {data: code} = inviteCodeSchema.safeParse(this.code);
    if (code === undefined) {
      this.codeFailure = 'malformed_code';
      return false;
    }
    return this.submitForm({savesName: this.isNameRequired}, () =>
      this.dependencies.family.following.acceptInvite(code),
    );
  }

  private async submitForm(
    {savesName}: {savesName: boolean},
    sendRequest: () => Promise<void>,
  ): Promise<boolean> {
    const {api, account} = this.dependencies;
    const {data: displayName} = displayNameSchema.safeParse(this.displayName);
    this.isNameInvalid = savesName && displayName === undefined;
    if (this.isSubmitting || this.isNameInvalid) {
      return false;
    }
    this.isSubmitting = true;
    this.codeFailure = this.inviteFailure = this.requestFailure = null;
    try {
      if (savesName) {
        await account.updateAccount(
          await api.callEndpoint(accountEndpoints.updateAccount, {body: {displayName}}),
        );
      }
      await sendRequest();
      return true;
    } catch (error) {
      this.setFailure(error);
      return false;
    } finally {
      runInAction(() => (this.isSubmitting = false));
    }
  }

  private setFailure(error: unknown): void {
    this.codeFailure = CODE_FAILURES.find(code => hasErrorCode(error, code)) ?? null;
    this.inviteFailure = INVITE_FAILURES.find(code => hasErrorCode(error, code)) ?? null;
    if (this.codeFailure === null && this.inviteFailure === null) {
      this.requestFailure = getAccountFailure(error, this.dependencies.network.isOnline);
    }
  }
}
