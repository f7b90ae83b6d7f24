import { addMonths, type DateRange, type WeekStart } from '@/models/dates/date-range';
import { isIsoDate, type IsoDate } from '@/models/dates/iso-date';
import { periodAround, stepPeriod, type PeriodUnit } from '@/models/dates/period';

export const MOST_YEARS = 10;

const QUICK_RANGES = {
  thisWeek: ['week', 0],
  nextWeek: ['week', 1],
  lastMonth: ['month', -1],
  thisMonth: ['month', 0],
  nextMonth: ['month', 1],
  thisYear: ['year', 0],
} satisfies Record<string, [PeriodUnit, steps: number]>;

export type QuickRange = keyof typeof QUICK_RANGES;

export function quickRange(choice: QuickRange, today: IsoDate, weekStart: WeekStart): DateRange {
  const [unit, steps] = QUICK_RANGES[choice];
  return periodAround(stepPeriod(today, unit, steps), unit, weekStart);
}

/** An end that is missing or no date is taken from the period around the other one, or around today. */
export function addressedRange(
  { from, to }: Partial<DateRange>,
  unit: PeriodUnit,
  today: IsoDate,
  weekStart: WeekStart,
): DateRange {
  const usual = periodAround([from, to].find(isIsoDate) ?? today, unit, weekStart);
  return { from: isIsoDate(from) ? from : usual.from, to: isIsoDate(to) ? to : usual.to };
}

export const isTooLong = ({ from, to }: DateRange): boolean => to >= addMonths(from, 12 * MOST_YEARS);

export const isExportable = (range: DateRange): boolean => range.from <= range.to && !isTooLong(range);
