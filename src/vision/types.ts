import type { Board, Region } from '../types/board';
import type { Grid, RgbaImage } from '../types/image';

/** Photos are reduced to at most this long side, in pixels, before recognition. */
export const WORKING_IMAGE_SIZE = 1024;

/** Points with a confidence below this value are flagged for review. */
export const CONFIDENCE_THRESHOLD = 0.7;

export type GridSize = Pick<Grid, 'columnCount' | 'rowCount'>;

/** An image and corners that the user placed on it. */
export interface ReadingInput {
  image: RgbaImage;
  grid: Grid;
}

/** The stones on a grid; both arrays are `rowCount` × `columnCount`. */
export interface GridReading {
  board: Board;
  /** Probability that each point of `board` is right, indexed `[y][x]`. */
  confidences: number[][];
}

export type RecognitionResult =
  | { status: 'boardNotFound' }
  | {
      status: 'recognized';
      grid: Grid;
      reading: GridReading;
      /** Null for a full board. */
      region: Region | null;
    };
