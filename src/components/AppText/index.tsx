import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  textStyles,
  usePalette,
  type Palette,
  type TextVariant,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      style={[
        textStyles[variant],
        { color: palette[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
