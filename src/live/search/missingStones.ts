import { EMPTY } from '../../vision/tracking/pointStates';
import { CONFIDENT_WEIGHT, type Reading } from '../reading';
import { STATE_MASK } from './position';
import type { Hypothesis, SearchWindow } from './types';

/** Lists the stones of `cells` that `reading` confidently contradicts. */
export function listVanishedStones(
  cells: Uint8Array,
  reading: Reading,
): number[] {
  const indices: number[] = [];
  cells.forEach((cell, index) => {
    if (
      cell !== EMPTY &&
      cell <= STATE_MASK &&
      reading.weights[index] >= CONFIDENT_WEIGHT &&
      reading.states[index] !== cell
    ) {
      indices.push(index);
    }
  });
  return indices;
}

/** Counts the stones that left the board in `window` other than by a move. */
export function countMissingStones(
  best: Hypothesis,
  window: SearchWindow,
  reading: Reading,
): number {
  const stones = best.cells.map((cell, index) =>
    cell === window.cells[index] ? cell : cell & STATE_MASK,
  );
  const missingCount = listVanishedStones(stones, reading).length;
  // A board that is cleared early in a game is not one long takeback.
  const vanishedCount = listVanishedStones(window.finalCells, reading).length;
  const stoneCount = stones.filter(cell => cell & STATE_MASK).length;
  return stoneCount === 0 ? vanishedCount : missingCount;
}
