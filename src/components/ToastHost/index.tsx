import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '../../store';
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

/** The bottom offset clears a footer or an action bar. */
const EDGE_OFFSETS = { top: space.lg, bottom: 84 };

const TOAST_KINDS = {
  success: {
    icon: CircleCheck,
    fill: 'primary',
    content: 'onPrimary',
    durationMs: 2500,
  },
  error: {
    icon: CircleAlert,
    fill: 'destructive',
    content: 'onDestructive',
    durationMs: 5000,
  },
  offline: {
    icon: WifiOff,
    fill: 'destructive',
    content: 'onDestructive',
    durationMs: 5000,
  },
} as const;

type Edge = 'top' | 'bottom';

export function ToastHost({
  edge = 'bottom',
}: {
  edge?: Edge;
}): ReactElement | null {
  const hostId = useId();
  const addHost = useToastStore(state => state.addHost);
  const hideToast = useToastStore(state => state.hideToast);
  const toast = useToastStore(state => state.toast);
  const isRootHost = useToastStore(state => state.hostIds[0] === hostId);
  const isTopHost = useToastStore(state => state.hostIds.at(-1) === hostId);

  useEffect(() => addHost(hostId), [addHost, hostId]);

  // The root host outlives every modal, so opening one does not restart the timer.
  useEffect(() => {
    if (toast !== null && isRootHost) {
      AccessibilityInfo.announceForAccessibility(toast.text);
      const timer = setTimeout(hideToast, TOAST_KINDS[toast.kind].durationMs);
      return () => clearTimeout(timer);
    }
  }, [toast, isRootHost, hideToast]);

  return toast && isTopHost ? <ToastView toast={toast} edge={edge} /> : null;
}

function ToastView({
  toast,
  edge,
}: {
  toast: ToastContent;
  edge: Edge;
}): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { icon: Icon, fill, content } = TOAST_KINDS[toast.kind];

  return (
    <Animated.View
      entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
      role="alert"
      style={[
        styles.toast,
        {
          [edge]: insets[edge] + EDGE_OFFSETS[edge],
          borderColor: palette.textSecondary,
          backgroundColor: palette[fill],
        },
      ]}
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
