import {
  addMonths,
  dayRange,
  monthOf,
  monthRange,
  weekRange,
  yearRange,
  type DateRange,
  type WeekStart,
} from './date-range';
import { addDays, isIsoDate, yearOf, type IsoDate } from './iso-date';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

export function periodAround(date: IsoDate, unit: PeriodUnit, weekStart: WeekStart): DateRange {
  if (unit === 'day') return dayRange(date);
  if (unit === 'week') return weekRange(date, weekStart);
  return unit === 'month' ? monthRange(monthOf(date)) : yearRange(yearOf(date));
}

/** Stays put at the ends of the calendar. */
export function stepPeriod(date: IsoDate, unit: PeriodUnit, steps: number): IsoDate {
  const stepped =
    unit === 'day' || unit === 'week'
      ? addDays(date, steps * (unit === 'week' ? 7 : 1))
      : addMonths(date, steps * (unit === 'year' ? 12 : 1));
  return isIsoDate(stepped) ? stepped : date;
}
