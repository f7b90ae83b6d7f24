import type { ChangeSet, NewId } from '../changes/change-set';
import { fillSlots, type ConflictChoice } from '../changes/fill-slots';
import { datesIn, type DateRange } from '../dates/date-range';
import { addDays, daysBetween, earlier, type IsoDate } from '../dates/iso-date';
import { findById } from '../lists';
import type { PlannerData } from '../planner-data';
import { shiftFromTemplate } from '../shifts/shift';
import type { Shift } from '../shifts/shift-schema';

export const MOST_DAYS_AT_ONCE = 366;
export const CYCLE_NAME_LENGTH = 60;

/** `firstDay` is any date, past or future, on which the employee is at the start of the cycle. */
export type Phase = { employeeId: string; firstDay: IsoDate };

export type Stretch = { range: DateRange; conflict: ConflictChoice };

export const cappedRange = ({ from, to }: DateRange): DateRange => ({
  from,
  to: earlier(to, addDays(from, MOST_DAYS_AT_ONCE - 1)),
});

/** From 0. */
export const cycleDayOn = (date: IsoDate, firstDay: IsoDate, length: number): number =>
  ((daysBetween(firstDay, date) % length) + length) % length;

/** Repeats a list of template ids over the range. A day without one touches nothing. */
export function repeatCycle(
  { shifts, templates }: Pick<PlannerData, 'shifts' | 'templates'>,
  days: readonly (string | null)[],
  phases: readonly Phase[],
  { range, conflict }: Stretch,
  newId: NewId,
): ChangeSet {
  const cycle = days.map((id) => findById(templates, id));
  const dates = datesIn(cappedRange(range));
  const wanted: Shift[][] = [];
  for (const { employeeId, firstDay } of phases) {
    const start = cycleDayOn(range.from, firstDay, cycle.length);
    dates.forEach((date, offset) => {
      const template = cycle[(start + offset) % cycle.length];
      if (template) wanted.push([shiftFromTemplate(newId(), template, { employeeId, date })]);
    });
  }
  return fillSlots(shifts, wanted, conflict);
}
