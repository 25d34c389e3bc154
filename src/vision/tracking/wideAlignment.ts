import type { Point } from '../../types/board';
import type { Grid } from '../../types/image';
import {
  correlateBlock,
  extractDetail,
  getBlockCenter,
  type AlignmentInput,
} from './blockMatching';
import { PIXELS_PER_CELL, sampleBoardPatch, transformGrid } from './boardPatch';

/** A bump is searched for within this many pixels and radians. */
const WIDE_MARGIN = 2 * PIXELS_PER_CELL;
const MAX_ROTATION = 0.1;
const ROTATION_STEP = 0.02;

/** Finds the shift and rotation of `grid` on which most blocks agree. */
export function searchWideAlignment(
  { pyramid, reference, blocks }: AlignmentInput,
  grid: Grid,
): Grid {
  const current = extractDetail(sampleBoardPatch(pyramid, grid, WIDE_MARGIN));
  const side = 2 * WIDE_MARGIN + 1;
  const offsets = Array.from({ length: side * side }, (_, index) => ({
    x: (index % side) - WIDE_MARGIN,
    y: Math.floor(index / side) - WIDE_MARGIN,
  }));
  const correlations = blocks.map(block =>
    offsets.map(offset => correlateBlock(reference, current, block, offset)),
  );
  const center = (grid.columnCount - 1) / 2;
  const rotatePoint = ({ x, y }: Point, angle: number): Point => ({
    x: center + (x - center) * Math.cos(angle) - (y - center) * Math.sin(angle),
    y: center + (x - center) * Math.sin(angle) + (y - center) * Math.cos(angle),
  });

  let best = { score: -Infinity, angle: 0, offset: { x: 0, y: 0 } };
  for (
    let angle = -MAX_ROTATION;
    angle <= MAX_ROTATION;
    angle += ROTATION_STEP
  ) {
    const scores = new Float32Array(offsets.length);
    blocks.forEach((block, blockIndex) => {
      const source = getBlockCenter(block);
      const target = rotatePoint(source, angle);
      const deltaX = Math.round((target.x - source.x) * PIXELS_PER_CELL);
      const deltaY = Math.round((target.y - source.y) * PIXELS_PER_CELL);
      offsets.forEach(({ x, y }, index) => {
        if (
          Math.max(Math.abs(x + deltaX), Math.abs(y + deltaY)) <= WIDE_MARGIN
        ) {
          scores[index] +=
            correlations[blockIndex][index + deltaY * side + deltaX];
        }
      });
    });
    const score = Math.max(...scores);
    if (score > best.score) {
      best = { score, angle, offset: offsets[scores.indexOf(score)] };
    }
  }
  return transformGrid(grid, point => {
    const { x, y } = rotatePoint(point, best.angle);
    return {
      x: x + best.offset.x / PIXELS_PER_CELL,
      y: y + best.offset.y / PIXELS_PER_CELL,
    };
  });
}
