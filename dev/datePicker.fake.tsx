import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { DatePickerProps } from '../src/services/device';

/** A text field that confirms the YYYY-MM-DD date typed into it. */
export function FakeDatePicker({
  isVisible,
  date,
  onConfirm,
}: DatePickerProps): ReactElement | null {
  if (!isVisible) {
    return null;
  }
  return (
    <TextInput
      aria-label="Date picker"
      value={formatISO(date, { representation: 'date' })}
      onChangeText={text => onConfirm(parseISO(text))}
    />
  );
}
