import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useRef, type ReactElement } from 'react';
import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import type { DatePickerProps } from '../../src/services/device';

export function BrowserDatePicker({
  isVisible,
  date,
  confirmLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    const text = inputRef.current?.value;
    onConfirm(text ? parseISO(text) : date);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Date"
      subtitle="A phone shows its own date picker here."
      onClose={onCancel}
    >
      <input
        ref={inputRef}
        type="date"
        aria-label="Date picker"
        className="date-picker"
        defaultValue={formatISO(date, { representation: 'date' })}
      />
      <Button label={confirmLabel} onPress={confirmDate} />
    </BottomSheet>
  );
}
