import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';

import type {DateTimePickerProps} from '../../platform/dateTimePicker';

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="datetime"
      display="spinner"
      value={new Date(props.timestamp)}
      minimumDate={new Date(props.minTimestamp)}
      maximumDate={new Date(props.maxTimestamp)}
      locale={props.locale}
      onValueChange={(_event, date) => props.onChange(date.getTime())}
    />
  );
}
