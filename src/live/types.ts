import type { Board, Color, Point, PointChange } from '../types/board';
import type { Grid } from '../types/image';
import type { Move } from '../types/record';
import type { TrackerState } from '../vision/tracking/types';
import type { Reading } from './reading';
import type { SearchWindow } from './search/types';

export type LiveStatus =
  | 'watching'
  | 'handOverBoard'
  | 'unclear'
  | 'blackFrame';

export type UnclearReason =
  /** The proposal adds moves. */
  | 'severalStones'
  /** The proposal is a pass and one move. */
  | 'wrongColor'
  /** The proposal withdraws or replaces committed moves. */
  | 'takeback'
  /** Stones vanished, moved or stand where no legal move puts them. */
  | 'stonesChanged'
  /** Many stones vanished, as when the board is counted or cleared. */
  | 'boardRearranged'
  | 'boardLost';

export interface Unclear {
  reason: UnclearReason;
  /** The points to highlight. */
  points: Point[];
}

/** The most likely game, as an edit of the committed moves. */
export interface Proposal {
  /** The number of committed moves that precede `moves`. */
  keptMoveCount: number;
  moves: Move[];
  /** The position after `moves`. */
  board: Board;
}

export interface LiveState {
  grid: Grid;
  setup: Board;
  firstColor: Color;
  /** The committed moves. */
  moves: Move[];
  /** The position after the committed moves. */
  board: Board;
  proposal: Proposal | null;
  status: LiveStatus;
  /** Stays set while a hand is over the board. */
  unclear: Unclear | null;
  /** True when the next frame should not wait for the photo interval. */
  isNextFrameUrgent: boolean;
  /** Consecutive frames that have not confirmed `board`. */
  pendingFrames: number;
  /** Counts the player's edits, so that older frame results are discarded. */
  revision: number;
  /**
   * Readings that differ from `board` for a known cause: a captured stone that
   * is not lifted yet, an undone move or a corrected point.
   */
  ignoredReadings: PointChange[];
  /** The points of the moves that first appeared in the latest frame. */
  newMovePoints: Point[];
  /** The latest frame that was not black; null if the board was not found in it. */
  lastReading: Reading | null;
  /** True when `lastReading` is the previous frame and shows no hand or motion. */
  isLastFrameUnobstructed: boolean;
  /** The time of the latest frame, which also dates the moves of a correction. */
  lastTimestamp: string;
  search: SearchWindow;
  tracker: TrackerState;
}
