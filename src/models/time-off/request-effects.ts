import { shortfallsIn, type Shortfall } from '../cover/cover';
import { yearOf } from '../dates/iso-date';
import type { Employee } from '../employees/employee-schema';
import { findById } from '../lists';
import type { PlannerData } from '../planner-data';
import { shiftsInSlot } from '../shifts/shift-months';
import {
  isApproved,
  isHalfDay,
  isWorked,
  rangeOfTimeOff,
  takesWholeDay,
  timeOffIn,
  touches,
} from './absence';
import { isCounted, leaveDaysIn, type LeaveDay } from './leave-days';
import { daysOfType } from './leave-totals';
import type { TimeOff } from './time-off-schema';
import { vacationBalance } from './vacation-balance';

/** The plan with the request approved, less the time off that has no bearing on it. */
function onceApproved(data: PlannerData, request: TimeOff): PlannerData {
  if (isApproved(request) && findById(data.timeOff, request.id) === request) return data;
  const range = rangeOfTimeOff(request);
  const related = data.timeOff.filter(
    (other) => other.id !== request.id && (other.employeeId === request.employeeId || touches(other, range)),
  );
  return { ...data, timeOff: [...related, { ...request, status: 'approved' }] };
}

/** Each day of a vacation or sick leave, as it counts once the request is approved. */
export function daysOfRequest(data: PlannerData, employee: Employee, request: TimeOff): LeaveDay[] {
  return leaveDaysIn(onceApproved(data, request), employee, rangeOfTimeOff(request)).map((day) =>
    isHalfDay(request) ? { ...day, amount: 0.5 } : day,
  );
}

export function lengthOfRequest(data: PlannerData, employee: Employee, request: TimeOff): number {
  return daysOfType(daysOfRequest(data, employee, request).filter(isCounted), request.type);
}

/** What remains in each calendar year that a vacation touches. */
export function balancesAfter(
  data: PlannerData,
  employee: Employee,
  request: TimeOff,
): { year: number; remaining: number }[] {
  if (request.type !== 'vacation') return [];
  const after = onceApproved(data, request);
  const first = yearOf(request.startDate);
  return Array.from({ length: yearOf(request.endDate) - first + 1 }, (_, offset) => ({
    year: first + offset,
    remaining: vacationBalance(after, employee, first + offset).remaining,
  }));
}

/** The employee's other approved and pending requests on the same dates. */
export function requestsAlongside(data: PlannerData, request: TimeOff, employeeId: string): TimeOff[] {
  return timeOffIn(data.timeOff, employeeId, rangeOfTimeOff(request)).filter(({ id }) => id !== request.id);
}

/** The colleagues who are off, or have asked to be, on any of the request's dates. */
export function othersOff(data: PlannerData, request: TimeOff): { employee: Employee; isPending: boolean }[] {
  return data.employees.flatMap((employee) => {
    if (employee.archived || employee.id === request.employeeId) return [];
    const theirs = requestsAlongside(data, request, employee.id);
    return theirs.length > 0 ? { employee, isPending: !theirs.some(isApproved) } : [];
  });
}

/** The shifts that approving a pending request would leave short, or shorter than they are. */
export function shortfallsAfter(data: PlannerData, request: TimeOff): Shortfall[] {
  if (!takesWholeDay(request)) return [];
  return shortfallsIn(onceApproved(data, request), rangeOfTimeOff(request)).filter(({ date, template }) =>
    shiftsInSlot(data.shifts, { employeeId: request.employeeId, date }).some(
      (shift) => shift.templateId === template.id && isWorked(data.timeOff, shift),
    ),
  );
}
