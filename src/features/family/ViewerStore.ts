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
  hasRefreshFailed = false;

  private serverClock: ServerClock | null = null;
  /** The server's time until which nobody is expected to join. */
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

  /** The viewers who are sent this phone's position during a trip. */
  get activeViewers(): Viewer[] {
    return this.isSharing ? (this.viewers ?? []) : [];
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
    if (this.getServerTimestamp() >= this.freshUntil) {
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
    this.requests.discardPendingRequests();
    this.freshUntil = 0;
    return invite;
  }

  /** The viewer stays listed until the server confirms, because until then they can still see. */
  async removeViewer(grantId: string): Promise<void> {
    await this.dependencies.api.callEndpoint(familyEndpoints.deleteGrant, {params: {grantId}});
    this.dropViewer(grantId);
  }

  clearViewers(): void {
    this.requests.discardPendingRequests();
    this.viewers = null;
    this.hasRefreshFailed = false;
    this.freshUntil = 0;
  }

  private setList({viewers, hasOpenInvite, serverTimestamp}: ViewerList): void {
    const {clock} = this.dependencies;
    this.viewers = viewers;
    this.hasRefreshFailed = false;
    this.freshUntil = hasOpenInvite ? 0 : serverTimestamp + MAX_LIST_AGE_MS;
    this.serverClock = new ServerClock(clock, {
      serverTimestamp,
      deviceTimestamp: clock.getTimestamp(),
    });
  }

  private markRefreshFailed(): void {
    this.hasRefreshFailed = true;
    this.freshUntil = 0;
  }

  private dropViewer(grantId: string): void {
    this.requests.discardPendingRequests();
    this.viewers = this.viewers?.filter(viewer => viewer.grantId !== grantId) ?? null;
  }
}
