import { getOpponent } from '../go/board';
import type { Board, Color, PointChange } from '../types/board';
import type { Grid } from '../types/image';
import type { Move } from '../types/record';
import { createTrackerState } from '../vision/tracking/trackBoard';
import type { SearchWindow } from './search/types';
import { createSearchWindow } from './search/window';
import type { LiveState } from './types';

export interface RecordingStart {
  grid: Grid;
  /** Empty, handicap stones or a position in progress. */
  board: Board;
  firstColor: Color;
}

/** A move list, the position after it and the readings known to differ from that. */
export interface TrackedGame {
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

/** Creates an empty search window that starts after the last move of `game`. */
export function startSearch(
  game: TrackedGame,
  firstColor: Color,
): SearchWindow {
  const nextColor = getNextColor({ moves: game.moves, firstColor });
  return createSearchWindow({ ...game, nextColor });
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
    isLastFrameUnobstructed: false,
    lastTimestamp: new Date(0).toISOString(),
    search: startSearch(game, firstColor),
    tracker: createTrackerState(grid),
  };
}

/** Makes `game` the record, drops the proposal and watches for the next move. */
export function commitGame(state: LiveState, game: TrackedGame): LiveState {
  return {
    ...state,
    ...game,
    proposal: null,
    status: 'watching',
    unclear: null,
    pendingFrames: 0,
    search: startSearch(game, state.firstColor),
  };
}

/** Breaks the sequence of consecutive frames, as after a pause. */
export function interruptRecording(state: LiveState): LiveState {
  return { ...state, isLastFrameUnobstructed: false, isNextFrameUrgent: true };
}
