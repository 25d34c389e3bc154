import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from '../../theme';
import { AppText } from '../AppText';
import { LiveText } from '../LiveText';

/** The height of a segmented control or stepper, which can share a row with a field. */
export const FIELD_HEIGHT = MIN_TOUCH_SIZE;

interface LabeledFieldProps {
  ref?: Ref<View>;
  label: string;
  /** Drawn at the end of the label line, such as a character count. */
  note?: string;
  error?: string;
  children: ReactNode;
}

/** A control under its label, with its error below. */
export function LabeledField({
  ref,
  label,
  note,
  error,
  children,
}: LabeledFieldProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <View style={styles.labelLine}>
        {/* The control carries the same label for screen readers. */}
        <AppText
          aria-hidden
          variant="label"
          color="textSecondary"
          style={styles.label}
        >
          {label}
        </AppText>
        {note !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        )}
      </View>
      {children}
      {error !== undefined && (
        <LiveText
          isAnnouncedOnMount
          role="alert"
          variant="caption"
          color="errorText"
        >
          {error}
        </LiveText>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(palette => ({
  field: { gap: 6 },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.inputFill,
    borderRadius: radius.input,
    backgroundColor: palette.inputFill,
  },
  focusedBox: { borderColor: palette.selected },
  invalidBox: { borderColor: palette.errorText },
}));
