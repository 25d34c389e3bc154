import { getDistance } from '../../go/board';
import type { Grid, GridCorners } from '../../types/image';
import { createGrid, createPixelProjection } from '../gridProjection';
import type { ImagePyramid } from '../imagePyramid';
import { findBoard } from '../lattice/findBoard';
import { createLocator } from '../lattice/locator';
import { refineProjection } from '../lattice/refineProjection';
import { classifyPoints } from './classifyPoints';
import { EMPTY, getLikeliestStates, HIDDEN } from './pointStates';

const PROBES_PER_SIDE = 7;
const MIN_VISIBLE_RATIO = 0.5;
/** A grid is in place when it shows this share of the known stones. */
const MIN_AGREEMENT = 0.75;

export interface LocatedBoard {
  grid: Grid;
  probabilities: Float32Array;
}

interface ScoredBoard extends LocatedBoard {
  /** The share of the visible known stones that are where they should be. */
  agreement: number;
}

/** Returns null when most of `grid` does not look like a board. */
function scoreGrid(
  pyramid: ImagePyramid,
  grid: Grid,
  expectedStates: Uint8Array,
): ScoredBoard | null {
  const probabilities = classifyPoints(
    pyramid,
    grid,
    Array.from(expectedStates.keys()),
  );
  const states = getLikeliestStates(probabilities);
  const visibleCount = states.filter(state => state !== HIDDEN).length;
  if (visibleCount < MIN_VISIBLE_RATIO * states.length) {
    return null;
  }
  const stoneCount = expectedStates.filter(
    (state, index) => state !== EMPTY && states[index] !== HIDDEN,
  ).length;
  const matchCount = expectedStates.filter(
    (state, index) => state !== EMPTY && states[index] === state,
  ).length;
  const agreement = stoneCount === 0 ? 1 : matchCount / stoneCount;
  return { grid, probabilities, agreement };
}

/** Lists the four rotations of `grid`, those nearest to `previous` first. */
function listRotations(grid: Grid, previous: Grid): Grid[] {
  const sumCornerDistances = ({ corners }: Grid): number =>
    corners.reduce(
      (sum, corner, index) =>
        sum + getDistance(corner, previous.corners[index]),
      0,
    );
  return grid.corners
    .map((_, start) => ({
      ...grid,
      corners: [
        ...grid.corners.slice(start),
        ...grid.corners.slice(0, start),
      ] as GridCorners,
    }))
    .sort(
      (first, second) => sumCornerDistances(first) - sumCornerDistances(second),
    );
}

/**
 * Finds the board without a reference: at `previous` if the known stones are
 * there, else anywhere in the image. It takes the nearest rotation in which
 * they agree, and failing that the nearest rotation.
 */
export function locateBoard(
  pyramid: ImagePyramid,
  previous: Grid,
  expectedStates: Uint8Array,
): LocatedBoard | null {
  const runLocator = createLocator(pyramid);
  const projectToPixels = refineProjection(
    runLocator,
    createPixelProjection(previous, pyramid),
    { ...previous, probesPerSide: PROBES_PER_SIDE },
  );
  const refinedGrid = createGrid(projectToPixels, previous, pyramid);
  const unmoved = scoreGrid(pyramid, refinedGrid, expectedStates);
  if (unmoved !== null && unmoved.agreement >= MIN_AGREEMENT) {
    return unmoved;
  }

  const location = findBoard(pyramid, runLocator);
  if (location?.size !== previous.columnCount) {
    return null;
  }
  const foundGrid = createGrid(location.projectToPixels, previous, pyramid);
  let fallback: LocatedBoard | null = null;
  for (const grid of listRotations(foundGrid, previous)) {
    const candidate = scoreGrid(pyramid, grid, expectedStates);
    if (candidate !== null && candidate.agreement >= MIN_AGREEMENT) {
      return candidate;
    }
    fallback ??= candidate;
  }
  return fallback;
}
