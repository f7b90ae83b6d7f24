import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/application/ports/storage';

export function asyncStore(name: string): KeyValueStore {
  const prefix = `${name}:`;
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
