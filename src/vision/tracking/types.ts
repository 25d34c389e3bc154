import type { Grid } from '../../types/image';

/** Values per point in `probabilities`: empty, black, white, occluded. */
export const CLASS_COUNT = 4;

export interface BoardObservation {
  status: 'observed';
  grid: Grid;
  /** True when the board or the camera moved since the previous frame. */
  hasMoved: boolean;
  /** `CLASS_COUNT` values per point, in row-major order. */
  probabilities: Float32Array;
}

/** What one camera frame shows of a tracked board. */
export type FrameObservation =
  | BoardObservation
  | { status: 'blackFrame' }
  | { status: 'boardLost' };

/** What the tracker carries from one frame to the next. */
export interface TrackerState {
  grid: Grid;
}
