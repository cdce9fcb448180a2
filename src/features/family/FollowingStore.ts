import {familyEndpoints, type FollowedPerson} from '@dashcam/core/api/familyEndpoints';
import {makeAutoObservable, observableRef} from 'mobx';

import {RequestSequence} from '../../concurrency/RequestSequence';
import type {Unsubscribe} from '../../platform/subscription';
import {type FamilyDependencies, REQUEST_TIMEOUT_MS} from './familyDependencies';

/**
 * How long a response may be shown, counted from the start of its request. A phone that cannot
 * reach the server cannot learn of a removal, so it must forget what it was told.
 */
const RESPONSE_LIFETIME_MS = 15_000;

/** The people whom this account follows. Nothing about them is written to the phone's database. */
export class FollowingStore {
  /** `null` without a response that is still valid. */
  people: FollowedPerson[] | null = null;
  /** The time of the response that `people` is from. */
  serverTimestamp = 0;
  hasRefreshFailed = false;

  private cancelExpiry: Unsubscribe | null = null;
  private readonly requests = new RequestSequence();

  constructor(private readonly dependencies: Omit<FamilyDependencies, 'account'>) {
    makeAutoObservable<this, 'dependencies' | 'cancelExpiry' | 'requests'>(this, {
      people: observableRef,
      dependencies: false,
      cancelExpiry: false,
      requests: false,
    });
  }

  /** Never rejects. */
  async refreshPeople(): Promise<void> {
    const {api, clock} = this.dependencies;
    const requestId = this.requests.issueRequestId();
    const expiryMonotonicMs = clock.getMonotonicMs() + RESPONSE_LIFETIME_MS;
    const response = await api
      .callEndpoint(familyEndpoints.listFollowedPeople, {timeoutMs: REQUEST_TIMEOUT_MS})
      .catch(() => null);
    if (response !== null && this.requests.acceptResponse(requestId)) {
      this.setPeople(response.people, response.serverTimestamp, expiryMonotonicMs);
    } else if (this.requests.isPending(requestId)) {
      this.markRefreshFailed();
    }
  }

  async acceptInvite(code: string): Promise<void> {
    await this.dependencies.api.callEndpoint(familyEndpoints.acceptInvite, {body: {code}});
    await this.refreshPeople();
  }

  async stopFollowing(grantId: string): Promise<void> {
    await this.dependencies.api.callEndpoint(familyEndpoints.deleteGrant, {params: {grantId}});
    this.dropPerson(grantId);
  }

  clearPeople(): void {
    this.requests.discardPendingRequests();
    this.hasRefreshFailed = false;
    this.expirePeople();
  }

  private setPeople(
    people: FollowedPerson[],
    serverTimestamp: number,
    expiryMonotonicMs: number,
  ): void {
    const {clock} = this.dependencies;
    this.people = people;
    this.serverTimestamp = serverTimestamp;
    this.hasRefreshFailed = false;
    this.cancelExpiry?.();
    this.cancelExpiry = clock.setTimeout(
      () => this.expirePeople(),
      expiryMonotonicMs - clock.getMonotonicMs(),
    );
  }

  private expirePeople(): void {
    this.cancelExpiry?.();
    this.people = null;
  }

  private markRefreshFailed(): void {
    this.hasRefreshFailed = true;
  }

  private dropPerson(grantId: string): void {
    this.requests.discardPendingRequests();
    this.people = this.people?.filter(person => person.grantId !== grantId) ?? null;
  }
}
