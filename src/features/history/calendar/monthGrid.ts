import {DateTime} from 'luxon';

const WEEK_DAY_COUNT = 7;

/** Dates are `YYYY-MM-DD` and months `YYYY-MM`. They name no instant, so they are handled in UTC. */
export function parseDate(dateOrMonth: string): DateTime {
  return DateTime.fromISO(dateOrMonth, {zone: 'UTC'});
}

export function getLocalDate(timestamp: number, timeZone: string): string {
  return DateTime.fromMillis(timestamp, {zone: timeZone}).toISODate() ?? '';
}

export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addMonths(month: string, monthCount: number): string {
  return getMonth(parseDate(month).plus({months: monthCount}).toISODate() ?? '');
}

/**
 * The dates of the whole weeks that cover `month`, in rows.
 * @param firstWeekday 1 for Monday to 7 for Sunday.
 */
export function listMonthWeeks(month: string, firstWeekday: number): string[][] {
  const firstDay = parseDate(month);
  const leadingDayCount = (firstDay.weekday - firstWeekday + WEEK_DAY_COUNT) % WEEK_DAY_COUNT;
  const weekCount = Math.ceil((leadingDayCount + (firstDay.daysInMonth ?? 0)) / WEEK_DAY_COUNT);
  return Array.from({length: weekCount}, (_week, weekIndex) =>
    Array.from({length: WEEK_DAY_COUNT}, (_day, dayIndex) => {
      const days = weekIndex * WEEK_DAY_COUNT + dayIndex - leadingDayCount;
      return firstDay.plus({days}).toISODate() ?? '';
    }),
  );
}
