import type { Board, Color, Point, PointState } from '../types/board';

/** The code of a point's state in a flat, row-major board. */
export const EMPTY = 0;
export const BLACK = 1;
export const WHITE = 2;
/** In a reading only: the point is not visible. */
export const HIDDEN = 3;

const POINT_STATES: PointState[] = [null, 'B', 'W'];

export function encodeState(state: PointState): number {
  return POINT_STATES.indexOf(state);
}

export function decodeState(code: number): PointState {
  return POINT_STATES[code];
}

export function decodeColor(code: number): Color {
  return code === BLACK ? 'B' : 'W';
}

export function getOpponentCode(code: number): number {
  return BLACK + WHITE - code;
}

export function encodeBoard(board: Board): Uint8Array {
  return Uint8Array.from(board.flat(), encodeState);
}

export function toIndex({ x, y }: Point, size: number): number {
  return y * size + x;
}

export function toPoint(index: number, size: number): Point {
  return { x: index % size, y: Math.floor(index / size) };
}

/** Lists the indices within one row and one column of `index`, itself excluded. */
export function listSurroundingIndices(index: number, size: number): number[] {
  const { x, y } = toPoint(index, size);
  const indices: number[] = [];
  for (let row = Math.max(0, y - 1); row <= Math.min(size - 1, y + 1); row++) {
    const lastColumn = Math.min(size - 1, x + 1);
    for (let column = Math.max(0, x - 1); column <= lastColumn; column++) {
      if (row !== y || column !== x) {
        indices.push(row * size + column);
      }
    }
  }
  return indices;
}
