import type { Network } from '../src/services/device';
import { createListeners } from './listeners';

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { addListener, emitEvent } = createListeners<boolean>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe: addListener,
    setOnline(value) {
      isOnline = value;
      emitEvent(value);
    },
  };
}
