import { hoursToMinutes } from '../dates/clock-time';
import { datesIn, includesDate, weekRange, type DateRange } from '../dates/date-range';
import { weekdayOf, type IsoDate } from '../dates/iso-date';
import type { Employee } from '../employees/employee-schema';
import { isHoliday } from '../holidays/holiday';
import { groupBy, sumBy } from '../lists';
import type { PlannerData } from '../planner-data';
import { shiftsInSlot } from '../shifts/shift-months';
import { workedMinutes } from '../shifts/shift-time';
import { isDisplaced } from '../time-off/absence';
import { countedLeaveDays, type CountedLeaveDay } from '../time-off/leave-days';

type Credit = { date: IsoDate; minutes: number };

const shareOfWeek = ({ weeklyHours, workDays }: Employee, days: number): number =>
  (hoursToMinutes(weeklyHours) * days) / workDays.length;

function contractMinutes({ holidays }: PlannerData, employee: Employee, range: DateRange): number {
  const usualDays = datesIn(range).filter(
    (date) => employee.workDays.includes(weekdayOf(date)) && !isHoliday(holidays, date),
  );
  return shareOfWeek(employee, usualDays.length);
}

function displacedMinutes({ shifts, timeOff }: PlannerData, employee: Employee, date: IsoDate): number {
  const planned = shiftsInSlot(shifts, { employeeId: employee.id, date });
  return sumBy(planned, (shift) => (isDisplaced(timeOff, shift) ? workedMinutes(shift) : 0));
}

/**
 * What each of a week's leave days takes off the target. Displaced shifts come off in full. Empty days get
 * only what that leaves of the week, or a week off over a few long shifts would earn hours.
 */
function leaveCredits(
  data: PlannerData,
  employee: Employee,
  week: DateRange,
  days: readonly CountedLeaveDay[],
): Credit[] {
  const credits = days.map((day) => ({ ...day, minutes: displacedMinutes(data, employee, day.date) }));
  let left = Math.max(0, contractMinutes(data, employee, week) - sumBy(credits, ({ minutes }) => minutes));
  for (const emptyDay of credits.filter(({ minutes }) => minutes === 0)) {
    emptyDay.minutes = Math.min(left, shareOfWeek(employee, emptyDay.amount));
    left -= emptyDay.minutes;
  }
  return credits;
}

/** The contract's minutes in the range, less holidays and leave. */
export function targetMinutes(data: PlannerData, employee: Employee, range: DateRange): number {
  const weekOf = (date: IsoDate): DateRange => weekRange(date, data.settings.weekStart);
  const leave = countedLeaveDays(data, employee, { from: weekOf(range.from).from, to: weekOf(range.to).to });
  const credits = [...groupBy(leave, ({ date }) => weekOf(date).from)]
    .flatMap(([firstDay, days]) => leaveCredits(data, employee, weekOf(firstDay), days))
    .filter(({ date }) => includesDate(range, date));
  return contractMinutes(data, employee, range) - sumBy(credits, ({ minutes }) => minutes);
}
