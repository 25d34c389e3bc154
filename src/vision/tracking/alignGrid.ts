import type { Point } from '../../types/board';
import type { Grid, GridCorners } from '../../types/image';
import {
  createGridProjection,
  fitHomography,
  listCornerPoints,
  projectPoint,
  type Correspondence,
} from '../homography';
import type { ImagePyramid } from '../imagePyramid';
import type { Patch } from '../patchSampler';
import {
  correlateBlock,
  extractDetail,
  findNearestPeak,
  listBlocks,
  type Block,
  type Detail,
} from './blockMatching';
import {
  cropPatch,
  PIXELS_PER_CELL,
  sampleBoardPatch,
  toGridCoordinate,
} from './boardPatch';

const MIN_CORRELATION = 0.55;
const MAX_PEAK_DISTANCE = 2;
const NEAR_MARGIN = PIXELS_PER_CELL;
/** A bump is searched for within this many pixels and radians. */
const WIDE_MARGIN = 2 * PIXELS_PER_CELL;
const MAX_ROTATION = 0.1;
const ROTATION_STEP = 0.02;
/** Shares of matching blocks: below the first, a bump is searched for; below the second, the board is lost. */
const ALIGNED_SHARE = 0.5;
const FOUND_SHARE = 0.3;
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
  matchedShare: number;
}

interface Scene {
  pyramid: ImagePyramid;
  reference: Detail;
  blocks: Block[];
}

function getBlockCenter({ left, top, side }: Block): Point {
  return {
    x: toGridCoordinate(left + side / 2),
    y: toGridCoordinate(top + side / 2),
  };
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Applies `transform`, which is in grid coordinates, to the corners of `grid`. */
function moveGrid(grid: Grid, transform: (point: Point) => Point): Grid {
  const project = createGridProjection(grid);
  const corners = listCornerPoints(grid).map(point =>
    project(transform(point)),
  );
  return { ...grid, corners: corners as GridCorners };
}

function matchBlocks(
  { reference, blocks }: Scene,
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
  const roughFit =
    displacedCount > matches.length / 2 &&
    fitHomography(matches, AFFINE_WEIGHT);
  if (!roughFit) {
    return null;
  }
  const inliers = matches.filter(
    ({ source, target }) =>
      getDistance(projectPoint(roughFit, source), target) < MAX_RESIDUAL,
  );
  const fit =
    inliers.length > matches.length / 2 &&
    fitHomography(inliers, AFFINE_WEIGHT);
  return fit ? moveGrid(grid, point => projectPoint(fit, point)) : null;
}

/** Follows a displacement of up to a third of a cell. */
function refineAlignment(
  scene: Scene,
  start: Grid,
): Alignment & { detail: Detail } {
  let grid = start;
  for (let count = 0; ; count++) {
    const patch = sampleBoardPatch(scene.pyramid, grid, NEAR_MARGIN);
    const detail = extractDetail(patch);
    const matches = matchBlocks(scene, detail);
    const matchedShare = matches.length / scene.blocks.length;
    const displacedGrid =
      count < MAX_REFINEMENT_COUNT && matchedShare >= FOUND_SHARE
        ? fitDisplacedGrid(grid, matches)
        : null;
    if (displacedGrid === null) {
      return {
        grid,
        patch: cropPatch(patch, NEAR_MARGIN),
        matchedShare,
        detail,
      };
    }
    grid = displacedGrid;
  }
}

/** The lines repeat with every cell, so only edges and stones reveal such a shift. */
function isShiftedByCell(
  { reference, blocks }: Scene,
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

/** Finds the shift and rotation of `grid` on which most blocks agree. */
function searchBump({ pyramid, reference, blocks }: Scene, grid: Grid): Grid {
  const current = extractDetail(sampleBoardPatch(pyramid, grid, WIDE_MARGIN));
  const side = 2 * WIDE_MARGIN + 1;
  const offsets = Array.from({ length: side * side }, (_, index) => ({
    x: (index % side) - WIDE_MARGIN,
    y: Math.floor(index / side) - WIDE_MARGIN,
  }));
  const correlations = blocks.map(block =>
    offsets.map(offset => correlateBlock(reference, current, block, offset)),
  );
  const center = (grid.columnCount - 1) / 2;
  const rotate = ({ x, y }: Point, angle: number): Point => ({
    x: center + (x - center) * Math.cos(angle) - (y - center) * Math.sin(angle),
    y: center + (x - center) * Math.sin(angle) + (y - center) * Math.cos(angle),
  });

  let best = { score: -Infinity, angle: 0, offset: { x: 0, y: 0 } };
  for (
    let angle = -MAX_ROTATION;
    angle <= MAX_ROTATION;
    angle += ROTATION_STEP
  ) {
    const scores = new Float32Array(offsets.length);
    blocks.forEach((block, blockIndex) => {
      const source = getBlockCenter(block);
      const target = rotate(source, angle);
      const deltaX = Math.round((target.x - source.x) * PIXELS_PER_CELL);
      const deltaY = Math.round((target.y - source.y) * PIXELS_PER_CELL);
      offsets.forEach(({ x, y }, index) => {
        if (
          Math.max(Math.abs(x + deltaX), Math.abs(y + deltaY)) <= WIDE_MARGIN
        ) {
          scores[index] +=
            correlations[blockIndex][index + deltaY * side + deltaX];
        }
      });
    });
    const score = Math.max(...scores);
    if (score > best.score) {
      best = { score, angle, offset: offsets[scores.indexOf(score)] };
    }
  }
  return moveGrid(grid, point => {
    const { x, y } = rotate(point, best.angle);
    return {
      x: x + best.offset.x / PIXELS_PER_CELL,
      y: y + best.offset.y / PIXELS_PER_CELL,
    };
  });
}

/** Moves `grid` to where the board looks like `referencePatch`; null when it is not near. */
export function alignGrid(
  pyramid: ImagePyramid,
  grid: Grid,
  referencePatch: Patch,
): Alignment | null {
  const reference = extractDetail(referencePatch);
  const scene = { pyramid, reference, blocks: listBlocks(reference) };
  const near = refineAlignment(scene, grid);
  if (
    near.matchedShare >= ALIGNED_SHARE &&
    !isShiftedByCell(scene, near.detail)
  ) {
    return near;
  }
  const far = refineAlignment(scene, searchBump(scene, grid));
  return far.matchedShare >= FOUND_SHARE ? far : null;
}
