import {HOUR_MS} from '@dashcam/core/durations';

import {getTripTimeZone, listTripDays} from './localDays';

function createTrip(startedAt: string, timeZone: string, utcOffsetMinutes: number) {
  return {startedAt: Date.parse(startedAt), timeZone, utcOffsetMinutes};
}

function listDayLengthsH(trip: ReturnType<typeof createTrip>, durationH: number) {
  return listTripDays(trip, trip.startedAt + durationH * HOUR_MS).map(day => [
    day.date,
    (day.dayEndedAt - day.dayStartedAt) / HOUR_MS,
  ]);
}

it('dates a trip in its own zone, not in UTC', () => {
  expect(
    listDayLengthsH(createTrip('2027-01-10T22:00-03:00', 'America/Sao_Paulo', -180), 1),
  ).toEqual([['2027-01-10', 24]]);
});

it('adds no day for a trip that ends exactly at midnight', () => {
  expect(
    listDayLengthsH(createTrip('2027-01-10T22:00-03:00', 'America/Sao_Paulo', -180), 2),
  ).toHaveLength(1);
});

it('gives 25 hours to the day on which daylight saving ends', () => {
  expect(
    listDayLengthsH(createTrip('2026-10-31T23:00-04:00', 'America/New_York', -240), 5),
  ).toEqual([
    ['2026-10-31', 24],
    ['2026-11-01', 25],
  ]);
});

it('handles a change of the clocks that skips midnight', () => {
  expect(
    listDayLengthsH(createTrip('2018-11-03T23:00-03:00', 'America/Sao_Paulo', -180), 30),
  ).toEqual([
    ['2018-11-03', 24],
    ['2018-11-04', 23],
    ['2018-11-05', 24],
  ]);
});

it.each([
  ['has other rules on this phone', 'America/Sao_Paulo'],
  ['is unknown to this phone', 'America/Nowhere'],
])('uses the recorded offset when the zone %s', (_, timeZone) => {
  expect(getTripTimeZone(createTrip('2027-01-10T12:00Z', timeZone, -120))).toBe('UTC-2');
});
