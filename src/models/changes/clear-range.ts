import type { DateRange } from '../dates/date-range';
import { shiftsIn, type ShiftsByMonth } from '../shifts/shift-months';
import type { ChangeSet } from './change-set';

export function clearRange(
  shifts: ShiftsByMonth,
  range: DateRange,
  employeeIds: readonly string[],
): ChangeSet {
  return {
    add: [],
    remove: shiftsIn(shifts, range).filter(({ employeeId }) => employeeIds.includes(employeeId)),
  };
}
