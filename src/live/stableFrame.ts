import { getOpponent, isSamePoint } from '../go/board';
import { createMove } from '../go/moveEditing';
import type { PointChange } from '../types/board';
import { encodeState, toIndex } from './cells';
import { applyMoveRule, type PlayedMove } from './moveRule';
import {
  CONFIDENT_WEIGHT,
  listDifferences,
  MIN_WEIGHT,
  type Reading,
} from './reading';
import { commitGame, getNextColor } from './state';
import type { LiveState } from './types';
import { classifyUnclear } from './unclear';

function isSameChange(first: PointChange, second: PointChange): boolean {
  return first.state === second.state && isSamePoint(first.point, second.point);
}

/** Lists the differences from the committed board that have no known cause. */
function listChanges(
  { board, ignoredReadings }: LiveState,
  reading: Reading,
  minWeight: number = CONFIDENT_WEIGHT,
): PointChange[] {
  return listDifferences(board, reading, minWeight).filter(
    change => !ignoredReadings.some(other => isSameChange(other, change)),
  );
}

/** True when `reading` and the frame before it show no hand and the same stones. */
export function isStableReading(state: LiveState, reading: Reading): boolean {
  if (
    reading.isObstructed ||
    !state.isLastFrameUnobstructed ||
    !state.lastReading
  ) {
    return false;
  }
  const changes = listChanges(state, reading);
  const previousChanges = listChanges(state, state.lastReading);
  return (
    changes.length === previousChanges.length &&
    changes.every((change, index) =>
      isSameChange(change, previousChanges[index]),
    )
  );
}

/** Keeps the ignored readings that `reading` does not contradict. */
function filterIgnoredReadings(
  ignoredReadings: readonly PointChange[],
  { states, weights }: Reading,
  size: number,
): PointChange[] {
  return ignoredReadings.filter(({ point, state }) => {
    const index = toIndex(point, size);
    return (
      weights[index] < CONFIDENT_WEIGHT || states[index] === encodeState(state)
    );
  });
}

/** Returns the index of the move at `point` in the proposal, or -1. */
function findProposedIndex(
  { proposal }: LiveState,
  { point }: PlayedMove,
): number {
  return (proposal?.moves ?? []).findIndex(
    move => move.point !== null && isSamePoint(move.point, point),
  );
}

function commitMove(
  state: LiveState,
  played: PlayedMove,
  reading: Reading,
): LiveState {
  const { point, captured, board } = played;
  const color = getNextColor(state);
  const proposedMove = state.proposal?.moves[findProposedIndex(state, played)];
  const move = createMove({
    index: state.moves.length,
    color,
    point,
    captured,
    timestamp: proposedMove?.timestamp ?? state.lastTimestamp,
    photoUri: proposedMove?.photoUri ?? null,
  });
  const unliftedStones = captured.map(stone => ({
    point: stone,
    state: getOpponent(color),
  }));
  const ignoredReadings = filterIgnoredReadings(
    [...state.ignoredReadings, ...unliftedStones],
    reading,
    board.length,
  );
  return commitGame(
    { ...state, newMovePoints: move.photoUri === null ? [point] : [] },
    { moves: [...state.moves, move], board, ignoredReadings },
  );
}

function confirmBoard(state: LiveState, reading: Reading): LiveState {
  const { moves, board } = state;
  const ignoredReadings = filterIgnoredReadings(
    state.ignoredReadings,
    reading,
    board.length,
  );
  // A doubtful stone stays in the search, where the next move can confirm it.
  return listChanges(state, reading, MIN_WEIGHT).length > 0
    ? { ...state, ignoredReadings, unclear: null }
    : commitGame(state, { moves, board, ignoredReadings });
}

/** Applies the move rule to a `reading` that two consecutive frames agree on. */
export function applyStableFrame(
  state: LiveState,
  reading: Reading,
): LiveState {
  const changes = listChanges(state, reading);
  const result = applyMoveRule(state.board, getNextColor(state), changes);
  if (result.status === 'unchanged') {
    return confirmBoard(state, reading);
  }
  // Committing a move would discard the doubtful ones that the proposal has before it.
  if (result.status === 'move' && findProposedIndex(state, result) <= 0) {
    return commitMove(state, result, reading);
  }
  const points = changes.map(({ point }) => point);
  return { ...state, unclear: classifyUnclear(state, points) };
}
