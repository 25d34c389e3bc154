import type { Point, PointChange } from '../../types/board';
import type { Grid } from '../../types/image';
import type { PositionDraft } from '../../types/position';
import {
  getGridHomography,
  listCornerPoints,
} from '../../vision/gridProjection';
import { invertHomography, projectPoint } from '../../vision/homography';
import { CONFIDENCE_THRESHOLD, type GridReading } from '../../vision/types';
import { applyChanges, includesPoint, isSamePoint } from '../board';
import { getGridOrigin } from './geometry';

/** A corner that moves less than this many cells stays on its intersection. */
const MAX_CORNER_OFFSET = 0.5;
const NEXT_STATES = { empty: 'B', B: 'W', W: null } as const;

export function setPointState(
  draft: PositionDraft,
  change: PointChange,
): PositionDraft {
  const isOtherPoint = (point: Point): boolean =>
    !isSamePoint(point, change.point);
  return {
    ...draft,
    board: applyChanges(draft.board, [change]),
    flaggedPoints: draft.flaggedPoints.filter(isOtherPoint),
    editedPoints: [...draft.editedPoints.filter(isOtherPoint), change.point],
  };
}

/** Cycles `point` from empty to black to white to empty. */
export function cyclePoint(draft: PositionDraft, point: Point): PositionDraft {
  const state = NEXT_STATES[draft.board[point.y][point.x] ?? 'empty'];
  return setPointState(draft, { point, state });
}

/** Replaces every point but the edited ones with `reading`, which has the size of the grid. */
export function applyReading(
  draft: PositionDraft,
  reading: GridReading,
): PositionDraft {
  const origin = getGridOrigin(draft);
  const changes = reading.board
    .flatMap((row, y) =>
      row.map((state, x) => ({
        point: { x: origin.x + x, y: origin.y + y },
        state,
        confidence: reading.confidences[y][x],
      })),
    )
    .filter(({ point }) => !includesPoint(draft.editedPoints, point));
  return {
    ...draft,
    board: applyChanges(draft.board, changes),
    flaggedPoints: changes
      .filter(({ confidence }) => confidence < CONFIDENCE_THRESHOLD)
      .map(({ point }) => point),
    isReadingPending: false,
  };
}

function hasSameIntersections(previous: Grid, next: Grid): boolean {
  const toGridCoordinates = invertHomography(getGridHomography(previous));
  return listCornerPoints(previous).every((corner, index) => {
    const { x, y } = projectPoint(toGridCoordinates, next.corners[index]);
    return Math.hypot(x - corner.x, y - corner.y) < MAX_CORNER_OFFSET;
  });
}

/** Requests a reading under `grid`. Edits survive while they refer to the same intersections. */
export function moveGrid(draft: PositionDraft, grid: Grid): PositionDraft {
  const keepsEdits =
    draft.grid !== null && hasSameIntersections(draft.grid, grid);
  return {
    ...draft,
    grid,
    editedPoints: keepsEdits ? draft.editedPoints : [],
    isGridManual: true,
    isReadingPending: true,
  };
}
