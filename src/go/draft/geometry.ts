import type { Point, Region } from '../../types/board';
import type { Grid, GridCorners } from '../../types/image';
import type { PhotoFile, PositionDraft } from '../../types/position';
import { listCornerPoints } from '../../vision/gridProjection';
import { getRegionOrigin } from '../coordinates';

/** The fraction of the photo's short side that a grid to be positioned by hand spans. */
const DEFAULT_GRID_SPAN = 0.7;

type DraftShape = Pick<PositionDraft, 'board' | 'region'>;

/** The visible points; a full board is a region that covers every line. */
export function getVisibleRegion({ board, region }: DraftShape): Region {
  return region ?? { cols: board.length, rows: board.length, corner: 'tl' };
}

/** The board point at the first corner of the grid. */
export function getGridOrigin(draft: DraftShape): Point {
  return getRegionOrigin(getVisibleRegion(draft));
}

export function isInsideDraft(draft: DraftShape, point: Point): boolean {
  const { cols, rows } = getVisibleRegion(draft);
  const { x, y } = getGridOrigin(draft);
  return (
    point.x >= x && point.x < x + cols && point.y >= y && point.y < y + rows
  );
}

/** A square in the center of `photo`, as a start for positioning the corners by hand. */
export function createCenteredGrid(
  { width, height }: Pick<PhotoFile, 'width' | 'height'>,
  size: Pick<Grid, 'columnCount' | 'rowCount'>,
): Grid {
  const side = DEFAULT_GRID_SPAN * Math.min(width, height);
  const corners = listCornerPoints({ columnCount: 2, rowCount: 2 }).map(
    ({ x, y }) => ({
      x: 0.5 + ((x - 0.5) * side) / width,
      y: 0.5 + ((y - 0.5) * side) / height,
    }),
  );
  return { ...size, corners: corners as GridCorners };
}

export function addCenteredGrid(
  draft: PositionDraft,
  photo: PhotoFile,
): PositionDraft {
  const { cols, rows } = getVisibleRegion(draft);
  return {
    ...draft,
    grid: createCenteredGrid(photo, { columnCount: cols, rowCount: rows }),
    isGridManual: true,
  };
}
