import { getOpponent } from '../go/board';
import type { Board, Color, PointChange } from '../types/board';
import type { Grid } from '../types/image';
import type { Move } from '../types/record';
import { createTrackerState } from '../vision/tracking/trackBoard';
import { createSearchWindow } from './search/window';
import type { LiveState } from './types';

export interface RecordingStart {
  grid: Grid;
  /** Empty, handicap stones or a position in progress. */
  board: Board;
  firstColor: Color;
}

export interface CommittedGame {
  moves: Move[];
  board: Board;
  ignoredReadings: PointChange[];
}

export function getNextColor({
  moves,
  firstColor,
}: Pick<LiveState, 'moves' | 'firstColor'>): Color {
  const lastMove = moves.at(-1);
  return lastMove ? getOpponent(lastMove.color) : firstColor;
}

export function assertGridMatchesBoard(grid: Grid, board: Board): void {
  if (grid.columnCount !== board.length || grid.rowCount !== board.length) {
    throw new RangeError(
      `grid must have ${board.length}×${board.length} lines, received ${grid.columnCount}×${grid.rowCount}`,
    );
  }
}

export function startRecording(start: RecordingStart): LiveState {
  const { grid, board, firstColor } = start;
  assertGridMatchesBoard(grid, board);
  const game = { moves: [], board, ignoredReadings: [] };
  return {
    ...game,
    grid,
    setup: board,
    firstColor,
    proposal: null,
    status: 'watching',
    unclear: null,
    isNextFrameUrgent: true,
    pendingFrames: 0,
    revision: 0,
    newMovePoints: [],
    lastReading: null,
    isLastFrameClear: false,
    lastTimestamp: new Date(0).toISOString(),
    search: createSearchWindow({ ...game, nextColor: firstColor }),
    tracker: createTrackerState(grid),
  };
}

/** Makes `game` the record, drops the proposal and watches for the next move. */
export function commitGame(state: LiveState, game: CommittedGame): LiveState {
  const nextColor = getNextColor({ ...state, ...game });
  return {
    ...state,
    ...game,
    proposal: null,
    status: 'watching',
    unclear: null,
    pendingFrames: 0,
    search: createSearchWindow({ ...game, nextColor }),
  };
}

/** Breaks the sequence of consecutive frames, as after a pause. */
export function interruptRecording(state: LiveState): LiveState {
  return { ...state, isLastFrameClear: false, isNextFrameUrgent: true };
}
