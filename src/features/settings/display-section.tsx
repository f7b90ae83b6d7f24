import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageField, WeekStartField } from '@/components/fields/locale-fields';
import type { Language } from '@/content/languages';
import { translationsFor } from '@/content/translator';
import { Card, Section } from '@/design-system/card';
import { SegmentedField } from '@/design-system/segmented';
import { HOUR_CYCLES, THEME_CHOICES } from '@/models/settings/settings';
import type { Settings } from '@/models/settings/settings-schema';
import { changesApplied, settingsChanged } from '@/store/data-events';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSelf, selectSettings } from '@/store/selectors';

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const self = useAppSelector(selectSelf);
  const change = (changed: Partial<Settings>): void => void dispatch(settingsChanged(changed));

  // "Me" is translated along, unless the user has given their own name.
  async function changeLanguage(language: Language): Promise<void> {
    const translate = await translationsFor(language);
    const employees = self.name === t('common.me') ? [{ ...self, name: translate('common.me') }] : [];
    dispatch(changesApplied({ add: [], remove: [], settings: { language }, employees }));
  }

  return (
    <Section title={t('settings.display')}>
      <Card>
        <LanguageField value={settings.language} onChange={changeLanguage} />
        <WeekStartField value={settings.weekStart} onChange={(weekStart) => change({ weekStart })} />
        <SegmentedField
          label={t('settings.clock')}
          options={HOUR_CYCLES.map((value) => ({ value, label: t(`settings.hourCycle.${value}`) }))}
          value={settings.hourCycle}
          onChange={(hourCycle) => change({ hourCycle })}
        />
        <SegmentedField
          label={t('settings.theme')}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => change({ theme })}
        />
      </Card>
    </Section>
  );
}
