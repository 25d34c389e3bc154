import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  brandColors,
  BUTTON_HEIGHT,
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  radius,
  space,
} from '../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { PressTarget } from '../PressTarget';

/** Items are as wide as their labels, and wrap to a second row with large text. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingBottom: Math.max(bottom, space.sm),
    paddingLeft: Math.max(left, space.md),
    paddingRight: Math.max(right, space.md),
  };
  return (
    <View style={[styles.bar, safeAreaPadding]}>
      <View style={styles.items}>{children}</View>
    </View>
  );
}

interface ActionBarItemProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isLocked?: boolean;
  isDisabled?: boolean;
}

export function ActionBarItem({
  icon: Icon,
  label,
  onPress,
  isLocked,
  isDisabled,
}: ActionBarItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PressTarget
      label={isLocked ? t('common.locked', { label }) : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.item}
    >
      <View>
        <Icon size={22} color={brandColors.onNavy} />
        {isLocked && (
          <View style={styles.lockBadge}>
            <Lock size={10} strokeWidth={3} color={brandColors.onAccent} />
          </View>
        )}
      </View>
      <AppText variant="captionStrong" color="onNavy" align="center">
        {label}
      </AppText>
    </PressTarget>
  );
}

/** The main action, after the items. */
export function ActionBarButton(
  props: Omit<ButtonProps, 'variant' | 'style'>,
): ReactElement {
  const styles = useStyles();
  return <Button variant="accent" style={styles.button} {...props} />;
}

const useStyles = createThemedStyles(palette => ({
  bar: {
    alignItems: 'center',
    paddingTop: space.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: palette.actionBar,
  },
  items: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  item: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
  lockBadge: {
    position: 'absolute',
    top: -4,
    right: -12,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
}));
