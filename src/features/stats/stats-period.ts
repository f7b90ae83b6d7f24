import { monthOf } from '@/models/dates/date-range';
import { isIsoDate, yearOf, type IsoDate } from '@/models/dates/iso-date';

export const STATS_UNITS = ['month', 'year'] as const;
export type StatsUnit = (typeof STATS_UNITS)[number];

type StatsPeriod = { unit: StatsUnit; date: IsoDate };
type Address = Partial<Record<StatsUnit, string>>;

/** An address that names no period means this month. */
export function periodAt({ month, year }: Address, today: IsoDate): StatsPeriod {
  const [firstOfMonth, newYear] = [`${month}-01`, `${year}-01-01`];
  if (isIsoDate(firstOfMonth)) return { unit: 'month', date: firstOfMonth };
  if (isIsoDate(newYear)) return { unit: 'year', date: yearOf(newYear) === yearOf(today) ? today : newYear };
  return { unit: 'month', date: today };
}

export const addressOf = ({ unit, date }: StatsPeriod): Address => ({
  month: unit === 'month' ? monthOf(date) : undefined,
  year: unit === 'year' ? String(yearOf(date)) : undefined,
});
