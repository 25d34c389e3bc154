import { BOARD_SIZES } from '../../types/board';
import type { Grid } from '../../types/image';
import { createPixelProjection } from '../gridProjection';
import type { ImagePyramid } from '../imagePyramid';
import { getLocalFrame } from '../patchSampler';
import type { RecognitionResult } from '../types';
import { findDiagram } from './findDiagram';
import { estimatePoint } from './networks';

/** Positions along each axis of the points that are sampled, as fractions of the grid. */
const SAMPLE_FRACTIONS = [0, 0.3, 0.7, 1];
/** Mean log-odds from which a grid counts as printed. A wrong yes costs more than a wrong no. */
const MIN_PRINT_LOGIT = 2;

/** Whether `grid` lies on a page or screen and not on a physical board. */
export function isPrintedGrid(pyramid: ImagePyramid, grid: Grid): boolean {
  const project = createPixelProjection(grid, pyramid);
  const logits = SAMPLE_FRACTIONS.flatMap(y =>
    SAMPLE_FRACTIONS.map(x => {
      const frame = getLocalFrame(project, {
        x: Math.round(x * (grid.columnCount - 1)),
        y: Math.round(y * (grid.rowCount - 1)),
      });
      return estimatePoint(pyramid, frame).printLogit;
    }),
  );
  return (
    logits.reduce((sum, logit) => sum + logit) > MIN_PRINT_LOGIT * logits.length
  );
}

/** Reads a diagram of a whole board for Full board mode; null when the image holds none. */
export function recognizePrintedBoard(
  pyramid: ImagePyramid,
): RecognitionResult | null {
  const diagram = findDiagram(pyramid);
  if (!diagram) {
    return null;
  }
  const { grid, reading, edgeScores } = diagram;
  const isWholeBoard =
    BOARD_SIZES.some(
      size => size === grid.columnCount && size === grid.rowCount,
    ) && Object.values(edgeScores).every(score => score > 0);
  return isWholeBoard && isPrintedGrid(pyramid, grid)
    ? { status: 'recognized', grid, reading, region: null }
    : null;
}
