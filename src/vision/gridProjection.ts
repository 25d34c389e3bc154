import type { Grid, GridCorners } from '../types/image';
import type { ImageSize } from './geometry';
import {
  composeHomographies,
  getGridHomography,
  listCornerPoints,
  projectPoint,
} from './homography';
import type { Projection } from './localFrame';
import type { GridSize } from './types';

/** The map from the coordinates of `grid` to image pixels. */
export function createPixelProjection(
  grid: Grid,
  { width, height }: ImageSize,
): Projection {
  const homography = composeHomographies(
    [width, 0, 0, 0, height, 0, 0, 0, 1],
    getGridHomography(grid),
  );
  return point => projectPoint(homography, point);
}

/** The inverse of `createPixelProjection`: the grid with the corners that `projectToPixels` gives. */
export function createGrid(
  projectToPixels: Projection,
  size: GridSize,
  image: ImageSize,
): Grid {
  const corners = listCornerPoints(size)
    .map(projectToPixels)
    .map(({ x, y }) => ({ x: x / image.width, y: y / image.height }));
  const { columnCount, rowCount } = size;
  return { corners: corners as GridCorners, columnCount, rowCount };
}
