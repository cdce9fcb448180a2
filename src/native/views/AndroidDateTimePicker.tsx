import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import type {DateTimePickerProps} from '../../platform/dateTimePicker';

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const dismiss = useEffectEvent(() => props.onDismiss());

  const confirm = useEffectEvent((date: Date) => {
    // The time dialog has no limits of its own.
    props.onChange(Math.min(Math.max(date.getTime(), props.minTimestamp), props.maxTimestamp));
    props.onDismiss();
  });

  const openDialogs = useEffectEvent(() => {
    const dismissCallbacks = {onDismiss: () => dismiss(), onError: () => dismiss()};
    DateTimePickerAndroid.open({
      ...dismissCallbacks,
      mode: 'date',
      value: new Date(props.timestamp),
      minimumDate: new Date(props.minTimestamp),
      maximumDate: new Date(props.maxTimestamp),
      onValueChange: (_dateEvent, date) =>
        DateTimePickerAndroid.open({
          ...dismissCallbacks,
          mode: 'time',
          value: date,
          onValueChange: (_timeEvent, dateTime) => confirm(dateTime),
        }),
    });
  });

  useEffect(() => {
    openDialogs();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
