import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reminders } from '@/application/ports/reminders';
import { TEST_REMINDER_ID } from '@/application/reminders/reminder-scheduler';
import { Row } from '@/design-system/row';
import { showToast } from '@/design-system/toast';
import { usePorts, useToday } from '@/store/hooks';

// It takes the same way as a real one, and leaves time to lock the phone.
const DELAY_SECONDS = 5;

export function TestReminderRow({ reminders }: { reminders: Reminders }): ReactNode {
  const { t } = useTranslation();
  const { now } = usePorts();
  const date = useToday();

  const send = (): Promise<unknown> =>
    reminders
      .schedule({
        id: TEST_REMINDER_ID,
        at: now().getTime() + DELAY_SECONDS * 1000,
        title: t('reminders.testTitle'),
        body: t('reminders.testBody'),
        date,
      })
      .then(
        () => showToast(t('reminders.testSent', { seconds: DELAY_SECONDS })),
        () => showToast(t('reminders.failed')),
      );

  return (
    <Row
      glyph={BellRing}
      title={t('reminders.sendTest')}
      caption={t('reminders.sendTestCaption')}
      trailing={false}
      onPress={send}
    />
  );
}
