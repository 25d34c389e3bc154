import {
  BLACK_CELL,
  EMPTY_CELL,
  WHITE_CELL,
  findComponents,
  type CellGrid,
} from '../cellGrid';
import { countEyes } from './eyes';
import { NEUTRAL, type EmptyRegion } from './territory';

/** A group with more neutral points than this is in the open, not in seki. */
const MAX_SHARED_LIBERTY_COUNT = 8;

interface CountedPosition {
  /** The position without its dead stones. */
  grid: CellGrid;
  originalGrid: CellGrid;
  regions: readonly EmptyRegion[];
}

/**
 * Lists the groups of `color` that lack two eyes, each as the empty regions
 * that it touches. Chains that share an empty region form one group.
 */
function findGroupsWithoutTwoEyes(
  { grid, originalGrid, regions }: CountedPosition,
  color: number,
): EmptyRegion[][] {
  const regionByStart = new Map(
    regions.map(region => [region.indices[0], region]),
  );
  return findComponents(grid, color | EMPTY_CELL)
    .map(({ indices }) =>
      indices
        .filter(index => regionByStart.has(index))
        .flatMap(index => regionByStart.get(index) ?? []),
    )
    .filter(groupRegions => {
      let eyeCount = 0;
      let neutralCount = 0;
      for (const region of groupRegions) {
        if (region.owner === color) {
          eyeCount += countEyes(grid, { ...region, originalGrid });
        } else {
          neutralCount += region.indices.length;
        }
      }
      return eyeCount < 2 && neutralCount <= MAX_SHARED_LIBERTY_COUNT;
    });
}

/**
 * Lists the territories of groups in seki: living groups of both colors that
 * lack two eyes and share a liberty.
 */
export function findSekiEyes(position: CountedPosition): EmptyRegion[] {
  const blackGroups = findGroupsWithoutTwoEyes(position, BLACK_CELL);
  const whiteGroups = findGroupsWithoutTwoEyes(position, WHITE_CELL);
  const blackRegions = new Set(blackGroups.flat());
  const whiteRegions = new Set(whiteGroups.flat());
  const isSharedLiberty = (region: EmptyRegion): boolean =>
    region.owner === NEUTRAL &&
    blackRegions.has(region) &&
    whiteRegions.has(region);
  return [...blackGroups, ...whiteGroups]
    .filter(groupRegions => groupRegions.some(isSharedLiberty))
    .flat()
    .filter(region => region.owner !== NEUTRAL);
}
