import { BOARD_SIZES } from '../../types/board';
import type { WindowEvidence } from './windowEvidence';

/** Lower bounds for the fields of `WindowEvidence`. */
interface Thresholds {
  insideRatio: number;
  fitRatio: number;
  sideRatio: number;
  edgeLogits: readonly number[];
}

const MAX_OUTSIDE_RATIO = 0.6;
const MIN_CLEAR_EDGE_LOGIT = 1;

/** Prisoners or lettering beside the grid may hide two of its edges. */
const PLAUSIBLE_THRESHOLDS: Thresholds = {
  insideRatio: 0.7,
  fitRatio: 0.52,
  sideRatio: 0.2,
  edgeLogits: [-Infinity, -2, 1, 1],
};

/** Sudoku, chess, othello and xiangqi have about 9 lines, so that size must show every edge. */
const PLAUSIBLE_9X9_THRESHOLDS: Thresholds = {
  insideRatio: 0.78,
  fitRatio: 0.72,
  sideRatio: 0.3,
  edgeLogits: [0.5, 1, 1, 1],
};

const CERTAIN_THRESHOLDS: Thresholds = {
  insideRatio: 0.9,
  fitRatio: 0.72,
  sideRatio: 0.45,
  edgeLogits: [-1, 0, 1, 1],
};

function meetsThresholds(
  evidence: WindowEvidence,
  thresholds: Thresholds,
): boolean {
  return (
    evidence.insideRatio >= thresholds.insideRatio &&
    evidence.fitRatio >= thresholds.fitRatio &&
    evidence.sideRatio >= thresholds.sideRatio &&
    evidence.outsideRatio <= MAX_OUTSIDE_RATIO &&
    evidence.edgeLogits.every(
      (logit, index) => logit >= thresholds.edgeLogits[index],
    )
  );
}

/** Whether the lattice fills the window and ends at its sides, unlike graph paper or tiles. */
export function isPlausibleBoard(evidence: WindowEvidence): boolean {
  return meetsThresholds(
    evidence,
    evidence.size === BOARD_SIZES[0]
      ? PLAUSIBLE_9X9_THRESHOLDS
      : PLAUSIBLE_THRESHOLDS,
  );
}

/** Whether another seed is unlikely to give a better window. */
export function isCertainBoard(evidence: WindowEvidence): boolean {
  return (
    isPlausibleBoard(evidence) && meetsThresholds(evidence, CERTAIN_THRESHOLDS)
  );
}

export function hasClearEdges({ edgeLogits }: WindowEvidence): boolean {
  return edgeLogits.every(logit => logit >= MIN_CLEAR_EDGE_LOGIT);
}

/** Ranks plausible windows: about the number of points that each explains. */
export function scoreEvidence({
  size,
  fitRatio,
  edgeLogits,
}: WindowEvidence): number {
  const meanEdgeLogit =
    edgeLogits.reduce((sum, logit) => sum + logit) / edgeLogits.length;
  return size * (size * fitRatio + meanEdgeLogit);
}
