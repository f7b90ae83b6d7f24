import { monthOf } from '../dates/date-range';
import { addDays, toIsoDate } from '../dates/iso-date';
import type { PlannerData } from '../planner-data';
import { byStart, plannedMonths } from '../shifts/shift-months';
import type { Shift } from '../shifts/shift-schema';
import { instantsOf, type DatedTimes } from '../shifts/shift-time';
import { isWorked } from '../time-off/absence';

/** The employee's first worked shift that has not ended, however far ahead. It may be last night's. */
export function currentOrNextShift(
  { shifts, timeOff }: PlannerData,
  employeeId: string,
  now: Date,
): Shift | undefined {
  const yesterday = addDays(toIsoDate(now), -1);
  for (const month of plannedMonths(shifts).filter((planned) => planned >= monthOf(yesterday))) {
    const next = shifts[month]
      ?.filter((shift) => shift.employeeId === employeeId && shift.date >= yesterday)
      .sort(byStart)
      .find((shift) => isWorked(timeOff, shift) && instantsOf(shift).end > now);
    if (next) return next;
  }
  return undefined;
}

export function isRunning(shift: DatedTimes, now: Date): boolean {
  const { start, end } = instantsOf(shift);
  return start <= now && now < end;
}

/** Real minutes to a running shift's end or a coming one's start, across a clock change too. */
export function countdownMinutes(shift: DatedTimes, now: Date): number {
  const moment = instantsOf(shift)[isRunning(shift, now) ? 'end' : 'start'];
  return Math.ceil((moment.getTime() - now.getTime()) / 60_000);
}
