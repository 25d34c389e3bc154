import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakeServices';
import { parseMoves } from '../../dev/samples/games';
import {
  createSimulatedGrid,
  createObservation,
} from '../../dev/simulation/observation';
import { renderBoardScene } from '../../dev/synthetic';
import { createEmptyBoard } from '../../src/go/board';
import { formatPoint } from '../../src/go/coordinates';
import { applyMove } from '../../src/go/replay';
import { interpretObservation } from '../../src/live/frameAnalysis';
import { pressButton, renderApp } from './renderApp';

/** Covers the default interval and the confirming frames. */
const SETTLE_TIME_MS = 6000;

/** The position after `coordinates`, played in turn from Black. */
export function playBoard(coordinates, boardSize = 9) {
  const moves = coordinates === '' ? [] : parseMoves(boardSize, coordinates);
  return moves.reduce(applyMove, createEmptyBoard(boardSize));
}

/** Writes moves as `B E5, W pass`. */
export function formatMoves({ moves, boardSize }) {
  return moves
    .map(
      ({ color, point }) =>
        `${color} ${point ? formatPoint(point, boardSize) : 'pass'}`,
    )
    .join(', ');
}

/** Puts a rendered board in front of the camera. */
export function showRenderedBoard(services, board, hand = undefined) {
  const { image } = renderBoardScene({
    board,
    hand,
    seed: 1,
    width: 640,
    height: 640,
  });
  return act(async () => services.camera.store.setState({ scene: image }));
}

/** A frame without pixels: a board, or the status `boardLost` or `blackFrame`. */
export function createFrame(content) {
  return { width: 4, height: 3, data: new Uint8Array(48), content };
}

function createReading(board) {
  return { board, confidences: board.map(row => row.map(() => 1)) };
}

const FAULTLESS_TASKS = {
  recognizeBoard: ({ content }) =>
    Array.isArray(content)
      ? {
          status: 'recognized',
          grid: createSimulatedGrid(content.length),
          reading: createReading(content),
          region: null,
        }
      : { status: 'boardNotFound' },
  readBoard: ({ image: { content }, grid }) =>
    createReading(
      Array.isArray(content) ? content : createEmptyBoard(grid.rowCount),
    ),
  analyzeLiveFrame: ({ image: { content }, ...context }) =>
    interpretObservation(
      context,
      Array.isArray(content) ? createObservation(content) : { status: content },
    ),
};

/** Services whose vision reads frames of `createFrame` without fault; the state machine is real. */
export function createLiveServices(content = playBoard('')) {
  const services = createFakeServices();
  services.analyzer.runTask = async (name, input) =>
    FAULTLESS_TASKS[name](input);
  services.camera.store.setState({ scene: createFrame(content) });
  return services;
}

/** Requires fake timers. */
export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  // Short steps let React commit between two frames.
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
    await act(() => jest.advanceTimersByTimeAsync(500));
  }
}

/** Shows `content` to the camera for long enough to be confirmed. */
export async function showFrame(services, content) {
  await act(async () =>
    services.camera.store.setState({ scene: createFrame(content) }),
  );
  await advanceTime();
}

export async function openLiveSetup(services) {
  await renderApp({ services, unlock: 'recording' });
  await pressButton('Live Record');
  return services;
}

export async function startLiveRecording(services = createLiveServices()) {
  await openLiveSetup(services);
  await screen.findByText('Board found');
  await pressButton('Start');
  await screen.findByText('Watching');
  return services;
}
