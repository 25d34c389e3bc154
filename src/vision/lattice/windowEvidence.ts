import {
  listSidePoints,
  moveSide,
  SIDES,
  type GridSide,
} from '../latticeBounds';
import {
  getWindowBounds,
  listWindowMatches,
  sumEdgeLogits,
  type BoardWindow,
} from './boardWindow';
import { countInliers } from './fitProjection';
import type { Lattice } from './Lattice';

/** How much a window looks like a whole board. Ratios are of matched points. */
export interface WindowEvidence {
  size: number;
  insideRatio: number;
  /** As `insideRatio`, but a match counts less the further it is from one homography. */
  fitRatio: number;
  /** On the emptiest of the four sides. */
  sideRatio: number;
  /** On the side where the lattice best continues for 2 lines. One line may be prisoners or lettering. */
  outsideRatio: number;
  /** The mean log-odds that the board ends at each side, in ascending order. */
  edgeLogits: number[];
}

export function measureEvidence(
  lattice: Lattice,
  boardWindow: BoardWindow,
): WindowEvidence {
  const { size } = boardWindow;
  const matches = listWindowMatches(lattice, boardWindow);
  const bounds = getWindowBounds(boardWindow);
  const getMatchRatio = (side: GridSide, distance: number): number =>
    listSidePoints(moveSide(bounds, side, distance), side).filter(
      point => lattice.getNode(point)?.isMatch,
    ).length / size;
  const getOutsideRatio = (side: GridSide): number =>
    Math.min(getMatchRatio(side, 1), getMatchRatio(side, 2));
  return {
    size,
    insideRatio: matches.length / size ** 2,
    fitRatio: countInliers(matches) / size ** 2,
    sideRatio: Math.min(...SIDES.map(side => getMatchRatio(side, 0))),
    outsideRatio: Math.max(...SIDES.map(getOutsideRatio)),
    edgeLogits: sumEdgeLogits(lattice, boardWindow)
      .map(sum => sum / size)
      .sort((first, second) => first - second),
  };
}
