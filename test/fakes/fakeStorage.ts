import type { KeyValueStorage } from '@/services/device';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createFakeStorage(values = new Map<string, string>()): FakeStorage {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
