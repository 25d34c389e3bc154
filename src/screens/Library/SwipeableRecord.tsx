import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../components/AppText';
import { ANIMATION_DURATION_MS, brandColors, radius, space } from '../../theme';
import { RecordCard, type RecordCardProps } from './RecordCard';

const SWIPE_START_DISTANCE = 12;
const DELETE_DISTANCE = 70;
const MAX_SWIPE_DISTANCE = 96;

/** A record card that asks to delete its record when swiped to the left. */
export const SwipeableRecord = memo(function SwipeableRecordComponent(
  props: RecordCardProps,
): ReactElement {
  const { summary, isSelected, onPress, onDelete } = props;
  const recordId = summary.id;
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const hasTouchSwiped = useSharedValue(false);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const swipeGesture = usePanGesture({
    enabled: isSelected === null,
    activeOffsetX: -SWIPE_START_DISTANCE,
    failOffsetY: [-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE],
    onBegin: () => {
      hasTouchSwiped.set(false);
    },
    onActivate: () => {
      hasTouchSwiped.set(true);
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: event => {
      offset.set(clamp(event.translationX, -MAX_SWIPE_DISTANCE, 0));
    },
    onDeactivate: event => {
      offset.set(
        withTiming(0, { duration: ANIMATION_DURATION_MS }, () =>
          scheduleOnRN(setIsSwiping, false),
        ),
      );
      if (!event.canceled && event.translationX < -DELETE_DISTANCE) {
        scheduleOnRN(onDelete, recordId);
      }
    },
  });

  // The card moves with the pointer, so releasing a swipe can also count as a press.
  function openUnlessSwiped(): void {
    if (!hasTouchSwiped.get()) {
      onPress(recordId);
    }
  }

  return (
    <View>
      {isSwiping && <DeleteHint />}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={slideStyle}>
          <RecordCard {...props} onPress={openUnlessSwiped} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

function DeleteHint(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.hint} aria-hidden>
      <View style={styles.hintContent}>
        <Trash size={22} color={brandColors.onDestructive} />
        <AppText variant="captionStrong" color="onDestructive">
          {t('common.delete')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: 1,
    right: 1,
    bottom: 1,
    width: MAX_SWIPE_DISTANCE + 2 * radius.card,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: brandColors.destructive,
  },
  hintContent: {
    alignItems: 'center',
    gap: space.xs,
    width: MAX_SWIPE_DISTANCE,
  },
});
