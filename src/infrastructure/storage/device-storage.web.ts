import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStore, Storage } from '@/application/ports/storage';
import { asyncStore } from './async-store';
import { claimAmongTabs } from './tab-claim';

function databaseStore(name: string): KeyValueStore {
  const table = createStore(name, 'pieces');
  return {
    getItem: async (key) => (await get<string>(key, table)) ?? null,
    setItem: (key, value) => set(key, value, table),
    removeItem: (key) => del(key, table),
    getAllKeys: () => keys<string>(table),
  };
}

export function deviceStorage(name: string): Storage {
  return {
    main: asyncStore(name),
    spare: databaseStore(`${name}-last-good`),
    claim: (handOver) => claimAmongTabs(name, handOver),
  };
}
