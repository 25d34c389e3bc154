import type { ImageSize } from '../geometry';
import type { ImagePyramid } from '../imagePyramid';
import { orientFrame, projectOffset, type LocalFrame } from '../localFrame';
import { selectSeeds, type FrameEstimate } from '../seedSelection';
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

export function listSearchAreas({ width, height }: ImageSize): SearchArea[] {
  return CENTER_FRACTIONS.flatMap(([x, y]) =>
    SPACING_FRACTIONS.map(fraction => ({
      center: { x: x * width, y: y * height },
      spacing: fraction * Math.max(width, height),
    })),
  );
}

/** Rates `frame` and moves it toward the nearest point of the lattice. */
function centerFrame(runLocator: Locator, frame: LocalFrame): FrameEstimate {
  const { latticeLogit, offset } = runLocator(frame);
  return {
    logit: latticeLogit,
    frame: { ...frame, origin: projectOffset(frame, offset) },
  };
}

/** The frame of one lattice point in `area`, or null when the locator confirms none. */
export function findSeed(
  pyramid: ImagePyramid,
  runLocator: Locator,
  area: SearchArea,
): LocalFrame | null {
  const seeds = selectSeeds(proposeFrames(pyramid, area).map(orientFrame), {
    estimateFrame: frame => centerFrame(runLocator, frame),
  });
  return seeds[0] ?? null;
}
