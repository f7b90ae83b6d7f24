import { compareCodes, groupBy, sumBy } from '../lists';
import type { PlannerData } from '../planner-data';
import type { Slot } from '../shifts/shift';
import type { Shift } from '../shifts/shift-schema';
import { workedMinutes } from '../shifts/shift-time';
import { isDisplaced } from '../time-off/absence';
import type { ChangeSet } from './change-set';

export type ChangeCounts = {
  work: number;
  minutes: number;
  rest: number;
  onLeave: number;
  removed: number;
  skipped: number;
};
export type SlotChange = Slot & { before: Shift[]; after: Shift[] };

export const changesShifts = ({ add, remove }: ChangeSet): boolean => add.length + remove.length > 0;

export function countChanges(
  { timeOff }: PlannerData,
  { add, remove, skipped = 0 }: ChangeSet,
): ChangeCounts {
  const work = add.filter((shift) => !shift.isRest);
  return {
    work: work.length,
    minutes: sumBy(work, workedMinutes),
    rest: add.length - work.length,
    onLeave: work.filter((shift) => isDisplaced(timeOff, shift)).length,
    removed: remove.length,
    skipped,
  };
}

/** The first slots that change, by date. */
export function changedSlots({ add, remove }: ChangeSet, limit: number): SlotChange[] {
  const removed = new Set(remove);
  const days = [...groupBy(remove.concat(add), (shift) => shift.date)].sort(([first], [second]) =>
    compareCodes(first, second),
  );
  return days
    .slice(0, limit)
    .flatMap(([date, shifts]) =>
      [...groupBy(shifts, (shift) => shift.employeeId)].map(([employeeId, own]) => ({
        date,
        employeeId,
        before: own.filter((shift) => removed.has(shift)),
        after: own.filter((shift) => !removed.has(shift)),
      })),
    )
    .slice(0, limit);
}
