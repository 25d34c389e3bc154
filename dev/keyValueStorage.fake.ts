import type { KeyValueStorage } from '../src/services/persistence';

export interface FakeKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const values = new Map<string, string>();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}
