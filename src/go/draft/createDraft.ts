import {
  PROBLEM_BOARD_SIZE,
  type BoardSize,
  type Point,
  type Region,
} from '../../types/board';
import type { Grid, GridCorners } from '../../types/image';
import type { PhotoFile, PositionDraft } from '../../types/position';
import type { GameRecord } from '../../types/record';
import { listCornerPoints } from '../../vision/homography';
import { createEmptyBoard, listPoints } from '../board';
import { getRegionOrigin } from '../coordinates';
import { getSetupBoard } from '../replay';
import { listMovePoints } from '../solution';

/** The part of the photo's side that a grid to be positioned by hand spans. */
const DEFAULT_GRID_SPAN = 0.7;

type DraftShape = Pick<PositionDraft, 'board' | 'region'>;

export function createDraft(
  fields: Pick<PositionDraft, 'board'> & Partial<PositionDraft>,
): PositionDraft {
  return {
    region: null,
    grid: null,
    toMove: 'B',
    flaggedPoints: [],
    editedPoints: [],
    solutionPoints: [],
    isGridManual: false,
    isReadingPending: false,
    ...fields,
  };
}

/** An empty problem when `region` is set, otherwise an empty board of `boardSize`. */
export function createEmptyDraft(
  boardSize: number,
  region: Region | null,
): PositionDraft {
  return createDraft({
    board: createEmptyBoard(region ? PROBLEM_BOARD_SIZE : boardSize),
    region,
  });
}

export function createRecordDraft(record: GameRecord): PositionDraft {
  return createDraft({
    board: getSetupBoard(record),
    region: record.region,
    grid: record.grid,
    toMove: record.toMove,
    solutionPoints: listMovePoints(record.moves),
  });
}

/** The fields of the record that stores `draft`, apart from its moves. */
export function getRecordFields({
  board,
  region,
  grid,
  toMove,
}: PositionDraft): Pick<GameRecord, 'type' | 'boardSize'> &
  Partial<GameRecord> {
  return {
    type: region ? 'problem' : 'position',
    boardSize: region ? null : (board.length as BoardSize),
    region,
    setupBlack: listPoints(board, 'B'),
    setupWhite: listPoints(board, 'W'),
    toMove,
    grid,
  };
}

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
