import type { Point } from '../../types/board';
import type { ImagePyramid } from '../imagePyramid';
import { getCellArea, getLocalFrame, type Projection } from '../patchSampler';
import { listSides, selectWindow, type BoardWindow } from './boardWindow';
import { fitProjection } from './fitProjection';
import { addPoints, Lattice, type LatticeNode } from './Lattice';
import { DIRECTIONS, type Locator } from './locator';
import { findSeed, listSearchAreas } from './seeds';

export interface BoardLocation {
  size: number;
  project: Projection;
}

const MIN_MATCH_COUNT = 25;
const MAX_PROBE_COUNT = 2000;
const MAX_WINDOW_ROUND_COUNT = 3;
/** A point that failed is probed again when the fit has moved it by this many cells. */
const REPROBE_DISTANCE = 0.15;

/** Shares of matched points: in the window, on each of its sides, and just outside each side. */
const MIN_INSIDE_SHARE = 0.7;
const MIN_SIDE_SHARE = 0.3;
const MAX_OUTSIDE_SHARE = 0.6;

/** The matches inside `boardWindow`, in its own coordinates. */
function listWindowMatches(
  lattice: Lattice,
  { left, top, size }: BoardWindow,
): LatticeNode[] {
  return lattice
    .listMatches()
    .map(node => ({
      ...node,
      source: addPoints(node.source, { x: -left, y: -top }),
    }))
    .filter(
      ({ source: { x, y } }) => Math.min(x, y) >= 0 && Math.max(x, y) < size,
    );
}

function fitWindow(
  lattice: Lattice,
  boardWindow: BoardWindow,
): Projection | null {
  const { size } = boardWindow;
  return fitProjection(listWindowMatches(lattice, boardWindow), {
    columnCount: size,
    rowCount: size,
  });
}

/** Probes the points in and around `boardWindow` that the flood fill missed or mislocated. */
function completeWindow(
  lattice: Lattice,
  { left, top, size }: BoardWindow,
  project: Projection,
): number {
  let newMatchCount = 0;
  for (let y = -1; y <= size; y++) {
    for (let x = -1; x <= size; x++) {
      const point = { x: left + x, y: top + y };
      const node = lattice.getNode(point);
      if (node?.isMatch) {
        continue;
      }
      const frame = getLocalFrame(project, { x, y });
      const distance = node
        ? Math.hypot(
            node.origin.x - frame.origin.x,
            node.origin.y - frame.origin.y,
          )
        : Infinity;
      if (distance ** 2 > REPROBE_DISTANCE ** 2 * getCellArea(frame)) {
        newMatchCount += Number(lattice.probePoint(point, frame).isMatch);
      }
    }
  }
  return newMatchCount;
}

/** Whether the lattice fills `boardWindow` and ends at its sides, unlike graph paper or tiles. */
function isBoard(lattice: Lattice, boardWindow: BoardWindow): boolean {
  const getMatchShare = (points: Point[]): number =>
    points.filter(point => lattice.getNode(point)?.isMatch).length /
    points.length;
  const insideCount = listWindowMatches(lattice, boardWindow).length;
  return (
    insideCount >= MIN_INSIDE_SHARE * boardWindow.size ** 2 &&
    listSides(boardWindow).every((points, sideIndex) => {
      const outsidePoints = points.map(point =>
        addPoints(point, DIRECTIONS[sideIndex]),
      );
      return (
        getMatchShare(points) >= MIN_SIDE_SHARE &&
        getMatchShare(outsidePoints) <= MAX_OUTSIDE_SHARE
      );
    })
  );
}

function locateWindow(lattice: Lattice): BoardLocation | null {
  let boardWindow = selectWindow(lattice);
  let project = fitWindow(lattice, boardWindow);
  for (let round = 0; project && round < MAX_WINDOW_ROUND_COUNT; round++) {
    if (completeWindow(lattice, boardWindow, project) === 0) {
      break;
    }
    boardWindow = selectWindow(lattice);
    project = fitWindow(lattice, boardWindow);
  }
  return project && isBoard(lattice, boardWindow)
    ? { size: boardWindow.size, project }
    : null;
}

/** Grows a lattice from one seed after another until one is a 9×9, 13×13 or 19×19 board. */
export function findBoard(
  pyramid: ImagePyramid,
  locate: Locator,
): BoardLocation | null {
  let probeCount = 0;
  for (const area of listSearchAreas(pyramid)) {
    const seed = findSeed(pyramid, locate, area);
    if (!seed) {
      continue;
    }
    const lattice = new Lattice(locate, seed);
    const location =
      lattice.listMatches().length >= MIN_MATCH_COUNT
        ? locateWindow(lattice)
        : null;
    probeCount += lattice.nodeCount;
    if (location || probeCount > MAX_PROBE_COUNT) {
      return location;
    }
  }
  return null;
}
