import {DAY_MS, MINUTE_MS} from '@dashcam/core/durations';
import {
  getLinkExpiry,
  type LinkExpiry,
  type LinkScope,
  MAX_LINK_LIFETIME_MS,
} from '@dashcam/core/links/linkRules';
import {RECORDING_RETENTION_DAYS} from '@dashcam/core/plans/retention';
import {DateTime} from 'luxon';
import {makeAutoObservable} from 'mobx';

import type {Clock} from '../../platform/clock';
import type {AccountStore} from '../account/AccountStore';

export type Period = Pick<LinkScope, 'fromTimestamp' | 'toTimestamp'>;

type DraftAccount = Pick<AccountStore, 'serverTimestamp' | 'entitlement'>;

function floorToMinute(timestamp: number): number {
  return Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
}

/** The choices for a new link. The period always lies within cloud retention and is never empty. */
export class LinkDraft {
  hidesEnds = true;
  /** The requested period is older than cloud retention, so the draft starts with today instead. */
  readonly isRequestedPeriodExpired: boolean;

  private fromTimestamp: number;
  private toTimestamp: number;
  private chosenExpiry: LinkExpiry = 'day';
  private readonly openedAt: number;

  constructor(
    private readonly account: DraftAccount,
    clock: Clock,
    requestedPeriod?: Period,
  ) {
    this.openedAt = clock.getTimestamp();
    const startOfToday = DateTime.fromMillis(this.openedAt, {zone: clock.getTimeZone()}).startOf(
      'day',
    );
    const today = {fromTimestamp: startOfToday.toMillis(), toTimestamp: this.openedAt};
    const period = requestedPeriod ?? today;
    this.isRequestedPeriodExpired = period.toTimestamp <= this.minTimestamp;
    const {fromTimestamp, toTimestamp} = this.isRequestedPeriodExpired ? today : period;
    this.fromTimestamp = Math.floor(Math.max(fromTimestamp, this.minTimestamp));
    this.toTimestamp = Math.ceil(Math.max(toTimestamp, this.fromTimestamp + 1));
    makeAutoObservable<this, 'account'>(this, {account: false});
  }

  get retentionDays(): number {
    return RECORDING_RETENTION_DAYS[this.account.entitlement.tier];
  }

  /** The start of cloud retention. */
  get minTimestamp(): number {
    return floorToMinute(this.currentTimestamp - this.retentionDays * DAY_MS) + MINUTE_MS;
  }

  /** No link lives long enough to show later route. */
  get maxTimestamp(): number {
    return floorToMinute(this.currentTimestamp + MAX_LINK_LIFETIME_MS);
  }

  get scope(): LinkScope {
    const {fromTimestamp, toTimestamp, hidesEnds} = this;
    return {fromTimestamp, toTimestamp, hidesEnds};
  }

  get reachesIntoFuture(): boolean {
    return this.toTimestamp > this.currentTimestamp;
  }

  /** The shortest lifetime replaces `period_end` once the period is over. */
  get expiry(): LinkExpiry {
    return this.isExpiryAvailable(this.chosenExpiry) ? this.chosenExpiry : 'hour';
  }

  /** The account's estimate moves only once a minute, so it can precede a trip that just ended. */
  private get currentTimestamp(): number {
    return Math.max(this.account.serverTimestamp, this.openedAt);
  }

  isExpiryAvailable(expiry: LinkExpiry): boolean {
    return getLinkExpiry(expiry, this.toTimestamp, this.currentTimestamp) !== null;
  }

  /** An end that is no longer after the start follows it by one minute. */
  setStart(timestamp: number): void {
    this.fromTimestamp = Math.min(this.clampToLimits(timestamp), this.maxTimestamp - MINUTE_MS);
    this.toTimestamp = Math.max(this.toTimestamp, this.fromTimestamp + MINUTE_MS);
  }

  /** A start that is no longer before the end precedes it by one minute. */
  setEnd(timestamp: number): void {
    this.toTimestamp = Math.max(this.clampToLimits(timestamp), this.minTimestamp + MINUTE_MS);
    this.fromTimestamp = Math.min(this.fromTimestamp, this.toTimestamp - MINUTE_MS);
  }

  setExpiry(expiry: LinkExpiry): void {
    this.chosenExpiry = expiry;
  }

  setHidesEnds(hidesEnds: boolean): void {
    this.hidesEnds = hidesEnds;
  }

  private clampToLimits(timestamp: number): number {
    return Math.min(Math.max(floorToMinute(timestamp), this.minTimestamp), this.maxTimestamp);
  }
}
