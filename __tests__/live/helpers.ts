import {
  createCenteredGrid,
  createObservation,
} from '../../dev/simulation/observation';
import { applyChanges, createEmptyBoard } from '../../src/go/board';
import { formatPoint } from '../../src/go/coordinates';
import { applyFrameResult, startRecording } from '../../src/live';
import { interpretObservation } from '../../src/live/frameAnalysis';

const SIZE = 9;
const FRAME_INTERVAL_MS = 1000;

export const EMPTY_BOARD = createEmptyBoard(SIZE);
export const TEN_MOVES =
  'B D3, W F3, B D4, W F4, B D5, W F5, B D6, W F6, B D7, W F7'.split(', ');

export function parsePoint(name) {
  return { x: 'ABCDEFGHJ'.indexOf(name[0]), y: SIZE - Number(name.slice(1)) };
}

/** Sets points of a 9×9 board from text such as `B E5, W C3, - D4`. */
export function setPoints(text, board = EMPTY_BOARD) {
  const changes = text.split(', ').map(entry => {
    const [state, name] = entry.split(' ');
    return { point: parsePoint(name), state: state === '-' ? null : state };
  });
  return applyChanges(board, changes);
}

export function formatMoves(moves) {
  return moves
    .map(
      ({ color, point }) =>
        `${color} ${point ? formatPoint(point, SIZE) : 'pass'}`,
    )
    .join(', ');
}

export function startGame(board = EMPTY_BOARD, firstColor = 'B') {
  return startRecording({
    grid: createCenteredGrid(board.length),
    board,
    firstColor,
  });
}

export function observe(state, observation) {
  const time = Date.parse(state.lastTimestamp) + FRAME_INTERVAL_MS;
  const context = { ...state, timestamp: new Date(time).toISOString() };
  return applyFrameResult(state, interpretObservation(context, observation));
}

/** One frame of `board`, with a hand over the points named in `hidden`. */
export function showFrame(state, board, hidden = '') {
  const hiddenPoints = hidden.split(' ').filter(Boolean).map(parsePoint);
  return observe(state, createObservation(board, { hiddenPoints }));
}

export function showStable(state, board) {
  return showFrame(showFrame(state, board), board);
}

/** Applies each step to the likely position and shows it for two frames. */
export function playSteps(start, ...steps) {
  return steps.reduce(
    (state, step) =>
      showStable(state, setPoints(step, state.proposal?.board ?? state.board)),
    start,
  );
}
