import { EMPTY } from '../../vision/tracking/pointStates';
import { getOpponentCode } from '../cells';
import { getMoveCost } from './movePrior';
import {
  createCell,
  isExplained,
  listNeighbors,
  placeStone,
  STATE_MASK,
  type Placement,
} from './position';
import {
  PASS,
  type FrameEvidence,
  type Hypothesis,
  type MoveNode,
} from './types';

// Costs are negative log-likelihoods, on the scale of a reading's weights.
const PASS_COST = 11;
const REPEATED_PASS_COST = 4;
const UNSEEN_MOVE_COST = 2;
const TAKEBACK_COST = 7;
const NUDGE_COST = 9;
const DOUBLE_READING_COST = 9;
const KO_VIOLATION_COST = 8;

export interface Candidate {
  index: number;
  color: number;
}

export function isUpcoming(
  evidence: FrameEvidence,
  index: number,
  state: number,
): boolean {
  return (evidence.upcomingStates[index] & (1 << state)) !== 0;
}

export function getMismatchCost(
  cell: number,
  index: number,
  evidence: FrameEvidence,
): number {
  return isExplained(cell, evidence.states[index])
    ? 0
    : evidence.weights[index] * evidence.repeatCount;
}

function hashCell(cell: number, index: number): number {
  const mixed = Math.imul(index * 16 + cell + 1, 0x9e3779b1);
  return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b);
}

/** Adds the cost and hash of the cells at `changedIndices` to `next`. */
function updateCostAndHash(
  source: Hypothesis,
  next: Hypothesis,
  changedIndices: readonly number[],
  evidence: FrameEvidence,
): Hypothesis {
  let { hash } = next;
  let costChange = 0;
  for (const index of changedIndices) {
    const before = source.cells[index];
    const after = next.cells[index];
    costChange +=
      getMismatchCost(after, index, evidence) -
      getMismatchCost(before, index, evidence);
    hash ^=
      hashCell(before & STATE_MASK, index) ^
      hashCell(after & STATE_MASK, index);
  }
  return {
    ...next,
    hash,
    cost: next.cost + costChange,
    mismatchCost: next.mismatchCost + costChange,
  };
}

function playPass(hypothesis: Hypothesis, frameIndex: number): Hypothesis {
  const { turn, lastMove, cost } = hypothesis;
  const isRepeated = lastMove?.previous?.index === PASS;
  return {
    ...hypothesis,
    turn: getOpponentCode(turn),
    cost: cost + (isRepeated ? REPEATED_PASS_COST : PASS_COST),
    lastMove: {
      color: turn,
      index: PASS,
      captured: [],
      frameIndex,
      settledMove: null,
      previous: lastMove,
    },
  };
}

function isKoRecapture(move: MoveNode): boolean {
  const { previous, captured, index } = move;
  return (
    previous !== null &&
    captured.length === 1 &&
    previous.captured.length === 1 &&
    captured[0] === previous.index &&
    previous.captured[0] === index
  );
}

/** The same move in the same position comes up again in every later frame. */
function getCachedMoveCost(
  { cells, hash, lastMove }: Hypothesis,
  move: Candidate & { placement: Placement },
  { size, moveCosts }: FrameEvidence,
): number {
  const lastIndex = lastMove?.index ?? PASS;
  const ownLastIndex = lastMove?.previous?.index ?? PASS;
  const key = [hash, move.index, move.color, lastIndex, ownLastIndex].join();
  const cost =
    moveCosts.get(key) ??
    getMoveCost({ ...move, size, cells, lastIndex, ownLastIndex });
  moveCosts.set(key, cost);
  return cost;
}

/** Plays `candidate`, after a pass if it is the other color's turn. */
export function playCandidate(
  source: Hypothesis,
  candidate: Candidate,
  evidence: FrameEvidence,
): Hypothesis | null {
  const { index, color } = candidate;
  const { size, frameIndex } = evidence;
  if ((source.cells[index] & STATE_MASK) !== EMPTY) {
    return null;
  }
  const placement = placeStone(source.cells, candidate, size);
  if (placement === null) {
    return null;
  }
  const parent = color === source.turn ? source : playPass(source, frameIndex);
  const { cells, captured } = placement;
  const lastMove: MoveNode = {
    color,
    index,
    captured,
    frameIndex,
    settledMove: null,
    previous: parent.lastMove,
  };
  const isSeen =
    isUpcoming(evidence, index, color) &&
    !isExplained(source.cells[index], color);
  const cost =
    parent.cost +
    getCachedMoveCost(parent, { ...candidate, placement }, evidence) +
    (isSeen ? 0 : UNSEEN_MOVE_COST) +
    (isKoRecapture(lastMove) ? KO_VIOLATION_COST : 0);
  const turn = getOpponentCode(color);
  const next = { ...parent, cells, turn, lastMove, cost };
  return updateCostAndHash(source, next, [index, ...captured], evidence);
}

/** Withdraws the last stone, and the passes next to it, if it left the board. */
export function takeBackMove(
  source: Hypothesis,
  evidence: FrameEvidence,
): Hypothesis | null {
  let move = source.lastMove;
  while (move?.index === PASS) {
    move = move.previous;
  }
  if (
    move === null ||
    move.frameIndex === evidence.frameIndex ||
    isUpcoming(evidence, move.index, move.color) ||
    evidence.upcomingStates[move.index] === 0 ||
    isExplained(source.cells[move.index], evidence.states[move.index])
  ) {
    return null;
  }
  const cells = source.cells.slice();
  cells[move.index] = EMPTY;
  for (const stone of move.captured) {
    cells[stone] = getOpponentCode(move.color);
  }
  const firstWithdrawn = move.previous?.index === PASS ? move.previous : move;
  const next = {
    ...source,
    cells,
    turn: firstWithdrawn.color,
    lastMove: firstWithdrawn.previous,
    cost: source.cost + TAKEBACK_COST,
  };
  const changedIndices = [move.index, ...move.captured];
  return updateCostAndHash(source, next, changedIndices, evidence);
}

/** Sets cells that keep their stones and tolerate another reading. */
function tolerateReadings(
  source: Hypothesis,
  changes: readonly { index: number; cell: number }[],
  cost: number,
  evidence: FrameEvidence,
): Hypothesis {
  const cells = source.cells.slice();
  let { hash } = source;
  for (const { index, cell } of changes) {
    cells[index] = cell;
    hash ^= hashCell(cell, index);
  }
  const next = { ...source, cells, hash, cost: source.cost + cost };
  const changedIndices = changes.map(({ index }) => index);
  return updateCostAndHash(source, next, changedIndices, evidence);
}

/** Explains the stone of `candidate` as the last move, which lies between two points. */
export function readStoneTwice(
  source: Hypothesis,
  { index, color }: Candidate,
  evidence: FrameEvidence,
): Hypothesis | null {
  const { lastMove } = source;
  if (
    lastMove?.color !== color ||
    lastMove.frameIndex !== evidence.frameIndex ||
    source.cells[index] !== EMPTY ||
    !listNeighbors(index, evidence.size).includes(lastMove.index)
  ) {
    return null;
  }
  const change = { index, cell: createCell(EMPTY, color) };
  return tolerateReadings(source, [change], DOUBLE_READING_COST, evidence);
}

/** Explains the stone of `candidate` as the one from `originIndex`, pushed aside. */
export function nudgeStone(
  source: Hypothesis,
  { index, color }: Candidate,
  originIndex: number,
  evidence: FrameEvidence,
): Hypothesis | null {
  if (source.cells[originIndex] !== color || source.cells[index] !== EMPTY) {
    return null;
  }
  const changes = [
    { index: originIndex, cell: createCell(color, EMPTY) },
    { index, cell: createCell(EMPTY, color) },
  ];
  return tolerateReadings(source, changes, NUDGE_COST, evidence);
}
