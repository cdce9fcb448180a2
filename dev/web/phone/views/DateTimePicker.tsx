import {DateTime} from 'luxon';
import type {ReactElement} from 'react';

import type {DateTimePickerProps} from '../../../../src/platform/dateTimePicker';

/** Inline, like the picker of iOS. */
export function DateTimePicker({
  timestamp,
  minTimestamp,
  maxTimestamp,
  locale,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      className="date-time-picker"
      type="datetime-local"
      aria-label="Date and time"
      lang={locale}
      value={formatInputValue(timestamp)}
      min={formatInputValue(minTimestamp)}
      max={formatInputValue(maxTimestamp)}
      onChange={event => {
        const dateTime = DateTime.fromISO(event.target.value);
        if (dateTime.isValid) {
          onChange(Math.min(maxTimestamp, Math.max(minTimestamp, dateTime.toMillis())));
        }
      }}
    />
  );
}

function formatInputValue(timestamp: number): string {
  return DateTime.fromMillis(timestamp).toFormat("yyyy-MM-dd'T'HH:mm");
}
