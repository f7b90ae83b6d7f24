import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderPermissionBanner } from '@/components/reminders/reminder-permission-banner';
import { useReminderAccess } from '@/components/reminders/use-reminder-access';
import { PushedScreen } from '@/components/screen';
import { Banner } from '@/design-system/banner';
import { Footnote, RowGroup } from '@/design-system/card';
import { Row, SwitchRow } from '@/design-system/row';
import { REMINDERS_AHEAD } from '@/models/reminders/reminder-plan';
import { settingsChanged } from '@/store/data-events';
import { useAppDispatch, usePorts } from '@/store/hooks';
import { LeadTimeSection } from './lead-time-section';
import { NextReminderRow } from './next-reminder-row';
import { TestReminderRow } from './test-reminder-row';

export default function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { reminders } = usePorts();
  const { areOn, areBlocked, turnOn } = useReminderAccess();

  return (
    <PushedScreen title={t('settings.reminders')}>
      {reminders ? (
        <ReminderPermissionBanner />
      ) : (
        <Banner
          meaning="accent"
          message={t('reminders.unavailable')}
          caption={t('reminders.unavailableCaption')}
        />
      )}
      <RowGroup>
        <SwitchRow
          glyph={Bell}
          title={t('reminders.channel')}
          caption={t('reminders.switchCaption')}
          disabled={areBlocked}
          value={areOn}
          onChange={(isOn) => (isOn ? turnOn() : dispatch(settingsChanged({ remindersOn: false })))}
        />
      </RowGroup>
      {reminders && <LeadTimeSection />}
      {reminders && areOn && (
        <>
          <RowGroup>
            <NextReminderRow />
            <TestReminderRow reminders={reminders} />
            {reminders.openExactAlarmSettings && (
              <Row
                glyph={AlarmClock}
                title={t('reminders.exact')}
                caption={t('reminders.exactCaption')}
                onPress={reminders.openExactAlarmSettings}
              />
            )}
          </RowGroup>
          <Footnote>{t('reminders.explanation', { ahead: REMINDERS_AHEAD })}</Footnote>
        </>
      )}
    </PushedScreen>
  );
}
