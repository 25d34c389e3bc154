import type { Point } from '../../types/board';
import { subtractPoints } from '../geometry';
import {
  fitHomography,
  invertHomography,
  projectPoint,
  type Correspondence,
  type Homography,
} from '../homography';
import type { Projection } from '../localFrame';
import type { GridSize } from '../types';

/** A match this many cells from the first fit keeps half its weight. */
const OUTLIER_DISTANCE = 0.2;
/** Residuals are averaged with these weights by distance in cells, on each axis. */
const SMOOTHING_KERNEL = [1, 0.85, 0.5, 0.2];
/** Pulls the correction toward 0 where matches are few. */
const SMOOTHING_PRIOR_WEIGHT = 1;

interface Residual extends Correspondence {
  /** From `source` to where `target` lies, in cells. */
  offset: Point;
  weight: number;
}

function listResiduals(
  homography: Homography,
  matches: readonly Correspondence[],
): Residual[] {
  const inverse = invertHomography(homography);
  return matches.map(({ source, target }) => {
    const offset = subtractPoints(projectPoint(inverse, target), source);
    const weight =
      1 / (1 + (offset.x ** 2 + offset.y ** 2) / OUTLIER_DISTANCE ** 2);
    return { source, target, offset, weight };
  });
}

/** The number of `matches`, each weighted by how well one homography explains it. */
export function countInliers(matches: readonly Correspondence[]): number {
  const homography = fitHomography(matches);
  const residuals = homography ? listResiduals(homography, matches) : [];
  return residuals.reduce((sum, { weight }) => sum + weight, 0);
}

/** Convolves each row with `SMOOTHING_KERNEL` and returns the transpose. */
function smoothRows(values: Float64Array, columnCount: number): Float64Array {
  const rowCount = values.length / columnCount;
  const radius = SMOOTHING_KERNEL.length - 1;
  const result = new Float64Array(values.length);
  for (let y = 0; y < rowCount; y++) {
    for (let x = 0; x < columnCount; x++) {
      const end = Math.min(columnCount - 1, x + radius);
      let sum = 0;
      for (let column = Math.max(0, x - radius); column <= end; column++) {
        const distance = column < x ? x - column : column - x;
        sum += SMOOTHING_KERNEL[distance] * values[y * columnCount + column];
      }
      result[x * rowCount + y] = sum;
    }
  }
  return result;
}

/** A smooth field through `residuals`, interpolated between the points of the grid. */
function createResidualCorrection(
  residuals: readonly Residual[],
  { columnCount, rowCount }: GridSize,
): (point: Point) => Point {
  const smoothField = (
    getValue: (residual: Residual) => number,
  ): Float64Array => {
    const field = new Float64Array(columnCount * rowCount);
    for (const residual of residuals) {
      const { x, y } = residual.source;
      field[y * columnCount + x] = residual.weight * getValue(residual);
    }
    return smoothRows(smoothRows(field, columnCount), rowCount);
  };
  const weights = smoothField(() => 1);
  const divideByWeight = (sum: number, index: number): number =>
    sum / (weights[index] + SMOOTHING_PRIOR_WEIGHT);
  const fieldX = smoothField(({ offset }) => offset.x).map(divideByWeight);
  const fieldY = smoothField(({ offset }) => offset.y).map(divideByWeight);

  return point => {
    const x = Math.max(0, Math.min(columnCount - 1, point.x));
    const y = Math.max(0, Math.min(rowCount - 1, point.y));
    const left = Math.min(columnCount - 2, Math.floor(x));
    const top = Math.min(rowCount - 2, Math.floor(y));
    const upper = top * columnCount + left;
    const lower = upper + columnCount;
    const interpolateField = (field: Float64Array): number =>
      (top + 1 - y) *
        ((left + 1 - x) * field[upper] + (x - left) * field[upper + 1]) +
      (y - top) *
        ((left + 1 - x) * field[lower] + (x - left) * field[lower + 1]);
    return {
      x: point.x + interpolateField(fieldX),
      y: point.y + interpolateField(fieldY),
    };
  };
}

/**
 * Fits a robust homography plus a smooth correction for lens distortion and
 * bent boards. Each `source` is a point of the grid. Returns null for too few matches.
 */
export function fitProjection(
  matches: readonly Correspondence[],
  size: GridSize,
): Projection | null {
  const firstFit = fitHomography(matches);
  const homography =
    firstFit && fitHomography(listResiduals(firstFit, matches));
  if (!homography) {
    return null;
  }
  const correctPoint = createResidualCorrection(
    listResiduals(homography, matches),
    size,
  );
  return point => projectPoint(homography, correctPoint(point));
}
