import type { Point } from '../../types/board';
import { getLocalFrame } from '../localFrame';
import { getMeanLogColor, type LogColor } from '../network/encoding';
import { sampleAffinePatch } from '../patchSampler';
import type { LocatedGrid } from './classifier';
import { selectUncertainPoints, type PointEvidence } from './pointEvidence';
import {
  interpretLogits,
  POINT_STATES,
  type PointReading,
} from './pointReading';

interface ColorSample extends PointReading {
  point: Point;
  color: LogColor;
}

/** The middle half of a cell. */
const SAMPLE_LAYOUT = { width: 4, height: 4, pixelsPerCell: 8 };
const SELECTION = { maxConfidence: 0.9995, maxPointCount: 32 };
const MIN_REFERENCE_CONFIDENCE = 0.95;

/** Widths of the kernels: in log luminance, in log color ratio, and in cells. */
const LUMINANCE_WIDTH = 0.16;
const CHROMA_WIDTH = 0.08;
const SPATIAL_WIDTH = 4;
/** A state with few references gets about this density. */
const PRIOR_DENSITY = 0.1;
const PRIOR_WEIGHT = 0.3;
/** Bounds the evidence against a state, because a color can mislead. */
const MIN_DENSITY = 0.01;
/** The probability that glare gives an uncertain empty point the color of a white stone. */
const GLARE_PROBABILITY = 0.5;
const EVIDENCE_WEIGHT = 0.8;
/** A stone has a color conflict when another state's density exceeds its own by this factor. */
const MAX_DENSITY_RATIO = 4;
/** So has a black stone above this luminance, from 0 for the median black stone to 1 for the median white one. */
const MAX_BLACK_LUMINANCE = 0.75;

/** A kernel estimate of how typical the color of `sample` is of `references`, most of all the near ones. */
function estimateDensity(
  sample: ColorSample,
  references: readonly ColorSample[],
): number {
  let densitySum = PRIOR_WEIGHT * PRIOR_DENSITY;
  let weightSum = PRIOR_WEIGHT;
  for (const { point, color } of references) {
    const cellDistance =
      (point.x - sample.point.x) ** 2 + (point.y - sample.point.y) ** 2;
    if (cellDistance > 0) {
      const colorDistance =
        ((color.luminance - sample.color.luminance) / LUMINANCE_WIDTH) ** 2 +
        ((color.redness - sample.color.redness) / CHROMA_WIDTH) ** 2 +
        ((color.blueness - sample.color.blueness) / CHROMA_WIDTH) ** 2;
      const weight = 1 / (1 + cellDistance / SPATIAL_WIDTH ** 2);
      densitySum += weight / (1 + colorDistance) ** 2;
      weightSum += weight;
    }
  }
  return MIN_DENSITY + densitySum / weightSum;
}

/** Adds the densities of `POINT_STATES` to the logits of `POINT_CLASSES`. */
function addDensities(
  logits: readonly number[],
  [bare, black, white]: readonly number[],
): number[] {
  const empty = bare + GLARE_PROBABILITY * white;
  const likelihoods = [empty, black, white];
  // The classes after the three states count as empty.
  return logits.map(
    (logit, index) =>
      logit + EVIDENCE_WEIGHT * Math.log(likelihoods[index] ?? empty),
  );
}

/** NaN when `samples` is empty. */
function getMedianLuminance(samples: readonly ColorSample[]): number {
  const luminances = samples
    .map(({ color }) => color.luminance)
    .sort((first, second) => first - second);
  return luminances[luminances.length >> 1] ?? NaN;
}

/**
 * Whether `sample` is a stone that lacks the color of its state. Several stones
 * misread alike raise each other's density, so black ones are also compared with the medians.
 */
function hasColorConflict(
  { state, color }: ColorSample,
  densities: readonly number[],
  maxBlackLuminance: number,
): boolean {
  const ownDensity = densities[POINT_STATES.indexOf(state)];
  return (
    (state !== null &&
      Math.max(...densities) > MAX_DENSITY_RATIO * ownDensity) ||
    (state === 'B' && color.luminance > maxBlackLuminance)
  );
}

/**
 * Moves each uncertain point toward the state whose certain points on this
 * board have its color. That adapts to boards and stones unlike the training data.
 * Returns the points that still read as a stone without having its color.
 */
export function addColorEvidence(
  { pyramid, projectToPixels }: LocatedGrid,
  points: readonly PointEvidence[],
): Point[] {
  const createSample = ({ point, logits }: PointEvidence): ColorSample => ({
    ...interpretLogits(logits),
    point,
    color: getMeanLogColor(
      sampleAffinePatch(
        pyramid,
        getLocalFrame(projectToPixels, point),
        SAMPLE_LAYOUT,
      ),
    ),
  });
  const references = points
    .map(createSample)
    .filter(({ confidence }) => confidence > MIN_REFERENCE_CONFIDENCE);
  const referencesByState = POINT_STATES.map(state =>
    references.filter(sample => sample.state === state),
  );
  const [blackLuminance, whiteLuminance] = referencesByState
    .slice(1)
    .map(getMedianLuminance);
  const maxBlackLuminance =
    blackLuminance + MAX_BLACK_LUMINANCE * (whiteLuminance - blackLuminance);
  const conflictingPoints: Point[] = [];
  for (const evidence of selectUncertainPoints(points, SELECTION)) {
    const sample = createSample(evidence);
    const densities = referencesByState.map(group =>
      estimateDensity(sample, group),
    );
    evidence.logits = addDensities(evidence.logits, densities);
    const updatedSample = { ...sample, ...interpretLogits(evidence.logits) };
    if (hasColorConflict(updatedSample, densities, maxBlackLuminance)) {
      conflictingPoints.push(evidence.point);
    }
  }
  return conflictingPoints;
}
