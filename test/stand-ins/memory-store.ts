import type { KeyValueStore } from '@/application/ports/storage';

export type MemoryStore = KeyValueStore & { items: Map<string, string> };

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/** Like AsyncStorage on Android: it keeps UTF-8, and takes a value over 2 MB but cannot read it back. */
export function memoryStore(items = new Map<string, string>()): MemoryStore {
  return {
    items,
    async getItem(key) {
      const value = items.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_READ_LIMIT)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    setItem: async (key, value) => void items.set(key, Buffer.from(value).toString()),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

export const memoryStorage = (): { main: MemoryStore; spare: MemoryStore } => ({
  main: memoryStore(),
  spare: memoryStore(),
});
