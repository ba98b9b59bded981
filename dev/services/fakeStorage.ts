import type { KeyValueStorage } from '@/services/services';

import type { ConditionStore } from './conditions';

const SLOW_READ_DURATION_MS = 4000;

export function createMemoryStorage(records = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: () => Promise.resolve([...records.keys()]),
    multiGet: (keys) => Promise.resolve(keys.map((key) => [key, records.get(key) ?? null])),
    setItem(key, value) {
      records.set(key, value);
      return Promise.resolve();
    },
    multiRemove(keys) {
      keys.forEach((key) => records.delete(key));
      return Promise.resolve();
    },
  };
}

/** Confines `storage` to the keys under `prefix`. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  const addPrefix = (key: string) => `${prefix}${key}`;
  const removePrefix = (key: string) => key.slice(prefix.length);
  return {
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map(removePrefix);
    },
    async multiGet(keys) {
      const entries = await storage.multiGet(keys.map(addPrefix));
      return entries.map(([key, value]) => [removePrefix(key), value]);
    },
    setItem: (key, value) => storage.setItem(addPrefix(key), value),
    multiRemove: (keys) => storage.multiRemove(keys.map(addPrefix)),
  };
}

/** Applies `failsStorageReads`, `failsStorageWrites` and `hasSlowStorage` to `storage`. */
export function createFaultyStorage(
  storage: KeyValueStorage,
  conditions: ConditionStore,
): KeyValueStorage {
  async function runOperation<Result>(
    fault: 'failsStorageReads' | 'failsStorageWrites',
    operation: () => Promise<Result>,
  ) {
    if (conditions.getState()[fault]) throw new Error(`Storage failed because ${fault} is set`);
    return operation();
  }

  return {
    async getAllKeys() {
      if (conditions.getState().hasSlowStorage) {
        await new Promise((resolve) => setTimeout(resolve, SLOW_READ_DURATION_MS));
      }
      return runOperation('failsStorageReads', () => storage.getAllKeys());
    },
    multiGet: (keys) => runOperation('failsStorageReads', () => storage.multiGet(keys)),
    setItem: (key, value) => runOperation('failsStorageWrites', () => storage.setItem(key, value)),
    multiRemove: (keys) => runOperation('failsStorageWrites', () => storage.multiRemove(keys)),
  };
}
