import type { KeyValueStorage } from '../../src/services/persistence';
import { waitForDelay } from '../../src/services/waitForDelay';

export const READ_MODES = [
  'succeed',
  'slowLibrary',
  'failLibrary',
  'failAll',
] as const;
type ReadMode = (typeof READ_MODES)[number];

const SLOW_READ_MS = 10_000;

/** Wraps `storage` so that its reads follow the current mode. Only the Library lists keys. */
export function addReadFaults(
  storage: KeyValueStorage,
  getMode: () => ReadMode,
): KeyValueStorage {
  return {
    ...storage,
    async getAllKeys() {
      if (getMode() === 'slowLibrary') {
        await waitForDelay(SLOW_READ_MS);
      }
      if (getMode() === 'failLibrary') {
        throw new Error('injected failure of getAllKeys');
      }
      return storage.getAllKeys();
    },
    async getMany(keys) {
      if (getMode() === 'failAll') {
        throw new Error('injected failure of getMany');
      }
      return storage.getMany(keys);
    },
  };
}
