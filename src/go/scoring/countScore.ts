import type { Board, ByColor, Color, Point, Rules } from '../../types/board';
import type { ScoreResult } from '../../types/score';
import {
  BLACK,
  EMPTY,
  WHITE,
  createCellGrid,
  toIndex,
  toPoint,
  withCells,
  type CellGrid,
} from './cellGrid';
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
  indexes: readonly number[],
  value: number,
): number {
  return indexes.filter(index => cells[index] === value).length;
}

function countOwnedPoints(
  regions: readonly EmptyRegion[],
  color: number,
): number {
  return regions
    .filter(region => region.owner === color)
    .reduce((sum, region) => sum + region.indexes.length, 0);
}

function createOwnership(
  board: Board,
  grid: CellGrid,
  territories: readonly EmptyRegion[],
): Board {
  const ownership = board.map(row => row.map((): Color | null => null));
  for (const { indexes, owner } of territories) {
    indexes.forEach(index => {
      const { x, y } = toPoint(grid, index);
      ownership[y][x] = owner === BLACK ? 'B' : 'W';
    });
  }
  return ownership;
}

/** Removes the dead stones and counts the position. */
export function countScore(input: ScoreInput): ScoreCount {
  const { board, rules, komi, captures } = input;
  const originalGrid = createCellGrid(board);
  const markedIndexes = new Set(
    input.deadStones
      .filter(({ x, y }) => board[y]?.[x])
      .map(point => toIndex(originalGrid, point)),
  );
  const deadIndexes = originalGrid.indexes.filter(index =>
    markedIndexes.has(index),
  );
  const grid = withCells(originalGrid, deadIndexes, EMPTY);
  const toPoints = (indexes: readonly number[]): Point[] =>
    indexes.map(index => toPoint(grid, index));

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
    deadStones: toPoints(deadIndexes),
    blackTerritory: countOwnedPoints(regions, BLACK),
    whiteTerritory: countOwnedPoints(regions, WHITE),
    blackStones: countCells(grid, grid.indexes, BLACK),
    whiteStones: countCells(grid, grid.indexes, WHITE),
    blackPrisoners: captures.B,
    whitePrisoners: captures.W,
    blackDeadStones: countCells(originalGrid, deadIndexes, BLACK),
    whiteDeadStones: countCells(originalGrid, deadIndexes, WHITE),
    blackSekiEyePoints: countOwnedPoints(excludedRegions, BLACK),
    whiteSekiEyePoints: countOwnedPoints(excludedRegions, WHITE),
    handicapCompensation:
      rules === 'area' ? input.handicapCompensation ?? 0 : 0,
  };
  return {
    score: { ...terms, ...computeTotals(terms) },
    ownership: createOwnership(board, grid, territories),
    sekiEyePoints: toPoints(sekiEyes.flatMap(region => region.indexes)),
    openBorderPoints: toPoints(findOpenBorders(grid, regions)),
  };
}
