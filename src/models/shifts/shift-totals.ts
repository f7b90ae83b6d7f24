import type { DateRange } from '../dates/date-range';
import { sumBy } from '../lists';
import type { PlannerData } from '../planner-data';
import { isWorked } from '../time-off/absence';
import { shiftsIn } from './shift-months';
import type { Shift } from './shift-schema';
import { workedMinutes } from './shift-time';

type Plan = Pick<PlannerData, 'shifts' | 'timeOff'>;

/** The shifts that count, in no order: one employee's, or everyone's. */
export function workedShiftsIn({ shifts, timeOff }: Plan, range: DateRange, employeeId?: string): Shift[] {
  return shiftsIn(shifts, range).filter(
    (shift) => (employeeId === undefined || shift.employeeId === employeeId) && isWorked(timeOff, shift),
  );
}

export function workTotals(
  plan: Plan,
  range: DateRange,
  employeeId?: string,
): { shifts: number; minutes: number } {
  const worked = workedShiftsIn(plan, range, employeeId);
  return { shifts: worked.length, minutes: sumBy(worked, workedMinutes) };
}
