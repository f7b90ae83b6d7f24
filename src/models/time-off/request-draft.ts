import { clockTimeAt, hoursToMinutes, minuteOfDay } from '../dates/clock-time';
import { dayRange, lengthInDays, type DateRange } from '../dates/date-range';
import type { IsoDate } from '../dates/iso-date';
import { DEFAULT_DAILY_HOURS } from '../employees/employee';
import type { Employee } from '../employees/employee-schema';
import type { PlannerData } from '../planner-data';
import { fail, succeed, type Result } from '../result';
import type { Slot } from '../shifts/shift';
import { shiftsInSlot } from '../shifts/shift-months';
import { spanMinutes, type Times } from '../shifts/shift-time';
import { isHalfDay, rangeOfTimeOff } from './absence';
import type { TimeOff } from './time-off-schema';

export const LONGEST_REQUEST_DAYS = 366;

const USUAL_TIMES: Times = { start: '09:00', end: '11:00' };

/** Keeps the fields of every type, so that changing the type and changing it back loses nothing. */
export type RequestDraft = Pick<TimeOff, 'id' | 'employeeId' | 'type' | 'status'> &
  DateRange &
  Times & { halfDay: boolean; note: string };

export function newRequestDraft(id: string, { employeeId, date }: Slot): RequestDraft {
  return {
    id,
    employeeId,
    type: 'vacation',
    status: 'pending',
    ...dayRange(date),
    ...USUAL_TIMES,
    halfDay: false,
    note: '',
  };
}

export function draftOfRequest(request: TimeOff): RequestDraft {
  const {
    id,
    employeeId,
    type,
    status,
    startTime: start = USUAL_TIMES.start,
    endTime: end = USUAL_TIMES.end,
    note = '',
  } = request;
  return {
    id,
    employeeId,
    type,
    status,
    ...rangeOfTimeOff(request),
    start,
    end,
    halfDay: isHalfDay(request),
    note,
  };
}

export const canBeHalfDay = ({ type, from, to }: RequestDraft): boolean => type === 'vacation' && from === to;

export const hasTimes = (draft: RequestDraft): boolean =>
  draft.type === 'permit' || (draft.halfDay && canBeHalfDay(draft));

/** The first half of that day's shift, or of a contracted day where there is none. */
export function halfDayTimes(data: PlannerData, employee: Employee, date: IsoDate): Times {
  const shift = shiftsInSlot(data.shifts, { employeeId: employee.id, date }).find(({ isRest }) => !isRest);
  const { start } = shift ?? USUAL_TIMES;
  const wholeDay = shift
    ? spanMinutes(shift)
    : hoursToMinutes(employee.contractedHoursDay || DEFAULT_DAILY_HOURS);
  return { start, end: clockTimeAt(minuteOfDay(start) + Math.ceil(wholeDay / 2)) };
}

export type RequestFault = 'endBeforeStart' | 'tooLong' | 'sameTimes';

/** Without team mode there is nobody to ask, so every saved request is approved. */
export function requestOfDraft(draft: RequestDraft, teamMode: boolean): Result<TimeOff, RequestFault> {
  const { id, employeeId, type, from, start, end } = draft;
  const to = type === 'permit' ? from : draft.to;
  const note = draft.note.trim();
  if (to < from) return fail('endBeforeStart');
  if (lengthInDays({ from, to }) > LONGEST_REQUEST_DAYS) return fail('tooLong');
  if (hasTimes(draft) && start === end) return fail('sameTimes');
  return succeed({
    id,
    employeeId,
    type,
    startDate: from,
    endDate: to,
    status: teamMode ? draft.status : 'approved',
    ...(hasTimes(draft) && { startTime: start, endTime: end }),
    ...(hasTimes(draft) && type === 'vacation' && { halfDay: true }),
    ...(note && { note }),
  });
}
