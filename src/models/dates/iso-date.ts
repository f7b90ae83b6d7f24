import { addDays as addCalendarDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISOWeek } from 'date-fns/getISOWeek';
import { isExists } from 'date-fns/isExists';
import { perKey } from '../lists';

/** `YYYY-MM-DD` on the wall calendar. It names no instant and never passes through UTC. */
export type IsoDate = string;

/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2199;

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `month` starts at 1. The result may not exist: check it with `isIsoDate`. */
export const isoDateOf = (year: number, month: number, day: number): IsoDate =>
  `${year}-${twoDigits(month)}-${twoDigits(day)}`;

export const yearOf = (date: IsoDate): number => Number(date.slice(0, 4));
export const monthNumberOf = (date: IsoDate): number => Number(date.slice(5, 7));
export const dayOfMonth = (date: IsoDate): number => Number(date.slice(8, 10));

const exists = perKey((date: IsoDate) => {
  const year = yearOf(date);
  return year >= FIRST_YEAR && year <= LAST_YEAR && isExists(year, monthNumberOf(date) - 1, dayOfMonth(date));
});

export function isIsoDate(value: unknown): value is IsoDate {
  return typeof value === 'string' && /^\d{4}-\d\d-\d\d$/.test(value) && exists(value);
}

/** Noon, because some zones skip midnight when their clocks change. */
export function toLocalDate(date: IsoDate): Date {
  return new Date(yearOf(date), monthNumberOf(date) - 1, dayOfMonth(date), 12);
}

export function toIsoDate(local: Date): IsoDate {
  return isoDateOf(local.getFullYear(), local.getMonth() + 1, local.getDate());
}

const MONDAY_ZERO = '1899-01-02';

/** Days since a Monday that precedes every valid date. */
export const dayNumber = perKey((date: IsoDate): number =>
  differenceInCalendarDays(toLocalDate(date), toLocalDate(MONDAY_ZERO)),
);

const dateOfDayNumber = perKey((day: number): IsoDate =>
  toIsoDate(addCalendarDays(toLocalDate(MONDAY_ZERO), day)),
);

export const addDays = (date: IsoDate, days: number): IsoDate => dateOfDayNumber(dayNumber(date) + days);
export const daysBetween = (from: IsoDate, to: IsoDate): number => dayNumber(to) - dayNumber(from);
export const weekdayOf = (date: IsoDate): Weekday => ((dayNumber(date) % 7) + 1) as Weekday;
export const isWeekend = (date: IsoDate): boolean => weekdayOf(date) >= 6;
export const isoWeekOf = (date: IsoDate): number => getISOWeek(toLocalDate(date));
export const earlier = (first: IsoDate, second: IsoDate): IsoDate => (first < second ? first : second);
export const later = (first: IsoDate, second: IsoDate): IsoDate => (first > second ? first : second);
