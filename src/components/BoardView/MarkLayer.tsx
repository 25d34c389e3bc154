import { Fragment, type ReactElement } from 'react';
import { Circle, Path, Text } from 'react-native-svg';
import { listPoints } from '../../go/board';
import { boardColors, fonts } from '../../theme';
import { COLORS, type Board, type Point } from '../../types/board';
import { BoardLayer } from './BoardLayer';
import { buildCirclesPath, CELL, type BoardGeometry } from './geometry';
import { getPointKey } from './pointKey';
import type { BoardMarks } from './types';

const LAST_MOVE_RADIUS = 0.25 * CELL;
const TERRITORY_SIDE = 0.34 * CELL;
const TERRITORY_CORNER_RADIUS = 0.05 * CELL;
const FLAG_RADIUS = 0.62 * CELL;
const LABEL_SIZE = 0.52 * CELL;

/** The squares without their stroke, which rounds the corners. */
function buildSquaresPath(points: Point[]): string {
  const side = TERRITORY_SIDE - 2 * TERRITORY_CORNER_RADIUS;
  return points
    .map(
      ({ x, y }) =>
        `M${x * CELL - side / 2} ${
          y * CELL - side / 2
        }h${side}v${side}h${-side}z`,
    )
    .join('');
}

interface MarkLayerProps extends BoardMarks {
  geometry: BoardGeometry;
  board: Board;
}

export function MarkLayer({
  geometry,
  board,
  lastMove,
  flaggedPoints = [],
  territory,
  labels = [],
}: MarkLayerProps): ReactElement {
  const getMarkColor = ({ x, y }: Point): string =>
    boardColors.onStone[board[y][x] ?? 'W'];
  const flagPath = buildCirclesPath(flaggedPoints, FLAG_RADIUS);
  return (
    <BoardLayer geometry={geometry}>
      {territory &&
        COLORS.map(color => (
          <Path
            key={color}
            d={buildSquaresPath(listPoints(territory, color))}
            fill={boardColors.territory[color]}
            stroke={boardColors.territory[color]}
            strokeWidth={2 * TERRITORY_CORNER_RADIUS}
            strokeLinejoin="round"
          />
        ))}
      {lastMove && (
        <Circle
          cx={lastMove.x * CELL}
          cy={lastMove.y * CELL}
          r={LAST_MOVE_RADIUS}
          stroke={getMarkColor(lastMove)}
          strokeWidth={9}
          fill="none"
        />
      )}
      {labels.map(({ point, text }) => (
        <Fragment key={getPointKey(point)}>
          {board[point.y][point.x] === null && (
            <Circle
              cx={point.x * CELL}
              cy={point.y * CELL}
              r={0.7 * LABEL_SIZE}
              fill={boardColors.woodStart}
            />
          )}
          <Text
            x={point.x * CELL}
            y={point.y * CELL + 0.35 * LABEL_SIZE}
            fill={getMarkColor(point)}
            fontFamily={fonts.bold}
            fontSize={LABEL_SIZE}
            textAnchor="middle"
          >
            {text}
          </Text>
        </Fragment>
      ))}
      {flaggedPoints.length > 0 && (
        <>
          <Path
            d={flagPath}
            stroke={boardColors.halo}
            strokeWidth={20}
            fill="none"
          />
          <Path
            d={flagPath}
            stroke={boardColors.flag}
            strokeWidth={11}
            fill="none"
          />
        </>
      )}
    </BoardLayer>
  );
}
