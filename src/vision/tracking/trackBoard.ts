import { getDistance } from '../../go/board';
import type { Grid, RgbaImage } from '../../types/image';
import { ImagePyramid } from '../imagePyramid';
import { alignGrid } from './alignGrid';
import { sampleBoardPatch } from './boardPatch';
import { locateBoard } from './locateBoard';
import { resolveSmallOcclusions } from './occlusion';
import { createReference, readAgainstReference } from './reference';
import type { FrameObservation, TrackerState } from './types';

/** A frame is black when no sampled channel is brighter than this. */
const MAX_BLACK_LEVEL = 24;
const BLACK_SAMPLE_COUNT = 1009;
/** In cells. A smaller displacement is drift, not motion. */
const MIN_MOTION = 0.2;

export interface TrackingInput {
  image: RgbaImage;
  tracker: TrackerState;
  /** The state that each point most likely had in the previous frame. */
  expectedStates: Uint8Array;
}

export interface TrackingResult {
  tracker: TrackerState;
  observation: FrameObservation;
}

export function createTrackerState(grid: Grid): TrackerState {
  return { grid, reference: null };
}

function isBlackFrame({ data }: RgbaImage): boolean {
  const pixelStep = Math.ceil(data.length / 4 / BLACK_SAMPLE_COUNT);
  for (let offset = 0; offset < data.length; offset += 4 * pixelStep) {
    if (
      Math.max(data[offset], data[offset + 1], data[offset + 2]) >
      MAX_BLACK_LEVEL
    ) {
      return false;
    }
  }
  return true;
}

function hasGridMoved(previous: Grid, current: Grid): boolean {
  const [topLeft, topRight] = previous.corners;
  const cellSize = getDistance(topLeft, topRight) / (previous.columnCount - 1);
  return current.corners.some(
    (corner, index) =>
      getDistance(corner, previous.corners[index]) > MIN_MOTION * cellSize,
  );
}

/** Follows the board into `image` and reads its points. */
export function trackBoard(input: TrackingInput): TrackingResult {
  const { image, tracker, expectedStates } = input;
  if (isBlackFrame(image)) {
    return { tracker, observation: { status: 'blackFrame' } };
  }
  const pyramid = new ImagePyramid(image);
  const alignment =
    tracker.reference &&
    alignGrid(pyramid, tracker.grid, tracker.reference.patch);
  if (tracker.reference && alignment) {
    const { grid } = alignment;
    const { reference, probabilities } = readAgainstReference(
      tracker.reference,
      { pyramid, ...alignment },
      expectedStates,
    );
    const hasMoved = hasGridMoved(tracker.grid, grid);
    return {
      tracker: { grid, reference },
      observation: { status: 'observed', grid, hasMoved, probabilities },
    };
  }

  const located = locateBoard(pyramid, tracker.grid, expectedStates);
  if (located === null) {
    return { tracker, observation: { status: 'boardLost' } };
  }
  const { grid, probabilities } = located;
  resolveSmallOcclusions(probabilities, grid.columnCount);
  const patch = sampleBoardPatch(pyramid, grid);
  // Snapping the grid of the first frame to the lines is no motion.
  const hasMoved = tracker.reference !== null;
  return {
    tracker: { grid, reference: createReference(patch, probabilities) },
    observation: { status: 'observed', grid, hasMoved, probabilities },
  };
}
