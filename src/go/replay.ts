import {
  PROBLEM_BOARD_SIZE,
  type Board,
  type BoardSize,
  type ByColor,
  type PointChange,
} from '../types/board';
import type { GameRecord, Move } from '../types/record';
import { applyChanges, createEmptyBoard } from './board';

type RecordSetup = Pick<GameRecord, 'boardSize' | 'setupBlack' | 'setupWhite'>;

export function getBoardSize(record: Pick<GameRecord, 'boardSize'>): BoardSize {
  return record.boardSize ?? PROBLEM_BOARD_SIZE;
}

export function listSetupChanges(record: RecordSetup): PointChange[] {
  return [
    ...record.setupBlack.map(point => ({ point, state: 'B' as const })),
    ...record.setupWhite.map(point => ({ point, state: 'W' as const })),
  ];
}

export function getSetupBoard(record: RecordSetup): Board {
  const emptyBoard = createEmptyBoard(getBoardSize(record));
  return applyChanges(emptyBoard, listSetupChanges(record));
}

/** Applies a stored move with its recorded captures and corrections. */
export function applyMove(board: Board, move: Move): Board {
  return applyChanges(board, [
    ...(move.point ? [{ point: move.point, state: move.color }] : []),
    ...move.captured.map(point => ({ point, state: null })),
    ...move.corrections,
  ]);
}

/** Returns every position; index `n` is the board after `n` moves. */
export function replayMoves(setup: Board, moves: readonly Move[]): Board[] {
  const boards = [setup];
  moves.forEach((move, index) => boards.push(applyMove(boards[index], move)));
  return boards;
}

/** The position that a record stands for: a game's last, otherwise its setup. */
export function getMainBoard(record: GameRecord): Board {
  const setup = getSetupBoard(record);
  return record.type === 'game' ? record.moves.reduce(applyMove, setup) : setup;
}

/** Counts the stones captured by each color. */
export function countCaptures(moves: readonly Move[]): ByColor<number> {
  const counts = { B: 0, W: 0 };
  for (const move of moves) {
    counts[move.color] += move.captured.length;
  }
  return counts;
}
