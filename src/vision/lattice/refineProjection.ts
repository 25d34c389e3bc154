import { getLocalFrame, type Projection } from '../patchSampler';
import { fitProjection, type GridSize } from './fitProjection';
import { probeNode } from './Lattice';
import type { Locator } from './locator';

export interface Refinement {
  /** The initial projection when too few probes match. */
  project: Projection;
  /** The share of probes that found a point of a board, from 0 to 1. */
  matchShare: number;
}

const MIN_MATCH_SHARE = 0.35;

/** Up to `maxCount` evenly spread indices below `lineCount`, with both ends. */
function spreadIndices(lineCount: number, maxCount: number): number[] {
  const count = Math.min(lineCount, maxCount);
  return Array.from({ length: count }, (_, index) =>
    Math.round((index * (lineCount - 1)) / (count - 1)),
  );
}

/**
 * Snaps `project`, which may be up to 0.4 cell off, to the board, with at most
 * `probesPerSide` × `probesPerSide` runs of the locator.
 */
export function refineProjection(
  locate: Locator,
  project: Projection,
  options: GridSize & { probesPerSide: number },
): Refinement {
  const { columnCount, rowCount, probesPerSide } = options;
  const nodes = spreadIndices(rowCount, probesPerSide).flatMap(y =>
    spreadIndices(columnCount, probesPerSide).map(x =>
      probeNode(locate, { x, y }, getLocalFrame(project, { x, y })),
    ),
  );
  const matches = nodes.filter(node => node.isMatch);
  const matchShare = matches.length / nodes.length;
  const fitted =
    matchShare >= MIN_MATCH_SHARE ? fitProjection(matches, options) : null;
  return { project: fitted ?? project, matchShare };
}
