import { router } from 'expo-router';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/design-system/empty-state';
import type { DateRange } from '@/models/dates/date-range';

export function NothingPlanned({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const openCalendar = (): void => router.dismissTo({ pathname: '/', params: { date: range.from } });
  return (
    <EmptyState
      glyph={CalendarSearch}
      message={t('exporting.empty')}
      actions={[{ label: t('screens.toCalendar'), onPress: openCalendar }]}
    />
  );
}
