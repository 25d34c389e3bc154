import { diffBoards } from '../go/board';
import type { Point } from '../types/board';
import { getLikelyBoard } from './proposal';
import type { LiveState, Unclear, UnclearReason } from './types';

function getProposalReason({ moves, proposal }: LiveState): UnclearReason {
  if (proposal === null) {
    return 'stonesChanged';
  }
  if (proposal.keptMoveCount < moves.length) {
    return 'takeback';
  }
  if (proposal.moves.length === 1) {
    // One move alone would have been committed, so something else differs.
    return 'stonesChanged';
  }
  return proposal.moves.length === 2 && proposal.moves[0].point === null
    ? 'wrongColor'
    : 'severalStones';
}

/** Describes the proposal; `changedPoints` differ in a stable frame, if there is one. */
export function classifyUnclear(
  state: LiveState,
  changedPoints?: Point[],
): Unclear {
  return {
    reason: getProposalReason(state),
    points:
      changedPoints ??
      diffBoards(state.board, getLikelyBoard(state)).map(({ point }) => point),
  };
}
