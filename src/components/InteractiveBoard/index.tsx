import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { isSamePoint } from '../../go/board';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useZoom } from '../../hooks/useZoom';
import { useServices } from '../../store';
import { brandColors, radius, space } from '../../theme';
import type { Point } from '../../types/board';
import { BoardView } from '../BoardView';
import { findNearestPoint } from '../BoardView/geometry';
import type { BoardViewProps } from '../BoardView/types';
import { useBoardGeometry } from '../BoardView/useBoardGeometry';
import { IconButton } from '../IconButton';
import { Crosshair } from './Crosshair';

const LONG_PRESS_MS = 300;
const MAX_TAP_DISTANCE = 10;

interface InteractiveBoardProps extends BoardViewProps {
  onSelectPoint(point: Point): void;
}

/** A board that zooms by pinch and selects a point by tap, or by long press and release. */
export function InteractiveBoard({
  onSelectPoint,
  ...boardProps
}: InteractiveBoardProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const geometry = useBoardGeometry(boardProps);
  const [size, handleLayout] = useLayoutSize();
  const zoom = useZoom(size);
  const [aimedPoint, setAimedPoint] = useState<Point | null>(null);

  function locatePoint(location: { x: number; y: number }): Point {
    const { x, y } = zoom.toContentFraction(location);
    return findNearestPoint(geometry, x, y);
  }

  function selectPoint(point: Point): void {
    haptics.trigger('stone');
    onSelectPoint(point);
  }

  function aimAt(location: { x: number; y: number }): void {
    const point = locatePoint(location);
    setAimedPoint(previous =>
      previous && isSamePoint(previous, point) ? previous : point,
    );
  }

  function finishGesture(event: {
    x: number;
    y: number;
    canceled: boolean;
  }): void {
    setAimedPoint(null);
    if (!event.canceled) {
      selectPoint(locatePoint(event));
    }
  }

  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onDeactivate: finishGesture,
  });
  const aimGesture = usePanGesture({
    runOnJS: true,
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    onActivate: aimAt,
    onUpdate: aimAt,
    onDeactivate: finishGesture,
  });
  const gesture = useCompetingGestures(zoom.gesture, aimGesture, tapGesture);

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View onLayout={handleLayout} style={styles.viewport}>
          <Animated.View style={zoom.contentStyle}>
            <BoardView {...boardProps} onActivatePoint={selectPoint} />
            {aimedPoint && <Crosshair geometry={geometry} point={aimedPoint} />}
          </Animated.View>
        </View>
      </GestureDetector>
      {zoom.isZoomed && (
        <IconButton
          icon={ZoomOut}
          color="onNavy"
          label={t('board.resetZoom')}
          onPress={zoom.resetZoom}
          style={styles.resetButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', borderRadius: radius.button },
  resetButton: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: radius.pill,
    backgroundColor: brandColors.scrim,
  },
});
