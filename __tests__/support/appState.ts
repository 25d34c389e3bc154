import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Calls each `AppState` listener that is still subscribed. */
export async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach(listener => listener(appState)));
}
