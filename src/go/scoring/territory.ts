import {
  BLACK,
  EMPTY,
  STONE,
  WHITE,
  findComponents,
  type CellGrid,
} from './cellGrid';

/** The owner of a region that both colors border, or neither. */
export const NEUTRAL = 0;

export interface EmptyRegion {
  indexes: number[];
  /** `BLACK`, `WHITE` or `NEUTRAL`. */
  owner: number;
}

/** Lists the empty regions. One that a single color borders is its territory. */
export function findEmptyRegions(grid: CellGrid): EmptyRegion[] {
  return findComponents(grid, EMPTY).map(({ indexes, borderMask }) => {
    const colors = borderMask & STONE;
    const owner = colors === BLACK || colors === WHITE ? colors : NEUTRAL;
    return { indexes, owner };
  });
}
