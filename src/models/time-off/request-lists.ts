import { yearRange } from '../dates/date-range';
import { yearOf, type IsoDate } from '../dates/iso-date';
import { compareCodes } from '../lists';
import { isApproved, touches } from './absence';
import type { TimeOff } from './time-off-schema';

const earliestFirst = (first: TimeOff, second: TimeOff): number =>
  compareCodes(first.startDate, second.startDate);

export const pendingRequests = (requests: readonly TimeOff[]): TimeOff[] =>
  requests.filter(({ status }) => status === 'pending').sort(earliestFirst);

/**
 * Returns pending requests of any year, then upcoming ones, then past ones in descending order. When `year` is the
 * current year, later years are included, so that a request saved for next January appears in the list.
 */
export function listRequestsForYear(requests: readonly TimeOff[], year: number, today: IsoDate): TimeOff[] {
  const range = yearRange(year);
  const isCurrentYear = year === yearOf(today);
  const answered = requests
    .filter(({ status }) => status !== 'pending')
    .filter((request) => touches(request, range) || (isCurrentYear && request.startDate > range.to))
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
