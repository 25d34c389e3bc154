import type {
  Board,
  ByColor,
  Point,
  PointState,
  Rules,
} from '../../types/board';
import type { ScoreResult } from '../../types/score';
import {
  BLACK_CELL,
  EMPTY_CELL,
  WHITE_CELL,
  createCellGrid,
  getCellIndex,
  getCellPoint,
  listCellPoints,
  replaceCells,
  type CellGrid,
} from '../cellGrid';
import { findOpenBorders } from './openBorders';
import { findSekiEyes } from './sekiEyes';
import { NEUTRAL, findEmptyRegions, type EmptyRegion } from './territory';
import { computeTotals, type ScoreTerms } from './totals';

export interface ScoreInput {
  board: Board;
  /** Duplicates and points without a stone are ignored. */
  deadStones: readonly Point[];
  rules: Rules;
  komi: number;
  /** Stones captured by each color during play. */
  captures: ByColor<number>;
  /** Applies under territory rules only. */
  excludesSekiEyes?: boolean;
  /** Points for White; applies under area rules only. */
  handicapCompensation?: number;
}

export interface ScoreCount {
  score: ScoreResult;
  /** The owner of each counted territory point, as `[y][x]`; null elsewhere. */
  ownership: Board;
  /** Territory of groups in seki, whether or not it is excluded. */
  sekiEyePoints: Point[];
  /** Gaps in a border that leave a large region neutral. */
  openBorderPoints: Point[];
}

function countCells(
  { cells }: CellGrid,
  indices: readonly number[],
  value: number,
): number {
  return indices.filter(index => cells[index] === value).length;
}

function countOwnedPoints(
  regions: readonly EmptyRegion[],
  color: number,
): number {
  return regions
    .filter(region => region.owner === color)
    .reduce((sum, region) => sum + region.indices.length, 0);
}

function createOwnership(
  board: Board,
  grid: CellGrid,
  territories: readonly EmptyRegion[],
): Board {
  const ownership = board.map(row =>
    new Array<PointState>(row.length).fill(null),
  );
  for (const { indices, owner } of territories) {
    indices.forEach(index => {
      const { x, y } = getCellPoint(grid, index);
      ownership[y][x] = owner === BLACK_CELL ? 'B' : 'W';
    });
  }
  return ownership;
}

/** Removes the dead stones and counts the position. */
export function countScore(input: ScoreInput): ScoreCount {
  const { board, rules, komi, captures } = input;
  const originalGrid = createCellGrid(board);
  const markedIndices = new Set(
    input.deadStones
      .filter(({ x, y }) => board[y]?.[x])
      .map(point => getCellIndex(originalGrid, point)),
  );
  const deadIndices = [...markedIndices].sort(
    (first, second) => first - second,
  );
  const grid = replaceCells(originalGrid, deadIndices, EMPTY_CELL);

  const regions = findEmptyRegions(grid);
  const sekiEyes = findSekiEyes({ grid, originalGrid, regions });
  const excludedRegions =
    rules === 'territory' && input.excludesSekiEyes ? sekiEyes : [];
  const territories = regions.filter(
    region => region.owner !== NEUTRAL && !excludedRegions.includes(region),
  );

  const terms: ScoreTerms = {
    rules,
    komi,
    deadStones: listCellPoints(grid, deadIndices),
    blackTerritory: countOwnedPoints(regions, BLACK_CELL),
    whiteTerritory: countOwnedPoints(regions, WHITE_CELL),
    blackStones: countCells(grid, grid.indices, BLACK_CELL),
    whiteStones: countCells(grid, grid.indices, WHITE_CELL),
    blackPrisoners: captures.B,
    whitePrisoners: captures.W,
    blackDeadStones: countCells(originalGrid, deadIndices, BLACK_CELL),
    whiteDeadStones: countCells(originalGrid, deadIndices, WHITE_CELL),
    blackSekiEyePoints: countOwnedPoints(excludedRegions, BLACK_CELL),
    whiteSekiEyePoints: countOwnedPoints(excludedRegions, WHITE_CELL),
    handicapCompensation:
      rules === 'area' ? input.handicapCompensation ?? 0 : 0,
  };
  return {
    score: { ...terms, ...computeTotals(terms) },
    ownership: createOwnership(board, grid, territories),
    sekiEyePoints: listCellPoints(
      grid,
      sekiEyes.flatMap(region => region.indices),
    ),
    openBorderPoints: listCellPoints(grid, findOpenBorders(grid, regions)),
  };
}
