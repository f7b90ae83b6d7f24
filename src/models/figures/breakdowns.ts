import { wallMinuteAt } from '../dates/clock-time';
import { monthOf, monthRange } from '../dates/date-range';
import type { IsoDate } from '../dates/iso-date';
import { groupBy, sumBy } from '../lists';
import type { Shift } from '../shifts/shift-schema';
import { intervalOf, workedMinutes } from '../shifts/shift-time';
import { everyonesDays, sumOfDays, type Figures, type PeriodFigures } from './period-figures';

export type DatedFigures = Figures & { date: IsoDate };
export type TemplateHours = { templateId: string | undefined; shifts: number; minutes: number };

const workedShifts = ({ employees }: PeriodFigures): Shift[] =>
  everyonesDays(employees).flatMap(({ worked }) => worked);

/** In order. A month is dated by its first day. */
export function figuresPer(step: 'day' | 'month', { employees }: PeriodFigures): DatedFigures[] {
  const groups = groupBy(everyonesDays(employees), ({ date }) =>
    step === 'day' ? date : monthRange(monthOf(date)).from,
  );
  return [...groups].map(([date, days]) => ({ date, ...sumOfDays(days) }));
}

/** Most hours first. Custom shifts share one entry. */
export function hoursByTemplate(figures: PeriodFigures): TemplateHours[] {
  return [...groupBy(workedShifts(figures), (shift) => shift.templateId)]
    .map(([templateId, shifts]) => ({
      templateId,
      shifts: shifts.length,
      minutes: sumBy(shifts, workedMinutes),
    }))
    .sort((first, second) => second.minutes - first.minutes);
}

/** The minutes of the shifts that have ended. */
export function minutesSoFar(figures: PeriodFigures, now: Date): number {
  const present = wallMinuteAt(now);
  return sumBy(workedShifts(figures), (shift) =>
    intervalOf(shift).to <= present ? workedMinutes(shift) : 0,
  );
}
