import { listPoints } from '../../go/board';
import { COLORS } from '../../types/board';
import type { Grid } from '../../types/image';
import { createPixelProjection } from '../gridProjection';
import type { ImagePyramid } from '../imagePyramid';
import { getLocalFrame } from '../localFrame';
import type { GridReading, RecognitionResult } from '../types';
import { findDiagram } from './findDiagram';
import { estimatePoint } from './networks';
import { isWholeBoard } from './verification';

const MAX_SAMPLE_COUNT = 12;
/** Mean log-odds from which stones count as printed. A wrong yes costs more than a wrong no. */
const MIN_PRINT_LOGIT = 2;

/** Whether the stones of `reading` are on a page or screen. Bare lines look the same on wood. */
export function hasPrintedStones(
  pyramid: ImagePyramid,
  { grid, reading }: { grid: Grid; reading: GridReading },
): boolean {
  const projectToPixels = createPixelProjection(grid, pyramid);
  const stones = COLORS.flatMap(color => listPoints(reading.board, color));
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, stones.length);
  let logitSum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const stone = stones[Math.floor((index * stones.length) / sampleCount)];
    logitSum += estimatePoint(
      pyramid,
      getLocalFrame(projectToPixels, stone),
    ).printLogit;
  }
  return logitSum > MIN_PRINT_LOGIT * sampleCount;
}

/** Reads a diagram of a whole board for Full board mode; null when the image holds none. */
export function recognizePrintedBoard(
  pyramid: ImagePyramid,
): RecognitionResult | null {
  const diagram = findDiagram(pyramid);
  if (!diagram) {
    return null;
  }
  const { grid, reading } = diagram;
  return isWholeBoard(diagram) && hasPrintedStones(pyramid, diagram)
    ? { status: 'recognized', grid, reading, region: null }
    : null;
}
