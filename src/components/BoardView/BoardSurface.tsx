import { memo, useId, type ReactElement } from 'react';
import {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import { getColumnLabel, getRowLabel } from '../../go/coordinates';
import { boardColors, fonts } from '../../theme';
import { BoardLayer } from './BoardLayer';
import {
  buildCirclesPath,
  buildGridPaths,
  CELL,
  listColumns,
  listRows,
  listVisibleStarPoints,
  type BoardGeometry,
} from './geometry';

const GRAIN_LINE_COUNT = 46;
const GOLDEN_RATIO = 1.618034;

/** Multiples of the golden ratio spread the grain unevenly but without clumps. */
function buildGrainPath({ left, top, width, height }: BoardGeometry): string {
  return Array.from({ length: GRAIN_LINE_COUNT }, (_, index) => {
    const x = left + ((index * GOLDEN_RATIO) % 1) * width;
    const bend = (((index * 7) % 5) - 2) * 0.004 * width;
    return `M${x} ${top}q${bend} ${height / 2} 0 ${height}`;
  }).join('');
}

function Coordinates({ geometry }: { geometry: BoardGeometry }): ReactElement {
  const { left, top, labelSize, boardSize } = geometry;
  const baselineOffset = 0.35 * labelSize;
  const bandCenter = 0.85 * labelSize;
  return (
    <G
      fill={boardColors.line}
      fontFamily={fonts.semiBold}
      fontSize={labelSize}
      textAnchor="middle"
    >
      {listColumns(geometry).map(x => (
        <Text
          key={`column-${x}`}
          x={x * CELL}
          y={top + bandCenter + baselineOffset}
        >
          {getColumnLabel(x)}
        </Text>
      ))}
      {listRows(geometry).map(y => (
        <Text
          key={`row-${y}`}
          x={left + bandCenter}
          y={y * CELL + baselineOffset}
        >
          {getRowLabel(y, boardSize)}
        </Text>
      ))}
    </G>
  );
}

/** The wood, lines and coordinates, which no move redraws. */
export const BoardSurface = memo(function BoardSurfaceComponent({
  geometry,
}: {
  geometry: BoardGeometry;
}): ReactElement {
  const woodId = useId();
  const { left, top, width, height } = geometry;
  const { innerLines, edges } = buildGridPaths(geometry);
  const lineWidth = 1.2 + Math.max(width, height) / 720;
  return (
    <BoardLayer geometry={geometry}>
      <Defs>
        <LinearGradient id={woodId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset={0} stopColor={boardColors.woodStart} />
          <Stop offset={1} stopColor={boardColors.woodEnd} />
        </LinearGradient>
      </Defs>
      <Rect
        x={left}
        y={top}
        width={width}
        height={height}
        fill={`url(#${woodId})`}
      />
      <Path
        d={buildGrainPath(geometry)}
        stroke={boardColors.grain}
        strokeOpacity={0.07}
        strokeWidth={lineWidth * 1.4}
        fill="none"
      />
      <Path d={innerLines} stroke={boardColors.line} strokeWidth={lineWidth} />
      <Path
        d={edges}
        stroke={boardColors.line}
        strokeWidth={2 * lineWidth}
        strokeLinecap="square"
      />
      <Path
        d={buildCirclesPath(
          listVisibleStarPoints(geometry),
          5 + 1.5 * lineWidth,
        )}
        fill={boardColors.line}
      />
      {geometry.labelSize > 0 && <Coordinates geometry={geometry} />}
    </BoardLayer>
  );
});
