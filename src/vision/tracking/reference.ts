import type { Grid } from '../../types/image';
import type { ImagePyramid } from '../imagePyramid';
import type { Patch } from '../patchSampler';
import {
  compareAppearance,
  copyCells,
  type AppearanceComparison,
} from './appearance';
import { classifyPoints } from './classifyPoints';
import { lowerConfidenceNearHand, resolveSmallOcclusions } from './occlusion';
import {
  getLikeliestStates,
  HIDDEN,
  listSurroundingIndices,
} from './pointStates';
import { CLASS_COUNT, type Reference } from './types';

/** A point whose appearance differs by less than this has kept its state. */
const MAX_UNCHANGED_DIFFERENCE = 0.07;
const MIN_STONE_DIFFERENCE = 0.15;
const COMPARISON_ODDS = 20;
const MIN_REFERENCE_PROBABILITY = 0.9;

interface BoardView {
  pyramid: ImagePyramid;
  grid: Grid;
  patch: Patch;
}

/** The state of each point that is read confidently and away from a hand, else `HIDDEN`. */
function getReliableStates(probabilities: Float32Array): Uint8Array {
  const states = getLikeliestStates(probabilities);
  const size = Math.sqrt(states.length);
  const reliableStates = states.slice();
  states.forEach((state, index) => {
    if (state === HIDDEN) {
      for (const neighbor of listSurroundingIndices(index, size)) {
        reliableStates[neighbor] = HIDDEN;
      }
    } else if (
      probabilities[index * CLASS_COUNT + state] < MIN_REFERENCE_PROBABILITY
    ) {
      reliableStates[index] = HIDDEN;
    }
  });
  return reliableStates;
}

export function createReference(
  patch: Patch,
  probabilities: Float32Array,
): Reference {
  return { patch, states: getReliableStates(probabilities) };
}

/** How much likelier the comparison makes it that a point has kept its state. */
function getPersistenceOdds(
  { differences, getLocalChange }: AppearanceComparison,
  index: number,
  size: number,
): number {
  if (differences[index] <= MAX_UNCHANGED_DIFFERENCE) {
    return 1;
  }
  // Light changes a whole area, and a stone a single point.
  const localChange = getLocalChange(index);
  if (localChange <= MAX_UNCHANGED_DIFFERENCE) {
    return COMPARISON_ODDS;
  }
  const isIsolated = listSurroundingIndices(index, size).every(
    neighbor => differences[neighbor] < differences[index] / 2,
  );
  return isIsolated && localChange >= MIN_STONE_DIFFERENCE
    ? 1 / COMPARISON_ODDS
    : 1;
}

/** Multiplies the odds of `state` against the other visible states by `factor`. */
function scaleOdds(
  probabilities: Float32Array,
  { index, state }: { index: number; state: number },
  factor: number,
): void {
  const offset = index * CLASS_COUNT;
  const values = probabilities.subarray(offset, offset + HIDDEN);
  const visibleProbability = values[0] + values[1] + values[2];
  const scaledTotal = visibleProbability + (factor - 1) * values[state];
  if (scaledTotal > 0) {
    values[state] *= factor;
    values.set(values.map(value => (value * visibleProbability) / scaledTotal));
  }
}

/**
 * Classifies only the points that look different from `reference` or that the
 * game contradicts; the others keep their state whatever the classifier says.
 */
export function readAgainstReference(
  reference: Reference,
  { pyramid, grid, patch }: BoardView,
  expectedStates: Uint8Array,
): { reference: Reference; probabilities: Float32Array } {
  const size = grid.columnCount;
  const comparison = compareAppearance(reference.patch, patch, size);
  const { differences, gains } = comparison;
  const isKnown = (index: number): boolean =>
    differences[index] <= MAX_UNCHANGED_DIFFERENCE &&
    reference.states[index] === expectedStates[index];
  const allIndices = Array.from(differences.keys());
  const unknownIndices = allIndices.filter(index => !isKnown(index));
  const probabilities = classifyPoints(pyramid, grid, unknownIndices);
  for (const index of allIndices.filter(isKnown)) {
    const offset = index * CLASS_COUNT;
    probabilities.fill(0, offset, offset + CLASS_COUNT);
    probabilities[offset + reference.states[index]] = 1;
  }
  for (const index of unknownIndices) {
    const state = reference.states[index];
    if (state !== HIDDEN) {
      scaleOdds(
        probabilities,
        { index, state },
        getPersistenceOdds(comparison, index, size),
      );
    }
  }

  resolveSmallOcclusions(probabilities, size);
  lowerConfidenceNearHand(probabilities, {
    size,
    expectedStates,
    isChanged: index => differences[index] > MAX_UNCHANGED_DIFFERENCE,
  });

  // While a hand is over the board, only what the game confirms is stored in the reference.
  const hasHand = getLikeliestStates(probabilities).includes(HIDDEN);
  const reliableStates = getReliableStates(probabilities);
  const states = reference.states.slice();
  const indices = unknownIndices.filter(index =>
    hasHand
      ? reliableStates[index] === expectedStates[index] &&
        reliableStates[index] !== states[index]
      : reliableStates[index] !== HIDDEN,
  );
  for (const index of indices) {
    states[index] = reliableStates[index];
  }
  const updatedPatch = copyCells(reference.patch, patch, {
    indices,
    size,
    gains,
  });
  return { reference: { patch: updatedPatch, states }, probabilities };
}
