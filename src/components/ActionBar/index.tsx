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
  radius,
  space,
} from '../../theme';
import { AppText } from '../AppText';
import { PressTarget } from '../PressTarget';

/** Five labels share the width of a phone, so larger text would break inside words. */
const MAX_LABEL_SCALE = 1.5;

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
      <AppText
        variant="captionStrong"
        color="onNavy"
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </PressTarget>
  );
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
    alignItems: 'flex-start',
    gap: space.xs,
  },
  item: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  lockBadge: {
    position: 'absolute',
    top: -4,
    right: -12,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
}));
