import type { Point } from '../types/board';
import { DIRECTIONS } from './geometry';

/** In the order of `DIRECTIONS`. */
export const SIDES = ['left', 'right', 'top', 'bottom'] as const;
export type GridSide = (typeof SIDES)[number];

/** A rectangle of lattice points; all four limits are inclusive. */
export type Bounds = Record<GridSide, number>;

export function countLines(bounds: Bounds, side: GridSide): number {
  return side === 'left' || side === 'right'
    ? bounds.right - bounds.left + 1
    : bounds.bottom - bounds.top + 1;
}

/** Moves `side` outward by `distance` lines. */
export function moveSide(
  bounds: Bounds,
  side: GridSide,
  distance: number,
): Bounds {
  const { x, y } = DIRECTIONS[SIDES.indexOf(side)];
  return { ...bounds, [side]: bounds[side] + (x + y) * distance };
}

/** The outermost points of `bounds` on `side`. */
export function listSidePoints(bounds: Bounds, side: GridSide): Point[] {
  const isVertical = side === 'left' || side === 'right';
  const length = countLines(bounds, isVertical ? 'top' : 'left');
  return Array.from({ length }, (_, index) =>
    isVertical
      ? { x: bounds[side], y: bounds.top + index }
      : { x: bounds.left + index, y: bounds[side] },
  );
}
