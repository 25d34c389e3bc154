import { MIN_REGION_SIZE, PROBLEM_BOARD_SIZE } from '../../types/board';
import { isInsideImage } from '../geometry';
import {
  countLines,
  listSidePoints,
  moveSide,
  SIDES,
  type Bounds,
  type GridSide,
} from '../latticeBounds';
import { clampLogit } from '../network/logits';
import type { CurvedLattice } from './CurvedLattice';
import type { PointProbe } from './probe';

/** Cancels the largest score that one visible point can add to its line. */
const OUTSIDE_POINT_PENALTY = 8;
/** Growth stops here, because no board has this many lines. */
const MAX_LINE_COUNT = PROBLEM_BOARD_SIZE + 2;

/** The probes of the outermost line on `side`, or of the line `distance` past it. */
export function listSideProbes(
  lattice: CurvedLattice,
  bounds: Bounds,
  { side, distance }: { side: GridSide; distance: 0 | 1 },
): PointProbe[] {
  return listSidePoints(moveSide(bounds, side, distance), side).map(point =>
    lattice.getProbe(point, bounds),
  );
}

/** Log-odds that the diagram has a line past `side`, judged from that line and the one before. */
function scoreExtension(
  lattice: CurvedLattice,
  bounds: Bounds,
  side: GridSide,
): number {
  const inner = listSideProbes(lattice, bounds, { side, distance: 0 });
  const outer = listSideProbes(lattice, bounds, { side, distance: 1 });
  return outer.reduce((score, { frame, presence }, index) => {
    if (!isInsideImage(lattice.pyramid, frame.origin)) {
      return score - OUTSIDE_POINT_PENALTY;
    }
    const endLogit = inner[index].endLogits[SIDES.indexOf(side)];
    return (
      score +
      clampLogit(Math.log(presence / (1 - presence))) -
      clampLogit(endLogit) * inner[index].presence
    );
  }, 0);
}

/** Removes lines that were accepted on a short stretch and fail on their full length. */
function trimBounds(lattice: CurvedLattice, bounds: Bounds): Bounds {
  const [lowestScoring] = SIDES.filter(side => countLines(bounds, side) > 1)
    .map(side => {
      const trimmed = moveSide(bounds, side, -1);
      return { trimmed, score: scoreExtension(lattice, trimmed, side) };
    })
    .sort((first, second) => first.score - second.score);
  return lowestScoring?.score < 0
    ? trimBounds(lattice, lowestScoring.trimmed)
    : bounds;
}

/** The fraction of the line on `side` that is outside the image; 0 when the grid ends there. */
function getCutOffRatio(
  lattice: CurvedLattice,
  bounds: Bounds,
  side: GridSide,
): number {
  const probes = listSideProbes(lattice, bounds, { side, distance: 0 });
  const visibleProbes = probes.filter(({ frame }) =>
    isInsideImage(lattice.pyramid, frame.origin),
  );
  const endScore = visibleProbes.reduce(
    (sum, { endLogits }) => sum + clampLogit(endLogits[SIDES.indexOf(side)]),
    0,
  );
  return endScore > 0 ? 0 : 1 - visibleProbes.length / probes.length;
}

/** Where a grid runs out of the image at an angle, keeps only the lines that are wholly visible. */
function cropBounds(lattice: CurvedLattice, bounds: Bounds): Bounds {
  const ratios = SIDES.map(side =>
    countLines(bounds, side) > MIN_REGION_SIZE
      ? getCutOffRatio(lattice, bounds, side)
      : 0,
  );
  const maxRatio = Math.max(...ratios);
  return maxRatio > 0
    ? cropBounds(lattice, moveSide(bounds, SIDES[ratios.indexOf(maxRatio)], -1))
    : bounds;
}

/**
 * Grows a rectangle from the seed, one whole line at a time, the highest-scoring
 * line first. A flood fill as in `Lattice` would leak into captions and
 * neighboring diagrams, and no standard size would limit it.
 */
export function growBounds(lattice: CurvedLattice): Bounds {
  let bounds = { left: 0, right: 0, top: 0, bottom: 0 };
  while (SIDES.every(side => countLines(bounds, side) < MAX_LINE_COUNT)) {
    const current = bounds;
    const scores = SIDES.map(side => scoreExtension(lattice, current, side));
    const bestScore = Math.max(...scores);
    if (!(bestScore > 0)) {
      break;
    }
    bounds = moveSide(bounds, SIDES[scores.indexOf(bestScore)], 1);
  }
  return cropBounds(lattice, trimBounds(lattice, bounds));
}
