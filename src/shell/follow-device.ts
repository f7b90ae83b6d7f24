import { AppState } from 'react-native';
import { appResumed, minutePassed, readClock, readDevice } from '@/store/device-slice';
import type { Launched } from './launch';

const MINUTE_MS = 60_000;

/** Keeps the store's clock running while the app is in front, and saves at once when it leaves. */
export function followDevice({ store, ports, flush }: Launched): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function awaitNextMinute(): void {
    timer = setTimeout(
      () => {
        store.dispatch(minutePassed(readClock(ports)));
        awaitNextMinute();
      },
      MINUTE_MS - (ports.now().getTime() % MINUTE_MS),
    );
  }

  const subscription = AppState.addEventListener('change', (status) => {
    clearTimeout(timer);
    if (status !== 'active') return void flush();
    store.dispatch(appResumed(readDevice(ports)));
    awaitNextMinute();
  });
  awaitNextMinute();

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
