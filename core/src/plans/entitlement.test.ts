import {DAY_MS} from '../durations';
import {getEntitlement, getTrialDaysLeft, hasFeature} from './entitlement';

const NOW = Date.UTC(2027, 0, 10);
const PAST = NOW - DAY_MS;
const SOON = NOW + DAY_MS;
const LATER = NOW + 20 * DAY_MS;

describe('getEntitlement', () => {
  it('is free for a guest', () => {
    expect(getEntitlement(null, NOW).tier).toBe('free');
  });

  it.each([
    ['the trial grants Pro', 'none', null, SOON, {tier: 'pro', isTrial: true, expiresAt: SOON}],
    [
      'the trial ends at trialEndsAt',
      'none',
      null,
      NOW,
      {tier: 'free', isTrial: false, expiresAt: null},
    ],
    [
      'the trial outranks Essential',
      'essential',
      LATER,
      SOON,
      {tier: 'pro', isTrial: true, expiresAt: SOON},
    ],
    [
      'Essential follows the trial',
      'essential',
      LATER,
      PAST,
      {tier: 'essential', isTrial: false, expiresAt: LATER},
    ],
    [
      'paid Pro is not a trial',
      'pro',
      LATER,
      SOON,
      {tier: 'pro', isTrial: false, expiresAt: LATER},
    ],
    [
      'a plan ends at planExpiresAt',
      'pro',
      NOW,
      PAST,
      {tier: 'free', isTrial: false, expiresAt: null},
    ],
    [
      'the trial outlasts a lapsed plan',
      'pro',
      PAST,
      SOON,
      {tier: 'pro', isTrial: true, expiresAt: SOON},
    ],
  ])('%s', (_name, plan, planExpiresAt, trialEndsAt, expected) => {
    expect(getEntitlement({plan, planExpiresAt, trialEndsAt}, NOW)).toEqual(expected);
  });
});

it.each([
  [30 * DAY_MS + 5000, 30],
  [30 * DAY_MS - 1, 30],
  [1, 1],
  [-DAY_MS, 0],
])('counts %i ms of trial as %i days', (remainingMs, expected) => {
  expect(getTrialDaysLeft(NOW + remainingMs, NOW)).toBe(expected);
});

it.each([
  ['free', []],
  ['essential', ['cloudCopies', 'shareLinks']],
  ['pro', ['cloudCopies', 'shareLinks', 'dualCamera', 'familyLive']],
])('gives tier %s the features %j', (tier, expected) => {
  const features = ['cloudCopies', 'shareLinks', 'dualCamera', 'familyLive'];

  expect(features.filter(feature => hasFeature(tier, feature))).toEqual(expected);
});
