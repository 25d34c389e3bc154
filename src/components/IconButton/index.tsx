import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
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

/** `onPress` is usually a new function at each render; the drawing need not follow it. */
const Glyph = memo(function GlyphComponent({
  icon: Icon,
  color,
}: {
  icon: LucideIcon;
  color: string;
}): ReactElement {
  return <Icon size={24} color={color} />;
});

export function IconButton({
  icon,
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
      <Glyph icon={icon} color={palette[color]} />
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
