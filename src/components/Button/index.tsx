import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  BUTTON_HEIGHT,
  createThemedStyles,
  radius,
  space,
  usePalette,
} from '../../theme';
import { AppText } from '../AppText';
import { PressTarget } from '../PressTarget';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  accent: 'onAccent',
  destructive: 'onDestructive',
  outline: 'text',
  plain: 'text',
} as const;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Drawn before the label, for a picture that is not an icon. */
  leading?: ReactNode;
  /** Shows a spinner and disables the button. */
  isLoading?: boolean;
  isDisabled?: boolean;
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  leading,
  isLoading = false,
  isDisabled = false,
  isLocked = false,
  style,
}: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colorName = CONTENT_COLORS[variant];
  const color = usePalette()[colorName];
  return (
    <PressTarget
      label={isLocked ? t('common.locked', { label }) : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator color={color} aria-label={t('common.loading')} />
      ) : (
        leading
      )}
      {Icon && !isLoading && <Icon size={20} color={color} />}
      <AppText
        variant="bodyStrong"
        color={colorName}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {isLocked && <Lock size={15} color={color} />}
    </PressTarget>
  );
}

const useStyles = createThemedStyles(palette => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.primary },
  accent: { backgroundColor: palette.accent },
  destructive: { backgroundColor: palette.destructive },
  outline: { borderWidth: 1, borderColor: palette.outline },
  plain: {},
}));
