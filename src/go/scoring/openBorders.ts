import {
  BLACK,
  EDGE,
  EMPTY,
  WHITE,
  findComponents,
  listAdjacent,
  withCells,
  type CellGrid,
} from './cellGrid';
import { NEUTRAL, type EmptyRegion } from './territory';

/** An open border is reported when closing it gains at least this many points. */
const MIN_ENCLOSED_POINT_COUNT = 4;
const UNREACHED = 0;

/** Measures each empty point's distance to `color`, walking through empty points. */
function measureDistances(
  grid: CellGrid,
  region: readonly number[],
  color: number,
): Uint16Array {
  const { cells, offsets } = grid;
  const distances = new Uint16Array(cells.length);
  const queue = listAdjacent(grid, region, color);
  for (let head = 0; head < queue.length; head++) {
    for (let direction = 0; direction < 4; direction++) {
      const neighbor = queue[head] + offsets[direction];
      if (cells[neighbor] === EMPTY && distances[neighbor] === UNREACHED) {
        distances[neighbor] = distances[queue[head]] + 1;
        queue.push(neighbor);
      }
    }
  }
  return distances;
}

/**
 * Lists the gaps that keep a large region neutral: the points about equally
 * far from both colors that adjoin an area much closer to one of them.
 */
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
  const blackDistances = measureDistances(grid, neutralIndexes, BLACK);
  const whiteDistances = measureDistances(grid, neutralIndexes, WHITE);
  const frontier = neutralIndexes.filter(
    index => Math.abs(blackDistances[index] - whiteDistances[index]) <= 1,
  );
  const isNeutral = new Set(neutralIndexes);
  const isFrontier = new Set(frontier);
  const enclosedIndexes = findComponents(withCells(grid, frontier, EDGE), EMPTY)
    .map(component => component.indexes)
    .filter(
      indexes =>
        isNeutral.has(indexes[0]) && indexes.length >= MIN_ENCLOSED_POINT_COUNT,
    )
    .flat();
  return listAdjacent(grid, enclosedIndexes, EMPTY).filter(index =>
    isFrontier.has(index),
  );
}
