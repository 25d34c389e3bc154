import {
  BLACK_CELL,
  EDGE_CELL,
  EMPTY_CELL,
  STONE_MASK,
  WHITE_CELL,
  findComponents,
  listAdjacentIndices,
  replaceCells,
  type CellGrid,
} from '../cellGrid';
import { NEUTRAL, type EmptyRegion } from './territory';

/** An open border is reported when closing it gains at least this many points. */
const MIN_ENCLOSED_POINT_COUNT = 4;
/** A wider opening is an unfinished area, not a gap in a border. */
const MAX_GAP_POINT_COUNT = 6;

/**
 * Lists the gaps of `color`: the neutral points next to opponent stones whose
 * filling would turn a large area into its territory.
 */
function findGaps(
  grid: CellGrid,
  neutralIndices: readonly number[],
  color: number,
): number[] {
  const { cells, offsets } = grid;
  const neutralIndexSet = new Set(neutralIndices);
  const contactIndices = neutralIndices.filter(index =>
    offsets.some(offset => cells[index + offset] === (color ^ STONE_MASK)),
  );
  const contactIndexSet = new Set(contactIndices);
  return findComponents(
    replaceCells(grid, contactIndices, EDGE_CELL),
    EMPTY_CELL,
  )
    .filter(
      ({ indices, borderMask }) =>
        neutralIndexSet.has(indices[0]) && (borderMask & color) !== 0,
    )
    .flatMap(({ indices }) => {
      const gap = listAdjacentIndices(grid, indices, EMPTY_CELL).filter(index =>
        contactIndexSet.has(index),
      );
      const isNarrow =
        gap.length <= MAX_GAP_POINT_COUNT && gap.length < indices.length;
      return isNarrow && indices.length >= MIN_ENCLOSED_POINT_COUNT ? gap : [];
    });
}

/** Lists the gaps in either color's borders that keep a large region neutral. */
export function findOpenBorders(
  grid: CellGrid,
  regions: readonly EmptyRegion[],
): number[] {
  const neutralIndices = regions
    .filter(
      ({ owner, indices }) =>
        owner === NEUTRAL && indices.length > MIN_ENCLOSED_POINT_COUNT,
    )
    .flatMap(region => region.indices);
  if (neutralIndices.length === 0) {
    return [];
  }
  const gaps = [BLACK_CELL, WHITE_CELL].flatMap(color =>
    findGaps(grid, neutralIndices, color),
  );
  return Array.from(new Set(gaps));
}
