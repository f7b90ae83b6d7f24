import type { ChangeSet, NewId } from '@/models/changes/change-set';
import { handOver } from '@/models/changes/hand-over';
import type { PlannerData } from '@/models/planner-data';
import { copyShiftWithNote } from '@/models/shifts/shift';
import { shiftsInSlot } from '@/models/shifts/shift-months';
import type { Shift } from '@/models/shifts/shift-schema';
import { isDisplaced, isWorked } from '@/models/time-off/absence';

/** Returns the rest shifts that `shift` replaces on entering its slot. One with a note is kept, so no text is lost. */
function findReplacedRestShifts({ shifts }: PlannerData, shift: Shift, original?: Shift): Shift[] {
  const keepsSlot = shift.date === original?.date && shift.employeeId === original.employeeId;
  if (shift.isRest || keepsSlot) return [];
  return shiftsInSlot(shifts, shift).filter(({ isRest, note }) => isRest && !note);
}

/** Saves `shift` over `original`. A replaced rest shift moves to the slot of `original` if that becomes empty. */
export function createSaveChanges(data: PlannerData, shift: Shift, original?: Shift): ChangeSet {
  const restShifts = findReplacedRestShifts(data, shift, original);
  if (!original) return { add: [shift], remove: restShifts };

  const { employeeId, date } = original;
  const becomesDayOff = isWorked(data.timeOff, original) && shiftsInSlot(data.shifts, original).length === 1;
  const movedRestShifts = becomesDayOff ? restShifts.map((rest) => ({ ...rest, employeeId, date })) : [];
  return { add: [shift, ...movedRestShifts], remove: [original, ...restShifts] };
}

/**
 * Gives `shift` to `employeeId`. A shift displaced by leave is copied instead of moved, because the owner's leave
 * days and target hours are computed from it.
 */
export function createHandOverChanges(
  data: PlannerData,
  shift: Shift,
  employeeId: string,
  newId: NewId,
): ChangeSet {
  if (!isDisplaced(data.timeOff, shift)) return handOver(data.shifts, shift, employeeId);
  return createSaveChanges(data, copyShiftWithNote(newId(), shift, { employeeId, date: shift.date }));
}
