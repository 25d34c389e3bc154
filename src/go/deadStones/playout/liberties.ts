import {
  BLACK_CELL,
  EDGE_CELL,
  EMPTY_CELL,
  STONE_MASK,
  WHITE_CELL,
} from '../../cellGrid';
import { NO_POINT, type PlayoutBoard } from './PlayoutBoard';

/** The color whose stones surround the empty `point`, or 0. */
export function getSurroundingColor(
  { cells, offsets }: PlayoutBoard,
  point: number,
): number {
  const mask =
    (cells[point + offsets[0]] |
      cells[point + offsets[1]] |
      cells[point + offsets[2]] |
      cells[point + offsets[3]]) &
    ~EDGE_CELL;
  return mask === BLACK_CELL || mask === WHITE_CELL ? mask : 0;
}

/** The color that holds `point` at the end of a playout, or 0. */
export function getOwner(board: PlayoutBoard, point: number): number {
  const cell = board.cells[point];
  return cell === EMPTY_CELL ? getSurroundingColor(board, point) : cell;
}

/** Adds the liberties of the chain at `root` until `points` has `limit` entries. */
function collectLiberties(
  board: PlayoutBoard,
  root: number,
  points: number[],
  limit: number,
): void {
  if (board.isSafe(root)) {
    while (points.length < limit) {
      points.push(NO_POINT);
    }
    return;
  }
  const { cells, offsets, nextStones } = board;
  let stone = root;
  do {
    for (let direction = 0; direction < 4; direction++) {
      const neighbor = stone + offsets[direction];
      if (cells[neighbor] === EMPTY_CELL && !points.includes(neighbor)) {
        points.push(neighbor);
      }
    }
    stone = nextStones[stone];
  } while (stone !== root && points.length < limit);
}

/** Lists the liberties of the chain at `root`; may stop once it has `limit`. */
export function listLiberties(
  board: PlayoutBoard,
  root: number,
  limit: number,
): number[] {
  const liberties: number[] = [];
  collectLiberties(board, root, liberties, limit);
  return liberties;
}

/**
 * Lists the liberties that a stone at `point` would have, leaving captures
 * aside; may stop once it has `limit`.
 */
export function listLibertiesAfterMove(
  board: PlayoutBoard,
  point: number,
  color: number,
  limit: number,
): number[] {
  const { cells, offsets, roots } = board;
  // `point` is listed first, so that it is not collected as a liberty.
  const points = [point];
  for (
    let direction = 0;
    direction < 4 && points.length <= limit;
    direction++
  ) {
    const neighbor = point + offsets[direction];
    if (cells[neighbor] === color) {
      collectLiberties(board, roots[neighbor], points, limit + 1);
    } else if (cells[neighbor] === EMPTY_CELL && !points.includes(neighbor)) {
      points.push(neighbor);
    }
  }
  return points.slice(1);
}

/** Whether a stone at `point` would have two liberties without capturing. */
export function keepsTwoLiberties(
  board: PlayoutBoard,
  point: number,
  color: number,
): boolean {
  const { cells, offsets } = board;
  const emptyCount =
    (cells[point + offsets[0]] & EMPTY_CELL) +
    (cells[point + offsets[1]] & EMPTY_CELL) +
    (cells[point + offsets[2]] & EMPTY_CELL) +
    (cells[point + offsets[3]] & EMPTY_CELL);
  return (
    emptyCount >= 2 ||
    listLibertiesAfterMove(board, point, color, 2).length >= 2
  );
}

/** Whether the empty `point` is the last liberty of a chain of `color`. */
export function isLastLiberty(
  board: PlayoutBoard,
  point: number,
  color: number,
): boolean {
  const { cells, offsets, roots } = board;
  for (let direction = 0; direction < 4; direction++) {
    const neighbor = point + offsets[direction];
    if (
      cells[neighbor] === color &&
      board.getAtariPoint(roots[neighbor]) === point
    ) {
      return true;
    }
  }
  return false;
}

/** Lists the roots of the opponent chains that touch the chain at `root`. */
export function listAdjacentChains(
  board: PlayoutBoard,
  root: number,
): number[] {
  const { cells, offsets, roots, nextStones } = board;
  const opponent = cells[root] ^ STONE_MASK;
  const adjacentRoots: number[] = [];
  let stone = root;
  do {
    for (let direction = 0; direction < 4; direction++) {
      const neighbor = stone + offsets[direction];
      if (
        cells[neighbor] === opponent &&
        !adjacentRoots.includes(roots[neighbor])
      ) {
        adjacentRoots.push(roots[neighbor]);
      }
    }
    stone = nextStones[stone];
  } while (stone !== root);
  return adjacentRoots;
}
