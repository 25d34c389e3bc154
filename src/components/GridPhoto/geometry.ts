import type { Size } from '../../hooks/useLayoutSize';
import type { Point } from '../../types/board';
import type { Grid, GridCorners } from '../../types/image';
import { invertHomography, projectPoint } from '../../vision/homography';
import {
  fitViewport,
  getUprightRotation,
  IMAGE_CORNERS,
  type Viewport,
} from '../GridOverlay/viewport';

/** Handles stay this far inside the view, so that they remain reachable. */
const EDGE_INSET = 8;
const IMAGE_PADDING = { x: EDGE_INSET, y: EDGE_INSET };

export interface GridFocus {
  grid: Grid;
  /** The room around `grid`, in view units. */
  padding: Point;
}

export interface GridView {
  grid: Grid;
  imageSize: Size;
  viewSize: Size;
}

function clampToView({ x, y }: Point, { width, height }: Size): Point {
  return {
    x: Math.min(width - EDGE_INSET, Math.max(EDGE_INSET, x)),
    y: Math.min(height - EDGE_INSET, Math.max(EDGE_INSET, y)),
  };
}

/** False for a clamped location too, so a handle released at the edge zooms the view out. */
function isClearOfEdges({ x, y }: Point, { width, height }: Size): boolean {
  return Math.min(x, y, width - x, height - y) > EDGE_INSET + 1;
}

/** Zooms to `focus` while that shows every handle; otherwise shows the whole image. */
export function chooseViewport(
  { grid, imageSize, viewSize }: GridView,
  focus: GridFocus | null,
): Viewport {
  const options = {
    imageSize,
    viewSize,
    rotation: getUprightRotation(grid, imageSize),
  };
  if (focus !== null) {
    const viewport = fitViewport({
      ...options,
      points: focus.grid.corners,
      padding: focus.padding,
    });
    const showsEveryHandle = grid.corners.every(corner =>
      isClearOfEdges(projectPoint(viewport.matrix, corner), viewSize),
    );
    if (showsEveryHandle) {
      return viewport;
    }
  }
  return fitViewport({
    ...options,
    points: [...IMAGE_CORNERS, ...grid.corners],
    padding: IMAGE_PADDING,
  });
}

export interface CornerMove {
  cornerIndex: number;
  /** In view units. */
  offset: Point;
}

/** The grid after `move`; it may be crossed or collapsed. */
export function moveCorner(
  { grid, viewSize }: GridView,
  { matrix }: Viewport,
  { cornerIndex, offset }: CornerMove,
): Grid {
  const { x, y } = projectPoint(matrix, grid.corners[cornerIndex]);
  const location = clampToView({ x: x + offset.x, y: y + offset.y }, viewSize);
  const corners: GridCorners = [...grid.corners];
  corners[cornerIndex] = projectPoint(invertHomography(matrix), location);
  return { ...grid, corners };
}
