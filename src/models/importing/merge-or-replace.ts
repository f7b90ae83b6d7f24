import type { ChangeSet } from '../changes/change-set';
import type { DateRange } from '../dates/date-range';
import { addDays } from '../dates/iso-date';
import { groupBy } from '../lists';
import type { PlannerData } from '../planner-data';
import { timesOverlap } from '../shifts/overlap';
import { byStart, shiftsIn } from '../shifts/shift-months';
import type { Shift } from '../shifts/shift-schema';
import { intervalOf } from '../shifts/shift-time';
import { workedShiftsIn } from '../shifts/shift-totals';

export const IMPORT_MODES = ['merge', 'replace'] as const;
export type ImportMode = (typeof IMPORT_MODES)[number];

/** `range` includes the date of every shift. */
type IncomingShifts = { shifts: Shift[]; range: DateRange | undefined; employeeIds: ReadonlySet<string> };

export type ShiftPlan = {
  mode: ImportMode;
  /** Without existing shifts in the range, both modes have the same result. */
  hasExistingShifts: boolean;
  hasMergeConflict: boolean;
  /** The existing shifts that Merge keeps and Replace removes. */
  unmatchedCount: number;
  changes: ChangeSet;
};

/** A rest shift's times are arbitrary, so they are not part of its identity. */
const getShiftKey = ({ employeeId, date, isRest, start, end }: Shift): string =>
  employeeId + date + (isRest ? '' : start + end);

function mergeShifts(existing: readonly Shift[], incoming: readonly Shift[]): ChangeSet {
  const existingKeys = new Set(existing.map(getShiftKey));
  const add = incoming.filter((shift) => !existingKeys.has(getShiftKey(shift)));
  return { add, remove: [], skipped: incoming.length - add.length };
}

const hasSameDetails = (incoming: Shift, existing: Shift): boolean =>
  incoming.breakMin === existing.breakMin &&
  (incoming.templateId ?? existing.templateId) === existing.templateId &&
  (incoming.note ?? existing.note) === existing.note &&
  (incoming.clockChangeMin ?? existing.clockChangeMin) === existing.clockChangeMin;

/** An existing shift that the file repeats unchanged is kept, and so are its note and its reminder. */
function replaceShifts(existing: readonly Shift[], incoming: readonly Shift[]): ChangeSet {
  const removedByKey = groupBy(existing, getShiftKey);
  const add: Shift[] = [];
  for (const shift of incoming) {
    const candidates = removedByKey.get(getShiftKey(shift)) ?? [];
    const index = candidates.findIndex((candidate) => hasSameDetails(shift, candidate));
    if (index >= 0) candidates.splice(index, 1);
    else add.push(shift);
  }
  return { add, remove: [...removedByKey.values()].flat(), skipped: incoming.length - add.length };
}

/** Pairs each work shift with the earlier shift of the same employee that it overlaps. */
export function findOverlappingPairs(shifts: readonly Shift[]): [Shift, Shift][] {
  const latestByEmployee = new Map<string, Shift>();
  const pairs: [Shift, Shift][] = [];
  for (const shift of shifts.filter(({ isRest }) => !isRest).sort(byStart)) {
    const latest = latestByEmployee.get(shift.employeeId);
    const isOverlapping = latest && timesOverlap(latest, shift);
    if (isOverlapping) pairs.push([latest, shift]);
    if (!isOverlapping || intervalOf(shift).to > intervalOf(latest).to)
      latestByEmployee.set(shift.employeeId, shift);
  }
  return pairs;
}

function overlapsExistingShift(data: PlannerData, added: readonly Shift[], { from, to }: DateRange): boolean {
  if (added.length === 0) return false;
  const existing = new Set(workedShiftsIn(data, { from: addDays(from, -1), to: addDays(to, 1) }));
  if (existing.size === 0) return false;
  return findOverlappingPairs([...existing, ...added]).some(
    ([first, second]) => existing.has(first) !== existing.has(second),
  );
}

/**
 * Detects a revision of an imported roster that has no overlap. It repeats some existing shifts, and on another day it
 * swaps work and rest, or one of its own templates for another.
 */
function isRevision(incoming: readonly Shift[], merged: ChangeSet, unmatched: readonly Shift[]): boolean {
  if (!merged.skipped) return false;
  const templateIds = new Set(incoming.map(({ templateId }) => templateId).filter(Boolean));
  const unmatchedByDay = groupBy(unmatched, ({ employeeId, date }) => employeeId + date);
  return merged.add.some(({ employeeId, date, isRest }) =>
    unmatchedByDay
      .get(employeeId + date)
      ?.some((existing) => existing.isRest !== isRest || templateIds.has(existing.templateId)),
  );
}

/** Without `selectedMode`, it replaces if merging would cause a conflict, as a corrected roster does. */
export function planShiftChanges(
  data: PlannerData,
  { shifts, range, employeeIds }: IncomingShifts,
  selectedMode?: ImportMode,
): ShiftPlan {
  const existing = range
    ? shiftsIn(data.shifts, range).filter(({ employeeId }) => employeeIds.has(employeeId))
    : [];
  const merged = mergeShifts(existing, shifts);
  const replaced = existing.length > 0 ? replaceShifts(existing, shifts) : merged;
  const hasMergeConflict =
    (!!range && overlapsExistingShift(data, merged.add, range)) ||
    isRevision(shifts, merged, replaced.remove);
  const mode = selectedMode ?? (hasMergeConflict && existing.length > 0 ? 'replace' : 'merge');
  return {
    mode,
    hasExistingShifts: existing.length > 0,
    hasMergeConflict,
    unmatchedCount: replaced.remove.filter(({ isRest }) => !isRest).length,
    changes: mode === 'merge' ? merged : replaced,
  };
}
