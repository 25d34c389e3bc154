import type { Board, BoardSize, Color, Point, Region } from './board';
import type { Grid } from './image';

/** An upright picture on disk; only the ratio of `width` to `height` must be exact. */
export interface PhotoFile {
  uri: string;
  width: number;
  height: number;
}

/** A position under review. Every point is in the coordinates of `board`. */
export interface PositionDraft {
  /** The whole board; 19×19 for a problem. */
  board: Board;
  /** Null for a full board. */
  region: Region | null;
  /** Always valid; null when the position has no photo. */
  grid: Grid | null;
  toMove: Color;
  /** Points read with a confidence below `CONFIDENCE_THRESHOLD`. */
  flaggedPoints: Point[];
  /** Points that the user has set; a new reading keeps them. */
  editedPoints: Point[];
  /** A problem's solution line, which follows rotations and corner changes. */
  solutionPoints: Point[];
  /** True when the user, not the recognizer, has positioned `grid`. */
  isGridManual: boolean;
  /** True from a change of `grid` until its stones have been read. */
  isReadingPending: boolean;
}

export const CAPTURE_MODES = ['fullBoard', 'corner'] as const;
export type CaptureMode = (typeof CAPTURE_MODES)[number];

/** What the user is about to capture. */
export interface CaptureOptions {
  mode: CaptureMode;
  /** Ignored in corner mode. */
  boardSize: BoardSize;
}

export interface Capture extends CaptureOptions {
  /** A temporary file; null for a position entered by hand. */
  photo: PhotoFile | null;
  /** Its `grid` is null when no board was found in `photo`. */
  draft: PositionDraft;
}
