import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/design-system/empty-state';
import { useAppDispatch, useToday } from '@/store/hooks';
import { shiftEditorOpened } from '@/store/screen-slice';

export function NoShiftAhead(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const date = useToday();
  return (
    <EmptyState
      glyph={CalendarPlus}
      message={t('today.noShiftAhead')}
      actions={[{ label: t('calendar.addShift'), onPress: () => dispatch(shiftEditorOpened({ date })) }]}
    />
  );
}
