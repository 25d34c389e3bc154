import type { LocalFrame } from './localFrame';

/** A network's output for a candidate scale, angle and position of a grid. */
export interface FrameEstimate {
  /** Log-odds that the candidate is near a point of a grid of about that scale and angle. */
  logit: number;
  /** The corrected candidate. */
  frame: LocalFrame;
}

interface SeedOptions {
  estimateFrame(candidate: LocalFrame): FrameEstimate;
  /** At most this many candidates, the likeliest, are refined. Defaults to all. */
  maxCandidateCount?: number;
  /** Refinement stops at or below this logit. By default it never stops early. */
  minCandidateLogit?: number;
}

const REFINEMENT_COUNT = 2;
const MIN_SEED_LOGIT = 1;

function compareLogits(first: FrameEstimate, second: FrameEstimate): number {
  return second.logit - first.logit;
}

function refineEstimate(
  initialEstimate: FrameEstimate,
  { estimateFrame, minCandidateLogit = -Infinity }: SeedOptions,
): FrameEstimate {
  let estimate = initialEstimate;
  for (
    let pass = 0;
    pass < REFINEMENT_COUNT && estimate.logit > minCandidateLogit;
    pass++
  ) {
    estimate = estimateFrame(estimate.frame);
  }
  return estimate;
}

/** Moves `candidates` onto points of a grid and returns the confirmed ones, in descending order of logit. */
export function selectSeeds(
  candidates: readonly LocalFrame[],
  options: SeedOptions,
): LocalFrame[] {
  return candidates
    .map(candidate => options.estimateFrame(candidate))
    .sort(compareLogits)
    .slice(0, options.maxCandidateCount)
    .map(estimate => refineEstimate(estimate, options))
    .filter(({ logit }) => logit > MIN_SEED_LOGIT)
    .sort(compareLogits)
    .map(({ frame }) => frame);
}
