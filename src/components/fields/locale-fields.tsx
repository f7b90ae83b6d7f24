import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/content/languages';
import { SegmentedField } from '@/design-system/segmented';
import { SelectField } from '@/design-system/select-field';
import type { WeekStart } from '@/models/dates/date-range';

type Props<Value> = { value: Value; onChange: (value: Value) => void };

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageField(props: Props<Language>): ReactNode {
  const { t } = useTranslation();
  return <SelectField label={t('settings.language')} options={LANGUAGE_OPTIONS} {...props} />;
}

export function WeekStartField(props: Props<WeekStart>): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: 1, label: t('settings.monday') },
    { value: 7, label: t('settings.sunday') },
  ] as const;
  return <SegmentedField label={t('settings.weekStart')} options={options} {...props} />;
}
