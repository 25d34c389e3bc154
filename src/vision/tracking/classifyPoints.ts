import type { Grid } from '../../types/image';
import { createPixelProjection } from '../gridProjection';
import type { ImagePyramid } from '../imagePyramid';
import { computeSoftmax } from '../network/logits';
import type { PointRange } from '../stones/classifier';
import {
  collectEvidence,
  selectUncertainPoints,
  type PointEvidence,
} from '../stones/pointEvidence';
import { refineUncertainPoints } from '../stones/refineUncertainPoints';
import { HIDDEN } from './pointStates';
import { CLASS_COUNT } from './types';

/** The classifier also reads this many cells around a range, in total per axis. */
const CONTEXT_CELLS = 3;
const MAX_REFINED_POINT_COUNT = 6;
/** More hidden points than this are taken for a hand. */
const MAX_HIDDEN_POINT_COUNT = 3;

function getCost({ columnCount, rowCount }: PointRange): number {
  return (columnCount + CONTEXT_CELLS) * (rowCount + CONTEXT_CELLS);
}

function mergeRanges(first: PointRange, second: PointRange): PointRange {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const right = Math.max(
    first.left + first.columnCount,
    second.left + second.columnCount,
  );
  const bottom = Math.max(
    first.top + first.rowCount,
    second.top + second.rowCount,
  );
  return { left, top, columnCount: right - left, rowCount: bottom - top };
}

/** Covers the points at `indices` with ranges, merged wherever that is cheaper. */
function coverPoints(indices: readonly number[], size: number): PointRange[] {
  const ranges: PointRange[] = [];
  const addRange = (range: PointRange): void => {
    const mergeIndex = ranges.findIndex(
      other =>
        getCost(mergeRanges(range, other)) <= getCost(range) + getCost(other),
    );
    if (mergeIndex < 0) {
      ranges.push(range);
    } else {
      addRange(mergeRanges(range, ranges.splice(mergeIndex, 1)[0]));
    }
  };
  for (const index of indices) {
    const [left, top] = [index % size, Math.floor(index / size)];
    addRange({ left, top, columnCount: 1, rowCount: 1 });
  }
  const boardRange = { left: 0, top: 0, columnCount: size, rowCount: size };
  const totalCost = ranges.reduce((sum, range) => sum + getCost(range), 0);
  return totalCost < getCost(boardRange) ? ranges : [boardRange];
}

function isHidden({ logits }: PointEvidence): boolean {
  return logits.indexOf(Math.max(...logits)) >= HIDDEN;
}

/** Lists the few least certain points, or none while a hand is over the board. */
function selectPointsToRefine(points: PointEvidence[]): PointEvidence[] {
  return points.filter(isHidden).length > MAX_HIDDEN_POINT_COUNT
    ? []
    : selectUncertainPoints(points, {
        maxConfidence: Infinity,
        maxPointCount: MAX_REFINED_POINT_COUNT,
      });
}

/** Returns `CLASS_COUNT` probabilities per point, which are zero except at `indices`. */
export function classifyPoints(
  pyramid: ImagePyramid,
  grid: Grid,
  indices: readonly number[],
): Float32Array {
  const size = grid.columnCount;
  const view = {
    pyramid,
    projectToPixels: createPixelProjection(grid, pyramid),
  };
  const requestedIndices = new Set(indices);
  const points = coverPoints(indices, size)
    .flatMap(range => collectEvidence(view, range))
    // Deleting keeps one result for a point that two ranges cover.
    .filter(({ point }) => requestedIndices.delete(point.y * size + point.x));
  refineUncertainPoints(view, selectPointsToRefine(points));

  const probabilities = new Float32Array(size * size * CLASS_COUNT);
  for (const { point, logits } of points) {
    // On a tracked grid, a point that does not look like the board is covered.
    const [empty, black, white, occluded, offBoard] = computeSoftmax(logits);
    probabilities.set(
      [empty, black, white, occluded + offBoard],
      (point.y * size + point.x) * CLASS_COUNT,
    );
  }
  return probabilities;
}
