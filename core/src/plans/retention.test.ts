import {DAY_MS} from '../durations';
import {getRecordingExpiry} from './retention';

const NOW = Date.UTC(2027, 0, 10);

it.each([
  ['free', 5],
  ['essential', 5],
  ['pro', 15],
])('keeps a recording of tier %s for %i days from recordedAt', (tier, dayCount) => {
  expect(getRecordingExpiry(tier, NOW, NOW + DAY_MS)).toBe(NOW + dayCount * DAY_MS);
});

it('counts from receivedAt when recordedAt is in the future', () => {
  expect(getRecordingExpiry('free', NOW + 100 * DAY_MS, NOW)).toBe(NOW + 5 * DAY_MS);
});
