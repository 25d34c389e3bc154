import { memo, useId, type ReactElement } from 'react';
import type { Board, Point } from '../../types/board';
import { BoardLayer } from './BoardLayer';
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
    <BoardLayer geometry={geometry}>
      <StonePaints paintId={paintId} />
      {stones}
    </BoardLayer>
  );
});
