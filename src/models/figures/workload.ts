import type { ClockTime } from '../dates/clock-time';
import { datesIn } from '../dates/date-range';
import { isWeekend } from '../dates/iso-date';
import { isHoliday } from '../holidays/holiday';
import { perKey } from '../lists';
import { payTermsOf } from '../pay/pay-terms';
import { isNightWork } from '../pay/premium-minutes';
import type { PlannerData } from '../planner-data';
import type { EmployeeFigures, PeriodFigures } from './period-figures';
import { timeAccount, type TimeAccount } from './time-account';

/** The kinds of day that a team wants shared out fairly. */
export const UNSOCIAL_DAYS = ['nights', 'weekends', 'holidays'] as const;

export type Workload = TimeAccount & Record<(typeof UNSOCIAL_DAYS)[number], number>;

function countNights({ employee, days }: EmployeeFigures): number {
  const terms = payTermsOf(employee);
  // Memoised by `start` and `end`, because most shifts repeat a template's times.
  const isNight = perKey((start: ClockTime) =>
    perKey((end: ClockTime) => isNightWork({ start, end }, terms)),
  );
  return days.filter(({ worked }) => worked.some(({ start, end }) => isNight(start)(end))).length;
}

/** Furthest above target first. Archived people are left out of periods in which they were not planned. */
export function computeWorkloads(data: PlannerData, { range, employees }: PeriodFigures): Workload[] {
  const dates = datesIn(range);
  const weekendDates = new Set(dates.filter(isWeekend));
  const holidayDates = new Set(dates.filter((date) => isHoliday(data.holidays, date)));
  return employees
    .map((own) => {
      const days = own.days.filter(({ worked }) => worked.length > 0);
      return {
        ...timeAccount(data, range, own),
        nights: countNights(own),
        weekends: days.filter(({ date }) => weekendDates.has(date)).length,
        holidays: days.filter(({ date }) => holidayDates.has(date)).length,
      };
    })
    .filter(({ employee, counted }) => counted || !employee.archived)
    .sort((first, second) => second.deviation - first.deviation);
}
