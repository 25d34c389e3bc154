import {
  BLACK,
  EDGE,
  EMPTY,
  STONE,
  WHITE,
  findComponents,
  listAdjacentIndexes,
  withCells,
  type CellGrid,
} from './cellGrid';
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
  neutralIndexes: readonly number[],
  color: number,
): number[] {
  const { cells, offsets } = grid;
  const isNeutral = new Set(neutralIndexes);
  const contactIndexes = neutralIndexes.filter(index =>
    offsets.some(offset => cells[index + offset] === (color ^ STONE)),
  );
  const isContact = new Set(contactIndexes);
  return findComponents(withCells(grid, contactIndexes, EDGE), EMPTY)
    .filter(
      ({ indexes, borderMask }) =>
        isNeutral.has(indexes[0]) && (borderMask & color) !== 0,
    )
    .flatMap(({ indexes }) => {
      const gap = listAdjacentIndexes(grid, indexes, EMPTY).filter(index =>
        isContact.has(index),
      );
      const isNarrow =
        gap.length <= MAX_GAP_POINT_COUNT && gap.length < indexes.length;
      return isNarrow && indexes.length >= MIN_ENCLOSED_POINT_COUNT ? gap : [];
    });
}

/** Lists the gaps in either color's borders that keep a large region neutral. */
export function findOpenBorders(
  grid: CellGrid,
  regions: readonly EmptyRegion[],
): number[] {
  const neutralIndexes = regions
    .filter(
      ({ owner, indexes }) =>
        owner === NEUTRAL && indexes.length > MIN_ENCLOSED_POINT_COUNT,
    )
    .flatMap(region => region.indexes);
  if (neutralIndexes.length === 0) {
    return [];
  }
  const gaps = [BLACK, WHITE].flatMap(color =>
    findGaps(grid, neutralIndexes, color),
  );
  return Array.from(new Set(gaps));
}
