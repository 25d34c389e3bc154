import { listMoveLabels } from '../../components/BoardView/moveLabels';
import type { BoardViewProps } from '../../components/BoardView/types';
import type { LiveState, Proposal } from '../../live';
import type { Move } from '../../types/record';

/** Beyond this many moves, numbers and rings would hide the position. */
const MAX_MARKED_MOVE_COUNT = 9;

/** The proposal while the players are asked about it; a stone seen only once is not shown. */
export function getShownProposal({
  proposal,
  unclear,
}: LiveState): Proposal | null {
  return unclear === null ? null : proposal;
}

/** The committed moves, as the shown proposal would change them. */
export function listShownMoves(live: LiveState): Move[] {
  const proposal = getShownProposal(live);
  return proposal === null
    ? live.moves
    : [...live.moves.slice(0, proposal.keptMoveCount), ...proposal.moves];
}

export function getBoardProps(live: LiveState): BoardViewProps {
  const proposal = getShownProposal(live);
  const flaggedPoints = live.unclear?.points;
  if (proposal === null) {
    return {
      board: live.board,
      lastMove: live.moves.at(-1)?.point,
      flaggedPoints,
    };
  }
  const { board, moves } = proposal;
  return moves.length <= MAX_MARKED_MOVE_COUNT
    ? { board, flaggedPoints, labels: listMoveLabels(board, moves) }
    : { board, lastMove: moves.at(-1)?.point };
}
