import type { ImagePyramid } from '../imagePyramid';
import { projectOffset, type LocalFrame } from '../localFrame';
import { computeSoftmax } from '../network/logits';
import {
  estimatePoint,
  estimatePointQuickly,
  type PointEstimate,
} from './networks';
import { OFF_GRID_CLASS } from './types';

/** The estimate for one predicted intersection. */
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

/**
 * The quick model's output is used when its class and each of its edges reach
 * these limits. Stones need more, because it cannot resolve the numbers on them.
 */
const MIN_QUICK_PROBABILITIES = [0.99, 0.9995, 0.9995, 0.99];
const MIN_QUICK_EDGE_LOGIT = 2;

function isDecisive({ classLogits, edgeLogits }: PointEstimate): boolean {
  const classIndex = computeSoftmax(classLogits).findIndex(
    (probability, index) => probability > MIN_QUICK_PROBABILITIES[index],
  );
  return (
    classIndex === OFF_GRID_CLASS ||
    (classIndex >= 0 &&
      edgeLogits.every(logit => Math.abs(logit) > MIN_QUICK_EDGE_LOGIT))
  );
}

function probeOnce(pyramid: ImagePyramid, candidate: LocalFrame): PointProbe {
  const quickEstimate = estimatePointQuickly(pyramid, candidate);
  const estimate = isDecisive(quickEstimate)
    ? quickEstimate
    : estimatePoint(pyramid, candidate);
  const presence = 1 - computeSoftmax(estimate.classLogits)[OFF_GRID_CLASS];
  const { x, y } = estimate.offset;
  const isOffsetValid =
    presence > MIN_PRESENCE_TO_MOVE && Math.hypot(x, y) < MAX_OFFSET;
  const offset = isOffsetValid ? estimate.offset : { x: 0, y: 0 };
  const frame = { ...candidate, origin: projectOffset(candidate, offset) };
  return { ...estimate, offset, frame, presence };
}

/** Evaluates `candidate`, and again at the intersection if its offset is large. */
export function probePoint(
  pyramid: ImagePyramid,
  candidate: LocalFrame,
): PointProbe {
  const probe = probeOnce(pyramid, candidate);
  return Math.hypot(probe.offset.x, probe.offset.y) > MAX_CENTERED_OFFSET
    ? probeOnce(pyramid, probe.frame)
    : probe;
}
