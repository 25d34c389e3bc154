import {
  COLORS,
  type BoardSize,
  type Corner,
  type Point,
  type Region,
} from '../../types/board';
import type { Grid, GridCorners } from '../../types/image';
import type { PositionDraft } from '../../types/position';
import {
  createGridProjection,
  isValidGrid,
  listCornerPoints,
} from '../../vision/gridProjection';
import { applyChanges, createEmptyBoard, listPoints } from '../board';
import { getRegionOrigin } from '../coordinates';
import { getGridOrigin, getVisibleRegion, isInsideDraft } from './geometry';

const CLOCKWISE_CORNERS: Record<Corner, Corner> = {
  tl: 'tr',
  tr: 'br',
  br: 'bl',
  bl: 'tl',
};

interface Reshaping {
  boardSize?: number;
  region: Region | null;
  mapPoint?(point: Point): Point;
}

/** Maps the contents of `draft` onto a new shape; stones outside it are dropped. */
function reshapeDraft(
  draft: PositionDraft,
  {
    boardSize = draft.board.length,
    region,
    mapPoint = point => point,
  }: Reshaping,
): PositionDraft {
  const board = createEmptyBoard(boardSize);
  const mapPoints = (points: Point[]): Point[] =>
    points
      .map(mapPoint)
      .filter(point => isInsideDraft({ board, region }, point));
  const stones = COLORS.flatMap(state =>
    mapPoints(listPoints(draft.board, state)).map(point => ({ point, state })),
  );
  return {
    ...draft,
    board: applyChanges(board, stones),
    region,
    flaggedPoints: mapPoints(draft.flaggedPoints),
    editedPoints: mapPoints(draft.editedPoints),
    solutionPoints: draft.solutionPoints.map(mapPoint),
  };
}

function rotateGrid({ corners, columnCount, rowCount }: Grid): Grid {
  return {
    corners: [corners[3], corners[0], corners[1], corners[2]],
    columnCount: rowCount,
    rowCount: columnCount,
  };
}

/** Rotates by a quarter turn clockwise. */
export function rotateDraft(draft: PositionDraft): PositionDraft {
  const { board, region, grid } = draft;
  const rotatedDraft = reshapeDraft(draft, {
    region: region && {
      cols: region.rows,
      rows: region.cols,
      corner: CLOCKWISE_CORNERS[region.corner],
    },
    mapPoint: ({ x, y }) => ({ x: board.length - 1 - y, y: x }),
  });
  return { ...rotatedDraft, grid: grid && rotateGrid(grid) };
}

/** Divides the same four corners into the lines of `draft` and requests a reading. */
function subdivideGrid(draft: PositionDraft): PositionDraft {
  if (draft.grid === null) {
    return draft;
  }
  const { cols, rows } = getVisibleRegion(draft);
  return {
    ...draft,
    grid: { ...draft.grid, columnCount: cols, rowCount: rows },
    editedPoints: [],
    isReadingPending: true,
  };
}

export function resizeBoard(
  draft: PositionDraft,
  boardSize: BoardSize,
): PositionDraft {
  return boardSize === draft.board.length
    ? draft
    : subdivideGrid(reshapeDraft(draft, { boardSize, region: null }));
}

/** The offset, in cells, from the origin of `draft` to the origin of `region`. */
function getOriginOffset(draft: PositionDraft, region: Region): Point {
  const source = getGridOrigin(draft);
  const target = getRegionOrigin(region);
  return { x: target.x - source.x, y: target.y - source.y };
}

/** Anchors the same visible stones at another corner of the board. */
export function changeCorner(
  draft: PositionDraft,
  corner: Corner,
): PositionDraft {
  if (corner === draft.region?.corner) {
    return draft;
  }
  const region = { ...getVisibleRegion(draft), corner };
  const offset = getOriginOffset(draft, region);
  return reshapeDraft(draft, {
    region,
    mapPoint: ({ x, y }) => ({ x: x + offset.x, y: y + offset.y }),
  });
}

/** The grid with the line spacing of `grid` that covers `region` from `offset`. */
function extendGrid(grid: Grid, region: Region, offset: Point): Grid {
  const size = { columnCount: region.cols, rowCount: region.rows };
  const projectGridPoint = createGridProjection(grid);
  const corners = listCornerPoints(size).map(({ x, y }) =>
    projectGridPoint({ x: x + offset.x, y: y + offset.y }),
  );
  return { ...size, corners: corners as GridCorners };
}

/**
 * Changes the visible columns or rows. A detected grid has the right spacing,
 * so it gains or loses lines on its open sides; a manual grid keeps its corners.
 */
export function resizeRegion(
  draft: PositionDraft,
  size: Partial<Pick<Region, 'cols' | 'rows'>>,
): PositionDraft {
  const region = { ...getVisibleRegion(draft), ...size };
  const resizedDraft = reshapeDraft(draft, { region });
  if (draft.grid !== null && !draft.isGridManual) {
    const grid = extendGrid(draft.grid, region, getOriginOffset(draft, region));
    if (isValidGrid(grid)) {
      const isLarger =
        grid.columnCount > draft.grid.columnCount ||
        grid.rowCount > draft.grid.rowCount;
      const isReadingPending = isLarger || draft.isReadingPending;
      return { ...resizedDraft, grid, isReadingPending };
    }
  }
  return subdivideGrid(resizedDraft);
}
