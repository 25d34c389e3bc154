import { EDGE_CELL, EMPTY_CELL, STONE_MASK, type CellGrid } from '../cellGrid';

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
    if (cell === (color ^ STONE_MASK)) {
      opponentCount++;
    } else if (cell === EDGE_CELL) {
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
  indices: readonly number[];
  owner: number;
  originalGrid: CellGrid;
}

/** Estimates how many eyes, up to two, the owner can make in a territory. */
export function countEyes(
  grid: CellGrid,
  { indices, owner, originalGrid }: EyeSpace,
): number {
  if (indices.length > MAX_NAKADE_SIZE) {
    return 2;
  }
  if (indices.length <= MAX_FALSE_EYE_SIZE) {
    return indices.every(index => isFalseEyePoint(grid, index, owner)) ? 0 : 1;
  }
  const degrees = indices.map(index =>
    countNeighborsWithin(grid, index, indices),
  );
  const maxDegree = Math.max(...degrees);
  const isSquareFour = indices.length === 4 && Math.min(...degrees) === 2;
  const hasFreeVitalPoint = indices.some(
    (index, listIndex) =>
      degrees[listIndex] === maxDegree &&
      originalGrid.cells[index] === EMPTY_CELL,
  );
  const isLine = indices.length >= 4 && maxDegree === 2;
  return !isSquareFour && (hasFreeVitalPoint || isLine) ? 2 : 1;
}
