import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { MAX_KEYS_PER_QUERY, type KeyValueStorage } from '../persistence';
import { rethrowStorageError } from './storageErrors';

const DATABASE_NAME = 'kifulight';

export function createKeyValueStorage(): KeyValueStorage {
  const storage = createAsyncStorage(DATABASE_NAME);
  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (let start = 0; start < keys.length; start += MAX_KEYS_PER_QUERY) {
        const batch = keys.slice(start, start + MAX_KEYS_PER_QUERY);
        Object.assign(values, await storage.getMany(batch));
      }
      return values;
    },
    setMany: entries => storage.setMany(entries).catch(rethrowStorageError),
    removeMany: keys => storage.removeMany(keys).catch(rethrowStorageError),
  };
}
