import { includesDate, type DateRange } from '../dates/date-range';
import type { Employee } from '../employees/employee-schema';
import { sumBy } from '../lists';
import type { PlannerData } from '../planner-data';
import { spanMinutes } from '../shifts/shift-time';
import { isApproved, timeOffIn, timesOfTimeOff } from './absence';
import { countedLeaveDays, type CountedLeaveDay } from './leave-days';
import type { TimeOff } from './time-off-schema';

export type LeaveTotals = { vacationDays: number; sickDays: number; permitMinutes: number };

export const daysOfType = (days: readonly CountedLeaveDay[], type: TimeOff['type']): number =>
  sumBy(days, (day) => (day.type === type ? day.amount : 0));

export function permitMinutes(request: TimeOff): number {
  const times = request.type === 'permit' && timesOfTimeOff(request);
  return times ? spanMinutes(times) : 0;
}

/** Approved time off only. Like a shift, a permit counts on the date on which it starts. */
export function leaveTotals(data: PlannerData, employee: Employee, range: DateRange): LeaveTotals {
  const days = countedLeaveDays(data, employee, range);
  const starting = timeOffIn(data.timeOff, employee.id, range).filter(
    (request) => isApproved(request) && includesDate(range, request.startDate),
  );
  return {
    vacationDays: daysOfType(days, 'vacation'),
    sickDays: daysOfType(days, 'sick'),
    permitMinutes: sumBy(starting, permitMinutes),
  };
}
