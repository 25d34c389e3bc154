import type { Board, Color, PointChange } from '../../types/board';
import type { Move } from '../../types/record';
import { encodeBoard, encodeState, toIndex } from '../cells';
import type { Reading } from '../reading';
import { findBestHypothesis } from './beamSearch';
import { appendReading } from './keyFrames';
import { countMissingStones, listVanishedStones } from './missingStones';
import { listMoveNodes, listMoves } from './moveList';
import { createCell, STATE_MASK } from './position';
import type { Continuation, Hypothesis, SearchWindow } from './types';

const MAX_FRAME_COUNT = 10;
const MAX_TAKEBACK_COUNT = 10;
/** While stones are missing, frames stay open for longer: counting may have begun. */
const MAX_HELD_FRAME_COUNT = 30;
/** One missing stone is more often misread or knocked away than removed as dead. */
const MAX_ORDINARY_MISSING_COUNT = 1;
/** From this many stones missing without a capture, the board counts as rearranged. */
const REARRANGED_STONE_COUNT = 5;

interface WindowStart {
  board: Board;
  moves: readonly Move[];
  nextColor: Color;
  ignoredReadings: readonly PointChange[];
}

export interface SearchResult {
  window: SearchWindow;
  continuation: Continuation;
  isRearranged: boolean;
}

export function createSearchWindow(start: WindowStart): SearchWindow {
  const { board, moves, nextColor, ignoredReadings } = start;
  const cells = encodeBoard(board);
  for (const { point, state } of ignoredReadings) {
    const index = toIndex(point, board.length);
    cells[index] = createCell(cells[index] & STATE_MASK, encodeState(state));
  }
  // A move with corrections, and any before it, cannot be taken back.
  let startIndex = moves.length;
  while (
    startIndex > Math.max(0, moves.length - MAX_TAKEBACK_COUNT) &&
    moves[startIndex - 1].corrections.length === 0
  ) {
    startIndex--;
  }
  return {
    size: board.length,
    cells,
    turn: encodeState(nextColor),
    recentMoves: moves.slice(startIndex),
    startIndex,
    frames: [],
    finalCells: cells,
    recovery: null,
  };
}

function countExcessFrames({ frames }: SearchWindow): number {
  const holdIndex = frames.findIndex(
    frame => frame.missingCount > MAX_ORDINARY_MISSING_COUNT,
  );
  const excessCount = frames.length - MAX_FRAME_COUNT;
  return Math.max(
    frames.length - MAX_HELD_FRAME_COUNT,
    holdIndex < 0 ? excessCount : Math.min(excessCount, holdIndex),
  );
}

/** Fixes the explanation of the oldest frames, which keeps the window bounded. */
function settleOldFrames(
  window: SearchWindow,
  best: Hypothesis,
  moves: readonly Move[],
): SearchWindow {
  const excessCount = countExcessFrames(window);
  if (excessCount <= 0) {
    return window;
  }
  const frames = window.frames.slice(excessCount);
  const settled = frames.reduce(later => later.previous ?? later, best);
  const bestNodes = listMoveNodes(best);
  const settledNodes = listMoveNodes(settled);
  const settledMoves = listMoves(settled, window).map((move, offset) =>
    bestNodes[offset] === settledNodes[offset] ? moves[offset] : move,
  );
  const droppedCount = Math.max(0, settledMoves.length - MAX_TAKEBACK_COUNT);

  // A stone that was missing throughout the window is accepted as missing.
  const { reading } = window.frames[excessCount - 1];
  const cells = settled.cells.slice();
  for (const index of listVanishedStones(cells, reading)) {
    const isStillMissing = frames.every(
      frame => frame.reading.states[index] !== cells[index],
    );
    if (isStillMissing && best.cells[index] === cells[index]) {
      cells[index] = createCell(cells[index], reading.states[index]);
    }
  }
  return {
    ...window,
    cells,
    turn: settled.turn,
    recentMoves: settledMoves.slice(droppedCount),
    startIndex: window.startIndex + droppedCount,
    frames,
  };
}

/** Explains only the frames from before the stones began to vanish. */
function searchBeforeRearrangement(window: SearchWindow): SearchResult {
  const counts = window.frames.map(frame => frame.missingCount);
  const frameCount =
    counts.lastIndexOf(Math.min(MAX_ORDINARY_MISSING_COUNT, ...counts)) + 1;
  const earlier = { ...window, frames: window.frames.slice(0, frameCount) };
  // A last stone that left the board was removed as dead, not taken back.
  let moves: Move[] = [];
  let hypothesis: Hypothesis | null = findBestHypothesis(earlier);
  for (; hypothesis !== null; hypothesis = hypothesis.previous) {
    if (listMoveNodes(hypothesis).length > moves.length) {
      moves = listMoves(hypothesis, earlier);
    }
  }
  const continuation = { startIndex: window.startIndex, moves };
  return { window, continuation, isRearranged: true };
}

/** Adds a frame to `previous` and revises the moves that explain the window. */
export function extendWindow(
  previous: SearchWindow,
  reading: Reading,
  timestamp: string,
): SearchResult {
  const frames = appendReading(previous, reading, timestamp);
  const extended = { ...previous, frames, recovery: null };
  const best = findBestHypothesis(extended);
  const missingCount = countMissingStones(best, previous, reading);
  if (missingCount >= REARRANGED_STONE_COUNT) {
    return searchBeforeRearrangement(previous);
  }
  frames[frames.length - 1].missingCount = missingCount;

  const moves = listMoves(best, extended);
  return {
    window: settleOldFrames(
      { ...extended, finalCells: best.cells },
      best,
      moves,
    ),
    continuation: { startIndex: previous.startIndex, moves },
    isRearranged: false,
  };
}
