import type { Grid } from '../../types/image';
import type { GridSide } from '../latticeBounds';
import { POINT_STATES } from '../stones/pointReading';
import type { GridReading } from '../types';

/** The class of a point model after `POINT_STATES`: there is no point here. */
export const OFF_GRID_CLASS = POINT_STATES.length;

export interface Diagram {
  grid: Grid;
  reading: GridReading;
  /** Mean log-odds that each side is an edge of the board and not an open side. */
  edgeScores: Record<GridSide, number>;
}
