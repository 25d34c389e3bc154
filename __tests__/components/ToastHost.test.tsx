import { fireEvent, screen } from '@testing-library/react-native';
import { buildRecord } from '../../dev/samples/records';
import { openRecord, pressButton, renderApp } from '../support/renderApp';
import { advanceTime } from '../support/timers';

jest.useFakeTimers();

const OVER_HALF_OF_ERROR_DURATION_MS = 3000;

test('opening a sheet does not extend a toast', async () => {
  const services = await renderApp();
  await pressButton('Settings');
  services.failWrites(() => true);
  await pressButton('Increase Komi');
  await advanceTime(OVER_HALF_OF_ERROR_DURATION_MS);

  await pressButton(/^Language/);
  expect(screen.getByText(/^Your phone is full/)).toBeOnTheScreen();
  await advanceTime(OVER_HALF_OF_ERROR_DURATION_MS);

  expect(screen.queryByText(/^Your phone is full/)).toBeNull();
});

test('the toast of a save appears once, on the screen that the user returns to', async () => {
  await openRecord(buildRecord());
  await pressButton('Edit Info');
  fireEvent.changeText(await screen.findByLabelText('Event'), 'Club night');

  await pressButton('Save');
  await screen.findByLabelText('Export');

  expect(screen.getByText('Game info saved')).toBeOnTheScreen();
  // The Library is still mounted beneath the record.
  expect(
    screen.getAllByText('Game info saved', { includeHiddenElements: true }),
  ).toHaveLength(1);
});
