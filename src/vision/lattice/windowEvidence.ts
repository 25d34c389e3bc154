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
  /** On the fullest of the four lines just outside the window. */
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
  const outsideLines = sides.map((points, sideIndex) =>
    points.map(point => addPoints(point, DIRECTIONS[sideIndex])),
  );
  return {
    size,
    insideShare: matches.length / size ** 2,
    fitShare: countInliers(matches) / size ** 2,
    sideShare: Math.min(...sides.map(getMatchShare)),
    outsideShare: Math.max(...outsideLines.map(getMatchShare)),
    edgeLogits: sides.map(getEdgeLogit).sort((first, second) => first - second),
  };
}

export function isPlausibleBoard(e: WindowEvidence): boolean {
  return (
    e.insideShare >= 0.7 &&
    e.sideShare >= 0.25 &&
    e.outsideShare <= 0.7 &&
    e.edgeLogits[2] > 0 &&
    e.edgeLogits[0] > -1.5
  );
}

export function isCertainBoard(e: WindowEvidence): boolean {
  return (
    e.insideShare >= 0.9 &&
    e.sideShare >= 0.6 &&
    e.outsideShare <= 0.4 &&
    e.edgeLogits[0] > 0.5
  );
}

export function scoreEvidence({
  size,
  fitShare,
  edgeLogits,
}: WindowEvidence): number {
  return (
    size * size * fitShare + (size * edgeLogits.reduce((a, b) => a + b)) / 4
  );
}
