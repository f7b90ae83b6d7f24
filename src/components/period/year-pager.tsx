import type { ReactNode } from 'react';
import { yearRange } from '@/models/dates/date-range';
import { isIsoDate, yearOf, type IsoDate } from '@/models/dates/iso-date';
import { PeriodPager } from './period-pager';

/** The year that `?year=` names, or this one. */
export const addressedYear = (year: string | undefined, today: IsoDate): number =>
  isIsoDate(`${year}-01-01`) ? Number(year) : yearOf(today);

type Props = { year: number; summary?: string; onChange: (address: { year: string }) => void };

export function YearPager({ year, summary, onChange }: Props): ReactNode {
  return (
    <PeriodPager
      unit="year"
      date={yearRange(year).from}
      summary={summary}
      onChange={(date) => onChange({ year: String(yearOf(date)) })}
    />
  );
}
