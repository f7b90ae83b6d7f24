import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { perKey } from '../lists';
import {
  addDays,
  daysBetween,
  earlier,
  isoWeekOf,
  later,
  toIsoDate,
  toLocalDate,
  weekdayOf,
  WEEKDAYS,
  type IsoDate,
  type Weekday,
} from './iso-date';

/** Both ends are included. */
export type DateRange = { from: IsoDate; to: IsoDate };

/** `YYYY-MM` */
export type IsoMonth = string;

/** Monday or Sunday. */
export type WeekStart = 1 | 7;

export const monthOf = (date: IsoDate): IsoMonth => date.slice(0, 7);

/** Keeps the day of the month where it exists, and takes the last day where it does not. */
export const addMonths = (date: IsoDate, months: number): IsoDate =>
  toIsoDate(addCalendarMonths(toLocalDate(date), months));

export const dayRange = (date: IsoDate): DateRange => ({ from: date, to: date });

export function weekRange(date: IsoDate, weekStart: WeekStart): DateRange {
  const from = addDays(date, -((weekdayOf(date) - weekStart + 7) % 7));
  return { from, to: addDays(from, 6) };
}

export const monthRange = perKey((month: IsoMonth): DateRange => {
  const from = `${month}-01`;
  return { from, to: `${month}-${getDaysInMonth(toLocalDate(from))}` };
});

export const yearRange = (year: number): DateRange => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export const lengthInDays = ({ from, to }: DateRange): number => Math.max(0, daysBetween(from, to) + 1);
export const includesDate = ({ from, to }: DateRange, date: IsoDate): boolean => from <= date && date <= to;

export function intersection(first: DateRange, second: DateRange): DateRange | undefined {
  const shared = { from: later(first.from, second.from), to: earlier(first.to, second.to) };
  return shared.from <= shared.to ? shared : undefined;
}

/** The shortest range that holds all the dates. */
export function rangeAround(dates: readonly IsoDate[]): DateRange | undefined {
  return dates.length > 0 ? { from: dates.reduce(earlier), to: dates.reduce(later) } : undefined;
}

export function datesIn(range: DateRange): IsoDate[] {
  return Array.from({ length: lengthInDays(range) }, (_, offset) => addDays(range.from, offset));
}

export function monthsIn({ from, to }: DateRange): IsoMonth[] {
  const months: IsoMonth[] = [];
  for (let date = from; date <= to; date = addDays(monthRange(monthOf(date)).to, 1))
    months.push(monthOf(date));
  return months;
}

/** The whole weeks that the range touches. */
export function weeksIn({ from, to }: DateRange, weekStart: WeekStart): DateRange[] {
  const weeks: DateRange[] = [];
  for (let first = weekRange(from, weekStart).from; first <= to; first = addDays(first, 7)) {
    weeks.push({ from: first, to: addDays(first, 6) });
  }
  return weeks;
}

/** A week that starts on Sunday takes the ISO number of its other six days. */
export const weekNumber = (week: DateRange): number => isoWeekOf(addDays(week.from, 3));

export function weekdaysFrom(weekStart: WeekStart): Weekday[] {
  return [...WEEKDAYS.slice(weekStart - 1), ...WEEKDAYS.slice(0, weekStart - 1)];
}
