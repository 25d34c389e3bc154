import type { Grid } from '../../types/image';
import type { GridReading } from '../types';

/** In the order of `DIRECTIONS`. */
export const SIDES = ['left', 'right', 'top', 'bottom'] as const;
export type Side = (typeof SIDES)[number];

/** A rectangle of lattice points; all four limits are inclusive. */
export type Bounds = Record<Side, number>;

export interface Diagram {
  grid: Grid;
  reading: GridReading;
  /** Mean log-odds that each side is an edge of the board and not an open side. */
  edgeScores: Record<Side, number>;
}
