import { applyChanges, getOpponent, isSamePoint } from '../go/board';
import { applyMove } from '../go/replay';
import type { Board, Point } from '../types/board';
import type { Move } from '../types/record';
import type { Continuation } from './search/types';
import type { LiveState, Proposal } from './types';

/** The committed moves with the proposal applied. */
export function listLikelyMoves({
  moves,
  proposal,
}: {
  moves: Move[];
  proposal: Omit<Proposal, 'board'> | null;
}): Move[] {
  return proposal === null
    ? moves
    : moves.slice(0, proposal.keptMoveCount).concat(proposal.moves);
}

/** The position after `listLikelyMoves`. */
export function getLikelyBoard({ board, proposal }: LiveState): Board {
  return proposal?.board ?? board;
}

function isSameMove(first: Move, second: Move): boolean {
  return (
    first.color === second.color &&
    (first.point === null || second.point === null
      ? first.point === second.point
      : isSamePoint(first.point, second.point))
  );
}

/** The inverse of `applyMove` for a move without corrections. */
function revertMove(board: Board, { point, color, captured }: Move): Board {
  return applyChanges(board, [
    ...(point ? [{ point, state: null }] : []),
    ...captured.map(stone => ({ point: stone, state: getOpponent(color) })),
  ]);
}

function countCommonMoves(
  first: readonly Move[],
  second: readonly Move[],
): number {
  const index = first.findIndex(
    (move, offset) =>
      !second[offset] ||
      !isSameMove(move, second[offset]) ||
      move.corrections.length !== second[offset].corrections.length,
  );
  return index === -1 ? first.length : index;
}

/** Replaces the end of the likely game by `continuation`, keeping the photos. */
export function reviseProposal(
  state: LiveState,
  { startIndex, moves }: Continuation,
): Pick<LiveState, 'proposal' | 'newMovePoints'> {
  const likelyMoves = listLikelyMoves(state);
  const oldMoves = likelyMoves.slice(startIndex);
  const commonCount = countCommonMoves(oldMoves, moves);
  const hasSameGuessFlags = (): boolean =>
    moves.every(
      (move, offset) => move.isOrderGuessed === oldMoves[offset].isOrderGuessed,
    );
  if (
    commonCount === Math.max(oldMoves.length, moves.length) &&
    hasSameGuessFlags()
  ) {
    return { proposal: state.proposal, newMovePoints: [] };
  }

  const withdrawnMoves = oldMoves.slice(commonCount);
  const knownMoves = [
    ...withdrawnMoves,
    ...state.moves.slice(startIndex + commonCount),
  ];
  const newMovePoints: Point[] = [];
  const revisedMoves: Move[] = [];
  for (const [offset, move] of moves.entries()) {
    const knownMove =
      offset < commonCount
        ? oldMoves[offset]
        : knownMoves.find(other => isSameMove(other, move));
    if (!knownMove && move.point) {
      newMovePoints.push(move.point);
    }
    revisedMoves.push({ ...move, photoUri: knownMove?.photoUri ?? null });
  }

  const allMoves = likelyMoves.slice(0, startIndex).concat(revisedMoves);
  const keptMoveCount = countCommonMoves(state.moves, allMoves);
  if (keptMoveCount === Math.max(state.moves.length, allMoves.length)) {
    return { proposal: null, newMovePoints };
  }
  const commonBoard = withdrawnMoves.reduceRight(
    revertMove,
    getLikelyBoard(state),
  );
  const proposal: Proposal = {
    keptMoveCount,
    moves: allMoves.slice(keptMoveCount),
    board: moves.slice(commonCount).reduce(applyMove, commonBoard),
  };
  return { proposal, newMovePoints };
}
