import type { Size } from '../../hooks/useLayoutSize';
import type { Point } from '../../types/board';
import type { Grid, ImagePoint } from '../../types/image';
import { listCornerPoints } from '../../vision/gridProjection';
import {
  composeHomographies,
  projectPoint,
  type Homography,
} from '../../vision/homography';

export const IMAGE_CORNERS = listCornerPoints({ columnCount: 2, rowCount: 2 });

/** How an image lies in a view. */
export interface Viewport {
  /** Maps image fractions to view coordinates. */
  matrix: Homography;
  /** View units per image pixel. */
  scale: number;
  /** Clockwise, in radians. */
  rotation: number;
}

interface FitOptions {
  imageSize: Size;
  viewSize: Size;
  /** The locations to show; defaults to the whole image. */
  points?: readonly ImagePoint[];
  rotation?: number;
  padding?: Point;
}

function getRange(values: number[]): { center: number; length: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, length: max - min };
}

/** Scales `viewport` about `source` and moves that view location to `target`. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  { source, target }: { source: Point; target: Point },
): Viewport {
  const offsetX = target.x - factor * source.x;
  const offsetY = target.y - factor * source.y;
  return {
    matrix: composeHomographies(
      [factor, 0, offsetX, 0, factor, offsetY, 0, 0, 1],
      viewport.matrix,
    ),
    scale: viewport.scale * factor,
    rotation: viewport.rotation,
  };
}

/** The viewport that centers `points` in the view at the largest scale. */
export function fitViewport({
  imageSize: { width, height },
  viewSize,
  points = IMAGE_CORNERS,
  rotation = 0,
  padding = { x: 0, y: 0 },
}: FitOptions): Viewport {
  const cos = Math.cos(rotation);
  const sin = Math.sin(rotation);
  const matrix = composeHomographies(
    [cos, -sin, 0, sin, cos, 0, 0, 0, 1],
    [width, 0, 0, 0, height, 0, 0, 0, 1],
  );
  const pixels = points.map(point => projectPoint(matrix, point));
  const rangeX = getRange(pixels.map(({ x }) => x));
  const rangeY = getRange(pixels.map(({ y }) => y));
  const factor = Math.min(
    Math.max(1, viewSize.width - 2 * padding.x) / rangeX.length,
    Math.max(1, viewSize.height - 2 * padding.y) / rangeY.length,
  );
  return zoomViewport({ matrix, scale: 1, rotation }, factor, {
    source: { x: rangeX.center, y: rangeY.center },
    target: { x: viewSize.width / 2, y: viewSize.height / 2 },
  });
}

/** The multiple of a quarter turn that shows the rows of `grid` from left to right. */
export function getUprightRotation(grid: Grid, imageSize: Size): number {
  const [topLeft, topRight, bottomRight, bottomLeft] = grid.corners;
  const rowAngle = Math.atan2(
    (topRight.y - topLeft.y + bottomRight.y - bottomLeft.y) * imageSize.height,
    (topRight.x - topLeft.x + bottomRight.x - bottomLeft.x) * imageSize.width,
  );
  const quarterTurn = Math.PI / 2;
  return -Math.round(rowAngle / quarterTurn) * quarterTurn;
}
