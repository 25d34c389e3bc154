import { PROBLEM_BOARD_SIZE, type Region } from '../../types/board';
import type { PositionDraft } from '../../types/position';
import type { GameRecord } from '../../types/record';
import { createEmptyBoard } from '../board';
import { getSetupBoard } from '../replay';
import { listMovePoints } from '../solution';

export function createDraft(
  fields: Pick<PositionDraft, 'board'> & Partial<PositionDraft>,
): PositionDraft {
  return {
    region: null,
    grid: null,
    toMove: 'B',
    flaggedPoints: [],
    editedPoints: [],
    solutionPoints: [],
    isGridManual: false,
    isReadingPending: false,
    ...fields,
  };
}

/** An empty problem when `region` is set, otherwise an empty board of `boardSize`. */
export function createEmptyDraft(
  boardSize: number,
  region: Region | null,
): PositionDraft {
  return createDraft({
    board: createEmptyBoard(region ? PROBLEM_BOARD_SIZE : boardSize),
    region,
  });
}

export function createRecordDraft(record: GameRecord): PositionDraft {
  return createDraft({
    board: getSetupBoard(record),
    region: record.region,
    grid: record.grid,
    toMove: record.toMove,
    solutionPoints: listMovePoints(record.moves),
  });
}
