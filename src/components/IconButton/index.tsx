import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, usePalette, type Palette } from '../../theme';
import { PressTarget } from '../PressTarget';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: keyof Palette;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <PressTarget
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon size={24} color={palette[color]} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
