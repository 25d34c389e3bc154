import {
  INTERVAL_MS,
  loadStoredRecording,
  startGame,
} from '../../support/recordingStore';

jest.useFakeTimers();

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.clearAllTimers());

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
    const { record } = await loadStoredRecording(services);
    expect(record.moves.map(move => move.photoUri)).toEqual([...files.keys()]);
    expect(removeTemporaryFile.mock.calls.flat()).toEqual([...files.values()]);
  });

  test('finishing removes the photo of an undone move', async () => {
    const { services, getState, showGame } = await startGame();
    await showGame('E5');
    await showGame('E5 C3');
    getState().undoLastMove();
    await getState().finishGame({ isProposalAccepted: false });

    const { record } = await loadStoredRecording(services);
    expect([...services.fileSystem.files.keys()]).toEqual([
      record.moves[0].photoUri,
    ]);
  });

  test('a move keeps its photo when the temporary file cannot be removed', async () => {
    const { services, showGame } = await startGame();
    services.failWrites(operation => operation === 'removeTemporaryFile');
    await showGame('E5');

    const { record } = await loadStoredRecording(services);
    expect(record.moves[0].photoUri).not.toBeNull();
  });

  test('a move keeps its photo when the photos cannot be listed', async () => {
    const { services, showGame } = await startGame();
    jest
      .spyOn(services.fileSystem, 'listDirectory')
      .mockRejectedValue(new Error('EIO'));
    await showGame('E5');

    const { record } = await loadStoredRecording(services);
    expect(record.moves[0].photoUri).not.toBeNull();
  });

  test('a full disk drops the photo and keeps the move', async () => {
    const { services, getState, showGame } = await startGame();
    services.failWrites(operation => operation === 'copyToDocuments');
    await showGame('E5');

    const { record } = await loadStoredRecording(services);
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

    const { record } = await loadStoredRecording(services);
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

    const { session } = await loadStoredRecording(services);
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
    await getState().finishGame({ isProposalAccepted: false });
    expect(await loadStoredRecording(services)).toMatchObject({
      record: { moves: [{ photoUri: null }, { photoUri: null }] },
      session: undefined,
    });
  });

  test('a write that is being repeated does not reopen a finished session', async () => {
    const { services, getState } = await recordTwoMoves();
    limitFileCount(services, 0);
    getState().setPaused(true);
    await getState().finishGame({ isProposalAccepted: false });
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    expect((await loadStoredRecording(services)).session).toBeUndefined();
  });
});
