import { BOARD_SIZES } from '../../types/board';
import { subtractPoints } from '../geometry';
import { listSidePoints, SIDES, type Bounds } from '../latticeBounds';
import { clampLogit } from '../network/logits';
import type { Lattice, LatticeNode } from './Lattice';

/** A square of lattice points that may be the board. */
export interface BoardWindow {
  left: number;
  top: number;
  size: number;
}

/** The flood fill stops at points that are off the board, but also at hands and glare. */
const UNPROBED_LOGIT = -1;
const EDGE_WEIGHT = 0.5;
/** Edges are scored for this many of the windows with the best interiors. */
const MAX_CANDIDATE_COUNT = 6;

export function getWindowBounds({ left, top, size }: BoardWindow): Bounds {
  return { left, right: left + size - 1, top, bottom: top + size - 1 };
}

/** The matches inside `boardWindow`, in its own coordinates. */
export function listWindowMatches(
  lattice: Lattice,
  { left, top, size }: BoardWindow,
): LatticeNode[] {
  return lattice
    .listMatches()
    .map(node => ({
      ...node,
      source: subtractPoints(node.source, { x: left, y: top }),
    }))
    .filter(
      ({ source: { x, y } }) => Math.min(x, y) >= 0 && Math.max(x, y) < size,
    );
}

/** For each of `SIDES`, the summed log-odds that the board ends at that side of `boardWindow`. */
export function sumEdgeLogits(
  lattice: Lattice,
  boardWindow: BoardWindow,
): number[] {
  const bounds = getWindowBounds(boardWindow);
  return SIDES.map((side, sideIndex) =>
    listSidePoints(bounds, side).reduce((sum, point) => {
      const node = lattice.getNode(point);
      return (
        sum + (node?.isMatch ? clampLogit(node.probe.edgeLogits[sideIndex]) : 0)
      );
    }, 0),
  );
}

/** Returns a function that sums the lattice log-odds inside a window, from a summed-area table. */
function createAreaScorer(
  lattice: Lattice,
  { left, top, size }: BoardWindow,
): (boardWindow: BoardWindow) => number {
  const stride = size + 1;
  const sums = new Float64Array(stride * stride);
  for (let y = 0; y < size; y++) {
    let rowSum = 0;
    for (let x = 0; x < size; x++) {
      const node = lattice.getNode({ x: left + x, y: top + y });
      rowSum += node ? clampLogit(node.probe.latticeLogit) : UNPROBED_LOGIT;
      sums[(y + 1) * stride + x + 1] = sums[y * stride + x + 1] + rowSum;
    }
  }
  return boardWindow => {
    const upper = (boardWindow.top - top) * stride + boardWindow.left - left;
    const lower = upper + boardWindow.size * stride;
    const width = boardWindow.size;
    return (
      sums[lower + width] - sums[lower] - sums[upper + width] + sums[upper]
    );
  };
}

/** The most likely window of a standard size that holds the seed, at (0, 0). */
export function selectWindow(lattice: Lattice): BoardWindow {
  const maxOffset = Math.max(...BOARD_SIZES) - 1;
  const scoreArea = createAreaScorer(lattice, {
    left: -maxOffset,
    top: -maxOffset,
    size: 2 * maxOffset + 1,
  });
  const candidates = BOARD_SIZES.flatMap(size =>
    Array.from({ length: size * size }, (_, index) => {
      const boardWindow = {
        left: -(index % size),
        top: -Math.floor(index / size),
        size,
      };
      return { boardWindow, score: scoreArea(boardWindow) };
    }),
  );
  const [best] = candidates
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ boardWindow, score }) => ({
      boardWindow,
      score: sumEdgeLogits(lattice, boardWindow).reduce(
        (sum, logit) => sum + EDGE_WEIGHT * logit,
        score,
      ),
    }))
    .sort((first, second) => second.score - first.score);
  return best.boardWindow;
}
