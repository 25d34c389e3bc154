import type { Point } from '../../types/board';
import {
  clampLogit,
  listSides,
  listWindowMatches,
  type BoardWindow,
} from './boardWindow';
import { countInliers } from './fitProjection';
import { addPoints, type Lattice } from './Lattice';
import { DIRECTIONS } from './locator';

/** How much a window looks like a whole board. Shares are of matched points. */
export interface WindowEvidence {
  size: number;
  insideShare: number;
  /** As `insideShare`, but a match counts less the further it is from one homography. */
  fitShare: number;
  /** On the emptiest of the four sides. */
  sideShare: number;
  /** On the side where the lattice best continues for 2 lines. One line may be prisoners or lettering. */
  outsideShare: number;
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
  const getMatchShare = (points: Point[]): number =>
    points.filter(point => lattice.getNode(point)?.isMatch).length /
    points.length;
  const getEdgeLogit = (points: Point[], sideIndex: number): number =>
    points.reduce((sum, point) => {
      const node = lattice.getNode(point);
      return (
        sum + (node?.isMatch ? clampLogit(node.probe.edgeLogits[sideIndex]) : 0)
      );
    }, 0) / points.length;
  const getOutsideShare = (points: Point[], sideIndex: number): number => {
    const stepOutward = (point: Point): Point =>
      addPoints(point, DIRECTIONS[sideIndex]);
    const firstLine = points.map(stepOutward);
    return Math.min(
      getMatchShare(firstLine),
      getMatchShare(firstLine.map(stepOutward)),
    );
  };
  return {
    size,
    insideShare: matches.length / size ** 2,
    fitShare: countInliers(matches) / size ** 2,
    sideShare: Math.min(...sides.map(getMatchShare)),
    outsideShare: Math.max(...sides.map(getOutsideShare)),
    edgeLogits: sides.map(getEdgeLogit).sort((first, second) => first - second),
  };
}
