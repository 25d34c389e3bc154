import type { Point } from '../../types/board';
import classifierModel from '../weights/classifier.json';
import { classifyRange, type LocatedGrid, type PointRange } from './classifier';
import { interpretLogits } from './pointReading';

/** A point and the running weighted mean of the logits that the networks gave it. */
export interface PointEvidence {
  point: Point;
  logits: number[];
  /** The sum of the weights behind `logits`; one view of the refiner weighs 1. */
  weight: number;
}

export interface PointSelection {
  /** Points with a confidence below this are selected. */
  maxConfidence: number;
  /** Bounds the time; the least certain points go first. */
  maxPointCount: number;
}

/** The weight of the fast classifier's logits, relative to one view of the refiner. */
const CLASSIFIER_WEIGHT = 0.5;

/** The evidence of the fast classifier for each point of `range`, in row-major order. */
export function collectEvidence(
  view: LocatedGrid,
  range: PointRange,
): PointEvidence[] {
  const { left, top, columnCount } = range;
  return classifyRange(classifierModel, view, range).map((logits, index) => ({
    point: {
      x: left + (index % columnCount),
      y: top + Math.floor(index / columnCount),
    },
    logits,
    weight: CLASSIFIER_WEIGHT,
  }));
}

export function selectUncertainPoints(
  points: readonly PointEvidence[],
  { maxConfidence, maxPointCount }: PointSelection,
): PointEvidence[] {
  return points
    .map(evidence => ({ evidence, ...interpretLogits(evidence.logits) }))
    .filter(({ confidence }) => confidence < maxConfidence)
    .sort((first, second) => first.confidence - second.confidence)
    .slice(0, maxPointCount)
    .map(({ evidence }) => evidence);
}
