import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs } from 'react-native-svg';
import type { Color } from '../../types/board';
import { StoneGradient } from './StoneGradient';

const OUTLINE_COLOR = '#8C8C8C';

/** A single stone, outlined so that it shows on any background. */
export const StoneIcon = memo(function StoneIconComponent({
  color,
  size,
}: {
  color: Color;
  size: number;
}): ReactElement {
  const gradientId = useId();
  const center = size / 2;
  return (
    <Svg width={size} height={size}>
      <Defs>
        <StoneGradient id={gradientId} color={color} />
      </Defs>
      <Circle
        cx={center}
        cy={center}
        r={center - 0.5}
        fill={`url(#${gradientId})`}
        stroke={OUTLINE_COLOR}
        strokeWidth={0.8}
      />
    </Svg>
  );
});
