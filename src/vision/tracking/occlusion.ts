import {
  getLikeliestStates,
  HIDDEN,
  listSurroundingIndices,
} from './pointStates';
import { CLASS_COUNT } from './types';

/** A hand hides more points than this, unless only a fingertip reaches the edge. */
const MAX_SMALL_REGION_SIZE = 2;
/** Enough to suggest a move, but not to commit one. */
const UNCERTAIN_PROBABILITY = 0.65;

/** Lists the points connected to `seeds` through points that pass `isIncluded`. */
function growRegion(
  seeds: readonly number[],
  size: number,
  isIncluded: (index: number) => boolean,
): Set<number> {
  const region = new Set(seeds);
  for (const index of region) {
    for (const neighbor of listSurroundingIndices(index, size)) {
      if (isIncluded(neighbor)) {
        region.add(neighbor);
      }
    }
  }
  return region;
}

function listHiddenIndices(states: Uint8Array): number[] {
  return Array.from(states.keys()).filter(index => states[index] === HIDDEN);
}

/** Keeps the likeliest visible state of a point, at no more than `maxProbability`. */
function limitConfidence(
  probabilities: Float32Array,
  index: number,
  maxProbability: number,
): void {
  const values = probabilities.subarray(
    index * CLASS_COUNT,
    (index + 1) * CLASS_COUNT,
  );
  values[HIDDEN] = 0;
  const highest = Math.max(...values);
  const total = values.reduce((sum, value) => sum + value, Number.MIN_VALUE);
  const probability = Math.min(maxProbability, highest / total);
  const state = values.indexOf(highest);
  values.fill((1 - probability) / (CLASS_COUNT - 1));
  values[state] = probability;
}

/** Rereads isolated hidden points, which are classifier errors, as uncertain visible ones. */
export function resolveSmallOcclusions(
  probabilities: Float32Array,
  size: number,
): void {
  const states = getLikeliestStates(probabilities);
  const unvisited = new Set(listHiddenIndices(states));
  for (const seed of unvisited) {
    const region = growRegion([seed], size, index => states[index] === HIDDEN);
    for (const index of region) {
      unvisited.delete(index);
      if (region.size <= MAX_SMALL_REGION_SIZE) {
        limitConfidence(probabilities, index, UNCERTAIN_PROBABILITY);
      }
    }
  }
}

/** Lowers the confidence of every unexpected state in the changed area around a hand. */
export function lowerConfidenceNearHand(
  probabilities: Float32Array,
  options: {
    size: number;
    expectedStates: Uint8Array;
    isChanged(index: number): boolean;
  },
): void {
  const { size, expectedStates, isChanged } = options;
  const states = getLikeliestStates(probabilities);
  for (const index of growRegion(listHiddenIndices(states), size, isChanged)) {
    if (states[index] !== HIDDEN && states[index] !== expectedStates[index]) {
      limitConfidence(probabilities, index, UNCERTAIN_PROBABILITY);
    }
  }
}
