import { EDGE_CELL, EMPTY_CELL, STONE_MASK } from '../../cellGrid';
import { MAX_NAKADE_SIZE, countNeighborsWithin } from '../../scoring/eyes';
import { NO_POINT, type PlayoutBoard } from './PlayoutBoard';

// The flood fills here run for most playout moves and stop after a few points.
// `traceComponent` would allocate a whole board and visit the whole component.

const MIN_NAKADE_SIZE = 3;
const BENT_FOUR_SIZE = 4;

function isCorner({ cells, offsets }: PlayoutBoard, point: number): boolean {
  return (
    offsets.filter(offset => cells[point + offset] === EDGE_CELL).length === 2
  );
}

/** Whether capturing `stones` leaves the captor a space for only one eye. */
function isNakadeShape(board: PlayoutBoard, stones: number[]): boolean {
  const degrees = stones.map(stone =>
    countNeighborsWithin(board, stone, stones),
  );
  const isBentFourInCorner =
    stones.length === BENT_FOUR_SIZE &&
    stones.some(
      (stone, listIndex) => degrees[listIndex] === 2 && isCorner(board, stone),
    );
  const degreeSum = degrees.reduce((sum, degree) => sum + degree);
  const hasSquare = degreeSum >= 2 * stones.length;
  // Up to three in a row, the pyramid and the cross have one stone adjacent to
  // all others. In the square, bulky five and rabbity six it misses just one.
  const coveredCount = 1 + Math.max(...degrees) + (hasSquare ? 1 : 0);
  return isBentFourInCorner || coveredCount >= stones.length;
}

/** Lists the chain that a stone at `point` would form, up to just over nakade size. */
export function listSacrificedStones(
  { cells, offsets }: PlayoutBoard,
  point: number,
  color: number,
): number[] {
  const stones = [point];
  for (
    let head = 0;
    head < stones.length && stones.length <= MAX_NAKADE_SIZE;
    head++
  ) {
    for (let direction = 0; direction < 4; direction++) {
      const neighbor = stones[head] + offsets[direction];
      if (cells[neighbor] === color && !stones.includes(neighbor)) {
        stones.push(neighbor);
      }
    }
  }
  return stones;
}

/** A self-atari: the resulting chain and its only liberty. */
interface Sacrifice {
  stones: number[];
  color: number;
  liberty: number;
}

/**
 * Whether a self-atari is a throw-in or a nakade, which can destroy an eye.
 * Any other self-atari gives up a seki.
 */
export function canDestroyEye(
  board: PlayoutBoard,
  { stones, color, liberty }: Sacrifice,
): boolean {
  if (stones.length === 1 || stones.length > MAX_NAKADE_SIZE) {
    return stones.length === 1;
  }
  const { cells, offsets } = board;
  const outerCells = offsets
    .map(offset => liberty + offset)
    .filter(point => cells[point] !== EDGE_CELL && !stones.includes(point))
    .map(point => cells[point]);
  const isOwnEye = outerCells.length === 0;
  const isConnection = outerCells.includes(color);
  return !isOwnEye && !isConnection && isNakadeShape(board, stones);
}

/**
 * Finds the most central point of the small eye space around the empty
 * `start`, or `NO_POINT` when the space is large or both colors border it.
 */
export function findVitalPoint(board: PlayoutBoard, start: number): number {
  const { cells, offsets } = board;
  const space = [start];
  let borderMask = 0;
  for (let head = 0; head < space.length; head++) {
    for (let direction = 0; direction < 4; direction++) {
      const neighbor = space[head] + offsets[direction];
      if (cells[neighbor] !== EMPTY_CELL) {
        borderMask |= cells[neighbor];
      } else if (!space.includes(neighbor)) {
        space.push(neighbor);
      }
    }
    if (
      space.length > MAX_NAKADE_SIZE ||
      (borderMask & STONE_MASK) === STONE_MASK
    ) {
      return NO_POINT;
    }
  }
  if (space.length < MIN_NAKADE_SIZE) {
    return NO_POINT;
  }
  const degrees = space.map(point => countNeighborsWithin(board, point, space));
  const maxDegree = Math.max(...degrees);
  const centers = space.filter(
    (_, listIndex) => degrees[listIndex] === maxDegree,
  );
  // A bent four in the corner dies at the center that is not the corner.
  return centers.find(point => !isCorner(board, point)) ?? centers[0];
}
