import type { PointState } from '../../types/board';
import { computeSoftmax } from '../network/inference';
import type { GridReading } from '../types';

export interface PointReading {
  state: PointState;
  confidence: number;
}

export const UNKNOWN_POINT: PointReading = { state: null, confidence: 0 };

/** This fraction of the probability that a point is hidden or off the board counts toward empty. */
const HIDDEN_EMPTY_RATIO = 0.5;

/** Interprets the logits of `POINT_CLASSES`. A hidden point reads as empty, with a low confidence. */
export function interpretLogits(logits: readonly number[]): PointReading {
  const [empty, black, white, occluded, offBoard] = computeSoftmax(logits);
  const emptyRatio = empty + HIDDEN_EMPTY_RATIO * (occluded + offBoard);
  if (emptyRatio >= Math.max(black, white)) {
    return { state: null, confidence: emptyRatio };
  }
  return black > white
    ? { state: 'B', confidence: black }
    : { state: 'W', confidence: white };
}

/** Collects `rows`, which is indexed `[y][x]`. */
export function createGridReading(
  rows: readonly PointReading[][],
): GridReading {
  return {
    board: rows.map(row => row.map(({ state }) => state)),
    confidences: rows.map(row => row.map(({ confidence }) => confidence)),
  };
}
