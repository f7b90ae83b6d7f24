import {
  includesDate,
  monthOf,
  monthRange,
  monthsIn,
  type DateRange,
  type IsoMonth,
} from '../dates/date-range';
import type { IsoDate } from '../dates/iso-date';
import { compareCodes, groupBy, perVersion } from '../lists';
import type { Slot } from './shift';
import type { Shift } from './shift-schema';

/** Grouped so that an edit costs one month's work. A month's shifts are in no order, and no month is empty. */
export type ShiftsByMonth = Record<IsoMonth, Shift[]>;

const NO_SHIFTS: readonly Shift[] = [];

const monthGroups = (shifts: readonly Shift[]): Map<IsoMonth, Shift[]> =>
  groupBy(shifts, (shift) => monthOf(shift.date));

export const groupByMonth = (shifts: readonly Shift[]): ShiftsByMonth =>
  Object.fromEntries(monthGroups(shifts));

export const plannedMonths = (months: ShiftsByMonth): IsoMonth[] => Object.keys(months).sort();

export const allShifts = (months: ShiftsByMonth): Shift[] =>
  NO_SHIFTS.concat(...plannedMonths(months).map((month) => months[month] ?? []));

export const byStart = (first: Shift, second: Shift): number =>
  compareCodes(first.date, second.date) || compareCodes(first.start, second.start);

const shiftsByDate = perVersion((month: Shift[]) => {
  const days = groupBy(month, (shift) => shift.date);
  for (const day of days.values()) day.sort(byStart);
  return days;
});

/** Everyone's shifts that start on the date, earliest first. */
export function shiftsOn(months: ShiftsByMonth, date: IsoDate): readonly Shift[] {
  const month = months[monthOf(date)];
  return (month && shiftsByDate(month).get(date)) ?? NO_SHIFTS;
}

export function shiftsInSlot(months: ShiftsByMonth, { employeeId, date }: Slot): Shift[] {
  return shiftsOn(months, date).filter((shift) => shift.employeeId === employeeId);
}

/** Everyone's shifts that start in the range, in no order. */
export function shiftsIn(months: ShiftsByMonth, range: DateRange): Shift[] {
  const parts = monthsIn(range).map((month) => {
    const { from, to } = monthRange(month);
    const shifts = months[month] ?? [];
    return range.from <= from && to <= range.to
      ? shifts
      : shifts.filter((shift) => includesDate(range, shift.date));
  });
  return NO_SHIFTS.concat(...parts);
}

/** An added shift replaces one with its id in the same month. Untouched months keep their identity. */
export function withShiftChanges(
  months: ShiftsByMonth,
  add: readonly Shift[],
  remove: readonly Shift[],
): ShiftsByMonth {
  if (add.length + remove.length === 0) return months;
  const added = monthGroups(add);
  const next = { ...months };
  for (const [month, touched] of monthGroups(remove.concat(add))) {
    const replaced = new Set(touched.map((shift) => shift.id));
    const shifts = (months[month] ?? [])
      .filter((shift) => !replaced.has(shift.id))
      .concat(added.get(month) ?? []);
    if (shifts.length > 0) next[month] = shifts;
    else delete next[month];
  }
  return next;
}
