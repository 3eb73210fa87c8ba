import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/date-picker.service';

/** Takes an ISO 8601 time through `fireEvent.changeText`. */
export function TestDatePicker({ accessibilityLabel, value, onChange }: DatePickerProps) {
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}
