import type { KeyValueStore } from '@/types/storage';

export interface FakeKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  /** Characters returned by all reads so far. */
  readCharacterCount: number;
  /** Keys that may still be written or removed; at 0 every change rejects, as if the app had been killed. */
  remainingWriteCount: number;
}

export function createFakeKeyValueStore(values = new Map<string, string>()): FakeKeyValueStore {
  function read(key: string) {
    const value = values.get(key) ?? null;
    store.readCharacterCount += value?.length ?? 0;
    return value;
  }

  function write(key: string, value: string | null) {
    if (store.remainingWriteCount <= 0) throw new Error(`Cannot write key "${key}"`);
    store.remainingWriteCount--;
    if (value === null) values.delete(key);
    else values.set(key, value);
  }

  const store: FakeKeyValueStore = {
    values,
    readCharacterCount: 0,
    remainingWriteCount: Infinity,
    getItem: async (key) => read(key),
    setItem: async (key, value) => write(key, value),
    removeItem: async (key) => write(key, null),
    multiGet: async (keys) => keys.map((key) => [key, read(key)] as const),
    multiSet: async (entries) => entries.forEach(([key, value]) => write(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => write(key, null)),
    getAllKeys: async () => [...values.keys()],
  };
  return store;
}
