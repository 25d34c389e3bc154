import { HIDDEN } from '../../src/vision/tracking/pointStates';
import { encodeBoard, toIndex } from '../../src/live/cells';
import type { Board, Point } from '../../src/types/board';
import type { Grid } from '../../src/types/image';
import {
  CLASS_COUNT,
  type BoardObservation,
} from '../../src/vision/tracking/types';

/** A grid that fills most of the image. */
export function createSimulatedGrid(size: number): Grid {
  return {
    corners: [
      { x: 0.1, y: 0.1 },
      { x: 0.9, y: 0.1 },
      { x: 0.9, y: 0.9 },
      { x: 0.1, y: 0.9 },
    ],
    columnCount: size,
    rowCount: size,
  };
}

/** What a faultless classifier reports for `board` with a hand over `hiddenPoints`. */
export function createObservation(
  board: Board,
  {
    grid = createSimulatedGrid(board.length),
    hiddenPoints = [],
  }: { grid?: Grid; hiddenPoints?: readonly Point[] } = {},
): BoardObservation {
  const states = encodeBoard(board);
  for (const point of hiddenPoints) {
    states[toIndex(point, board.length)] = HIDDEN;
  }
  const probabilities = new Float32Array(states.length * CLASS_COUNT);
  states.forEach((state, index) => {
    probabilities[index * CLASS_COUNT + state] = 1;
  });
  return { status: 'observed', grid, hasMoved: false, probabilities };
}
