import {
  INTERVAL_MS,
  loadStoredRecording,
  openRecording,
  startGame,
} from '../../support/recordingStore';

jest.useFakeTimers();

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.clearAllTimers());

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
    const finishing = getState().finishGame({ isProposalAccepted: false });
    getState().stopWrites();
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
    await resumed.getState().finishGame({ isProposalAccepted: true });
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
        getState().finishGame({ isProposalAccepted: false }),
      ).rejects.toThrow();

      services.failWrites(null);
      await showGame('E5 C3');
      expect(await getStoredMoves()).toBe('B E5, W C3');
    },
  );

  test('no later frame reopens a finished session', async () => {
    const { services, getState, showGame } = await startGame();
    await getState().finishGame({ isProposalAccepted: false });
    await showGame('E5');
    expect(await loadStoredRecording(services)).toMatchObject({
      record: { moves: [] },
      session: undefined,
    });
  });

  test('a closed store stops retrying', async () => {
    const { services, getState, showGame, getStoredMoves } = await startGame();
    services.failWrites(() => true);
    await showGame('E5');
    getState().stopWrites();
    services.failWrites(null);
    await jest.advanceTimersByTimeAsync(2 * INTERVAL_MS);
    expect(await getStoredMoves()).toBe('');
  });
});
