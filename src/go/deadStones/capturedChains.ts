import { EMPTY_CELL, type CellGrid } from '../cellGrid';
import { findChains, removeChains, type Chain } from '../chains';

/**
 * Lists the chains that were captured but left on the board. The largest goes
 * first, because its removal can give liberties to the stone that captured it.
 */
export function findCapturedChains(grid: CellGrid): Chain[] {
  const [largestChain] = findChains(grid)
    .filter(chain => !chain.hasLiberty)
    .sort((first, second) => second.indices.length - first.indices.length);
  // A full board gives no hint of which side captured.
  if (largestChain === undefined || !grid.cells.includes(EMPTY_CELL)) {
    return [];
  }
  const remainingGrid = removeChains(grid, [largestChain]);
  return [largestChain, ...findCapturedChains(remainingGrid)];
}
