import {
  MIN_REGION_SIZE,
  PROBLEM_BOARD_SIZE,
  type Point,
} from '../../types/board';
import { clampLogit } from '../lattice/boardWindow';
import { DIRECTIONS } from '../lattice/locator';
import type { CurvedLattice } from './CurvedLattice';
import { isInsideImage } from './modelInput';
import type { PointProbe } from './probe';
import { SIDES, type Bounds, type Side } from './types';

/** Cancels the largest score that one visible point can add to its line. */
const OUTSIDE_POINT_PENALTY = 8;
/** Growth stops here, because no board has this many lines. */
const MAX_LINE_COUNT = PROBLEM_BOARD_SIZE + 2;

export function countLines(bounds: Bounds, side: Side): number {
  return side === 'left' || side === 'right'
    ? bounds.right - bounds.left + 1
    : bounds.bottom - bounds.top + 1;
}

/** Moves `side` outward by `distance` lines. */
function moveSide(bounds: Bounds, side: Side, distance: number): Bounds {
  const { x, y } = DIRECTIONS[SIDES.indexOf(side)];
  return { ...bounds, [side]: bounds[side] + (x + y) * distance };
}

function listSidePoints(bounds: Bounds, side: Side): Point[] {
  const isVertical = side === 'left' || side === 'right';
  const length = countLines(bounds, isVertical ? 'top' : 'left');
  return Array.from({ length }, (_, index) =>
    isVertical
      ? { x: bounds[side], y: bounds.top + index }
      : { x: bounds.left + index, y: bounds[side] },
  );
}

/** The probes of the outermost line on `side`, or of the line `distance` past it. */
export function listSideProbes(
  lattice: CurvedLattice,
  bounds: Bounds,
  { side, distance }: { side: Side; distance: 0 | 1 },
): PointProbe[] {
  return listSidePoints(moveSide(bounds, side, distance), side).map(point =>
    lattice.getProbe(point, bounds),
  );
}

/** Log-odds that the diagram has a line past `side`, judged from that line and the one before. */
function scoreExtension(
  lattice: CurvedLattice,
  bounds: Bounds,
  side: Side,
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
  const [weakest] = SIDES.filter(side => countLines(bounds, side) > 1)
    .map(side => {
      const trimmed = moveSide(bounds, side, -1);
      return { trimmed, score: scoreExtension(lattice, trimmed, side) };
    })
    .sort((first, second) => first.score - second.score);
  return weakest?.score < 0 ? trimBounds(lattice, weakest.trimmed) : bounds;
}

/** The fraction of the line on `side` that is outside the image; 0 when the grid ends there. */
function getCutOffRatio(
  lattice: CurvedLattice,
  bounds: Bounds,
  side: Side,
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

/** Grows a rectangle from the seed, one whole line at a time, the highest-scoring line first. */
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
