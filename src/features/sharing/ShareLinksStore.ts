import {linkEndpoints, type ShareLink} from '@dashcam/core/api/linkEndpoints';
import {makeAutoObservable, observableRef, runInAction} from 'mobx';

import {logFailure} from '../../concurrency/logFailure';
import {SerialQueue} from '../../concurrency/SerialQueue';
import type {Clock} from '../../platform/clock';
import type {ShareSheet} from '../../platform/shareSheet';
import type {AccountStore} from '../account/AccountStore';
import type {SettingsStore} from '../settings/SettingsStore';
import type {ApiClient} from '../sync/ApiClient';
import {hasErrorCode} from '../sync/requestErrors';
import type {UploadQueue} from '../sync/UploadQueue';
import type {LinkDraft} from './LinkDraft';

const API_FAILURES = ['plan_required', 'quota_exceeded'] as const;

/** Each has a message under `sharing.failures`. */
type CreationFailure = (typeof API_FAILURES)[number] | 'route_not_uploaded' | 'request_failed';

interface ShareLinksDependencies {
  api: ApiClient;
  account: Pick<AccountStore, 'serverTimestamp' | 'refreshAccount'>;
  uploadQueue: Pick<UploadQueue, 'flushJobs'>;
  settings: Pick<SettingsStore, 'values'>;
  platform: {clock: Clock; shareSheet: ShareSheet};
}

/** One account's share links. The server is their only record. */
export class ShareLinksStore {
  hasLoadFailed = false;
  creationStep: 'uploading' | 'creating' | null = null;
  creationFailure: CreationFailure | null = null;

  private links: ShareLink[] | null = null;
  /** Keeps a slow list response from undoing a later creation or cancellation. */
  private readonly requests = new SerialQueue();

  constructor(private readonly dependencies: ShareLinksDependencies) {
    makeAutoObservable<this, 'dependencies' | 'links' | 'requests'>(this, {
      dependencies: false,
      links: observableRef,
      requests: false,
    });
  }

  /** Newest first; `null` until they have loaded. */
  get activeLinks(): ShareLink[] | null {
    const {serverTimestamp} = this.dependencies.account;
    return this.links?.filter(link => link.expiresAt > serverTimestamp) ?? null;
  }

  async loadLinks(): Promise<void> {
    this.hasLoadFailed = false;
    try {
      await this.requests.enqueueOperation(async () =>
        this.setLinks(await this.dependencies.api.callEndpoint(linkEndpoints.listLinks, {})),
      );
    } catch {
      runInAction(() => (this.hasLoadFailed = true));
    }
  }

  /** Uploads the queued route, creates the link and opens the share sheet. Never rejects. */
  async createLink({scope, expiry}: Pick<LinkDraft, 'scope' | 'expiry'>): Promise<void> {
    const {api, account, uploadQueue, settings, platform} = this.dependencies;
    if (this.creationStep !== null) {
      return;
    }
    const {unitSystem} = settings.values;
    const body = {...scope, expiry, unitSystem, timeZone: platform.clock.getTimeZone()};
    try {
      this.setCreationState('uploading');
      if (!(await uploadQueue.flushJobs('route'))) {
        this.setCreationState(null, 'route_not_uploaded');
        return;
      }
      this.setCreationState('creating');
      const link = await this.requests.enqueueOperation(() =>
        api.callEndpoint(linkEndpoints.createLink, {body}),
      );
      this.setLinks([link, ...(this.links ?? [])]);
      this.setCreationState(null);
      await this.shareLink(link);
    } catch (error) {
      const failure = API_FAILURES.find(code => hasErrorCode(error, code)) ?? 'request_failed';
      this.setCreationState(null, failure);
      // The plan may have lapsed, or the link may exist although its response was lost.
      await Promise.all([account.refreshAccount(), this.loadLinks()]);
    }
  }

  shareLink({url}: ShareLink): Promise<void> {
    return logFailure('Sharing a link', this.dependencies.platform.shareSheet.shareText(url));
  }

  /** Rejects, keeping the link listed, unless the server confirms the cancellation. */
  async cancelLink({id: linkId}: ShareLink): Promise<void> {
    await this.requests.enqueueOperation(() =>
      this.dependencies.api.callEndpoint(linkEndpoints.cancelLink, {params: {linkId}}),
    );
    this.setLinks(this.links?.filter(link => link.id !== linkId) ?? null);
  }

  private setLinks(links: ShareLink[] | null): void {
    this.links = links;
  }

  private setCreationState(
    step: ShareLinksStore['creationStep'],
    failure: CreationFailure | null = null,
  ): void {
    this.creationStep = step;
    this.creationFailure = failure;
  }
}
