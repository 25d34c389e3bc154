import type { Board, Point } from '../../types/board';
import { includesPoint } from '../board';
import { listChainStones } from '../rules';

/**
 * Marks the chain at `point` dead, or alive when `point` is already dead.
 * A point without a stone changes nothing.
 */
export function toggleDeadGroup(
  board: Board,
  deadStones: readonly Point[],
  point: Point,
): Point[] {
  const chain = listChainStones(board, point);
  const otherStones = deadStones.filter(stone => !includesPoint(chain, stone));
  const wasDead = includesPoint(deadStones, point);
  return wasDead ? otherStones : [...otherStones, ...chain];
}
