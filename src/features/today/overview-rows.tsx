import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { GLYPHS } from '@/components/glyphs';
import { LinkRow } from '@/components/link-row';
import { useWording } from '@/components/use-wording';
import { monthOf, weekRange } from '@/models/dates/date-range';
import { yearOf } from '@/models/dates/iso-date';
import type { Employee } from '@/models/employees/employee-schema';
import { periodFigures } from '@/models/figures/period-figures';
import { targetMinutes } from '@/models/figures/target';
import { dotted } from '@/models/locale/formatters';
import { notesThatAre } from '@/models/notes/board';
import { rangeOfTimeOff } from '@/models/time-off/absence';
import { nextVacation } from '@/models/time-off/request-lists';
import { vacationBalance } from '@/models/time-off/vacation-balance';
import { useData, useToday } from '@/store/hooks';

export function WeekHoursRow({ employee }: { employee: Employee }): ReactNode {
  const { t, format } = useWording();
  const data = useData();
  const today = useToday();
  const week = weekRange(today, data.settings.weekStart);
  const { minutes, overtimeMinutes } = periodFigures(data, week, [employee]).total;
  // `targetMinutes` is negative when leave displaces more than the weekly hours.
  const target = Math.max(0, targetMinutes(data, employee, week));
  return (
    <LinkRow
      href={{ pathname: '/stats', params: { month: monthOf(today), employee: employee.id } }}
      glyph={Timer}
      title={t('today.weekHours', { hours: format.hours(minutes) })}
      caption={dotted(
        t('today.target', { hours: format.hours(target) }),
        overtimeMinutes > 0
          ? t('today.overtime', { hours: format.hours(overtimeMinutes) })
          : minutes <= target && t('today.noOvertime'),
      )}
    />
  );
}

export function VacationRow({ employee }: { employee: Employee }): ReactNode {
  const { t, format } = useWording();
  const data = useData();
  const today = useToday();
  const { remaining } = vacationBalance(data, employee, yearOf(today));
  const next = nextVacation(data.timeOff, employee.id, today);
  return (
    <LinkRow
      href={{ pathname: '/time-off', params: { employee: employee.id } }}
      glyph={GLYPHS.vacation}
      title={t(remaining < 0 ? 'timeOff.overdrawn' : 'today.vacationLeft', { count: Math.abs(remaining) })}
      titleColor={remaining < 0 ? 'danger' : undefined}
      caption={
        next
          ? t('today.nextVacation', { dates: format.range(rangeOfTimeOff(next), yearOf(today)) })
          : t('today.noVacationAhead')
      }
    />
  );
}

export function BoardRow(): ReactNode {
  const { t } = useWording();
  const { notes } = useData();
  const dueTomorrow = notesThatAre('tomorrow', notes, useToday()).length;
  return (
    <LinkRow
      href="/board"
      glyph={StickyNote}
      title={t('screens.board')}
      caption={dotted(
        t('more.notes', { count: notes.length }),
        dueTomorrow > 0 && t('today.dueTomorrow', { count: dueTomorrow }),
      )}
    />
  );
}
