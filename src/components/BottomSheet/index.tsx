import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  radius,
  space,
} from '../../theme';
import { AppText } from '../AppText';
import { ModalLayer } from '../ModalLayer';

const SLIDE_DISTANCE = 320;
const DISMISS_DISTANCE = 80;
const TIMING = { duration: ANIMATION_DURATION_MS };

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Drawn at the end of the title line. */
  trailing?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

export function BottomSheet(props: BottomSheetProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  return (
    <ModalLayer
      isVisible={props.isVisible}
      label={props.title}
      onClose={props.onClose}
      style={[layerStyles.bottom, { paddingLeft: left, paddingRight: right }]}
    >
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

function SheetPanel({
  isVisible,
  title,
  subtitle,
  trailing,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : SLIDE_DISTANCE, TIMING));
  }, [isVisible, offset]);

  const dragGesture = usePanGesture({
    activeOffsetY: space.sm,
    onUpdate: event => {
      offset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      offset.set(withTiming(0, TIMING));
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <Animated.View
      style={[
        styles.panel,
        { marginTop: insets.top + space.xl, paddingBottom: insets.bottom },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={styles.grip} />
          <View style={styles.titleLine}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            {trailing}
          </View>
          {subtitle ? (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const layerStyles = StyleSheet.create({
  bottom: { justifyContent: 'flex-end' },
});

const useStyles = createThemedStyles(palette => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  header: { gap: space.xs, paddingHorizontal: 20, paddingBottom: space.md },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.outline,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: 20, paddingBottom: space.lg },
}));
