import { useMemo, useState } from 'react';
import { countCaptures, getSetupBoard, replayMoves } from '../../go/replay';
import type { Board, ByColor } from '../../types/board';
import type { GameRecord, Move } from '../../types/record';

export interface Replay {
  /** How many moves are on the board. */
  moveNumber: number;
  board: Board;
  lastMove: Move | undefined;
  captures: ByColor<number>;
  goToMove(moveNumber: number): void;
}

/** A game opens at its last move; a problem opens before its solution. */
export function useReplay(record: GameRecord): Replay {
  const { moves, info } = record;
  const boards = useMemo(
    () => replayMoves(getSetupBoard(record), record.moves),
    [record],
  );
  const [requestedNumber, setRequestedNumber] = useState(
    record.type === 'game' ? Infinity : 0,
  );
  const moveNumber = Math.max(0, Math.min(requestedNumber, moves.length));

  // Counting back from the totals keeps captures that the user entered by hand.
  const laterCaptures = countCaptures(moves.slice(moveNumber));
  return {
    moveNumber,
    board: boards[moveNumber],
    lastMove: moves[moveNumber - 1],
    captures: {
      B: Math.max(0, info.capturesBlack - laterCaptures.B),
      W: Math.max(0, info.capturesWhite - laterCaptures.W),
    },
    goToMove: setRequestedNumber,
  };
}
