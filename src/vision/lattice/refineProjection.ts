import { getLocalFrame, type Projection } from '../localFrame';
import type { GridSize } from '../types';
import { fitProjection } from './fitProjection';
import { probeNode } from './Lattice';
import type { Locator } from './locator';

const MIN_MATCH_RATIO = 0.35;

/** Up to `maxCount` evenly spread indices below `lineCount`, with both ends. */
function spreadIndices(lineCount: number, maxCount: number): number[] {
  const count = Math.min(lineCount, maxCount);
  return Array.from({ length: count }, (_, index) =>
    Math.round((index * (lineCount - 1)) / (count - 1)),
  );
}

/**
 * Snaps `projectToPixels`, which may be up to 0.4 cell off, to the board, with at most
 * `probesPerSide` × `probesPerSide` runs of the locator. Returns `projectToPixels`
 * when too few of them match.
 */
export function refineProjection(
  runLocator: Locator,
  projectToPixels: Projection,
  options: GridSize & { probesPerSide: number },
): Projection {
  const { columnCount, rowCount, probesPerSide } = options;
  const nodes = spreadIndices(rowCount, probesPerSide).flatMap(y =>
    spreadIndices(columnCount, probesPerSide).map(x =>
      probeNode(runLocator, { x, y }, getLocalFrame(projectToPixels, { x, y })),
    ),
  );
  const matches = nodes.filter(node => node.isMatch);
  const matchRatio = matches.length / nodes.length;
  const fittedProjection =
    matchRatio >= MIN_MATCH_RATIO ? fitProjection(matches, options) : null;
  return fittedProjection ?? projectToPixels;
}
