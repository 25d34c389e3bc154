import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from '../device';

/** An unknown state counts as online, so that the request itself decides. */
function isOnlineState(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetwork(): Network {
  // By default the library polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isOnlineState(await NetInfo.refresh()),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isOnlineState(state))),
  };
}
