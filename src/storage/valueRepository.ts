import type { z } from 'zod';
import type { KeyValueStorage } from '../services/persistence';
import { parseValue, SCHEMA_VERSION, serializeValue } from './storedValue';

export interface ValueRepository<T> {
  /** Resolves with null when no readable value is stored. */
  loadValue(): Promise<T | null>;
  saveValue(value: T): Promise<void>;
}

/**
 * Stores one value, such as the settings. When the value under `key` is
 * unreadable it stays untouched and a fallback key is used instead.
 */
export function createValueRepository<T>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>,
): ValueRepository<T> {
  const fallbackKey = `${key}:fallback-v${SCHEMA_VERSION}`;

  async function readEntry(): Promise<{ activeKey: string; value: T | null }> {
    const texts = await storage.getMany([key, fallbackKey]);
    const isUnreadable = parseValue(schema, texts[key]).status === 'unreadable';
    const activeKey = isUnreadable ? fallbackKey : key;
    const stored = parseValue(schema, texts[activeKey]);
    return {
      activeKey,
      value: stored.status === 'loaded' ? stored.value : null,
    };
  }

  return {
    loadValue: async () => (await readEntry()).value,
    async saveValue(value) {
      const { activeKey } = await readEntry();
      await storage.setMany({ [activeKey]: serializeValue(schema, value) });
    },
  };
}
