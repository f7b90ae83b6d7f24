import { addYears } from 'date-fns/addYears';
import { toIsoDate, toLocalDate, yearOf, type IsoDate } from '../dates/iso-date';
import { groupBy, perKey, perVersion } from '../lists';
import type { Holiday } from './holiday-schema';

const NO_HOLIDAYS: readonly Holiday[] = [];

/** A recurring 29 February falls on the 28th in other years. */
export function holidayDateIn({ date, recurring }: Holiday, year: number): IsoDate | undefined {
  if (yearOf(date) === year) return date;
  return recurring ? toIsoDate(addYears(toLocalDate(date), year - yearOf(date))) : undefined;
}

const holidaysByYear = perVersion((holidays: readonly Holiday[]) =>
  perKey((year: number) => groupBy(holidays, (holiday) => holidayDateIn(holiday, year))),
);

export function holidaysOn(holidays: readonly Holiday[], date: IsoDate): readonly Holiday[] {
  return holidaysByYear(holidays)(yearOf(date)).get(date) ?? NO_HOLIDAYS;
}

export const isHoliday = (holidays: readonly Holiday[], date: IsoDate): boolean =>
  holidaysOn(holidays, date).length > 0;
