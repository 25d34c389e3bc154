import { createFakeServices } from '../../dev/fakeServices';
import { parseMoves } from '../../dev/samples/games';
import {
  createObservation,
  createSimulatedGrid,
} from '../../dev/simulation/observation';
import { createEmptyBoard } from '../../src/go/board';
import { applyMove } from '../../src/go/replay';
import { interpretObservation } from '../../src/live/frameAnalysis';
import { createReading } from './reading';

/** The position after `coordinates`, played in turn from Black. */
export function playBoard(coordinates, boardSize = 9) {
  const moves = coordinates === '' ? [] : parseMoves(boardSize, coordinates);
  return moves.reduce(applyMove, createEmptyBoard(boardSize));
}

/** A frame without pixels: a board, or the status `boardLost` or `blackFrame`. */
export function createFrame(content) {
  return { width: 4, height: 3, data: new Uint8Array(48), content };
}

const EXACT_TASKS = {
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

/** Services whose vision reads frames of `createFrame` without error; the state machine is real. */
export function createLiveServices(content = playBoard('')) {
  const services = createFakeServices();
  services.analyzer.runTask = async (name, input) => EXACT_TASKS[name](input);
  services.camera.store.setState({ scene: createFrame(content) });
  return services;
}
