import { monthOf, monthsIn, type DateRange, type IsoMonth } from '../dates/date-range';
import type { IsoDate } from '../dates/iso-date';
import { perKey, perVersion } from '../lists';
import type { Slot } from '../shifts/shift';
import type { Shift } from '../shifts/shift-schema';
import type { TimeOff } from './time-off-schema';

export const rangeOfTimeOff = ({ startDate, endDate }: TimeOff): DateRange => ({
  from: startDate,
  to: endDate,
});

export const isHalfDay = (request: TimeOff): boolean =>
  request.halfDay === true && request.type === 'vacation' && request.startDate === request.endDate;

export const isApproved = (request: TimeOff): boolean => request.status === 'approved';

/** Vacation and sick leave take the whole day. Permits and half days do not. */
export const takesWholeDay = (request: TimeOff): boolean => request.type !== 'permit' && !isHalfDay(request);

const requestsByMonth = perVersion((requests: readonly TimeOff[]) => {
  const byMonth: Record<IsoMonth, TimeOff[]> = {};
  for (const request of requests) {
    if (request.status === 'rejected') continue;
    for (const month of monthsIn(rangeOfTimeOff(request))) (byMonth[month] ??= []).push(request);
  }
  return byMonth;
});

const requestsByDate = perVersion((requests: readonly TimeOff[]) =>
  perKey((date: IsoDate) =>
    (requestsByMonth(requests)[monthOf(date)] ?? []).filter(
      ({ startDate, endDate }) => startDate <= date && date <= endDate,
    ),
  ),
);

/** One employee's approved and pending requests that touch the range. */
export function timeOffIn(requests: readonly TimeOff[], employeeId: string, range: DateRange): TimeOff[] {
  const touching = new Set<TimeOff>();
  for (const month of monthsIn(range)) {
    for (const request of requestsByMonth(requests)[month] ?? []) {
      if (request.employeeId === employeeId && request.startDate <= range.to && range.from <= request.endDate)
        touching.add(request);
    }
  }
  return [...touching];
}

/** Everyone's approved and pending requests that cover the date. */
export const timeOffOn = (requests: readonly TimeOff[], date: IsoDate): readonly TimeOff[] =>
  requestsByDate(requests)(date);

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
