import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, usePalette } from '../../theme';
import { AppText } from '../AppText';
import { PressTarget } from '../PressTarget';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Drawn before the text, for a picture that is not a plain icon. */
  leading?: ReactNode;
  /** A control or value; it moves below the text when both do not fit. */
  trailing?: ReactNode;
  /** Makes the whole row a button, with a chevron unless `trailing` is set. */
  onPress?(): void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  onPress,
  isDisabled,
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const description = (
    <View style={styles.description}>
      {leading}
      {Icon && <Icon size={22} color={palette.text} />}
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </View>
  );

  if (onPress === undefined) {
    return (
      <View style={[styles.row, styles.wrappingRow]}>
        {description}
        {/* Without the wrapper, Yoga stretches a segmented control across the row. */}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    );
  }
  return (
    <PressTarget
      label={subtitle ? `${title}, ${subtitle}` : title}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {description}
      {trailing ?? <ChevronRight size={20} color={palette.text} />}
    </PressTarget>
  );
}

export const rowStyles = StyleSheet.create({
  /** For a segmented control in `trailing`; it fits beside a title on a 320-point screen. */
  picker: { minWidth: 164 },
});

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
    paddingVertical: 6,
  },
  wrappingRow: { flexWrap: 'wrap' },
  description: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  text: { flexShrink: 1 },
  trailing: { maxWidth: '100%' },
});
