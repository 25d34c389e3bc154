import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles, MIN_TOUCH_SIZE, radius } from '../../theme';

const KNOB_SIZE = 22;
const DRAG_START_DISTANCE = 4;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface MoveSliderProps {
  moveNumber: number;
  moveCount: number;
  onChange(moveNumber: number): void;
}

export function MoveSlider({
  moveNumber,
  moveCount,
  onChange,
}: MoveSliderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const progress = `${(100 * moveNumber) / moveCount}%` as const;

  function seekTo({ x }: { x: number }): void {
    if (size !== null) {
      onChange(
        Math.round(
          (moveCount * (x - KNOB_SIZE / 2)) / (size.width - KNOB_SIZE),
        ),
      );
    }
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_START_DISTANCE, DRAG_START_DISTANCE],
    onUpdate: seekTo,
  });
  const tapGesture = useTapGesture({ runOnJS: true, onActivate: seekTo });

  return (
    <GestureDetector gesture={useCompetingGestures(dragGesture, tapGesture)}>
      <View
        accessible
        // On iOS, role="slider" does not make a view adjustable.
        accessibilityRole="adjustable"
        aria-label={t('detail.navigation.slider')}
        aria-valuemin={0}
        aria-valuemax={moveCount}
        aria-valuenow={moveNumber}
        aria-valuetext={t('detail.navigation.move', { value: moveNumber })}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(
            moveNumber + (nativeEvent.actionName === 'increment' ? 1 : -1),
          )
        }
        onLayout={handleLayout}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: progress }]} />
          <View style={[styles.knob, { left: progress }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(palette => ({
  slider: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: KNOB_SIZE / 2,
  },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.outline,
  },
  fill: {
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: palette.primary,
  },
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginLeft: -KNOB_SIZE / 2,
    borderWidth: 3,
    borderColor: palette.primary,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
}));
