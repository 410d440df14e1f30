import type { KeyValueStorage } from '@/services/types';
import { assertDiskHasSpace, type FailureSwitch } from './failures';

export function createPreviewKeyValueStorage(namespace: string, failureSwitch: FailureSwitch): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${namespace}:${key}`),
    async setItem(key, value) {
      assertDiskHasSpace(failureSwitch);
      localStorage.setItem(`${namespace}:${key}`, value);
    },
  };
}
