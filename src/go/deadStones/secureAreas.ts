import { BLACK, WHITE, withCells, type CellGrid } from '../scoring/cellGrid';
import { MAX_NAKADE_SIZE } from '../scoring/eyes';
import { findEmptyRegions } from '../scoring/territory';
import { PlayoutBoard } from './playout/PlayoutBoard';
import { findPassAliveIndexes } from './unconditionalLife';

/**
 * Creates a playout board on which secure areas are solid stones that cannot
 * be captured, so that playouts spend moves only where life is in question.
 * Secure are unconditional life and, since nobody invades after the end of a
 * game, every empty territory too large for a nakade.
 */
export function createSecuredBoard(grid: CellGrid): PlayoutBoard {
  const largeRegions = findEmptyRegions(grid).filter(
    region => region.indexes.length > MAX_NAKADE_SIZE,
  );
  const [blackIndexes, whiteIndexes] = [BLACK, WHITE].map(color => [
    ...findPassAliveIndexes(grid, color),
    ...largeRegions
      .filter(region => region.owner === color)
      .flatMap(region => region.indexes),
  ]);
  return new PlayoutBoard(
    withCells(withCells(grid, blackIndexes, BLACK), whiteIndexes, WHITE),
    [...blackIndexes, ...whiteIndexes],
  );
}
