import { isInsideImage } from '../geometry';
import type { ImagePyramid } from '../imagePyramid';
import { composeFrames, type LocalFrame } from '../localFrame';
import { computeSoftmax } from '../network/logits';
import {
  createGridReading,
  POINT_STATES,
  UNKNOWN_POINT,
  type PointReading,
} from '../stones/pointReading';
import type { GridReading } from '../types';
import { estimatePoint } from './networks';
import type { PointProbe } from './probe';

/** A point read with less than this probability is read again from `EXTRA_VIEWS`. */
const MIN_SINGLE_VIEW_PROBABILITY = 0.98;
/** Turned, mirrored and rescaled views; the model's errors differ among them. */
const EXTRA_VIEWS: LocalFrame[] = [
  [-1, 0, 0, -1],
  [0, 1.04, 1.04, 0],
  [0, -0.96, 0.96, 0],
  [-1, 0, 0, 1],
].map(([xAxisX, xAxisY, yAxisX, yAxisY]) => ({
  origin: { x: 0, y: 0 },
  xAxis: { x: xAxisX, y: xAxisY },
  yAxis: { x: yAxisX, y: yAxisY },
}));

function getStateProbabilities(classLogits: number[]): number[] {
  return computeSoftmax(classLogits.slice(0, POINT_STATES.length));
}

function readPoint(pyramid: ImagePyramid, probe: PointProbe): PointReading {
  if (!isInsideImage(pyramid, probe.frame.origin)) {
    return UNKNOWN_POINT;
  }
  const views = [getStateProbabilities(probe.classLogits)];
  if (Math.max(...views[0]) < MIN_SINGLE_VIEW_PROBABILITY) {
    for (const view of EXTRA_VIEWS) {
      const { classLogits } = estimatePoint(
        pyramid,
        composeFrames(probe.frame, view),
      );
      views.push(getStateProbabilities(classLogits));
    }
  }
  const probabilities = POINT_STATES.map(
    (_, index) =>
      views.reduce((sum, view) => sum + view[index], 0) / views.length,
  );
  const [highest, secondHighest] = [...probabilities].sort(
    (first, second) => second - first,
  );
  // The margin understates the probability, which allows for books unlike the training images.
  return {
    state: POINT_STATES[probabilities.indexOf(highest)],
    confidence: highest - secondHighest,
  };
}

/** Reads the stones of `probes`, which is indexed `[y][x]`. */
export function readProbes(
  pyramid: ImagePyramid,
  probes: PointProbe[][],
): GridReading {
  return createGridReading(
    probes.map(row => row.map(probe => readPoint(pyramid, probe))),
  );
}
