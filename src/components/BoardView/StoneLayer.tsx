import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { Board, Point } from '../../types/board';
import { listColumns, listRows, type BoardGeometry } from './geometry';
import { getPointKey, toPointKeySet } from './pointKey';
import { StonePaints, StoneShape } from './StoneShape';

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
  const columns = listColumns(geometry);
  const stones = listRows(geometry).flatMap(y =>
    columns.map(x => {
      const color = board[y][x];
      const key = getPointKey({ x, y });
      return (
        color && (
          <StoneShape
            key={key}
            x={x}
            y={y}
            color={color}
            isDead={deadKeys.has(key)}
            paintId={paintId}
          />
        )
      );
    }),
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
      {stones}
    </Svg>
  );
});
