import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { boardColors } from '../../theme';
import type { Point } from '../../types/board';
import { BoardLayer } from '../BoardView/BoardLayer';
import { CELL, type BoardGeometry } from '../BoardView/geometry';

/** Lines across the whole board, which stay visible around the finger. */
export function Crosshair({
  geometry,
  point,
}: {
  geometry: BoardGeometry;
  point: Point;
}): ReactElement {
  const { left, top, width, height } = geometry;
  const x = point.x * CELL;
  const y = point.y * CELL;
  return (
    <BoardLayer geometry={geometry}>
      <Path
        d={`M${left} ${y}h${width}M${x} ${top}v${height}`}
        stroke={boardColors.flag}
        strokeWidth={12}
      />
      <Circle
        cx={x}
        cy={y}
        r={0.7 * CELL}
        stroke={boardColors.flag}
        strokeWidth={12}
        fill="none"
      />
    </BoardLayer>
  );
}
