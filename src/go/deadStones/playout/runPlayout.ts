import { STONE_MASK } from '../../cellGrid';
import { findAtariEscape, findCapture, findRaceReply } from './captureReplies';
import { NO_POINT } from './PlayoutBoard';
import { findRandomMove } from './randomMove';
import {
  findBlockingReply,
  findEyeReply,
  findNakadeReply,
} from './shapeReplies';
import type { PlayoutContext } from './PlayoutContext';

// Multiple kos can repeat forever, so the length of a playout is limited.
const MAX_MOVES_PER_EMPTY_POINT = 3;
const MAX_EXTRA_MOVE_COUNT = 60;

/** Finds the most urgent local answer to `lastMove`, or `NO_POINT`. */
function findReply(
  context: PlayoutContext,
  lastMove: number,
  color: number,
): number {
  const { board } = context;
  return (
    findAtariEscape(board, lastMove, color) ||
    findCapture(board, board.roots[lastMove]) ||
    findNakadeReply(board, lastMove) ||
    findRaceReply(board, lastMove, color) ||
    findEyeReply(context, lastMove, color) ||
    findBlockingReply(context, lastMove, color)
  );
}

/** Plays the position out to two passes, leaving the result on `context.board`. */
export function runPlayout(context: PlayoutContext, firstColor: number): void {
  const { board } = context;
  board.resetPosition();
  const maxMoveCount =
    MAX_MOVES_PER_EMPTY_POINT * board.emptyCount + MAX_EXTRA_MOVE_COUNT;
  let color = firstColor;
  let move = NO_POINT;
  let passCount = 0;
  for (let turn = 0; turn < maxMoveCount && passCount < 2; turn++) {
    const reply = move === NO_POINT ? move : findReply(context, move, color);
    move = reply || findRandomMove(context, color);
    if (move === NO_POINT) {
      board.playPass();
      passCount++;
    } else {
      board.playStone(move, color);
      passCount = 0;
    }
    color ^= STONE_MASK;
  }
  context.sacrifices.recordOutcome(board);
}
