import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design-system/banner';
import { useAppSelector, usePorts } from '@/store/hooks';
import { useReminderAccess } from './use-reminder-access';

/** Says why reminders cannot arrive, and draws nothing while they can. */
export function ReminderPermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { reminders } = usePorts();
  const { turnOn } = useReminderAccess();
  const permission = useAppSelector((state) => state.phone.reminderPermission);
  const hasFailed = useAppSelector((state) => state.phone.remindersFailed);
  const remindersOn = useAppSelector((state) => state.data.settings.remindersOn);

  if (reminders && permission === 'denied') {
    const actions = [{ label: t('reminders.openSettings'), onPress: reminders.openSettings }];
    return (
      <Banner
        meaning="warning"
        message={t('reminders.denied')}
        caption={t('reminders.deniedCaption')}
        actions={actions}
      />
    );
  }
  if (!remindersOn) return null;
  // A backup can bring the switch to a phone that has never been asked.
  if (permission === 'askable') {
    return (
      <Banner
        meaning="warning"
        message={t('reminders.notAllowedYet')}
        actions={[{ label: t('reminders.allow'), onPress: turnOn }]}
      />
    );
  }
  return (
    hasFailed && (
      <Banner meaning="danger" message={t('reminders.failed')} caption={t('reminders.failedCaption')} />
    )
  );
}
