import type { Board, Color, PointChange } from '../../types/board';
import type { Move } from '../../types/record';
import { EMPTY } from '../../vision/tracking/pointStates';
import { encodeBoard, encodeState, toIndex } from '../cells';
import { CONFIDENT_WEIGHT, type Reading } from '../reading';
import { findBestHypothesis } from './beamSearch';
import { createStartHypothesis, listMoveNodes, listMoves } from './moveList';
import { createCell, STATE_MASK } from './position';
import type { Continuation, Hypothesis, KeyFrame, SearchWindow } from './types';

const MAX_FRAME_COUNT = 12;
const MAX_TAKEBACK_COUNT = 10;
/** Repeated frames repeat their errors too, so their evidence is capped. */
const MAX_REPEAT_COUNT = 2;
/** This many stones gone without a capture mean that play has ended. */
const REARRANGED_STONE_COUNT = 5;

export interface WindowStart {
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
  };
}

function haveSameStates(first: Reading, second: Reading): boolean {
  return first.states.every((state, index) => state === second.states[index]);
}

/** Lists the stones of `cells` that `reading` confidently contradicts. */
function listVanishedStones(cells: Uint8Array, reading: Reading): number[] {
  const indices: number[] = [];
  cells.forEach((cell, index) => {
    if (
      cell !== EMPTY &&
      cell <= STATE_MASK &&
      reading.weights[index] >= CONFIDENT_WEIGHT &&
      reading.states[index] !== cell
    ) {
      indices.push(index);
    }
  });
  return indices;
}

/** Counts the stones that left the board in `window` other than by a move. */
function countMissingStones(
  best: Hypothesis,
  window: SearchWindow,
  reading: Reading,
): number {
  const stones = best.cells.map((cell, index) =>
    cell === window.cells[index] ? cell : cell & STATE_MASK,
  );
  const missingCount = listVanishedStones(stones, reading).length;
  // A board that is cleared early in a game is not one long takeback.
  const vanishedCount = listVanishedStones(window.finalCells, reading).length;
  const stoneCount = stones.filter(cell => cell & STATE_MASK).length;
  return stoneCount === 0 ? vanishedCount : missingCount;
}

function searchWindow(window: SearchWindow): Hypothesis {
  const { frames, size } = window;
  return findBestHypothesis(createStartHypothesis(window), frames, size);
}

/** Fixes the explanation of the oldest frame, which keeps the window bounded. */
function settleOldestFrame(
  window: SearchWindow,
  best: Hypothesis,
  moves: readonly Move[],
): SearchWindow {
  let settled = best;
  while (settled.previous?.previous) {
    settled = settled.previous;
  }
  const bestNodes = listMoveNodes(best);
  const settledNodes = listMoveNodes(settled);
  const settledMoves = listMoves(settled, window).map((move, offset) =>
    bestNodes[offset] === settledNodes[offset] ? moves[offset] : move,
  );
  const droppedCount = Math.max(0, settledMoves.length - MAX_TAKEBACK_COUNT);

  // A stone that was missing throughout the window is accepted as missing.
  const cells = settled.cells.slice();
  for (const index of listVanishedStones(cells, window.frames[0].reading)) {
    if (best.cells[index] === cells[index]) {
      cells[index] = createCell(
        cells[index],
        window.frames[0].reading.states[index],
      );
    }
  }
  return {
    ...window,
    cells,
    turn: settled.turn,
    recentMoves: settledMoves.slice(droppedCount),
    startIndex: window.startIndex + droppedCount,
    frames: window.frames.slice(1),
  };
}

/** Explains only the frames from before the stones began to vanish. */
function searchBeforeRearrangement(window: SearchWindow): SearchResult {
  const counts = window.frames.map(frame => frame.missingCount);
  const frameCount = counts.lastIndexOf(Math.min(...counts)) + 1;
  const earlier = { ...window, frames: window.frames.slice(0, frameCount) };
  const moves = listMoves(searchWindow(earlier), earlier);
  const continuation = { startIndex: window.startIndex, moves };
  return { window, continuation, isRearranged: true };
}

/** Adds a frame to `previous` and revises the moves that explain the window. */
export function addFrame(
  previous: SearchWindow,
  reading: Reading,
  timestamp: string,
): SearchResult {
  const frames = [...previous.frames];
  const lastFrame = frames.at(-1);
  const frame: KeyFrame = {
    reading,
    firstTimestamp: timestamp,
    lastTimestamp: timestamp,
    repeatCount: 1,
    missingCount: 0,
  };
  if (lastFrame && haveSameStates(lastFrame.reading, reading)) {
    frames.pop();
    frame.firstTimestamp = lastFrame.firstTimestamp;
    frame.repeatCount = Math.min(MAX_REPEAT_COUNT, lastFrame.repeatCount + 1);
  }
  const extended = { ...previous, frames: [...frames, frame] };
  const best = searchWindow(extended);
  frame.missingCount = countMissingStones(best, previous, reading);
  if (frame.missingCount >= REARRANGED_STONE_COUNT) {
    return searchBeforeRearrangement(previous);
  }

  const moves = listMoves(best, extended);
  const window = { ...extended, finalCells: best.cells };
  return {
    window:
      window.frames.length > MAX_FRAME_COUNT
        ? settleOldestFrame(window, best, moves)
        : window,
    continuation: { startIndex: previous.startIndex, moves },
    isRearranged: false,
  };
}
