import type { Point } from '../../types/board';
import {
  listSides,
  listWindowMatches,
  sumEdgeLogits,
  type BoardWindow,
} from './boardWindow';
import { countInliers } from './fitProjection';
import { addPoints, type Lattice } from './Lattice';
import { DIRECTIONS } from './locator';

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
  const sides = listSides(boardWindow);
  const getMatchRatio = (points: Point[]): number =>
    points.filter(point => lattice.getNode(point)?.isMatch).length /
    points.length;
  const getOutsideRatio = (points: Point[], sideIndex: number): number => {
    const stepOutward = (point: Point): Point =>
      addPoints(point, DIRECTIONS[sideIndex]);
    const firstLine = points.map(stepOutward);
    return Math.min(
      getMatchRatio(firstLine),
      getMatchRatio(firstLine.map(stepOutward)),
    );
  };
  return {
    size,
    insideRatio: matches.length / size ** 2,
    fitRatio: countInliers(matches) / size ** 2,
    sideRatio: Math.min(...sides.map(getMatchRatio)),
    outsideRatio: Math.max(...sides.map(getOutsideRatio)),
    edgeLogits: sumEdgeLogits(lattice, boardWindow)
      .map(sum => sum / size)
      .sort((first, second) => first - second),
  };
}
