import { includesPoint } from '../go/board';
import { playMove } from '../go/rules';
import type { Board, Color, Point, PointChange } from '../types/board';

export interface PlayedMove {
  point: Point;
  captured: Point[];
  board: Board;
}

export type MoveRuleResult =
  | ({ status: 'move' } & PlayedMove)
  | { status: 'unchanged' }
  | { status: 'unclear' };

/**
 * Decides whether `changes` to `board` are exactly one new stone of `color`
 * and removals that this stone captures.
 */
export function applyMoveRule(
  board: Board,
  color: Color,
  changes: readonly PointChange[],
): MoveRuleResult {
  if (changes.length === 0) {
    return { status: 'unchanged' };
  }
  const additions = changes.filter(({ state }) => state !== null);
  if (additions.length !== 1 || additions[0].state !== color) {
    return { status: 'unclear' };
  }
  const { point } = additions[0];
  const result = playMove(board, color, point);
  if (result.status === 'illegal') {
    return { status: 'unclear' };
  }
  const areRemovalsLegal = changes.every(
    change =>
      change.state !== null || includesPoint(result.captured, change.point),
  );
  return areRemovalsLegal
    ? { status: 'move', point, captured: result.captured, board: result.board }
    : { status: 'unclear' };
}
