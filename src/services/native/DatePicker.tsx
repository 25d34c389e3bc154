import type { ReactElement } from 'react';
import type { ModalProps } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DatePickerProps } from '../device';

/** An iOS modal is portrait-only by default. */
const MODAL_PROPS: ModalProps = {
  supportedOrientations: ['portrait', 'landscape'],
};

export function DatePicker({
  isDark,
  confirmLabel,
  cancelLabel,
  ...pickerProps
}: DatePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      {...pickerProps}
      mode="date"
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
      modalPropsIOS={MODAL_PROPS}
    />
  );
}
