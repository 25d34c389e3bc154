import { memo, type ReactElement } from 'react';
import { Circle, Defs, Path } from 'react-native-svg';
import { boardColors } from '../../theme';
import { COLORS, type Color, type Point } from '../../types/board';
import { StoneGradient } from '../StoneIcon/StoneGradient';
import { buildCirclesPath, CELL, STONE_RADIUS } from './geometry';

const DEAD_STONE_OPACITY = 0.45;
const SHADOW_TRANSFORM = `translate(${0.04 * CELL} ${0.06 * CELL})`;
const SHADOW_RADIUS = 0.47 * CELL;
const SHADOW_EDGE_WIDTH = 0.07 * CELL;

/** The gradients that `StoneShape` refers to by `paintId`. */
export const StonePaints = memo(function StonePaintsComponent({
  paintId,
}: {
  paintId: string;
}): ReactElement {
  return (
    <Defs>
      {COLORS.map(color => (
        <StoneGradient key={color} id={paintId + color} color={color} />
      ))}
    </Defs>
  );
});

/** All shadows in one path; its faint stroke softens their edges. */
export function StoneShadows({ points }: { points: Point[] }): ReactElement {
  return (
    <Path
      d={buildCirclesPath(points, SHADOW_RADIUS)}
      transform={SHADOW_TRANSFORM}
      fill={boardColors.shadow}
      fillOpacity={0.22}
      stroke={boardColors.shadow}
      strokeOpacity={0.1}
      strokeWidth={SHADOW_EDGE_WIDTH}
    />
  );
}

interface StoneShapeProps extends Point {
  color: Color;
  isDead: boolean;
  paintId: string;
}

export const StoneShape = memo(function StoneShapeComponent({
  x,
  y,
  color,
  isDead,
  paintId,
}: StoneShapeProps): ReactElement {
  return (
    <Circle
      cx={x * CELL}
      cy={y * CELL}
      r={STONE_RADIUS}
      fill={`url(#${paintId}${color})`}
      fillOpacity={isDead ? DEAD_STONE_OPACITY : 1}
    />
  );
});
