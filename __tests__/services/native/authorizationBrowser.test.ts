import { AppState, Linking } from 'react-native';
import { authorizationBrowser } from '../../../src/services/native/authorizationBrowser';

const REDIRECT_URI = 'com.kifulight.app://oauth/dropbox';
const REDIRECT_URL = `${REDIRECT_URI}?code=1`;
const listeners = new Map();

function addListener(eventName, listener) {
  listeners.set(eventName, listener);
  return { remove: () => listeners.delete(eventName) };
}

const emitState = state => listeners.get('change')(state);
const emitUrl = url => listeners.get('url')({ url });
const openBrowser = () =>
  authorizationBrowser.openUrl('https://example.test', REDIRECT_URI);

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockImplementation(addListener);
  Linking.addEventListener.mockImplementation(addListener);
  Linking.openURL.mockResolvedValue(true);
});

test('accepts a redirect that arrives just after the app becomes active', async () => {
  const result = openBrowser();
  emitState('background');
  emitState('active');
  jest.advanceTimersByTime(500);
  emitUrl(REDIRECT_URL);

  expect(await result).toBe(REDIRECT_URL);
});

test('waits for as long as the user stays in the browser', async () => {
  const result = openBrowser();
  emitState('background');
  jest.advanceTimersByTime(3_600_000);
  emitUrl(REDIRECT_URL);

  expect(await result).toBe(REDIRECT_URL);
});

test('resolves with null when the user returns without a redirect', async () => {
  const result = openBrowser();
  emitState('background');
  emitState('active');
  jest.advanceTimersByTime(2000);

  expect(await result).toBeNull();
});

test('resolves with null when the app never leaves the foreground', async () => {
  const result = openBrowser();
  jest.runAllTimers();

  expect(await result).toBeNull();
});

test('ignores a link to another URI', async () => {
  const result = openBrowser();
  emitUrl('com.kifulight.app://other');
  emitUrl(REDIRECT_URL);

  expect(await result).toBe(REDIRECT_URL);
});

test('rejects and removes its listeners when no browser opens', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  await expect(openBrowser()).rejects.toThrow('No Activity found');
  expect(listeners.size).toBe(0);
});
