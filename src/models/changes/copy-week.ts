import { datesIn, type DateRange } from '../dates/date-range';
import { addDays } from '../dates/iso-date';
import type { PlannerData } from '../planner-data';
import { copyOfShift } from '../shifts/shift';
import { shiftsInSlot } from '../shifts/shift-months';
import type { Shift } from '../shifts/shift-schema';
import { leaveInSlot } from '../time-off/absence';
import type { ChangeSet, NewId } from './change-set';
import { fillSlots, type ConflictChoice } from './fill-slots';

export type WeekCopy = {
  week: DateRange;
  weeksAhead: readonly number[];
  employeeIds: readonly string[];
  conflict: ConflictChoice;
};

/** Days of approved leave in the later weeks are left as they are. */
export function copyWeek(
  { shifts, timeOff }: PlannerData,
  { week, weeksAhead, employeeIds, conflict }: WeekCopy,
  newId: NewId,
): ChangeSet {
  const wanted: Shift[][] = [];
  let onLeave = 0;
  for (const employeeId of employeeIds) {
    for (const date of datesIn(week)) {
      const originals = shiftsInSlot(shifts, { employeeId, date });
      for (const ahead of weeksAhead) {
        const slot = { employeeId, date: addDays(date, 7 * ahead) };
        if (leaveInSlot(timeOff, slot)) onLeave += originals.length;
        else wanted.push(originals.map((shift) => copyOfShift(newId(), shift, slot)));
      }
    }
  }
  const changes = fillSlots(shifts, wanted, conflict);
  return { ...changes, skipped: (changes.skipped ?? 0) + onLeave };
}
