import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import type { ToastContent } from '../../store/toastStore';
import {
  ANIMATION_DURATION_MS,
  CARD_SHADOW,
  MIN_TOUCH_SIZE,
  radius,
  space,
  usePalette,
} from '../../theme';
import { AppText } from '../AppText';

const TOAST_KINDS = {
  success: { icon: CircleCheck, fill: 'primary', content: 'onPrimary' },
  error: { icon: CircleAlert, fill: 'destructive', content: 'onDestructive' },
  offline: { icon: WifiOff, fill: 'destructive', content: 'onDestructive' },
} as const;

interface ToastViewProps {
  toast: ToastContent;
  /** The vertical position. */
  style: Pick<ViewStyle, 'top' | 'bottom'>;
}

export function ToastView({ toast, style }: ToastViewProps): ReactElement {
  const palette = usePalette();
  const { icon: Icon, fill, content } = TOAST_KINDS[toast.kind];
  const colors = {
    borderColor: palette.textSecondary,
    backgroundColor: palette[fill],
  };

  return (
    <Animated.View
      entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
      role="alert"
      style={[styles.toast, colors, style]}
    >
      <Icon size={18} color={palette[content]} />
      <AppText variant="label" color={content} style={styles.text}>
        {toast.text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.md,
    // The border separates a dark toast from the always-dark camera screen.
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.button,
    boxShadow: CARD_SHADOW,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
