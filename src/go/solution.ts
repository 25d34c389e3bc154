import type { Board, Color, Point } from '../types/board';
import type { Move } from '../types/record';
import { diffBoards, getOpponent } from './board';
import { createMove } from './moveEditing';
import { playMove } from './rules';

export interface SolutionLine {
  setup: Board;
  /** The color of the first move; colors alternate from it. */
  toMove: Color;
  points: readonly Point[];
}

export type IllegalReason = 'occupied' | 'suicide' | 'ko';

export type SolutionResult =
  | { status: 'played'; moves: Move[] }
  | { status: 'illegal'; reason: IllegalReason };

export function getSolutionColor(toMove: Color, moveIndex: number): Color {
  return moveIndex % 2 === 0 ? toMove : getOpponent(toMove);
}

/** Turns `points` into moves with their captures, or names the first illegal move's reason. */
export function playSolution(
  { setup, toMove, points }: SolutionLine,
  timestamp: string,
): SolutionResult {
  const boards = [setup];
  const moves: Move[] = [];
  for (const [index, point] of points.entries()) {
    const color = getSolutionColor(toMove, index);
    const result = playMove(boards[index], color, point);
    if (result.status === 'illegal') {
      return result;
    }
    const { board, captured } = result;
    if (index > 0 && diffBoards(boards[index - 1], board).length === 0) {
      return { status: 'illegal', reason: 'ko' };
    }
    boards.push(board);
    moves.push(createMove({ index, color, point, captured, timestamp }));
  }
  return { status: 'played', moves };
}

export function listMovePoints(moves: readonly Move[]): Point[] {
  return moves.flatMap(({ point }) => point ?? []);
}
