import type { Board, Point } from '../types/board';
import type { Move } from '../types/record';
import { applyChanges } from './board';
import { applyMove } from './replay';
import { playMove } from './rules';

export interface Game {
  setup: Board;
  moves: readonly Move[];
}

export type EditResult =
  | { status: 'edited'; moves: Move[] }
  | {
      status: 'conflict';
      /** The first unplayable move, as an index into the edited list. */
      moveIndex: number;
      reason: 'occupied' | 'suicide';
    };

export type NewMove = Pick<Move, 'color' | 'point' | 'timestamp'>;

export function getFinalBoard({ setup, moves }: Game): Board {
  return moves.reduce(applyMove, setup);
}

/** Creates a move whose `index` and `captured` are not computed yet. */
export function createMove(fields: NewMove & Partial<Move>): Move {
  return {
    index: 0,
    captured: [],
    photoUri: null,
    isOrderGuessed: false,
    corrections: [],
    ...fields,
  };
}

/** Renumbers `moves` and recomputes their captures. */
export function recomputeMoves({ setup, moves }: Game): EditResult {
  const recomputedMoves: Move[] = [];
  let board = setup;
  for (const [index, move] of moves.entries()) {
    let captured: Point[] = [];
    if (move.point !== null) {
      const result = playMove(board, move.color, move.point);
      if (result.status === 'illegal') {
        return { status: 'conflict', moveIndex: index, reason: result.reason };
      }
      ({ board, captured } = result);
    }
    board = applyChanges(board, move.corrections);
    recomputedMoves.push({ ...move, index, captured });
  }
  return { status: 'edited', moves: recomputedMoves };
}

function assertIndex(index: number, maxIndex: number): void {
  if (!Number.isInteger(index) || index < 0 || index > maxIndex) {
    throw new RangeError(
      `index must be an integer from 0 to ${maxIndex}, received ${index}`,
    );
  }
}

/** Plays the move at `index` on `point` instead; null turns it into a pass. */
export function relocateMove(
  game: Game,
  index: number,
  point: Point | null,
): EditResult {
  assertIndex(index, game.moves.length - 1);
  const moves = [...game.moves];
  moves[index] = { ...moves[index], point, isOrderGuessed: false };
  return recomputeMoves({ ...game, moves });
}

/** Inserts a move before the one at `index`; later moves keep their colors. */
export function insertMove(
  game: Game,
  index: number,
  move: NewMove,
): EditResult {
  assertIndex(index, game.moves.length);
  const moves = [...game.moves];
  moves.splice(index, 0, createMove(move));
  return recomputeMoves({ ...game, moves });
}

/** Deletes the move at `index`; its corrections pass to an adjacent move. */
export function deleteMove(game: Game, index: number): EditResult {
  assertIndex(index, game.moves.length - 1);
  const moves = [...game.moves];
  const [{ corrections }] = moves.splice(index, 1);
  if (moves.length > 0) {
    const adjacentIndex = Math.max(0, index - 1);
    const adjacentMove = moves[adjacentIndex];
    moves[adjacentIndex] = {
      ...adjacentMove,
      corrections:
        index === 0
          ? [...corrections, ...adjacentMove.corrections]
          : [...adjacentMove.corrections, ...corrections],
    };
  }
  return recomputeMoves({ ...game, moves });
}

/** Exchanges two moves; corrections stay at their index. */
export function swapMoves(
  game: Game,
  firstIndex: number,
  secondIndex: number,
): EditResult {
  assertIndex(firstIndex, game.moves.length - 1);
  assertIndex(secondIndex, game.moves.length - 1);
  const moves = [...game.moves];
  for (const [targetIndex, sourceIndex] of [
    [firstIndex, secondIndex],
    [secondIndex, firstIndex],
  ]) {
    moves[targetIndex] = {
      ...game.moves[sourceIndex],
      corrections: game.moves[targetIndex].corrections,
      isOrderGuessed: false,
    };
  }
  return recomputeMoves({ ...game, moves });
}
