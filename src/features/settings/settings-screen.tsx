import Constants from 'expo-constants';
import Bell from 'lucide-react-native/icons/bell';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useLastBackupCaption } from '@/components/backup/use-last-backup-caption';
import { LinkRow } from '@/components/link-row';
import { ReminderPermissionBanner } from '@/components/reminders/reminder-permission-banner';
import { useReminderAccess } from '@/components/reminders/use-reminder-access';
import { PushedScreen } from '@/components/screen';
import { useWording } from '@/components/use-wording';
import { Footnote, RowGroup, Section } from '@/design-system/card';
import { SwitchRow } from '@/design-system/row';
import { hoursToMinutes } from '@/models/dates/clock-time';
import { leadName } from '@/models/reminders/lead-time';
import { settingsChanged } from '@/store/data-events';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSelf, selectSettings } from '@/store/selectors';
import { DisplaySection } from './display-section';
import { ProSection } from './pro-section';

export default function SettingsScreen(): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const { teamMode, reminderLeadMin } = useAppSelector(selectSettings);
  const { areOn } = useReminderAccess();
  const self = useAppSelector(selectSelf);
  const lastBackup = useLastBackupCaption();
  const daily = format.hours(hoursToMinutes(self.contractedHoursDay));
  const weekly = format.hours(hoursToMinutes(self.weeklyHours));

  return (
    <PushedScreen title={t('screens.settings')}>
      <ReminderPermissionBanner />
      <Section title={t('settings.work')}>
        <RowGroup>
          <LinkRow
            href="/contract"
            glyph={FileText}
            title={t('settings.contract')}
            caption={t('settings.contractCaption', { daily, weekly })}
          />
          <LinkRow
            href="/settings/reminders"
            glyph={Bell}
            title={t('settings.reminders')}
            caption={areOn ? leadName({ t, format }, reminderLeadMin) : t('settings.remindersOff')}
          />
          <LinkRow
            href="/settings/rules"
            glyph={Scale}
            title={t('settings.rules')}
            caption={t('settings.rulesCaption')}
          />
          <SwitchRow
            glyph={Users}
            title={t('settings.teamMode')}
            caption={t('settings.teamModeCaption')}
            value={teamMode}
            onChange={(isOn) => dispatch(settingsChanged({ teamMode: isOn }))}
          />
        </RowGroup>
      </Section>
      <DisplaySection />
      <Section title={t('settings.yourData')}>
        <RowGroup>
          <LinkRow href="/settings/data" glyph={Database} title={t('data.title')} caption={lastBackup} />
        </RowGroup>
      </Section>
      <ProSection />
      <Footnote>{t('settings.about', { version: Constants.expoConfig?.version ?? '' })}</Footnote>
    </PushedScreen>
  );
}
