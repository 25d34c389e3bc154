import { CLASS_COUNT } from './types';

/** The codes of a point's states, which are also their indices among its probabilities. */
export const EMPTY = 0;
export const BLACK = 1;
export const WHITE = 2;
export const HIDDEN = 3;

export function getLikeliestStates(probabilities: Float32Array): Uint8Array {
  const states = new Uint8Array(probabilities.length / CLASS_COUNT);
  for (let index = 0; index < states.length; index++) {
    const offset = index * CLASS_COUNT;
    for (let state = 1; state < CLASS_COUNT; state++) {
      if (
        probabilities[offset + state] > probabilities[offset + states[index]]
      ) {
        states[index] = state;
      }
    }
  }
  return states;
}

/** Lists the indices within one row and one column of `index`, itself excluded. */
export function listSurroundingIndices(index: number, size: number): number[] {
  const [x, y] = [index % size, Math.floor(index / size)];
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
