import { getDistance } from '../../go/board';
import type { Point } from '../../types/board';
import type { Grid } from '../../types/image';
import {
  fitHomography,
  projectPoint,
  type Correspondence,
} from '../homography';
import type { ImagePyramid } from '../imagePyramid';
import type { Patch } from '../patchSampler';
import {
  correlateBlock,
  extractDetail,
  findNearestPeak,
  getBlockCenter,
  listBlocks,
  type AlignmentInput,
  type Detail,
} from './blockMatching';
import {
  cropPatch,
  PIXELS_PER_CELL,
  sampleBoardPatch,
  transformGrid,
} from './boardPatch';
import { searchWideAlignment } from './wideAlignment';

const MIN_CORRELATION = 0.55;
const MAX_PEAK_DISTANCE = 2;
const NEAR_MARGIN = PIXELS_PER_CELL;
/** Shares of matching blocks: below the first, a bump is searched for; below the second, the board is lost. */
const ALIGNED_RATIO = 0.5;
const FOUND_RATIO = 0.3;
/** In cells. Smaller displacements are noise, and following them would drift. */
const MIN_DISPLACEMENT = 0.04;
const MAX_RESIDUAL = 0.12;
const MAX_REFINEMENT_COUNT = 3;
const AFFINE_WEIGHT = 2;

const CELL_SHIFTS = [-1, 0, 1]
  .flatMap(y => [-1, 0, 1].map(x => ({ x, y })))
  .filter(({ x, y }) => x !== 0 || y !== 0)
  .map(({ x, y }) => ({ x: x * PIXELS_PER_CELL, y: y * PIXELS_PER_CELL }));

export interface Alignment {
  grid: Grid;
  /** The board as `grid` rectifies it. */
  patch: Patch;
  /** The share of blocks that match the reference. */
  matchRatio: number;
}

function matchBlocks(
  { reference, blocks }: AlignmentInput,
  current: Detail,
): Correspondence[] {
  return blocks.flatMap(block => {
    const match = findNearestPeak(
      offset => correlateBlock(reference, current, block, offset),
      MAX_PEAK_DISTANCE,
    );
    if (match === null || match.correlation < MIN_CORRELATION) {
      return [];
    }
    const source = getBlockCenter(block);
    const target = {
      x: source.x + match.offset.x / PIXELS_PER_CELL,
      y: source.y + match.offset.y / PIXELS_PER_CELL,
    };
    return { source, target, weight: match.correlation ** 2 };
  });
}

/** Returns null when the matches show no displacement or no consistent one. */
function fitDisplacedGrid(grid: Grid, matches: Correspondence[]): Grid | null {
  const displacedCount = matches.filter(
    ({ source, target }) => getDistance(source, target) > MIN_DISPLACEMENT,
  ).length;
  const initialFit =
    displacedCount > matches.length / 2 &&
    fitHomography(matches, AFFINE_WEIGHT);
  if (!initialFit) {
    return null;
  }
  const inliers = matches.filter(
    ({ source, target }) =>
      getDistance(projectPoint(initialFit, source), target) < MAX_RESIDUAL,
  );
  const fit =
    inliers.length > matches.length / 2 &&
    fitHomography(inliers, AFFINE_WEIGHT);
  return fit ? transformGrid(grid, point => projectPoint(fit, point)) : null;
}

/** Follows a displacement of up to a third of a cell. */
function refineAlignment(
  input: AlignmentInput,
  initialGrid: Grid,
): Alignment & { detail: Detail } {
  let grid = initialGrid;
  for (let refinementCount = 0; ; refinementCount++) {
    const patch = sampleBoardPatch(input.pyramid, grid, NEAR_MARGIN);
    const detail = extractDetail(patch);
    const matches = matchBlocks(input, detail);
    const matchRatio = matches.length / input.blocks.length;
    const displacedGrid =
      refinementCount < MAX_REFINEMENT_COUNT && matchRatio >= FOUND_RATIO
        ? fitDisplacedGrid(grid, matches)
        : null;
    if (displacedGrid === null) {
      return {
        grid,
        patch: cropPatch(patch, NEAR_MARGIN),
        matchRatio,
        detail,
      };
    }
    grid = displacedGrid;
  }
}

/** The lines repeat with every cell, so only edges and stones reveal such a shift. */
function isShiftedByCell(
  { reference, blocks }: AlignmentInput,
  current: Detail,
): boolean {
  const getScore = (offset: Point): number =>
    blocks.reduce(
      (sum, block) => sum + correlateBlock(reference, current, block, offset),
      0,
    );
  const unshiftedScore = getScore({ x: 0, y: 0 });
  return CELL_SHIFTS.some(offset => getScore(offset) > unshiftedScore);
}

/** Moves `grid` to where the board looks like `referencePatch`; null when it is not near. */
export function alignGrid(
  pyramid: ImagePyramid,
  grid: Grid,
  referencePatch: Patch,
): Alignment | null {
  const reference = extractDetail(referencePatch);
  const input = { pyramid, reference, blocks: listBlocks(reference) };
  const nearAlignment = refineAlignment(input, grid);
  if (
    nearAlignment.matchRatio >= ALIGNED_RATIO &&
    !isShiftedByCell(input, nearAlignment.detail)
  ) {
    return nearAlignment;
  }
  const wideAlignment = refineAlignment(
    input,
    searchWideAlignment(input, grid),
  );
  return wideAlignment.matchRatio >= FOUND_RATIO ? wideAlignment : null;
}
