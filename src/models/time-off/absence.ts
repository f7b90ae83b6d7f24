import { dayRange, monthOf, monthRange, yearRange, type DateRange, type IsoMonth } from '../dates/date-range';
import { yearOf, type IsoDate } from '../dates/iso-date';
import { groupBy, perKey, perVersion } from '../lists';
import type { Slot } from '../shifts/shift';
import type { Shift } from '../shifts/shift-schema';
import type { DatedTimes } from '../shifts/shift-time';
import type { TimeOff } from './time-off-schema';

export const rangeOfTimeOff = ({ startDate, endDate }: TimeOff): DateRange => ({
  from: startDate,
  to: endDate,
});

/** Permits have times, and half days may. */
export const timesOfTimeOff = ({ startDate, startTime, endTime }: TimeOff): DatedTimes | undefined =>
  startTime && endTime ? { date: startDate, start: startTime, end: endTime } : undefined;

export const isHalfDay = (request: TimeOff): boolean =>
  request.halfDay === true && request.type === 'vacation' && request.startDate === request.endDate;

export const isApproved = (request: TimeOff): boolean => request.status === 'approved';

/** Vacation and sick leave take the whole day. Permits and half days do not. */
export const takesWholeDay = (request: TimeOff): boolean => request.type !== 'permit' && !isHalfDay(request);

export const touches = ({ startDate, endDate }: TimeOff, { from, to }: DateRange): boolean =>
  from <= endDate && startDate <= to;

/** Narrows from year to month to day on first use, so a long history is passed over once and never indexed. */
const requestIndex = perVersion((requests: readonly TimeOff[]) => {
  const inYear = perKey((year: number) => {
    const range = yearRange(year);
    return requests.filter((request) => touches(request, range) && request.status !== 'rejected');
  });
  const inMonth = perKey((month: IsoMonth) => {
    const range = monthRange(month);
    return inYear(yearOf(range.from)).filter((request) => touches(request, range));
  });
  const onDate = perKey((date: IsoDate) => {
    const range = dayRange(date);
    return inMonth(monthOf(date)).filter((request) => touches(request, range));
  });
  const byEmployeeInYear = perKey((year: number) => groupBy(inYear(year), ({ employeeId }) => employeeId));
  return { onDate, byEmployeeInYear };
});

/** One employee's approved and pending requests that touch the range. */
export function timeOffIn(requests: readonly TimeOff[], employeeId: string, range: DateRange): TimeOff[] {
  const touching = new Set<TimeOff>();
  for (let year = yearOf(range.from); year <= yearOf(range.to); year++) {
    for (const request of requestIndex(requests).byEmployeeInYear(year).get(employeeId) ?? []) {
      if (touches(request, range)) touching.add(request);
    }
  }
  return [...touching];
}

/** Everyone's approved and pending requests that cover the date. */
export const timeOffOn = (requests: readonly TimeOff[], date: IsoDate): readonly TimeOff[] =>
  requestIndex(requests).onDate(date);

/** The approved leave that takes this employee's whole day. Sick leave wins over vacation. */
export function leaveInSlot(requests: readonly TimeOff[], { employeeId, date }: Slot): TimeOff | undefined {
  let leave: TimeOff | undefined;
  for (const request of timeOffOn(requests, date)) {
    if (request.employeeId !== employeeId || !isApproved(request) || !takesWholeDay(request)) continue;
    if (leave?.type !== 'sick') leave = request;
  }
  return leave;
}

/** A displaced shift is kept and drawn struck through, but counts nowhere. */
export const isDisplaced = (requests: readonly TimeOff[], shift: Shift): boolean =>
  leaveInSlot(requests, shift) !== undefined;

export const isWorked = (requests: readonly TimeOff[], shift: Shift): boolean =>
  !shift.isRest && !isDisplaced(requests, shift);
