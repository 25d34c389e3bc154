import type { Board } from '../../types/board';
import type { Move } from '../../types/record';
import { getPointKey } from './pointKey';
import type { PointLabel } from './types';

/** Numbers the stones of `moves` that are still on `board`, from 1 and without passes. */
export function listMoveLabels(board: Board, moves: Move[]): PointLabel[] {
  const labels = new Map<string, PointLabel>();
  moves
    .flatMap(({ point }) => point ?? [])
    .forEach((point, index) => {
      if (board[point.y][point.x] !== null) {
        labels.set(getPointKey(point), { point, text: String(index + 1) });
      }
    });
  return [...labels.values()];
}
