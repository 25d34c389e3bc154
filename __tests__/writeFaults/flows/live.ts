import { act, screen, userEvent } from '@testing-library/react-native';
import { parseMoves } from '../../../dev/samples/games';
import { buildRecord } from '../../../dev/samples/records';
import { createSimulatedGrid } from '../../../dev/simulation/observation';
import { createLiveSession, startRecording } from '../../../src/live';
import { createAppScope } from '../../../src/store';
import { openLiveSetup } from '../../support/live';
import { createFrame, playBoard } from '../../support/liveServices';
import {
  pressButton,
  pressInDialog,
  renderApp,
  tapPoint,
} from '../../support/renderApp';
import {
  addMovePhotos,
  hasLabel,
  hasText,
  pressButtons,
  storeWithPhotos,
  UNRELATED,
} from './support';

/** Covers the photo interval, the confirming frames and the retry of a write. */
const WAIT_TIME_MS = 6000;
const GRID = createSimulatedGrid(9);
const GAME = buildRecord({
  id: 'game',
  type: 'game',
  boardSize: 9,
  grid: GRID,
  moves: addMovePhotos('game', parseMoves(9, 'E5 C3')),
});
const WITH_PHOTO = { photoUri: true };

function waitForRecorder() {
  return act(() => jest.advanceTimersByTimeAsync(WAIT_TIME_MS));
}

async function showGame({ camera }, coordinates) {
  const scene = createFrame(playBoard(coordinates));
  await act(async () => camera.store.setState({ scene }));
  await waitForRecorder();
}

/** Starts the app on an unfinished recording of `GAME`, as after a crash. */
async function openLibrary(services, isPaused = false) {
  const board = playBoard('E5 C3');
  await storeWithPhotos(services, [GAME]);
  await createAppScope(services).records.saveRecord(
    GAME,
    createLiveSession(startRecording({ grid: GRID, board, firstColor: 'B' }), {
      id: GAME.id,
      recordId: GAME.id,
      intervalSec: 4,
      isPaused,
    }),
  );
  services.camera.store.setState({ scene: createFrame(board) });
  await renderApp({ services });
}

async function resumeGame(services, isPaused = false) {
  await openLibrary(services, isPaused);
  await pressButton(/Resume$/);
  await screen.findByText('Move 2');
}

async function openProposal(services) {
  await resumeGame(services);
  await showGame(services, 'E5 C3 G7 C7');
}

/** A change is confirmed when `text` is shown without the warning about unsaved moves. */
function createRecordingFlow({ text, game, isPaused = false, ...steps }) {
  return {
    open: resumeGame,
    retry: waitForRecorder,
    isConfirmed: () => hasText(text) && !hasText(/not saved yet/),
    expected: { records: [game, UNRELATED], sessions: [{ isPaused }] },
    ...steps,
  };
}

function createFinishFlow({ moveCount, ...steps }) {
  const moves = Array(moveCount).fill(WITH_PHOTO);
  return {
    isConfirmed: () => hasLabel('Edit Info'),
    expected: { records: [{ moves }, UNRELATED], sessions: [] },
    ...steps,
  };
}

export const LIVE_FLOWS = {
  'starting a live recording': {
    async open(services) {
      await openLiveSetup(services);
      await screen.findByText('Board found');
      await pressButton('White');
    },
    perform: () => pressButton('Start'),
    isConfirmed: () => hasText('Move 0'),
    expected: {
      records: [{ type: 'game', toMove: 'W' }, UNRELATED],
      sessions: [{ isPaused: false }],
    },
  },

  'resuming after a restart and recording a move': createRecordingFlow({
    open: openLibrary,
    async perform(services) {
      await pressButton(/Resume$/);
      await screen.findByText('Move 2');
      await showGame(services, 'E5 C3 G7');
    },
    text: 'Move 3',
    game: { moves: Array(3).fill(WITH_PHOTO) },
  }),

  'proposing two quick moves': createRecordingFlow({
    perform: services => showGame(services, 'E5 C3 G7 C7'),
    text: 'Two new stones appeared',
    game: { proposedMoves: [WITH_PHOTO, WITH_PHOTO] },
  }),

  'accepting a proposal': createRecordingFlow({
    open: openProposal,
    perform: () => pressButton('Yes, add both'),
    text: 'Move 4',
    game: { moves: Array(4).fill(WITH_PHOTO), proposedMoves: [] },
  }),

  'pausing a recording': createRecordingFlow({
    perform: () => pressButton('Pause'),
    text: 'Paused',
    game: {},
    isPaused: true,
  }),

  'ending a pause': createRecordingFlow({
    open: services => resumeGame(services, true),
    perform: () => pressButton('Resume'),
    text: 'Watching',
    game: {},
  }),

  'undoing a live move': createRecordingFlow({
    perform: () => pressButton('Undo last move'),
    text: 'Move 1',
    game: { moves: [WITH_PHOTO] },
  }),

  'correcting the live board': createRecordingFlow({
    tapsPoints: true,
    async perform() {
      await userEvent.press(screen.getAllByLabelText('Correct')[0]);
      await screen.findByText('Correct the board');
      await tapPoint('C3');
      await pressButton('Continue');
    },
    text: 'Move 1',
    game: { moves: [WITH_PHOTO] },
  }),

  'leaving a recording': {
    async open(services) {
      await resumeGame(services);
      await pressButton('Back');
    },
    perform: () => pressInDialog('Leave'),
    isConfirmed: () => hasLabel(/Resume$/),
    expected: {
      records: [{ moves: [WITH_PHOTO, WITH_PHOTO] }, UNRELATED],
      sessions: [{ isPaused: false }],
    },
  },

  'finishing after an undo': createFinishFlow({
    async open(services) {
      await resumeGame(services);
      await pressButton('Undo last move');
    },
    perform: () => pressButton('Finish'),
    moveCount: 1,
  }),

  'finishing with a proposal': createFinishFlow({
    open: openProposal,
    perform: () => pressButtons('Finish', 'Accept and finish'),
    moveCount: 4,
  }),

  'finishing a recording whose session is unreadable': createFinishFlow({
    async open(services) {
      await openLibrary(services);
      services.keyValueStorage.values.set('live:game', '{');
      await pressButton(/Resume$/);
    },
    perform: () => pressButton('Finish'),
    moveCount: 2,
  }),
};
