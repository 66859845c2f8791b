import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns';
import { Platform } from 'react-native';
import { Button, useTheme } from 'react-native-paper';

import type { DateTimePickerProps } from '../types';

function IosDateTimePicker({ onChange, ...pickerProps }: DateTimePickerProps) {
  const { dark } = useTheme();
  return (
    <NativeDateTimePicker
      {...pickerProps}
      mode="datetime"
      display="compact"
      themeVariant={dark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
function AndroidDateTimePicker({ value, minimumDate, maximumDate, accessibilityLabel, onChange }: DateTimePickerProps) {
  const formattedValue = format(value, 'd MMM yyyy, HH:mm');

  function openTimeDialog(date: Date) {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: true,
      onValueChange: (_event, dateTime) => onChange(dateTime),
    });
  }

  function openDateDialog() {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  }

  return (
    <Button accessibilityLabel={`${accessibilityLabel}, ${formattedValue}`} hitSlop={4} onPress={openDateDialog}>
      {formattedValue}
    </Button>
  );
}

export function DeviceDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'ios' ? <IosDateTimePicker {...props} /> : <AndroidDateTimePicker {...props} />;
}
