import { createFrameLoop } from '../../../src/store/live/frameLoop';

jest.useFakeTimers();

const ANALYSIS_MS = 3000;
const DELAY_MS = 500;

function createSlowLoop() {
  const counts = { running: 0, maxRunning: 0, failures: 0 };
  const watchFrames = createFrameLoop({
    async processFrame() {
      counts.running += 1;
      counts.maxRunning = Math.max(counts.maxRunning, counts.running);
      await new Promise(resolve => setTimeout(resolve, ANALYSIS_MS));
      counts.running -= 1;
      return DELAY_MS;
    },
    onFailure: () => (counts.failures += 1),
  });
  return { counts, watchFrames, readFrame: jest.fn(async () => ({})) };
}

afterEach(() => jest.clearAllTimers());

test('reads no frame while the previous one is analyzed', async () => {
  const { watchFrames, readFrame } = createSlowLoop();
  watchFrames(readFrame);
  await jest.advanceTimersByTimeAsync(3 * (ANALYSIS_MS + DELAY_MS) - 1);
  expect(readFrame).toHaveBeenCalledTimes(3);
});

test('a restart waits for the analysis that is still running', async () => {
  const { counts, watchFrames, readFrame } = createSlowLoop();
  const stopLoop = watchFrames(readFrame);
  await jest.advanceTimersByTimeAsync(1);
  stopLoop();
  watchFrames(readFrame);
  await jest.advanceTimersByTimeAsync(ANALYSIS_MS + 1);
  expect(readFrame).toHaveBeenCalledTimes(2);
  expect(counts.maxRunning).toBe(1);
});

test('reads nothing after a stop', async () => {
  const { watchFrames, readFrame } = createSlowLoop();
  const stopLoop = watchFrames(readFrame);
  await jest.advanceTimersByTimeAsync(1);
  stopLoop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(readFrame).toHaveBeenCalledTimes(1);
});

test('reports a failed read and continues', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { counts, watchFrames, readFrame } = createSlowLoop();
  watchFrames(readFrame.mockRejectedValueOnce(new Error('no frame')));
  await jest.advanceTimersByTimeAsync(ANALYSIS_MS);
  expect(counts).toMatchObject({ failures: 1, running: 1 });
});
