import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { boardColors } from '../../theme';
import type { Point } from '../../types/board';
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
    <Svg
      width="100%"
      height="100%"
      viewBox={geometry.viewBox}
      style={StyleSheet.absoluteFill}
      pointerEvents="none"
    >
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
    </Svg>
  );
}
