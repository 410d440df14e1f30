import type { KeyValueStorage } from '@/services/types';

export interface FakeKeyValueStorage extends KeyValueStorage {
  valuesByKey: Map<string, string>;
  /** While set, `setItem` rejects with it. */
  writeError: Error | null;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const storage: FakeKeyValueStorage = {
    valuesByKey: new Map(),
    writeError: null,
    getItem: async (key) => storage.valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      if (storage.writeError) throw storage.writeError;
      storage.valuesByKey.set(key, value);
    },
  };
  return storage;
}
