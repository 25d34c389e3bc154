import { INTERVAL_MS, startGame } from '../../support/recordingStore';

jest.useFakeTimers();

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
