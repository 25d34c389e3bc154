import type { Point } from '../types/board';
import type { RgbaImage } from '../types/image';

export type ImageSize = Pick<RgbaImage, 'width' | 'height'>;

/** Steps to the four neighbors of a point: left, right, up, down. */
export const DIRECTIONS: readonly Point[] = [
  { x: -1, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];

const KEY_STRIDE = 256;

/** A distinct number for each lattice point within `KEY_STRIDE / 2` of (0, 0). */
export function getPointKey({ x, y }: Point): number {
  return y * KEY_STRIDE + x;
}

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export interface WeightedOffset {
  offset: Point;
  weight: number;
}

/** The weighted mean of `offsets` and of (0, 0), which has `priorWeight`. */
export function averageOffsets(
  offsets: readonly WeightedOffset[],
  priorWeight: number,
): Point {
  let sumX = 0;
  let sumY = 0;
  let weightSum = priorWeight;
  for (const { offset, weight } of offsets) {
    sumX += weight * offset.x;
    sumY += weight * offset.y;
    weightSum += weight;
  }
  return { x: sumX / weightSum, y: sumY / weightSum };
}

export function isInsideImage(
  { width, height }: ImageSize,
  { x, y }: Point,
): boolean {
  return x >= 0 && y >= 0 && x < width && y < height;
}

/** The offset of the vertex of the parabola through three equally spaced values. */
export function interpolateVertex(
  before: number,
  peak: number,
  after: number,
): number {
  return (after - before) / (2 * (2 * peak - before - after));
}
