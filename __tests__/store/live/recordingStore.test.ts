import { buildRecord } from '../../../dev/samples/records';
import { createCenteredGrid } from '../../../dev/simulation/observation';
import { createLiveSession, startRecording } from '../../../src/live';
import { createAppScope } from '../../../src/store';
import { createRecordingStore } from '../../../src/store/live/recordingStore';
import {
  createFrame,
  createLiveServices,
  formatMoves,
  playBoard,
} from '../../support/live';

jest.useFakeTimers();

const RECORD_ID = 'game';
const INTERVAL_MS = 4000;

async function loadStored(services) {
  const { records } = createAppScope(services);
  return {
    record: (await records.loadRecord(RECORD_ID)).value,
    session: (await records.loadLiveSession(RECORD_ID)).value,
  };
}

/** Opens the stored recording on a new scope, as a restarted app does. */
async function openRecording(services) {
  const store = createRecordingStore(
    createAppScope(services),
    await loadStored(services),
  );
  const readFrame = jest.fn(async () => services.camera.store.getState().scene);
  store.getState().watchFrames(readFrame);
  await jest.advanceTimersByTimeAsync(1000);

  function setGame(coordinates) {
    services.camera.store.setState({
      scene: createFrame(playBoard(coordinates)),
    });
  }
  async function showGame(coordinates) {
    setGame(coordinates);
    await jest.advanceTimersByTimeAsync(INTERVAL_MS + 1000);
  }
  const getStoredMoves = async () =>
    formatMoves((await loadStored(services)).record);
  return {
    services,
    getState: store.getState,
    readFrame,
    setGame,
    showGame,
    getStoredMoves,
  };
}

async function startGame() {
  const services = createLiveServices();
  const live = startRecording({
    grid: createCenteredGrid(9),
    board: playBoard(''),
    firstColor: 'B',
  });
  await createAppScope(services).records.saveRecord(
    buildRecord({ id: RECORD_ID, type: 'game', boardSize: 9 }),
    createLiveSession(live, {
      id: RECORD_ID,
      recordId: RECORD_ID,
      intervalSec: INTERVAL_MS / 1000,
      isPaused: false,
    }),
  );
  return openRecording(services);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.clearAllTimers());

describe('frames', () => {
  test('an unchanged board is read once per interval', async () => {
    const { readFrame } = await startGame();
    readFrame.mockClear();
    await jest.advanceTimersByTimeAsync(5 * INTERVAL_MS);
    expect(readFrame).toHaveBeenCalledTimes(5);
  });

  test('the confirming frame does not wait for the interval', async () => {
    const { getState, setGame } = await startGame();
    setGame('E5');
    await jest.advanceTimersByTimeAsync(INTERVAL_MS + 500);
    expect(getState().live.moves).toHaveLength(1);
  });

  test('an unchanged board causes no write', async () => {
    const { services } = await startGame();
    const setMany = jest.spyOn(services.keyValueStorage, 'setMany');
    await jest.advanceTimersByTimeAsync(5 * INTERVAL_MS);
    expect(setMany).not.toHaveBeenCalled();
  });

  test('a failed frame is reported until the next one succeeds', async () => {
    const { getState, readFrame } = await startGame();
    readFrame.mockRejectedValueOnce(new Error('no frame'));
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    expect(getState().hasFrameFailure).toBe(true);
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    expect(getState().hasFrameFailure).toBe(false);
  });

  test('each recorded move gives one haptic', async () => {
    const { services, showGame } = await startGame();
    await showGame('E5');
    await showGame('E5 C3');
    expect(services.haptics.events).toEqual(['move', 'move']);
  });
});

describe('photos', () => {
  test('each move keeps one photo and no temporary file', async () => {
    const { services, showGame } = await startGame();
    const removeTemporaryFile = jest.spyOn(
      services.fileSystem,
      'removeTemporaryFile',
    );
    await showGame('E5');
    await showGame('E5 C3');

    const { files } = services.fileSystem;
    const { record } = await loadStored(services);
    expect(record.moves.map(move => move.photoUri)).toEqual([...files.keys()]);
    expect(removeTemporaryFile.mock.calls.flat()).toEqual([...files.values()]);
  });

  test('finishing removes the photo of an undone move', async () => {
    const { services, getState, showGame } = await startGame();
    await showGame('E5');
    await showGame('E5 C3');
    getState().undoLastMove();
    await getState().finish({ isProposalAccepted: false });

    const { record } = await loadStored(services);
    expect([...services.fileSystem.files.keys()]).toEqual([
      record.moves[0].photoUri,
    ]);
  });

  test('a full disk drops the photo and keeps the move', async () => {
    const { services, getState, showGame } = await startGame();
    services.failWrites(operation => operation === 'copyToDocuments');
    await showGame('E5');

    const { record } = await loadStored(services);
    expect(record.moves).toMatchObject([{ color: 'B', photoUri: null }]);
    expect(getState()).toMatchObject({
      hasPhotoFailure: true,
      saveError: null,
    });
  });
});

describe('when the disk has no space for the record', () => {
  /** Fails every write that needs space while more than `fileCount` photos exist. */
  function limitFileCount(services, fileCount) {
    services.failWrites(
      operation =>
        operation !== 'removePath' &&
        services.fileSystem.files.size > fileCount,
    );
  }

  async function recordTwoMoves() {
    const game = await startGame();
    await game.showGame('E5');
    await game.showGame('E5 C3');
    return game;
  }

  test('photos are removed so that the move is stored', async () => {
    const { services, showGame, getStoredMoves } = await recordTwoMoves();
    limitFileCount(services, 0);
    await showGame('E5 C3 G7');
    expect(await getStoredMoves()).toBe('B E5, W C3, B G7');
  });

  test('only the oldest photos are removed', async () => {
    const { services, showGame } = await recordTwoMoves();
    const [, newestPath] = services.fileSystem.files.keys();
    limitFileCount(services, 1);
    await showGame('E5 C3 G7');

    const { record } = await loadStored(services);
    expect(record.moves.map(move => move.photoUri)).toEqual([
      null,
      newestPath,
      null,
    ]);
  });

  test('a stored proposal refers to no removed photo', async () => {
    const { services, getState, showGame } = await startGame();
    await showGame('E5 C3');
    limitFileCount(services, 0);
    getState().setPaused(true);
    await jest.advanceTimersByTimeAsync(0);

    const { session } = await loadStored(services);
    expect(session.proposal.moves).toMatchObject([
      { photoUri: null },
      { photoUri: null },
    ]);
  });

  test('the removal is reported as a photo failure', async () => {
    const { services, getState } = await recordTwoMoves();
    limitFileCount(services, 0);
    getState().setPaused(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(getState()).toMatchObject({
      hasPhotoFailure: true,
      saveError: null,
    });
  });

  test('Finish succeeds without the photos', async () => {
    const { services, getState } = await recordTwoMoves();
    limitFileCount(services, 0);
    await getState().finish({ isProposalAccepted: false });
    expect(await loadStored(services)).toMatchObject({
      record: { moves: [{ photoUri: null }, { photoUri: null }] },
      session: undefined,
    });
  });

  test('a write that is being repeated does not reopen a finished session', async () => {
    const { services, getState } = await recordTwoMoves();
    limitFileCount(services, 0);
    getState().setPaused(true);
    await getState().finish({ isProposalAccepted: false });
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    expect((await loadStored(services)).session).toBeUndefined();
  });
});

describe('storage', () => {
  test('a write error other than storageFull removes no photo', async () => {
    const { services, showGame } = await startGame();
    jest
      .spyOn(services.keyValueStorage, 'setMany')
      .mockRejectedValue(new Error('database is locked'));
    await showGame('E5');
    expect(services.fileSystem.files.size).toBe(1);
  });

  test('a store that is closed during a failing Finish stops writing', async () => {
    const { services, getState, showGame } = await startGame();
    await showGame('E5');
    services.failWrites(() => true);
    const finishing = getState().finish({ isProposalAccepted: false });
    getState().close();
    await expect(finishing).rejects.toThrow();

    services.failWrites(null);
    const setMany = jest.spyOn(services.keyValueStorage, 'setMany');
    await jest.advanceTimersByTimeAsync(2 * INTERVAL_MS);
    expect(setMany).not.toHaveBeenCalled();
  });

  test('a crash loses neither a move nor a proposal', async () => {
    const { services, showGame } = await startGame();
    await showGame('E5');
    await showGame('E5 C3 G7');
    jest.clearAllTimers();

    const resumed = await openRecording(services);
    await resumed.getState().finish({ isProposalAccepted: true });
    expect(await resumed.getStoredMoves()).toBe('B E5, W C3, B G7');
  });

  test('a pause is remembered', async () => {
    const { services, getState } = await startGame();
    getState().setPaused(true);
    await jest.advanceTimersByTimeAsync(0);
    expect((await openRecording(services)).getState().isPaused).toBe(true);
  });

  test('a failed write is retried without a further move', async () => {
    const { services, getState, showGame, getStoredMoves } = await startGame();
    services.failWrites(() => true);
    await showGame('E5');
    await showGame('E5 C3');
    expect(getState().saveError).toMatchObject({ code: 'storageFull' });

    services.failWrites(null);
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    expect(getState().saveError).toBeNull();
    expect(await getStoredMoves()).toBe('B E5, W C3');
  });

  test.each(['setMany', 'removeMany'])(
    'recording continues after Finish fails at %s',
    async failingOperation => {
      const { services, getState, showGame, getStoredMoves } =
        await startGame();
      await showGame('E5');
      services.failWrites(operation => operation === failingOperation);
      await expect(
        getState().finish({ isProposalAccepted: false }),
      ).rejects.toThrow();

      services.failWrites(null);
      await showGame('E5 C3');
      expect(await getStoredMoves()).toBe('B E5, W C3');
    },
  );

  test('no later frame reopens a finished session', async () => {
    const { services, getState, showGame } = await startGame();
    await getState().finish({ isProposalAccepted: false });
    await showGame('E5');
    expect(await loadStored(services)).toMatchObject({
      record: { moves: [] },
      session: undefined,
    });
  });

  test('a closed store stops retrying', async () => {
    const { services, getState, showGame, getStoredMoves } = await startGame();
    services.failWrites(() => true);
    await showGame('E5');
    getState().close();
    services.failWrites(null);
    await jest.advanceTimersByTimeAsync(2 * INTERVAL_MS);
    expect(await getStoredMoves()).toBe('');
  });
});
