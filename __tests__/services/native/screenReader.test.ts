import { AccessibilityInfo } from 'react-native';
import { createScreenReader } from '../../../src/services/native/screenReader';

async function startScreenReader(isEnabled) {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isEnabled);
  const screenReader = createScreenReader();
  await Promise.resolve();
  return screenReader;
}

test('reports a screen reader that is on at launch', async () => {
  const screenReader = await startScreenReader(true);

  expect(screenReader.isEnabled()).toBe(true);
});

test('notifies a subscriber when the screen reader is turned on', async () => {
  const screenReader = await startScreenReader(false);
  const states = [];
  screenReader.subscribe(() => states.push(screenReader.isEnabled()));
  const [, emitChange] = AccessibilityInfo.addEventListener.mock.lastCall;

  emitChange(true);

  expect(states).toEqual([true]);
});
