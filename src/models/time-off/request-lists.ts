import { yearRange } from '../dates/date-range';
import type { IsoDate } from '../dates/iso-date';
import { compareCodes } from '../lists';
import { isApproved, touches } from './absence';
import type { TimeOff } from './time-off-schema';

const earliestFirst = (first: TimeOff, second: TimeOff): number =>
  compareCodes(first.startDate, second.startDate);

export const pendingRequests = (requests: readonly TimeOff[]): TimeOff[] =>
  requests.filter(({ status }) => status === 'pending').sort(earliestFirst);

/** What waits for an answer, whatever its year. Then the year's coming time off, and its past with the latest first. */
export function requestsForYear(requests: readonly TimeOff[], year: number, today: IsoDate): TimeOff[] {
  const range = yearRange(year);
  const answered = requests
    .filter((request) => request.status !== 'pending' && touches(request, range))
    .sort(earliestFirst);
  return [
    ...pendingRequests(requests),
    ...answered.filter(({ endDate }) => endDate >= today),
    ...answered.filter(({ endDate }) => endDate < today).reverse(),
  ];
}

export function nextVacation(
  requests: readonly TimeOff[],
  employeeId: string,
  today: IsoDate,
): TimeOff | undefined {
  return requests
    .filter((request) => request.employeeId === employeeId && request.startDate > today)
    .sort(earliestFirst)
    .find((request) => request.type === 'vacation' && isApproved(request));
}
