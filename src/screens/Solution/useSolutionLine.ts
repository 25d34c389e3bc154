import { useMemo, useState } from 'react';
import { applyMove, getSetupBoard } from '../../go/replay';
import {
  listMovePoints,
  playSolution,
  type IllegalReason,
} from '../../go/solution';
import { useServices } from '../../store';
import type { Board, Point } from '../../types/board';
import type { GameRecord, Move } from '../../types/record';

interface RejectedMove {
  point: Point;
  reason: IllegalReason;
}

interface SolutionLineEditor {
  moves: Move[];
  /** The position after `moves`. */
  board: Board;
  /** The last attempt, when it was illegal. */
  rejectedMove: RejectedMove | null;
  isEdited: boolean;
  playPoint(point: Point): void;
  /** Keeps the first `moveCount` moves. */
  truncateLine(moveCount: number): void;
}

export function useSolutionLine(record: GameRecord): SolutionLineEditor {
  const { clock } = useServices();
  const setup = useMemo(() => getSetupBoard(record), [record]);
  const [moves, setMoves] = useState(record.moves);
  const [rejectedMove, setRejectedMove] = useState<RejectedMove | null>(null);
  const board = useMemo(() => moves.reduce(applyMove, setup), [moves, setup]);
  const points = listMovePoints(moves);

  return {
    moves,
    board,
    rejectedMove,
    isEdited:
      JSON.stringify(points) !== JSON.stringify(listMovePoints(record.moves)),
    playPoint(point) {
      const result = playSolution(
        { setup, toMove: record.toMove, points: [...points, point] },
        clock.now().toISOString(),
      );
      if (result.status === 'illegal') {
        setRejectedMove({ point, reason: result.reason });
      } else {
        setRejectedMove(null);
        setMoves(result.moves);
      }
    },
    truncateLine(moveCount) {
      setRejectedMove(null);
      setMoves(moves.slice(0, moveCount));
    },
  };
}
