import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../persistence';
import { rethrowStorageError } from './storageErrors';

const DATABASE_NAME = 'kifulight';
/** Each key is one SQL variable, and SQLite before 3.32 accepts 999 in a query. */
const MAX_KEYS_PER_READ = 900;

export function createKeyValueStorage(): KeyValueStorage {
  const storage = createAsyncStorage(DATABASE_NAME);
  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (let start = 0; start < keys.length; start += MAX_KEYS_PER_READ) {
        const batch = keys.slice(start, start + MAX_KEYS_PER_READ);
        Object.assign(values, await storage.getMany(batch));
      }
      return values;
    },
    setMany: entries => storage.setMany(entries).catch(rethrowStorageError),
    removeMany: keys => storage.removeMany(keys).catch(rethrowStorageError),
  };
}
