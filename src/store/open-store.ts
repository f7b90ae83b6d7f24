import { configureStore, createListenerMiddleware, isAnyOf, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig } from 'redux-persist';
import type { Ports } from '@/application/ports/ports';
import { openVault } from '@/application/storage/data-vault';
import type { PlannerData } from '@/models/planner-data';
import { startAutosave, type Autosave } from './autosave';
import { allDataDeleted } from './data-events';
import { appResumed, readDevice } from './device-slice';
import { followWithCalendar } from './phone/follow-with-calendar';
import { followWithReminders } from './phone/follow-with-reminders';
import { rootReducer, type RootState } from './root-reducer';
import { saveFailureChanged, storageHandedOver, storageOpened } from './storage-slice';

export type AppStore = Store<RootState>;

export type OpenStore = {
  store: AppStore;
  /** Resolves once every change so far has been saved, or has failed to be. */
  flush: () => Promise<void>;
  close: () => Promise<void>;
};

// The data is read before redux-persist starts, because it answers a failed or slow read by saving an empty state.
function persistConfig(
  loaded: PlannerData | undefined,
  autosave: Autosave,
): PersistConfig<RootState> & { deserialize: false } {
  return {
    key: 'planner',
    whitelist: ['data'],
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => loaded && { data: loaded },
      setItem: async (_: string, { data }: Partial<RootState>) => data && autosave.save(data),
      removeItem: () => Promise.reject(new Error('Data is deleted by saving an empty document')),
    },
  };
}

async function loadStore(ports: Ports): Promise<OpenStore> {
  const vault = await openVault(ports.storage, ports.now);
  const autosave: Autosave = startAutosave(vault, (failed) => store.dispatch(saveFailureChanged(failed)));
  const listeners = createListenerMiddleware<RootState>();
  const store = configureStore({
    reducer: persistReducer(persistConfig(vault.data, autosave), rootReducer),
    // The two development checks would walk every shift on every action.
    middleware: (defaults) =>
      defaults({ thunk: false, immutableCheck: false, serializableCheck: false }).prepend(
        listeners.middleware,
      ),
    devTools: false,
  });

  listeners.startListening({
    actionCreator: allDataDeleted,
    effect: (_, { getState }) => autosave.save(getState().data, { erase: true }),
  });

  // Shared and picked files are copies of the data too.
  listeners.startListening({
    matcher: isAnyOf(storageOpened, allDataDeleted),
    effect: () => ports.files.clearTemporary?.(),
  });

  if (ports.reminders) followWithReminders(listeners, ports.reminders, ports.now);
  if (ports.systemCalendar) followWithCalendar(listeners, ports.systemCalendar, ports.storage.main);

  const persistor = await new Promise<ReturnType<typeof persistStore>>((resolve) => {
    const starting = persistStore(store, null, () => resolve(starting));
  });
  store.dispatch(storageOpened(vault.opening));
  store.dispatch(appResumed(readDevice(ports)));

  const flush = (): Promise<void> => persistor.flush();
  return { store, flush, close: () => flush().then(autosave.stop) };
}

export async function openStore(ports: Ports): Promise<OpenStore> {
  const handOver = async (): Promise<void> => {
    const { store, close } = await opening;
    store.dispatch(storageHandedOver());
    await close();
  };
  const opening: Promise<OpenStore> = Promise.resolve(ports.storage.claim?.(handOver)).then(() =>
    loadStore(ports),
  );
  return opening;
}
