import { datesIn, type DateRange } from '../dates/date-range';
import { addDays, dayNumber, type IsoDate } from '../dates/iso-date';
import { sumBy } from '../lists';
import type { PlannerData } from '../planner-data';
import { shiftsInSlot } from '../shifts/shift-months';
import type { Shift } from '../shifts/shift-schema';
import { intervalOf, workedMinutes } from '../shifts/shift-time';
import { isWorked } from '../time-off/absence';

/** One person's worked shifts that start on a date, taken as one, so that a split shift's gap is no rest. */
export type WorkDay = { date: IsoDate; shifts: Shift[]; opening: Shift; closing: Shift; minutes: number };

export const widened = ({ from, to }: DateRange, days: number): DateRange => ({
  from: addDays(from, -days),
  to: addDays(to, days),
});

/** The same for a Saturday and the Sunday after it, and one more for the next weekend. */
export const weekendNumber = (date: IsoDate): number => Math.floor(dayNumber(date) / 7);

const endingLater = (first: Shift, second: Shift): Shift =>
  intervalOf(second).to > intervalOf(first).to ? second : first;

/** Earliest first. */
export function workDaysIn(data: PlannerData, employeeId: string, range: DateRange): WorkDay[] {
  const days: WorkDay[] = [];
  for (const date of datesIn(range)) {
    const shifts = shiftsInSlot(data.shifts, { employeeId, date }).filter((shift) =>
      isWorked(data.timeOff, shift),
    );
    const opening = shifts[0];
    if (opening)
      days.push({
        date,
        shifts,
        opening,
        closing: shifts.reduce(endingLater),
        minutes: sumBy(shifts, workedMinutes),
      });
  }
  return days;
}
