import type { Grid } from '../../types/image';
import type { ImagePyramid } from '../imagePyramid';
import type { Patch } from '../patchSampler';
import { compareAppearance, copyCells } from './appearance';
import { classifyPoints } from './classifyPoints';
import { doubtChangesNearHand, resolveSmallOcclusions } from './occlusion';
import {
  getLikeliestStates,
  HIDDEN,
  listSurroundingIndices,
} from './pointStates';
import { CLASS_COUNT, type Reference } from './types';

/** A point whose appearance differs by less than this has kept its state. */
const MAX_UNCHANGED_DIFFERENCE = 0.07;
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
  const { differences, gains } = compareAppearance(
    reference.patch,
    patch,
    size,
  );
  const isKnown = (index: number): boolean =>
    differences[index] <= MAX_UNCHANGED_DIFFERENCE &&
    reference.states[index] === expectedStates[index];
  const allIndices = Array.from(differences.keys());
  const openIndices = allIndices.filter(index => !isKnown(index));
  const probabilities = classifyPoints(pyramid, grid, openIndices);
  for (const index of allIndices.filter(isKnown)) {
    const offset = index * CLASS_COUNT;
    probabilities.fill(0, offset, offset + CLASS_COUNT);
    probabilities[offset + reference.states[index]] = 1;
  }

  resolveSmallOcclusions(probabilities, size);
  doubtChangesNearHand(probabilities, {
    size,
    expectedStates,
    isChanged: index => differences[index] > MAX_UNCHANGED_DIFFERENCE,
  });

  // While a hand is over the board, only what the game confirms is remembered.
  const hasHand = getLikeliestStates(probabilities).includes(HIDDEN);
  const reliableStates = getReliableStates(probabilities);
  const states = reference.states.slice();
  const indices = openIndices.filter(index =>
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
