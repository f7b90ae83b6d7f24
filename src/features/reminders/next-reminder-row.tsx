import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useWording } from '@/components/use-wording';
import { Row } from '@/design-system/row';
import { dotted } from '@/models/locale/formatters';
import { shiftsDueAfter } from '@/models/reminders/reminder-plan';
import { shiftTitle } from '@/models/shifts/shift-title';
import { useAppDispatch, useAppSelector, useData } from '@/store/hooks';
import { shiftEditorOpened } from '@/store/screen-slice';
import { selectNow } from '@/store/selectors';

export function NextReminderRow(): ReactNode {
  const wording = useWording();
  const dispatch = useAppDispatch();
  const data = useData();
  const next = shiftsDueAfter(data, useAppSelector(selectNow).getTime()).next().value;
  const { t, format } = wording;
  return (
    <Row
      glyph={CalendarClock}
      title={t('reminders.next')}
      caption={
        next
          ? dotted(format.moment(new Date(next.at)), shiftTitle(data, wording, next.shift))
          : t('reminders.noneAhead')
      }
      onPress={next && (() => dispatch(shiftEditorOpened({ shift: next.shift })))}
    />
  );
}
