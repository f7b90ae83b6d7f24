import type { IsoDate } from '../dates/iso-date';
import { groupBy, perKey } from '../lists';
import { shiftsOn, type ShiftsByMonth } from '../shifts/shift-months';
import type { Shift } from '../shifts/shift-schema';
import { hasSameTimes } from '../shifts/shift-time';
import type { ChangeSet } from './change-set';

export const CONFLICT_CHOICES = ['skip', 'overwrite'] as const;
export type ConflictChoice = (typeof CONFLICT_CHOICES)[number];

const isSameWork = (first: Shift, second: Shift | undefined): boolean =>
  second !== undefined && first.templateId === second.templateId && hasSameTimes(first, second);

/**
 * Plans each list of shifts into the slot that it names. A slot that already holds exactly that work is left
 * alone in either mode, which keeps its notes.
 */
export function fillSlots(
  planned: ShiftsByMonth,
  requestedSlots: readonly Shift[][],
  conflict: ConflictChoice,
): ChangeSet {
  const changes = { add: [] as Shift[], remove: [] as Shift[], skipped: 0 };
  const getShiftsByEmployee = perKey((date: IsoDate) =>
    groupBy(shiftsOn(planned, date), (shift) => shift.employeeId),
  );
  for (const shifts of requestedSlots) {
    if (!shifts[0]) continue;
    const present = getShiftsByEmployee(shifts[0].date).get(shifts[0].employeeId) ?? [];
    const isUnchanged =
      present.length === shifts.length && present.every((shift, index) => isSameWork(shift, shifts[index]));
    if (isUnchanged || (conflict === 'skip' && present.length > 0)) {
      changes.skipped += shifts.length;
    } else {
      changes.remove.push(...present);
      changes.add.push(...shifts);
    }
  }
  return changes;
}
