import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Point } from '../../../src/types/board';
import type { RgbaImage } from '../../../src/types/image';
import { createPixelProjection } from '../../../src/vision/gridProjection';
import { getCellSize, getLocalFrame } from '../../../src/vision/localFrame';
import type { RecognitionResult } from '../../../src/vision/types';
import { openImage } from '../../support/loadImage';
import type { Comparison } from './compareResult';

const STATE_COLORS = { B: 'cyan', W: 'magenta', empty: 'lime' };

export interface OverlayContent {
  image: RgbaImage;
  result: RecognitionResult;
  comparison: Comparison;
}

function drawMarks({ image, result, comparison }: OverlayContent): string[] {
  if (result.status === 'boardNotFound') {
    return [];
  }
  const projectToPixels = createPixelProjection(result.grid, image);
  const drawCircle = (point: Point, radius: number, style: string): string => {
    const frame = getLocalFrame(projectToPixels, point);
    const cellSize = getCellSize(frame);
    const { x, y } = frame.origin;
    return `<circle cx="${x}" cy="${y}" r="${radius * cellSize}" ${style}/>`;
  };
  const getRingStyle = (color: string): string =>
    `fill="none" stroke="${color}" stroke-width="2"`;
  return [
    ...result.reading.board.flatMap((row, y) =>
      row.map((state, x) =>
        drawCircle({ x, y }, 0.07, `fill="${STATE_COLORS[state ?? 'empty']}"`),
      ),
    ),
    ...comparison.flaggedPoints.map(point =>
      drawCircle(point, 0.6, getRingStyle('blue')),
    ),
    ...comparison.wrongPoints.map(point =>
      drawCircle(point, 0.75, getRingStyle('red')),
    ),
  ];
}

/** Draws a dot on each point in the color of its state, rings flagged points in blue and wrong ones in red. */
export async function writeOverlay(
  outputPath: string,
  content: OverlayContent,
): Promise<void> {
  const { width, height } = content.image;
  const marks = drawMarks(content).join('');
  const svg = `<svg width="${width}" height="${height}">${marks}</svg>`;
  await mkdir(path.dirname(outputPath), { recursive: true });
  await openImage(content.image)
    .composite([{ input: Buffer.from(svg) }])
    .toFile(outputPath);
}
