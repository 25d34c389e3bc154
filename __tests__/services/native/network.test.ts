import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../../src/services/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to isOnline %s', async (isConnected, expected) => {
  NetInfo.refresh.mockResolvedValue({ isConnected });

  expect(await createNetwork().isOnline()).toBe(expected);
});

test('notifies a listener of a lost connection', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test('turns the reachability requests off', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});
