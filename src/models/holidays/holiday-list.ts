import type { IsoDate } from '../dates/iso-date';
import { compareCodes } from '../lists';
import { characterCount, isWithin, nameKey } from '../typed-text';
import { holidayDateIn } from './holiday';
import type { Holiday } from './holiday-schema';

export const HOLIDAY_NAME_BOUNDS = { min: 1, max: 80 };

export const isHolidayName = (name: string): boolean =>
  isWithin(characterCount(name.trim()), HOLIDAY_NAME_BOUNDS);

type Occurrence = { id: string; date: IsoDate; holiday: Holiday };

export function holidaysOfYear(holidays: readonly Holiday[], year: number): Occurrence[] {
  return holidays
    .flatMap((holiday) => {
      const date = holidayDateIn(holiday, year);
      return date ? { id: holiday.id, date, holiday } : [];
    })
    .sort((first, second) => compareCodes(first.date, second.date));
}

/** A holiday that moves, such as Easter, is one record a year under one name. */
export function seriesOf(holidays: readonly Holiday[], holiday: Holiday): Holiday[] {
  if (holiday.recurring) return [holiday];
  return holidays.filter(({ name, recurring }) => !recurring && nameKey(name) === nameKey(holiday.name));
}
