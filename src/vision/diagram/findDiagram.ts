import {
  MIN_REGION_SIZE,
  PROBLEM_BOARD_SIZE,
  type Point,
} from '../../types/board';
import { createGrid } from '../gridProjection';
import type { ImagePyramid } from '../imagePyramid';
import {
  countLines,
  SIDES,
  type Bounds,
  type GridSide,
} from '../latticeBounds';
import { clampLogit } from '../network/logits';
import { CurvedLattice } from './CurvedLattice';
import { growBounds, listSideProbes } from './growBounds';
import { readProbes } from './readProbes';
import { findSeeds, listSearchSites } from './seeds';
import type { Diagram } from './types';
import { isGoDiagram, isLineGrid } from './verification';

/** Bounds the time spent on images full of things that look like grids. */
const MAX_PROBED_POINT_COUNT = 400;
/** The ring around a rejected rectangle is probed too. */
const MIN_ATTEMPT_COST = 10;

function scoreEdge(
  lattice: CurvedLattice,
  bounds: Bounds,
  side: GridSide,
): number {
  const logits = listSideProbes(lattice, bounds, { side, distance: 0 }).map(
    ({ edgeLogits }) => clampLogit(edgeLogits[SIDES.indexOf(side)]),
  );
  return logits.reduce((sum, logit) => sum + logit) / logits.length;
}

function readBounds(lattice: CurvedLattice, bounds: Bounds): Diagram | null {
  const columnCount = countLines(bounds, 'left');
  const rowCount = countLines(bounds, 'top');
  if (
    Math.min(columnCount, rowCount) < MIN_REGION_SIZE ||
    Math.max(columnCount, rowCount) > PROBLEM_BOARD_SIZE
  ) {
    return null;
  }
  const toLatticePoint = ({ x, y }: Point): Point => ({
    x: bounds.left + x,
    y: bounds.top + y,
  });
  const probes = Array.from({ length: rowCount }, (_row, y) =>
    Array.from({ length: columnCount }, (_column, x) =>
      lattice.getProbe(toLatticePoint({ x, y }), bounds),
    ),
  );
  if (!isLineGrid(probes.flat())) {
    return null;
  }
  const [left, right, top, bottom] = SIDES.map(side =>
    scoreEdge(lattice, bounds, side),
  );
  const diagram = {
    grid: createGrid(
      point => lattice.fitFrame(toLatticePoint(point), bounds).origin,
      { columnCount, rowCount },
      lattice.pyramid,
    ),
    reading: readProbes(lattice.pyramid, probes),
    edgeScores: { left, right, top, bottom },
  };
  return isGoDiagram(diagram) ? diagram : null;
}

/** Finds and reads the diagram nearest to the center of the image. */
export function findDiagram(pyramid: ImagePyramid): Diagram | null {
  let probedPointCount = 0;
  for (const site of listSearchSites(pyramid)) {
    for (const seed of findSeeds(pyramid, site)) {
      const lattice = new CurvedLattice(pyramid, seed);
      const bounds = growBounds(lattice);
      const diagram = readBounds(lattice, bounds);
      probedPointCount +=
        MIN_ATTEMPT_COST +
        countLines(bounds, 'left') * countLines(bounds, 'top');
      if (diagram || probedPointCount > MAX_PROBED_POINT_COUNT) {
        return diagram;
      }
    }
  }
  return null;
}
