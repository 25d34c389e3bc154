import { PROBLEM_BOARD_SIZE, type Point, type Region } from '../types/board';

const COLUMN_LABELS = 'ABCDEFGHJKLMNOPQRST';

const STAR_LINES: Record<number, number[]> = {
  9: [2, 4, 6],
  13: [3, 6, 9],
  19: [3, 9, 15],
};

export function getColumnLabel(x: number): string {
  return COLUMN_LABELS[x];
}

export function getRowLabel(y: number, boardSize: number): string {
  return String(boardSize - y);
}

/** Formats a point as players name it, such as `Q16`. */
export function formatPoint({ x, y }: Point, boardSize: number): string {
  return getColumnLabel(x) + getRowLabel(y, boardSize);
}

/** Lists the star points: nine on 19×19, five on 13×13 and 9×9. */
export function listStarPoints(boardSize: number): Point[] {
  const lines = STAR_LINES[boardSize] ?? [];
  const points = lines.flatMap(y => lines.map(x => ({ x, y })));
  return boardSize === 19
    ? points
    : points.filter((_, index) => index % 2 === 0);
}

/** The 19×19 coordinates of the top-left point of `region`. */
export function getRegionOrigin({ cols, rows, corner }: Region): Point {
  return {
    x: corner === 'tl' || corner === 'bl' ? 0 : PROBLEM_BOARD_SIZE - cols,
    y: corner === 'tl' || corner === 'tr' ? 0 : PROBLEM_BOARD_SIZE - rows,
  };
}
