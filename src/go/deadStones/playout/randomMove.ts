import { STONE_MASK } from '../../cellGrid';
import { isFalseEyePoint } from '../../scoring/eyes';
import {
  getSurroundingColor,
  isLastLiberty,
  keepsTwoLiberties,
  listLibertiesAfterMove,
} from './liberties';
import { canDestroyEye, findVitalPoint, listSacrificedStones } from './nakade';
import { NO_POINT, type PlayoutBoard } from './PlayoutBoard';
import type { PlayoutContext } from './PlayoutContext';

/** With fewer liberties left, a false eye may be what holds a seki. */
const MIN_LIBERTIES_AFTER_CONNECTION = 3;

/** Whether `color` should play on a point that its own stones surround. */
function isUsefulConnection(
  board: PlayoutBoard,
  point: number,
  color: number,
): boolean {
  if (isFalseEyePoint(board, point, color)) {
    const limit = isLastLiberty(board, point, color)
      ? 2
      : MIN_LIBERTIES_AFTER_CONNECTION;
    return listLibertiesAfterMove(board, point, color, limit).length >= limit;
  }
  return (
    isLastLiberty(board, point, color) && keepsTwoLiberties(board, point, color)
  );
}

/** Whether a move is legal and neither fills an own eye nor gives up a seki. */
function isReasonableMove(
  { board, sacrifices }: PlayoutContext,
  point: number,
  color: number,
): boolean {
  if (getSurroundingColor(board, point) === color) {
    return isUsefulConnection(board, point, color);
  }
  if (keepsTwoLiberties(board, point, color)) {
    return true;
  }
  if (isLastLiberty(board, point, color ^ STONE_MASK)) {
    return point !== board.koPoint;
  }
  const [liberty] = listLibertiesAfterMove(board, point, color, 1);
  if (liberty === undefined) {
    return false;
  }
  const stones = listSacrificedStones(board, point, color);
  return (
    canDestroyEye(board, { stones, color, liberty }) &&
    sacrifices.requestSacrifice(stones, color)
  );
}

/**
 * Picks a random reasonable move, or `NO_POINT` to pass. A move inside a small
 * eye space goes to its vital point.
 */
export function findRandomMove(context: PlayoutContext, color: number): number {
  const { emptyPoints, emptyCount } = context.board;
  const start = context.getRandomInteger(emptyCount);
  for (let step = 0; step < emptyCount; step++) {
    const point = emptyPoints[(start + step) % emptyCount];
    if (isReasonableMove(context, point, color)) {
      return findVitalPoint(context.board, point) || point;
    }
  }
  return NO_POINT;
}
