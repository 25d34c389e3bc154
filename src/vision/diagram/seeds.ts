import type { Point } from '../../types/board';
import type { ImagePyramid } from '../imagePyramid';
import {
  createSquareFrame,
  getAxisSine,
  orientFrame,
  type LocalFrame,
} from '../localFrame';
import { selectSeeds } from '../seedSelection';
import { estimateFrame } from './networks';

/** Candidates that share a location and differ in scale or angle. */
interface SearchSite {
  location: Point;
  candidates: LocalFrame[];
}

const MIN_CELL_SIZE = 9;
/** The smallest diagram spans about this many cells. */
const MIN_CELL_COUNT = 3;
/** The frame model corrects scale errors of half this step. */
const SCALE_STEP = 1.5;
/** Sites form a square of this many steps on each side of the center. */
const SITE_RADIUS = 3;
/** As a fraction of the image's width or height. */
const SITE_SPACING = 0.115;
/** Candidates closer than this many cells sample nearly the same patch. */
const MIN_CANDIDATE_DISTANCE = 0.8;

const MIN_CANDIDATE_LOGIT = -1.5;
/** A line and a diagonal of the cells also span the lattice, at a sine of 0.71. */
const MIN_AXIS_SINE = 0.85;
const MAX_CANDIDATE_COUNT = 2;

function listLocations({ width, height }: ImagePyramid): Point[] {
  const offsets: Point[] = [];
  for (let row = -SITE_RADIUS; row <= SITE_RADIUS; row++) {
    for (let column = -SITE_RADIUS; column <= SITE_RADIUS; column++) {
      offsets.push({
        x: column * SITE_SPACING * width,
        y: row * SITE_SPACING * height,
      });
    }
  }
  return offsets
    .sort(
      (first, second) =>
        Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y),
    )
    .map(({ x, y }) => ({ x: width / 2 + x, y: height / 2 + y }));
}

/**
 * Lists where to look for a grid, from the center of the image outward. Every
 * scale is tried, because 2 or 3 lines have no period for `proposeFrames` to find.
 */
export function listSearchSites(pyramid: ImagePyramid): SearchSite[] {
  const sites = listLocations(pyramid).map(
    (location): SearchSite => ({ location, candidates: [] }),
  );
  const maxCellSize = Math.min(pyramid.width, pyramid.height) / MIN_CELL_COUNT;
  for (
    let size = MIN_CELL_SIZE;
    size < maxCellSize * SCALE_STEP;
    size *= SCALE_STEP
  ) {
    const visited: Point[] = [];
    for (const { location, candidates } of sites) {
      const isNear = ({ x, y }: Point): boolean =>
        Math.hypot(x - location.x, y - location.y) <
        MIN_CANDIDATE_DISTANCE * size;
      if (!visited.some(isNear)) {
        visited.push(location);
        candidates.push(createSquareFrame(location, size, 0));
      }
    }
  }
  // A page held diagonally is rare, so only the center is searched for one.
  const [{ location, candidates }] = sites;
  const diagonalCandidates = candidates.map(({ xAxis }) =>
    createSquareFrame(location, xAxis.x, Math.PI / 4),
  );
  candidates.push(...diagonalCandidates);
  return sites;
}

/** Returns the frames of grid points near `site`, in descending order of logit. */
export function findSeeds(
  pyramid: ImagePyramid,
  site: SearchSite,
): LocalFrame[] {
  return selectSeeds(site.candidates, {
    estimateFrame: frame => estimateFrame(pyramid, frame),
    maxCandidateCount: MAX_CANDIDATE_COUNT,
    minCandidateLogit: MIN_CANDIDATE_LOGIT,
  })
    .filter(frame => getAxisSine(frame) > MIN_AXIS_SINE)
    .map(orientFrame);
}
