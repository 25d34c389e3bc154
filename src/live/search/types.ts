import type { Move } from '../../types/record';
import type { Reading } from '../reading';

/** Consecutive frames with the same states, merged. */
export interface KeyFrame {
  reading: Reading;
  firstTimestamp: string;
  lastTimestamp: string;
  /** The number of merged frames, up to a limit. */
  repeatCount: number;
  /** True when the frame showed something that no move explained yet. */
  hasChange: boolean;
  /** Stones that had vanished without a capture when the frame was added. */
  missingCount: number;
}

/** The bounded part of a game whose moves are still open to revision. */
export interface SearchWindow {
  size: number;
  /** The position before `frames`; see `position.ts` for the encoding. */
  cells: Uint8Array;
  /** The code of the color to move in `cells`. */
  turn: number;
  /** The moves that led to `cells` and can still be taken back. */
  recentMoves: Move[];
  /** The index in the game of the first of `recentMoves`. */
  startIndex: number;
  frames: KeyFrame[];
  /** The most likely position after `frames`. */
  finalCells: Uint8Array;
  /** Set while the board is rearranged. */
  recovery: Recovery | null;
}

/** A second search, from a rearranged board, that tells whether play goes on. */
export interface Recovery {
  window: SearchWindow;
  /** The game in that case; the move before `firstIndex` holds the rearrangement. */
  continuation: Continuation;
  firstIndex: number;
}

/** A move in a hypothesis, linked to the one before it. */
export interface MoveNode {
  color: number;
  /** The point's index, or `PASS`. */
  index: number;
  captured: readonly number[];
  /** The first key frame after the move; -1 before the window. */
  frameIndex: number;
  /** Set for the window's `recentMoves`. */
  settledMove: Move | null;
  previous: MoveNode | null;
}

export const PASS = -1;

/** One explanation of the key frames up to the current one. */
export interface Hypothesis {
  cells: Uint8Array;
  /** A hash of the stones in `cells`. */
  hash: number;
  turn: number;
  lastMove: MoveNode | null;
  /** The negative log-likelihood, the current frame's mismatches included. */
  cost: number;
  /** The part of `cost` that further moves in the current frame can remove. */
  mismatchCost: number;
  /** This hypothesis as it stood after the previous key frame. */
  previous: Hypothesis | null;
}

/** What one key frame, and those after it, say about each point. */
export interface FrameEvidence {
  size: number;
  frameIndex: number;
  states: Uint8Array;
  weights: Uint8Array;
  repeatCount: number;
  /** Bit `1 << state` for each state read until the point's next confident reading. */
  upcomingStates: Uint8Array;
  /** A cache that all frames of one search share. */
  moveCosts: Map<string, number>;
}

/** The most likely moves of a game from `startIndex` on. */
export interface Continuation {
  startIndex: number;
  moves: Move[];
}
