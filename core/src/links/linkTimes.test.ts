import {findZoneLabel, getTimeLeft, isSingleDay} from './linkTimes';

it.each([
  [5000, 1, 'minute'],
  [42 * 60_000, 42, 'minute'],
  [3_599_000, 1, 'hour'],
  [86_399_000, 24, 'hour'],
  [7 * 86_400_000 - 1000, 7, 'day'],
])('getTimeLeft gives %d ms as %d of unit %s', (durationMs, count, unit) => {
  expect(getTimeLeft(durationMs)).toEqual({count, unit});
});

it.each([
  ['America/Sao_Paulo', true],
  ['UTC', false],
])('isSingleDay uses the days of timeZone %s', (timeZone, expected) => {
  const period = {fromTimestamp: Date.UTC(2027, 0, 10, 20), toTimestamp: Date.UTC(2027, 0, 11, 1)};

  expect(isSingleDay({...period, timeZone})).toBe(expected);
});

it.each([
  ['America/Sao_Paulo', null],
  ['Asia/Kolkata', 'GMT+5:30'],
  ['UTC-5', 'GMT-5'],
])('findZoneLabel gives timeZone %s the label %s for a viewer at UTC-3', (timeZone, expected) => {
  const period = {fromTimestamp: Date.UTC(2027, 0, 10), toTimestamp: Date.UTC(2027, 0, 11)};

  expect(findZoneLabel({...period, timeZone}, 'UTC-3')).toBe(expected);
});
