import { datesIn, includesDate, weekRange, type DateRange } from '../dates/date-range';
import { earlier, later, weekdayOf, type IsoDate } from '../dates/iso-date';
import type { Employee } from '../employees/employee-schema';
import { isHoliday } from '../holidays/holiday';
import { compareCodes, groupBy } from '../lists';
import type { PlannerData } from '../planner-data';
import { shiftsInSlot } from '../shifts/shift-months';
import { isApproved, isHalfDay, timeOffIn } from './absence';
import type { TimeOff } from './time-off-schema';

export type CountedLeaveDay = { date: IsoDate; type: 'vacation' | 'sick'; amount: 0.5 | 1 };

/** Why a day of leave counts (`shift`, `usualDay`) or does not. */
export type LeaveReason = 'shift' | 'usualDay' | 'holiday' | 'rest' | 'freeDay' | 'weekFull';

export type LeaveDay = CountedLeaveDay & { reason: LeaveReason };

export const isCounted = ({ reason }: LeaveDay): boolean => reason === 'shift' || reason === 'usualDay';

/** Each covered date once, in order. Sick leave wins over vacation, and a whole day over a half. */
function coveredDays(requests: readonly TimeOff[], { from, to }: DateRange): CountedLeaveDay[] {
  const days = new Map<IsoDate, CountedLeaveDay>();
  for (const request of requests) {
    if (request.type === 'permit') continue;
    const amount = isHalfDay(request) ? 0.5 : 1;
    for (const date of datesIn({ from: later(from, request.startDate), to: earlier(to, request.endDate) })) {
      if (request.type === 'sick' || amount > (days.get(date)?.amount ?? 0))
        days.set(date, { date, type: request.type, amount });
    }
  }
  return [...days.values()].sort((first, second) => compareCodes(first.date, second.date));
}

function reasonOn(data: PlannerData, employee: Employee, date: IsoDate): LeaveReason {
  if (isHoliday(data.holidays, date)) return 'holiday';
  const shifts = shiftsInSlot(data.shifts, { employeeId: employee.id, date });
  if (shifts.length > 0) return shifts.every((shift) => shift.isRest) ? 'rest' : 'shift';
  return employee.workDays.includes(weekdayOf(date)) ? 'usualDay' : 'freeDay';
}

/** Days with a shift always count. Empty days then fill what is left of the usual week, earliest first. */
function judgeWeek(
  data: PlannerData,
  employee: Employee,
  week: DateRange,
  covered: readonly CountedLeaveDay[],
): LeaveDay[] {
  const days = covered.map((day) => ({ ...day, reason: reasonOn(data, employee, day.date) }));
  const usualDays = datesIn(week).filter(
    (date) => employee.workDays.includes(weekdayOf(date)) && !isHoliday(data.holidays, date),
  );
  const room = usualDays.length - days.filter(({ reason }) => reason === 'shift').length;
  const emptyDays = days.filter(({ reason }) => reason === 'usualDay');
  for (const day of emptyDays.slice(Math.max(0, room))) day.reason = 'weekFull';
  return days;
}

/** Every day in the range on which the employee has vacation or sick leave, counted or not. */
export function leaveDaysIn(
  data: PlannerData,
  employee: Employee,
  range: DateRange,
  isGranted: (request: TimeOff) => boolean = isApproved,
): LeaveDay[] {
  const weekOf = (date: IsoDate): DateRange => weekRange(date, data.settings.weekStart);
  // Whole weeks are judged, so that a date's answer does not depend on where the range cuts its week.
  const wholeWeeks = { from: weekOf(range.from).from, to: weekOf(range.to).to };
  const requests = timeOffIn(data.timeOff, employee.id, wholeWeeks).filter(isGranted);
  return [...groupBy(coveredDays(requests, wholeWeeks), ({ date }) => weekOf(date).from)]
    .flatMap(([firstDay, covered]) => judgeWeek(data, employee, weekOf(firstDay), covered))
    .filter(({ date }) => includesDate(range, date));
}

/** The days of approved vacation and sick leave that count, in order. */
export function countedLeaveDays(data: PlannerData, employee: Employee, range: DateRange): CountedLeaveDay[] {
  return leaveDaysIn(data, employee, range).filter(isCounted);
}
