import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { getCalendarDate, getLocalNoon } from '@/lib/format/dates';

import type { DatePickerProps } from './app-services';

/** Uses the imperative API: the component form reopens the dialog whenever a callback prop changes. */
function DialogDatePicker({ date, maximumDate, onSelect, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getLocalNoon(date),
      maximumDate: getLocalNoon(maximumDate),
      onValueChange: (_event, value) => {
        onSelect(getCalendarDate(value));
        onDismiss();
      },
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function InlineDatePicker({ date, maximumDate, accentColor, onSelect }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={getLocalNoon(date)}
      maximumDate={getLocalNoon(maximumDate)}
      accentColor={accentColor}
      onValueChange={(_event, value) => onSelect(getCalendarDate(value))}
    />
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;
