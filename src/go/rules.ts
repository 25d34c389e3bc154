import GoBoard, { type Sign, type Vertex } from '@sabaki/go-board';
import type { Board, Color, Point, PointState } from '../types/board';
import { applyChanges } from './board';
import {
  createCellGrid,
  getCellIndex,
  listCellPoints,
  traceComponent,
} from './cellGrid';
import { findChains, listStones } from './chains';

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

/** Lists the stones of the chain at `point`; none if `point` is empty. */
export function listChainStones(board: Board, point: Point): Point[] {
  if (board[point.y][point.x] === null) {
    return [];
  }
  const grid = createCellGrid(board);
  const start = getCellIndex(grid, point);
  const { indices } = traceComponent(grid, start, grid.cells[start]);
  return listCellPoints(grid, indices);
}

/** Lists the stones of every chain that has no liberty. */
export function findStonesWithoutLiberties(board: Board): Point[] {
  const grid = createCellGrid(board);
  const chains = findChains(grid).filter(chain => !chain.hasLiberty);
  return listCellPoints(grid, listStones(chains));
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
  const captured = capturedVertices.map(([x, y]) => ({ x, y }));
  return {
    status: 'played',
    board: applyChanges(board, [
      { point, state: color },
      ...captured.map(stone => ({ point: stone, state: null })),
    ]),
    captured,
  };
}
