import type { Point } from '../../types/board';
import refinerModel from '../weights/refiner.json';
import { classifyRange, type LocatedGrid } from './classifier';
import {
  selectUncertainPoints,
  type PointEvidence,
  type PointSelection,
} from './pointEvidence';

interface Round extends PointSelection {
  /** Turns or mirrors the patch, so that each round errs differently. */
  transformOffset(offset: Point): Point;
}

const ROUNDS: readonly Round[] = [
  {
    transformOffset: ({ x, y }) => ({ x: y, y: x }),
    maxConfidence: 0.995,
    maxPointCount: 40,
  },
  {
    transformOffset: ({ x, y }) => ({ x: -x, y: -y }),
    maxConfidence: 0.97,
    maxPointCount: 16,
  },
  {
    transformOffset: ({ x, y }) => ({ x: y, y: -x }),
    maxConfidence: 0.9,
    maxPointCount: 8,
  },
];

const ORIGIN_RANGE = { left: 0, top: 0, columnCount: 1, rowCount: 1 };

function addRefinerView(
  view: LocatedGrid,
  evidence: PointEvidence,
  { transformOffset }: Round,
): void {
  const { point, logits, weight } = evidence;
  const projectToPixels = (offset: Point): Point => {
    const { x, y } = transformOffset(offset);
    return view.projectToPixels({ x: point.x + x, y: point.y + y });
  };
  const [refinerLogits] = classifyRange(
    refinerModel,
    { ...view, projectToPixels },
    ORIGIN_RANGE,
  );
  evidence.logits = logits.map(
    (logit, index) => (weight * logit + refinerLogits[index]) / (weight + 1),
  );
  evidence.weight++;
}

/** Updates the uncertain elements of `points` with a larger network at a higher resolution. */
export function refineUncertainPoints(
  view: LocatedGrid,
  points: readonly PointEvidence[],
): void {
  let uncertainPoints = points;
  for (const round of ROUNDS) {
    uncertainPoints = selectUncertainPoints(uncertainPoints, round);
    uncertainPoints.forEach(evidence => addRefinerView(view, evidence, round));
  }
}
