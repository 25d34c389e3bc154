import { HIDDEN } from '../../vision/tracking/pointStates';
import { encodeState, toIndex } from '../cells';
import { CONFIDENT_WEIGHT } from '../reading';
import { getToleratedState, STATE_MASK } from './position';
import { findDiscrepancies, listSuccessors } from './successors';
import { getMismatchCost } from './transitions';
import {
  PASS,
  type FrameEvidence,
  type Hypothesis,
  type MoveNode,
  type SearchWindow,
} from './types';

const MAX_BEAM_WIDTH = 8;
/** Hypotheses that cost this much more than the best are dropped. */
const MAX_COST_GAP = 9;
/** The beam narrows so that one step tries about this many moves. */
const MAX_SUCCESSOR_COUNT = 80;
/** The most moves that can be inferred between two key frames. */
const MAX_STEP_COUNT = 80;

/** The hypothesis that nothing has happened since the start of `window`. */
function createStartHypothesis(window: SearchWindow): Hypothesis {
  const { cells, turn, recentMoves, size } = window;
  const lastMove = recentMoves.reduce<MoveNode | null>(
    (previous, move) => ({
      color: encodeState(move.color),
      index: move.point === null ? PASS : toIndex(move.point, size),
      captured: move.captured.map(point => toIndex(point, size)),
      frameIndex: -1,
      settledMove: move,
      previous,
    }),
    null,
  );
  return {
    cells,
    hash: 0,
    turn,
    lastMove,
    cost: 0,
    mismatchCost: 0,
    previous: null,
  };
}

function collectEvidence({ frames, size }: SearchWindow): FrameEvidence[] {
  const evidence: FrameEvidence[] = [];
  const moveCosts = new Map<string, number>();
  let laterStates = new Uint8Array(size * size);
  for (let frameIndex = frames.length - 1; frameIndex >= 0; frameIndex--) {
    const { reading, repeatCount } = frames[frameIndex];
    const { states, weights } = reading;
    const upcomingStates = laterStates.slice();
    for (let index = 0; index < states.length; index++) {
      if (weights[index] >= CONFIDENT_WEIGHT) {
        upcomingStates[index] = 1 << states[index];
      } else if (states[index] !== HIDDEN) {
        upcomingStates[index] |= 1 << states[index];
      }
    }
    evidence.unshift({
      size,
      frameIndex,
      states,
      weights,
      repeatCount,
      upcomingStates,
      moveCosts,
    });
    laterStates = upcomingStates;
  }
  return evidence;
}

/** Keeps the cheapest distinct hypotheses, best first. */
function pruneBeam(hypotheses: Hypothesis[], width: number): Hypothesis[] {
  hypotheses.sort((first, second) => first.cost - second.cost);
  const beam: Hypothesis[] = [];
  for (const hypothesis of hypotheses) {
    if (beam.length === width) {
      break;
    }
    const isDuplicate = beam.some(
      ({ hash, turn, lastMove }) =>
        hash === hypothesis.hash &&
        turn === hypothesis.turn &&
        lastMove?.index === hypothesis.lastMove?.index,
    );
    if (!isDuplicate) {
      beam.push(hypothesis);
    }
  }
  return beam;
}

function enterFrame(previous: Hypothesis, evidence: FrameEvidence): Hypothesis {
  const { cells } = previous;
  const { states } = evidence;
  let mismatchCost = 0;
  for (let index = 0; index < cells.length; index++) {
    if (cells[index] !== states[index]) {
      mismatchCost += getMismatchCost(cells[index], index, evidence);
    }
  }
  return {
    ...previous,
    cost: previous.cost + mismatchCost,
    mismatchCost,
    previous,
  };
}

/** Stops tolerating the readings that this frame no longer shows. */
function leaveFrame(
  hypothesis: Hypothesis,
  { states, weights }: FrameEvidence,
): Hypothesis {
  const cells = hypothesis.cells.slice();
  for (let index = 0; index < cells.length; index++) {
    if (
      cells[index] > STATE_MASK &&
      weights[index] >= CONFIDENT_WEIGHT &&
      states[index] !== getToleratedState(cells[index])
    ) {
      cells[index] &= STATE_MASK;
    }
  }
  return { ...hypothesis, cells };
}

function explainFrame(
  previousBeam: readonly Hypothesis[],
  evidence: FrameEvidence,
): Hypothesis[] {
  const discrepancies = findDiscrepancies(previousBeam, evidence);
  const stepWidth = Math.min(
    MAX_BEAM_WIDTH,
    Math.ceil(MAX_SUCCESSOR_COUNT / (discrepancies.newStones.length + 1)),
  );
  let frontier = previousBeam.map(previous => enterFrame(previous, evidence));
  let beam = pruneBeam([...frontier], MAX_BEAM_WIDTH);
  const isWithinCostGap = ({ cost, mismatchCost }: Hypothesis): boolean =>
    cost - mismatchCost <= beam[0].cost + MAX_COST_GAP;
  for (let step = 0; frontier.length > 0 && step < MAX_STEP_COUNT; step++) {
    const successors = frontier.flatMap(hypothesis =>
      listSuccessors(hypothesis, discrepancies, evidence),
    );
    frontier = pruneBeam(successors.filter(isWithinCostGap), stepWidth);
    beam = pruneBeam([...beam, ...frontier], MAX_BEAM_WIDTH);
  }
  return beam
    .filter(({ cost }) => cost <= beam[0].cost + MAX_COST_GAP)
    .map(hypothesis => leaveFrame(hypothesis, evidence));
}

/** Finds the moves that explain the frames of `window` at the lowest cost. */
export function findBestHypothesis(window: SearchWindow): Hypothesis {
  const start = createStartHypothesis(window);
  return collectEvidence(window).reduce(explainFrame, [start])[0];
}
