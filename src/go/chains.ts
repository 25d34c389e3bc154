import {
  BLACK_CELL,
  EMPTY_CELL,
  WHITE_CELL,
  findComponents,
  replaceCells,
  type CellGrid,
} from './cellGrid';

/** Solidly connected stones of one color. */
export interface Chain {
  color: number;
  indices: number[];
  hasLiberty: boolean;
}

export function findChains(grid: CellGrid): Chain[] {
  return [BLACK_CELL, WHITE_CELL].flatMap(color =>
    findComponents(grid, color).map(({ indices, borderMask }) => ({
      color,
      indices,
      hasLiberty: (borderMask & EMPTY_CELL) !== 0,
    })),
  );
}

export function listStones(chains: readonly Chain[]): number[] {
  return chains.flatMap(chain => chain.indices);
}

export function removeChains(
  grid: CellGrid,
  chains: readonly Chain[],
): CellGrid {
  return replaceCells(grid, listStones(chains), EMPTY_CELL);
}

/** Selects the chains that have a stone among `indices`. */
export function selectChainsAt<T extends Chain>(
  chains: readonly T[],
  indices: readonly number[],
): T[] {
  const indexSet = new Set(indices);
  return chains.filter(chain =>
    chain.indices.some(index => indexSet.has(index)),
  );
}
