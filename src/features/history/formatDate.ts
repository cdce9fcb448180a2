import type {Formatters} from '@dashcam/core/Formatters';

import {parseDate} from './calendar/monthGrid';

type DateFormat = Parameters<Formatters['formatTimestamp']>[1];

/**
 * Formats a `YYYY-MM-DD` date or a `YYYY-MM` month for the start of a line. Portuguese names of
 * months and weekdays are otherwise in lower case.
 */
export function formatDate(formatters: Formatters, date: string, format: DateFormat): string {
  const text = formatters.formatTimestamp(parseDate(date).toMillis(), format, 'UTC');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
