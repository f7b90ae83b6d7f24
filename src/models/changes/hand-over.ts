import { shiftsInSlot, type ShiftsByMonth } from '../shifts/shift-months';
import type { Shift } from '../shifts/shift-schema';
import type { ChangeSet } from './change-set';

const givenTo = (employeeId: string, { remind: _, ...shift }: Shift): Shift => ({ ...shift, employeeId });

/** The other person keeps their own work that day. Their rest shift, which no longer holds, goes to the giver. */
export function handOver(shifts: ShiftsByMonth, shift: Shift, employeeId: string): ChangeSet {
  return exchange(
    shift,
    employeeId,
    shiftsInSlot(shifts, { employeeId, date: shift.date }).filter(({ isRest }) => isRest),
  );
}

/** The giver takes whatever the other person had that day. */
export function swap(shifts: ShiftsByMonth, shift: Shift, employeeId: string): ChangeSet {
  return exchange(shift, employeeId, shiftsInSlot(shifts, { employeeId, date: shift.date }));
}

function exchange(shift: Shift, employeeId: string, inReturn: Shift[]): ChangeSet {
  return {
    remove: [shift, ...inReturn],
    add: [givenTo(employeeId, shift), ...inReturn.map((other) => givenTo(shift.employeeId, other))],
  };
}
