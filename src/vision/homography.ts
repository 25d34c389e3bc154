import type { Point } from '../types/board';
import { LeastSquares } from './linearSystem';

/** A projective map of the plane, as a row-major 3×3 matrix. */
export type Homography = readonly number[];

export interface Correspondence {
  source: Point;
  target: Point;
  /** Defaults to 1. */
  weight?: number;
}

const IDENTITY: Homography = [1, 0, 0, 0, 1, 0, 0, 0, 1];

/** Maps `point` through `homography`. */
export function projectPoint(homography: Homography, point: Point): Point {
  const { x, y } = point;
  const depth = homography[6] * x + homography[7] * y + homography[8];
  return {
    x: (homography[0] * x + homography[1] * y + homography[2]) / depth,
    y: (homography[3] * x + homography[4] * y + homography[5]) / depth,
  };
}

/** The homography that applies `inner` first and `outer` second. */
export function composeHomographies(
  outer: Homography,
  inner: Homography,
): Homography {
  return IDENTITY.map((_, index) => {
    const column = index % 3;
    const rowStart = index - column;
    return (
      outer[rowStart] * inner[column] +
      outer[rowStart + 1] * inner[column + 3] +
      outer[rowStart + 2] * inner[column + 6]
    );
  });
}

/** The inverse map. The adjugate suffices because scale has no effect. */
export function invertHomography(homography: Homography): Homography {
  const [a, b, c, d, e, f, g, h, i] = homography;
  return [
    ...[e * i - f * h, c * h - b * i, b * f - c * e],
    ...[f * g - d * i, a * i - c * g, c * d - a * f],
    ...[d * h - e * g, b * g - a * h, a * e - b * d],
  ];
}

/** The similarity that gives `points` a mean of 0 and a spread of 1. */
function getNormalization(points: readonly Point[]): Homography {
  const getMean = (getValue: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
  const meanX = getMean(point => point.x);
  const meanY = getMean(point => point.y);
  const scale =
    1 / Math.sqrt(getMean(({ x, y }) => (x - meanX) ** 2 + (y - meanY) ** 2));
  return [scale, 0, -scale * meanX, 0, scale, -scale * meanY, 0, 0, 1];
}

/**
 * Fits the homography from each `source` to its `target` by weighted least
 * squares. A positive `affineWeight` pulls the fit toward an affine map, which
 * stabilizes it on few points. Returns null for degenerate input.
 */
export function fitHomography(
  correspondences: readonly Correspondence[],
  affineWeight: number = 0,
): Homography | null {
  const sourceScaling = getNormalization(
    correspondences.map(({ source }) => source),
  );
  const targetScaling = getNormalization(
    correspondences.map(({ target }) => target),
  );
  const problem = new LeastSquares(8);
  for (const { source, target, weight = 1 } of correspondences) {
    const { x, y } = projectPoint(sourceScaling, source);
    const { x: u, y: v } = projectPoint(targetScaling, target);
    problem.addEquation([x, y, 1, 0, 0, 0, -u * x, -u * y], u, weight);
    problem.addEquation([0, 0, 0, x, y, 1, -v * x, -v * y], v, weight);
  }
  problem.addRidge(6, affineWeight);
  problem.addRidge(7, affineWeight);
  const solution = problem.solveEquations();
  return (
    solution &&
    composeHomographies(
      invertHomography(targetScaling),
      composeHomographies([...solution, 1], sourceScaling),
    )
  );
}
