import {
  EMPTY,
  STONE,
  findComponents,
  listAdjacentIndexes,
  type CellGrid,
} from '../scoring/cellGrid';

/** An area enclosed by chains of one color, which may hold opponent stones. */
interface EnclosedRegion {
  indexes: number[];
  borderChains: number[];
  /** The border chains for which every empty point of the region is a liberty. */
  vitalChains: number[];
}

/**
 * Benson's algorithm: lists the stones and eye points that `color` keeps even
 * if it never moves again.
 */
export function findPassAliveIndexes(grid: CellGrid, color: number): number[] {
  const { cells, offsets } = grid;
  const chains = findComponents(grid, color);
  const chainIds = new Int16Array(cells.length).fill(-1);
  chains.forEach(({ indexes }, chainId) =>
    indexes.forEach(index => {
      chainIds[index] = chainId;
    }),
  );
  const isLiberty = (index: number, chainId: number): boolean =>
    offsets.some(offset => chainIds[index + offset] === chainId);

  let regions = findComponents(grid, EMPTY | (color ^ STONE)).map(
    ({ indexes }): EnclosedRegion => {
      const border = listAdjacentIndexes(grid, indexes, color);
      const borderChains = [...new Set(border.map(index => chainIds[index]))];
      const vitalChains = borderChains.filter(chainId =>
        indexes.every(
          index => cells[index] !== EMPTY || isLiberty(index, chainId),
        ),
      );
      return { indexes, borderChains, vitalChains };
    },
  );

  const eyeCounts = new Uint16Array(chains.length);
  const isAlive = (chainId: number): boolean => eyeCounts[chainId] >= 2;
  for (let previousCount = -1; previousCount !== regions.length; ) {
    previousCount = regions.length;
    eyeCounts.fill(0);
    regions.forEach(({ vitalChains }) =>
      vitalChains.forEach(chainId => eyeCounts[chainId]++),
    );
    regions = regions.filter(
      ({ borderChains, vitalChains }) =>
        vitalChains.length > 0 && borderChains.every(isAlive),
    );
  }
  const livingChains = chains.filter((_, chainId) => isAlive(chainId));
  return [...livingChains, ...regions].flatMap(area => area.indexes);
}
