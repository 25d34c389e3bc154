import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, radius } from '../../theme';

const PULSE_DURATION_MS = 700;

/** A pulsing placeholder for content that is loading. */
export function SkeletonBlock({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return <Animated.View style={[styles.block, style, pulseStyle]} />;
}

const useStyles = createThemedStyles(palette => ({
  block: { borderRadius: radius.input, backgroundColor: palette.track },
}));
