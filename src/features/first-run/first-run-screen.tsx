import Users from 'lucide-react-native/icons/users';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useRestore } from '@/components/backup/use-restore';
import { LanguageField, WeekStartField } from '@/components/fields/locale-fields';
import { BareScreen } from '@/components/screen';
import type { Language } from '@/content/languages';
import { switchLanguage } from '@/content/translator';
import { Banner } from '@/design-system/banner';
import { Button } from '@/design-system/button';
import { Card, RowGroup } from '@/design-system/card';
import { Column } from '@/design-system/layout';
import { SwitchRow } from '@/design-system/row';
import { Text } from '@/design-system/text';
import { TextField } from '@/design-system/text-field';
import { radius, space } from '@/design-system/tokens';
import { CONTRACT_BOUNDS, DEFAULT_DAILY_HOURS, newEmployee } from '@/models/employees/employee';
import { isWithin, readHours } from '@/models/typed-text';
import { setupCompleted } from '@/store/data-events';
import { useAppDispatch, useAppSelector, usePorts } from '@/store/hooks';
import { ReopenContext } from '@/store/reopen-context';

export function FirstRunScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const { newId } = usePorts();
  const reopen = use(ReopenContext);
  const restore = useRestore();
  const wasUnreadable = useAppSelector((state) => state.storage.opening.outcome === 'unreadable');
  const [weekStart, setWeekStart] = useState(useAppSelector((state) => state.device.locale.weekStart));
  const [typedHours, setTypedHours] = useState(String(DEFAULT_DAILY_HOURS));
  const [teamMode, setTeamMode] = useState(false);
  const language = i18n.language as Language;
  const hours = readHours(typedHours);
  const isValid = isWithin(hours, CONTRACT_BOUNDS.dailyHours);

  function finish(): void {
    const self = { ...newEmployee(newId(), t('common.me'), hours), isSelf: true };
    dispatch(setupCompleted({ settings: { language, weekStart, teamMode }, self }));
  }

  const footer = (
    <>
      {restore.status}
      <Button label={t('firstRun.start')} disabled={!isValid} onPress={finish} />
      <Button label={t('data.restore')} kind="link" compact testID="restore-pick" onPress={restore.pick} />
    </>
  );

  return (
    <BareScreen footer={footer}>
      <Column gap="sm" style={styles.welcome}>
        <Image source={require('../../../assets/brand/tile.png')} aria-hidden style={styles.mark} />
        <Text variant="display" role="heading">
          {t('common.appName')}
        </Text>
        <Text color="secondary" centered>
          {t('firstRun.promise')}
        </Text>
      </Column>
      {wasUnreadable && (
        <Banner
          meaning="danger"
          message={t('data.unreadable')}
          caption={t('data.unreadableAdvice')}
          actions={[{ label: t('common.tryAgain'), onPress: reopen }]}
        />
      )}
      <Card>
        <LanguageField value={language} onChange={switchLanguage} />
        <TextField
          label={t('firstRun.dailyHours')}
          inputMode="decimal"
          value={typedHours}
          onChange={setTypedHours}
          error={isValid ? undefined : t('common.numberBetween', CONTRACT_BOUNDS.dailyHours)}
        />
        <WeekStartField value={weekStart} onChange={setWeekStart} />
      </Card>
      <RowGroup>
        <SwitchRow
          glyph={Users}
          title={t('settings.teamMode')}
          caption={t('settings.teamModeCaption')}
          value={teamMode}
          onChange={setTeamMode}
        />
      </RowGroup>
    </BareScreen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
    paddingBottom: space.sm,
  },
  mark: { width: 88, height: 88, borderRadius: radius.lg },
});
