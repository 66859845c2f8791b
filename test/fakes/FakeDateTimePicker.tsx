import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/types';

/** Takes an ISO 8601 time through `fireEvent.changeText`. */
export function FakeDateTimePicker({ value, accessibilityLabel, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}
