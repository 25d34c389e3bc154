import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { buildRecord } from '../../../dev/samples/records';
import { pressButton, renderApp } from '../../support/renderApp';

jest.useFakeTimers();

const SEARCH_PLACEHOLDER = 'Player, event or comment';

const backListeners = new Set();
jest.replaceProperty(Platform, 'OS', 'android');
jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });

/** Calls the listeners from the newest until one consumes the event, as Android does. */
async function pressAndroidBack() {
  await act(async () =>
    [...backListeners].reverse().some(listener => listener()),
  );
}

async function openSearch() {
  await renderApp({ records: [buildRecord()] });
  await pressButton('Search');
  await screen.findByPlaceholderText(SEARCH_PLACEHOLDER);
}

test('Android back closes the search', async () => {
  await openSearch();

  await pressAndroidBack();

  expect(screen.queryByPlaceholderText(SEARCH_PLACEHOLDER)).toBeNull();
});

test('Android back closes a screen that covers the search, and keeps the search', async () => {
  await openSearch();
  await pressButton(/^Untitled/);
  await screen.findByLabelText('Edit Info');

  await pressAndroidBack();

  expect(screen.queryByLabelText('Edit Info')).toBeNull();
  expect(screen.getByPlaceholderText(SEARCH_PLACEHOLDER)).toBeOnTheScreen();
});
