import { yearRange } from '../dates/date-range';
import type { Employee } from '../employees/employee-schema';
import type { PlannerData } from '../planner-data';
import { isApproved } from './absence';
import { isCounted, leaveDaysIn } from './leave-days';
import { daysOfType } from './leave-totals';
import type { TimeOff } from './time-off-schema';

export type VacationBalance = {
  /** The yearly days plus that year's carry-over. */
  allowance: number;
  used: number;
  /** What approving every pending vacation would add to `used`. */
  pending: number;
  remaining: number;
};

export function vacationBalance(data: PlannerData, employee: Employee, year: number): VacationBalance {
  const vacationDays = (isGranted: (request: TimeOff) => boolean): number =>
    daysOfType(leaveDaysIn(data, employee, yearRange(year), isGranted).filter(isCounted), 'vacation');
  const allowance = employee.vacationDaysYear + (employee.vacationCarryOver[year] ?? 0);
  const used = vacationDays(isApproved);
  const asked = vacationDays((request) => isApproved(request) || request.type === 'vacation');
  return { allowance, used, pending: Math.max(0, asked - used), remaining: allowance - used };
}
