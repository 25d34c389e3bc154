import {
  keepsTwoLiberties,
  listAdjacentChains,
  listLiberties,
} from './liberties';
import { NO_POINT, type PlayoutBoard } from './PlayoutBoard';

/** A chain with more liberties than this is not yet in a capturing race. */
const MAX_RACE_LIBERTY_COUNT = 6;
/** Racing against smaller chains wastes moves that shape replies use better. */
const MIN_RACE_CHAIN_SIZE = 3;

/** The legal move that captures the chain at `root`, or `NO_POINT`. */
export function findCapture(board: PlayoutBoard, root: number): number {
  const point = board.getAtariPoint(root);
  return point === board.koPoint ? NO_POINT : point;
}

/** Captures the largest capturable chain next to the chain at `root`. */
function findCounterCapture(board: PlayoutBoard, root: number): number {
  const { chainSizes } = board;
  const [largestRoot] = listAdjacentChains(board, root)
    .filter(opponentRoot => findCapture(board, opponentRoot) !== NO_POINT)
    .sort((first, second) => chainSizes[second] - chainSizes[first]);
  return largestRoot === undefined ? NO_POINT : findCapture(board, largestRoot);
}

/** Saves the largest chain that `lastMove` put in atari, by capture or extension. */
export function findAtariEscape(
  board: PlayoutBoard,
  lastMove: number,
  color: number,
): number {
  const { cells, offsets, roots, chainSizes } = board;
  let escapeMove = NO_POINT;
  let savedCount = 0;
  for (let direction = 0; direction < 4; direction++) {
    const neighbor = lastMove + offsets[direction];
    const root = roots[neighbor];
    if (cells[neighbor] !== color || chainSizes[root] <= savedCount) {
      continue;
    }
    const liberty = board.getAtariPoint(root);
    if (liberty === NO_POINT) {
      continue;
    }
    const move =
      findCounterCapture(board, root) ||
      (keepsTwoLiberties(board, liberty, color) ? liberty : NO_POINT);
    if (move !== NO_POINT) {
      escapeMove = move;
      savedCount = chainSizes[root];
    }
  }
  return escapeMove;
}

function isRaceCandidate(board: PlayoutBoard, root: number): boolean {
  return board.chainSizes[root] >= MIN_RACE_CHAIN_SIZE && !board.isSafe(root);
}

/**
 * Fills a liberty of an adjacent chain that has no more liberties than the
 * chain at `root`. Outside liberties come before shared ones.
 */
function findRaceAttack(board: PlayoutBoard, root: number): number {
  const color = board.cells[root];
  const ownLiberties = listLiberties(board, root, MAX_RACE_LIBERTY_COUNT + 1);
  if (ownLiberties.length > MAX_RACE_LIBERTY_COUNT) {
    return NO_POINT;
  }
  const opponentRoots = listAdjacentChains(board, root).filter(opponentRoot =>
    isRaceCandidate(board, opponentRoot),
  );
  for (const opponentRoot of opponentRoots) {
    const liberties = listLiberties(
      board,
      opponentRoot,
      ownLiberties.length + 1,
    );
    if (liberties.length <= ownLiberties.length) {
      const moves = liberties.filter(point =>
        keepsTwoLiberties(board, point, color),
      );
      const move =
        moves.find(point => !ownLiberties.includes(point)) ?? moves[0];
      if (move !== undefined) {
        return move;
      }
    }
  }
  return NO_POINT;
}

/** Answers a move that took a liberty in a capturing race by taking one back. */
export function findRaceReply(
  board: PlayoutBoard,
  lastMove: number,
  color: number,
): number {
  const { cells, offsets, roots } = board;
  let move = NO_POINT;
  for (let direction = 0; direction < 4 && move === NO_POINT; direction++) {
    const neighbor = lastMove + offsets[direction];
    if (cells[neighbor] === color && isRaceCandidate(board, roots[neighbor])) {
      move = findRaceAttack(board, roots[neighbor]);
    }
  }
  return move;
}
