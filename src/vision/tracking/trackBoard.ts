import type { Grid, RgbaImage } from '../../types/image';
import type { FrameObservation, TrackerState } from './types';

export function createTrackerState(grid: Grid): TrackerState {
  return { grid };
}

export function trackBoard({
  tracker,
}: {
  image: RgbaImage;
  tracker: TrackerState;
  expectedStates: Uint8Array;
}): { tracker: TrackerState; observation: FrameObservation } {
  return { tracker, observation: { status: 'boardLost' } };
}
