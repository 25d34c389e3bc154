import { act } from '@testing-library/react-native';

/** Covers the default photo interval and the confirming frames of a live recording. */
const DEFAULT_DURATION_MS = 6000;
/** Short steps let React commit between two timers. */
const STEP_MS = 500;

/** Requires fake timers. */
export async function advanceTime(durationMs = DEFAULT_DURATION_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
}
