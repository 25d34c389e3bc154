import { getDistance } from '../../go/board';
import { getCellArea, getLocalFrame, type Projection } from '../localFrame';
import {
  listWindowMatches,
  selectWindow,
  type BoardWindow,
} from './boardWindow';
import { fitProjection } from './fitProjection';
import type { Lattice } from './Lattice';
import { measureEvidence, type WindowEvidence } from './windowEvidence';

export interface BoardLocation {
  size: number;
  projectToPixels: Projection;
  evidence: WindowEvidence;
}

const MIN_MATCH_COUNT = 25;
const MAX_WINDOW_ROUND_COUNT = 3;
/** A point is probed again when the fit has moved it by this many cells. */
const REPROBE_DISTANCE = 0.2;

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

/** Probes the points in and around `boardWindow` that the flood fill missed or mislocated; returns how many match. */
function completeWindow(
  lattice: Lattice,
  { left, top, size }: BoardWindow,
  projectToPixels: Projection,
): number {
  let newMatchCount = 0;
  for (let y = -1; y <= size; y++) {
    for (let x = -1; x <= size; x++) {
      const point = { x: left + x, y: top + y };
      const node = lattice.getNode(point);
      const frame = getLocalFrame(projectToPixels, { x, y });
      const distance = node ? getDistance(node.origin, frame.origin) : Infinity;
      if (distance ** 2 > REPROBE_DISTANCE ** 2 * getCellArea(frame)) {
        newMatchCount += Number(lattice.probePoint(point, frame).isMatch);
      }
    }
  }
  return newMatchCount;
}

/** Alternates between choosing the board's window in `lattice` and probing it with the better fit. */
export function locateWindow(lattice: Lattice): BoardLocation | null {
  if (lattice.listMatches().length < MIN_MATCH_COUNT) {
    return null;
  }
  let boardWindow = selectWindow(lattice);
  let projectToPixels = fitWindow(lattice, boardWindow);
  for (
    let round = 0;
    projectToPixels && round < MAX_WINDOW_ROUND_COUNT;
    round++
  ) {
    if (completeWindow(lattice, boardWindow, projectToPixels) === 0) {
      break;
    }
    boardWindow = selectWindow(lattice);
    projectToPixels = fitWindow(lattice, boardWindow);
  }
  return (
    projectToPixels && {
      size: boardWindow.size,
      projectToPixels,
      evidence: measureEvidence(lattice, boardWindow),
    }
  );
}
