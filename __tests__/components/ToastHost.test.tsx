import { act, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const OVER_HALF_OF_ERROR_DURATION_MS = 3000;

async function advanceOverHalfOfDuration() {
  await act(() =>
    jest.advanceTimersByTimeAsync(OVER_HALF_OF_ERROR_DURATION_MS),
  );
}

test('opening a sheet does not extend a toast', async () => {
  const services = await renderApp();
  await pressButton('Settings');
  services.failWrites(() => true);
  await pressButton('Increase Komi');
  await advanceOverHalfOfDuration();

  await pressButton(/^Language/);
  expect(screen.getByText(/^Your phone is full/)).toBeOnTheScreen();
  await advanceOverHalfOfDuration();

  expect(screen.queryByText(/^Your phone is full/)).toBeNull();
});
