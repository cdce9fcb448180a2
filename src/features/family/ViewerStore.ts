import {
  familyEndpoints,
  type Invite,
  type Viewer,
  type ViewerList,
} from '@dashcam/core/api/familyEndpoints';
import {hasFeature} from '@dashcam/core/plans/entitlement';
import {makeAutoObservable, observableRef} from 'mobx';

import {RequestSequence} from '../../concurrency/RequestSequence';
import {ServerClock} from '../account/ServerClock';
import {type FamilyDependencies, REQUEST_TIMEOUT_MS} from './familyDependencies';

/** Bounds how long an invite from the account's other phone goes unnoticed. */
const MAX_LIST_AGE_MS = 5 * 60_000;

/** The people who can see this account. */
export class ViewerStore {
  /** `null` until the server has answered. */
  viewers: Viewer[] | null = null;
  /** A code that this account issued can still be used. */
  hasOpenInvite = false;
  hasRefreshFailed = false;

  /** The owner of the running trip; `null` for a guest trip. */
  private tripAccountId: string | null = null;
  private serverClock: ServerClock | null = null;
  /** The server's time until which nobody is expected to join, unless an invite is open. */
  private freshUntil = 0;
  private readonly requests = new RequestSequence();

  constructor(private readonly dependencies: FamilyDependencies) {
    makeAutoObservable<this, 'dependencies' | 'serverClock' | 'freshUntil' | 'requests'>(this, {
      viewers: observableRef,
      dependencies: false,
      serverClock: false,
      freshUntil: false,
      requests: false,
    });
  }

  get hasPlan(): boolean {
    return hasFeature(this.dependencies.account.entitlement.tier, 'familyLive');
  }

  get isSharing(): boolean {
    return this.hasPlan && this.dependencies.account.canUpload;
  }

  /** False for a trip that began before sign-in, until it is backed up to the account. */
  get isSharingTrip(): boolean {
    return this.isSharing && this.tripAccountId === this.dependencies.account.accountId;
  }

  /** The viewers who are sent the running trip's position. */
  get activeViewers(): Viewer[] {
    return this.isSharingTrip ? (this.viewers ?? []) : [];
  }

  setTripAccountId(accountId: string | null): void {
    this.tripAccountId = accountId;
  }

  /** An estimate from the last response; the phone's time before the first. */
  getServerTimestamp(): number {
    return (this.serverClock ?? this.dependencies.clock).getTimestamp();
  }

  /** Never rejects. */
  async refreshViewers(): Promise<void> {
    const {api} = this.dependencies;
    await this.loadViewerList(() =>
      api.callEndpoint(familyEndpoints.listViewers, {timeoutMs: REQUEST_TIMEOUT_MS}),
    );
  }

  /** Never rejects. */
  async refreshViewersIfStale(): Promise<void> {
    if (this.hasOpenInvite || this.getServerTimestamp() >= this.freshUntil) {
      await this.refreshViewers();
    }
  }

  /** Runs any request that answers with the list. Never rejects. */
  async loadViewerList(fetchList: () => Promise<ViewerList>): Promise<void> {
    const requestId = this.requests.issueRequestId();
    const list = await fetchList().catch(() => null);
    if (list !== null && this.requests.acceptResponse(requestId)) {
      this.setList(list);
    } else if (this.requests.isPending(requestId)) {
      this.markRefreshFailed();
    }
  }

  async createInvite(): Promise<Invite> {
    const invite = await this.dependencies.api.callEndpoint(familyEndpoints.createInvite, {});
    this.setHasOpenInvite(true);
    return invite;
  }

  async cancelInvites(): Promise<void> {
    await this.dependencies.api.callEndpoint(familyEndpoints.cancelInvites, {});
    this.setHasOpenInvite(false);
  }

  /** The viewer stays listed until the server confirms, because until then they can still see. */
  async removeViewer(grantId: string): Promise<void> {
    await this.dependencies.api.callEndpoint(familyEndpoints.deleteGrant, {params: {grantId}});
    this.dropViewer(grantId);
  }

  clearViewers(): void {
    this.requests.discardPendingRequests();
    this.viewers = null;
    this.hasOpenInvite = false;
    this.hasRefreshFailed = false;
    this.freshUntil = 0;
  }

  private setList({viewers, hasOpenInvite, serverTimestamp}: ViewerList): void {
    const {clock} = this.dependencies;
    this.viewers = viewers;
    this.hasRefreshFailed = false;
    this.hasOpenInvite = hasOpenInvite;
    this.freshUntil = serverTimestamp + MAX_LIST_AGE_MS;
    this.serverClock = new ServerClock(clock, {
      serverTimestamp,
      deviceTimestamp: clock.getTimestamp(),
    });
  }

  private markRefreshFailed(): void {
    this.hasRefreshFailed = true;
    this.freshUntil = 0;
  }

  /** The list becomes stale, because a code may have been used since the last response. */
  private setHasOpenInvite(hasOpenInvite: boolean): void {
    this.requests.discardPendingRequests();
    this.hasOpenInvite = hasOpenInvite;
    this.freshUntil = 0;
  }

  /** The server cancels the open invites with a removal. */
  private dropViewer(grantId: string): void {
    this.setHasOpenInvite(false);
    this.viewers = this.viewers?.filter(viewer => viewer.grantId !== grantId) ?? null;
  }
}
