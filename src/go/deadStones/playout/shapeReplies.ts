import { EDGE_CELL, EMPTY_CELL } from '../../cellGrid';
import { isFalseEyePoint } from '../../scoring/eyes';
import { getSurroundingColor, keepsTwoLiberties } from './liberties';
import { findVitalPoint } from './nakade';
import { NO_POINT, type PlayoutBoard } from './PlayoutBoard';
import type { PlayoutContext } from './PlayoutContext';

/** Takes the vital point of an eye space that `lastMove` opened or touched. */
export function findNakadeReply(board: PlayoutBoard, lastMove: number): number {
  const { cells, offsets, capturePoint } = board;
  let move =
    capturePoint === NO_POINT ? NO_POINT : findVitalPoint(board, capturePoint);
  for (let direction = 0; direction < 4 && move === NO_POINT; direction++) {
    const neighbor = lastMove + offsets[direction];
    if (cells[neighbor] === EMPTY_CELL) {
      move = findVitalPoint(board, neighbor);
    }
  }
  return move;
}

/** Whether a move neither fills an own eye nor is a self-atari. */
function isPlayableReply(
  board: PlayoutBoard,
  point: number,
  color: number,
): boolean {
  return (
    getSurroundingColor(board, point) !== color &&
    keepsTwoLiberties(board, point, color)
  );
}

/** Whether a stone of either color at the empty `point` would complete an eye. */
function canCompleteEye(board: PlayoutBoard, point: number): boolean {
  const { cells, offsets } = board;
  let completesEye = false;
  // As an edge, the point counts for whichever color surrounds the rest.
  cells[point] = EDGE_CELL;
  for (let direction = 0; direction < 4 && !completesEye; direction++) {
    const neighbor = point + offsets[direction];
    if (cells[neighbor] === EMPTY_CELL) {
      const color = getSurroundingColor(board, neighbor);
      completesEye = color !== 0 && !isFalseEyePoint(board, neighbor, color);
    }
  }
  cells[point] = EMPTY_CELL;
  return completesEye;
}

/** Completes an own eye, or prevents an opponent's, around `lastMove`. */
export function findEyeReply(
  { board, getRandomInteger }: PlayoutContext,
  lastMove: number,
  color: number,
): number {
  const { cells, ringOffsets } = board;
  const start = getRandomInteger(8);
  for (let step = 0; step < 8; step++) {
    const point = lastMove + ringOffsets[(start + step) % 8];
    if (
      cells[point] === EMPTY_CELL &&
      canCompleteEye(board, point) &&
      isPlayableReply(board, point, color)
    ) {
      return point;
    }
  }
  return NO_POINT;
}

function hasColorInRing(
  { cells, ringOffsets }: PlayoutBoard,
  point: number,
  color: number,
): boolean {
  for (let direction = 0; direction < 8; direction++) {
    if (cells[point + ringOffsets[direction]] === color) {
      return true;
    }
  }
  return false;
}

/** Blocks `lastMove` with a supported stone, which keeps borders where they are. */
export function findBlockingReply(
  { board, getRandomInteger }: PlayoutContext,
  lastMove: number,
  color: number,
): number {
  const { cells, offsets } = board;
  const start = getRandomInteger(4);
  for (let step = 0; step < 4; step++) {
    const point = lastMove + offsets[(start + step) % 4];
    if (
      cells[point] === EMPTY_CELL &&
      hasColorInRing(board, point, color) &&
      isPlayableReply(board, point, color)
    ) {
      return point;
    }
  }
  return NO_POINT;
}
