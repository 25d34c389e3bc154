import type { Grid } from '../../types/image';
import type { Patch } from '../patchSampler';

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

/** How each point looked when it was last read reliably. */
export interface Reference {
  patch: Patch;
  /** The state that `patch` shows at each point, or `HIDDEN` if it is unknown. */
  states: Uint8Array;
}

/** What the tracker carries from one frame to the next. */
export interface TrackerState {
  grid: Grid;
  /** Null until a frame has shown the board. */
  reference: Reference | null;
}
