import type {
  BoardViewProps,
  PointLabel,
} from '../../components/BoardView/types';
import { isSamePoint } from '../../go/board';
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

/** Numbers the proposed stones that are still on the board, in the order of play. */
function listOrderLabels({ moves, board }: Proposal): PointLabel[] {
  const labels = moves
    .flatMap(({ point }) => point ?? [])
    .map((point, index) => ({ point, text: String(index + 1) }));
  return labels.filter(
    ({ point }, index) =>
      board[point.y][point.x] !== null &&
      !labels.slice(index + 1).some(later => isSamePoint(later.point, point)),
  );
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
    ? { board, flaggedPoints, labels: listOrderLabels(proposal) }
    : { board, lastMove: moves.at(-1)?.point };
}
