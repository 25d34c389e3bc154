import type { Board, Color, Point, PointState } from '../types/board';
import { BLACK, WHITE } from '../vision/tracking/pointStates';

// Live recording indexes points row by row, without the frame of
// `go/cellGrid.ts`, so that one index and one state code serve both a position
// and the tracker's probabilities.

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
