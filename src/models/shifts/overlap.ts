import { addDays } from '../dates/iso-date';
import type { PlannerData } from '../planner-data';
import { isWorked } from '../time-off/absence';
import { shiftsInSlot } from './shift-months';
import type { Shift } from './shift-schema';
import { intervalOf, type DatedTimes } from './shift-time';

export function timesOverlap(first: DatedTimes, second: DatedTimes): boolean {
  const one = intervalOf(first);
  const other = intervalOf(second);
  return one.from < other.to && other.from < one.to;
}

/** The same employee's other worked shifts that share time with this one, across midnight too. */
export function overlapsOf(
  { shifts, timeOff }: Pick<PlannerData, 'shifts' | 'timeOff'>,
  shift: Shift,
): Shift[] {
  if (!isWorked(timeOff, shift)) return [];
  return [-1, 0, 1]
    .flatMap((days) =>
      shiftsInSlot(shifts, { employeeId: shift.employeeId, date: addDays(shift.date, days) }),
    )
    .filter((other) => other.id !== shift.id && timesOverlap(shift, other) && isWorked(timeOff, other));
}
