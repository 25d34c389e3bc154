import type { Point } from '../../types/board';
import type { Grid, GridCorners } from '../../types/image';
import {
  createPixelProjection,
  createGridProjection,
  listCornerPoints,
} from '../gridProjection';
import type { ImagePyramid } from '../imagePyramid';
import { sampleProjectedPatch, type Patch } from '../patchSampler';

export const PIXELS_PER_CELL = 6;
/** Cells around the grid; they hold the board's edge, which no shift repeats. */
export const MARGIN_CELLS = 1;

/** Rectifies the board so that each point is the center of one square of pixels. */
export function sampleBoardPatch(
  pyramid: ImagePyramid,
  grid: Grid,
  extraMarginPixels: number = 0,
): Patch {
  const side =
    (grid.columnCount + 2 * MARGIN_CELLS) * PIXELS_PER_CELL +
    2 * extraMarginPixels;
  const center = (grid.columnCount - 1) / 2;
  return sampleProjectedPatch(pyramid, createPixelProjection(grid, pyramid), {
    width: side,
    height: side,
    pixelsPerCell: PIXELS_PER_CELL,
    center: { x: center, y: center },
  });
}

/** Applies `transformPoint`, which is in grid coordinates, to the corners of `grid`. */
export function transformGrid(
  grid: Grid,
  transformPoint: (point: Point) => Point,
): Grid {
  const projectToImage = createGridProjection(grid);
  const corners = listCornerPoints(grid).map(point =>
    projectToImage(transformPoint(point)),
  );
  return { ...grid, corners: corners as GridCorners };
}

/** Removes `marginPixels` from each side of a square patch. */
export function cropPatch(patch: Patch, marginPixels: number): Patch {
  const side = patch.width - 2 * marginPixels;
  const pixels = new Int32Array(side * side);
  for (let y = 0; y < side; y++) {
    const start = (y + marginPixels) * patch.width + marginPixels;
    pixels.set(patch.pixels.subarray(start, start + side), y * side);
  }
  return { width: side, height: side, pixels };
}

/** The grid coordinate of a distance in pixels from the edge of a board patch. */
export function toGridCoordinate(pixelCoordinate: number): number {
  return pixelCoordinate / PIXELS_PER_CELL - MARGIN_CELLS - 0.5;
}
