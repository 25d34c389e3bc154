import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/persistence';

export function createBrowserKeyValueStorage(): KeyValueStorage {
  const database = createStore('kifulight-values', 'values');
  return {
    getAllKeys: () => keys<string>(database),
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, database);
      return Object.fromEntries(
        requestedKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => setMany(Object.entries(entries), database),
    removeMany: removedKeys => delMany(removedKeys, database),
  };
}
