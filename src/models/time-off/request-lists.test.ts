import { expect, it } from 'vitest';
import { aTimeOff, ME } from '../../../test/builders';
import { nextVacation, listRequestsForYear } from './request-lists';

const TODAY = '2026-09-01';
const REQUESTS = [
  aTimeOff('2025-06-02'),
  aTimeOff('2025-12-29', '2026-01-02'),
  aTimeOff('2026-05-04'),
  aTimeOff('2026-11-02'),
  aTimeOff('2026-10-05', '2026-10-06', { status: 'rejected' }),
  aTimeOff('2027-02-01', '2027-02-02', { status: 'pending' }),
];

it('lists pending requests of any year, then what is coming, then the past', () => {
  expect(listRequestsForYear(REQUESTS, 2026, TODAY).map(({ startDate }) => startDate)).toEqual([
    '2027-02-01',
    '2026-10-05',
    '2026-11-02',
    '2026-05-04',
    '2025-12-29',
  ]);
});

it.each([
  [2025, 0],
  [2026, 1],
  [2027, 1],
  [2028, 0],
])('in 2026, the list for %i has %i entries for an approved request in 2027', (year, expectedCount) => {
  expect(listRequestsForYear([aTimeOff('2027-01-11')], year, TODAY)).toHaveLength(expectedCount);
});

it('finds the next approved vacation', () => {
  expect(nextVacation(REQUESTS, ME.id, TODAY).startDate).toBe('2026-11-02');
  expect(nextVacation(REQUESTS, 'someone else', TODAY)).toBeUndefined();
});
