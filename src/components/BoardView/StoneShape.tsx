import { memo, type ReactElement } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { COLORS, type Color } from '../../types/board';
import { StoneGradient } from '../StoneIcon/StoneGradient';
import { CELL, STONE_RADIUS } from './geometry';

const DEAD_STONE_OPACITY = 0.45;
const SHADOW = {
  offsetX: 0.05 * CELL,
  offsetY: 0.08 * CELL,
  radius: 0.54 * CELL,
};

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
      <RadialGradient id={`${paintId}shadow`}>
        <Stop offset={0.72} stopColor="black" stopOpacity={0.38} />
        <Stop offset={1} stopColor="black" stopOpacity={0} />
      </RadialGradient>
    </Defs>
  );
});

interface StoneShapeProps {
  x: number;
  y: number;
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
    <>
      {!isDead && (
        <Circle
          cx={x * CELL + SHADOW.offsetX}
          cy={y * CELL + SHADOW.offsetY}
          r={SHADOW.radius}
          fill={`url(#${paintId}shadow)`}
        />
      )}
      <Circle
        cx={x * CELL}
        cy={y * CELL}
        r={STONE_RADIUS}
        fill={`url(#${paintId}${color})`}
        fillOpacity={isDead ? DEAD_STONE_OPACITY : 1}
      />
    </>
  );
});
