import { diffBoards } from '../go/board';
import { getFinalBoard } from '../go/moveEditing';
import type { PointChange } from '../types/board';
import { decodeState, toPoint } from './cells';
import { listLikelyMoves } from './proposal';
import { listDifferences, MIN_WEIGHT } from './reading';
import { getToleratedState } from './search/position';
import { commitGame, startSearch, type TrackedGame } from './state';
import type { LiveState } from './types';
import { classifyUnclear } from './unclear';

/** Commits a player's edit, which invalidates the frame under analysis. */
export function commitEdit(state: LiveState, game: TrackedGame): LiveState {
  return {
    ...commitGame(state, game),
    revision: state.revision + 1,
    isNextFrameUrgent: true,
  };
}

/** Lists the readings that the search tolerates in its most likely position. */
function listToleratedReadings({ search }: LiveState): PointChange[] {
  const readings: PointChange[] = [];
  search.finalCells.forEach((cell, index) => {
    const state = getToleratedState(cell);
    if (state >= 0) {
      const point = toPoint(index, search.size);
      readings.push({ point, state: decodeState(state) });
    }
  });
  return readings;
}

/** Commits the proposal, an offered pass included. */
export function acceptProposal(state: LiveState): LiveState {
  if (state.proposal === null) {
    return state;
  }
  const { board } = state.proposal;
  // Stones that the accepted position has and the camera does not see.
  const missingStones = (
    state.lastReading && state.unclear?.reason !== 'boardRearranged'
      ? listDifferences(board, state.lastReading, MIN_WEIGHT)
      : []
  ).filter(({ point }) => board[point.y][point.x] !== null);
  return commitEdit(state, {
    moves: listLikelyMoves(state),
    board,
    ignoredReadings: [...listToleratedReadings(state), ...missingStones],
  });
}

/**
 * Withdraws the last move, proposed or committed. Its stone is ignored for as
 * long as it stays on the board.
 */
export function undoLastMove(state: LiveState): LiveState {
  const { proposal } = state;
  const isProposalShown = proposal !== null && state.unclear !== null;
  if (isProposalShown && proposal.moves.length === 0) {
    return undoLastMove({ ...state, proposal: null });
  }
  const gameMoves = isProposalShown ? listLikelyMoves(state) : state.moves;
  if (gameMoves.length === 0) {
    return state;
  }
  const moves = gameMoves.slice(0, -1);
  const board = getFinalBoard({ setup: state.setup, moves });
  const ignoredReadings = [
    ...(isProposalShown ? listToleratedReadings(state) : state.ignoredReadings),
    ...diffBoards(board, isProposalShown ? proposal.board : state.board),
  ];
  if (!isProposalShown) {
    return commitEdit(state, { moves, board, ignoredReadings });
  }

  const { keptMoveCount } = proposal;
  if (moves.length === state.moves.length && moves.length === keptMoveCount) {
    return commitEdit(state, { moves: state.moves, board, ignoredReadings });
  }
  const next: LiveState = {
    ...state,
    revision: state.revision + 1,
    proposal: { keptMoveCount, moves: moves.slice(keptMoveCount), board },
    ignoredReadings: [
      ...state.ignoredReadings,
      ...diffBoards(board, proposal.board),
    ],
    search: startSearch({ board, moves, ignoredReadings }, state.firstColor),
  };
  return { ...next, unclear: classifyUnclear(next) };
}

/** Accepts or drops the proposal, and drops the passes that end the game. */
export function finishRecording(
  state: LiveState,
  { isProposalAccepted }: { isProposalAccepted: boolean },
): LiveState {
  const { moves, board } = isProposalAccepted ? acceptProposal(state) : state;
  let moveCount = moves.length;
  while (
    moves[moveCount - 1]?.point === null &&
    moves[moveCount - 1].corrections.length === 0
  ) {
    moveCount--;
  }
  return commitEdit(state, {
    moves: moves.slice(0, moveCount),
    board,
    ignoredReadings: [],
  });
}
