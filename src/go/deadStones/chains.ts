import {
  BLACK,
  EMPTY,
  WHITE,
  findComponents,
  withCells,
  type CellGrid,
} from '../scoring/cellGrid';

/** Solidly connected stones of one color. */
export interface Chain {
  color: number;
  indexes: number[];
  hasLiberty: boolean;
}

export interface RatedChain extends Chain {
  /** The fraction of playouts, from 0 to 1, in which the opponent did not take its points. */
  survivalRate: number;
}

export function findChains(grid: CellGrid): Chain[] {
  return [BLACK, WHITE].flatMap(color =>
    findComponents(grid, color).map(({ indexes, borderMask }) => ({
      color,
      indexes,
      hasLiberty: (borderMask & EMPTY) !== 0,
    })),
  );
}

export function listStones(chains: readonly Chain[]): number[] {
  return chains.flatMap(chain => chain.indexes);
}

export function removeChains(
  grid: CellGrid,
  chains: readonly Chain[],
): CellGrid {
  return withCells(grid, listStones(chains), EMPTY);
}

/** Selects the chains that have a stone among `indexes`. */
export function selectChainsAt<T extends Chain>(
  chains: readonly T[],
  indexes: readonly number[],
): T[] {
  const indexSet = new Set(indexes);
  return chains.filter(chain =>
    chain.indexes.some(index => indexSet.has(index)),
  );
}
