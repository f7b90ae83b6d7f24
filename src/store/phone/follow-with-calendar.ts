import type { KeyValueStore } from '@/application/ports/storage';
import type { SystemCalendar } from '@/application/ports/system-calendar';
import { calendarMirror, type MirrorRequest } from '@/application/system-calendar/calendar-mirror';
import { followData, wordingOf, type Listeners, type StoreAccess } from './follow-data';
import { calendarMirrored, mirrorProgressed, mirrorRequested } from './phone-slice';

const PROGRESS_STEPS = 50;

/** Keeps the system calendar in step with the data, and carries out the user's requests in between. */
export function followWithCalendar(
  listeners: Listeners,
  system: SystemCalendar,
  storage: KeyValueStore,
): void {
  const mirror = calendarMirror(system, storage);
  const requests: MirrorRequest[] = [];

  async function runJob({ getState, dispatch }: StoreAccess, request?: MirrorRequest): Promise<void> {
    const state = getState();
    const onProgress = (share: number): void => {
      if (request) dispatch(mirrorProgressed(Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS));
    };
    const loadWording = (): ReturnType<typeof wordingOf> => wordingOf(state);
    dispatch(calendarMirrored(await mirror({ data: state.data, loadWording, request, onProgress })));
    if (request && requests.length === 0) dispatch(mirrorProgressed(undefined));
  }

  const run = followData(
    listeners,
    ({ phone }) => phone.mirror.problem === 'failed',
    async (store) => {
      do await runJob(store, requests.shift());
      while (requests.length > 0);
    },
  );

  listeners.startListening({
    actionCreator: mirrorRequested,
    effect({ payload }, store) {
      requests.push(payload);
      return run(store);
    },
  });
}
