import { File, type Directory } from 'expo-file-system';
import type { KeyValueStore } from '@/application/ports/storage';

/** A file for each key. */
export function fileStore(folder: Directory): KeyValueStore {
  return {
    async getItem(key) {
      const file = new File(folder, key);
      return file.exists ? file.text() : null;
    },
    async setItem(key, value) {
      folder.create({ idempotent: true, intermediates: true });
      // Writing is not atomic, and a full disk must not cut short the file that is there.
      const draft = new File(folder, `${key}.draft`);
      draft.write(value);
      await draft.move(new File(folder, key), { overwrite: true });
    },
    async removeItem(key) {
      const file = new File(folder, key);
      if (file.exists) file.delete();
    },
    getAllKeys: async () => (folder.exists ? folder.list().map((entry) => entry.name) : []),
  };
}
