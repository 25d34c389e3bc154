import type { Point } from '../types/board';
import type { Grid, GridCorners, ImagePoint } from '../types/image';
import type { ImageSize } from './geometry';
import {
  composeHomographies,
  fitHomography,
  projectPoint,
  type Homography,
} from './homography';
import type { Projection } from './localFrame';
import type { GridSize } from './types';

/** Two adjacent sides of a valid grid span at least this fraction of the image area. */
const MIN_CORNER_AREA = 1e-4;

/** The grid coordinates of the outermost intersections, in the order of `GridCorners`. */
export function listCornerPoints({
  columnCount,
  rowCount,
}: GridSize): [Point, Point, Point, Point] {
  return [
    { x: 0, y: 0 },
    { x: columnCount - 1, y: 0 },
    { x: columnCount - 1, y: rowCount - 1 },
    { x: 0, y: rowCount - 1 },
  ];
}

/**
 * The homography from grid coordinates to image fractions. A collapsed grid
 * maps every point to its first corner.
 */
export function getGridHomography(grid: Grid): Homography {
  const { x, y } = grid.corners[0];
  return (
    fitHomography(
      listCornerPoints(grid).map((source, index) => ({
        source,
        target: grid.corners[index],
      })),
    ) ?? [0, 0, x, 0, 0, y, 0, 0, 1]
  );
}

/**
 * Returns the map from grid coordinates, which may be fractional, to image
 * fractions. It never throws, but is meaningful only when `isValidGrid(grid)`.
 */
export function createGridProjection(grid: Grid): (point: Point) => ImagePoint {
  const homography = getGridHomography(grid);
  return point => projectPoint(homography, point);
}

/**
 * Whether `grid.corners` form a convex quadrilateral in either winding order,
 * so that they are neither crossed nor collapsed. Corners may lie outside the image.
 */
export function isValidGrid({ corners, columnCount, rowCount }: Grid): boolean {
  const signedAreas = corners.map((corner, index) => {
    const next = corners[(index + 1) % 4];
    const previous = corners[(index + 3) % 4];
    return (
      (next.x - corner.x) * (previous.y - corner.y) -
      (next.y - corner.y) * (previous.x - corner.x)
    );
  });
  return (
    columnCount > 1 &&
    rowCount > 1 &&
    (signedAreas.every(area => area > MIN_CORNER_AREA) ||
      signedAreas.every(area => area < -MIN_CORNER_AREA))
  );
}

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
