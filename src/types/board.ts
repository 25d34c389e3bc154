export const COLORS = ['B', 'W'] as const;
export type Color = (typeof COLORS)[number];
export type ByColor<T> = Record<Color, T>;

export const BOARD_SIZES = [9, 13, 19] as const;
export type BoardSize = (typeof BOARD_SIZES)[number];

/** Problems are stored and exported on a board of this size. */
export const PROBLEM_BOARD_SIZE = 19;
export const MIN_REGION_SIZE = 2;

/** A handicap of 1 is the first move without komi, and has no stones. */
export const MIN_HANDICAP_STONE_COUNT = 2;

export const CORNERS = ['tl', 'tr', 'bl', 'br'] as const;
export type Corner = (typeof CORNERS)[number];

export const RULES = ['area', 'territory'] as const;
export type Rules = (typeof RULES)[number];

/** An intersection, 0-based from the top left. */
export interface Point {
  x: number;
  y: number;
}

/** The stone on an intersection, or null when it is empty. */
export type PointState = Color | null;

export interface PointChange {
  point: Point;
  state: PointState;
}

/** An immutable position, indexed as `board[y][x]`. */
export type Board = ReadonlyArray<ReadonlyArray<PointState>>;

/** The visible part of a problem: `cols` × `rows` points anchored at `corner`. */
export interface Region {
  cols: number;
  rows: number;
  corner: Corner;
}
