import { BOARD_SIZES } from '../../types/board';
import type { WindowEvidence } from './windowEvidence';

/** Lower bounds for the fields of `WindowEvidence`. */
interface Requirement {
  insideShare: number;
  fitShare: number;
  sideShare: number;
  edgeLogits: readonly number[];
}

const MAX_OUTSIDE_SHARE = 0.6;

/** Prisoners or lettering beside the grid may hide two of its edges. */
const PLAUSIBLE: Requirement = {
  insideShare: 0.7,
  fitShare: 0.52,
  sideShare: 0.2,
  edgeLogits: [-Infinity, -2, 1, 1],
};

/** Sudoku, chess, othello and xiangqi have about 9 lines, so that size must show every edge. */
const PLAUSIBLE_SMALLEST: Requirement = {
  insideShare: 0.7,
  fitShare: 0.66,
  sideShare: 0.3,
  edgeLogits: [0, 1, 1, 1],
};

const CONCLUSIVE: Requirement = {
  insideShare: 0.9,
  fitShare: 0.72,
  sideShare: 0.45,
  edgeLogits: [-1, 0, 1, 1],
};

function meetsRequirement(
  evidence: WindowEvidence,
  requirement: Requirement,
): boolean {
  return (
    evidence.insideShare >= requirement.insideShare &&
    evidence.fitShare >= requirement.fitShare &&
    evidence.sideShare >= requirement.sideShare &&
    evidence.outsideShare <= MAX_OUTSIDE_SHARE &&
    evidence.edgeLogits.every(
      (logit, index) => logit >= requirement.edgeLogits[index],
    )
  );
}

/** Whether the lattice fills the window and ends at its sides, unlike graph paper or tiles. */
export function isPlausibleBoard(evidence: WindowEvidence): boolean {
  return meetsRequirement(
    evidence,
    evidence.size === BOARD_SIZES[0] ? PLAUSIBLE_SMALLEST : PLAUSIBLE,
  );
}

/** Whether another seed is unlikely to give a better window. */
export function isCertainBoard(evidence: WindowEvidence): boolean {
  return isPlausibleBoard(evidence) && meetsRequirement(evidence, CONCLUSIVE);
}

/** Ranks plausible windows: about the number of points that each explains. */
export function scoreEvidence({
  size,
  fitShare,
  edgeLogits,
}: WindowEvidence): number {
  const meanEdgeLogit =
    edgeLogits.reduce((sum, logit) => sum + logit) / edgeLogits.length;
  return size * (size * fitShare + meanEdgeLogit);
}
