import { createEmptyBoard } from '../../go/board';
import type { PointState } from '../../types/board';
import { computeSoftmax } from '../network/logits';
import type { GridReading, GridSize } from '../types';

export interface PointReading {
  state: PointState;
  confidence: number;
}

/** The first classes of every model that reads stones, in channel order. */
export const POINT_STATES = [null, 'B', 'W'] as const;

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

/** An empty board with a confidence of 0 everywhere, for a grid that cannot be read. */
export function createUnknownReading({
  columnCount,
  rowCount,
}: GridSize): GridReading {
  const board = createEmptyBoard(columnCount, rowCount);
  return { board, confidences: board.map(row => row.map(() => 0)) };
}
