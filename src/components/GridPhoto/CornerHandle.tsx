import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { brandColors, MIN_TOUCH_SIZE, radius } from '../../theme';
import type { Corner, Point } from '../../types/board';

const RING_DIAMETER = 26;
const DOT_DIAMETER = 6;

/** The offset, in view units, of each screen reader action. */
const ACTION_OFFSETS = {
  moveLeft: { x: -3, y: 0 },
  moveRight: { x: 3, y: 0 },
  moveUp: { x: 0, y: -3 },
  moveDown: { x: 0, y: 3 },
};
type ActionName = keyof typeof ACTION_OFFSETS;
const ACTION_NAMES = Object.keys(ACTION_OFFSETS) as ActionName[];

interface CornerHandleProps {
  corner: Corner;
  /** In view coordinates. */
  location: Point;
  /** `offset` is relative to the start of the drag. */
  onDrag(offset: Point): void;
  /** `offset` is null when the drag was canceled or did not move. */
  onRelease(offset: Point | null): void;
}

export function CornerHandle({
  corner,
  location,
  onDrag,
  onRelease,
}: CornerHandleProps): ReactElement {
  const { t } = useTranslation();
  const gesture = usePanGesture({
    runOnJS: true,
    // Activating at once keeps an enclosing scroll view from taking the touch.
    minDistance: 0,
    maxPointers: 1,
    onActivate: () => onDrag({ x: 0, y: 0 }),
    onUpdate: event => onDrag({ x: event.translationX, y: event.translationY }),
    onDeactivate: ({ translationX: x, translationY: y, canceled }) =>
      onRelease(canceled || Math.hypot(x, y) < 1 ? null : { x, y }),
  });
  // Not a transform: the native detector view follows only its child's layout.
  const position = {
    left: location.x - MIN_TOUCH_SIZE / 2,
    top: location.y - MIN_TOUCH_SIZE / 2,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={t('review.handle.label', {
          corner: t(`review.corner.${corner}`),
        })}
        accessibilityActions={ACTION_NAMES.map(name => ({
          name,
          label: t(`review.handle.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onRelease(ACTION_OFFSETS[nativeEvent.actionName as ActionName])
        }
        style={[styles.target, position]}
      >
        <View style={styles.ring}>
          <View style={styles.dot} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderColor: brandColors.accent,
    borderRadius: radius.pill,
    boxShadow: `0 0 0 1.5px ${brandColors.scrim}`,
  },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: radius.pill,
    backgroundColor: brandColors.accent,
    boxShadow: `0 0 0 1px ${brandColors.scrim}`,
  },
});
