import type { Dispatch, ListenerMiddlewareInstance, MiddlewareAPI } from '@reduxjs/toolkit';
import { newestWins } from '@/application/newest-wins';
import { translationsFor } from '@/content/translator';
import type { Wording } from '@/models/locale/wording';
import { appResumed, minutePassed } from '../device-slice';
import type { RootState } from '../root-reducer';
import { selectFormatters } from '../selectors';

export type Listeners = ListenerMiddlewareInstance<RootState>;
export type StoreAccess = MiddlewareAPI<Dispatch, RootState>;

export const wordingOf = async (state: RootState): Promise<Wording> => ({
  t: await translationsFor(state.data.settings.language),
  format: selectFormatters(state),
});

/** Data that could not be read looks empty, and matching the phone to it would wipe what is still right. */
const knowsData = ({ device, storage }: RootState): boolean =>
  device.now > 0 && !storage.handedOver && !['unreadable', 'newer'].includes(storage.opening.outcome);

/** Runs the job at launch, on resume, after any change to the data, and each minute for as long as it has failed. */
export function followData(
  listeners: Listeners,
  hasFailed: (state: RootState) => boolean,
  job: (store: StoreAccess) => Promise<void>,
): (store: StoreAccess) => Promise<void> {
  const run = newestWins(job);
  listeners.startListening({
    predicate: (action, state, previous) =>
      knowsData(state) &&
      (state.data !== previous.data ||
        appResumed.match(action) ||
        (minutePassed.match(action) && hasFailed(state))),
    effect: (_, store) => run(store),
  });
  return run;
}
