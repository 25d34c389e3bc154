import type { Grid, RgbaImage } from '../types/image';
import { createGrid, createPixelProjection } from './gridProjection';
import { ImagePyramid } from './imagePyramid';
import { createLocator } from './lattice/locator';
import { refineProjection } from './lattice/refineProjection';
import { computeSoftmax } from './network/inference';
import { classifyRange, type PointRange } from './stones/classifier';
import classifierModel from './weights/classifier.json';
import locatorModel from './weights/locator.json';

/** The probabilities of one point; they sum to 1. */
export interface PointProbabilities {
  empty: number;
  black: number;
  white: number;
  /** A hand, a sleeve or anything else that is not the board. */
  occluded: number;
}

export interface GridFit {
  /** The input grid when too little of the board is visible. */
  grid: Grid;
  /** The share of probes that found the board, from 0 to 1. */
  matchShare: number;
}

const PROBES_PER_SIDE = 5;

/**
 * Classifies the points of `range`, by default the whole `grid`, in row-major
 * order. It uses the fast classifier only, for frames of a video.
 */
export function classifyPoints(
  image: RgbaImage,
  grid: Grid,
  range?: PointRange,
): PointProbabilities[] {
  const view = {
    pyramid: new ImagePyramid(image),
    project: createPixelProjection(grid, image),
  };
  const points = range ?? { left: 0, top: 0, ...grid };
  return classifyRange(classifierModel, view, points).map(logits => {
    const [empty, black, white, occluded, offBoard] = computeSoftmax(logits);
    return { empty, black, white, occluded: occluded + offBoard };
  });
}

/** Snaps a `grid` that has drifted by up to 0.4 cell back to the board. */
export function refineGrid(image: RgbaImage, grid: Grid): GridFit {
  const { project, matchShare } = refineProjection(
    createLocator(new ImagePyramid(image), locatorModel),
    createPixelProjection(grid, image),
    { ...grid, probesPerSide: PROBES_PER_SIDE },
  );
  return { grid: createGrid(project, grid, image), matchShare };
}
