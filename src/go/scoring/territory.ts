import {
  BLACK_CELL,
  EMPTY_CELL,
  STONE_MASK,
  WHITE_CELL,
  findComponents,
  type CellGrid,
} from '../cellGrid';

/** The owner of a region that both colors border, or neither. */
export const NEUTRAL = 0;

export interface EmptyRegion {
  indices: number[];
  /** `BLACK_CELL`, `WHITE_CELL` or `NEUTRAL`. */
  owner: number;
}

/** Lists the empty regions. One that a single color borders is its territory. */
export function findEmptyRegions(grid: CellGrid): EmptyRegion[] {
  return findComponents(grid, EMPTY_CELL).map(({ indices, borderMask }) => {
    const colors = borderMask & STONE_MASK;
    const owner =
      colors === BLACK_CELL || colors === WHITE_CELL ? colors : NEUTRAL;
    return { indices, owner };
  });
}
