import { dayRange, includesDate, monthsIn, type DateRange, type IsoMonth } from '../dates/date-range';
import { addDays, later } from '../dates/iso-date';
import { visibleEmployees } from '../employees/employee';
import { compareCodes, findById, groupBy, perVersion } from '../lists';
import type { PlannerData } from '../planner-data';
import type { Slot } from '../shifts/shift';
import type { Shift } from '../shifts/shift-schema';
import { isWorked } from '../time-off/absence';

/** Phones write events one at a time. */
export const EVENTS_AT_ONCE = 2000;

/**
 * The days that the user added to the system calendar. Linking days rather than shifts lets the calendar follow
 * painting, patterns and imports, which replace a shift with a new one.
 */
export type LinkedDays = readonly (DateRange & { employeeId: string })[];

const byEmployee = perVersion((days: LinkedDays) => groupBy(days, ({ employeeId }) => employeeId));

export const isLinked = (days: LinkedDays, { employeeId, date }: Slot): boolean =>
  byEmployee(days)
    .get(employeeId)
    ?.some((range) => includesDate(range, date)) ?? false;

export const linkedMonths = (days: LinkedDays): IsoMonth[] => [...new Set(days.flatMap(monthsIn))];

/** Merges ranges that touch, so that adding the same days again and again keeps the list short. */
export function joinDays(first: LinkedDays, second: LinkedDays): LinkedDays {
  const joined: LinkedDays[number][] = [];
  const inOrder = [...first, ...second].sort(
    (one, other) => compareCodes(one.employeeId, other.employeeId) || compareCodes(one.from, other.from),
  );
  for (const range of inOrder) {
    const last = joined.at(-1);
    if (last?.employeeId === range.employeeId && range.from <= addDays(last.to, 1))
      last.to = later(last.to, range.to);
    else joined.push({ ...range });
  }
  return joined;
}

/** The days that these shifts have moved out to. One that was handed to an unlinked person is let go. */
export const daysMovedTo = (days: LinkedDays, shifts: readonly Shift[]): LinkedDays =>
  shifts
    .filter((shift) => byEmployee(days).has(shift.employeeId) && !isLinked(days, shift))
    .map(({ employeeId, date }) => ({ employeeId, ...dayRange(date) }));

/** The month's shifts that should have an event. */
export function linkedShifts(data: PlannerData, days: LinkedDays, month: IsoMonth): Shift[] {
  const employees = visibleEmployees(data.employees, data.settings.teamMode);
  return (data.shifts[month] ?? []).filter(
    (shift) =>
      isLinked(days, shift) && findById(employees, shift.employeeId) && isWorked(data.timeOff, shift),
  );
}
