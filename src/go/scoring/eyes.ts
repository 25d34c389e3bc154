import { EDGE, EMPTY, STONE, type CellGrid } from './cellGrid';

/** An enclosed space of more points than this always has room for two eyes. */
export const MAX_NAKADE_SIZE = 6;
const MAX_FALSE_EYE_SIZE = 2;

/** Whether the opponent of `color` holds enough diagonals to spoil an eye at `index`. */
export function isFalseEyePoint(
  { cells, diagonalOffsets }: Pick<CellGrid, 'cells' | 'diagonalOffsets'>,
  index: number,
  color: number,
): boolean {
  let opponentCount = 0;
  let edgeCount = 0;
  for (let direction = 0; direction < 4; direction++) {
    const cell = cells[index + diagonalOffsets[direction]];
    if (cell === (color ^ STONE)) {
      opponentCount++;
    } else if (cell === EDGE) {
      edgeCount = 1;
    }
  }
  return opponentCount + edgeCount >= 2;
}

export function countNeighborsWithin(
  { offsets }: Pick<CellGrid, 'offsets'>,
  index: number,
  space: readonly number[],
): number {
  return offsets.filter(offset => space.includes(index + offset)).length;
}

/** An empty territory, and the same grid before dead stones were removed. */
interface EyeSpace {
  indexes: readonly number[];
  owner: number;
  originalGrid: CellGrid;
}

/** Estimates how many eyes, up to two, the owner can make in a territory. */
export function countEyes(
  grid: CellGrid,
  { indexes, owner, originalGrid }: EyeSpace,
): number {
  if (indexes.length > MAX_NAKADE_SIZE) {
    return 2;
  }
  if (indexes.length <= MAX_FALSE_EYE_SIZE) {
    return indexes.every(index => isFalseEyePoint(grid, index, owner)) ? 0 : 1;
  }
  const degrees = indexes.map(index =>
    countNeighborsWithin(grid, index, indexes),
  );
  const maxDegree = Math.max(...degrees);
  const isSquareFour = indexes.length === 4 && Math.min(...degrees) === 2;
  const hasFreeVitalPoint = indexes.some(
    (index, listIndex) =>
      degrees[listIndex] === maxDegree && originalGrid.cells[index] === EMPTY,
  );
  const isLine = indexes.length >= 4 && maxDegree === 2;
  return !isSquareFour && (hasFreeVitalPoint || isLine) ? 2 : 1;
}
