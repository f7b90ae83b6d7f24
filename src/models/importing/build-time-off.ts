import type { NewId } from '../changes/change-set';
import { addDays } from '../dates/iso-date';
import { compareCodes, groupBy } from '../lists';
import type { Slot } from '../shifts/shift';
import { isHalfDay, timeOffOn } from '../time-off/absence';
import type { TimeOff } from '../time-off/time-off-schema';

export type LeaveDay = Slot & Pick<TimeOff, 'type' | 'startTime' | 'endTime'>;

const getGroupKey = ({ employeeId, type, startTime, endTime }: Omit<LeaveDay, 'date'>): string =>
  [employeeId, type, startTime, endTime].join();

const isRecorded = (existing: readonly TimeOff[], day: LeaveDay): boolean =>
  timeOffOn(existing, day.date).some(
    (request) =>
      request.status === 'approved' && !isHalfDay(request) && getGroupKey(request) === getGroupKey(day),
  );

/** `days` are sorted and have the same group key. A permit never spans several dates. */
function mergeConsecutiveDays(days: readonly LeaveDay[], newId: NewId): TimeOff[] {
  const requests: TimeOff[] = [];
  for (const { date, ...leave } of days) {
    const previous = requests.at(-1);
    const maxGap = leave.type === 'permit' ? 0 : 1;
    if (previous && addDays(previous.endDate, maxGap) >= date) previous.endDate = date;
    else requests.push({ id: newId(), ...leave, startDate: date, endDate: date, status: 'approved' });
  }
  return requests;
}

/** Creates approved requests for the `days` that `existing` does not cover. */
export function buildTimeOff(
  existing: readonly TimeOff[],
  days: readonly LeaveDay[],
  newId: NewId,
): TimeOff[] {
  const newDays = days
    .filter((day) => !isRecorded(existing, day))
    .sort((first, second) => compareCodes(first.date, second.date));
  return [...groupBy(newDays, getGroupKey).values()].flatMap((group) => mergeConsecutiveDays(group, newId));
}
