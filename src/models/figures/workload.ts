import { isWeekend } from '../dates/iso-date';
import { isHoliday } from '../holidays/holiday';
import { payTermsOf } from '../pay/pay-terms';
import { isNightWork } from '../pay/premium-minutes';
import type { PlannerData } from '../planner-data';
import type { PeriodFigures } from './period-figures';
import { timeAccount, type TimeAccount } from './time-account';

/** The kinds of day that a team wants shared out fairly. */
export const UNSOCIAL_DAYS = ['nights', 'weekends', 'holidays'] as const;

export type Workload = TimeAccount & Record<(typeof UNSOCIAL_DAYS)[number], number>;

/** Furthest above target first. Archived people are left out of periods in which they were not planned. */
export function workloads(data: PlannerData, { range, employees }: PeriodFigures): Workload[] {
  return employees
    .map((own) => {
      const terms = payTermsOf(own.employee);
      const days = own.days.filter(({ worked }) => worked.length > 0);
      return {
        ...timeAccount(data, range, own),
        nights: days.filter(({ worked }) => worked.some((shift) => isNightWork(shift, terms))).length,
        weekends: days.filter(({ date }) => isWeekend(date)).length,
        holidays: days.filter(({ date }) => isHoliday(data.holidays, date)).length,
      };
    })
    .filter(({ employee, counted }) => counted || !employee.archived)
    .sort((first, second) => second.deviation - first.deviation);
}
