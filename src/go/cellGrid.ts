import type { Board, Point } from '../types/board';

// Cell values are bit flags, so a set of them is a mask.
export const EMPTY_CELL = 1;
export const BLACK_CELL = 2;
export const WHITE_CELL = 4;
export const EDGE_CELL = 8;
/** Both colors. `color ^ STONE_MASK` is the opponent of `color`. */
export const STONE_MASK = BLACK_CELL | WHITE_CELL;

/** A board as a flat array inside a frame of `EDGE_CELL` cells, for fast traversal. */
export interface CellGrid {
  cells: Uint8Array;
  /** The index distance between vertically adjacent cells. */
  stride: number;
  /** The indices of all intersections, in row-major order. */
  indices: number[];
  /** Index offsets of the four adjacent cells. */
  offsets: number[];
  /** Index offsets of the four diagonal cells. */
  diagonalOffsets: number[];
}

export function createCellGrid(board: Board): CellGrid {
  const stride = (board[0]?.length ?? 0) + 2;
  const cells = new Uint8Array(stride * (board.length + 2)).fill(EDGE_CELL);
  const indices: number[] = [];
  for (let y = 0; y < board.length; y++) {
    const row = board[y];
    for (let x = 0; x < row.length; x++) {
      const index = (y + 1) * stride + x + 1;
      const stone = row[x] === 'B' ? BLACK_CELL : WHITE_CELL;
      cells[index] = row[x] === null ? EMPTY_CELL : stone;
      indices.push(index);
    }
  }
  return {
    cells,
    stride,
    indices,
    offsets: [-stride, -1, 1, stride],
    diagonalOffsets: [-stride - 1, -stride + 1, stride - 1, stride + 1],
  };
}

export function getCellIndex({ stride }: CellGrid, { x, y }: Point): number {
  return (y + 1) * stride + x + 1;
}

export function getCellPoint({ stride }: CellGrid, index: number): Point {
  return { x: (index % stride) - 1, y: Math.floor(index / stride) - 1 };
}

export function listCellPoints(
  grid: CellGrid,
  indices: readonly number[],
): Point[] {
  return indices.map(index => getCellPoint(grid, index));
}

/** Returns a copy of `grid` in which the cells at `indices` hold `value`. */
export function replaceCells(
  grid: CellGrid,
  indices: readonly number[],
  value: number,
): CellGrid {
  const cells = grid.cells.slice();
  indices.forEach(index => {
    cells[index] = value;
  });
  return { ...grid, cells };
}

/** A maximal connected set of cells. */
export interface Component {
  indices: number[];
  /** The union of the values of the cells adjacent to the component. */
  borderMask: number;
}

/** Flood-fills from `start` through the cells in `mask` and sets them in `isVisited`. */
export function traceComponent(
  { cells, offsets }: CellGrid,
  start: number,
  mask: number,
  isVisited: Uint8Array = new Uint8Array(cells.length),
): Component {
  const indices = [start];
  let borderMask = 0;
  isVisited[start] = 1;
  for (let head = 0; head < indices.length; head++) {
    for (let direction = 0; direction < 4; direction++) {
      const neighbor = indices[head] + offsets[direction];
      if ((cells[neighbor] & mask) === 0) {
        borderMask |= cells[neighbor];
      } else if (!isVisited[neighbor]) {
        isVisited[neighbor] = 1;
        indices.push(neighbor);
      }
    }
  }
  return { indices, borderMask };
}

/** Lists the connected components of the cells whose value is in `mask`. */
export function findComponents(grid: CellGrid, mask: number): Component[] {
  const { cells } = grid;
  const isVisited = new Uint8Array(cells.length);
  const components: Component[] = [];
  for (let start = 0; start < cells.length; start++) {
    if ((cells[start] & mask) !== 0 && !isVisited[start]) {
      components.push(traceComponent(grid, start, mask, isVisited));
    }
  }
  return components;
}

/** Lists the indices of the cells in `mask` that are adjacent to `indices`. */
export function listAdjacentIndices(
  { cells, offsets }: CellGrid,
  indices: readonly number[],
  mask: number,
): number[] {
  const adjacent = new Set<number>();
  for (let listIndex = 0; listIndex < indices.length; listIndex++) {
    for (let direction = 0; direction < 4; direction++) {
      const neighbor = indices[listIndex] + offsets[direction];
      if (cells[neighbor] & mask) {
        adjacent.add(neighbor);
      }
    }
  }
  return Array.from(adjacent);
}
