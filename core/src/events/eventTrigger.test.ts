import {canMergeTrigger, getClipWindow, mergeTrigger} from './eventTrigger';

const event = {kind: 'minor_shock', timestamp: 100_000, lastTriggerTimestamp: 104_000, peakG: 5};

it.each([
  [115_000, true],
  [115_001, false],
])('counts the 15 s merge window from the first trigger (%d)', (timestamp, expected) => {
  expect(canMergeTrigger(event, {kind: 'impact', timestamp, peakG: 4})).toBe(expected);
});

it('keeps the first timestamp, the most severe kind and the highest peakG', () => {
  expect(mergeTrigger(event, {kind: 'impact', timestamp: 110_000, peakG: 4})).toEqual({
    kind: 'impact',
    timestamp: 100_000,
    lastTriggerTimestamp: 110_000,
    peakG: 5,
  });
});

it('moves the timestamp back for an earlier trigger that was confirmed late', () => {
  const actual = mergeTrigger(event, {kind: 'sudden_stop', timestamp: 99_000, peakG: null});

  expect(actual).toMatchObject({timestamp: 99_000, lastTriggerTimestamp: 104_000});
});

it('gives a clip window that covers every trigger', () => {
  expect(getClipWindow(event)).toEqual({fromTimestamp: 90_000, toTimestamp: 114_000});
});
