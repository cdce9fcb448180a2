import {isSingleDay} from '@dashcam/core/links/linkTimes';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import type {Period} from '../LinkDraft';

interface PeriodLabels {
  /** `Today, 17:00` or `8 Jan, 07:00`. */
  formatDateTime: (timestamp: number) => string;
  /** Names the end's day only when it is not the start's. It wraps only at its dash. */
  formatPeriod: (period: Period) => string;
}

export function usePeriodLabels(): PeriodLabels {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {clock} = useServices().platform;
  const isSameDay = (fromTimestamp: number, toTimestamp: number): boolean =>
    isSingleDay({fromTimestamp, toTimestamp, timeZone: clock.getTimeZone()});
  const formatTime = (timestamp: number): string => formatters.formatTimestamp(timestamp, 'time');

  function formatDateTime(timestamp: number): string {
    const day = isSameDay(timestamp, clock.getTimestamp())
      ? t('common.today')
      : formatters.formatTimestamp(timestamp, 'shortDayMonth');
    return `${day}, ${formatTime(timestamp)}`;
  }

  function formatPeriod({fromTimestamp, toTimestamp}: Period): string {
    const formatEnd = isSameDay(fromTimestamp, toTimestamp) ? formatTime : formatDateTime;
    return [formatDateTime(fromTimestamp), formatEnd(toTimestamp)]
      .map(label => label.replaceAll(' ', '\u00a0'))
      .join(' – ');
  }

  return {formatDateTime, formatPeriod};
}
