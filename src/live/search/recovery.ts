import type { PointChange } from '../../types/board';
import { EMPTY } from '../../vision/tracking/pointStates';
import { decodeState, toPoint } from '../cells';
import { CONFIDENT_WEIGHT, type Reading } from '../reading';
import { findBestHypothesis } from './beamSearch';
import { appendReading } from './keyFrames';
import { listMoves } from './moveList';
import { STATE_MASK } from './position';
import type { Recovery, SearchWindow } from './types';
import { extendWindow, type SearchResult } from './window';

/** Prisoners that are filled in for counting do not alternate for this long. */
const RESUMED_MOVE_COUNT = 16;
const MAX_PASS_COUNT = 2;
/** With fewer of its stones left, the board was cleared for another game. */
const MIN_REMAINING_STONE_RATIO = 0.5;

/** Takes the board of `reading` as the result of the last move; null if it cannot be. */
function startRecovery(
  previous: SearchWindow,
  reading: Reading,
  timestamp: string,
): Recovery | null {
  const { size, startIndex, finalCells } = previous;
  const stones = Array.from(finalCells.keys()).filter(
    index => (finalCells[index] & STATE_MASK) !== EMPTY,
  );
  const remainingCount = stones.filter(
    index => reading.states[index] === (finalCells[index] & STATE_MASK),
  ).length;
  if (
    reading.isObstructed ||
    remainingCount < MIN_REMAINING_STONE_RATIO * stones.length
  ) {
    return null;
  }
  const extended = {
    ...previous,
    frames: appendReading(previous, reading, timestamp),
  };
  const best = findBestHypothesis(extended);
  const moves = listMoves(best, extended);
  const lastMove = moves.pop();
  if (lastMove === undefined) {
    return null;
  }

  const cells = best.cells.map(cell => cell & STATE_MASK);
  const corrections: PointChange[] = [];
  reading.states.forEach((state, index) => {
    if (state !== cells[index] && reading.weights[index] >= CONFIDENT_WEIGHT) {
      cells[index] = state;
      corrections.push({
        point: toPoint(index, size),
        state: decodeState(state),
      });
    }
  });
  moves.push({ ...lastMove, corrections });
  const firstIndex = startIndex + moves.length;
  return {
    window: {
      size,
      cells,
      turn: best.turn,
      recentMoves: [],
      startIndex: firstIndex,
      frames: [],
      finalCells: cells,
      recovery: null,
    },
    continuation: { startIndex, moves },
    firstIndex,
  };
}

/** Returns null when the frame shows more rearranging instead of play. */
function advanceRecovery(
  recovery: Recovery,
  reading: Reading,
  timestamp: string,
): Recovery | null {
  const result = extendWindow(recovery.window, reading, timestamp);
  const { startIndex } = recovery.continuation;
  const moves = recovery.continuation.moves
    .slice(0, result.continuation.startIndex - startIndex)
    .concat(result.continuation.moves);
  const passCount = moves.filter(
    ({ index, point }) => index >= recovery.firstIndex && point === null,
  ).length;
  return result.isRearranged || passCount > MAX_PASS_COUNT
    ? null
    : {
        ...recovery,
        window: result.window,
        continuation: { startIndex, moves },
      };
}

/**
 * Adds a frame to the search. After stones were knocked away or a capture was
 * not understood, it follows the board again once play has visibly gone on.
 */
export function addFrame(
  previous: SearchWindow,
  reading: Reading,
  timestamp: string,
): SearchResult {
  const result = extendWindow(previous, reading, timestamp);
  if (!result.isRearranged) {
    return result;
  }
  const recovery =
    (previous.recovery &&
      advanceRecovery(previous.recovery, reading, timestamp)) ??
    startRecovery(previous, reading, timestamp);
  if (recovery !== null) {
    const { window, continuation, firstIndex } = recovery;
    const moveCount =
      continuation.startIndex + continuation.moves.length - firstIndex;
    if (moveCount >= RESUMED_MOVE_COUNT) {
      return { window, continuation, isRearranged: false };
    }
  }
  return { ...result, window: { ...result.window, recovery } };
}
