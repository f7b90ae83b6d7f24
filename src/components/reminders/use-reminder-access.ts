import { useTranslation } from 'react-i18next';
import type { Permission } from '@/application/ports/permission';
import type { Reminders } from '@/application/ports/reminders';
import type { Translate } from '@/content/catalogue';
import { confirm } from '@/design-system/dialog';
import { showToast } from '@/design-system/toast';
import { settingsChanged } from '@/store/data-events';
import { useAppDispatch, useAppSelector, usePorts } from '@/store/hooks';
import { reminderPermissionRead } from '@/store/phone/phone-slice';

type ReminderAccess = {
  /** Switched on, and allowed by the system. */
  areOn: boolean;
  /** Nothing in the app can switch them on. */
  areBlocked: boolean;
  /** Asks for permission if need be, and resolves with whether reminders are now on. */
  turnOn: () => Promise<boolean>;
};

async function askSystem(reminders: Reminders, t: Translate): Promise<Permission> {
  await reminders.nameChannel?.(t('reminders.channel'));
  return reminders.requestPermission();
}

// The app cannot read this permission, so it is offered each time that reminders are turned on.
async function offerExactAlarms({ openExactAlarmSettings }: Reminders, t: Translate): Promise<void> {
  if (!openExactAlarmSettings) return;
  const isWanted = await confirm({
    title: t('reminders.exact'),
    message: t('reminders.exactCaption'),
    label: t('reminders.openSettings'),
    cancelLabel: t('reminders.notNow'),
  });
  if (isWanted) await openExactAlarmSettings();
}

export function useReminderAccess(): ReminderAccess {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { reminders } = usePorts();
  const permission = useAppSelector((state) => state.phone.reminderPermission);
  const remindersOn = useAppSelector((state) => state.data.settings.remindersOn);

  async function turnOn(): Promise<boolean> {
    if (!reminders) return false;
    const answer = await askSystem(reminders, t).catch(() => void showToast(t('reminders.failed')));
    if (answer) dispatch(reminderPermissionRead(answer === 'granted' ? answer : 'denied'));
    if (answer !== 'granted') return false;
    dispatch(settingsChanged({ remindersOn: true }));
    void offerExactAlarms(reminders, t);
    return true;
  }

  return {
    areOn: remindersOn && permission === 'granted',
    areBlocked: !reminders || permission === 'denied',
    turnOn,
  };
}
