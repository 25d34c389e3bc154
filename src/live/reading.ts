import type { Board, PointChange } from '../types/board';
import { CLASS_COUNT, type BoardObservation } from '../vision/tracking/types';
import {
  HIDDEN,
  listSurroundingIndices,
  getLikeliestStates,
} from '../vision/tracking/pointStates';
import { decodeState, encodeBoard, encodeState, toPoint } from './cells';

/** The weights of a visible point, from a guess to certainty. */
export const MIN_WEIGHT = 1;
const MAX_WEIGHT = 8;
/** From this weight on, a point counts toward the move rule. */
export const CONFIDENT_WEIGHT = 4;

const CERTAIN_PROBABILITY = 0.9;
const UNINFORMATIVE_PROBABILITY = 0.5;
/** Fingertips resemble white stones, and their shadows black ones. */
const MAX_WEIGHT_BESIDE_HAND = 3;
const MAX_WEIGHT_IN_OBSTRUCTED_FRAME = 6;

/** The state of every point in one frame, in row-major order. */
export interface Reading {
  /** `EMPTY`, `BLACK`, `WHITE` or `HIDDEN`. */
  states: Uint8Array;
  /** The cost of contradicting each state, from 0 to `MAX_WEIGHT`. */
  weights: Uint8Array;
  /** True when the frame shows a hand or motion. */
  isObstructed: boolean;
}

function getWeight(probability: number): number {
  const certainty =
    (probability - UNINFORMATIVE_PROBABILITY) /
    (CERTAIN_PROBABILITY - UNINFORMATIVE_PROBABILITY);
  return Math.max(MIN_WEIGHT, Math.round(MAX_WEIGHT * Math.min(1, certainty)));
}

export function createReading(observation: BoardObservation): Reading {
  const { probabilities, grid, hasMoved } = observation;
  const states = getLikeliestStates(probabilities);
  const weights = new Uint8Array(states.length);
  const hiddenIndices: number[] = [];
  for (let index = 0; index < states.length; index++) {
    const state = states[index];
    if (state === HIDDEN) {
      hiddenIndices.push(index);
    } else {
      weights[index] = getWeight(probabilities[index * CLASS_COUNT + state]);
    }
  }

  if (hiddenIndices.length === 0 && !hasMoved) {
    return { states, weights, isObstructed: false };
  }
  for (const hiddenIndex of hiddenIndices) {
    for (const index of listSurroundingIndices(hiddenIndex, grid.columnCount)) {
      weights[index] = Math.min(weights[index], MAX_WEIGHT_BESIDE_HAND);
    }
  }
  return {
    states,
    weights: weights.map(weight =>
      Math.min(weight, MAX_WEIGHT_IN_OBSTRUCTED_FRAME),
    ),
    isObstructed: true,
  };
}

/** The reading of a frame that shows exactly `board`. */
export function createCertainReading(board: Board): Reading {
  const states = encodeBoard(board);
  const weights = new Uint8Array(states.length).fill(MAX_WEIGHT);
  return { states, weights, isObstructed: false };
}

/** Lists the points that differ from `board` and have at least `minWeight`. */
export function listDifferences(
  board: Board,
  reading: Reading,
  minWeight: number,
): PointChange[] {
  const differences: PointChange[] = [];
  const size = board.length;
  for (let index = 0; index < reading.states.length; index++) {
    const state = board[Math.floor(index / size)][index % size];
    if (
      reading.weights[index] >= minWeight &&
      reading.states[index] !== encodeState(state)
    ) {
      differences.push({
        point: toPoint(index, size),
        state: decodeState(reading.states[index]),
      });
    }
  }
  return differences;
}
