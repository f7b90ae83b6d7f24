import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { GLYPHS } from '@/components/glyphs';
import { LinkRow } from '@/components/link-row';
import { useWording } from '@/components/use-wording';
import { hoursToMinutes } from '@/models/dates/clock-time';
import { weekRange } from '@/models/dates/date-range';
import { yearOf } from '@/models/dates/iso-date';
import type { Employee } from '@/models/employees/employee-schema';
import { periodFigures } from '@/models/figures/period-figures';
import { dotted } from '@/models/locale/formatters';
import { notesThatAre } from '@/models/notes/board';
import { rangeOfTimeOff } from '@/models/time-off/absence';
import { nextVacation } from '@/models/time-off/request-lists';
import { vacationBalance } from '@/models/time-off/vacation-balance';
import { useData, useToday } from '@/store/hooks';

export function WeekHoursRow({ employee }: { employee: Employee }): ReactNode {
  const { t, format } = useWording();
  const data = useData();
  const week = weekRange(useToday(), data.settings.weekStart);
  const { minutes, overtimeMinutes } = periodFigures(data, week, [employee]).total;
  const contracted = hoursToMinutes(employee.weeklyHours);
  return (
    <LinkRow
      href="/stats"
      glyph={Timer}
      title={t('today.weekHours', { hours: format.hours(minutes) })}
      caption={dotted(
        t('today.ofHours', { hours: format.hours(contracted) }),
        overtimeMinutes > 0
          ? t('today.overtime', { hours: format.hours(overtimeMinutes) })
          : minutes <= contracted && t('today.noOvertime'),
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
