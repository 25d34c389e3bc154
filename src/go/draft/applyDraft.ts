import type { BoardSize } from '../../types/board';
import type { PositionDraft } from '../../types/position';
import type { GameRecord, Move } from '../../types/record';
import { listPoints } from '../board';
import { playSolution } from '../solution';
import { isInsideDraft } from './geometry';

/** The fields of the record that stores `draft`, apart from its moves. */
export function getRecordFields({
  board,
  region,
  grid,
  toMove,
}: PositionDraft): Pick<GameRecord, 'type' | 'boardSize'> &
  Partial<GameRecord> {
  return {
    type: region ? 'problem' : 'position',
    boardSize: region ? null : (board.length as BoardSize),
    region,
    setupBlack: listPoints(board, 'B'),
    setupWhite: listPoints(board, 'W'),
    toMove,
    grid,
  };
}

function fitSolution(record: GameRecord, draft: PositionDraft): Move[] {
  const { board: setup, toMove, solutionPoints: points } = draft;
  if (
    toMove !== record.toMove ||
    !points.every(point => isInsideDraft(draft, point))
  ) {
    return [];
  }
  const result = playSolution({ setup, toMove, points }, record.updatedAt);
  return result.status === 'played' ? result.moves : [];
}

/**
 * Returns `record` with the position of `draft`. The solution is removed when
 * the side to move changed, or one of its moves is illegal or outside the region.
 */
export function applyDraft(
  record: GameRecord,
  draft: PositionDraft,
): GameRecord {
  return {
    ...record,
    ...getRecordFields(draft),
    moves: fitSolution(record, draft),
  };
}
