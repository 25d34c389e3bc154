import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { listPoints } from '../../go/board';
import { COLORS, type Board, type Point } from '../../types/board';
import { isPointVisible, type BoardGeometry } from './geometry';
import { getPointKey, toPointKeySet } from './pointKey';
import { StonePaints, StoneShadows, StoneShape } from './StoneShape';

interface StoneLayerProps {
  geometry: BoardGeometry;
  board: Board;
  deadStones?: readonly Point[];
}

export const StoneLayer = memo(function StoneLayerComponent({
  geometry,
  board,
  deadStones,
}: StoneLayerProps): ReactElement {
  const paintId = useId();
  const deadKeys = toPointKeySet(deadStones);
  const stones = COLORS.flatMap(color =>
    listPoints(board, color)
      .filter(point => isPointVisible(geometry, point))
      .map(point => ({
        x: point.x,
        y: point.y,
        color,
        isDead: deadKeys.has(getPointKey(point)),
      })),
  );
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={geometry.viewBox}
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <StonePaints paintId={paintId} />
      <StoneShadows points={stones.filter(stone => !stone.isDead)} />
      {stones.map(stone => (
        <StoneShape key={getPointKey(stone)} {...stone} paintId={paintId} />
      ))}
    </Svg>
  );
});
