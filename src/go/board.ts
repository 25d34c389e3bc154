import type {
  Board,
  Color,
  Point,
  PointChange,
  PointState,
} from '../types/board';

const SYMBOLS = { B: 'X', W: 'O' } as const;
const EMPTY_SYMBOL = '.';

export function getOpponent(color: Color): Color {
  return color === 'B' ? 'W' : 'B';
}

export function isSamePoint(first: Point, second: Point): boolean {
  return first.x === second.x && first.y === second.y;
}

export function includesPoint(points: readonly Point[], point: Point): boolean {
  return points.some(other => isSamePoint(other, point));
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function createEmptyBoard(
  columnCount: number,
  rowCount: number = columnCount,
): Board {
  return Array.from({ length: rowCount }, () =>
    new Array<PointState>(columnCount).fill(null),
  );
}

/** Returns a new board; rows without a change keep their identity. */
export function applyChanges(
  board: Board,
  changes: readonly PointChange[],
): Board {
  const rows = [...board];
  for (const { point, state } of changes) {
    const row = [...rows[point.y]];
    row[point.x] = state;
    rows[point.y] = row;
  }
  return rows;
}

/** Lists the changes that turn `source` into `target`, in row-major order. */
export function diffBoards(source: Board, target: Board): PointChange[] {
  const changes: PointChange[] = [];
  target.forEach((row, y) => {
    row.forEach((state, x) => {
      if (source[y][x] !== state) {
        changes.push({ point: { x, y }, state });
      }
    });
  });
  return changes;
}

/** Lists the points that hold `state`, in row-major order. */
export function listPoints(board: Board, state: PointState): Point[] {
  const points: Point[] = [];
  board.forEach((row, y) => {
    row.forEach((pointState, x) => {
      if (pointState === state) {
        points.push({ x, y });
      }
    });
  });
  return points;
}

function parseSymbol(symbol: string): PointState {
  switch (symbol) {
    case SYMBOLS.B:
      return 'B';
    case SYMBOLS.W:
      return 'W';
    case EMPTY_SYMBOL:
      return null;
    default:
      throw new RangeError(`symbol must be X, O or ., received ${symbol}`);
  }
}

/** Parses one line per row: `X` black, `O` white, `.` empty; spaces are ignored. */
export function parseBoard(text: string): Board {
  return text
    .trim()
    .split('\n')
    .map(line => Array.from(line.replace(/\s/g, ''), parseSymbol));
}

/** The inverse of `parseBoard`, without spaces. */
export function formatBoard(board: Board): string {
  return board
    .map(row =>
      row.map(state => (state ? SYMBOLS[state] : EMPTY_SYMBOL)).join(''),
    )
    .join('\n');
}
