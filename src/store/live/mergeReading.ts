import { applyChanges, diffBoards, includesPoint } from '../../go/board';
import type { Board, Point } from '../../types/board';
import { CONFIDENCE_THRESHOLD, type GridReading } from '../../vision/types';

/** Updates `board` where `reading` is confident, except at `fixedPoints`. */
export function mergeReading(
  board: Board,
  reading: GridReading,
  fixedPoints: readonly Point[],
): Board {
  const changes = diffBoards(board, reading.board).filter(
    ({ point }) =>
      reading.confidences[point.y][point.x] >= CONFIDENCE_THRESHOLD &&
      !includesPoint(fixedPoints, point),
  );
  return applyChanges(board, changes);
}
