import type { Point } from '../../types/board';
import type { ImageSize } from '../gridProjection';
import type { ImagePyramid } from '../imagePyramid';
import { getCellArea, projectOffset, type LocalFrame } from '../patchSampler';
import type { Locator } from './locator';
import { proposeFrames, type SearchArea } from './periodicity';

/** Sample spacings as fractions of the image's long side, most likely first. */
const SPACING_FRACTIONS = [1 / 256, 1 / 450, 1 / 140];

/** Centers of the search areas as fractions of the image, most likely first. */
const CENTER_FRACTIONS = [
  [0.5, 0.5],
  [0.5, 0.68],
  [0.34, 0.42],
  [0.66, 0.42],
  [0.5, 0.28],
  [0.3, 0.66],
  [0.7, 0.66],
  [0.5, 0.82],
  [0.22, 0.26],
  [0.78, 0.26],
  [0.18, 0.5],
  [0.82, 0.5],
];

const CENTERING_STEP_COUNT = 3;
const MIN_SEED_LOGIT = 1;

export function listSearchAreas({ width, height }: ImageSize): SearchArea[] {
  return CENTER_FRACTIONS.flatMap(([x, y]) =>
    SPACING_FRACTIONS.map(fraction => ({
      center: { x: x * width, y: y * height },
      spacing: fraction * Math.max(width, height),
    })),
  );
}

/** Chooses the signs and order of the axes so that x points right, y down, unmirrored. */
function orientFrame({ origin, xAxis, yAxis }: LocalFrame): LocalFrame {
  const getSlant = ({ x, y }: Point): number => Math.abs(y) / Math.hypot(x, y);
  const [across, down] =
    getSlant(xAxis) <= getSlant(yAxis) ? [xAxis, yAxis] : [yAxis, xAxis];
  const flipAxis = (axis: Point, isFlipped: boolean): Point =>
    isFlipped ? { x: -axis.x, y: -axis.y } : axis;
  const frame = { origin, xAxis: flipAxis(across, across.x < 0), yAxis: down };
  return { ...frame, yAxis: flipAxis(down, getCellArea(frame) < 0) };
}

/** Moves `frame` onto the nearest point of the lattice, and rates it there. */
function centerFrame(
  locate: Locator,
  initialFrame: LocalFrame,
): { frame: LocalFrame; logit: number } {
  let frame = initialFrame;
  let logit = -Infinity;
  for (let step = 0; step < CENTERING_STEP_COUNT; step++) {
    const probe = locate(frame);
    frame = { ...frame, origin: projectOffset(frame, probe.offset) };
    logit = probe.latticeLogit;
  }
  return { frame, logit };
}

/** The frame of one lattice point in `area`, or null when the locator confirms none. */
export function findSeed(
  pyramid: ImagePyramid,
  locate: Locator,
  area: SearchArea,
): LocalFrame | null {
  const [best] = proposeFrames(pyramid, area)
    .map(frame => centerFrame(locate, orientFrame(frame)))
    .filter(({ logit }) => logit > MIN_SEED_LOGIT)
    .sort((first, second) => second.logit - first.logit);
  return best?.frame ?? null;
}
