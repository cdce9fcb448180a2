import {DAY_MS, MINUTE_MS} from '@dashcam/core/durations';
import {observable, runInAction} from 'mobx';

import {LinkDraft} from './LinkDraft';

const NOW = Date.UTC(2027, 0, 10, 15);
const LAST_HOUR = {fromTimestamp: NOW - 60 * MINUTE_MS, toTimestamp: NOW};
const TODAY = {fromTimestamp: Date.UTC(2027, 0, 10, 3), toTimestamp: NOW};

function createDraft(period, tier = 'essential') {
  const account = observable({serverTimestamp: NOW, entitlement: {tier}});
  const clock = {getTimestamp: () => NOW, getTimeZone: () => 'America/Sao_Paulo'};
  return {account, draft: new LinkDraft(account, clock, period)};
}

it('starts with today, hidden ends and 24 h', () => {
  const {draft} = createDraft(undefined);

  expect([draft.scope, draft.expiry]).toEqual([{...TODAY, hidesEnds: true}, 'day']);
});

it.each([
  ['essential', 5],
  ['pro', 15],
])('limits the start for tier %s to %d days ago', (tier, dayCount) => {
  const {draft} = createDraft(LAST_HOUR, tier);

  draft.setStart(0);

  expect(draft.scope.fromTimestamp).toBe(NOW - dayCount * DAY_MS + MINUTE_MS);
});

it('replaces a period that is past retention with today', () => {
  const {draft} = createDraft({fromTimestamp: NOW - 7 * DAY_MS, toTimestamp: NOW - 6 * DAY_MS});

  expect(draft).toMatchObject({scope: TODAY, isRequestedPeriodExpired: true});
});

it('moves the end when the start passes it', () => {
  const {draft} = createDraft(LAST_HOUR);

  draft.setStart(NOW + DAY_MS);

  expect(draft.scope.toTimestamp).toBe(NOW + DAY_MS + MINUTE_MS);
});

it('moves the start when the end passes it', () => {
  const {draft} = createDraft(LAST_HOUR);

  draft.setEnd(NOW - DAY_MS);

  expect(draft.scope.fromTimestamp).toBe(NOW - DAY_MS - MINUTE_MS);
});

it.each([
  [0, false],
  [MINUTE_MS, true],
  [30 * DAY_MS, true],
])('offers period_end for an end picked %d ms ahead: %s', (offsetMs, expected) => {
  const {draft} = createDraft(LAST_HOUR);

  draft.setEnd(NOW + offsetMs);

  expect(draft.isExpiryAvailable('period_end')).toBe(expected);
});

it('falls back from period_end to one hour when the period is over', () => {
  const {account, draft} = createDraft({...LAST_HOUR, toTimestamp: NOW + MINUTE_MS});
  draft.setExpiry('period_end');

  runInAction(() => (account.serverTimestamp += MINUTE_MS));

  expect(draft.expiry).toBe('hour');
});
