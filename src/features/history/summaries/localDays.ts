import {DateTime, FixedOffsetZone, IANAZone} from 'luxon';

import type {Trip} from '../../recording/entities';

/** A calendar day in one time zone. It lasts 23 or 25 hours when the clocks change. */
export interface LocalDay {
  /** `YYYY-MM-DD`. */
  date: string;
  /** An IANA name, or a fixed offset such as `UTC-3`. */
  timeZone: string;
  dayStartedAt: number;
  /** Exclusive. */
  dayEndedAt: number;
}

type TripZone = Pick<Trip, 'startedAt' | 'timeZone' | 'utcOffsetMinutes'>;

/** The trip's zone, or its recorded offset when this phone's rules for the zone disagree. */
export function getTripTimeZone({startedAt, timeZone, utcOffsetMinutes}: TripZone): string {
  return IANAZone.create(timeZone).offset(startedAt) === utcOffsetMinutes
    ? timeZone
    : FixedOffsetZone.instance(utcOffsetMinutes).name;
}

/** The days, at least one, on which a trip that lasts until `endedAt` takes place. */
export function listTripDays(trip: TripZone, endedAt: number): LocalDay[] {
  const timeZone = getTripTimeZone(trip);
  const days: LocalDay[] = [];
  let start = DateTime.fromMillis(trip.startedAt, {zone: timeZone}).startOf('day');
  do {
    // Where the clocks change at midnight, a day starts at 01:00; the next one does not.
    const end = start.plus({days: 1}).startOf('day');
    const date = start.toISODate() ?? '';
    days.push({date, timeZone, dayStartedAt: start.toMillis(), dayEndedAt: end.toMillis()});
    start = end;
  } while (start.toMillis() < endedAt);
  return days;
}
