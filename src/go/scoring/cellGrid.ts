import type { Board, Point } from '../../types/board';

// Cell values are bit flags, so a set of them is a mask.
export const EMPTY = 1;
export const BLACK = 2;
export const WHITE = 4;
export const EDGE = 8;
/** Both colors. `color ^ STONE` is the opponent of `color`. */
export const STONE = BLACK | WHITE;

/** A board as a flat array inside a frame of `EDGE` cells, for fast traversal. */
export interface CellGrid {
  cells: Uint8Array;
  /** The index distance between vertically adjacent cells. */
  stride: number;
  /** The indexes of all intersections, in row-major order. */
  indexes: number[];
  /** Index offsets of the four adjacent cells. */
  offsets: number[];
  /** Index offsets of the four diagonal cells. */
  diagonalOffsets: number[];
}

export function createCellGrid(board: Board): CellGrid {
  const stride = (board[0]?.length ?? 0) + 2;
  const cells = new Uint8Array(stride * (board.length + 2)).fill(EDGE);
  const indexes: number[] = [];
  board.forEach((row, y) => {
    row.forEach((state, x) => {
      const index = (y + 1) * stride + x + 1;
      const stone = state === 'B' ? BLACK : WHITE;
      cells[index] = state === null ? EMPTY : stone;
      indexes.push(index);
    });
  });
  return {
    cells,
    stride,
    indexes,
    offsets: [-stride, -1, 1, stride],
    diagonalOffsets: [-stride - 1, -stride + 1, stride - 1, stride + 1],
  };
}

export function toIndex({ stride }: CellGrid, { x, y }: Point): number {
  return (y + 1) * stride + x + 1;
}

export function toPoint({ stride }: CellGrid, index: number): Point {
  return { x: (index % stride) - 1, y: Math.floor(index / stride) - 1 };
}

/** Returns a copy of `grid` in which the cells at `indexes` hold `value`. */
export function withCells(
  grid: CellGrid,
  indexes: readonly number[],
  value: number,
): CellGrid {
  const cells = grid.cells.slice();
  indexes.forEach(index => {
    cells[index] = value;
  });
  return { ...grid, cells };
}

/** A maximal connected set of cells. */
export interface Component {
  indexes: number[];
  /** The union of the values of the cells adjacent to the component. */
  borderMask: number;
}

/** Lists the connected components of the cells whose value is in `mask`. */
export function findComponents(grid: CellGrid, mask: number): Component[] {
  const { cells, offsets } = grid;
  const isVisited = new Uint8Array(cells.length);
  const components: Component[] = [];
  for (let start = 0; start < cells.length; start++) {
    if ((cells[start] & mask) === 0 || isVisited[start]) {
      continue;
    }
    const indexes = [start];
    let borderMask = 0;
    isVisited[start] = 1;
    for (let head = 0; head < indexes.length; head++) {
      for (let direction = 0; direction < 4; direction++) {
        const neighbor = indexes[head] + offsets[direction];
        if ((cells[neighbor] & mask) === 0) {
          borderMask |= cells[neighbor];
        } else if (!isVisited[neighbor]) {
          isVisited[neighbor] = 1;
          indexes.push(neighbor);
        }
      }
    }
    components.push({ indexes, borderMask });
  }
  return components;
}

/** Lists the indexes of the cells in `mask` that are adjacent to `indexes`. */
export function listAdjacentIndexes(
  { cells, offsets }: CellGrid,
  indexes: readonly number[],
  mask: number,
): number[] {
  const adjacent = new Set<number>();
  for (let listIndex = 0; listIndex < indexes.length; listIndex++) {
    for (let direction = 0; direction < 4; direction++) {
      const neighbor = indexes[listIndex] + offsets[direction];
      if (cells[neighbor] & mask) {
        adjacent.add(neighbor);
      }
    }
  }
  return Array.from(adjacent);
}
