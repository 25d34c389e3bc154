import {
  BLACK_CELL,
  WHITE_CELL,
  replaceCells,
  type CellGrid,
} from '../cellGrid';
import { MAX_NAKADE_SIZE } from '../scoring/eyes';
import { findEmptyRegions } from '../scoring/territory';
import { PlayoutBoard } from './playout/PlayoutBoard';
import { findPassAliveIndices } from './unconditionalLife';

/**
 * Creates a playout board on which secure areas are solid stones that cannot
 * be captured, so that playouts spend moves only where life is in question.
 * Secure are unconditional life and, since nobody invades after the end of a
 * game, every empty territory too large for a nakade.
 */
export function createSecuredBoard(grid: CellGrid): PlayoutBoard {
  const largeRegions = findEmptyRegions(grid).filter(
    region => region.indices.length > MAX_NAKADE_SIZE,
  );
  const [blackIndices, whiteIndices] = [BLACK_CELL, WHITE_CELL].map(color => [
    ...findPassAliveIndices(grid, color),
    ...largeRegions
      .filter(region => region.owner === color)
      .flatMap(region => region.indices),
  ]);
  return new PlayoutBoard(
    replaceCells(
      replaceCells(grid, blackIndices, BLACK_CELL),
      whiteIndices,
      WHITE_CELL,
    ),
    [...blackIndices, ...whiteIndices],
  );
}
