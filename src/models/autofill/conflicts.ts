import { findAvailabilityConflict, type AvailabilityConflict } from '../availability/availability';
import { dayRange } from '../dates/date-range';
import type { PlannerData } from '../planner-data';
import { overlapsOf, timesOverlap } from '../shifts/overlap';
import { shiftsInSlot } from '../shifts/shift-months';
import type { Shift } from '../shifts/shift-schema';
import { isApproved, timeOffIn } from '../time-off/absence';
import type { TimeOff } from '../time-off/time-off-schema';
import { breachesCausedBy } from '../working-time/breaches';
import type { RuleName } from '../working-time/rules';
import { widened } from '../working-time/work-days';

/** The hard constraint that assigning a shift would violate. */
export type Conflict = 'leave' | 'working' | 'restDay' | AvailabilityConflict | RuleName;

/** Approved or pending requests. A half day overlaps every shift, because it does not record which half it is. */
export function findOverlappingTimeOff({ timeOff }: PlannerData, shift: Shift): TimeOff[] {
  return timeOffIn(timeOff, shift.employeeId, widened(dayRange(shift.date), 1)).filter(
    ({ type, startDate, endDate, startTime, endTime }) =>
      type === 'permit' && startTime && endTime
        ? timesOverlap(shift, { date: startDate, start: startTime, end: endTime })
        : startDate <= shift.date && shift.date <= endDate,
  );
}

/** Checks only the constraints that no other assignment can resolve. */
export function findStaticConflict(data: PlannerData, shift: Shift): Conflict | undefined {
  if (findOverlappingTimeOff(data, shift).some(isApproved)) return 'leave';
  const existing = shiftsInSlot(data.shifts, shift);
  if (existing.length > 0) return existing.every(({ isRest }) => isRest) ? 'restDay' : 'working';
  return findAvailabilityConflict(data, shift);
}

export const findConflict = (data: PlannerData, shift: Shift): Conflict | undefined =>
  findStaticConflict(data, shift) ??
  (overlapsOf(data, shift).length > 0 ? 'working' : breachesCausedBy(data, shift)[0]?.rule);
