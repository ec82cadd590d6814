import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/bindings';

export const DATE_PICKER_TEST_ID = 'date-picker';

/** Changing its text to a `YYYY-MM-DD` date selects that date, and blurring it dismisses the picker. */
export function FakeDatePicker({ value, onSelect, onDismiss }: DatePickerProps): ReactElement {
  return <TextInput testID={DATE_PICKER_TEST_ID} value={value} onChangeText={onSelect} onBlur={onDismiss} />;
}
