import GoBoard, { type Sign, type Vertex } from '@sabaki/go-board';
import type { Board, Color, Point, PointState } from '../types/board';
import { applyChanges, listPoints } from './board';

export type MoveResult =
  | { status: 'played'; board: Board; captured: Point[] }
  | { status: 'illegal'; reason: 'occupied' | 'suicide' };

function toSign(state: PointState): Sign {
  if (state === null) {
    return 0;
  }
  return state === 'B' ? 1 : -1;
}

function toGoBoard(board: Board): GoBoard {
  return new GoBoard(board.map(row => row.map(toSign)));
}

function toPoint([x, y]: Vertex): Point {
  return { x, y };
}

/** Lists the connected points that share the state of `point`. */
export function getGroup(board: Board, { x, y }: Point): Point[] {
  return toGoBoard(board).getChain([x, y]).map(toPoint);
}

/** Lists the stones of every group that has no liberty. */
export function findStonesWithoutLiberties(board: Board): Point[] {
  const goBoard = toGoBoard(board);
  return [...listPoints(board, 'B'), ...listPoints(board, 'W')].filter(
    ({ x, y }) => !goBoard.hasLiberties([x, y]),
  );
}

/** Plays a stone and removes its captures. Ko needs history and is not checked. */
export function playMove(board: Board, color: Color, point: Point): MoveResult {
  if (board[point.y][point.x] !== null) {
    return { status: 'illegal', reason: 'occupied' };
  }
  const vertex: Vertex = [point.x, point.y];
  const sign = toSign(color);
  const goBoard = toGoBoard(board).set(vertex, sign);
  const capturedVertices: Vertex[] = [];
  for (const neighbor of goBoard.getNeighbors(vertex)) {
    if (goBoard.get(neighbor) === -sign && !goBoard.hasLiberties(neighbor)) {
      for (const stone of goBoard.getChain(neighbor)) {
        goBoard.set(stone, 0);
        capturedVertices.push(stone);
      }
    }
  }
  if (!goBoard.hasLiberties(vertex)) {
    return { status: 'illegal', reason: 'suicide' };
  }
  const captured = capturedVertices.map(toPoint);
  return {
    status: 'played',
    board: applyChanges(board, [
      { point, state: color },
      ...captured.map(stone => ({ point: stone, state: null })),
    ]),
    captured,
  };
}
