import { includesDate, weekRange, type DateRange, type WeekStart } from '../dates/date-range';
import { addDays, type IsoDate } from '../dates/iso-date';

export const WEEK_COUNT_OPTIONS = [1, 2, 3, 4] as const;

/** `weekCount` whole weeks, starting with the week of `date`. */
export function getFillRange(date: IsoDate, weekCount: number, weekStart: WeekStart): DateRange {
  const { from } = weekRange(date, weekStart);
  return { from, to: addDays(from, 7 * weekCount - 1) };
}

/** A range that lies wholly in the past is returned unchanged. */
export const excludePastDays = (range: DateRange, today: IsoDate): DateRange =>
  includesDate(range, today) ? { ...range, from: today } : range;
