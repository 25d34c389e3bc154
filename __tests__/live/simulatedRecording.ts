import {
  createSimulatedGrid,
  createObservation,
} from '../../dev/simulation/observation';
import { applyFrameResult, startRecording } from '../../src/live';
import { interpretObservation } from '../../src/live/frameAnalysis';
import { getLikelyBoard } from '../../src/live/proposal';
import { EMPTY_BOARD, parsePoint, setPoints } from '../go/notation';

const FRAME_INTERVAL_MS = 1000;

export const TEN_MOVES =
  'B D3, W F3, B D4, W F4, B D5, W F5, B D6, W F6, B D7, W F7'.split(', ');

export function startGame(board = EMPTY_BOARD, firstColor = 'B') {
  return startRecording({
    grid: createSimulatedGrid(board.length),
    board,
    firstColor,
  });
}

export function applyObservation(state, observation) {
  const time = Date.parse(state.lastTimestamp) + FRAME_INTERVAL_MS;
  const context = { ...state, timestamp: new Date(time).toISOString() };
  return applyFrameResult(state, interpretObservation(context, observation));
}

/** Applies one frame of `board`, with a hand over the points named in `hiddenPointNames`. */
export function applyFrame(state, board, hiddenPointNames = '') {
  const hiddenPoints = hiddenPointNames
    .split(' ')
    .filter(Boolean)
    .map(parsePoint);
  return applyObservation(state, createObservation(board, { hiddenPoints }));
}

/** Two identical frames, which the move rule requires. */
export function applyFramePair(state, board) {
  return applyFrame(applyFrame(state, board), board);
}

/** Applies each step to the likely position and applies two frames of it. */
export function playSteps(start, ...steps) {
  return steps.reduce(
    (state, step) =>
      applyFramePair(state, setPoints(step, getLikelyBoard(state))),
    start,
  );
}
