import type { Point } from '../../types/board';
import refinerModel from '../weights/refiner.json';
import { classifyRange, type GridView } from './classifier';
import { interpretLogits } from './pointReading';

/** A point and the running weighted mean of the logits that the networks gave it. */
export interface PointEvidence {
  point: Point;
  logits: number[];
  /** The sum of the weights behind `logits`; one view of the refiner weighs 1. */
  weight: number;
}

interface Selection {
  /** Points with a confidence below this are selected. */
  maxConfidence: number;
  /** Bounds the time; the least certain points go first. */
  maxPointCount: number;
}

interface Round extends Selection {
  /** Turns or mirrors the patch, so that each round errs differently. */
  transform(offset: Point): Point;
}

const ROUNDS: readonly Round[] = [
  {
    transform: ({ x, y }) => ({ x: y, y: x }),
    maxConfidence: 0.995,
    maxPointCount: 40,
  },
  {
    transform: ({ x, y }) => ({ x: -x, y: -y }),
    maxConfidence: 0.97,
    maxPointCount: 16,
  },
  {
    transform: ({ x, y }) => ({ x: y, y: -x }),
    maxConfidence: 0.9,
    maxPointCount: 8,
  },
];

const ORIGIN_RANGE = { left: 0, top: 0, columnCount: 1, rowCount: 1 };

export function selectUncertainPoints(
  points: readonly PointEvidence[],
  { maxConfidence, maxPointCount }: Selection,
): PointEvidence[] {
  return points
    .map(evidence => ({ evidence, ...interpretLogits(evidence.logits) }))
    .filter(({ confidence }) => confidence < maxConfidence)
    .sort((first, second) => first.confidence - second.confidence)
    .slice(0, maxPointCount)
    .map(({ evidence }) => evidence);
}

function addRefinerView(
  view: GridView,
  evidence: PointEvidence,
  { transform }: Round,
): void {
  const { point, logits, weight } = evidence;
  const project = (offset: Point): Point => {
    const { x, y } = transform(offset);
    return view.project({ x: point.x + x, y: point.y + y });
  };
  const [refinerLogits] = classifyRange(
    refinerModel,
    { ...view, project },
    ORIGIN_RANGE,
  );
  evidence.logits = logits.map(
    (logit, index) => (weight * logit + refinerLogits[index]) / (weight + 1),
  );
  evidence.weight++;
}

/** Updates the uncertain elements of `points` with a larger network at a higher resolution. */
export function refineUncertainPoints(
  view: GridView,
  points: readonly PointEvidence[],
): void {
  let uncertainPoints = points;
  for (const round of ROUNDS) {
    uncertainPoints = selectUncertainPoints(uncertainPoints, round);
    uncertainPoints.forEach(evidence => addRefinerView(view, evidence, round));
  }
}
