import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { ANIMATION_DURATION_MS } from '../../theme';
import { CELL, getCellFrame, type BoardGeometry } from './geometry';
import { StonePaints, StoneShape } from './StoneShape';
import type { StoneTransition } from './useStoneTransitions';

const INITIAL_SCALE = 0.6;
/** Two cells wide, so that the shadow is not clipped. */
const VIEW_BOX = `${-CELL} ${-CELL} ${2 * CELL} ${2 * CELL}`;

interface AnimatedStoneProps {
  geometry: BoardGeometry;
  transition: StoneTransition;
  isDead: boolean;
}

/** A stone in its own view, so that animating it does not redraw the board. */
export function AnimatedStone({
  geometry,
  transition,
  isDead,
}: AnimatedStoneProps): ReactElement {
  const paintId = useId();
  const { point, color, kind } = transition;
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() =>
    kind === 'placed'
      ? {
          transform: [
            { scale: INITIAL_SCALE + (1 - INITIAL_SCALE) * progress.get() },
          ],
        }
      : { opacity: 1 - progress.get() },
  );

  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);

  return (
    <Animated.View style={[getCellFrame(geometry, point), animatedStyle]}>
      <Svg
        width="200%"
        height="200%"
        viewBox={VIEW_BOX}
        style={styles.stone}
        aria-hidden
      >
        <StonePaints paintId={paintId} />
        <StoneShape
          x={0}
          y={0}
          color={color}
          isDead={isDead}
          paintId={paintId}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stone: { position: 'absolute', left: '-50%', top: '-50%' },
});
