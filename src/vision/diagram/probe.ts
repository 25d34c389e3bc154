import type { ImagePyramid } from '../imagePyramid';
import { computeSoftmax } from '../network/inference';
import { projectOffset, type LocalFrame } from '../patchSampler';
import { OFF_GRID_CLASS } from './modelInput';
import {
  estimatePoint,
  estimatePointQuickly,
  type PointEstimate,
} from './networks';

/** The point model's view of one expected intersection. */
export interface PointProbe extends PointEstimate {
  /** Centered on the intersection when there is one. */
  frame: LocalFrame;
  /** Probability that there is an intersection. */
  presence: number;
}

/** The model is most accurate within this many cells of the intersection. */
const MAX_CENTERED_OFFSET = 0.15;
/** A larger correction could reach the next intersection. */
const MAX_OFFSET = 0.4;
const MIN_PRESENCE_TO_MOVE = 0.2;

/** The quick model's answer stands when it is at least this sure of the class and of each edge. */
const MIN_QUICK_PROBABILITY = 0.99;
const MIN_QUICK_EDGE_LOGIT = 2;

function isDecisive({ classLogits, edgeLogits }: PointEstimate): boolean {
  const probabilities = computeSoftmax(classLogits);
  return (
    probabilities[OFF_GRID_CLASS] > MIN_QUICK_PROBABILITY ||
    (Math.max(...probabilities) > MIN_QUICK_PROBABILITY &&
      edgeLogits.every(logit => Math.abs(logit) > MIN_QUICK_EDGE_LOGIT))
  );
}

function probeOnce(pyramid: ImagePyramid, guess: LocalFrame): PointProbe {
  const quickEstimate = estimatePointQuickly(pyramid, guess);
  const estimate = isDecisive(quickEstimate)
    ? quickEstimate
    : estimatePoint(pyramid, guess);
  const presence = 1 - computeSoftmax(estimate.classLogits)[OFF_GRID_CLASS];
  const { x, y } = estimate.offset;
  const isTrusted =
    presence > MIN_PRESENCE_TO_MOVE && Math.hypot(x, y) < MAX_OFFSET;
  const offset = isTrusted ? estimate.offset : { x: 0, y: 0 };
  const frame = { ...guess, origin: projectOffset(guess, offset) };
  return { ...estimate, offset, frame, presence };
}

/** Looks at `guess`, and once more at the intersection if that lies to one side. */
export function probePoint(
  pyramid: ImagePyramid,
  guess: LocalFrame,
): PointProbe {
  const probe = probeOnce(pyramid, guess);
  return Math.hypot(probe.offset.x, probe.offset.y) > MAX_CENTERED_OFFSET
    ? probeOnce(pyramid, probe.frame)
    : probe;
}

export function isInsideImage(
  { width, height }: ImagePyramid,
  { origin }: LocalFrame,
): boolean {
  return (
    origin.x >= 0 && origin.y >= 0 && origin.x < width && origin.y < height
  );
}
