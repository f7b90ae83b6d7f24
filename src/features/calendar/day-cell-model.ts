import { dayBadges, sentence, spokenBadges, type Badge } from '@/components/grid/day-badges';
import type { IsoDate } from '@/models/dates/iso-date';
import { holidaysOn } from '@/models/holidays/holiday';
import type { Wording } from '@/models/locale/wording';
import type { CalendarScope } from './calendar-scope';

export type DayCellModel = {
  date: IsoDate;
  isToday: boolean;
  isHoliday: boolean;
  hasNote: boolean;
  badges: Badge[];
  /** All that the day holds, in words. */
  contents: string;
  spoken: string;
};

export function dayCellModel(
  wording: Wording,
  { data, employeeId, today }: CalendarScope,
  date: IsoDate,
): DayCellModel {
  const { t, format } = wording;
  const badges = dayBadges(wording, data, date, employeeId);
  const holidays = holidaysOn(data.holidays, date).map(({ name }) => name);
  const notes = data.notes
    .filter(({ dueDate }) => dueDate === date)
    .map(({ title }) => t('calendar.due', { title }));
  const contents = [...holidays, spokenBadges(wording, badges), ...notes].join('; ');
  return {
    date,
    isToday: date === today,
    isHoliday: holidays.length > 0,
    hasNote: notes.length > 0,
    badges,
    contents,
    spoken: `${sentence(format.date(date, 'full'), date === today && t('common.today'))}: ${contents}`,
  };
}
