import {
  EMPTY_CELL,
  STONE_MASK,
  findComponents,
  listAdjacentIndices,
  type CellGrid,
} from '../cellGrid';

/** An area enclosed by chains of one color, which may hold opponent stones. */
interface EnclosedRegion {
  indices: number[];
  borderChains: number[];
  /** The border chains for which every empty point of the region is a liberty. */
  vitalChains: number[];
}

/**
 * Benson's algorithm: lists the stones and eye points that `color` keeps even
 * if it never moves again.
 */
export function findPassAliveIndices(grid: CellGrid, color: number): number[] {
  const { cells, offsets } = grid;
  const chains = findComponents(grid, color);
  const chainIds = new Int16Array(cells.length).fill(-1);
  chains.forEach(({ indices }, chainId) =>
    indices.forEach(index => {
      chainIds[index] = chainId;
    }),
  );
  const isLiberty = (index: number, chainId: number): boolean =>
    offsets.some(offset => chainIds[index + offset] === chainId);

  let regions = findComponents(grid, EMPTY_CELL | (color ^ STONE_MASK)).map(
    ({ indices }): EnclosedRegion => {
      const border = listAdjacentIndices(grid, indices, color);
      const borderChains = [...new Set(border.map(index => chainIds[index]))];
      const vitalChains = borderChains.filter(chainId =>
        indices.every(
          index => cells[index] !== EMPTY_CELL || isLiberty(index, chainId),
        ),
      );
      return { indices, borderChains, vitalChains };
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
  return [...livingChains, ...regions].flatMap(area => area.indices);
}
