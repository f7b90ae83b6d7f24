import type { Reminders } from '@/application/ports/reminders';
import { reminderScheduler } from '@/application/reminders/reminder-scheduler';
import { planReminders } from '@/models/reminders/reminder-plan';
import { appResumed } from '../device-slice';
import { followData, wordingOf, type Listeners, type StoreAccess } from './follow-data';
import { reminderPermissionRead, remindersMatched } from './phone-slice';

/** Keeps the pending reminders in step with the data, whatever changed it. */
export function followWithReminders(listeners: Listeners, reminders: Reminders, now: () => Date): void {
  const scheduler = reminderScheduler(reminders, now);

  async function match({ getState, dispatch }: StoreAccess): Promise<void> {
    const permission = await reminders.permission();
    if (permission !== getState().phone.reminderPermission) dispatch(reminderPermissionRead(permission));
    const state = getState();
    if (!state.data.settings.remindersOn || permission !== 'granted') return scheduler.match([]);
    const wording = await wordingOf(state);
    await reminders.nameChannel?.(wording.t('reminders.channel'));
    await scheduler.match(planReminders(state.data, wording, now().getTime()));
  }

  listeners.startListening({ actionCreator: appResumed, effect: scheduler.distrust });
  followData(
    listeners,
    ({ phone }) => phone.remindersFailed,
    async (store) => {
      const failed = await match(store).then(
        () => false,
        () => true,
      );
      if (failed !== store.getState().phone.remindersFailed) store.dispatch(remindersMatched({ failed }));
    },
  );
}
